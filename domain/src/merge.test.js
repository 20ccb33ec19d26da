import {randomUUID} from 'node:crypto';
import {isCapturedBy} from './lead.js';
import {chooseMergeRoles, getDefaultSourceFields, getDifferingFields} from './merge.js';
import {
  ADMIN,
  buildLead,
  buildScan,
  COLLEAGUE,
  commitMerge,
  commitRecognition,
  commitReview,
  OWNER,
  TIMESTAMP,
} from './testing/factories.js';

const DONE_CALL = {nextStep: 'Call', assigneeId: null, dueDate: '2027-04-01', isFollowUpDone: true};
const OPEN_QUOTE = {nextStep: 'Quote', assigneeId: null, dueDate: null, isFollowUpDone: false};

function mergeFields(survivorFields, sourceFields, pickedFields) {
  return commitMerge(buildLead(survivorFields), buildLead(sourceFields), pickedFields);
}

test('asks only about fields that both leads fill differently', () => {
  const survivor = buildLead({title: 'Buyer', city: 'Köln'});
  const source = buildLead({title: 'CTO', phone: '030 000'});
  expect(getDifferingFields(survivor, source)).toEqual(['title']);
});

test('prefers a reviewed value to one that nobody has reviewed', () => {
  const survivor = commitRecognition(buildScan(), {lastName: 'Prohe'});
  expect(getDefaultSourceFields(survivor, buildLead())).toEqual(['lastName']);
});

test('fills an empty field from the source', () => {
  expect(mergeFields({}, {phone: '030 000'}).phone).toBe('030 000');
});

test('takes a picked value from the source', () => {
  expect(mergeFields({title: 'Buyer'}, {title: 'CTO'}, ['title']).title).toBe('CTO');
});

test('keeps the value that was not picked as an earlier value', () => {
  expect(mergeFields({title: 'Buyer'}, {title: 'CTO'}).earlierValues).toMatchObject([
    {field: 'title', value: 'CTO', reason: 'merge', isOpen: false},
  ]);
});

test('keeps the source’s star', () => {
  expect(mergeFields({}, {favorite: true}).favorite).toBe(true);
});

test.each(['notes', 'earlierValues', 'attachments', 'sentMails', 'forwards'])(
  'keeps the %s of both leads',
  property => {
    const records = [randomUUID(), randomUUID()].map(id => ({id, createdAt: TIMESTAMP}));
    const lead = mergeFields({[property]: [records[0]]}, {[property]: [records[1]]});
    expect(lead[property]).toEqual(records);
  },
);

test('keeps an answer that only the source has', () => {
  const answers = [{questionId: randomUUID(), value: false}];
  expect(mergeFields({}, {answers}).answers).toEqual(answers);
});

test('keeps the second card as a photo', () => {
  const source = buildScan();
  expect(commitMerge(buildScan(), source).attachments).toMatchObject([
    {id: source.cardImageId, kind: 'photo'},
  ]);
});

test('counts the merged lead as captured by the source’s owner too', () => {
  expect(isCapturedBy(mergeFields({}, {ownerId: COLLEAGUE.memberId}), COLLEAGUE.memberId)).toBe(
    true,
  );
});

test('names each other capturer once, and not the owner', () => {
  const coCapturerIds = [COLLEAGUE.memberId];
  expect(mergeFields({coCapturerIds}, {coCapturerIds}).coCapturerIds).toEqual(coCapturerIds);
});

describe('of two follow-ups', () => {
  test.each([
    ['survivor', OPEN_QUOTE, DONE_CALL],
    ['source', DONE_CALL, OPEN_QUOTE],
  ])('the %s’s open one stays, and the completed one is restorable', (_name, first, second) => {
    expect(mergeFields(first, second)).toMatchObject({
      ...OPEN_QUOTE,
      earlierValues: [{field: 'followUp', value: DONE_CALL}],
    });
  });

  test('two open ones are one choice', () => {
    const openCall = buildLead({...DONE_CALL, isFollowUpDone: false});
    expect(getDifferingFields(openCall, buildLead(OPEN_QUOTE))).toEqual(['followUp']);
  });
});

describe('with an unreviewed scan', () => {
  const buildReviewedLead = () => commitReview(commitRecognition(buildScan(), {lastName: 'Probe'}));

  test('a recognized value keeps its mark and puts the lead under review', () => {
    const source = commitRecognition(buildScan(), {city: 'Koln'}, {uncertainFields: ['city']});
    expect(commitMerge(buildReviewedLead(), source)).toMatchObject({
      city: 'Koln',
      uncertainFields: ['city'],
      isReviewed: false,
    });
  });

  test('a card that is read after the merge puts the lead under review', () => {
    const source = buildScan();
    const lead = commitMerge(buildReviewedLead(), source);
    const {cardImageId} = source;
    expect(commitRecognition(lead, {city: 'Köln'}, {cardImageId})).toMatchObject({
      city: 'Köln',
      isReviewed: false,
    });
  });

  test('a value that the other lead has reviewed needs no review', () => {
    const survivor = commitRecognition(buildScan(), {lastName: 'Probe'});
    expect(commitMerge(survivor, buildReviewedLead()).isReviewed).toBe(true);
  });
});

describe('of two members’ leads', () => {
  const earlier = buildLead({createdAt: '2027-04-19T08:00:00.000Z'});
  const later = buildLead({ownerId: COLLEAGUE.memberId});

  test.each([
    ['an admin', ADMIN],
    ['the later one’s owner', COLLEAGUE],
  ])('the earlier one survives a merge by %s', (_name, actor) => {
    expect(chooseMergeRoles(later, earlier, actor)).toEqual({survivor: earlier, source: later});
  });

  test.each([
    ['the earlier one’s owner', OWNER],
    ['a third member', {memberId: randomUUID(), isAdmin: false}],
  ])('neither can be merged away by %s', (_name, actor) => {
    expect(chooseMergeRoles(later, earlier, actor)).toBeNull();
  });
});
