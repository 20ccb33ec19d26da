import {fireEvent, screen} from '@testing-library/react-native';
import {buildMaterial, buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {selectTemplates} from '../../../sync';
import {buildTemplate} from '../testing/factories';
import MailFooterScreen from './MailFooterScreen';
import MailTemplateEditorScreen from './MailTemplateEditorScreen';
import MailTemplatesScreen from './MailTemplatesScreen';

const template = buildTemplate({subject: 'Hello !'});
const snapshot = buildSnapshot({templates: [template]});

test('the template list opens a template', async () => {
  const {getCurrentRoute} = await renderScreen(MailTemplatesScreen, {snapshot});

  await pressControl(/^Thank you/);

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.MAIL_TEMPLATE_EDITOR,
    params: {templateId: template.id},
  });
});

describe('the template editor', () => {
  const renderEditor = () =>
    renderScreen(MailTemplateEditorScreen, {snapshot, params: {templateId: template.id}});

  test('saves a new template', async () => {
    const {http} = await renderScreen(MailTemplateEditorScreen);
    http.respondTo('PUT', '/templates', {data: snapshot});
    await fillFields({Name: ' Prices ', Subject: 'Our prices', Message: 'Hello {{lastName}}'});

    await pressControl('Save');

    expect(http.requests.at(-1).body).toEqual({
      name: 'Prices',
      subject: 'Our prices',
      body: 'Hello {{lastName}}',
      language: 'en',
      materialIds: [],
    });
  });

  test('saves the language and the default materials', async () => {
    const material = buildMaterial();
    const {http} = await renderScreen(MailTemplateEditorScreen, {
      snapshot: {...snapshot, materials: [material]},
      params: {templateId: template.id},
    });
    http.respondTo('PUT', '/templates', {data: snapshot});
    await pressControl('German', 'tab');
    await pressControl(material.title, 'checkbox');

    await pressControl('Save');

    expect(http.requests.at(-1).body).toMatchObject({language: 'de', materialIds: [material.id]});
  });

  test('names an unknown placeholder and does not save', async () => {
    const {http} = await renderEditor();
    await fillFields({Message: 'Hello {{firstname}}'});

    await pressControl('Save');

    expect(screen.getByText(/^{{firstname}} isn’t a placeholder/)).toBeOnTheScreen();
    expect(http.requests).toEqual([]);
  });

  test('names the placeholders with missing braces and does not save', async () => {
    const {http} = await renderEditor();
    await fillFields({Message: 'Dear {{firstName} {lastName},'});

    await pressControl('Save');

    expect(screen.getByText(/^{{firstName}, {lastName} need two braces/)).toBeOnTheScreen();
    expect(http.requests).toEqual([]);
  });

  test('inserts a placeholder at the cursor of the focused field', async () => {
    await renderEditor();
    const subject = screen.getByLabelText('Subject');
    fireEvent(subject, 'focus');
    fireEvent(subject, 'selectionChange', {nativeEvent: {selection: {start: 6, end: 6}}});

    await pressControl('First name');

    expect(subject).toHaveDisplayValue('Hello {{firstName}}!');
  });

  test('previews the draft with a sample contact', async () => {
    await renderEditor();

    await fillFields({Subject: 'For {{company}}'});

    expect(screen.getByText('For Nordwerk GmbH')).toBeOnTheScreen();
  });

  test('deletes the template after a confirmation', async () => {
    const {http, getState} = await renderEditor();
    http.respondTo('DELETE', `/templates/${template.id}`, {data: buildSnapshot()});

    await pressControl('Delete template');
    await pressControl('Delete');

    expect(selectTemplates(getState())).toEqual([]);
  });
});

describe('the footer editor', () => {
  test('saves the footer and the completed link', async () => {
    const {http} = await renderScreen(MailFooterScreen, {snapshot});
    http.respondTo('PATCH', '/team', {data: snapshot});
    await fillFields({
      'Company details': 'Acme GmbH\r\nKiel ',
      'Link to your privacy notice': 'acme.example/privacy',
    });

    await pressControl('Save');

    expect(http.requests.at(-1).body).toEqual({
      mailFooter: 'Acme GmbH\nKiel',
      privacyUrl: 'https://acme.example/privacy',
    });
  });

  test('refuses a link that is no web address', async () => {
    await renderScreen(MailFooterScreen);
    await fillFields({'Link to your privacy notice': 'mailto:privacy@acme.example'});

    await pressControl('Save');

    expect(screen.getByText(/Enter a web address/)).toBeOnTheScreen();
  });
});
