import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {buildOperation} from '../testing/factories.js';
import {OperationError} from './OperationError.js';
import {OPERATION_NAMES, validateOperation} from './validateOperation.js';

function getValidationError(operation) {
  try {
    validateOperation(operation);
    return null;
  } catch (error) {
    return error;
  }
}

test('accepts a note of 5,000 characters that include emoji', () => {
  const operation = buildOperation('note.add', {noteId: randomUUID(), text: '👍'.repeat(5000)});
  expect(getValidationError(operation)).toBeNull();
});

test.each([
  ['note.add', {noteId: randomUUID(), text: 'x'.repeat(5001)}, 'text', 'TOO_LONG'],
  ['note.add', {noteId: randomUUID(), text: '  '}, 'text', 'REQUIRED'],
  ['lead.update', {fields: {email: 'alex@'}}, 'email', 'INVALID_EMAIL'],
  ['lead.update', {fields: {ownerId: randomUUID()}}, 'ownerId', 'VALIDATION_FAILED'],
  ['lead.update', {fields: {dueDate: '2027-02-30'}}, 'dueDate', 'VALIDATION_FAILED'],
  [
    'rating.set',
    {criterionId: randomUUID(), criterionName: 'A', stars: 6},
    'stars',
    'VALIDATION_FAILED',
  ],
  ['constructor', {}, 'op', 'UNKNOWN_OPERATION'],
])('refuses an invalid %s, case %#', (op, payload, field, code) => {
  expect(getValidationError(buildOperation(op, payload))).toMatchObject({field, code});
});

test('throws nothing but an OperationError for any payload', () => {
  const keys = fc.constantFrom('fields', 'text', 'kind', 'value', 'questionType', 'materialIds');
  const ids = {eventId: randomUUID(), noteId: randomUUID(), attachmentId: randomUUID()};
  fc.assert(
    fc.property(
      fc.constantFrom(...OPERATION_NAMES),
      fc.dictionary(keys, fc.jsonValue()),
      (op, payload) => {
        const error = getValidationError(buildOperation(op, {...ids, ...payload}));
        expect(error === null || error instanceof OperationError).toBe(true);
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});
