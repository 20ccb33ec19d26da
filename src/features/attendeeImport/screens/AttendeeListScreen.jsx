import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  Banner,
  Header,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  SelectField,
  Text,
  useToast,
} from '../../../design-system';
import {CalendarClock, CloudOff, IdCard, Trash2, Users} from '../../../design-system/icons';
import {RequestConfirmSheet} from '../../../forms';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {
  selectAttendeeList,
  selectCurrentEventId,
  selectEvents,
  selectIsOnline,
  useSession,
} from '../../../sync';
import {deleteAttendeeList} from '../api';
import {useImportTexts} from '../hooks/useImportTexts';
import {usePickFile} from '../hooks/usePickFile';

const SOURCES = [
  {name: 'invited', icon: CalendarClock, keepsAllRows: true},
  {name: 'organizer', icon: IdCard, keepsAllRows: false},
];

function ListStatus({list, onRemove}) {
  const {t} = useImportTexts();
  const {formatDateTime} = useFormatters();
  if (!list) {
    return <ListRow icon={Users} title={t('list.emptyTitle')} subtitle={t('list.emptyMessage')} />;
  }
  return (
    <ListRow
      icon={Users}
      title={t('list.people', {count: list.attendeeCount})}
      subtitle={t('list.importedAt', {time: formatDateTime(list.importedAt)})}
      trailing={<IconButton icon={Trash2} label={t('removal.action')} onPress={onRemove} />}
    />
  );
}

/** Where an admin adds files to an event's visitor list, or removes it. */
export default function AttendeeListScreen({navigation}) {
  const {t, limits} = useImportTexts();
  const {formatDateRange} = useFormatters();
  const {showSuccess} = useToast();
  const session = useSession();
  const pickFile = usePickFile();
  const events = useSelector(selectEvents);
  const isOnline = useSelector(selectIsOnline);
  const [eventId, setEventId] = useState(useSelector(selectCurrentEventId));
  const list = useSelector(state => selectAttendeeList(state, eventId));
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);

  async function openImport({keepsAllRows}) {
    const file = await pickFile();
    if (file) {
      navigation.navigate(ROUTES.ATTENDEE_IMPORT, {eventId, file, keepsAllRows});
    }
  }

  async function removeList() {
    await deleteAttendeeList(session, eventId);
    showSuccess(t('removal.done'));
  }

  return (
    <Screen header={<Header title={t('title')} />}>
      {!isOnline && <Banner icon={CloudOff} message={t('common:needsConnection')} />}
      <SelectField
        label={t('event')}
        options={events.map(({id, name, startDate, endDate}) => ({
          value: id,
          label: name,
          description: formatDateRange(startDate, endDate),
        }))}
        value={eventId}
        onChange={setEventId}
      />
      <ListGroup>
        <ListStatus list={list} onRemove={() => setIsRemovalOpen(true)} />
      </ListGroup>
      <SectionHeader title={t('sources.title')} />
      <ListGroup>
        {SOURCES.map(source => (
          <ListRow
            key={source.name}
            icon={source.icon}
            title={t(`sources.${source.name}.title`)}
            subtitle={t(`sources.${source.name}.description`)}
            onPress={() => openImport(source)}
          />
        ))}
      </ListGroup>
      <Text variant="bodySmall" color="textSecondary">
        {t('sources.hint', limits)}
      </Text>
      <RequestConfirmSheet
        isDestructive
        isOpen={isRemovalOpen}
        title={t('removal.title')}
        message={t('removal.message')}
        confirmLabel={t('common:remove')}
        onConfirm={removeList}
        onClose={() => setIsRemovalOpen(false)}
      />
    </Screen>
  );
}
