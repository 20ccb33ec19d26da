import {getMeetingDate} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Card, ListRow, spacing} from '../../../design-system';
import {CalendarClock} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectAttendeeCatalog, selectAttendeeList} from '../../../sync';
import {useEventToday} from '../useEventToday';
import AttendeeSearchButton from './AttendeeSearchButton';

function ListSummary({event, list: {attendeeCount}}) {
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

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        icon={CalendarClock}
        title={t('title')}
        subtitle={t(meetingCount ? 'summary.meetings' : 'summary.people', {
          count,
          formattedCount: formatNumber(count),
        })}
        trailing={<AttendeeSearchButton variant="plain" />}
        onPress={() => navigation.navigate(ROUTES.ATTENDEES)}
      />
    </Card>
  );
}

/** Leads to the event's visitor list, and is absent without one. */
function AttendeeListCard({event}) {
  const list = useSelector(state => selectAttendeeList(state, event.id));
  return list && <ListSummary event={event} list={list} />;
}

export default memo(AttendeeListCard);

const styles = StyleSheet.create({card: {paddingLeft: spacing.md, paddingRight: spacing.xs}});
