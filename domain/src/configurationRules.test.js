import {listCriteriaErrors, listEventErrors, listGuideErrors} from './configurationRules.js';

const EVENT = {name: 'Expo', startDate: '2027-04-19', endDate: '2027-04-19'};
const OPTION = {id: 'press', label: 'Press'};
const SOURCE = {id: 'role', text: 'Role?', type: 'single', options: [OPTION], condition: null};

function buildDependent(condition) {
  return {id: 'medium', text: 'Medium?', type: 'text', options: [], condition};
}

test.each(['2027-04-19', '2028-04-18'])('accepts an event that ends on %s', endDate => {
  expect(listEventErrors({...EVENT, endDate})).toEqual([]);
});

test.each([
  [{name: ''}, 'name', 'REQUIRED'],
  [{startDate: '0027-04-19', endDate: '0027-04-19'}, 'startDate', 'INVALID_DATE'],
  [{endDate: '2027-04-18'}, 'endDate', 'END_BEFORE_START'],
  [{endDate: '2028-04-19'}, 'endDate', 'EVENT_TOO_LONG'],
])('rejects an event with %j', (overrides, field, code) => {
  expect(listEventErrors({...EVENT, ...overrides})).toContainEqual({field, code});
});

test('accepts a condition on an option of an earlier question', () => {
  const dependent = buildDependent({questionId: 'role', values: ['press']});
  expect(listGuideErrors([SOURCE, dependent])).toEqual([]);
});

test.each([
  ['questions', 'DUPLICATE_ID', [SOURCE, SOURCE]],
  ['questions.0.options', 'OPTION_REQUIRED', [{...SOURCE, options: []}]],
  [
    'questions.0.options.1.label',
    'DUPLICATE_OPTION',
    [{...SOURCE, options: [OPTION, {...OPTION, id: 'other'}]}],
  ],
  [
    'questions.1.condition',
    'CONDITION_VALUE_REQUIRED',
    [SOURCE, buildDependent({questionId: 'role', values: []})],
  ],
  [
    'questions.0.condition',
    'INVALID_CONDITION',
    [buildDependent({questionId: 'role', values: ['press']}), SOURCE],
  ],
])('reports %s as %s', (field, code, questions) => {
  expect(listGuideErrors(questions)).toEqual([{field, code}]);
});

test('rejects a second criterion with the same name in any case', () => {
  const criteria = ['Budget', 'budget'].map(name => ({id: name, name, weight: 1}));
  expect(listCriteriaErrors(criteria)).toEqual([
    {field: 'criteria.1.name', code: 'DUPLICATE_CRITERION'},
  ]);
});
