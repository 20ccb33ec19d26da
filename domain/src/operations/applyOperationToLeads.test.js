import {randomUUID} from 'node:crypto';
import {getUnresolvedConflicts, listEarlierValues} from '../earlierValues.js';
import {createTombstone, getMediaIds} from '../lead.js';
import {
  buildLead,
  buildMerge,
  buildOperation,
  COLLEAGUE,
  commitToLeads,
  commitUpdate,
  OWNER,
  TIMESTAMP,
} from '../testing/factories.js';

const SURVIVOR = buildLead({title: 'Buyer', cardImageId: randomUUID()});
const SOURCE = buildLead({city: 'Köln', ownerId: COLLEAGUE.memberId});
const MERGE = buildMerge(SURVIVOR, SOURCE);
const DELETION = {deleted: true, deletedAt: TIMESTAMP};

const mergeAsColleague = (leads = [SURVIVOR, SOURCE]) => commitToLeads(leads, MERGE, COLLEAGUE);

/** Commits the colleague's edit of `lead`, made while they saw it in that state. */
function commitEdit(leads, lead, fields) {
  const overrides = {leadId: lead.id, version: lead.version};
  return commitToLeads(leads, buildOperation('lead.update', {fields}, overrides), COLLEAGUE);
}

describe('a merge', () => {
  test('leaves the survivor and a tombstone that names it', () => {
    expect(mergeAsColleague()).toMatchObject([
      {title: 'Buyer', city: 'Köln'},
      {erased: true, mergedIntoId: SURVIVOR.id},
    ]);
  });

  test('changes nothing when it is repeated', () => {
    const leads = mergeAsColleague();
    expect(mergeAsColleague(leads)).toEqual(leads);
  });

  test('changes nothing after the merge in the opposite direction', () => {
    const leads = mergeAsColleague();
    expect(commitToLeads(leads, buildMerge(SOURCE, SURVIVOR), OWNER)).toEqual(leads);
  });

  test('restores a survivor that was deleted meanwhile', () => {
    const [lead] = mergeAsColleague([{...SURVIVOR, ...DELETION}, SOURCE]);
    expect(lead).toMatchObject({deleted: false, city: 'Köln'});
  });

  test('restores the survivor also when both leads were deleted meanwhile', () => {
    const [lead] = mergeAsColleague([SURVIVOR, SOURCE].map(other => ({...other, ...DELETION})));
    expect(lead.deleted).toBe(false);
  });

  test('leaves the source whole when the survivor was erased meanwhile', () => {
    expect(mergeAsColleague([createTombstone(SURVIVOR), SOURCE])[1]).toBe(SOURCE);
  });

  test('follows a survivor that was merged away meanwhile', () => {
    const finalLead = buildLead();
    const leads = commitToLeads([finalLead, SURVIVOR, SOURCE], buildMerge(finalLead, SURVIVOR));
    expect(mergeAsColleague(leads)[0].city).toBe('Köln');
  });

  test('keeps a value restorable that it would have replaced, had it come first', () => {
    const otherLead = buildLead();
    const leads = commitToLeads(
      [SURVIVOR, SOURCE, otherLead],
      buildMerge(otherLead, SOURCE),
      COLLEAGUE,
    );
    const lateMerge = buildMerge(SURVIVOR, SOURCE, ['title']);
    const [lead] = commitEdit(commitToLeads(leads, lateMerge, COLLEAGUE), SURVIVOR, {title: 'CEO'});
    expect(listEarlierValues(lead)).toMatchObject([{value: 'Buyer'}]);
  });

  test('into a merged-away lead conflicts with the device’s edit of its survivor', () => {
    const finalLead = buildLead();
    const leads = commitToLeads([finalLead, SURVIVOR, SOURCE], buildMerge(finalLead, SURVIVOR));
    const mergedLeads = mergeAsColleague(commitEdit(leads, finalLead, {city: ''}));
    const [lead] = commitEdit(mergedLeads, finalLead, {city: 'Bonn'});
    expect(getUnresolvedConflicts(lead)).toMatchObject([{value: 'Köln'}]);
  });

  test('lets the merging device edit a merged value without a conflict', () => {
    const [lead] = commitEdit(mergeAsColleague(), SURVIVOR, {city: 'Bonn'});
    expect(lead.earlierValues).toEqual([]);
  });

  test('makes that edit conflict when the device had shown another value in its place', () => {
    const merge = buildMerge({...SURVIVOR, city: 'Ulm'}, SOURCE);
    const leads = commitToLeads([SURVIVOR, SOURCE], merge, COLLEAGUE);
    const [lead] = commitEdit(leads, SURVIVOR, {city: 'Bonn'});
    expect(getUnresolvedConflicts(lead)).toMatchObject([{value: 'Köln'}]);
  });

  test('makes that edit conflict when the source’s value had changed unseen', () => {
    const leads = mergeAsColleague([SURVIVOR, commitUpdate(SOURCE, {city: 'Ulm'}, OWNER)]);
    const [lead] = commitEdit(leads, SURVIVOR, {city: 'Bonn'});
    expect(getUnresolvedConflicts(lead)).toMatchObject([{value: 'Ulm'}]);
  });
});

describe('a late operation on the source', () => {
  test('conflicts with the survivor’s value', () => {
    const [lead] = commitEdit(mergeAsColleague(), SOURCE, {title: 'CTO'});
    expect(lead).toMatchObject({title: 'CTO', earlierValues: [{value: 'Buyer', isOpen: true}]});
  });

  test('conflicts with the same device’s edit of the survivor', () => {
    const leads = commitEdit(mergeAsColleague(), SURVIVOR, {phone: '030 111'});
    const [lead] = commitEdit(leads, SOURCE, {phone: '030 222'});
    expect(getUnresolvedConflicts(lead)).toMatchObject([{value: '030 111'}]);
  });

  test('does not conflict with the same device’s previous edit of the source', () => {
    const leads = commitEdit(mergeAsColleague(), SOURCE, {phone: '030 111'});
    expect(commitEdit(leads, SOURCE, {phone: '030 222'})[0].earlierValues).toEqual([]);
  });

  test('adds a retaken card behind the survivor’s', () => {
    const cardImageId = randomUUID();
    const retake = buildOperation('cardImage.set', {cardImageId}, {leadId: SOURCE.id});
    const [lead] = commitToLeads(mergeAsColleague(), retake);
    expect(getMediaIds(lead)).toEqual([SURVIVOR.cardImageId, cardImageId]);
  });

  test.each(['lead.delete', 'lead.discard'])('does not pass %s to the survivor', op => {
    const leads = mergeAsColleague();
    expect(commitToLeads(leads, buildOperation(op, {}, {leadId: SOURCE.id}))).toEqual(leads);
  });
});

test("keeps a done follow-up restorable when the source's changed after the comparison", () => {
  const survivor = {...SURVIVOR, nextStep: 'Call', isFollowUpDone: true};
  const source = commitUpdate(SOURCE, {nextStep: 'Visit', isFollowUpDone: true}, OWNER);
  const mergedLeads = commitToLeads([survivor, source], buildMerge(survivor, SOURCE), COLLEAGUE);

  const [lead] = commitEdit(mergedLeads, survivor, {nextStep: 'Send a quote'});

  expect(listEarlierValues(lead).map(({value}) => value.nextStep)).toContain('Call');
});
