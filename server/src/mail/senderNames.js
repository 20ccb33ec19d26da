// A stored mail holds its text with the placeholders filled in. These functions find the sender's
// name in that text, and tell it from the contact's name, which can be the same.
import {LIMITS, listMails} from '@fairjot/domain';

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
    const endsLine = after.startsWith('\n') || index === tokens.length - 2;
    const end = suffix.trim() ? escapeRegExp(suffix) : endsLine && '(?=\\n|$)';
    // Beside another placeholder, nothing marks where the name starts or ends.
    return start && end ? new RegExp(`${start}(.{1,${LIMITS.nameLength}}?)${end}`, 'dgu') : [];
  });
}

/** Returns each `[start, end]` in `mail[property]` where the mail's template has the sender. */
function findSenderRanges(mail, property, templates) {
  return templates
    .filter(({id, name}) => id === mail.templateId || name === mail.templateName)
    .flatMap(template => createSenderPatterns(template[property] ?? ''))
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

function removeFromMail(context, senderNames) {
  const {senderDetails, ...mail} = context.mail;
  const names = [...senderNames, ...(senderDetails ?? [])];
  if (names.length === 0) {
    return context.mail;
  }
  const changes = [...TEXT_PROPERTIES, 'personalSentence', 'message']
    .filter(property => mail[property])
    .map(property => [property, removeFromText({...context, property, names})])
    .filter(([property, text]) => text !== mail[property]);
  return changes.length > 0 || senderDetails
    ? {...mail, ...Object.fromEntries(changes)}
    : context.mail;
}

/**
 * Returns `lead` without the senders' names, positions and phones in their mails and forwards, or
 * `lead` itself if it holds none.
 * @param {Map<string, string[]>} namesBySenderId
 */
export function removeSenderNames(lead, namesBySenderId, templates) {
  const removeNames = mail =>
    namesBySenderId.has(mail.sentBy)
      ? removeFromMail({mail, lead, templates}, namesBySenderId.get(mail.sentBy))
      : mail;
  const changedLead = {
    ...lead,
    sentMails: lead.sentMails.map(removeNames),
    forwards: lead.forwards.map(removeNames),
  };
  const mails = listMails(lead);
  return listMails(changedLead).every((mail, index) => mail === mails[index]) ? lead : changedLead;
}
