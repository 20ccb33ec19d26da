import {randomUUID} from 'node:crypto';
import {createDefaultConsentTexts, createDefaultPurpose} from '@fairjot/domain';
import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {renderEditor} from '../testing/renderEditor';
import ConsentEditorScreen from './ConsentEditorScreen';

const PURPOSE = createDefaultPurpose(randomUUID(), 'email', {name: 'Acme', language: 'en'});

const renderWithPurpose = (purpose = PURPOSE) =>
  renderEditor(ConsentEditorScreen, {team: {consentPurposes: [purpose]}});

test('saves the text with its paragraphs', async () => {
  const {getLastBody} = await renderEditor(ConsentEditorScreen);
  await fillFields({'English text': ' I agree.\r\n\r\nI can withdraw. '});
  await pressControl('Save');
  expect(getLastBody()).toEqual({consentTexts: {de: '', en: 'I agree.\n\nI can withdraw.'}});
});

test('refuses to save without any text', async () => {
  await renderEditor(ConsentEditorScreen);
  await fillFields({'English text': ' '});
  await pressControl('Save');
  expect(screen.getAllByText('Fill in this field.')).toHaveLength(2);
});

test('offers a default text for a second language', async () => {
  const {getLastBody} = await renderEditor(ConsentEditorScreen);
  await pressControl('Insert a German text');
  await pressControl('Save');
  expect(getLastBody().consentTexts.de).toBe(createDefaultConsentTexts('Acme').consent.de);
});

test('adds the email purpose with its default wording', async () => {
  const {getLastBody} = await renderEditor(ConsentEditorScreen);
  await pressControl('Add a purpose');
  await pressControl('Contact by email');
  await pressControl('Save');
  expect(getLastBody()).toEqual({consentPurposes: [{...PURPOSE, id: expect.any(String)}]});
});

test("requires a purpose's wording in each offered language", async () => {
  await renderWithPurpose({...PURPOSE, texts: {de: '', en: 'By email'}});
  await pressControl('Insert a German text');
  await pressControl('Save');
  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

test('refuses two purposes with one name', async () => {
  await renderEditor(ConsentEditorScreen, {
    team: {consentPurposes: [PURPOSE, {...PURPOSE, id: randomUUID()}]},
  });
  await pressControl('Save');
  expect(screen.getByText('Another purpose has this name.')).toBeOnTheScreen();
});

test('removes a purpose', async () => {
  const {getLastBody} = await renderWithPurpose();
  await pressControl(/^Remove/);
  await pressControl('Save');
  expect(getLastBody()).toEqual({consentPurposes: []});
});

test.each([
  ['Corrects the wording', true],
  ['Asks for something new', false],
])('after "%s", a reworded purpose keeps its id: %s', async (choice, isSameId) => {
  const {getLastBody} = await renderWithPurpose();
  await fillFields({'English wording': 'Acme and its partners may email me'});
  await pressControl('Save');
  await pressControl(choice, 'radio');
  await pressControl('Confirm and save');
  expect(getLastBody().consentPurposes[0].id === PURPOSE.id).toBe(isSameId);
});

test('turns on the double opt-in', async () => {
  const {getLastBody} = await renderWithPurpose();
  await pressControl('Double opt-in', 'switch');
  await pressControl('Save');
  expect(getLastBody()).toEqual({isDoubleOptIn: true});
});
