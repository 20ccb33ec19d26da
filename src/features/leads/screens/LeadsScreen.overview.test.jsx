import {addDays, createAnswerPayload} from '@fairjot/domain';
import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {
  buildLead,
  buildQuestions,
  buildSnapshot,
  COLLEAGUE,
  CURRENT_EVENT,
  CURRENT_MEMBER,
} from '../../../app/testing/factories';
import {receiveLead} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl, typeText} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {loadingStateChanged} from '../../../sync/state/leadsSlice';
import {getToday} from '../../followUps';
import LeadsScreen from './LeadsScreen';

const questions = buildQuestions({type: 'single', options: ['Drives', 'Controls'], required: true});
const createAnswers = optionIndex => [
  {
    ...createAnswerPayload(questions[0], [questions[0].options[optionIndex]]),
    answeredBy: CURRENT_MEMBER.id,
  },
];
const buildCompleteLead = overrides => buildLead({answers: createAnswers(0), ...overrides});
const listNames = () => screen.queryAllByText(/^Alex /).map(text => text.children.join(''));

function renderList(leads, snapshotParts) {
  return renderScreen(LeadsScreen, {leads, snapshot: buildSnapshot({questions, ...snapshotParts})});
}

describe('tiles', () => {
  const failedMail = {id: createUuid(), status: 'failed', sentBy: COLLEAGUE.id, error: null};
  const buildFollowUp = (dayCount, overrides) =>
    buildCompleteLead({
      assigneeId: CURRENT_MEMBER.id,
      dueDate: addDays(getToday(), dayCount),
      ...overrides,
    });

  test('are hidden at zero', async () => {
    await renderList([buildCompleteLead()]);

    expect(screen.queryByLabelText(/: \d+$/)).not.toBeOnTheScreen();
  });

  test.each([
    ['To review: 1', {isReviewed: false}],
    ['Incomplete: 1', {answers: []}],
    ['Email failed: 1', {sentMails: [failedMail]}],
  ])('"%s" shows its lead', async (name, overrides) => {
    await renderList([buildCompleteLead(), buildCompleteLead({lastName: 'Open', ...overrides})]);

    await pressControl(name, 'checkbox');

    expect(listNames()).toEqual(['Alex Open']);
  });

  test('remove their filter on the second press', async () => {
    await renderList([buildCompleteLead(), buildLead({lastName: 'Open'})]);
    await pressControl('Incomplete: 1', 'checkbox');

    await pressControl('Incomplete: 1', 'checkbox');

    expect(listNames()).toHaveLength(2);
  });

  test('say so when the last report is completed', async () => {
    const lead = buildLead();
    const {session} = await renderList([lead]);
    await pressControl('Incomplete: 1', 'checkbox');

    await receiveLead(session, {...lead, answers: createAnswers(0)});

    expect(screen.getByText('Every report is complete')).toBeOnTheScreen();
  });

  test('count the follow-ups that are overdue or due today', async () => {
    await renderList([-1, 0, 1].map(dayCount => buildFollowUp(dayCount)));

    expect(screen.getByRole('button', {name: 'Follow-ups: 2'})).toBeOnTheScreen();
  });

  test('lead to the follow-up of an earlier event while this one has no lead', async () => {
    const event = {...CURRENT_EVENT, id: createUuid()};
    const leads = [buildFollowUp(-1, {eventId: event.id})];
    const {getCurrentRoute} = await renderList(leads, {events: [CURRENT_EVENT, event]});

    await pressControl('Follow-ups: 1');

    expect(getCurrentRoute().name).toBe(ROUTES.MY_FOLLOW_UPS);
  });
});

test('marks no lead as incomplete in a team without a checklist', async () => {
  await renderList([buildLead()], {team: {hasChecklist: false}});

  expect(screen.queryByText('Incomplete')).not.toBeOnTheScreen();
});

describe('filters', () => {
  const leads = [
    buildCompleteLead(),
    buildCompleteLead({lastName: 'Muster', ownerId: COLLEAGUE.id, answers: createAnswers(1)}),
  ];

  test.each([
    ['Member', 'Tom Berger'],
    ['Answer', 'Controls'],
  ])('narrow the list by %s', async (chipName, optionName) => {
    await renderList(leads);

    await pressControl(chipName);
    await pressControl(optionName, 'radio');

    expect(listNames()).toEqual(['Alex Muster']);
  });

  test('offer no member while figures per person are turned off', async () => {
    await renderList(leads, {team: {memberFiguresAudience: 'nobody'}});

    expect(screen.queryByRole('button', {name: 'Member'})).not.toBeOnTheScreen();
  });

  test('offer no other member once figures per person are turned off', async () => {
    const {session} = await renderList(leads);
    await pressControl('Member');
    await pressControl('Tom Berger', 'radio');
    const snapshot = buildSnapshot({questions, team: {memberFiguresAudience: 'nobody'}});
    await act(() => session.saveTeamChange({data: {...snapshot, revision: snapshot.revision + 1}}));

    await pressControl('Tom Berger');

    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });

  test('offer no answer without a guide', async () => {
    await renderList(leads, {questions: []});

    expect(screen.queryByRole('button', {name: 'Answer'})).not.toBeOnTheScreen();
  });
});

describe('search', () => {
  test.each([
    ['berg', {street: 'Bergstraße 4'}, /Street.?Bergstraße 4/],
    ['budget', {notes: [{text: 'Budget approved', authorId: null}]}, /Note.?Budget approved/],
    ['drives', {}, /Question text 1.?Drives/],
  ])('says in the row where %j matched', async (query, overrides, text) => {
    await renderList([buildCompleteLead(overrides)]);

    await typeText('Search leads', query);

    expect(screen.getByRole('button', {name: 'Alex Probe'})).toHaveTextContent(text);
  });
});

describe('while the older leads load', () => {
  beforeEach(async () => {
    const {session} = await renderList([buildLead()]);
    act(() => session.store.dispatch(loadingStateChanged(true)));
  });

  test('shows no count', () => {
    expect(screen.getByRole('checkbox', {name: 'Incomplete: …'})).toBeOnTheScreen();
    expect(screen.getByPlaceholderText('Search leads')).toBeOnTheScreen();
  });

  test('does not claim that nothing matches', async () => {
    await typeText('Search leads', 'nobody');

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
    expect(screen.queryByText('No matching leads')).not.toBeOnTheScreen();
  });
});

test.each([
  [{metric: 'leads', goal: 25}, /2 of 25$/],
  [{metric: 'favorites', goal: 3}, /1 of 3 favorites$/],
])('shows the own target %j in the header', async (target, name) => {
  const targets = [{eventId: CURRENT_EVENT.id, memberId: CURRENT_MEMBER.id, ...target}];
  const leads = [buildLead({favorite: true}), buildLead(), buildLead({ownerId: COLLEAGUE.id})];
  await renderList(leads, {targets});

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});
