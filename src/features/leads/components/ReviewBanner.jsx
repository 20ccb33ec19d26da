import {hasIdentity} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../design-system';
import {Clock, Eye} from '../../../design-system/icons';

/** Says what is still open about a scanned card, which may have been saved before it was read. */
export default function ReviewBanner({lead, onPress}) {
  const {t} = useTranslation('leads');
  const {ocrStatus, isReviewed, uncertainFields} = lead;

  if (!isReviewed) {
    return <Banner icon={Eye} message={t('detail.unreviewed')} onPress={onPress} />;
  }
  if (ocrStatus === 'pending') {
    return <Banner tone="primary" icon={Clock} message={t('detail.pending')} />;
  }
  if (ocrStatus === 'failed' && !hasIdentity(lead)) {
    return <Banner tone="danger" message={t('detail.unreadable')} onPress={onPress} />;
  }
  if (uncertainFields.length > 0) {
    const message = t('detail.uncertain', {count: uncertainFields.length});
    return <Banner icon={Eye} message={message} onPress={onPress} />;
  }
  return null;
}
