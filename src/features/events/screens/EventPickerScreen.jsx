import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectEvents, selectIsAdmin} from '../../../sync';
import EventList from '../components/EventList';
import FirstEventForm from '../components/FirstEventForm';

export default function EventPickerScreen() {
  const isAdmin = useSelector(selectIsAdmin);
  const events = useSelector(selectEvents);
  // Fixed on mount, so that the list does not flash between saving the event and opening the tabs.
  const [isFirstEvent] = useState(isAdmin && events.length === 0);
  return isFirstEvent ? <FirstEventForm /> : <EventList />;
}
