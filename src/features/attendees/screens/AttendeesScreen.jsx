import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner, Header, Screen, SearchBar, spacing} from '../../../design-system';
import {CloudDownload} from '../../../design-system/icons';
import {selectAttendeeCatalog, selectAttendeeList, selectCurrentEvent} from '../../../sync';
import AttendeeList from '../components/AttendeeList';
import AttendeesPlaceholder from '../components/AttendeesPlaceholder';

/** The current event's visitor list. A member can type while it loads. */
function EventAttendees({event, isSearching}) {
  const {t} = useTranslation('attendees');
  const list = useSelector(state => selectAttendeeList(state, event.id));
  const catalog = useSelector(state => selectAttendeeCatalog(state, event.id));
  const [query, setQuery] = useState('');
  const listRef = useRef(null);
  const count = catalog?.attendees.length ?? list?.attendeeCount;

  function changeQuery(newQuery) {
    setQuery(newQuery);
    listRef.current?.scrollToTop();
  }

  return (
    <Screen header={<Header title={t('title')} />} isScrollable={false} isPadded={false}>
      {list && (
        <View style={styles.controls}>
          <SearchBar
            label={t('search.label')}
            placeholder={t('search.placeholder', {count})}
            autoFocus={isSearching}
            value={query}
            onChangeText={changeQuery}
          />
          {catalog && catalog.revision !== list.revision && (
            <Banner tone="neutral" icon={CloudDownload} message={t('outdated')} />
          )}
        </View>
      )}
      {catalog ? (
        <AttendeeList ref={listRef} event={event} catalog={catalog} query={query} />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder} keyboardShouldPersistTaps="handled">
          <AttendeesPlaceholder eventId={event.id} />
        </ScrollView>
      )}
    </Screen>
  );
}

export default function AttendeesScreen({route}) {
  const event = useSelector(selectCurrentEvent);
  return event && <EventAttendees event={event} isSearching={route.params?.isSearching} />;
}

const styles = StyleSheet.create({
  controls: {gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  placeholder: {flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg},
});
