import {screen} from '@testing-library/react-native';
import {
  buildSnapshot,
  COLLEAGUE,
  CURRENT_EVENT,
  CURRENT_MEMBER,
} from '../../../app/testing/factories';
import {mockTeamServer} from '../../../app/testing/mockTeamServer';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {buildTarget} from '../testing/factories';
import TargetsScreen from './TargetsScreen';

const INVALID_GOAL_MESSAGE = 'Enter a whole number from 1 to 10,000.';
const snapshot = buildSnapshot({
  targets: [buildTarget({goal: 200}), buildTarget({memberId: COLLEAGUE.id, goal: 60})],
});

async function renderTargets(params) {
  const {http} = await renderScreen(TargetsScreen, {snapshot, params});
  http.respondTo('PUT', `/events/${CURRENT_EVENT.id}/targets`, {data: snapshot});
  return {
    async saveTargets() {
      await pressControl('Save');
      return http.requests[0]?.body.targets;
    },
  };
}

test('shows the stored goals', async () => {
  await renderTargets();

  expect(screen.getByLabelText('Team target')).toHaveDisplayValue('200');
  expect(screen.getByLabelText('Target for Tom Berger')).toHaveDisplayValue('60');
});

test('saves only the edited goal', async () => {
  const {saveTargets} = await renderTargets();

  await fillFields({'Target for Lena Fischer': '1,500'});

  expect(await saveTargets()).toEqual([{metric: 'leads', memberId: CURRENT_MEMBER.id, goal: 1500}]);
});

test('removes the target of an emptied field', async () => {
  const {saveTargets} = await renderTargets();

  await fillFields({'Team target': ''});

  expect(await saveTargets()).toEqual([{metric: 'leads', memberId: null, goal: null}]);
});

test('sets every member at once', async () => {
  const {saveTargets} = await renderTargets({metric: 'favorites'});

  await pressControl('Set all at once');
  await fillFields({'Favorites per member': '8'});
  await pressControl('Apply to 2 members');

  expect(await saveTargets()).toEqual([
    {metric: 'favorites', memberId: CURRENT_MEMBER.id, goal: 8},
    {metric: 'favorites', memberId: COLLEAGUE.id, goal: 8},
  ]);
});

test('saves the edits of several metrics together', async () => {
  const {saveTargets} = await renderTargets();

  await fillFields({'Team target': '250'});
  await pressControl('Emails sent', 'tab');
  await fillFields({'Team target': '90'});

  expect(await saveTargets()).toEqual([
    {metric: 'leads', memberId: null, goal: 250},
    {metric: 'mailsSent', memberId: null, goal: 90},
  ]);
});

test.each(['0', '10001', '2.5'])('refuses the goal %s', async text => {
  const {saveTargets} = await renderTargets();

  await fillFields({'Team target': text});

  expect(await saveTargets()).toBeUndefined();
  expect(screen.getByText(INVALID_GOAL_MESSAGE)).toBeOnTheScreen();
});

test('stays on a metric that has an invalid goal', async () => {
  await renderTargets();

  await fillFields({'Team target': '0'});
  await pressControl('Favorites', 'tab');

  expect(screen.getByRole('tab', {name: 'Leads'})).toBeSelected();
});

test('hides the error once the goal is corrected', async () => {
  await renderTargets();
  await fillFields({'Team target': '0'});
  await pressControl('Favorites', 'tab');

  await fillFields({'Team target': '10'});

  expect(screen.queryByText(INVALID_GOAL_MESSAGE)).not.toBeOnTheScreen();
});

test('keeps the input when saving fails', async () => {
  await renderScreen(TargetsScreen, {snapshot, isOnline: false});

  await fillFields({'Team target': '250'});
  await pressControl('Save');

  expect(screen.getByLabelText('Team target')).toHaveDisplayValue('250');
});

describe("after another admin has changed Tom's goal", () => {
  async function saveGoal(label) {
    const {http} = await renderScreen(TargetsScreen, {snapshot});
    const {changeSnapshot, savedBodies} = mockTeamServer(http, snapshot);
    await fillFields({[label]: '80'});
    changeSnapshot({targets: [snapshot.targets[0], {...snapshot.targets[1], goal: 70}]});
    await pressControl('Save');
    return savedBodies;
  }

  test('saves another goal alone', async () => {
    expect(await saveGoal('Team target')).toEqual([
      {targets: [{metric: 'leads', memberId: null, goal: 80}]},
    ]);
  });

  test('refuses that goal, and names it', async () => {
    expect(await saveGoal('Target for Tom Berger')).toEqual([]);
    expect(screen.getByText('Leads · Tom Berger')).toBeOnTheScreen();
  });
});
