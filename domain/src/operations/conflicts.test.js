import {randomUUID} from 'node:crypto';
import {getUnresolvedConflicts} from '../lead.js';
import {
  buildLead,
  buildOperation,
  COLLEAGUE,
  commitOperation,
  commitUpdate,
  OWNER,
} from '../testing/factories.js';
import {getConflictValues} from './conflicts.js';

/** The owner set the title to `Buyer` in version 2. */
function buildEditedLead() {
  return commitUpdate(buildLead(), {title: 'Buyer'}, OWNER);
}

function buildConflictedLead() {
  return commitUpdate(buildEditedLead(), {title: 'CTO'}, COLLEAGUE);
}

function resolveConflict(lead, resolution) {
  const payload = {noteId: lead.notes[0].id, resolution};
  return commitOperation(
    lead,
    buildOperation('conflict.resolve', payload, {version: lead.version}),
  );
}

test('lets the last write win and puts the losing value in a note', () => {
  expect(buildConflictedLead()).toMatchObject({
    title: 'CTO',
    notes: [{kind: 'conflict', authorId: OWNER.memberId, conflict: {losingValue: 'Buyer'}}],
  });
});

test.each([
  ['another field', {city: 'Köln'}, COLLEAGUE, 1],
  ['the same value', {title: 'Buyer'}, COLLEAGUE, 1],
  ['a value that the writer had seen', {title: 'CTO'}, COLLEAGUE, 2],
  ['the device’s own earlier write', {title: 'CTO'}, OWNER, 1],
])('sees no conflict with %s', (name, fields, context, version) => {
  expect(commitUpdate(buildEditedLead(), fields, context, version).notes).toEqual([]);
});

test('treats an answer as a field', () => {
  const question = {questionId: randomUUID(), questionText: 'Budget?', questionType: 'yesno'};
  const answered = commitOperation(
    buildLead(),
    buildOperation('answer.set', {...question, value: true}),
  );
  const operation = buildOperation('answer.set', {...question, value: false});
  expect(getConflictValues(commitOperation(answered, operation, COLLEAGUE), operation)).toEqual({
    [`answers.${question.questionId}`]: true,
  });
});

test('clears the conflict when the new value is kept', () => {
  const lead = resolveConflict(buildConflictedLead(), 'keep');
  expect([lead.title, getUnresolvedConflicts(lead)]).toEqual(['CTO', []]);
});

test('restores the losing value and keeps the other one in the note', () => {
  expect(resolveConflict(buildConflictedLead(), 'restore')).toMatchObject({
    title: 'Buyer',
    notes: [{conflict: {losingValue: 'CTO', isResolved: true}}],
  });
});
