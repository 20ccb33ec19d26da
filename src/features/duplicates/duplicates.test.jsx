import {screen} from '@testing-library/react-native';
import {buildLead, buildSnapshot, COLLEAGUE} from '../../app/testing/factories';
import {buildErrorResponse} from '../../app/testing/mockHttp';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl} from '../../app/testing/userActions';
import {withLead} from '../../components';
import {DuplicateCard} from '.';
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

test('merges the later lead into the earlier one with the picked values', async () => {
  const {http} = await renderPair(MergeScreen);
  http.respondTo('POST', '/leads', {data: {leads: []}});
  await pressControl('CTO', 'radio');
  await pressControl('Merge into one lead');
  expect(http.requests.at(-1)).toMatchObject({
    url: `/leads/${EARLIER.id}/merge`,
    body: {sourceLeadId: LATER.id, sourceFields: ['title']},
  });
});

test('keeps the choices when the server refuses the merge', async () => {
  const {http} = await renderPair(MergeScreen);
  http.respondTo('POST', '/leads', buildErrorResponse(403, 'FORBIDDEN'));
  await pressControl('CTO', 'radio');
  await pressControl('Merge into one lead');
  expect(screen.getByRole('radio', {name: 'CTO'})).toBeChecked();
});

test('says that merging needs a connection', async () => {
  await renderPair(MergeScreen, {isOnline: false});
  expect(screen.getByText(/Merging needs a connection/)).toBeOnTheScreen();
});

test('says so when the other lead is gone', async () => {
  await renderPair(MergeScreen, {leads: [LATER]});
  expect(screen.getByText('Nothing left to merge')).toBeOnTheScreen();
});
