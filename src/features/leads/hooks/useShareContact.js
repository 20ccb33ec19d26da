import {createVCard} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {usePlatform} from '../../../contexts';
import {useToast} from '../../../design-system';
import {useConsent, useLeadName} from '../../../hooks';
import {selectEventById} from '../../../sync';

/** Returns `shareContact()`. A phone's contacts often sync to a cloud, so the vCard has no notes. */
export function useShareContact(lead) {
  const {t} = useTranslation('forwarding');
  const {share} = usePlatform();
  const toast = useToast();
  const name = useLeadName()(lead);
  const event = useSelector(state => selectEventById(state, lead.eventId));
  const {status} = useConsent(lead);

  return function shareContact() {
    const warning = ['optedOut', 'withdrawn'].includes(status) && t(`share.warnings.${status}`);
    const note = [event?.name, warning].filter(Boolean).join('\n');
    const text = createVCard(lead, {fallbackName: name, note, uid: lead.id});
    return share
      .shareTextFile({text, fileName: `${name}.vcf`, mimeType: 'text/vcard'})
      .catch(() => toast.showError(t('share.failed')));
  };
}
