import {useTranslation} from 'react-i18next';
import {Badge} from '../../../../design-system';
import {Signature} from '../../../../design-system/icons';
import {useConsent} from '../../../../hooks';

export default function ConsentBadge({lead}) {
  const {t} = useTranslation('conversation');
  const isSigned = useConsent(lead).status === 'signed';
  return isSigned ? <Badge icon={Signature} label={t('signature.badge')} /> : null;
}
