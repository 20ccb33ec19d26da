import {MAILED_CODE_LENGTH} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import FormCodeField from './FormCodeField';

const removeNonDigits = text => text.replace(/\D/g, '');

/** The form field `code`, for a password reset or an email confirmation. */
export default function MailedCodeField(fieldProps) {
  const {t} = useTranslation('auth');
  return (
    <FormCodeField
      name="code"
      label={t('reset.code')}
      length={MAILED_CODE_LENGTH}
      normalizeCode={removeNonDigits}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
}
