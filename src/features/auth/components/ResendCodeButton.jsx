import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, useToast} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';

export default function ResendCodeButton({onRequestCode}) {
  const {t} = useTranslation('auth');
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isResending, setIsResending] = useState(false);

  async function resendCode() {
    setIsResending(true);
    try {
      await onRequestCode();
      toast.showSuccess(t('reset.codeResent'));
    } catch (error) {
      toast.showError(getErrorMessage(error));
    }
    setIsResending(false);
  }

  return (
    <Button
      variant="text"
      size="small"
      label={t('reset.resendCode')}
      isLoading={isResending}
      onPress={resendCode}
    />
  );
}
