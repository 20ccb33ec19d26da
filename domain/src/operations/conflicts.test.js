import {randomUUID} from 'node:crypto';
import {getUnresolvedConflicts, listEarlierValues} from '../earlierValues.js';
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

/** Returns the choice of a user who sees `lead` and its first earlier value. */
function buildResolution(lead, resolution) {
  const payload = {earlierValueId: listEarlierValues(lead)[0].id, resolution};
  return buildOperation('earlierValue.resolve', payload, {version: lead.version});
}

function commitResolution(lead, resolution) {
  return commitOperation(lead, buildResolution(lead, resolution));
}

test('lets the last write win and keeps the losing value as a conflict', () => {
  expect(buildConflictedLead()).toMatchObject({
    title: 'CTO',
    earlierValues: [{value: 'Buyer', reason: 'conflict', memberId: OWNER.memberId, isOpen: true}],
  });
});

test.each([
  ['an empty field', {city: 'Köln'}, COLLEAGUE, 1],
  ['the same value', {title: 'Buyer'}, COLLEAGUE, 1],
  ['a value that the writer had seen', {title: 'CTO'}, COLLEAGUE, 2],
  ['the device’s own earlier write', {title: 'CTO'}, OWNER, 1],
])('keeps no history when writing over %s', (name, fields, context, version) => {
  expect(commitUpdate(buildEditedLead(), fields, context, version).earlierValues).toEqual([]);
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
  const lead = commitResolution(buildConflictedLead(), 'keep');
  expect([lead.title, getUnresolvedConflicts(lead)]).toEqual(['CTO', []]);
});

test('clears the conflict when the losing value is typed again', () => {
  const lead = commitUpdate(buildConflictedLead(), {title: 'Buyer'}, COLLEAGUE);
  expect(getUnresolvedConflicts(commitUpdate(lead, {title: 'CEO'}, COLLEAGUE))).toEqual([]);
});

describe('a restore', () => {
  test('makes the losing value current', () => {
    expect(commitResolution(buildConflictedLead(), 'restore').title).toBe('Buyer');
  });

  test('keeps the value that the winner has corrected since the conflict', () => {
    const correctedLead = commitUpdate(buildConflictedLead(), {title: 'CEO'}, COLLEAGUE);
    expect(listEarlierValues(commitResolution(correctedLead, 'restore'))).toMatchObject([
      {value: 'CEO', reason: 'restore', isOpen: false},
    ]);
  });

  test('can be undone by another restore', () => {
    const restoredLead = commitResolution(buildConflictedLead(), 'restore');
    expect(commitResolution(restoredLead, 'restore').title).toBe('CTO');
  });

  test('lists each value once after restoring back and forth', () => {
    const lead = ['restore', 'restore', 'restore'].reduce(commitResolution, buildConflictedLead());
    expect(listEarlierValues(lead)).toMatchObject([{value: 'CTO'}]);
  });

  test('conflicts with a correction that the member had not seen', () => {
    const lead = buildConflictedLead();
    const correctedLead = commitUpdate(lead, {title: 'CEO'}, COLLEAGUE);
    const restoredLead = commitOperation(correctedLead, buildResolution(lead, 'restore'));
    expect(getUnresolvedConflicts(restoredLead)).toMatchObject([{value: 'CEO'}]);
  });

  test('holds when a second device restores the same value', () => {
    const lead = buildConflictedLead();
    const restoredLead = commitResolution(lead, 'restore');
    const secondRestore = buildResolution(lead, 'restore');
    expect(commitOperation(restoredLead, secondRestore, COLLEAGUE).title).toBe('Buyer');
  });

  test('of a record that only the device predicted keeps the current value restorable', () => {
    const payload = {earlierValueId: `${randomUUID()}:title`, resolution: 'restore'};
    const lead = commitOperation(
      buildEditedLead(),
      buildOperation('earlierValue.resolve', payload),
    );
    expect(listEarlierValues(commitUpdate(lead, {title: 'CEO'}))).toMatchObject([{value: 'Buyer'}]);
  });

  test('does not write a record that holds another value than the one shown', () => {
    const lead = buildConflictedLead();
    const restore = buildResolution(lead, 'restore');
    restore.payload.shownValue = 'Intern';
    expect(commitOperation(lead, restore).title).toBe(lead.title);
  });

  test('finds the shown value under another id', () => {
    const earlierValueId = `${randomUUID()}:title`;
    const payload = {earlierValueId, shownValue: 'Buyer', resolution: 'restore'};
    const restore = buildOperation('earlierValue.resolve', payload);
    expect(commitOperation(buildConflictedLead(), restore).title).toBe('Buyer');
  });

  test.each(['unknown', 'id:notes', 'id:notes.0'])('of the id "%s" changes nothing', id => {
    const payload = {earlierValueId: id, resolution: 'restore'};
    const lead = commitOperation(buildLead(), buildOperation('earlierValue.resolve', payload));
    expect(lead.earlierValues).toEqual([]);
  });

  test('wins when it arrives after another member chose to keep', () => {
    const lead = buildConflictedLead();
    const retainedLead = commitOperation(lead, buildResolution(lead, 'keep'), COLLEAGUE);
    expect(commitOperation(retainedLead, buildResolution(lead, 'restore')).title).toBe('Buyer');
  });

  test('conflicts with a choice to keep that arrives after it', () => {
    const lead = buildConflictedLead();
    const restoredLead = commitResolution(lead, 'restore');
    const finalLead = commitOperation(restoredLead, buildResolution(lead, 'keep'), COLLEAGUE);
    expect(getUnresolvedConflicts(finalLead)).toMatchObject([{value: 'CTO'}]);
  });
});

describe('a follow-up', () => {
  const CALL = {nextStep: 'Call', assigneeId: null, dueDate: '2027-04-22', isFollowUpDone: false};
  const QUOTE = {...CALL, nextStep: 'Send a quote'};

  test('conflicts as one unit when it is completed and changed at the same time', () => {
    const changedLead = commitUpdate(buildLead(CALL), QUOTE, COLLEAGUE);
    expect(commitUpdate(changedLead, {...CALL, isFollowUpDone: true})).toMatchObject({
      nextStep: 'Call',
      isFollowUpDone: true,
      earlierValues: [{field: 'followUp', value: QUOTE, isOpen: true}],
    });
  });

  test('is restored as one unit', () => {
    const changedLead = commitUpdate(buildLead(CALL), QUOTE, COLLEAGUE);
    const lead = commitUpdate(changedLead, {...CALL, isFollowUpDone: true});
    expect(commitResolution(lead, 'restore')).toMatchObject(QUOTE);
  });

  test.each([{dueDate: '2027-04-29'}, {assigneeId: COLLEAGUE.memberId}])(
    'reopens after the change %j',
    fields => {
      const lead = commitUpdate(buildLead({...CALL, isFollowUpDone: true}), fields);
      expect(lead.isFollowUpDone).toBe(false);
    },
  );
});
