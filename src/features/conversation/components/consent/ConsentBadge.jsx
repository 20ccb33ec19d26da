import {useTranslation} from 'react-i18next';
import {Badge} from '../../../../design-system';
import {ShieldOff, Signature} from '../../../../design-system/icons';
import {useConsent} from '../../../../hooks';

export default function ConsentBadge({lead}) {
  const {t} = useTranslation('conversation');
  const {isInForce, withdrawnAt} = useConsent(lead);
  if (withdrawnAt) {
    return <Badge tone="warning" icon={ShieldOff} label={t('consent:status.withdrawnBadge')} />;
  }
  return isInForce ? <Badge icon={Signature} label={t('signature.badge')} /> : null;
}
