import {RETENTION_NOTICE_DAYS} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {CalendarClock, MailWarning} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectHasConfirmedAdmin, selectTeam} from '../../../sync';
import {useRetentionTexts} from '../useRetentionTexts';

/** Says what happens next with the period that the form shows. */
export default function RetentionBanner({control, status}) {
  const {t} = useTranslation('retention');
  const navigation = useNavigation();
  const {formatDate} = useFormatters();
  const {formatCounts} = useRetentionTexts();
  const retentionDays = useWatch({control, name: 'retentionDays'});
  const isSaved = useSelector(selectTeam).retentionDays === retentionDays;
  const hasConfirmedAdmin = useSelector(selectHasConfirmedAdmin);
  const days = RETENTION_NOTICE_DAYS;

  if (retentionDays === null) {
    return null;
  }
  if (isSaved && status.announcedErasure) {
    const {noticeSentAt, startsAt} = status.announcedErasure;
    const dates = {sentOn: formatDate(noticeSentAt), startsOn: formatDate(startsAt)};
    return <Banner icon={CalendarClock} message={t('announced', dates)} />;
  }
  if (!hasConfirmedAdmin) {
    const openConfirmation = () => navigation.navigate(ROUTES.ACCOUNT_EMAIL);
    return <Banner icon={MailWarning} message={t('noConfirmedAdmin')} onPress={openConfirmation} />;
  }
  if (isSaved) {
    return status.isNoticeDue && <Banner tone="neutral" message={t('noticeDue', {days})} />;
  }
  const counts = formatCounts(status.periods.find(item => item.retentionDays === retentionDays));
  return counts ? <Banner message={t('consequence', {counts, days})} /> : null;
}
