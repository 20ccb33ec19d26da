import {hasConsentRecord} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, SectionHeader, useToast} from '../../../../design-system';
import {ShieldOff} from '../../../../design-system/icons';
import {useConsent} from '../../../../hooks';
import {useConversationChanges} from '../../hooks/useConversationChanges';
import OptInNotice from './OptInNotice';
import PurposeRow from './PurposeRow';
import WithdrawalSheet from './WithdrawalSheet';

const WITHDRAWABLE_STATUSES = ['granted', 'pending'];

/** What the team may do now. The signature cards below it hold the proof. */
export default function ConsentStatusCard({lead}) {
  const {t} = useTranslation('consent');
  const {showSuccess} = useToast();
  const {withdrawConsent} = useConversationChanges(lead.id);
  const consent = useConsent(lead);
  const {signatures, withdrawnAt, purposes} = consent;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = ({name, isRetired}) => (isRetired ? t('status.retired', {name}) : name);
  const signedAt = signatures.at(-1)?.signedAt;

  async function recordWithdrawal(purposeIds) {
    setIsSheetOpen(false);
    if (await withdrawConsent(purposeIds, signatures)) {
      showSuccess(t('withdrawal.done'), {position: 'bottom'});
    }
  }

  const hasTextRow = Boolean(signedAt || withdrawnAt);
  if (!hasConsentRecord(consent) || (!hasTextRow && purposes.length === 0)) {
    return null;
  }
  return (
    <Card role="group" aria-label={t('status.title')}>
      <SectionHeader title={t('status.title')} />
      {hasTextRow && (
        <PurposeRow
          label={t('status.text')}
          reading={{status: withdrawnAt ? 'withdrawn' : 'signed', signedAt, withdrawnAt}}
        />
      )}
      {purposes.map(purpose => (
        <PurposeRow key={purpose.id} label={getLabel(purpose)} reading={purpose} />
      ))}
      <OptInNotice lead={lead} />
      {signedAt && !withdrawnAt && (
        <Button
          variant="secondary"
          icon={ShieldOff}
          label={t('withdrawal.open')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <WithdrawalSheet
        isOpen={isSheetOpen}
        purposes={purposes.filter(purpose => WITHDRAWABLE_STATUSES.includes(purpose.status))}
        getLabel={getLabel}
        onConfirm={recordWithdrawal}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
