import {
  getConditionSources,
  orderQuestions,
  removeQuestion,
  swapQuestions,
  upsertQuestion,
} from './guideEdits.js';
import {createInitialOptions} from './questions.js';

const SOURCE = {id: 'source', type: 'single', options: createInitialOptions(['A', 'B'])};
const QUESTIONS = [
  SOURCE,
  {id: 'dependent', type: 'yesno', condition: {questionId: 'source', values: ['A']}},
  {id: 'last', type: 'text'},
];

const listIds = questions => questions.map(question => question.id);

test.each([
  ['stays on a corrected option', {options: [{id: 'A', label: 'C'}]}, {}, 'source', 'A'],
  ['follows a replaced option', {options: [{id: 'C', label: 'C'}]}, {A: 'C'}, 'source', 'C'],
  ['follows a replaced question', {id: 'new', type: 'multi'}, {source: 'new'}, 'new', 'A'],
])('a condition %s', (_, changes, newIds, questionId, optionId) => {
  const [, dependent] = upsertQuestion(QUESTIONS, {...SOURCE, ...changes}, id => newIds[id] ?? id);
  expect(dependent.condition).toEqual({questionId, values: [optionId]});
});

test.each([
  [
    'its only option is removed',
    upsertQuestion(QUESTIONS, {...SOURCE, options: [SOURCE.options[1]]}),
  ],
  ['its source becomes a text', upsertQuestion(QUESTIONS, {...SOURCE, type: 'text', options: []})],
  ['its source is deleted', removeQuestion(QUESTIONS, 'source')],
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
  const questions = orderQuestions(QUESTIONS, ['last', 'deleted', 'dependent']);
  expect(listIds(questions)).toEqual(['source', 'last', 'dependent']);
});

test.each([
  ['dependent', ['source']],
  ['new', ['source', 'dependent']],
])('offers earlier choice and yes/no questions as sources of "%s"', (questionId, expectedIds) => {
  expect(listIds(getConditionSources(QUESTIONS, questionId))).toEqual(expectedIds);
});
