import {createGreeting} from './greeting.js';
import {mergePlaceholders} from './placeholders.js';
import {normalizeLine, normalizeParagraphs} from './text.js';

/**
 * The sentence follows the first paragraph after the greeting, which a German text continues in
 * lowercase. In a text of two paragraphs it follows the first.
 */
function insertPersonalSentence(body, sentence) {
  const paragraphs = body.split(/\n\s*\n/);
  const index = paragraphs.length > 2 ? 2 : 1;
  return [...paragraphs.slice(0, index), sentence, ...paragraphs.slice(index)].join('\n\n');
}

/**
 * Returns the subject and body exactly as the recipient gets them. `senderDetails` lists the values
 * of the sender's profile that they hold, for the deletion of that account.
 */
export function mergeTemplate(template, {contact, sender, eventName, personalSentence = ''}) {
  const values = {
    greeting: createGreeting(contact, template.language),
    firstName: contact.firstName,
    lastName: contact.lastName,
    company: contact.company,
    eventName,
    senderName: sender.displayName,
    senderPosition: sender.position,
    senderPhone: sender.phone,
  };
  const subject = normalizeLine(mergePlaceholders(template.subject, values));
  const mergedBody = normalizeParagraphs(mergePlaceholders(template.body, values));
  const sentence = normalizeParagraphs(personalSentence);
  const body = sentence ? insertPersonalSentence(mergedBody, sentence) : mergedBody;
  const senderDetails = [sender.position, sender.phone].filter(
    detail => detail && (subject.includes(detail) || body.includes(detail)),
  );
  return {subject, body, senderDetails};
}
