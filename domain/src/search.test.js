import {createAnswerPayload} from './answers.js';
import {createLeadSearch, createSearchMatcher, foldSearchText, getSearchTexts} from './search.js';
import {buildLead} from './testing/factories.js';

const option = {id: 'drives', label: 'Drives'};
const product = {id: 'product', text: 'Products', type: 'multi', options: [option]};
const plan = {id: 'plan', text: 'Plans', type: 'text', options: []};
const questions = [product, plan];

function getRank(query, fields, guide = questions) {
  return createLeadSearch(query).getRank(getSearchTexts(buildLead(fields), guide));
}

test.each([
  ['muller', {lastName: 'Müller'}],
  ['mueller', {lastName: 'Müller'}],
  ['MÜLLER', {lastName: 'Müller'}],
  ['müller', {lastName: 'Mueller'}],
  ['lodz', {city: 'Łódź'}],
  ['strasse', {street: 'Hafenstraße 1'}],
  ['probe alex', {firstName: 'Alex'}],
  ['Probe, Alex', {firstName: 'Alex'}],
  ['obrien', {lastName: 'O’Brien'}],
  ["o'brien", {lastName: 'O’Brien'}],
  ['o’brien', {lastName: 'OBrien'}],
  ['3000012', {phone: '+49 30 000-12'}],
  ['0351 555012', {phone: '+49 351 555012'}],
  ['0351/555012', {mobile: '0049 351 555012'}],
  ['+49 (0)351 555012', {phone: '0351 555012'}],
  ['0049 351 555012', {phone: '+49 351 555012'}],
  ['(202) 555-0142', {phone: '202-555-0142'}],
  ['(202) 555-0142', {phone: '+1 202 555 0142'}],
  ['+1 202 555 0142', {phone: '202-555-0142'}],
  ['202-555-0142 x11', {phone: '202-555-0142', phoneExtension: '11'}],
  ['0351 555012', {phone: '+49 351 555012', phoneExtension: '11'}],
  ['probe 0351', {phone: '+49 351 555012'}],
  ['budget', {notes: [{text: 'The budget is approved'}]}],
  ['quote', {nextStep: 'Send a quote'}],
  ['drives', {answers: [createAnswerPayload(product, [option])]}],
  ['retrofit', {answers: [createAnswerPayload(plan, 'A retrofit in May')]}],
])('finds %j in %j', (query, fields) => {
  expect(getRank(query, fields)).not.toBeNull();
});

test.each([
  ['probe sam', {firstName: 'Alex'}],
  ['.*', {}],
  ['0351 555013', {phone: '+49 351 555012'}],
  ['+49 351 555013', {phone: '0351 555012'}],
  ['plans', {answers: [createAnswerPayload(plan, 'A retrofit')]}],
])('does not find %j in %j', (query, fields) => {
  expect(getRank(query, fields)).toBeNull();
});

test('finds an option by its corrected label', () => {
  const answers = [createAnswerPayload(product, [{...option, label: 'Drvies'}])];

  expect(getRank('drives', {answers})).not.toBeNull();
});

test('does not find a withdrawn answer', () => {
  const dependent = {...plan, condition: {questionId: product.id, values: [option.id]}};
  const answers = [createAnswerPayload(dependent, 'A retrofit')];

  expect(getRank('retrofit', {answers}, [product, dependent])).toBeNull();
});

test.each([
  ['berg', {lastName: 'Bergmann'}, {street: 'Bergstraße 4'}],
  ['deutsch', {company: 'Deutsche Pumpen'}, {country: 'Deutschland'}],
])('ranks %j in %j before %j', (query, nameFields, detailFields) => {
  expect(getRank(query, nameFields)).toBeLessThan(getRank(query, detailFields));
});

describe('findMatchedDetail', () => {
  const findDetail = (query, fields) =>
    createLeadSearch(query).findMatchedDetail(buildLead(fields), questions);

  test('returns null when the name matches', () => {
    expect(findDetail('berg', {lastName: 'Bergmann', street: 'Bergstraße 4'})).toBeNull();
  });

  test('returns the field of the word that the name lacks', () => {
    expect(findDetail('probe berg', {street: 'Bergstraße 4'})).toEqual({
      field: 'street',
      text: 'Bergstraße 4',
    });
  });

  test('returns a number as it is stored', () => {
    expect(findDetail('0351 555012', {phone: '+49 351 555012'}).text).toBe('+49 351 555012');
  });

  test('starts a note one word before the match', () => {
    const notes = [{text: 'She says that\nthe budget is approved'}];

    expect(findDetail('budget', {notes}).text).toBe('… the budget is approved');
  });

  test('names the question of an answer', () => {
    const answers = [createAnswerPayload(product, [option])];

    expect(findDetail('drives', {answers}).questionText).toBe('Products');
  });
});

test('matches any folded text', () => {
  expect(createSearchMatcher('mueller jo')(foldSearchText('Jörg Müller'))).toBe(true);
});
