import {findBrokenPlaceholders, findUnknownPlaceholders, LIMITS} from '@fairjot/domain';
import {assertField, parseLine, parseParagraphs} from './fields.js';

export function parseTemplate({name, subject, body, language, materialIds = []}) {
  const template = {
    name: parseLine('name', name),
    subject: parseLine('subject', subject, {maxLength: LIMITS.mailSubjectLength}),
    body: parseParagraphs('body', body, {maxLength: LIMITS.mailBodyLength}),
    language,
    materialIds,
  };
  for (const field of ['subject', 'body']) {
    const [brokenText] = findBrokenPlaceholders(template[field]);
    assertField(brokenText === undefined, field, `has the broken placeholder ${brokenText}`);
    const [unknownName] = findUnknownPlaceholders(template[field]);
    assertField(unknownName === undefined, field, `has the unknown placeholder {{${unknownName}}}`);
  }
  return template;
}
