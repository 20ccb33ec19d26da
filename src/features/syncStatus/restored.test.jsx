import {act, screen} from '@testing-library/react-native';
import {buildLead} from '../../app/testing/factories';
import {renderScreen} from '../../app/testing/renderScreen';
import {copiesChanged} from '../../sync/state/recoverySlice';
import SyncStatusScreen from './screens/SyncStatusScreen';

test('counts the leads that a restored server has not taken back', async () => {
  const lead = buildLead();
  const {session} = await renderScreen(SyncStatusScreen, {leads: [lead]});

  await act(() => session.store.dispatch(copiesChanged([lead.id])));

  expect(screen.getByText('1 lead is not back on the server yet')).toBeOnTheScreen();
});
