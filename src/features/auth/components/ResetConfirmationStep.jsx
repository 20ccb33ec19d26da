import {LIMITS, RESET_CODE_LENGTH} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAuth} from '../../../contexts';
import {
  Button,
  FormTextField,
  Header,
  Screen,
  Text,
  useBackHandler,
  useToast,
} from '../../../design-system';
import {SubmitButton, useRequestForm} from '../../../forms';
import {useErrorMessage} from '../../../i18n';
import {confirmPasswordReset} from '../api';
import {resetConfirmationSchema} from '../schemas';
import FormCodeField from './FormCodeField';

const removeNonDigits = text => text.replace(/\D/g, '');

export default function ResetConfirmationStep({email, onRequestCode, onBack}) {
  const {t} = useTranslation('auth');
  const {publicApi, signIn} = useAuth();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isResending, setIsResending] = useState(false);
  const form = useRequestForm({
    schema: resetConfirmationSchema,
    defaultValues: {code: '', password: ''},
    fieldsByErrorCode: {RESET_CODE_INVALID: 'code'},
    onSubmit: async values => signIn(await confirmPasswordReset(publicApi, {email, ...values})),
  });
  useBackHandler(true, onBack);

  async function resendCode() {
    setIsResending(true);
    try {
      await onRequestCode(email);
      toast.showSuccess(t('reset.codeResent'));
    } catch (error) {
      toast.showError(getErrorMessage(error));
    }
    setIsResending(false);
  }

  return (
    <Screen
      header={<Header title={t('reset.title')} onBack={onBack} />}
      footer={<SubmitButton form={form} label={t('reset.confirm')} />}>
      <Text role="heading" variant="heading">
        {t('reset.confirmHeading')}
      </Text>
      <Text color="textSecondary">{t('reset.confirmMessage', {email})}</Text>
      <FormCodeField
        control={form.control}
        name="code"
        label={t('reset.code')}
        length={RESET_CODE_LENGTH}
        normalizeCode={removeNonDigits}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getNextProps('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        type="password"
        label={t('reset.newPassword')}
        placeholder={t('passwordHint', {length: LIMITS.passwordMinLength})}
        autoComplete="new-password"
        {...form.submitProps}
      />
      <Button
        variant="text"
        size="small"
        label={t('reset.resendCode')}
        isLoading={isResending}
        onPress={resendCode}
      />
    </Screen>
  );
}
