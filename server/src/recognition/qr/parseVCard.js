import {
  interpretAddress,
  interpretName,
  interpretNumbers,
  interpretUrls,
} from './codeProperties.js';
import {parseVCardProperties} from './vCardProperties.js';

/** Ranks work values before preferred ones, and private ones last. */
function getRank({parameters}) {
  const hasParameter = name => Number(parameters.includes(name));
  return 2 * hasParameter('WORK') + hasParameter('PREF') - 2 * hasParameter('HOME');
}

/** Returns the lead fields in a vCard 2.1, 3.0 or 4.0. */
export function parseVCard(text, region) {
  const properties = parseVCardProperties(text).sort(
    (first, second) => getRank(second) - getRank(first),
  );
  const listProperties = name => properties.filter(property => property.name === name);
  const findProperty = name => listProperties(name)[0];
  // Apple's Contacts names a number in a second property of the same group.
  const findLabel = ({group}) =>
    listProperties('X-ABLABEL').find(label => group && label.group === group)?.value;

  const [lastName, firstName, , prefix] = findProperty('N')?.components ?? [];
  const name = interpretName({prefix, firstName, lastName, fullName: findProperty('FN')?.value});
  const numbers = listProperties('TEL').map(property => ({
    text: property.value,
    type: [...property.parameters, findLabel(property)].join(' '),
  }));
  return {
    ...name,
    title: (findProperty('TITLE') ?? findProperty('ROLE'))?.value,
    company: findProperty('ORG')?.components[0] || name.company,
    email: findProperty('EMAIL')?.value,
    ...interpretNumbers(numbers, region),
    ...interpretUrls(listProperties('URL').map(({value}) => value)),
    ...interpretAddress(findProperty('ADR')?.components ?? []),
  };
}
