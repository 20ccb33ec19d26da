import {describeRetentionPeriod} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';

export function useRetentionTexts() {
  const {t} = useTranslation('retention');

  function formatPeriod(retentionDays) {
    if (retentionDays === null) {
      return t('unlimited');
    }
    const {unit, count} = describeRetentionPeriod(retentionDays);
    return t(unit, {count});
  }

  /** Returns '' if both counts are 0. */
  function formatCounts({leadCount, attendeeCount}) {
    const leads = leadCount > 0 ? t('leadCount', {count: leadCount}) : '';
    const attendees = attendeeCount > 0 ? t('attendeeCount', {count: attendeeCount}) : '';
    return leads && attendees ? t('bothCounts', {leads, attendees}) : leads || attendees;
  }

  return {formatPeriod, formatCounts};
}
