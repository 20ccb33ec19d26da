import {INVITE_CODE_LENGTH, normalizeInviteCode} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import FormCodeField from './FormCodeField';

/** The form field `inviteCode`. */
export default function InviteCodeField(fieldProps) {
  const {t} = useTranslation('auth');
  return (
    <FormCodeField
      name="inviteCode"
      label={t('inviteCode')}
      length={INVITE_CODE_LENGTH}
      normalizeCode={normalizeInviteCode}
      autoCapitalize="characters"
      autoComplete="off"
      {...fieldProps}
    />
  );
}
