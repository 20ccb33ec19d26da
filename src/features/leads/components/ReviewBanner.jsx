import {hasName, isAwaitingDetails, isNewScan, listPendingCardPhotos} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../design-system';
import {Clock, Eye, IdCard} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';

/** Says what is still open about a scanned card, which may have been saved before it was read. */
export default function ReviewBanner({lead, onPress}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const {ocrStatus, isReviewed, recognizedFields} = lead;

  if (ocrStatus === 'failed' && !hasName(lead)) {
    return <Banner tone="danger" message={t('detail.unreadable')} onPress={onPress} />;
  }
  if (!isReviewed) {
    const count = isNewScan(lead) ? 0 : recognizedFields.length;
    const message = count > 0 ? t('detail.uncertain', {count}) : t('detail.unreviewed');
    return <Banner icon={Eye} message={message} onPress={onPress} />;
  }
  if (listPendingCardPhotos(lead).length > 0) {
    return <Banner tone="neutral" icon={Clock} message={t('detail.pending')} />;
  }
  if (isAwaitingDetails(lead)) {
    const addCard = () => navigation.navigate(ROUTES.CARD_RETAKE, {leadId: lead.id});
    return <Banner tone="neutral" icon={IdCard} message={t('badge.addCard')} onPress={addCard} />;
  }
  return null;
}
