import {groupExpectedAttendees, MAX_BROWSED_ATTENDEE_COUNT, searchAttendees} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {EmptyState, spacing, Text} from '../../../design-system';
import {SearchX, UserRoundSearch} from '../../../design-system/icons';
import {useFocusedSelector, useRefresh} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectLeadsByAttendee} from '../selectors';
import {useEventToday} from '../useEventToday';
import AttendeeRow from './AttendeeRow';
import AttendeeSheet from './AttendeeSheet';

const KEEP_SCROLL_OFFSET = {disabled: true};

function listRows({type, attendees}) {
  return attendees.map((attendee, index) => ({
    attendee,
    isMeeting: type === 'meetings',
    isFirst: index === 0,
    isLast: index === attendees.length - 1,
  }));
}

function GroupHeading({group: {type, date, attendees}, today, leadsByAttendee}) {
  const {t} = useTranslation('attendees');
  const {formatDayMonth, formatNumber} = useFormatters();
  const total = formatNumber(attendees.length);

  function getMeetingsText() {
    const day = date === today ? t('groups.today') : date && formatDayMonth(date);
    const count = attendees.filter(attendee => leadsByAttendee.has(attendee)).length;
    return t('groups.meetings', {day: day ?? t('groups.anyDay'), count, total});
  }

  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {type === 'meetings' ? getMeetingsText() : `${t(`groups.${type}`)} · ${total}`}
    </Text>
  );
}

function EmptyList({isSearch}) {
  const {t} = useTranslation('attendees');
  const navigation = useNavigation();
  const enterLead = () => navigation.navigate(ROUTES.LEAD_EDIT);
  return isSearch ? (
    <EmptyState
      icon={SearchX}
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
      action={{label: t('leads:enterManually'), variant: 'secondary', onPress: enterLead}}
    />
  ) : (
    <EmptyState icon={UserRoundSearch} title={t('long.title')} message={t('long.message')} />
  );
}

/** The matches of `query`, or without one the Expected view. */
export default function AttendeeList({ref, event, catalog, query}) {
  const {t} = useTranslation('attendees');
  const {refreshControl} = useRefresh();
  const today = useEventToday(event);
  const leadsByAttendee = useFocusedSelector(state => selectLeadsByAttendee(state, event.id));
  const [selectedId, setSelectedId] = useState(null);
  // A new revision replaces the objects, and can have erased the person.
  const selectedAttendee = useMemo(
    () => selectedId && catalog.attendees.find(({id}) => id === selectedId),
    [catalog, selectedId],
  );

  const result = useMemo(
    () => (query.trim() === '' ? null : searchAttendees(catalog, query)),
    [catalog, query],
  );
  const expectedItems = useMemo(
    () =>
      groupExpectedAttendees(catalog, {leadsByAttendee, event, today}).flatMap(group => [
        {group},
        ...listRows(group),
      ]),
    [catalog, leadsByAttendee, event, today],
  );
  const items = useMemo(() => (result ? listRows(result) : expectedItems), [result, expectedItems]);
  const isPartial = result ? result.hasMore : catalog.attendees.length > MAX_BROWSED_ATTENDEE_COUNT;

  const openSheet = useCallback(attendee => {
    Keyboard.dismiss();
    setSelectedId(attendee.id);
  }, []);

  const renderItem = ({item}) =>
    item.group ? (
      <GroupHeading group={item.group} today={today} leadsByAttendee={leadsByAttendee} />
    ) : (
      <AttendeeRow {...item} hasCome={leadsByAttendee.has(item.attendee)} onPress={openSheet} />
    );

  return (
    <>
      <FlashList
        ref={ref}
        data={items}
        renderItem={renderItem}
        keyExtractor={({attendee, group}) => attendee?.id ?? `${group.type}:${group.date}`}
        getItemType={({group}) => (group ? 'heading' : 'row')}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<EmptyList isSearch={result !== null} />}
        ListFooterComponent={
          isPartial && items.length > 0 ? (
            <Text variant="caption" color="textSecondary" align="center" style={styles.footer}>
              {t(result ? 'search.more' : 'long.footer')}
            </Text>
          ) : null
        }
      />
      <AttendeeSheet
        catalog={catalog}
        attendee={selectedAttendee}
        lead={leadsByAttendee.get(selectedAttendee)}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  heading: {paddingTop: spacing.md, paddingBottom: spacing.sm},
  footer: {padding: spacing.lg},
});
