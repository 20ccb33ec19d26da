import {createAnswerPayload as buildAnswer} from './answers.js';
import {getAnswerOptions} from './questions.js';
import {readAnswers} from './readAnswers.js';

const PARTS = {id: 'parts', label: 'Parts'};
const SERVICE = {id: 'service', label: 'Servise'};
const [YES, NO] = getAnswerOptions({type: 'yesno'});

function buildQuestion(id, type, overrides) {
  return {id, text: `${id}?`, type, options: [], required: true, condition: null, ...overrides};
}

const products = buildQuestion('products', 'multi', {options: [PARTS, SERVICE]});
const contract = buildQuestion('contract', 'yesno', {
  condition: {questionId: 'products', values: ['service']},
});
const reason = buildQuestion('reason', 'text', {
  required: false,
  condition: {questionId: 'contract', values: [false]},
});
const GUIDE = [products, contract, reason];
const DEPENDENT_ANSWERS = [buildAnswer(contract, [NO]), buildAnswer(reason, 'Price')];
const ANSWERS = [buildAnswer(products, [SERVICE]), ...DEPENDENT_ANSWERS];

const listIds = questions => questions.map(({id}) => id);

function getStatuses(answers, questions) {
  const {readings} = readAnswers(answers, questions);
  return Object.fromEntries(readings.map(({questionId, status}) => [questionId, status]));
}

test.each([
  ['no answer', [], ['products']],
  ['a matching option', [buildAnswer(products, [PARTS, SERVICE])], ['products', 'contract']],
  ['two matching answers', ANSWERS, ['products', 'contract', 'reason']],
  ['a hidden source', [buildAnswer(products, [PARTS]), ...DEPENDENT_ANSWERS], ['products']],
])('lists the visible questions for %s', (_, answers, expectedIds) => {
  expect(listIds(readAnswers(answers, GUIDE).visibleQuestions)).toEqual(expectedIds);
});

test.each([
  [[], ['products']],
  [[buildAnswer(products, [PARTS])], []],
  [[buildAnswer(products, [SERVICE])], ['contract']],
])('requires only visible questions (case %#)', (answers, expectedIds) => {
  expect(listIds(readAnswers(answers, GUIDE).missingQuestions)).toEqual(expectedIds);
});

test('requires a question whose answer has another type', () => {
  const answer = buildAnswer({...products, type: 'scale'}, 4);
  expect(readAnswers([answer], GUIDE).missingQuestions).toEqual([products]);
});

test('shows an answer under the corrected wording of its question', () => {
  const {readings} = readAnswers(ANSWERS, [{...products, text: 'Which products?'}]);
  expect(readings[0]).toMatchObject({text: 'Which products?', status: 'current'});
});

test('leaves an answer under its own wording when a new question replaces it', () => {
  const {readings} = readAnswers([ANSWERS[0]], [{...products, id: 'owned', text: 'Owned?'}]);
  expect(readings).toMatchObject([{text: 'products?', value: ['Servise'], status: 'retired'}]);
});

test('moves no answer when an option is corrected', () => {
  const corrected = {...products, options: [PARTS, {...SERVICE, label: 'Service'}]};
  expect(readAnswers(ANSWERS, [corrected, contract, reason]).readings).toMatchObject([
    {value: ['Service'], status: 'current'},
    {status: 'current'},
    {status: 'current'},
  ]);
});

test('keeps the label of an option that a new one replaces', () => {
  const question = {...products, options: [{id: 'training', label: 'Training'}]};
  expect(readAnswers(ANSWERS, [question]).readings[0].options).toEqual([
    {...SERVICE, isRetired: true},
  ]);
});

test('recognizes an option that was removed and added again', () => {
  const option = {id: 'again', label: SERVICE.label};
  expect(readAnswers(ANSWERS, [{...products, options: [option]}]).readings[0].options).toEqual([
    {...option, isRetired: false},
  ]);
});

describe('withdraws the dependent answers', () => {
  const WITHDRAWN = {contract: 'withdrawn', reason: 'withdrawn'};
  const changedAnswers = [buildAnswer(products, [PARTS]), ...DEPENDENT_ANSWERS];

  test('when the source answer changes', () => {
    expect(getStatuses(changedAnswers, GUIDE)).toMatchObject(WITHDRAWN);
  });

  test('when the source answer is cleared', () => {
    expect(getStatuses(DEPENDENT_ANSWERS, GUIDE)).toEqual(WITHDRAWN);
  });

  test('also after their questions are deleted', () => {
    expect(getStatuses(changedAnswers, [])).toMatchObject(WITHDRAWN);
  });

  test('that are older than their condition', () => {
    const answers = changedAnswers.map(answer => ({...answer, condition: undefined}));
    expect(getStatuses(answers, GUIDE)).toMatchObject(WITHDRAWN);
  });
});

describe('does not withdraw the dependent answers', () => {
  const RETIRED = {contract: 'retired', reason: 'retired'};

  test('when a new question replaces their source', () => {
    const source = buildQuestion('owned', 'yesno');
    const dependent = {...contract, condition: {questionId: 'owned', values: [YES.id]}};
    expect(getStatuses(ANSWERS, [source, dependent, reason])).toMatchObject(RETIRED);
  });

  test('when a new option replaces the one in their condition', () => {
    const source = {...products, options: [PARTS, {id: 'training', label: 'Training'}]};
    const dependent = {...contract, condition: {questionId: 'products', values: ['training']}};
    expect(getStatuses(ANSWERS, [source, dependent, reason])).toMatchObject(RETIRED);
  });
});
