import {useTranslation} from 'react-i18next';
import {Badge} from '../../../../design-system';
import {Signature} from '../../../../design-system/icons';
import {listAttachmentsByNewest} from '../../attachments';

export default function ConsentBadge({lead}) {
  const {t} = useTranslation('conversation');
  const isSigned = listAttachmentsByNewest(lead, 'signature').length > 0;
  return isSigned ? <Badge icon={Signature} label={t('signature.badge')} /> : null;
}
