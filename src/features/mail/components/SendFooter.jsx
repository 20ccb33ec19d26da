import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner, Button, spacing} from '../../../design-system';
import {CloudOff, MailPlus, MailX, Send} from '../../../design-system/icons';
import {useConsent} from '../../../hooks';
import {useErrorMessage} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectIsOnline} from '../../../sync';
import {getTemplateNotice} from '../getTemplateNotice';

/** Returns the Banner props of the reason why the lead cannot be mailed, or null. */
function useBlockingNotice(lead, template) {
  const {t} = useTranslation('mail');
  const navigation = useNavigation();
  const consent = useConsent(lead);
  if (lead.deleted) {
    return {tone: 'danger', message: t('errors:LEAD_DELETED')};
  }
  if (!lead.email) {
    return {
      tone: 'neutral',
      icon: MailPlus,
      message: t('compose.addEmail'),
      onPress: () => navigation.navigate(ROUTES.LEAD_EDIT, {leadId: lead.id, focusField: 'email'}),
    };
  }
  if (consent.status === 'optedOut') {
    return {tone: 'danger', icon: MailX, message: t('history.reasons.OPTED_OUT')};
  }
  return getTemplateNotice(t, template);
}

/** `renderButtons` receives the Send button, and can put others beside it. */
export default function SendFooter({
  lead,
  template,
  isSentenceTooLong,
  isSending,
  error,
  renderButtons,
  onSend,
}) {
  const {t} = useTranslation('mail');
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);
  const blockingNotice = useBlockingNotice(lead, template);
  const {withdrawnAt} = useConsent(lead);
  const sendButton = (
    <Button
      icon={Send}
      label={t('send')}
      isLoading={isSending}
      isDisabled={blockingNotice !== null || isSentenceTooLong}
      onPress={onSend}
      style={styles.button}
    />
  );

  return (
    <>
      {blockingNotice && <Banner {...blockingNotice} />}
      {!blockingNotice && withdrawnAt && <Banner message={t('consent:withdrawal.sendWarning')} />}
      {!blockingNotice && !isOnline && <Banner icon={CloudOff} message={t('compose.offline')} />}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {renderButtons ? renderButtons(sendButton) : sendButton}
    </>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
