import {isAwaitingDetails} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../design-system';

const STATUS_KEYS = {pending: 'recognition.waiting', failed: 'recognition.unreadable'};

/** Says why a scan has no name. */
export default function RecognitionLine({lead, style}) {
  const {t} = useTranslation('leads');
  const {ocrStatus} = lead;
  const unnamedKey = isAwaitingDetails(lead) ? 'badge.awaiting' : 'recognition.unnamed';
  return (
    <Text
      variant="bodySmall"
      color={ocrStatus === 'failed' ? 'danger' : 'textSecondary'}
      numberOfLines={1}
      style={style}>
      {t(STATUS_KEYS[ocrStatus] ?? unnamedKey)}
    </Text>
  );
}
