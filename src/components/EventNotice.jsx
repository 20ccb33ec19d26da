import {getEventPhase} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, useToast} from '../design-system';
import {CalendarClock} from '../design-system/icons';
import {useCurrentTime} from '../hooks';
import {useErrorMessage} from '../i18n';
import {ROUTES} from '../navigation/routes';
import {selectCurrentEvent, selectEvents, useSession} from '../sync';

/** Returns null while `currentEvent` is running or upcoming. */
function getNotice(currentEvent, events, now) {
  const phase = currentEvent && getEventPhase(currentEvent, now);
  if (phase !== 'archived' && phase !== 'past') {
    return null;
  }
  return {phase, runningEvents: events.filter(event => getEventPhase(event, now) === 'running')};
}

/**
 * Replaces `fallback` when the selected event is archived or has ended. A press switches to the
 * running event if there is exactly one, and otherwise opens the event picker.
 */
export default function EventNotice({fallback = null, style}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const session = useSession();
  const {showSuccess, showError} = useToast();
  const getErrorMessage = useErrorMessage();
  const currentEvent = useSelector(selectCurrentEvent);
  const events = useSelector(selectEvents);
  const now = useCurrentTime();
  const notice = useMemo(() => getNotice(currentEvent, events, now), [currentEvent, events, now]);
  if (!notice) {
    return fallback;
  }

  const offeredEvent = notice.runningEvents.length === 1 ? notice.runningEvents[0] : null;
  const offer = offeredEvent ? t('notice.switch', {name: offeredEvent.name}) : t('notice.choose');

  async function switchEvent() {
    try {
      await session.changeEvent(offeredEvent.id);
      showSuccess(t('notice.switched', {name: offeredEvent.name}), {position: 'top'});
    } catch (error) {
      showError(getErrorMessage(error));
    }
  }

  return (
    <Banner
      icon={CalendarClock}
      message={`${t(`notice.${notice.phase}`)} ${offer}`}
      onPress={offeredEvent ? switchEvent : () => navigation.navigate(ROUTES.EVENT_PICKER)}
      style={style}
    />
  );
}
