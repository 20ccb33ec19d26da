import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, Button} from '../../../design-system';
import {CloudOff, MailPlus, MailX, Send} from '../../../design-system/icons';
import {useErrorMessage} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectIsOnline} from '../../../sync';
import {useIsOptedOut} from '../hooks/useIsOptedOut';

/** Returns the Banner props of the reason why the lead cannot be mailed, or null. */
function useBlockingNotice(lead) {
  const {t} = useTranslation('mail');
  const navigation = useNavigation();
  const isOptedOut = useIsOptedOut(lead);
  if (lead.deleted) {
    return {tone: 'danger', message: t('errors:LEAD_DELETED')};
  }
  if (!lead.email) {
    return {
      tone: 'primary',
      icon: MailPlus,
      message: t('compose.addEmail'),
      onPress: () => navigation.navigate(ROUTES.LEAD_EDIT, {leadId: lead.id, focusField: 'email'}),
    };
  }
  return isOptedOut ? {tone: 'danger', icon: MailX, message: t('history.reasons.OPTED_OUT')} : null;
}

export default function SendFooter({lead, isSending, error, onSend}) {
  const {t} = useTranslation('mail');
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);
  const blockingNotice = useBlockingNotice(lead);

  return (
    <>
      {blockingNotice && <Banner {...blockingNotice} />}
      {!blockingNotice && !isOnline && <Banner icon={CloudOff} message={t('compose.offline')} />}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        icon={Send}
        label={t('send')}
        isLoading={isSending}
        isDisabled={blockingNotice !== null}
        onPress={onSend}
      />
    </>
  );
}
