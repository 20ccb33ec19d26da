import {randomUUID} from 'node:crypto';
import {getUnresolvedConflicts, listCardSuggestions, listEarlierValues} from './earlierValues.js';
import {getMediaIds} from './lead.js';
import {applyRecognition, getAwaitedCardId} from './recognition.js';
import {
  buildOperation,
  buildScan,
  COLLEAGUE,
  commitOperation,
  commitRecognition,
  commitReview,
  commitUpdate,
  OWNER,
} from './testing/factories.js';

const FRONT = {lastName: 'Probe', company: 'Probe AG', phone: '+49 30 123'};

const buildReadScan = () => commitRecognition(buildScan(), FRONT);

/** Adds a photo with `op`, and applies `fields` as its result. */
function commitPhoto(lead, op, fields) {
  const cardImageId = randomUUID();
  const pendingLead = commitOperation(lead, buildOperation(op, {cardImageId}), COLLEAGUE);
  return commitRecognition(pendingLead, fields, {cardImageId});
}

test('fills empty fields', () => {
  expect(buildReadScan()).toMatchObject({...FRONT, ocrStatus: 'done'});
});

test('keeps a typed value', () => {
  const lead = commitUpdate(buildScan(), {company: 'Probe AG'});
  expect(commitRecognition(lead, {company: 'Prohe AG'}).company).toBe('Probe AG');
});

test('leaves a field empty that the user has cleared', () => {
  const lead = commitUpdate(buildScan(), {title: ''});
  expect(commitRecognition(lead, {title: 'Buyer'}).title).toBe('');
});

test('ignores the result for a photo that the lead does not have', () => {
  const lead = buildScan();
  const result = {cardImageId: randomUUID(), fields: FRONT, uncertainFields: []};
  expect(applyRecognition(lead, result)).toBe(lead);
});

test('fails when nothing was read', () => {
  expect(commitRecognition(buildScan(), {company: ''})).toMatchObject({
    ocrStatus: 'failed',
    ocrError: 'CARD_UNREADABLE',
  });
});

test('never causes a conflict', () => {
  const lead = commitUpdate(buildReadScan(), {company: 'Probe SE'}, COLLEAGUE);
  expect(getUnresolvedConflicts(lead)).toEqual([]);
});

test('keeps a recognized value that a member replaces without having seen it', () => {
  const lead = commitUpdate(buildReadScan(), {company: 'Probe SE'}, COLLEAGUE);
  expect(listEarlierValues(lead)).toMatchObject([{value: 'Probe AG', reason: 'card'}]);
});

test('keeps no history of a recognized value that a member corrects', () => {
  const scan = buildReadScan();
  expect(commitUpdate(scan, {company: 'Probe SE'}, OWNER, scan.version).earlierValues).toEqual([]);
});

test('clears the review mark of an edited field', () => {
  const uncertainFields = ['company', 'phone'];
  const lead = commitRecognition(buildScan(), FRONT, {uncertainFields});
  expect(commitUpdate(lead, {company: 'Probe SE'}).uncertainFields).toEqual(['phone']);
});

test('reads a retaken photo before the photo that replaces it', () => {
  const scan = buildScan();
  const lead = commitOperation(scan, buildOperation('cardImage.set', {cardImageId: randomUUID()}));
  expect(getAwaitedCardId({...lead, uploadedMediaIds: getMediaIds(lead)})).toBe(scan.cardImageId);
});

describe.each(['cardImage.set', 'cardImage.add'])('after a review, the photo of %s', op => {
  const readPhoto = fields => commitPhoto(commitReview(buildReadScan()), op, fields);

  test('changes no reviewed value', () => {
    expect(readPhoto({lastName: 'Other', city: 'Köln'})).toMatchObject(FRONT);
  });

  test('fills an empty field', () => {
    expect(readPhoto({city: 'Köln'}).city).toBe('Köln');
  });

  test('puts the lead under review when it fills a field', () => {
    expect(readPhoto({city: 'Köln'}).isReviewed).toBe(false);
  });

  test('suggests a value that differs', () => {
    expect(listCardSuggestions(readPhoto({lastName: 'Other'}))).toMatchObject([
      {field: 'lastName', value: 'Other'},
    ]);
  });

  test('suggests nothing that differs only in case or spacing', () => {
    expect(listCardSuggestions(readPhoto({lastName: 'PROBE', phone: '+4930 1-23'}))).toEqual([]);
  });

  test('keeps the values when it is unreadable', () => {
    expect(readPhoto({})).toMatchObject(FRONT);
  });

  test('stays beside the first photo when it is unreadable', () => {
    expect(getMediaIds(readPhoto({}))).toHaveLength(2);
  });
});

describe('before a review', () => {
  test('a retake replaces what the first photo yielded, which stays restorable', () => {
    expect(commitPhoto(buildReadScan(), 'cardImage.set', {company: 'Probe SE'})).toMatchObject({
      ...FRONT,
      company: 'Probe SE',
      earlierValues: [{value: 'Probe AG', isOpen: false}],
    });
  });

  test('the back of the card replaces nothing', () => {
    expect(commitPhoto(buildReadScan(), 'cardImage.add', {company: 'Other'})).toMatchObject(FRONT);
  });
});

describe('a scan that was saved before it was read', () => {
  test('counts as reviewed while it waits', () => {
    expect(commitReview(buildScan()).isReviewed).toBe(true);
  });

  test('is unreviewed once fields are filled', () => {
    expect(commitRecognition(commitReview(buildScan()), FRONT).isReviewed).toBe(false);
  });

  test('is unreviewed when the save arrives after the result', () => {
    expect(commitUpdate(buildReadScan(), {isReviewed: true}, OWNER, 1).isReviewed).toBe(false);
  });

  test('is unreviewed when it has no name and turns out unreadable', () => {
    expect(commitRecognition(commitReview(buildScan()), {}).isReviewed).toBe(false);
  });
});
