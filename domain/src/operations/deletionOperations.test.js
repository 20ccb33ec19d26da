import {randomUUID} from 'node:crypto';
import {
  buildLead,
  buildMerge,
  buildOperation,
  buildScan,
  COLLEAGUE,
  commitMerge,
  commitOperation,
  commitRecognition,
  commitReview,
  commitToLeads,
  commitUpdate,
  OWNER,
} from '../testing/factories.js';

const WORK = [
  ['lead.update', {fields: {isReviewed: true}}],
  ['lead.update', {fields: {city: 'Köln'}}],
  ['note.add', {noteId: randomUUID(), text: 'Wants a quote'}],
  ['rating.set', {criterionId: randomUUID(), criterionName: 'Fit', stars: 4}],
  ['attachment.add', {attachmentId: randomUUID(), kind: 'photo'}],
  ['cardImage.set', {cardImageId: randomUUID()}],
  ['mail.send', {mailId: randomUUID(), materialIds: [], subject: 'Hello', body: 'Thank you'}],
];

const commitDiscard = lead => commitOperation(lead, buildOperation('lead.discard'));

describe('a discard', () => {
  test('soft-deletes the scan with its card and values', () => {
    const scan = commitRecognition(buildScan(), {lastName: 'Probe'});
    expect(commitDiscard(scan)).toMatchObject({
      deleted: true,
      lastName: 'Probe',
      cardImageId: scan.cardImageId,
    });
  });

  test.each(WORK)('is undone by a later %s with %j', (op, payload) => {
    const lead = commitOperation(
      commitDiscard(buildScan()),
      buildOperation(op, payload),
      COLLEAGUE,
    );
    expect(lead).toMatchObject({deleted: false, deletedAt: null, isDiscarded: false});
  });

  test.each(WORK)('has no effect after a colleague’s %s with %j', (op, payload) => {
    const lead = commitOperation(buildScan(), buildOperation(op, payload), COLLEAGUE);
    expect(commitDiscard(lead).deleted).toBe(false);
  });

  test('has no effect after a colleague’s edit that its user has overwritten unseen', () => {
    const lead = commitUpdate(commitUpdate(buildScan(), {city: 'Köln'}, COLLEAGUE), {city: 'Bonn'});
    expect(commitDiscard(lead).deleted).toBe(false);
  });

  test('has no effect on a saved lead that recognition has put back under review', () => {
    const lead = commitRecognition(commitReview(buildScan()), {lastName: 'Probe'});
    expect(commitDiscard(lead).deleted).toBe(false);
  });

  test('is not undone by later work once the lead has also been deleted', () => {
    const lead = commitOperation(commitDiscard(buildScan()), buildOperation('lead.delete'));
    expect(commitOperation(lead, buildOperation(...WORK[2]), COLLEAGUE).deleted).toBe(true);
  });
});

describe('a deletion', () => {
  const buildMergedLead = () => commitMerge(buildLead(), buildLead({ownerId: COLLEAGUE.memberId}));

  test('has no effect after a merge that the member had not seen', () => {
    const deletion = buildOperation('lead.delete', {}, {version: 1});
    expect(commitOperation(buildMergedLead(), deletion).deleted).toBe(false);
  });

  test.each(['survivor', 'source'])(
    'has no effect after the member’s own merge of a %s with an unseen merge',
    role => {
      const leads = {survivor: buildLead(), source: buildLead()};
      const merge = buildMerge(leads.survivor, leads.source);
      leads[role] = commitMerge(leads[role], buildLead({ownerId: COLLEAGUE.memberId}));
      const [lead] = commitToLeads([leads.survivor, leads.source], merge, OWNER);
      expect(commitOperation(lead, buildOperation('lead.delete')).deleted).toBe(false);
    },
  );

  test('applies after the member’s own unconfirmed merge', () => {
    const lead = commitMerge(buildLead(), buildLead(), [], OWNER);
    expect(commitOperation(lead, buildOperation('lead.delete')).deleted).toBe(true);
  });

  test('applies after a merge that the member has seen', () => {
    const lead = buildMergedLead();
    const deletion = buildOperation('lead.delete', {}, {version: lead.version});
    expect(commitOperation(lead, deletion).deleted).toBe(true);
  });
});
