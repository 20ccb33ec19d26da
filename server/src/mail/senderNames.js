// A stored mail holds its text with the placeholders filled in. These functions find the sender's
// name in that text, and tell it from the contact's name, which can be the same.
import {LIMITS} from '@fairjot/domain';

const REMOVAL_MARK = '[…]';
const TEXT_PROPERTIES = ['subject', 'body'];
const PLACEHOLDER = /\{\{([^{}]*)\}\}/;

function escapeRegExp(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function listRanges(text, pattern) {
  return Array.from(text.matchAll(pattern), ({indices}) => indices[1]);
}

/**
 * Returns a pattern for each `{{senderName}}` in `templateText`. It matches only the adjacent line
 * on each side, so it still applies after other parts of the template were edited.
 */
function createSenderPatterns(templateText) {
  // Literal texts have even indexes, and placeholder names odd ones.
  const tokens = templateText.trim().split(PLACEHOLDER);
  return tokens.flatMap((token, index) => {
    if (index % 2 === 0 || token.trim() !== 'senderName') {
      return [];
    }
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    const prefix = before.slice(before.trimEnd().lastIndexOf('\n') + 1);
    const [suffix] = after.match(/^\s*.*/);
    const start = prefix.trim() ? escapeRegExp(prefix) : index === 1 && '^';
    const end = suffix.trim() ? escapeRegExp(suffix) : index === tokens.length - 2 && '$';
    // Beside another placeholder, nothing marks where the name starts or ends.
    return start && end ? new RegExp(`${start}(.{1,${LIMITS.nameLength}}?)${end}`, 'dgu') : [];
  });
}

/** Returns each `[start, end]` in `mail[property]` where the mail's template has the sender. */
function findSenderRanges(mail, property, templates) {
  return templates
    .filter(({id, name}) => id === mail.templateId || name === mail.templateName)
    .flatMap(template => createSenderPatterns(template[property]))
    .flatMap(pattern => listRanges(mail[property], pattern).slice(-1));
}

/** Returns what `{{senderName}}` was replaced with, as far as `templates` still show it. */
export function inferSenderNames(mail, templates) {
  return TEXT_PROPERTIES.flatMap(property =>
    findSenderRanges(mail, property, templates).map(range => mail[property].slice(...range)),
  );
}

/** Matches any of `phrases` as whole words. `Anna Berg` is not in `Anna Berg-Meier`. */
function createPhrasePattern(phrases) {
  const alternatives = phrases
    .toSorted((first, second) => second.length - first.length)
    .map(escapeRegExp);
  return new RegExp(`(?<!\\p{L}-?)(${alternatives.join('|')})(?!-?\\p{L})`, 'dgu');
}

function findContactRanges(text, {firstName, lastName, company}) {
  const phrases = [`${firstName} ${lastName}`.trim(), firstName, lastName, company];
  return phrases.filter(Boolean).flatMap(phrase => listRanges(text, createPhrasePattern([phrase])));
}

function isSignatureLine(text, start, end) {
  return text[start - 1] === '\n' && (text[end] ?? '\n') === '\n';
}

function removeFromText({mail, property, lead, names, templates}) {
  const text = mail[property];
  const contactRanges = findContactRanges(text, lead);
  const senderRanges = findSenderRanges(mail, property, templates);
  // A mail that has yet to go out is sent without a name.
  const replacement = mail.status === 'queued' ? '' : REMOVAL_MARK;

  function replaceName(name, _group, start) {
    const end = start + name.length;
    const containsName = range => range[0] <= start && end <= range[1];
    const isSender = senderRanges.some(containsName) || isSignatureLine(text, start, end);
    return isSender || !contactRanges.some(containsName) ? replacement : name;
  }

  return text.replace(createPhrasePattern(names), replaceName).trim() || REMOVAL_MARK;
}

/**
 * Returns `lead` without the senders' names in their mails, or `lead` itself if it holds none.
 * @param {Map<string, string[]>} namesBySenderId
 */
export function removeSenderNames(lead, namesBySenderId, templates) {
  const sentMails = lead.sentMails.map(mail => {
    const names = namesBySenderId.get(mail.sentBy) ?? [];
    if (names.length === 0) {
      return mail;
    }
    const [subject, body] = TEXT_PROPERTIES.map(
      property => mail[property] && removeFromText({mail, property, lead, names, templates}),
    );
    return subject === mail.subject && body === mail.body ? mail : {...mail, subject, body};
  });
  return sentMails.every((mail, index) => mail === lead.sentMails[index])
    ? lead
    : {...lead, sentMails};
}
