import {getFollowUpStatus, hasFollowUp} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../design-system';
import {CalendarClock} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';
import {getToday} from '../getToday';

function StatusBadge({lead, isOverdueOnly}) {
  const {t} = useTranslation('followUps');
  const {formatDayMonth} = useFormatters();
  const status = getFollowUpStatus(lead, getToday());

  if (status === 'overdue') {
    return <Badge tone="danger" icon={CalendarClock} label={t('overdue')} />;
  }
  if (status === 'open' && !isOverdueOnly) {
    return (
      <Badge
        icon={CalendarClock}
        label={lead.dueDate ? formatDayMonth(lead.dueDate) : t('title')}
      />
    );
  }
  return null;
}

/** Marks a lead with an open follow-up. Most rows have none, and skip the hooks and date math. */
export default function FollowUpBadge({lead, isOverdueOnly = false}) {
  return hasFollowUp(lead) && <StatusBadge lead={lead} isOverdueOnly={isOverdueOnly} />;
}
