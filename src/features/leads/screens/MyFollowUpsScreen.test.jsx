import {addDays, createTombstone} from '@fairjot/domain';
import {screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {
  buildLead,
  buildSnapshot,
  COLLEAGUE,
  CURRENT_EVENT,
  CURRENT_MEMBER,
} from '../../../app/testing/factories';
import {receiveLead} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {selectLeadById} from '../../../sync';
import {getToday} from '../../followUps';
import MyFollowUpsScreen from './MyFollowUpsScreen';

const earlierEvent = {...CURRENT_EVENT, id: createUuid(), name: 'Spring Fair'};
const snapshot = buildSnapshot({events: [CURRENT_EVENT, earlierEvent]});
const buildFollowUp = overrides =>
  buildLead({nextStep: 'Send a quote', assigneeId: CURRENT_MEMBER.id, ...overrides});
const renderList = leads => renderScreen(MyFollowUpsScreen, {leads, snapshot});

test('shows the step of a follow-up from another event', async () => {
  await renderList([buildFollowUp({eventId: earlierEvent.id})]);

  expect(screen.getByRole('button', {name: 'Send a quote'})).toHaveTextContent(/Spring Fair/);
});

test('groups the follow-ups by due date, overdue ones first', async () => {
  const dueDates = [null, ...[1, 0, -1, -2].map(dayCount => addDays(getToday(), dayCount))];
  await renderList(dueDates.map(dueDate => buildFollowUp({dueDate})));

  expect(screen.getAllByText(/ · \d$/).map(heading => heading.children.join(''))).toEqual([
    'Overdue · 2',
    'Today · 1',
    'Later · 1',
    'No date · 1',
  ]);
});

test.each([{assigneeId: COLLEAGUE.id}, {isFollowUpDone: true}, {deleted: true}])(
  'leaves out a follow-up with %j',
  async overrides => {
    await renderList([buildFollowUp(overrides)]);

    expect(screen.queryByText('Send a quote')).not.toBeOnTheScreen();
  },
);

test('opens the lead', async () => {
  const lead = buildFollowUp();
  const {getCurrentRoute} = await renderList([lead]);

  await pressControl(/^Send a quote/);

  expect(getCurrentRoute()).toMatchObject({name: ROUTES.LEAD_DETAIL, params: {leadId: lead.id}});
});

test('marks a follow-up as done', async () => {
  const lead = buildFollowUp();
  const {getState} = await renderList([lead]);

  await pressControl('Mark as done: Alex Probe', 'checkbox');

  expect(selectLeadById(getState(), lead.id).isFollowUpDone).toBe(true);
});

test('reopens a follow-up with Undo', async () => {
  await renderList([buildFollowUp()]);
  await pressControl('Mark as done: Alex Probe', 'checkbox');

  await pressControl('Undo');

  expect(screen.getByText('Send a quote')).toBeOnTheScreen();
});

test('offers no Undo once the lead is erased', async () => {
  const lead = buildFollowUp();
  const {session} = await renderList([lead]);
  await pressControl('Mark as done: Alex Probe', 'checkbox');

  await receiveLead(session, createTombstone(lead));

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('does not claim offline that nothing is open', async () => {
  await renderScreen(MyFollowUpsScreen, {isOnline: false});

  expect(screen.getByText('No follow-ups on this phone')).toBeOnTheScreen();
});

test('says that nothing is open once the sync has succeeded', async () => {
  const {session} = await renderList([]);
  jest.spyOn(session, 'syncNow').mockResolvedValue(true);

  await pressControl('Try again');

  expect(screen.getByText('No open follow-ups')).toBeOnTheScreen();
});
