import {randomUUID} from 'node:crypto';
import {listCardPhotos} from '../cardPhotos.js';
import {getUnresolvedConflicts, listEarlierValues} from '../earlierValues.js';
import {createLead, updateSentMail} from '../lead.js';
import {
  ADMIN,
  buildLead,
  buildScan,
  COLLEAGUE,
  commitMerge,
  commitRecognition,
  commitReview,
  commitUpdate,
  OWNER,
  TIMESTAMP,
} from '../testing/factories.js';
import {
  addNote,
  ANSWER,
  commit,
  edit,
  FORWARD,
  hashText,
  listTexts,
  MAIL,
  restoreServer,
  SIGNATURE,
} from '../testing/recovery.js';
import {recoverMerge} from './recoverLead.js';

const omitVersions = ({version, fieldWrites, ...lead}) => lead;

function buildWorkedLead(scan) {
  let lead = commitRecognition(scan, {lastName: 'Probe', title: 'CEO', phone: '202-555-0142 x11'});
  lead = commitUpdate(edit(lead, {city: 'Köln'}, OWNER), {city: 'Bonn'}, COLLEAGUE);
  lead = edit(lead, {salutation: 'ms', academicTitle: 'Dr.', language: 'de'});
  lead = edit(lead, {badgeCode: '4711', profileUrl: 'https://profile.example/alex'});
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
  lead = updateSentMail(commit(lead, 'mail.forward', FORWARD), FORWARD.mailId, {status: 'sent'});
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

test('returns a lead that has only a badge code', () => {
  const server = restoreServer(null);
  server.receiveCopy(commitRecognition(buildScan(), {badgeCode: '4711'}));
  expect(server.lead).toMatchObject({badgeCode: '4711', lastName: ''});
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
