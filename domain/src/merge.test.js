import {randomUUID} from 'node:crypto';
import {chooseMergeRoles, getDifferingFields, mergeLeads, redirectOperation} from './merge.js';
import {
  ADMIN,
  COLLEAGUE,
  buildLead,
  buildOperation,
  commitOperation,
  OWNER,
  TIMESTAMP,
} from './testing/factories.js';

function mergeFields(survivorFields, sourceFields, pickedFields = []) {
  return mergeLeads(buildLead(survivorFields), buildLead(sourceFields), pickedFields, OWNER);
}

test('asks only about fields that both leads fill differently', () => {
  const survivor = buildLead({title: 'Buyer', city: 'Köln'});
  const source = buildLead({title: 'CTO', phone: '030 000'});
  expect(getDifferingFields(survivor, source)).toEqual(['title']);
});

test('fills an empty field from the source', () => {
  expect(mergeFields({}, {phone: '030 000'}).phone).toBe('030 000');
});

test('takes a picked value from the source', () => {
  expect(mergeFields({title: 'Buyer'}, {title: 'CTO'}, ['title']).title).toBe('CTO');
});

test('puts the value that was not picked in a note', () => {
  expect(mergeFields({title: 'Buyer'}, {title: 'CTO'}).notes).toMatchObject([
    {kind: 'merge', discardedValues: [{field: 'title', value: 'CTO'}]},
  ]);
});

test.each(['notes', 'attachments', 'sentMails'])('keeps the %s of both leads', property => {
  const records = [randomUUID(), randomUUID()].map(id => ({id, createdAt: TIMESTAMP}));
  const lead = mergeFields({[property]: [records[0]]}, {[property]: [records[1]]});
  expect(lead[property]).toEqual(expect.arrayContaining(records));
});

test('keeps an answer that only the source has', () => {
  const answers = [{questionId: randomUUID(), value: false}];
  expect(mergeFields({}, {answers}).answers).toEqual(answers);
});

test('keeps the second card as a photo', () => {
  const cardImageId = randomUUID();
  const lead = mergeFields({cardImageId: randomUUID()}, {cardImageId});
  expect(lead.attachments).toMatchObject([{id: cardImageId, kind: 'photo'}]);
});

test('keeps a follow-up open when one of the two was open', () => {
  const lead = mergeFields({nextStep: 'Call', isFollowUpDone: true}, {nextStep: 'Quote'});
  expect(lead.isFollowUpDone).toBe(false);
});

test('preserves the value that a late edit of the source overwrites', () => {
  const survivor = mergeFields({title: 'Buyer'}, {});
  const lateEdit = buildOperation('lead.update', {fields: {title: 'CTO'}}, {version: 9});
  const lead = commitOperation(survivor, redirectOperation(lateEdit, survivor.id));
  expect(lead.notes).toMatchObject([{conflict: {losingValue: 'Buyer', winningValue: 'CTO'}}]);
});

test.each(['lead.delete', 'lead.discard'])('does not pass a late %s to the survivor', op => {
  expect(redirectOperation(buildOperation(op), randomUUID())).toBeNull();
});

test.each([
  ['an admin', ADMIN, 'Earlier'],
  ['the later lead’s owner', COLLEAGUE, 'Earlier'],
  ['the earlier lead’s owner', OWNER, 'Later'],
  ['anybody else', {memberId: randomUUID(), isAdmin: false}, undefined],
])('chooses the survivor for %s', (name, actor, expectedName) => {
  const earlier = buildLead({lastName: 'Earlier', createdAt: '2027-04-19T08:00:00.000Z'});
  const later = buildLead({lastName: 'Later', ownerId: COLLEAGUE.memberId});
  expect(chooseMergeRoles(later, earlier, actor)?.survivor.lastName).toBe(expectedName);
});
