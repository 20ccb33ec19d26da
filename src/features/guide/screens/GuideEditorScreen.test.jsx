import {screen} from '@testing-library/react-native';
import {buildQuestions, CURRENT_EVENT} from '../../../app/testing/factories';
import {pressControl} from '../../../app/testing/userActions';
import {renderEditor} from '../testing/renderEditor';
import GuideEditorScreen from './GuideEditorScreen';

const OTHER_EVENT = {...CURRENT_EVENT, id: 'other', name: 'Packaging Days'};

const questions = buildQuestions(
  {id: 'project', text: 'Project?'},
  {text: 'When?', condition: {questionId: 'project', values: [true]}},
  {text: 'Budget?'},
  {text: 'Packaging?', eventId: OTHER_EVENT.id},
);

function renderGuide(snapshotParts) {
  return renderEditor(GuideEditorScreen, {
    events: [CURRENT_EVENT, OTHER_EVENT],
    questions,
    ...snapshotParts,
  });
}

const listTexts = body => body.questions.map(question => question.text);

test('shows the guide of the chosen event', async () => {
  await renderGuide();
  await pressControl('Event: Industry Expo');
  await pressControl('Packaging Days', 'radio');
  expect(screen.getByText('Packaging?')).toBeOnTheScreen();
});

test('saves a new order', async () => {
  const {getLastBody} = await renderGuide();
  await pressControl('Reorder');
  await pressControl('Move up: Budget?');
  await pressControl('Move up: Budget?');
  await pressControl('Save order');
  expect(listTexts(getLastBody())).toEqual(['Budget?', 'Project?', 'When?']);
});

test('explains why a question cannot move above its source', async () => {
  await renderGuide();
  await pressControl('Reorder');
  await pressControl('Move up: When?');
  expect(screen.getByText('A question stays below the one it depends on.')).toBeOnTheScreen();
});

test('asks before it replaces the guide', async () => {
  const {savedBodies} = await renderGuide();
  await pressControl('Copy from another event');
  await pressControl('Packaging Days', 'radio');
  expect(screen.getByRole('button', {name: 'Replace'})).toBeOnTheScreen();
  expect(savedBodies).toEqual([]);
});

async function copyOtherGuide() {
  await pressControl('Copy from another event');
  await pressControl('Packaging Days', 'radio');
  await pressControl('Replace');
}

test("replaces the guide with another event's", async () => {
  const {getLastBody} = await renderGuide();
  await copyOtherGuide();
  expect(listTexts(getLastBody())).toEqual(['Packaging?']);
});

test('keeps the id of a question that the copied guide has too', async () => {
  const copy = {...questions[0], id: 'copy', eventId: OTHER_EVENT.id};
  const {getLastBody} = await renderGuide({questions: [questions[0], copy]});
  await copyOtherGuide();
  expect(getLastBody().questions).toMatchObject([{id: 'project'}]);
});

test('does not replace a guide that another admin has just changed', async () => {
  const {savedBodies, changeSnapshot} = await renderGuide();
  changeSnapshot({questions: [...questions, ...buildQuestions({order: 3})]});
  await copyOtherGuide();
  expect(screen.getByText(/Another admin has just changed this guide/)).toBeOnTheScreen();
  expect(savedBodies).toEqual([]);
});

test('does not overwrite an order that another admin has just saved', async () => {
  const {savedBodies, changeSnapshot} = await renderGuide();
  await pressControl('Reorder');
  await pressControl('Move up: Budget?');
  changeSnapshot({questions: [questions[0], questions[1], {...questions[2], order: -1}]});
  await pressControl('Save order');
  expect(screen.getByText('Another admin changed this')).toBeOnTheScreen();
  expect(savedBodies).toEqual([]);
});

test('does not offer to edit a past guide that cannot be loaded', async () => {
  const events = [{...CURRENT_EVENT, omittedQuestionCount: 3}];
  await renderGuide({events, questions: [], isOnline: false});
  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add question'})).toBeDisabled();
});
