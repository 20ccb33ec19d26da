import {buildQuestions} from '../../app/testing/factories';
import {
  getConditionSources,
  orderQuestions,
  removeQuestion,
  swapQuestions,
  upsertQuestion,
} from './guideEdits';

const QUESTIONS = buildQuestions(
  {id: 'source', type: 'single', options: ['A', 'B']},
  {id: 'dependent', condition: {questionId: 'source', values: ['A']}},
  {id: 'last', type: 'text'},
);
const [SOURCE] = QUESTIONS;

const listIds = questions => questions.map(question => question.id);

test.each([
  ['follows a renamed option', {options: ['C', 'B']}, [['A', 'C']], ['C']],
  [
    'follows two options that swap their labels',
    {options: ['B', 'A']},
    [
      ['A', 'B'],
      ['B', 'A'],
    ],
    ['B'],
  ],
  ['survives a change from single to multiple choice', {type: 'multi'}, [], ['A']],
])('a condition %s', (_, changes, renames, expectedValues) => {
  const [, dependent] = upsertQuestion(QUESTIONS, {...SOURCE, ...changes}, new Map(renames));
  expect(dependent.condition).toEqual({questionId: 'source', values: expectedValues});
});

test.each([
  ['its only option is removed', upsertQuestion(QUESTIONS, {...SOURCE, options: ['B']})],
  ['its source becomes a text', upsertQuestion(QUESTIONS, {...SOURCE, type: 'text', options: []})],
  ['its source is deleted', removeQuestion(QUESTIONS, 'source')],
  ['its source comes after it', orderQuestions(QUESTIONS, ['dependent', 'source'])],
])('a condition is removed when %s', (_, questions) => {
  expect(questions.find(({id}) => id === 'dependent').condition).toBeNull();
});

test('refuses to move a question above its source', () => {
  expect(swapQuestions(QUESTIONS, 0)).toBeNull();
});

test('swaps independent neighbors', () => {
  expect(listIds(swapQuestions(QUESTIONS, 1))).toEqual(['source', 'last', 'dependent']);
});

test('orders a guide that has changed since the order was chosen', () => {
  const questions = orderQuestions(QUESTIONS, ['last', 'deleted', 'source']);
  expect(listIds(questions)).toEqual(['last', 'source', 'dependent']);
});

test.each([
  ['dependent', ['source']],
  ['new', ['source', 'dependent']],
])('offers earlier choice and yes/no questions as sources of "%s"', (questionId, expectedIds) => {
  expect(listIds(getConditionSources(QUESTIONS, questionId))).toEqual(expectedIds);
});
