import {v4 as createUuid} from 'uuid';
import {useToast} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';
import {useSession} from '../../../sync';

/** Changes one lead. Each function resolves to true when saved, and shows a toast when not. */
export function useConversationChanges(leadId) {
  const session = useSession();
  const {showError} = useToast();
  const getErrorMessage = useErrorMessage();

  async function saveChange(op, payload, options) {
    try {
      await session.saveChanges([{op, leadId, payload, ...options}]);
      return true;
    } catch (error) {
      showError(getErrorMessage(error));
      return false;
    }
  }

  return {
    saveAnswer: (payload, version) => saveChange('answer.set', payload, {version}),
    saveRating: (criterion, stars) =>
      saveChange('rating.set', {criterionId: criterion.id, criterionName: criterion.name, stars}),
    addNote: text => saveChange('note.add', {noteId: createUuid(), text}),
    deleteNote: noteId => saveChange('note.delete', {noteId}),
    addAttachment: (details, file) =>
      saveChange('attachment.add', {attachmentId: createUuid(), ...details}, {file}),
    deleteAttachment: attachmentId => saveChange('attachment.delete', {attachmentId}),
  };
}
