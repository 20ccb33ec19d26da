import {isForward} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, Banner} from '../../../design-system';
import {Check, MailWarning, Pencil} from '../../../design-system/icons';
import {useConsent, useSaveChange} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {formatFailureReason, getFailureKind} from '../formatFailure';
import {useResendAction} from '../hooks/useResendAction';

export default function MailFailureNotice({lead, mail}) {
  const {t} = useTranslation('mail');
  const navigation = useNavigation();
  const saveChange = useSaveChange();
  const consent = useConsent(lead);
  const {resendAction, resendSheet} = useResendAction(lead, mail);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`failure.${getFailureKind(mail)}.title`, {email: mail.toEmail});
  const leadId = lead.id;

  const actions = [
    !isForward(mail) &&
      mail.error === 'RECIPIENT_REFUSED' && {
        label: t('failure.correctAddress'),
        icon: Pencil,
        onPress: () => navigation.navigate(ROUTES.LEAD_EDIT, {leadId, focusField: 'email'}),
      },
    (isForward(mail) || consent.status !== 'optedOut') && resendAction,
    {
      label: t('failure.dismiss'),
      description: t('failure.dismissHint'),
      icon: Check,
      onPress: () => saveChange({op: 'mail.dismiss', leadId, payload: {mailId: mail.id}}),
    },
  ];

  return (
    <>
      <Banner
        tone="danger"
        icon={MailWarning}
        message={title}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t(`failure.${getFailureKind(mail)}.badge`)}
        message={formatFailureReason(t, mail)}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
      {resendSheet}
    </>
  );
}
