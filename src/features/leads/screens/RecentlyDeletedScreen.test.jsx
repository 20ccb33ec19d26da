import {screen} from '@testing-library/react-native';
import {subHours} from 'date-fns/subHours';
import {buildLead, buildSnapshot, COLLEAGUE} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {selectCurrentLeads} from '../../../sync';
import RecentlyDeletedScreen from './RecentlyDeletedScreen';

const deletedAt = subHours(Date.now(), 49).toISOString();
const leads = [buildLead({deleted: true, deletedAt, ownerId: COLLEAGUE.id})];

test('shows the days that are left', async () => {
  await renderScreen(RecentlyDeletedScreen, {leads});

  expect(screen.getByText('Tom Berger · 28 days left')).toBeOnTheScreen();
});

test('lets an admin restore a colleague’s lead', async () => {
  const {getState} = await renderScreen(RecentlyDeletedScreen, {leads});

  await pressControl('Restore Alex Probe');

  expect(selectCurrentLeads(getState())).toHaveLength(1);
});

test('hides a colleague’s lead from a member', async () => {
  await renderScreen(RecentlyDeletedScreen, {leads, snapshot: buildSnapshot({role: 'member'})});

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});
