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
    options: ['Large'],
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

test('carries a condition over to a renamed and moved option', async () => {
  const {getLastBody} = await renderQuestion('role');
  await fillFields({'Option 2': 'Journalist'});
  await pressControl('Move up: Option 2');
  await pressControl('Save');
  expect(getLastBody().questions).toMatchObject([
    {options: ['Journalist', 'Buyer']},
    {condition: {values: ['Journalist']}},
  ]);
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
  await pressControl('Save');
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Function?');
});
