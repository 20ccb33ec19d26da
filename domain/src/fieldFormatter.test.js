import {createFieldFormatter} from './fieldFormatter.js';

const {formatFieldValue, getFieldLabel} = createFieldFormatter({
  emptyValue: 'Empty',
  yes: 'Yes',
  no: 'No',
  done: 'Done',
  listSeparator: ' / ',
  formatDay: day => `Day ${day}`,
  formatStars: starCount => `${starCount} stars`,
  getChoiceLabel: (field, code) => `${field} ${code}`,
  getMemberName: memberId => `Member ${memberId}`,
  getPropertyLabel: property => `Label of ${property}`,
});

test.each([
  ['company', 'Drivaro', 'Drivaro'],
  ['company', '', 'Empty'],
  ['salutation', 'ms', 'salutation ms'],
  ['favorite', true, 'Yes'],
  ['assigneeId', 'm1', 'Member m1'],
  ['assigneeId', null, 'Empty'],
  ['dueDate', '2027-04-01', 'Day 2027-04-01'],
  ['followUp', {nextStep: 'Call', dueDate: '2027-04-01'}, 'Call · Day 2027-04-01'],
  ['followUp', {assigneeId: 'm1', isFollowUpDone: true}, 'Member m1 · Done'],
  ['answers.q1', {value: false}, 'No'],
  ['answers.q1', {value: 4}, '4'],
  ['answers.q1', {value: ['Pumps', 'Valves']}, 'Pumps / Valves'],
  ['answers.q1', null, 'Empty'],
  ['ratings.c1', {stars: 4}, '4 stars'],
])('formats %s with the value %j as "%s"', (field, fieldValue, expectedText) => {
  expect(formatFieldValue(field, fieldValue)).toBe(expectedText);
});

test.each([
  ['email', ['anna@example.com'], 'Label of email'],
  ['answers.q1', [{questionText: 'Budget?'}], 'Budget?'],
  ['ratings.c1', [{criterionName: 'Fit'}], 'Fit'],
  ['answers.q1', [null, {questionText: 'Budget?'}], 'Budget?'],
])('labels %s with the values %j as "%s"', (field, fieldValues, expectedLabel) => {
  expect(getFieldLabel(field, ...fieldValues)).toBe(expectedLabel);
});
