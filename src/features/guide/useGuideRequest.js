import {useState} from 'react';
import {useToast} from '../../design-system';
import {useErrorMessage} from '../../i18n';
import {useSession} from '../../sync';
import {saveGuide} from './api';

/** Saves a whole guide outside a form. `submitGuide` resolves to true on success. */
export function useGuideRequest(eventId) {
  const session = useSession();
  const {showSuccess, showError} = useToast();
  const getErrorMessage = useErrorMessage();
  const [isSaving, setIsSaving] = useState(false);

  async function submitGuide(questions, successMessage) {
    setIsSaving(true);
    try {
      await saveGuide(session, eventId, questions);
      showSuccess(successMessage);
      return true;
    } catch (error) {
      showError(getErrorMessage(error));
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  return {isSaving, submitGuide};
}
