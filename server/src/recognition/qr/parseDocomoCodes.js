// MeCard and BIZCARD share one syntax: `PREFIX:NAME:value;NAME:value;;`.
import {
  interpretAddress,
  interpretName,
  interpretNumbers,
  interpretUrls,
} from './codeProperties.js';
import {splitUnescaped, unescapeValue} from './escapes.js';

const ADDRESS_COMPONENT_COUNT = 7;

function parseProperties(text) {
  const properties = splitUnescaped(text.slice(text.indexOf(':') + 1), ';').map(property => {
    const [name, ...valueSegments] = property.split(':');
    return {name: name.trim().toUpperCase(), value: valueSegments.join(':')};
  });
  const listRawValues = name =>
    properties.filter(property => property.name === name).map(({value}) => value);
  return {
    listValues: name => listRawValues(name).map(value => unescapeValue(value)),
    getValue: name => unescapeValue(listRawValues(name)[0]),
    getComponents: name =>
      splitUnescaped(listRawValues(name)[0] ?? '', ',').map(value => unescapeValue(value)),
  };
}

export function parseMeCard(text, region) {
  const {listValues, getValue, getComponents} = parseProperties(text);
  const [lastName, firstName] = getComponents('N');
  const name = interpretName({firstName, lastName});
  const addressComponents = getComponents('ADR');
  // The format has seven components, but most generators write the address as free text.
  const isStructured = addressComponents.length === ADDRESS_COMPONENT_COUNT;
  const numbers = listValues('TEL').map(number => ({text: number}));
  return {
    ...name,
    title: getValue('TITLE'),
    company: getValue('ORG') || name.company,
    email: getValue('EMAIL'),
    ...interpretNumbers(numbers, region),
    ...interpretUrls(listValues('URL')),
    ...interpretAddress(isStructured ? addressComponents : [getValue('ADR')]),
  };
}

export function parseBizCard(text, region) {
  const {getValue} = parseProperties(text);
  const name = interpretName({firstName: getValue('N'), lastName: getValue('X')});
  const numbers = [{text: getValue('B')}, {text: getValue('M'), type: 'mobile'}];
  return {
    ...name,
    title: getValue('T'),
    company: getValue('C') || name.company,
    email: getValue('E'),
    ...interpretNumbers(numbers, region),
    ...interpretAddress([getValue('A')]),
  };
}
