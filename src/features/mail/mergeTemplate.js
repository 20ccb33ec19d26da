import {mergePlaceholders, normalizeLine, normalizeParagraphs} from '@fairjot/domain';

/** Returns the subject and body exactly as the recipient gets them. */
export function mergeTemplate(template, {firstName, lastName, company}, senderName) {
  const values = {firstName, lastName, company, senderName};
  return {
    subject: normalizeLine(mergePlaceholders(template.subject, values)),
    body: normalizeParagraphs(mergePlaceholders(template.body, values)),
  };
}
