import {randomUUID} from 'node:crypto';
import {listCardPhotos} from '../cardPhotos.js';
import {getUnresolvedConflicts, listEarlierValues} from '../earlierValues.js';
import {createLead, updateSentMail} from '../lead.js';
import {
  ADMIN,
  buildLead,
  buildOperation,
  buildScan,
  COLLEAGUE,
  commitMerge,
  commitOperation,
  commitRecognition,
  commitReview,
  commitUpdate,
  OWNER,
  TIMESTAMP,
} from '../testing/factories.js';
import {createBaseline, EMPTY_BASELINE, recoverLead, recoverMerge} from './recoverLead.js';

const hashText = text => text;
const ANSWER = {questionId: randomUUID(), questionText: 'Need?', questionType: 'text', value: 'A'};
const SIGNATURE = {kind: 'signature', signerName: 'Alex Probe', consentTextSnapshot: 'I agree.'};
const MAIL = {
  mailId: randomUUID(),
  templateId: randomUUID(),
  templateName: 'Thank you',
  materialIds: [],
  toEmail: 'alex@probe.example',
  subject: 'Thank you',
  body: 'Hello',
};

const commit = (lead, op, payload, context) =>
  commitOperation(lead, buildOperation(op, payload, {version: lead.version}), context);
const edit = (lead, fields, context) => commit(lead, 'lead.update', {fields}, context);
const addNote = (lead, text, context) =>
  commit(lead, 'note.add', {noteId: randomUUID(), text}, context);
const listTexts = lead => lead.notes.map(note => note.text);
const omitVersions = ({version, fieldWrites, ...lead}) => lead;

/** Returns a server that was restored to `backup`, which is null if it lacks the lead. */
function restoreServer(backup) {
  const server = {
    lead: backup,
    baseline: backup ? createBaseline(backup, hashText) : EMPTY_BASELINE,
    receiveCopy(copy, context = ADMIN) {
      const result = recoverLead(server.lead, copy, server.baseline, {...context, hashText});
      const {lead, baseline} = result;
      const isChanged = lead !== server.lead;
      Object.assign(server, {
        baseline,
        lead: isChanged ? {...lead, version: lead.version + 1} : lead,
      });
      return result.isComplete;
    },
  };
  return server;
}

function buildWorkedLead(scan) {
  let lead = commitRecognition(scan, {lastName: 'Probe', title: 'CEO', phone: '202-555-0142 x11'});
  lead = commitUpdate(edit(lead, {city: 'Köln'}, OWNER), {city: 'Bonn'}, COLLEAGUE);
  lead = edit(lead, {nextStep: 'Call', assigneeId: COLLEAGUE.memberId, favorite: true});
  lead = commit(addNote(lead, 'Quote', COLLEAGUE), 'answer.set', ANSWER, COLLEAGUE);
  lead = commit(lead, 'rating.set', {criterionId: randomUUID(), criterionName: 'Need', stars: 4});
  lead = commit(lead, 'cardImage.set', {cardImageId: randomUUID()}, COLLEAGUE);
  lead = commit(lead, 'attachment.add', {attachmentId: randomUUID(), ...SIGNATURE});
  lead = commit(lead, 'consent.withdraw', {
    withdrawalId: randomUUID(),
    purposeIds: null,
    signatureIds: [],
  });
  lead = commit(lead, 'duplicate.dismiss', {otherLeadId: randomUUID()});
  lead = updateSentMail(commit(lead, 'mail.send', MAIL), MAIL.mailId, {status: 'sent'});
  return commit({...lead, uploadedMediaIds: [scan.cardImageId]}, 'lead.delete');
}

describe.each([
  ['lacks', () => null],
  ['holds an early state of', scan => scan],
])('a backup that %s the lead', (_description, getBackup) => {
  const scan = buildScan();
  const copy = buildWorkedLead(scan);

  test('gets everything back', () => {
    const server = restoreServer(getBackup(scan));
    server.receiveCopy(copy);
    expect(omitVersions(server.lead)).toEqual(omitVersions(copy));
  });

  test.each([ADMIN, OWNER])('is not changed by a repeated copy (admin: $isAdmin)', context => {
    const server = restoreServer(getBackup(scan));
    server.receiveCopy(copy, context);
    const {lead} = server;
    server.receiveCopy(copy, context);
    expect(server.lead).toBe(lead);
  });

  test('gets everything back from the two contributors, without an admin', () => {
    const server = restoreServer(getBackup(scan));
    server.receiveCopy(copy, OWNER);
    expect([server.receiveCopy(copy, COLLEAGUE), server.receiveCopy(copy, OWNER)]).toEqual([
      true,
      true,
    ]);
  });
});

test('returns each list of a merged lead', () => {
  const lead = commitMerge(buildWorkedLead(buildScan()), buildLead({ownerId: ADMIN.memberId}));
  const lists = Object.keys(createLead({})).filter(name => Array.isArray(lead[name]));
  const server = restoreServer(null);
  server.receiveCopy(lead);
  expect(lists.map(name => server.lead[name].length)).toEqual(lists.map(name => lead[name].length));
});

