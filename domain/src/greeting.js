import {getTitledName} from './contact.js';

const GERMAN_OPENINGS = {ms: 'Sehr geehrte Frau', mr: 'Sehr geehrter Herr'};
const ENGLISH_SALUTATIONS = {ms: 'Ms.', mr: 'Mr.'};
// English uses only the highest title, in place of the salutation, and no degree such as Dipl.-Ing.
const ENGLISH_TITLES = [
  {title: 'Prof.', pattern: /\bprof/i},
  {title: 'Dr.', pattern: /\b(dr|ph\.? ?d)\b/i},
];

const joinWords = (...words) => words.filter(Boolean).join(' ');

function createGermanGreeting(contact) {
  const {salutation, academicTitle, firstName, lastName} = contact;
  if (lastName && salutation) {
    return joinWords(GERMAN_OPENINGS[salutation], academicTitle, lastName);
  }
  // A last name alone would be rude.
  return joinWords('Guten Tag', lastName && (firstName || academicTitle) && getTitledName(contact));
}

function createEnglishGreeting({salutation, academicTitle, firstName, lastName}) {
  const title = ENGLISH_TITLES.find(({pattern}) => pattern.test(academicTitle))?.title;
  const prefix = title || ENGLISH_SALUTATIONS[salutation] || firstName;
  return prefix && lastName ? `Dear ${prefix} ${lastName}` : 'Hello';
}

/** Returns a mail's formal opening without its comma. Without a salutation it names no gender. */
export function createGreeting(contact, language) {
  return language === 'de' ? createGermanGreeting(contact) : createEnglishGreeting(contact);
}
