import {hasPendingOptIn, isOptInRequested, isPendingMail} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../../../design-system';
import {MailCheck, Send} from '../../../../design-system/icons';
import {useConsent} from '../../../../hooks';
import {ROUTES} from '../../../../navigation/routes';
import {selectOptOutLookup} from '../../../../sync';

/** Says what a pending double opt-in waits for. Renders nothing without one. */
export default function OptInNotice({lead}) {
  const {t} = useTranslation('consent');
  const navigation = useNavigation();
  const getOptOutTime = useSelector(selectOptOutLookup);
  const consent = useConsent(lead);
  if (!hasPendingOptIn(consent)) {
    return null;
  }
  if (isOptInRequested(lead, getOptOutTime)) {
    return <Banner tone="neutral" icon={MailCheck} message={t('optIn.sent')} />;
  }
  if (lead.sentMails.some(isPendingMail)) {
    return <Banner tone="neutral" icon={Send} message={t('optIn.queued')} />;
  }
  return (
    <Banner
      icon={Send}
      message={t('optIn.unsent')}
      onPress={() => navigation.navigate(ROUTES.SEND_MATERIAL, {leadId: lead.id})}
    />
  );
}
