import {getMissingQuestions, getVisibleQuestions} from './questions.js';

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
