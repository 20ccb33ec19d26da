import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead, buildSnapshot, CURRENT_EVENT} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {selectCurrentEventId} from '../../../sync';
import {eventPulled, loadingStateChanged} from '../../../sync/state/leadsSlice';
import FilteredLeadsScreen from './FilteredLeadsScreen';

const otherEvent = {...CURRENT_EVENT, id: createUuid(), name: 'Spring Fair'};
const leads = [
  buildLead({lastName: 'Favorite', favorite: true}),
  buildLead({lastName: 'Other'}),
  buildLead({lastName: 'Earlier', favorite: true, eventId: otherEvent.id}),
];
const listNames = () => screen.queryAllByText(/^Alex /).map(text => text.children.join(''));

function renderList(params, options) {
  return renderScreen(FilteredLeadsScreen, {
    leads,
    snapshot: buildSnapshot({events: [CURRENT_EVENT, otherEvent]}),
    params: {title: 'Favorites', filters: {favorites: true}, ...params},
    ...options,
  });
}

test('shows the current event’s leads that match the filters', async () => {
  await renderList();

  expect(listNames()).toEqual(['Alex Favorite']);
});

test('shows another event without selecting it', async () => {
  const {session, getState} = await renderList({eventId: otherEvent.id});

  act(() => session.store.dispatch(eventPulled(otherEvent.id)));

  expect(listNames()).toEqual(['Alex Earlier']);
  expect(selectCurrentEventId(getState())).toBe(CURRENT_EVENT.id);
});

test('says offline that another event’s leads are missing', async () => {
  await renderList({eventId: otherEvent.id}, {isOnline: false});

  expect(screen.getByText('They load as soon as you are online.')).toBeOnTheScreen();
});

test('does not claim offline that leads are missing while the stored ones load', async () => {
  const {session} = await renderList({eventId: otherEvent.id}, {isOnline: false});

  act(() => session.store.dispatch(loadingStateChanged(true)));

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('says that no lead matches', async () => {
  await renderList({filters: {toReview: true}});

  expect(screen.getByText('No matching leads')).toBeOnTheScreen();
});
