import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead} from '../../app/testing/factories';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl} from '../../app/testing/userActions';
import {selectOutboxItems} from '../../sync';
import {markFailed} from '../../sync/retryPolicy';
import {itemsStored} from '../../sync/state/outboxSlice';
import {SyncBanner} from '.';
import SyncStatusScreen from './screens/SyncStatusScreen';

const LEAD = buildLead();

async function renderWithFailedEdit() {
  const app = await renderScreen(SyncStatusScreen, {leads: [LEAD]});
  await act(async () => {
    const payload = {fields: {email: 'alex@probe.example'}};
    await app.session.saveChanges([{op: 'lead.update', leadId: LEAD.id, payload}]);
    const [item] = selectOutboxItems(app.getState());
    app.session.store.dispatch(
      itemsStored([markFailed(item, {code: 'INVALID_EMAIL', field: 'email'})]),
    );
  });
  return {...app, getItems: () => selectOutboxItems(app.getState())};
}

test('counts a photo and its upload as one change while offline', async () => {
  const {session, platform} = await renderScreen(SyncBanner, {leads: [LEAD], isOnline: false});
  const file = {uri: platform.controls.createTemporaryFile(), mimeType: 'image/jpeg'};
  const payload = {attachmentId: createUuid(), kind: 'photo'};
  await act(() => session.saveChanges([{op: 'attachment.add', leadId: LEAD.id, payload, file}]));
  expect(screen.getByText('Offline. 1 change is safe on this phone.')).toBeOnTheScreen();
});

test('names the field and the cause of a failed change', async () => {
  await renderWithFailedEdit();
  expect(screen.getByText(/^Email: Enter an email address/)).toBeOnTheScreen();
});

test('queues a failed change again', async () => {
  const {getItems} = await renderWithFailedEdit();
  await pressControl('Try again');
  expect(getItems()).toMatchObject([{status: 'queued'}]);
});

test('discards a failed change after a confirmation', async () => {
  const {getItems} = await renderWithFailedEdit();
  await pressControl('Discard');
  await pressControl('Discard for good');
  expect(getItems()).toEqual([]);
});

test('leads to the field that needs correcting', async () => {
  const {getCurrentRoute} = await renderWithFailedEdit();
  await pressControl('Correct');
  expect(getCurrentRoute()).toMatchObject({name: 'LeadEdit', params: {focusField: 'email'}});
});
