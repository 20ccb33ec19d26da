import {useState} from 'react';
import {ConfirmSheet} from '../design-system';
import {useErrorMessage} from '../i18n';

/** A ConfirmSheet for a request. It closes when `onConfirm` resolves, and shows why it rejects. */
export default function RequestConfirmSheet({onConfirm, onClose, ...sheetProps}) {
  const getErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  function closeSheet() {
    setError(null);
    onClose();
  }

  async function sendRequest() {
    setIsPending(true);
    setError(null);
    await onConfirm().then(closeSheet, setError);
    setIsPending(false);
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={sendRequest}
      onClose={closeSheet}
    />
  );
}
