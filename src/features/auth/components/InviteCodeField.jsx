import {INVITE_CODE_LENGTH, normalizeInviteCode} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {parseInvitation} from '../../../api/invitationLinks';
import {useInvitation} from '../../../contexts';
import FormCodeField from './FormCodeField';

/** The form field `inviteCode`. A pasted invitation to another server is opened like its link. */
export default function InviteCodeField({serverOrigin, ...fieldProps}) {
  const {t} = useTranslation('auth');
  const {openInvitation} = useInvitation();

  function readCode(text) {
    const invitation = parseInvitation(text);
    if (invitation && invitation.serverOrigin !== serverOrigin) {
      openInvitation(invitation);
      return '';
    }
    return normalizeInviteCode(text);
  }

  return (
    <FormCodeField
      name="inviteCode"
      label={t('inviteCode')}
      length={INVITE_CODE_LENGTH}
      normalizeCode={readCode}
      autoCapitalize="characters"
      autoComplete="off"
      {...fieldProps}
    />
  );
}
