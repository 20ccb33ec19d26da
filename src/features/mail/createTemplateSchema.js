import {findBrokenPlaceholders, findUnknownPlaceholders, LIMITS} from '@fairjot/domain';
import {array, object, string} from 'yup';
import {createLineSchema, createParagraphsSchema, nameSchema} from '../../forms';

/** `t` translates the namespace 'mail', because the error names the invalid placeholders. */
export function createTemplateSchema(t) {
  function checkPlaceholders(text, context) {
    const brokenTexts = findBrokenPlaceholders(text);
    const [key, texts] =
      brokenTexts.length > 0
        ? ['editor.brokenPlaceholder', brokenTexts]
        : ['editor.unknownPlaceholder', findUnknownPlaceholders(text).map(name => `{{${name}}}`)];
    // yup would treat a string as a message template.
    const message = () => t(key, {names: texts.join(', '), count: texts.length});
    return texts.length === 0 || context.createError({message});
  }

  return object({
    name: nameSchema,
    language: string(),
    materialIds: array(),
    subject: createLineSchema(LIMITS.mailSubjectLength).test(checkPlaceholders),
    body: createParagraphsSchema(LIMITS.mailBodyLength).test(checkPlaceholders),
  });
}
