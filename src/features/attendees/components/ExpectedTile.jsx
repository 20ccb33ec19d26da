import {getMeetingDate} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {CountTile} from '../../../components';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectAttendeeCatalog} from '../../../sync';
import {useEventToday} from '../useEventToday';

/** Counts today's meetings, or without any the listed people, and opens the visitor list. */
export default function ExpectedTile({event, list: {attendeeCount}}) {
  const {t} = useTranslation('attendees');
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const catalog = useSelector(state => selectAttendeeCatalog(state, event.id));
  const today = useEventToday(event);
  const meetingCount = useMemo(
    () =>
      catalog?.meetingAttendees.filter(attendee => getMeetingDate(attendee, event) === today)
        .length,
    [catalog, event, today],
  );
  const count = meetingCount || attendeeCount;
  const summaryKey = meetingCount ? 'summary.meetings' : 'summary.people';

  return (
    <CountTile
      figure={formatNumber(count)}
      label={t('title')}
      aria-label={`${t('title')}: ${t(summaryKey, {count})}`}
      onPress={() => navigation.navigate(ROUTES.ATTENDEES)}
    />
  );
}
