import {screen} from '@testing-library/react-native';
import {buildQuestions, CURRENT_EVENT} from '../../../app/testing/factories';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {renderEditor} from '../testing/renderEditor';
import QuestionEditorScreen from './QuestionEditorScreen';

const questions = buildQuestions(
  {id: 'role', text: 'Role?', type: 'single', options: ['Buyer', 'Press']},
  {id: 'medium', type: 'text', condition: {questionId: 'role', values: ['Press']}},
);

function renderQuestion(questionId, options) {
  const params = {eventId: CURRENT_EVENT.id, questionId};
  return renderEditor(QuestionEditorScreen, {questions, params, ...options});
}

test('appends a question without its blank options', async () => {
  const {getLastBody} = await renderQuestion();
  await fillFields({Question: ' Size? ', 'Option 2': ' Large '});
  await pressControl('Required', 'switch');
  await pressControl('Save');
  expect(getLastBody().questions[2]).toEqual({
    id: expect.any(String),
    text: 'Size?',
    type: 'single',
    options: [{id: expect.any(String), label: 'Large'}],
    required: true,
    condition: null,
  });
});

test('ignores the options of a question that has become a scale', async () => {
  const {getLastBody} = await renderQuestion();
  await fillFields({Question: 'Fit?', 'Option 1': 'Same', 'Option 2': 'Same'});
  await pressControl('Answer type: Single choice');
  await pressControl('Scale 1 to 5', 'radio');
  await pressControl('Save');
  expect(getLastBody().questions[2]).toMatchObject({type: 'scale', options: []});
});

test.each([
  [{}, 'Enter at least one option.'],
  [{'Option 1': 'Large', 'Option 2': ' Large '}, 'This option is already listed.'],
  [{'Option 1': 'a'.repeat(201)}, 'This is too long. Shorten it.'],
])('refuses invalid options (case %#)', async (options, expectedMessage) => {
  await renderQuestion();
  await fillFields({Question: 'Size?', ...options});
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('clears the error about missing options when any option is filled', async () => {
  await renderQuestion();
  await pressControl('Save');
  await fillFields({'Option 2': 'Large'});
  expect(screen.queryByText('Enter at least one option.')).not.toBeOnTheScreen();
});

test('refuses a condition without an answer', async () => {
  await renderQuestion('medium');
  await pressControl('Press', 'checkbox');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one answer.');
});

async function saveAs(...meanings) {
  await pressControl('Save');
  for (const meaning of meanings) {
    await pressControl(meaning, 'radio');
  }
  await pressControl('Confirm and save');
}

describe('changed wording', () => {
  test('is not saved until the admin says what it means', async () => {
    const {savedBodies} = await renderQuestion('role');
    await fillFields({Question: 'Function?'});
    await pressControl('Save');
    expect(screen.getByRole('button', {name: 'Confirm and save'})).toBeDisabled();
    expect(savedBodies).toEqual([]);
  });

  test('keeps the id of a corrected question', async () => {
    const {getLastBody} = await renderQuestion('role');
    await fillFields({Question: 'Function?'});
    await saveAs('Corrects the wording');
    expect(getLastBody().questions[0]).toMatchObject({id: 'role', text: 'Function?'});
  });

  test('replaces the question with a new one, which its dependents follow', async () => {
    const {getLastBody} = await renderQuestion('role');
    await fillFields({Question: 'Employer?'});
    await saveAs('Asks something new');
    const [question, dependent] = getLastBody().questions;
    expect(question.id).not.toBe('role');
    expect(dependent.condition).toEqual({questionId: question.id, values: ['Press']});
  });

  test('keeps the id of a corrected and moved option', async () => {
    const {getLastBody} = await renderQuestion('role');
    await fillFields({'Option 2': 'Journalist'});
    await pressControl('Move up: Option 2');
    await saveAs('Corrects the wording');
    expect(getLastBody().questions[0].options[0]).toEqual({id: 'Press', label: 'Journalist'});
  });

  test('replaces an option with a new one, which its dependents follow', async () => {
    const {getLastBody} = await renderQuestion('role');
    await fillFields({'Option 2': 'Student'});
    await saveAs('Is a different option');
    const [question, dependent] = getLastBody().questions;
    expect(question.options[1].id).not.toBe('Press');
    expect(dependent.condition.values).toEqual([question.options[1].id]);
  });

  test('replaces the question once when the response is lost', async () => {
    const {getLastBody, loseNextResponse, getCurrentRoute} = await renderQuestion('role');
    await fillFields({Question: 'Employer?'});
    loseNextResponse();
    await saveAs('Asks something new');
    await pressControl('Save');
    expect(getCurrentRoute().name).toBe('Previous');
    expect(getLastBody().questions.map(({text}) => text)).toEqual(['Employer?', questions[1].text]);
  });
});

test('makes a question with another type a new one', async () => {
  const {getLastBody} = await renderQuestion('role');
  await pressControl('Answer type: Single choice');
  await pressControl('Multiple choice', 'radio');
  await pressControl('Save');
  expect(getLastBody().questions[0].id).not.toBe('role');
});

test('keeps a question that another admin has just added', async () => {
  const {getLastBody, changeSnapshot} = await renderQuestion();
  await fillFields({Question: 'Size?', 'Option 1': 'Large'});
  changeSnapshot({questions: [...questions, ...buildQuestions({text: 'Budget?', order: 2})]});
  await pressControl('Save');
  expect(
    getLastBody()
      .questions.slice(2)
      .map(({text}) => text),
  ).toEqual(['Budget?', 'Size?']);
});

test('keeps an option that another admin has just added to the same question', async () => {
  const {getLastBody, changeSnapshot} = await renderQuestion('role');
  await pressControl('Add option');
  await fillFields({'Option 3': 'Student'});
  const options = [...questions[0].options, {id: 'partner', label: 'Partner'}];
  changeSnapshot({questions: [{...questions[0], options}, questions[1]]});
  await pressControl('Save');
  await pressControl('Back to the form');
  await pressControl('Save');
  const labels = getLastBody().questions[0].options.map(({label}) => label);
  expect(labels).toEqual(['Buyer', 'Press', 'Student', 'Partner']);
});

test('warns when an edit removes a condition', async () => {
  await renderQuestion('role');
  await pressControl('Remove: Option 2');
  expect(screen.getByText(/^1 question depends on this one/)).toBeOnTheScreen();
});

test('deletes a question with the conditions on it', async () => {
  const {getLastBody} = await renderQuestion('role');
  await pressControl('Delete question');
  await pressControl('Delete');
  expect(getLastBody().questions).toMatchObject([{id: 'medium', condition: null}]);
});

test('keeps its input offline', async () => {
  await renderQuestion('role', {isOnline: false});
  await fillFields({Question: 'Function?'});
  await saveAs('Corrects the wording');
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Function?');
});
