import {findUnresolvedMailFailure} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../design-system';
import {MailWarning, MailX} from '../../../design-system/icons';
import {useConsent} from '../../../hooks';
import {getFailureKind} from '../formatFailure';

/** Marks a lead whose address has opted out, and one whose last mail failed. */
export default function MailBadges({lead}) {
  const {t} = useTranslation('mail');
  const {status} = useConsent(lead);
  const failedMail = findUnresolvedMailFailure(lead);
  return (
    <>
      {status === 'optedOut' && <Badge tone="warning" icon={MailX} label={t('optOut.badge')} />}
      {failedMail && (
        <Badge
          tone="danger"
          icon={MailWarning}
          label={t(`failure.${getFailureKind(failedMail)}.badge`)}
        />
      )}
    </>
  );
}
