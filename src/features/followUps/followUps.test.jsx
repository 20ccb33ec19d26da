import {addDays} from '@fairjot/domain';
import {screen} from '@testing-library/react-native';
import {buildLead, buildSnapshot, COLLEAGUE, CURRENT_MEMBER} from '../../app/testing/factories';
import {listOperations} from '../../app/testing/leadChanges';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl, typeText} from '../../app/testing/userActions';
import {withLead} from '../../components';
import {selectLeadById} from '../../sync';
import {FollowUpBadge, FollowUpSection, FollowUpSummaryCard} from '.';
import {getToday} from './getToday';

async function renderWithLead(Component, fields, options) {
  const lead = buildLead(fields);
  const app = await renderScreen(withLead(Component), {
    params: {leadId: lead.id},
    leads: [lead],
    ...options,
  });
  return {...app, getLead: () => selectLeadById(app.getState(), lead.id)};
}

test('plans a follow-up for the user from quick picks, offline', async () => {
  const {getLead} = await renderWithLead(FollowUpSection, {}, {isOnline: false});
  for (const name of ['Plan the next step', 'Send a quote', 'Tomorrow', 'Save']) {
    await pressControl(name);
  }
  expect(getLead()).toMatchObject({
    nextStep: 'Send a quote',
    assigneeId: CURRENT_MEMBER.id,
    dueDate: addDays(getToday(), 1),
  });
});

test('sends the whole follow-up when one value changes', async () => {
  const {getState} = await renderWithLead(FollowUpSection, {
    nextStep: 'Call',
    assigneeId: COLLEAGUE.id,
  });
  await pressControl('Change');
  await typeText('Next step', 'Visit');
  await pressControl('Save');
  expect(listOperations(getState())[0].payload).toEqual({
    fields: {nextStep: 'Visit', assigneeId: COLLEAGUE.id, dueDate: null, isFollowUpDone: false},
  });
});

test('sends the step that was completed along with Done', async () => {
  const {getState} = await renderWithLead(FollowUpSection, {nextStep: 'Call'});
  await pressControl('Done', 'checkbox');
  expect(listOperations(getState())[0].payload.fields.nextStep).toBe('Call');
});

test.each([
  ['no follow-up', {}, 'Plan the next step'],
  ['a completed follow-up', {nextStep: 'Call', isFollowUpDone: true}, 'Change'],
])('saves nothing from the untouched sheet of a lead with %s', async (_name, fields, opener) => {
  const {getState} = await renderWithLead(FollowUpSection, fields);
  await pressControl(opener);
  await pressControl('Save');
  expect(listOperations(getState())).toEqual([]);
});

test('marks a follow-up as done', async () => {
  const {getLead} = await renderWithLead(FollowUpSection, {nextStep: 'Call'});
  await pressControl('Done', 'checkbox');
  expect(getLead().isFollowUpDone).toBe(true);
});

test.each(['Send a quote', 'Tomorrow'])('reopens a completed follow-up on "%s"', async pick => {
  const {getLead} = await renderWithLead(FollowUpSection, {nextStep: 'Call', isFollowUpDone: true});
  for (const name of ['Change', pick, 'Save']) {
    await pressControl(name);
  }
  expect(getLead().isFollowUpDone).toBe(false);
});

test('removes a follow-up', async () => {
  const {getLead} = await renderWithLead(FollowUpSection, {
    nextStep: 'Call',
    dueDate: '2027-04-22',
  });
  await pressControl('Change');
  await pressControl('Remove follow-up');
  expect(getLead()).toMatchObject({nextStep: '', assigneeId: null, dueDate: null});
});

test('asks before typed text is dropped', async () => {
  await renderWithLead(FollowUpSection, {});
  await pressControl('Plan the next step');
  await typeText('Next step', 'Visit the plant');
  await pressControl('Dismiss');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows a removed member’s follow-up as unassigned', async () => {
  const snapshot = buildSnapshot({members: [CURRENT_MEMBER, {...COLLEAGUE, active: false}]});
  await renderWithLead(FollowUpSection, {assigneeId: COLLEAGUE.id}, {snapshot});
  expect(screen.getByText('Unassigned')).toBeOnTheScreen();
});

test('marks an overdue follow-up in the list', async () => {
  await renderWithLead(FollowUpBadge, {dueDate: addDays(getToday(), -1)});
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

test('tells the team how many high-scoring leads have no follow-up', async () => {
  const snapshot = buildSnapshot({criteria: [{id: 'budget', name: 'Budget', weight: 1}]});
  await renderWithLead(
    FollowUpSummaryCard,
    {ratings: [{criterionId: 'budget', stars: 4}]},
    {snapshot},
  );
  expect(screen.getByText('1 lead scores 75 or more and has no follow-up.')).toBeOnTheScreen();
});
