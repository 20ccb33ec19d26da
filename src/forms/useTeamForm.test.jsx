import {act, screen} from '@testing-library/react-native';
import {object} from 'yup';
import {buildSnapshot} from '../app/testing/factories';
import {buildErrorResponse} from '../app/testing/mockHttp';
import {mockTeamServer} from '../app/testing/mockTeamServer';
import {renderScreen} from '../app/testing/renderScreen';
import {fillFields, pressControl} from '../app/testing/userActions';
import {FormTextField} from '../design-system';
import {selectTemplates} from '../sync';
import TeamSettingsForm from './TeamSettingsForm';

const TEMPLATE = {name: 'Thanks', subject: 'Hello'};
const STALE_TITLE = 'Another admin changed this';

async function renderForm(options) {
  const TemplateForm = () => (
    <TeamSettingsForm
      title="Template"
      savedMessage="Saved"
      schema={object()}
      selectValues={state => selectTemplates(state)[0] ?? null}
      describeValue={(label, text) => ({label, text})}
      createRequest={body => ({method: 'put', url: '/templates/1', body})}
      renderFields={({control}) =>
        ['name', 'subject'].map(name => (
          <FormTextField key={name} control={control} name={name} label={`Field ${name}`} />
        ))
      }
      {...options}
    />
  );
  const snapshot = buildSnapshot({templates: [TEMPLATE]});
  const context = await renderScreen(TemplateForm, {snapshot});
  const server = mockTeamServer(context.http, snapshot, (_, {body}) => ({templates: [body]}));
  await fillFields({'Field name': 'Mine'});
  const changeTemplate = changes => server.changeSnapshot({templates: [{...TEMPLATE, ...changes}]});
  return {...context, ...server, changeTemplate};
}

describe('after another admin has changed the same item', () => {
  async function saveStaleForm(changes = {subject: 'Welcome'}) {
    const context = await renderForm();
    context.changeTemplate(changes);
    await pressControl('Save');
    return context;
  }

  async function saveAgain() {
    await pressControl('Back to the form');
    await pressControl('Save');
  }

  test('the save is refused', async () => {
    const {savedBodies} = await saveStaleForm();
    expect(savedBodies).toEqual([]);
  });

  test('the change is shown', async () => {
    await saveStaleForm();
    expect(screen.getByText('Welcome')).toBeOnTheScreen();
    expect(screen.getByText('Before: Hello')).toBeOnTheScreen();
  });

  test('the input stays', async () => {
    await saveStaleForm({name: 'Theirs'});
    await pressControl('Back to the form');
    expect(screen.getByLabelText('Field name')).toHaveDisplayValue('Mine');
  });

  test('a value that both changed is marked', async () => {
    await saveStaleForm({name: 'Theirs'});
    expect(screen.getByText('You changed it too')).toBeOnTheScreen();
  });

  test('the next save holds both changes', async () => {
    const {savedBodies} = await saveStaleForm();
    await saveAgain();
    expect(savedBodies).toEqual([{name: 'Mine', subject: 'Welcome'}]);
  });

  test('a further change refuses the next save too', async () => {
    const {savedBodies, changeTemplate} = await saveStaleForm();
    changeTemplate({subject: 'Good morning'});
    await saveAgain();
    expect(savedBodies).toEqual([]);
    expect(screen.getByText('Before: Welcome')).toBeOnTheScreen();
  });
});

test('refuses a save after a change that the device has already received', async () => {
  const {session, http} = await renderForm();
  const data = buildSnapshot({templates: [{...TEMPLATE, subject: 'Welcome'}]});
  await act(() => session.saveTeamChange({data}));
  await pressControl('Save');
  expect(screen.getByText(STALE_TITLE)).toBeOnTheScreen();
  expect(http.requests).toEqual([]);
});

test('does not recreate a deleted item unasked', async () => {
  const {savedBodies, changeSnapshot} = await renderForm();
  changeSnapshot({templates: []});
  await pressControl('Save');
  expect(screen.getByText(/another admin has deleted or replaced this/)).toBeOnTheScreen();
  expect(savedBodies).toEqual([]);
});

test('saves after an unrelated change', async () => {
  const {changeSnapshot, getCurrentRoute} = await renderForm();
  changeSnapshot({criteria: [{id: 'budget', name: 'Budget', weight: 1}]});
  await pressControl('Save');
  expect(getCurrentRoute().name).toBe('Previous');
});

test('saves both changes at once if the fields are independent', async () => {
  const {changeTemplate, savedBodies} = await renderForm({areFieldsIndependent: true});
  changeTemplate({subject: 'Welcome'});
  await pressControl('Save');
  expect(savedBodies).toEqual([{name: 'Mine', subject: 'Welcome'}]);
});

test('refuses a change to the same one of independent fields', async () => {
  const {changeTemplate, savedBodies} = await renderForm({areFieldsIndependent: true});
  changeTemplate({name: 'Theirs'});
  await pressControl('Save');
  expect(savedBodies).toEqual([]);
});

test.each(['Mine', 'Edited', 'Thanks'])('saves the name %s after a lost response', async name => {
  const {loseNextResponse, savedBodies} = await renderForm();
  loseNextResponse();
  await pressControl('Save');
  await fillFields({'Field name': name});
  await pressControl('Save');
  expect(savedBodies.map(body => body.name)).toEqual(['Mine', name]);
});

test('stops repeating a request that is always outdated', async () => {
  const {http} = await renderForm();
  http.respondTo('PUT', '/', buildErrorResponse(409, 'STALE_REVISION'));
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/being changed right now/);
});
