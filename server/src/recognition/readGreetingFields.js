import {suggestLanguage} from './detectLocale.js';
import {foldText, getSimilarity} from './text.js';

const MIN_NAME_SIMILARITY = 0.7;

/**
 * Returns those of `salutation`, `academicTitle` and `language` that the card reveals. A salutation
 * comes only from a printed or encoded honorific, never from the first name.
 *
 * @param {object} fields the result of `combineFields`
 * @param {{lines: object[], printedName?: object, codeContact?: object}} card
 */
export function readGreetingFields(fields, {lines, printedName, codeContact}) {
  // A code can name another person than the print does.
  const isSamePerson = name =>
    name?.lastName &&
    getSimilarity(foldText(name.lastName), foldText(fields.lastName)) >= MIN_NAME_SIMILARITY;
  const names = [codeContact, printedName].filter(isSamePerson);
  const findValue = field => names.find(name => name[field])?.[field];
  const texts = [...lines.map(line => line.text), ...Object.values(codeContact ?? {})];
  const values = {
    salutation: findValue('salutation'),
    academicTitle: findValue('academicTitle'),
    language: suggestLanguage(texts.join('\n')),
  };
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value));
}
