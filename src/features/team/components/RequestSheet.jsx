import {useState} from 'react';
import {ConfirmSheet, useToast} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';

/** A ConfirmSheet that runs `sendRequest`, and stays open with the cause if that rejects. */
export default function RequestSheet({sendRequest, successMessage, onClose, ...sheetProps}) {
  const {showSuccess} = useToast();
  const getErrorMessage = useErrorMessage();
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  function closeSheet() {
    setErrorMessage(null);
    onClose();
  }

  async function confirmRequest() {
    setIsSending(true);
    setErrorMessage(null);
    try {
      await sendRequest();
      showSuccess(successMessage);
      closeSheet();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSending(false);
    }
  }

  return (
    <ConfirmSheet
      isLoading={isSending}
      error={errorMessage}
      onConfirm={confirmRequest}
      // An open request keeps the sheet, which is the only place that shows its failure.
      onClose={() => !isSending && closeSheet()}
      {...sheetProps}
    />
  );
}
