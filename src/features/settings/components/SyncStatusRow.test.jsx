import {act, screen} from '@testing-library/react-native';
import {buildLead} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {copiesChanged} from '../../../sync/state/recoverySlice';
import SyncStatusRow from './SyncStatusRow';

const LEAD = buildLead();

test('counts the changes that wait while offline', async () => {
  const {session} = await renderScreen(SyncStatusRow, {leads: [LEAD], isOnline: false});

  await act(() => session.saveChanges([{op: 'lead.delete', leadId: LEAD.id}]));

  expect(screen.getByText('1 change is waiting')).toBeOnTheScreen();
});

test('counts the leads that a restored server has not taken back', async () => {
  const {session} = await renderScreen(SyncStatusRow, {leads: [LEAD]});

  await act(() => session.store.dispatch(copiesChanged([LEAD.id])));

  expect(screen.getByText('1 lead is not back on the server yet')).toBeOnTheScreen();
});
