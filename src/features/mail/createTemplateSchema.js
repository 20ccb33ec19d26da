import {findUnknownPlaceholders, LIMITS} from '@fairjot/domain';
import {object} from 'yup';
import {createLineSchema, createParagraphsSchema, nameSchema} from '../../forms';

/** `t` translates the namespace 'mail', because the error names the unknown placeholders. */
export function createTemplateSchema(t) {
  function checkPlaceholders(text, context) {
    const unknownNames = findUnknownPlaceholders(text);
    const names = unknownNames.map(name => `{{${name}}}`).join(', ');
    // yup would treat a string as a message template.
    const message = () => t('editor.unknownPlaceholder', {names, count: unknownNames.length});
    return unknownNames.length === 0 || context.createError({message});
  }

  return object({
    name: nameSchema,
    subject: createLineSchema(LIMITS.mailSubjectLength).test(checkPlaceholders),
    body: createParagraphsSchema(LIMITS.mailBodyLength).test(checkPlaceholders),
  });
}
