import {act, screen} from '@testing-library/react-native';
import {buildLead} from '../../app/testing/factories';
import {renderScreen} from '../../app/testing/renderScreen';
import {syncFailed} from '../../sync/state/sessionSlice';
import {SyncBanner} from '.';
import SyncStatusScreen from './screens/SyncStatusScreen';

const LEAD = buildLead();

async function renderWithMismatch(Component, code) {
  const {session} = await renderScreen(Component, {leads: [LEAD]});
  await act(async () => {
    const payload = {fields: {city: 'Bonn'}};
    await session.saveChanges([{op: 'lead.update', leadId: LEAD.id, payload}]);
    session.store.dispatch(syncFailed(code));
  });
}

test.each([
  ['APP_OUTDATED', 'Update the app to sync again. 1 change is safe on this phone.'],
  ['SERVER_OUTDATED', 'The server needs an update. 1 change is safe on this phone.'],
])('shows a banner for %s', async (code, expectedText) => {
  await renderWithMismatch(SyncBanner, code);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['APP_OUTDATED', /Install the update without removing the app/],
  ['SERVER_OUTDATED', /Ask whoever runs it to update it/],
])('says what to do about %s', async (code, expectedText) => {
  await renderWithMismatch(SyncStatusScreen, code);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
