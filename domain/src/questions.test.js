import {copyQuestions, getAnswerOptions} from './questions.js';

const BUYER = {id: 'buyer', label: 'Buyer'};
const PRESS = {id: 'press', label: 'Press'};

function buildQuestion(overrides) {
  const question = {id: 'role', text: 'Role?', type: 'single', options: [BUYER, PRESS]};
  return {...question, required: false, condition: null, ...overrides};
}

function copyGuide(questions, replacedQuestions) {
  let idCount = 0;
  return copyQuestions(questions, replacedQuestions, () => `new${++idCount}`);
}

test('points the condition of a copied question at the copies of its source and option', () => {
  const dependent = buildQuestion({
    id: 'medium',
    condition: {questionId: 'role', values: ['press']},
  });
  const [source, copy] = copyGuide([buildQuestion(), dependent], []);
  expect(copy.condition).toEqual({questionId: 'new1', values: [source.options[1].id]});
});

test('keeps the ids of a replaced question and option that are worded alike', () => {
  const replaced = buildQuestion({id: 'own', options: [{id: 'ownPress', label: 'Press'}]});
  expect(copyGuide([buildQuestion()], [replaced])).toMatchObject([
    {id: 'own', options: [{id: 'new1'}, {id: 'ownPress'}]},
  ]);
});

test.each([{text: 'Function?'}, {type: 'multi'}])(
  'gives a copy a new id when the replaced question has %j',
  overrides => {
    expect(copyGuide([buildQuestion()], [buildQuestion(overrides)])[0].id).toBe('new1');
  },
);

test('gives two identical questions distinct ids', () => {
  const question = buildQuestion({type: 'text', options: []});
  const copies = copyGuide([question, {...question, id: 'second'}], [question]);
  expect(copies.map(({id}) => id)).toEqual(['role', 'new1']);
});

test.each([
  ['single', ['buyer', 'press']],
  ['multi', ['buyer', 'press']],
  ['yesno', [true, false]],
  ['text', []],
  ['scale', []],
])('lists the answer options of a %s question', (type, expectedIds) => {
  expect(getAnswerOptions(buildQuestion({type})).map(({id}) => id)).toEqual(expectedIds);
});
