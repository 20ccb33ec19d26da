import {addToAttendeeCatalog, createAttendeeCatalog} from '@fairjot/domain';
import {act} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {CURRENT_EVENT} from '../../../app/testing/factories';
import {catalogLoaded} from '../../../sync/state/attendeesSlice';

/** Stores a snapshot that names a new revision of the current event's list, or no list for 0. */
export async function announceList(session, attendeeCount) {
  const {snapshot} = session.store.getState().team;
  const list = {eventId: CURRENT_EVENT.id, revision: createUuid(), attendeeCount};
  const attendeeLists = attendeeCount > 0 ? [list] : [];
  await act(() => session.saveTeamChange({data: {...snapshot, attendeeLists}}));
  return list;
}

/** Puts `people` into the store, as a finished download does. */
export async function loadAttendees(session, people) {
  const {eventId, revision} = await announceList(session, people.length);
  const catalog = {...createAttendeeCatalog(), eventId, revision};
  addToAttendeeCatalog(
    catalog,
    people.map(person => ({id: createUuid(), ...person})),
  );
  await act(() =>
    session.store.dispatch(catalogLoaded({eventId, catalog: Object.freeze(catalog)})),
  );
}
