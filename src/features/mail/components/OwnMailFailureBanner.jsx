import {findUnresolvedMailFailure, isForward} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {Banner, useToast} from '../../../design-system';
import {MailWarning} from '../../../design-system/icons';
import {useLeadName} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {getFailureKind} from '../formatFailure';
import {selectLeadsWithOwnMailFailure} from '../selectors';

const getFailedMailId = lead => findUnresolvedMailFailure(lead).id;

/** Tells the sender of their failed mails. A new failure also shows a toast, on any screen. */
export default function OwnMailFailureBanner() {
  const {t} = useTranslation('mail');
  const navigation = useNavigation();
  const {showError} = useToast();
  const getLeadName = useLeadName();
  const leads = useSelector(selectLeadsWithOwnMailFailure, shallowEqual);
  const knownMailIdsRef = useRef(leads.map(getFailedMailId));

  function formatFailure(lead) {
    const mail = findUnresolvedMailFailure(lead);
    const kind = getFailureKind(mail);
    const key = isForward(mail) ? `forwarding:history.${kind}` : `failure.${kind}.own`;
    return t(key, {name: getLeadName(lead)});
  }

  useEffect(() => {
    const hasNewFailure = leads.some(
      lead => !knownMailIdsRef.current.includes(getFailedMailId(lead)),
    );
    knownMailIdsRef.current = leads.map(getFailedMailId);
    if (hasNewFailure) {
      // The toast names nobody, because another visitor may be holding the device.
      showError(t('failure.toast'), {position: 'top'});
    }
  }, [leads, showError, t]);

  if (leads.length === 0) {
    return null;
  }
  const [lead] = leads;
  const otherFailures = leads.length > 1 ? t('failure.others', {count: leads.length - 1}) : '';
  return (
    <Banner
      tone="danger"
      icon={MailWarning}
      message={`${formatFailure(lead)} ${otherFailures}`.trim()}
      onPress={() => navigation.navigate(ROUTES.LEAD_DETAIL, {leadId: lead.id})}
    />
  );
}
