import {
  copyQuestions,
  getAnswerOptions,
  getMissingQuestions,
  getVisibleQuestions,
} from './questions.js';

const GUIDE = [
  {id: 'products', required: true, condition: null},
  {id: 'hasContract', required: true, condition: {questionId: 'products', values: ['Service']}},
  {id: 'reason', required: false, condition: {questionId: 'hasContract', values: [false]}},
];

function createAnswers(valuesByQuestionId) {
  return Object.entries(valuesByQuestionId).map(([questionId, value]) => ({questionId, value}));
}

test.each([
  [{}, ['products']],
  [{products: ['Parts', 'Service']}, ['products', 'hasContract']],
  [{products: ['Service'], hasContract: false}, ['products', 'hasContract', 'reason']],
  [{products: ['Parts'], hasContract: false}, ['products']],
])('with the answers %j shows %j', (values, expectedIds) => {
  expect(getVisibleQuestions(GUIDE, createAnswers(values)).map(({id}) => id)).toEqual(expectedIds);
});

test.each([
  [{}, ['products']],
  [{products: ['Parts']}, []],
  [{products: ['Service'], hasContract: false}, []],
])('with the answers %j still requires %j', (values, expectedIds) => {
  expect(getMissingQuestions(GUIDE, createAnswers(values)).map(({id}) => id)).toEqual(expectedIds);
});

test('points the condition of a copied question at the copy of its source', () => {
  const questions = [
    {id: 'source', condition: null},
    {id: 'dependent', condition: {questionId: 'source', values: [true]}},
  ];
  const newIds = ['source-copy', 'dependent-copy'];
  expect(copyQuestions(questions, () => newIds.shift())).toEqual([
    {id: 'source-copy', condition: null},
    {id: 'dependent-copy', condition: {questionId: 'source-copy', values: [true]}},
  ]);
});

test.each([
  ['single', ['A', 'B']],
  ['multi', ['A', 'B']],
  ['yesno', [true, false]],
  ['text', []],
  ['scale', []],
])('lists the answer options of a %s question', (type, expectedOptions) => {
  expect(getAnswerOptions({type, options: ['A', 'B']})).toEqual(expectedOptions);
});
