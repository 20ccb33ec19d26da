import {sumWeights} from '../statistics.js';
import {containsApproximately, foldText, listAsciiSpellings, splitWords} from '../text.js';
import {nameParticles, roleMailboxes} from '../vocabulary/index.js';

// In the points of scoreName.
const MAILBOX_WEIGHTS = {lastName: 3, firstName: 2.5, firstInitial: 1.5, initials: 3};
const MAX_SHORT_MAILBOX_LENGTH = 8;
const LETTERS_PER_MISREADING = 5;
const MIN_ABBREVIATION_LENGTH = 5;

export const listNameWords = text => splitWords(text).filter(word => !nameParticles.has(word));

function occursInMailbox(word, mailbox) {
  const minLength = mailbox.length <= MAX_SHORT_MAILBOX_LENGTH ? 2 : 3;
  return listAsciiSpellings(word).some(
    spelling =>
      spelling.length >= minLength &&
      containsApproximately(mailbox, spelling, LETTERS_PER_MISREADING),
  );
}

/** Scores how well the part of an email address before the at sign fits the name. */
export function scoreMailbox({firstName, lastName}, localPart) {
  if (roleMailboxes.has(localPart)) {
    return 0;
  }
  const mailbox = foldText(localPart);
  const isAbbreviated = word =>
    word.length > MIN_ABBREVIATION_LENGTH + 1 &&
    mailbox.includes(foldText(word).slice(0, MIN_ABBREVIATION_LENGTH));
  const hasLastName = listNameWords(lastName).some(
    word => occursInMailbox(word, mailbox) || isAbbreviated(word),
  );
  const hasFirstName = splitWords(firstName).some(word => occursInMailbox(word, mailbox));
  const initials = splitWords(`${firstName} ${lastName}`).map(word => foldText(word)[0]);
  const letters = mailbox.replace(/\d/g, '');
  return sumWeights(MAILBOX_WEIGHTS, {
    lastName: hasLastName,
    firstName: hasFirstName,
    firstInitial: hasLastName && !hasFirstName && mailbox[0] === initials[0],
    initials:
      [2, 3].includes(letters.length) &&
      letters[0] === initials[0] &&
      letters.at(-1) === initials.at(-1),
  });
}
