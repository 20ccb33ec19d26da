import {screen} from '@testing-library/react-native';
import {buildLead, buildSnapshot, COLLEAGUE, CURRENT_MEMBER} from '../../app/testing/factories';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl} from '../../app/testing/userActions';
import {withLead} from '../../components';
import {selectCurrentLeads} from '../../sync';
import {DuplicateCard, selectDuplicate} from '.';
import MergeScreen from './screens/MergeScreen';

const EARLIER = buildLead({title: 'Buyer', ownerId: COLLEAGUE.id});
const LATER = buildLead({
  title: 'CTO',
  ownerId: COLLEAGUE.id,
  createdAt: '2027-04-19T09:00:00.000Z',
});

function renderPair(Component, options) {
  const params = {leadId: LATER.id, otherLeadId: EARLIER.id};
  return renderScreen(Component, {params, leads: [EARLIER, LATER], ...options});
}

test('hides the hint once it is dismissed', async () => {
  await renderPair(withLead(DuplicateCard));
  await pressControl('Not a duplicate');
  expect(screen.queryByText('Possible duplicate')).not.toBeOnTheScreen();
});

test('offers no merge to a member who owns neither lead', async () => {
  await renderPair(withLead(DuplicateCard), {snapshot: buildSnapshot({role: 'member'})});
  expect(screen.queryByRole('button', {name: 'Compare and merge'})).not.toBeOnTheScreen();
});

test('tells the member who captured the person first who can merge', async () => {
  const leads = [{...EARLIER, ownerId: CURRENT_MEMBER.id}, LATER];
  await renderPair(withLead(DuplicateCard), {leads, snapshot: buildSnapshot({role: 'member'})});
  expect(screen.getByText(/owner of the later one or an admin can merge/)).toBeOnTheScreen();
});

test('merges the later lead into the earlier one with the picked values, offline', async () => {
  const {getState} = await renderPair(MergeScreen, {isOnline: false});
  await pressControl('CTO', 'radio');
  await pressControl('Merge into one lead');
  expect(selectCurrentLeads(getState())).toMatchObject([{id: EARLIER.id, title: 'CTO'}]);
});

test('preselects a reviewed value over one that nobody has reviewed', async () => {
  const scan = {...EARLIER, isReviewed: false, recognizedFields: ['title']};
  await renderPair(MergeScreen, {leads: [scan, LATER]});
  expect(screen.getByRole('radio', {name: 'CTO'})).toBeChecked();
});

test('keeps the choices when the merge cannot be stored', async () => {
  const {platform} = await renderPair(MergeScreen);
  await pressControl('CTO', 'radio');
  platform.controls.setStorageWriteError(new Error('disk full'));
  await pressControl('Merge into one lead');
  expect(screen.getByRole('radio', {name: 'CTO'})).toBeChecked();
});

test('tells a member that their later lead will not count for them', async () => {
  const leads = [EARLIER, {...LATER, ownerId: CURRENT_MEMBER.id}];
  await renderPair(MergeScreen, {leads, snapshot: buildSnapshot({role: 'member'})});
  expect(screen.getByText(/no longer count for you/)).toBeOnTheScreen();
});

test('announces no loss to an admin whose lead survives', async () => {
  await renderPair(MergeScreen, {leads: [{...EARLIER, ownerId: CURRENT_MEMBER.id}, LATER]});
  expect(screen.queryByText(/no longer count for you/)).not.toBeOnTheScreen();
});

test('says so when the other lead is gone', async () => {
  await renderPair(MergeScreen, {leads: [LATER]});
  expect(screen.getByText('Nothing left to merge')).toBeOnTheScreen();
});

describe('after a change to the duplicate', () => {
  async function getDuplicateAfter(changes) {
    const {session, getState} = await renderPair(() => null);
    selectDuplicate(getState(), LATER);
    await session.storeLeads([{...EARLIER, ...changes, version: EARLIER.version + 1}]);
    return selectDuplicate(getState(), LATER);
  }

  test('returns its current values', async () => {
    expect(await getDuplicateAfter({title: 'CEO'})).toMatchObject({id: EARLIER.id, title: 'CEO'});
  });

  test.each([
    ['is corrected to another person', {lastName: 'Muster'}],
    ['is marked as distinct', {distinctLeadIds: [LATER.id]}],
    ['is deleted', {deleted: true}],
  ])('finds none when it %s', async (_description, changes) => {
    expect(await getDuplicateAfter(changes)).toBeNull();
  });
});
