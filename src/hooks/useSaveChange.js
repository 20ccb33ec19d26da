import {useCallback} from 'react';
import {useToast} from '../design-system';
import {useErrorMessage} from '../i18n';
import {useSession} from '../sync';

/**
 * Returns `saveChange(change, successMessage?, toastAction?)` for one entry, or a list, of
 * `session.saveChanges`. It resolves to true when saved, and otherwise shows the error as a toast.
 */
export function useSaveChange() {
  const session = useSession();
  const {showSuccess, showError} = useToast();
  const getErrorMessage = useErrorMessage();

  return useCallback(
    async (change, successMessage, toastAction) => {
      try {
        await session.saveChanges([change].flat());
      } catch (error) {
        showError(getErrorMessage(error));
        return false;
      }
      if (successMessage) {
        showSuccess(successMessage, toastAction);
      }
      return true;
    },
    [session, showSuccess, showError, getErrorMessage],
  );
}
