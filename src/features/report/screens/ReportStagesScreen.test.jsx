import {screen} from '@testing-library/react-native';
import {buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import ReportStagesScreen from './ReportStagesScreen';

const snapshot = buildSnapshot({team: {disabledStages: ['material']}});

test.each([
  ['Consent', ['material', 'consent']],
  ['Material', []],
])('the switch %s saves the disabled stages %j', async (label, disabledStages) => {
  const {http} = await renderScreen(ReportStagesScreen, {snapshot});
  http.respondTo('PATCH', '/team', {data: buildSnapshot({team: {disabledStages}})});
  await pressControl(label, 'switch');
  expect(http.requests.at(-1).body).toEqual({disabledStages});
});

test('a failed save is shown and leaves the switch as it was', async () => {
  await renderScreen(ReportStagesScreen, {snapshot});
  await pressControl('Consent', 'switch');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Consent'})).toBeChecked();
});

test('turns the checklist off', async () => {
  const {http} = await renderScreen(ReportStagesScreen, {snapshot});
  http.respondTo('PATCH', '/team', {data: buildSnapshot({team: {hasChecklist: false}})});
  await pressControl('Checklist', 'switch');
  expect(http.requests.at(-1).body).toEqual({hasChecklist: false});
});

test('offers no stages without a checklist', async () => {
  await renderScreen(ReportStagesScreen, {
    snapshot: buildSnapshot({team: {hasChecklist: false}}),
  });
  expect(screen.queryByRole('switch', {name: 'Consent'})).not.toBeOnTheScreen();
});
