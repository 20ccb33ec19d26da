import {randomUUID} from 'node:crypto';
import {compactLead, expandLead} from './compactLead.js';
import {createTombstone} from './lead.js';
import {applyOperation} from './operations/applyOperation.js';
import {buildLead, buildOperation, COLLEAGUE, OWNER} from './testing/factories.js';

const QUESTION = {questionId: randomUUID(), questionText: 'Budget?', questionType: 'yesno'};
const CRITERION = {criterionId: randomUUID(), criterionName: 'Fit'};
const CONVERSATION = [
  ['answer.set', {...QUESTION, value: false}, COLLEAGUE],
  ['rating.set', {...CRITERION, stars: 4}, OWNER],
  ['note.add', {noteId: randomUUID(), text: 'Asks for a quote'}, COLLEAGUE],
  ['attachment.add', {attachmentId: randomUUID(), kind: 'photo'}, OWNER],
  ['lead.update', {fields: {city: 'Bonn', title: ''}}, COLLEAGUE],
];

function buildWorkedLead(changes = CONVERSATION) {
  return changes.reduce(
    (lead, [op, payload, context]) => applyOperation(lead, buildOperation(op, payload), context),
    buildLead({assigneeId: COLLEAGUE.memberId}),
  );
}

test.each([
  ['a new lead', buildLead()],
  ['a lead that the server has not stored', buildLead({version: 0})],
  ['a worked lead', buildWorkedLead()],
  [
    'the write that removed an answer',
    buildWorkedLead([...CONVERSATION, ['answer.set', {...QUESTION, value: null}, OWNER]]),
  ],
  [
    'a conflict',
    buildWorkedLead([...CONVERSATION, ['answer.set', {...QUESTION, value: true}, OWNER]]),
  ],
  [
    'a write without a device',
    buildLead({fieldWrites: {city: {version: 2, deviceId: null, memberId: OWNER.memberId}}}),
  ],
  ['a tombstone', createTombstone(buildLead())],
])('restores %s from the JSON of its compact form', (_description, lead) => {
  const json = JSON.stringify(compactLead(lead));

  expect(expandLead(JSON.parse(json))).toEqual(lead);
});

test('omits empty values', () => {
  const lead = buildLead();

  expect(compactLead(lead)).toEqual({
    id: lead.id,
    eventId: lead.eventId,
    memberIds: [OWNER.memberId],
    ownerId: 0,
    lastName: 'Probe',
    createdAt: lead.createdAt,
    updatedAt: lead.updatedAt,
    version: 1,
  });
});

test('holds each UUID of a worked lead once', () => {
  const uuids = JSON.stringify(compactLead(buildWorkedLead())).match(/[0-9a-f-]{36}/g);

  expect(uuids).toEqual([...new Set(uuids)]);
});