describe('copies of different age', () => {
  const backup = buildLead({title: 'Buyer'});
  const olderCopy = addNote(edit(backup, {title: 'CTO'}), 'Typo');
  const {id: noteId} = olderCopy.notes[0];
  const newerCopy = commit(edit(olderCopy, {title: 'CEO'}), 'note.delete', {noteId});

  test.each([
    ['older first, from admins', [olderCopy, ADMIN], [newerCopy, ADMIN]],
    ['newer first, from admins', [newerCopy, ADMIN], [olderCopy, ADMIN]],
    ['newer first, from the owner', [newerCopy, OWNER], [olderCopy, ADMIN]],
  ])('end in the newer state: %s', (_order, ...deliveries) => {
    const server = restoreServer(backup);
    deliveries.forEach(([copy, context]) => server.receiveCopy(copy, context));
    expect(server.lead).toMatchObject({title: 'CEO', notes: [], earlierValues: []});
  });

  test('change nothing if they precede the backup', () => {
    const server = restoreServer(newerCopy);
    server.receiveCopy(olderCopy);
    expect(server.lead).toBe(newerCopy);
  });
});

describe('an edit on the restored server', () => {
  const LATER = '2027-04-21T10:00:00.000Z';

  function recoverAfterEdit(backup, changeCopy, changeServer) {
    const server = restoreServer(backup);
    server.lead = {...changeServer(backup), updatedAt: LATER};
    server.receiveCopy(changeCopy(backup));
    return server.lead;
  }

  test('stays, and conflicts with the lost edit of its field', () => {
    const lead = recoverAfterEdit(
      buildLead(),
      copy => edit(copy, {title: 'CTO'}),
      stored => edit(stored, {title: 'CEO'}, COLLEAGUE),
    );
    expect([lead.title, getUnresolvedConflicts(lead)]).toMatchObject([
      'CEO',
      [{value: 'CTO', memberId: OWNER.memberId}],
    ]);
  });

  test('does not conflict with a field that the copy left alone', () => {
    const lead = recoverAfterEdit(
      buildLead({title: 'Buyer'}),
      copy => edit(copy, {city: 'Köln'}),
      stored => edit(stored, {title: 'CEO'}),
    );
    expect(lead).toMatchObject({title: 'CEO', city: 'Köln', earlierValues: []});
  });

  test('keeps its note deleted', () => {
    const lead = recoverAfterEdit(
      addNote(buildLead(), 'Old'),
      copy => addNote(copy, 'Lost'),
      stored => commit(stored, 'note.delete', {noteId: stored.notes[0].id}),
    );
    expect(listTexts(lead)).toEqual(['Lost']);
  });

  test('keeps its card photo beside the lost one', () => {
    const retakeCard = lead => commit(lead, 'cardImage.set', {cardImageId: randomUUID()});
    expect(listCardPhotos(recoverAfterEdit(buildScan(), retakeCard, retakeCard))).toHaveLength(3);
  });

  test('yields to the lost correction if it is a repeated recognition', () => {
    const recognizeCard = lead => commitRecognition(lead, {lastName: 'Pr0be', title: 'CEO'});
    const correctCard = lead => commitReview(edit(recognizeCard(lead), {lastName: 'Probe'}));
    expect(recoverAfterEdit(buildScan(), correctCard, recognizeCard)).toMatchObject({
      lastName: 'Probe',
      isReviewed: true,
      recognizedFields: [],
    });
  });

  test('brings back a scan whose discard was lost', () => {
    const lead = recoverAfterEdit(
      buildScan(),
      copy => commit(copy, 'lead.discard'),
      stored => addNote(stored, 'Call', COLLEAGUE),
    );
    expect(lead.deleted).toBe(false);
  });
});

test('makes an edit conflict whose writer has not seen the recovered value', () => {
  const backup = buildLead();
  const server = restoreServer(backup);
  server.receiveCopy(edit(backup, {title: 'CTO'}));
  const lead = commitUpdate(server.lead, {title: 'CEO'}, COLLEAGUE, backup.version);
  expect(getUnresolvedConflicts(lead)).toMatchObject([{value: 'CTO'}]);
});

describe('a mail', () => {
  const queuedLead = commit(buildLead(), 'mail.send', MAIL);
  const UNCERTAIN = {status: 'failed', error: 'DELIVERY_UNCERTAIN'};

  test('that is queued in the copy returns as uncertain', () => {
    const server = restoreServer(null);
    server.receiveCopy(queuedLead);
    expect(server.lead.sentMails).toMatchObject([UNCERTAIN]);
  });

  test('that was queued in the backup gets its outcome from the copy', () => {
    const server = restoreServer(queuedLead);
    server.lead = updateSentMail(queuedLead, MAIL.mailId, UNCERTAIN);
    server.receiveCopy({...updateSentMail(queuedLead, MAIL.mailId, {status: 'sent'}), version: 4});
    expect(server.lead.sentMails).toMatchObject([{status: 'sent', error: null}]);
  });
});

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

describe('a lost merge', () => {
  const source = addNote(buildScan({title: 'CTO', ownerId: COLLEAGUE.memberId}), 'Old');
  const survivor = commitMerge(buildLead({title: 'CEO'}), source);
  const context = {timestamp: TIMESTAMP, hashText};

  test('adds nothing to a survivor that already holds the source', () => {
    expect(recoverMerge(survivor, source, context)).toBe(survivor);
  });

  test('keeps what the source has gained since the restore', () => {
    const lead = recoverMerge(survivor, addNote(edit(source, {title: 'COO'}), 'New'), context);
    expect([listTexts(lead), listEarlierValues(lead).map(({value}) => value)]).toEqual([
      ['Old', 'New'],
      ['COO', 'CTO'],
    ]);
  });
});
