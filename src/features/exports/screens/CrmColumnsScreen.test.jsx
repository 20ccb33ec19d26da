import {applyCrmPreset} from '@fairjot/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import {CURRENT_EVENT} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {buildCrmSnapshot, SALESFORCE_SETTINGS} from '../testing/crmFactories';
import {listRequests} from '../testing/mockExportServer';
import CrmColumnsScreen from './CrmColumnsScreen';

const QUESTION = {
  id: 'question',
  eventId: CURRENT_EVENT.id,
  order: 0,
  text: 'Which industry?',
  type: 'text',
  options: [],
};

async function renderColumns(crmSettings) {
  const snapshot = buildCrmSnapshot({crmSettings, questions: [QUESTION]});
  const params = {eventId: CURRENT_EVENT.id};
  const {http} = await renderScreen(CrmColumnsScreen, {snapshot, params});
  http.respondTo('PATCH', '/team', {data: snapshot});
  return async function saveSettings(buttonName = 'Save') {
    await pressControl(buttonName);
    return listRequests(http, 'PATCH')[0]?.body.crmSettings;
  };
}

async function applyInput(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl('Apply');
}

const findColumn = ({columns}, columnId) => columns.find(({id}) => id === columnId);

test("saves the chosen CRM with its preset's columns", async () => {
  const saveSettings = await renderColumns(null);
  await pressControl('HubSpot', 'radio');
  expect(await saveSettings()).toEqual(applyCrmPreset(null, 'hubspot'));
});

test('saves nothing without a CRM', async () => {
  const saveSettings = await renderColumns(null);
  expect(await saveSettings()).toBeUndefined();
  expect(screen.getByText('Choose one of these CRMs.')).toBeOnTheScreen();
});

test('removes the CRM after a confirmation', async () => {
  const saveSettings = await renderColumns();
  await pressControl('Remove the CRM');
  expect(await saveSettings('Remove')).toBeNull();
});

test('offers no removal to a team without a CRM', async () => {
  await renderColumns(null);
  expect(screen.queryByRole('button', {name: 'Remove the CRM'})).toBeNull();
});

test('renames a column', async () => {
  const saveSettings = await renderColumns();
  await pressControl(/^City/);
  await applyInput('Column name', 'Stadt');
  expect(findColumn(await saveSettings(), 'city').header).toBe('Stadt');
});

test("refuses another column's name", async () => {
  await renderColumns();
  await pressControl(/^City/);
  await applyInput('Column name', 'company');
  expect(screen.getByText('Another column already has this name.')).toBeOnTheScreen();
});

test('drops a column', async () => {
  const saveSettings = await renderColumns();
  await pressControl(/^Rating/);
  await pressControl('Remove column');
  expect(findColumn(await saveSettings(), 'rating')).toBeUndefined();
});

test('does not offer to drop the opt-out', async () => {
  await renderColumns();
  await pressControl(/^Email Opt Out/);
  expect(screen.queryByRole('button', {name: 'Remove column'})).toBeNull();
});

test('maps a question to a field', async () => {
  const saveSettings = await renderColumns();
  await pressControl('Add a column');
  await pressControl(/^Content/);
  await pressControl(QUESTION.text, 'radio');
  await applyInput('Column name', 'Industry');
  expect((await saveSettings()).columns.at(-1)).toMatchObject({
    source: 'answer',
    header: 'Industry',
    questionText: QUESTION.text,
    valuesByEventId: {[CURRENT_EVENT.id]: QUESTION.id},
  });
});

test("sets a constant for the event, and keeps the other events' values", async () => {
  const columns = SALESFORCE_SETTINGS.columns.map(column =>
    column.id === 'campaign' ? {...column, valuesByEventId: {other: 'SPRING-26'}} : column,
  );
  const saveSettings = await renderColumns({...SALESFORCE_SETTINGS, columns});
  await pressControl(/^Campaign ID/);
  await applyInput(`Value for ${CURRENT_EVENT.name}`, 'EXPO-27');
  expect(findColumn(await saveSettings(), 'campaign').valuesByEventId).toEqual({
    other: 'SPRING-26',
    [CURRENT_EVENT.id]: 'EXPO-27',
  });
});
