import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {FormTextField, Header, Screen, Text, useBackHandler} from '../../../design-system';
import {SubmitButton, useRequestForm} from '../../../forms';
import {confirmPasswordReset} from '../api';
import {resetConfirmationSchema} from '../schemas';
import {useServer} from '../useServer';
import MailedCodeField from './MailedCodeField';
import ResendCodeButton from './ResendCodeButton';

export default function ResetConfirmationStep({email, onRequestCode, onBack}) {
  const {t} = useTranslation('auth');
  const {publicApi, signIn} = useServer();
  const form = useRequestForm({
    schema: resetConfirmationSchema,
    defaultValues: {code: '', password: ''},
    fieldsByErrorCode: {RESET_CODE_INVALID: 'code'},
    onSubmit: async values => signIn(await confirmPasswordReset(publicApi, {email, ...values})),
  });
  useBackHandler(true, onBack);

  return (
    <Screen
      header={<Header title={t('reset.title')} onBack={onBack} />}
      footer={<SubmitButton form={form} label={t('reset.confirm')} />}>
      <Text role="heading" variant="heading">
        {t('reset.confirmHeading')}
      </Text>
      <Text color="textSecondary">{t('reset.confirmMessage', {email})}</Text>
      <MailedCodeField control={form.control} {...form.getNextProps('password')} />
      <FormTextField
        control={form.control}
        name="password"
        type="password"
        label={t('reset.newPassword')}
        placeholder={t('passwordHint', {length: LIMITS.passwordMinLength})}
        autoComplete="new-password"
        {...form.submitProps}
      />
      <ResendCodeButton onRequestCode={() => onRequestCode(email)} />
    </Screen>
  );
}
