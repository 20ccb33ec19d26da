import {LIMITS} from '@fairjot/domain';
import {act, screen} from '@testing-library/react-native';
import {buildLead, buildMaterial, buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {selectOutboxItems} from '../../../sync';
import {buildMail, buildTemplate} from '../testing/factories';
import SendMaterialScreen from './SendMaterialScreen';

const SENTENCE_LABEL = 'Personal sentence';
const materials = ['Katalog', 'Catalog', 'Prices'].map(title => buildMaterial({title}));
const [germanCatalog, englishCatalog] = materials;
const english = buildTemplate({body: '{{greeting}},', materialIds: [englishCatalog.id]});
const german = buildTemplate({
  name: 'Danke',
  language: 'de',
  body: '{{greeting}},',
  materialIds: [germanCatalog.id],
});

const buildVisitor = overrides => buildLead({email: 'alex@probe.example', ...overrides});

function renderComposer(lead, {templates = [english, german], mailId, platform} = {}) {
  return renderScreen(SendMaterialScreen, {
    params: {leadId: lead.id, mailId},
    leads: [lead],
    snapshot: buildSnapshot({templates, materials}),
    isOnline: false,
    platform,
  });
}

const expandPersonalization = () => pressControl(/^Personal touch/);

async function typeSentence(text) {
  await expandPersonalization();
  await fillFields({[SENTENCE_LABEL]: text});
}

async function sendAndGetPayload({getState}) {
  await pressControl('Send');
  return selectOutboxItems(getState()).at(-1).operation.payload;
}

/** Sends a mail with the price list to a German visitor. */
async function sendPrices(templates) {
  const {platform} = await renderComposer(buildVisitor({language: 'de'}), {templates});
  await pressControl('Prices', 'checkbox');
  await pressControl('Send');
  screen.unmount();
  return platform;
}

test.each([
  ['de', german],
  ['en', english],
  ['', english],
])('preselects the template and its materials for the language %j', async (language, template) => {
  const payload = await sendAndGetPayload(await renderComposer(buildVisitor({language})));

  expect(payload).toMatchObject({
    templateId: template.id,
    language: template.language,
    materialIds: template.materialIds,
  });
});

describe('a language that arrives while the screen is open', () => {
  const saveGerman = ({session}, {id}) =>
    act(() =>
      session.saveChanges([{op: 'lead.update', leadId: id, payload: {fields: {language: 'de'}}}]),
    );

  test('changes the preselected template', async () => {
    const lead = buildVisitor();
    await saveGerman(await renderComposer(lead), lead);

    expect(screen.getByRole('radio', {name: 'Danke · DE'})).toBeChecked();
  });

  test('leaves a template that the member has chosen', async () => {
    const lead = buildVisitor();
    const composer = await renderComposer(lead);
    await pressControl(/· EN$/, 'radio');
    await saveGerman(composer, lead);

    expect(screen.getByRole('radio', {name: /· EN$/})).toBeChecked();
  });
});

test("prefers the default materials to the previous visitor's", async () => {
  const platform = await sendPrices();

  await renderComposer(buildVisitor({language: 'de'}), {platform});

  expect(screen.getByRole('checkbox', {name: 'Prices'})).not.toBeChecked();
});

test.each([
  ['de', true],
  ['en', false],
])('without default materials, repeats a German mail for %s: %s', async (language, checked) => {
  const templates = [english, german].map(template => ({...template, materialIds: []}));
  const platform = await sendPrices(templates);

  await renderComposer(buildVisitor({language}), {templates, platform});

  expect(screen.getByRole('checkbox', {name: 'Prices', checked})).toBeOnTheScreen();
});

test("swaps the default materials with the template, and keeps the member's ticks", async () => {
  const composer = await renderComposer(buildVisitor());
  await pressControl('Prices', 'checkbox');

  await pressControl('Danke · DE', 'radio');

  expect((await sendAndGetPayload(composer)).materialIds).toEqual([
    germanCatalog.id,
    materials[2].id,
  ]);
});

test("says so when no template has the lead's language", async () => {
  await renderComposer(buildVisitor({language: 'de'}), {templates: [english]});

  expect(screen.getByText(/no template in German/)).toBeOnTheScreen();
});

test("previews the fixed labels in the template's language", async () => {
  await renderComposer(buildVisitor({language: 'de'}));

  expect(screen.getByText('E-Mails abbestellen')).toBeOnTheScreen();
});

test('greets with the salutation that the member chooses', async () => {
  await renderComposer(buildVisitor({language: 'de', academicTitle: 'Dr.', lastName: 'Köhler'}));

  await expandPersonalization();
  await pressControl('Ms.', 'tab');

  expect(screen.getByText('Sehr geehrte Frau Dr. Köhler,')).toBeOnTheScreen();
});

test('sends the personal sentence', async () => {
  const composer = await renderComposer(buildVisitor());

  await typeSentence('Enjoy Hanover!');

  expect((await sendAndGetPayload(composer)).body).toMatch(/,\n\nEnjoy Hanover!$/);
});

test('keeps an unsent personal sentence across a restart', async () => {
  const lead = buildVisitor();
  const {platform} = await renderComposer(lead);
  await typeSentence('Enjoy Hanover!');
  screen.unmount();

  await renderComposer(lead, {platform});

  expect(screen.getByLabelText(SENTENCE_LABEL)).toHaveDisplayValue('Enjoy Hanover!');
});

test('deletes the draft of a sent personal sentence', async () => {
  const {session} = await renderComposer(buildVisitor());
  await typeSentence('Enjoy Hanover!');

  await pressControl('Send');

  expect(session.drafts.listDrafts()).toEqual([]);
});

test('does not send a personal sentence that is too long', async () => {
  await renderComposer(buildVisitor());

  await typeSentence('x'.repeat(LIMITS.personalSentenceLength + 1));

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test("attaches the sender's card", async () => {
  const composer = await renderComposer(buildVisitor());

  await expandPersonalization();
  await pressControl('Attach my card', 'switch');

  expect((await sendAndGetPayload(composer)).hasSenderCard).toBe(true);
});

test('opens a resend with its personal sentence and its card', async () => {
  const content = {templateId: english.id, personalSentence: 'Enjoy Hanover!', hasSenderCard: true};
  const mail = buildMail(content);

  const composer = await renderComposer(buildVisitor({sentMails: [mail]}), {mailId: mail.id});

  expect(await sendAndGetPayload(composer)).toMatchObject(content);
});
