import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  LargeHeader,
  Screen,
  SectionHeader,
  useToast,
} from '../../../design-system';
import {CalendarClock, CloudOff, Plus} from '../../../design-system/icons';
import {useRefresh} from '../../../hooks';
import {useErrorMessage} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {
  selectCurrentEvent,
  selectIsAdmin,
  selectIsOnline,
  selectTeam,
  useSession,
} from '../../../sync';
import {AccountMenuButton} from '../../settings';
import {groupEvents} from '../groupEvents';
import {selectEventsByNewest} from '../selectors';
import EventRow from './EventRow';

export default function EventList() {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const session = useSession();
  const team = useSelector(selectTeam);
  const events = useSelector(selectEventsByNewest);
  const currentEvent = useSelector(selectCurrentEvent);
  const isAdmin = useSelector(selectIsAdmin);
  const isOnline = useSelector(selectIsOnline);
  const {isRefreshing, refreshLeads: refreshEvents, refreshControl} = useRefresh();
  const openEditor = eventId => navigation.navigate(ROUTES.EVENT_EDIT, {eventId});

  async function selectEvent(eventId) {
    try {
      await session.changeEvent(eventId);
      // After the very first choice, the navigator replaces this screen with the tabs.
      if (currentEvent) {
        navigation.popTo(ROUTES.TABS);
      }
    } catch (error) {
      toast.showError(getErrorMessage(error));
    }
  }

  return (
    <Screen
      header={
        currentEvent ? (
          <Header title={t('title')} />
        ) : (
          <LargeHeader
            title={t('chooseTitle')}
            subtitle={team.name}
            actions={<AccountMenuButton />}
          />
        )
      }
      footer={isAdmin && <Button icon={Plus} label={t('newEvent')} onPress={() => openEditor()} />}
      refreshControl={refreshControl}>
      {!isOnline && <Banner icon={CloudOff} message={t('offline')} />}
      {events.length === 0 && (
        <EmptyState
          icon={CalendarClock}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            variant: 'secondary',
            label: t('empty.refresh'),
            isLoading: isRefreshing,
            onPress: refreshEvents,
          }}
        />
      )}
      {groupEvents(events, Date.now()).map(group => (
        <Fragment key={group.name}>
          <SectionHeader title={t(`groups.${group.name}`)} />
          {group.events.map(event => (
            <EventRow
              key={event.id}
              event={event}
              isCurrent={event.id === currentEvent?.id}
              onSelect={() => selectEvent(event.id)}
              onEdit={isAdmin ? () => openEditor(event.id) : undefined}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
