import {act, screen} from '@testing-library/react-native';
import {buildLead} from '../../app/testing/factories';
import {refuseChange} from '../../app/testing/leadChanges';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl, typeText} from '../../app/testing/userActions';
import {selectOutboxItems} from '../../sync';
import {itemsStored} from '../../sync/state/outboxSlice';
import SyncStatusScreen from '../syncStatus/screens/SyncStatusScreen';
import LeadEditScreen from './screens/LeadEditScreen';

// A teammate has cleared the company in version 2.
const LEAD = buildLead({lastName: 'Probe', company: '', city: '', version: 2});

/** Refuses an edit of version 1, and follows Correct to Lead edit. */
async function openCorrection(fields, failure) {
  const statusApp = await renderScreen(SyncStatusScreen, {leads: [LEAD]});
  const change = {op: 'lead.update', leadId: LEAD.id, version: 1, payload: {fields}};
  await refuseChange(statusApp.session, change, failure);
  await pressControl('Correct');
  const {params} = statusApp.getCurrentRoute();
  await act(() => statusApp.session.close());
  screen.unmount();
  const app = await renderScreen(LeadEditScreen, {params, platform: statusApp.platform});
  act(() => {
    app.session.store.dispatch(itemsStored(selectOutboxItems(statusApp.getState())));
  });
  return app;
}

const openNameCorrection = () =>
  openCorrection({lastName: '', city: 'Bonn'}, {code: 'NAME_REQUIRED', field: 'lastName'});

test('shows the refused values in Lead edit', async () => {
  await openNameCorrection();
  const values = ['Last name', 'City'].map(label => screen.getByLabelText(label).props.value);
  expect(values).toEqual(['', 'Bonn']);
});

test('replaces the failed item with the refused and the corrected values', async () => {
  const {getState} = await openNameCorrection();
  await typeText('Company', 'Probe AG');
  await pressControl('Save');
  expect(selectOutboxItems(getState())).toMatchObject([
    {
      status: 'queued',
      operation: {version: 1, payload: {fields: {lastName: '', city: 'Bonn', company: 'Probe AG'}}},
    },
  ]);
});

test('sends a refused value that the user leaves unchanged', async () => {
  const {getState} = await openCorrection({city: 'Bonn'}, {code: 'INTERNAL_ERROR'});
  await pressControl('Save');
  expect(selectOutboxItems(getState())).toMatchObject([
    {status: 'queued', operation: {payload: {fields: {city: 'Bonn'}}}},
  ]);
});
