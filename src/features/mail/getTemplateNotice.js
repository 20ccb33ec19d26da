import {findBrokenPlaceholders} from '@fairjot/domain';

/** Returns the Banner props of the reason why `template` cannot be sent, or null. */
export function getTemplateNotice(t, template) {
  if (!template) {
    return {tone: 'warning', message: t('mail:compose.templateDeleted')};
  }
  // Format version 1 accepted such templates.
  const [brokenText] = findBrokenPlaceholders(`${template.subject}\n${template.body}`);
  return brokenText
    ? {tone: 'danger', message: t('mail:compose.templateBroken', {brokenText})}
    : null;
}
