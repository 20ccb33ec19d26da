import {randomUUID} from 'node:crypto';
import {listEarlierValues} from '../earlierValues.js';
import {buildLead, COLLEAGUE, commitUpdate, OWNER, TIMESTAMP} from '../testing/factories.js';
import {
  addNote,
  ANSWER,
  commit,
  edit,
  listTexts,
  MAIL,
  restoreServer,
  SIGNATURE,
} from '../testing/recovery.js';

describe('a member who is no admin', () => {
  const backup = addNote(buildLead({title: 'Buyer'}), 'Old');
  const {id: noteId} = backup.notes[0];

  test("cannot return another member's lead", () => {
    const server = restoreServer(null);
    expect([server.receiveCopy(backup, COLLEAGUE), server.lead]).toEqual([false, null]);
  });

  test.each([
    ['edit', lead => edit(lead, {title: 'CEO'})],
    ['note', lead => addNote(lead, 'New')],
    ['answer', lead => commit(lead, 'answer.set', ANSWER)],
    ['mail', lead => commit(lead, 'mail.send', MAIL)],
    ['note deletion', lead => commit(lead, 'note.delete', {noteId})],
    ['lead deletion', lead => commit(lead, 'lead.delete')],
    ['ownership', lead => ({...commit(lead, 'lead.delete'), ownerId: COLLEAGUE.memberId})],
  ])("cannot return the owner's %s", (_name, changeLead) => {
    const server = restoreServer(backup);
    expect([server.receiveCopy(changeLead(backup), COLLEAGUE), server.lead]).toEqual([
      false,
      backup,
    ]);
  });

  test('returns the value that their own edit displaced', () => {
    const server = restoreServer(edit(backup, {title: 'CTO'}));
    server.receiveCopy(commitUpdate(server.lead, {title: 'CEO'}, COLLEAGUE), COLLEAGUE);
    expect(listEarlierValues(server.lead)).toMatchObject([{value: 'CTO'}]);
  });

  test("cannot make others' work look outdated with a high version", () => {
    const server = restoreServer(backup);
    server.receiveCopy({...backup, version: 1000}, COLLEAGUE);
    server.receiveCopy(addNote(backup, 'Lost'));
    expect(listTexts(server.lead)).toEqual(['Old', 'Lost']);
  });
});

test('does not change a signature', () => {
  const backup = commit(buildLead(), 'attachment.add', {attachmentId: randomUUID(), ...SIGNATURE});
  const attachments = [{...backup.attachments[0], consentTextSnapshot: 'Anything goes.'}];
  const server = restoreServer(backup);
  server.receiveCopy({...backup, attachments, version: 9});
  expect(server.lead.attachments).toEqual(backup.attachments);
});

const EARLIER_VALUE = {id: 'a', reason: 'merge', memberId: null, createdAt: TIMESTAMP};

test.each([
  ['address', {email: 'no address'}],
  ['note', {notes: [{id: randomUUID(), text: 'x'.repeat(5001), authorId: OWNER.memberId}]}],
  ['rating', {ratings: [{criterionId: randomUUID(), criterionName: '', stars: 3}]}],
  ['earlier field', {earlierValues: [{...EARLIER_VALUE, field: 'ownerId', value: randomUUID()}]}],
  ['earlier follow-up', {earlierValues: [{...EARLIER_VALUE, field: 'followUp', value: {id: 1}}]}],
])('does not take an invalid %s', (_name, values) => {
  const backup = buildLead();
  const server = restoreServer(backup);
  expect([server.receiveCopy({...backup, ...values, version: 2}), server.lead]).toEqual([
    false,
    backup,
  ]);
});
