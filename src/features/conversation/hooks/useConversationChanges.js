import {v4 as createUuid} from 'uuid';
import {useSaveChange} from '../../../hooks';

/** Changes one lead. Each function resolves to true when saved, and shows a toast when not. */
export function useConversationChanges(leadId) {
  const saveChange = useSaveChange();
  const saveOperation = (op, payload, options) => saveChange({op, leadId, payload, ...options});

  return {
    saveAnswer: (payload, version) => saveOperation('answer.set', payload, {version}),
    saveRating: (criterion, stars) =>
      saveOperation('rating.set', {
        criterionId: criterion.id,
        criterionName: criterion.name,
        stars,
      }),
    addNote: text => saveOperation('note.add', {noteId: createUuid(), text}),
    deleteNote: noteId => saveOperation('note.delete', {noteId}),
    addAttachment: (details, file) =>
      saveOperation('attachment.add', {attachmentId: createUuid(), ...details}, {file}),
    deleteAttachment: attachmentId => saveOperation('attachment.delete', {attachmentId}),
    withdrawConsent: (purposeIds, signatures) =>
      saveOperation('consent.withdraw', {
        withdrawalId: createUuid(),
        purposeIds,
        signatureIds: signatures.map(({id}) => id),
      }),
    saveLanguage: language => saveOperation('lead.update', {fields: {language}}),
  };
}
