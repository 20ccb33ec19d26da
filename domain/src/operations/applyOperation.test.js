import {randomUUID} from 'node:crypto';
import {createTombstone} from '../lead.js';
import {
  ADMIN,
  buildLead,
  buildOperation,
  COLLEAGUE,
  commitUpdate,
  OWNER,
  TIMESTAMP,
} from '../testing/factories.js';
import {applyOperation} from './applyOperation.js';

const SIGNATURE = {
  attachmentId: randomUUID(),
  kind: 'signature',
  signerName: 'Alex Probe',
  consentTextSnapshot: 'I agree.',
};
const MAIL = {mailId: randomUUID(), materialIds: [], subject: 'Hello', body: 'Thank you'};

function buildCreation(payload, overrides) {
  return buildOperation('lead.create', {eventId: randomUUID(), fields: {}, ...payload}, overrides);
}

function expectRefusal(lead, operation, context, code) {
  expect(() => applyOperation(lead, operation, context)).toThrow(expect.objectContaining({code}));
}

test('creates a lead with normalized fields for the acting member', () => {
  const operation = buildCreation({fields: {company: ' Probe AG ', website: 'probe.example'}});
  expect(applyOperation(null, operation, OWNER)).toMatchObject({
    ownerId: OWNER.memberId,
    company: 'Probe AG',
    website: 'https://probe.example',
  });
});

test('refuses a lead without last name, company and card', () => {
  expectRefusal(null, buildCreation({fields: {firstName: 'Alex'}}), OWNER, 'NAME_REQUIRED');
});

test('creates a nameless scan with pending recognition', () => {
  const operation = buildCreation({cardImageId: randomUUID()});
  expect(applyOperation(null, operation, OWNER).ocrStatus).toBe('pending');
});

test.each([
  ['2027-04-20T07:00:00.000Z', '2027-04-20T07:00:00.000Z'],
  ['2027-04-21T10:00:00.000Z', TIMESTAMP],
])('dates a lead from device time %s at %s', (createdAt, expected) => {
  const operation = buildCreation({fields: {company: 'Probe AG'}}, {createdAt});
  expect(applyOperation(null, operation, OWNER).createdAt).toBe(expected);
});

test.each([
  ['note.add', {noteId: randomUUID(), text: 'Wants a quote'}],
  ['attachment.add', SIGNATURE],
  ['mail.send', MAIL],
  ['cardImage.set', {cardImageId: randomUUID()}],
  ['cardImage.add', {cardImageId: randomUUID()}],
  ['consent.withdraw', {withdrawalId: randomUUID(), purposeIds: null, signatureIds: []}],
  ['duplicate.dismiss', {otherLeadId: randomUUID()}],
  ['lead.delete', {}],
])('changes nothing when %s is applied again', (op, payload) => {
  const operation = buildOperation(op, payload);
  const lead = applyOperation(buildLead(), operation, OWNER);
  expect(applyOperation(lead, operation, OWNER)).toBe(lead);
});

test.each(['lead.delete', 'lead.restore', 'lead.discard'])('refuses %s by a colleague', op => {
  expectRefusal(buildLead(), buildOperation(op), COLLEAGUE, 'FORBIDDEN');
});

test('lets an admin delete a colleague’s lead', () => {
  expect(applyOperation(buildLead(), buildOperation('lead.delete'), ADMIN).deleted).toBe(true);
});

test('applies a late edit to a deleted lead, which stays deleted', () => {
  const lead = commitUpdate(buildLead({deleted: true}), {city: 'Köln'});
  expect(lead).toMatchObject({city: 'Köln', deleted: true});
});

test('does not queue mail for a deleted lead', () => {
  const lead = applyOperation(buildLead({deleted: true}), buildOperation('mail.send', MAIL), OWNER);
  expect(lead.sentMails).toMatchObject([{status: 'failed', error: 'LEAD_DELETED'}]);
});

test('orders notes by the time they were written', () => {
  const buildNote = (text, createdAt) =>
    buildOperation('note.add', {noteId: randomUUID(), text}, {createdAt});
  const emptyLead = buildLead({createdAt: '2027-04-20T08:00:00.000Z'});
  const lead = applyOperation(emptyLead, buildNote('Second', TIMESTAMP), OWNER);
  const offlineNote = buildNote('First', '2027-04-20T09:00:00.000Z');
  expect(applyOperation(lead, offlineNote, COLLEAGUE).notes).toMatchObject([
    {text: 'First'},
    {text: 'Second'},
  ]);
});

test('refuses an operation on an erased lead', () => {
  expectRefusal(createTombstone(buildLead()), buildOperation('lead.restore'), ADMIN, 'LEAD_ERASED');
});

test('refuses to change a signature’s consent text', () => {
  const lead = applyOperation(buildLead(), buildOperation('attachment.add', SIGNATURE), OWNER);
  const edit = buildOperation('attachment.add', {...SIGNATURE, consentTextSnapshot: 'Anything.'});
  expectRefusal(lead, edit, ADMIN, 'ATTACHMENT_IMMUTABLE');
});

test('refuses to delete a colleague’s note', () => {
  const noteId = randomUUID();
  const lead = applyOperation(
    buildLead(),
    buildOperation('note.add', {noteId, text: 'A'}),
    COLLEAGUE,
  );
  expectRefusal(lead, buildOperation('note.delete', {noteId}), OWNER, 'FORBIDDEN');
});

test('dates a signature from a slow clock no earlier than its lead', () => {
  const operation = buildOperation('attachment.add', SIGNATURE, {
    createdAt: '2027-04-19T10:00:00.000Z',
  });

  expect(applyOperation(buildLead(), operation, OWNER).attachments[0].signedAt).toBe(TIMESTAMP);
});
