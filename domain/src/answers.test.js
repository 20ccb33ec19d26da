import {randomUUID} from 'node:crypto';
import {createAnswerPayload} from './answers.js';
import {getAnswerField, isSameFieldValue} from './leadFields.js';
import {validateOperation} from './operations/validateOperation.js';
import {buildLead, buildOperation, commitOperation} from './testing/factories.js';

const QUESTION = {id: randomUUID(), text: 'Role?', type: 'single', condition: null};

function buildAnswerOperation(type, overrides) {
  return buildOperation('answer.set', {
    ...createAnswerPayload({...QUESTION, type}, null),
    ...overrides,
  });
}

test('records the ids of the selected options beside their labels', () => {
  const payload = createAnswerPayload(QUESTION, [{id: 'a1', label: 'Prospect'}]);
  expect(payload).toMatchObject({value: 'Prospect', optionIds: ['a1']});
});

test('omits option ids that equal their labels', () => {
  const payload = createAnswerPayload(QUESTION, [{id: 'Prospect', label: 'Prospect'}]);
  expect(payload).not.toHaveProperty('optionIds');
});

test.each([
  ['one option before and after a correction', {id: 'Prospekt', label: 'Prospect'}, true],
  ['two options', {id: 'a1', label: 'Press'}, false],
])('compares the answers that select %s', (_, option, expectedResult) => {
  const first = createAnswerPayload(QUESTION, [{id: 'Prospekt', label: 'Prospekt'}]);
  const second = createAnswerPayload(QUESTION, [option]);
  expect(isSameFieldValue(getAnswerField(QUESTION.id), first, second)).toBe(expectedResult);
});

test.each([
  ['text', 'Fast\u0000 service', 'Fast service'],
  ['single', 'Pum\u0000ps', 'Pumps'],
  ['multi', ['Pum\u0000ps'], ['Pumps']],
])('removes NUL from a %s answer', (type, value, expectedValue) => {
  const {answers} = commitOperation(buildLead(), buildAnswerOperation(type, {value}));
  expect(answers[0].value).toEqual(expectedValue);
});

test("removes NUL from a signer's name", () => {
  const operation = buildOperation('attachment.add', {
    attachmentId: randomUUID(),
    kind: 'signature',
    signerName: 'Alex\u0000 Probe',
    consentTextSnapshot: 'I agree.',
  });
  expect(commitOperation(buildLead(), operation).attachments[0].signerName).toBe('Alex Probe');
});

test.each([
  ['value', 'text', {value: '\u0000'}],
  ['optionIds', 'multi', {value: ['Pumps', 'Valves'], optionIds: ['a1']}],
  ['optionIds', 'text', {value: 'Pumps', optionIds: ['a1']}],
  ['condition', 'yesno', {value: true, condition: null}],
  ['condition', 'yesno', {value: true, condition: {questionId: QUESTION.id, values: [{}]}}],
])('rejects the %s of a %s answer with %j', (field, type, overrides) => {
  expect(() => validateOperation(buildAnswerOperation(type, overrides))).toThrow(
    expect.objectContaining({field}),
  );
});
