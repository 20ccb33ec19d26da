import {randomUUID} from 'node:crypto';
import {completeLead} from './attendees/completeLead.js';
import {
  abbreviateBadgeCode,
  getContactFieldError,
  isAwaitingDetails,
  normalizeContactField,
} from './contact.js';
import {createDuplicateIndex, findDuplicate} from './duplicates.js';
import {getUnresolvedConflicts, listCardSuggestions} from './earlierValues.js';
import {LIMITS} from './limits.js';
import {applyOperation} from './operations/applyOperation.js';
import {createLeadSearch, getSearchTexts} from './search.js';
import {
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
} from './testing/factories.js';

const badgeCode = '4711081542';
const buildBadgeLead = () => commitRecognition(buildScan(), {badgeCode});
const commitPhoto = lead =>
  commitOperation(lead, buildOperation('cardImage.set', {cardImageId: randomUUID()}));

test('counts a scan that holds only a code as read', () => {
  expect(buildBadgeLead()).toMatchObject({badgeCode, ocrStatus: 'done', ocrError: null});
});

test('reviews a badge lead without a name', () => {
  expect(commitReview(buildBadgeLead()).isReviewed).toBe(true);
});

test('keeps a lead reviewed when only its code is read later', () => {
  const lead = commitRecognition(commitReview(buildScan()), {badgeCode});

  expect(lead).toMatchObject({badgeCode, isReviewed: true, recognizedFields: []});
});

test('creates a lead from a badge code without a photo', () => {
  const operation = buildOperation('lead.create', {eventId: randomUUID(), fields: {badgeCode}});

  expect(isAwaitingDetails(applyOperation(null, operation, OWNER))).toBe(true);
});

test('refuses to clear the code of a lead without a name or photo', () => {
  const lead = buildLead({lastName: '', badgeCode});

  expect(() => commitUpdate(lead, {badgeCode: ''})).toThrow(
    expect.objectContaining({code: 'NAME_REQUIRED'}),
  );
});

test('completes a badge lead with a card that is added later', () => {
  const lead = commitRecognition(commitPhoto(commitReview(buildBadgeLead())), {lastName: 'Probe'});

  expect(lead).toMatchObject({badgeCode, lastName: 'Probe'});
  expect(isAwaitingDetails(lead)).toBe(false);
});

test('replaces the code of an unreviewed scan on a retake', () => {
  const lead = commitRecognition(commitPhoto(buildBadgeLead()), {badgeCode: '815'});

  expect(lead.badgeCode).toBe('815');
});

test('keeps the code that a visitor list has resolved on a retake', () => {
  const completedLead = completeLead(buildBadgeLead(), {lastName: 'Probe'});

  expect(commitRecognition(commitPhoto(completedLead), {badgeCode: '815'}).badgeCode).toBe(
    badgeCode,
  );
});

test('only suggests another code for a reviewed lead', () => {
  const lead = commitRecognition(commitPhoto(commitReview(buildBadgeLead())), {badgeCode: '815'});

  expect(lead.badgeCode).toBe(badgeCode);
  expect(listCardSuggestions(lead)).toMatchObject([{field: 'badgeCode', value: '815'}]);
});

test('finds a duplicate by its code in any letter case', () => {
  const leads = ['AB12', 'ab12'].map(code => buildLead({lastName: '', badgeCode: code}));

  expect(findDuplicate(createDuplicateIndex(leads), leads[1])).toBe(leads[0]);
});

test('keeps the code and the profile of a lead that is merged away', () => {
  const codes = {badgeCode, profileUrl: 'https://profiles.example/alex'};

  expect(commitMerge(buildLead(), buildLead(codes), [])).toMatchObject(codes);
});

test('keeps the code that loses a conflict', () => {
  const lead = commitUpdate(commitUpdate(buildLead(), {badgeCode}), {badgeCode: '815'}, COLLEAGUE);

  expect(getUnresolvedConflicts(lead)).toMatchObject([{field: 'badgeCode', value: badgeCode}]);
});

test('finds a lead by a part of its code', () => {
  expect(createLeadSearch('0815').getRank(getSearchTexts(buildBadgeLead(), []))).toBe(1);
});

test.each([
  [badgeCode, badgeCode],
  ['https://badge.example/v/0815-4711', '…5-4711'],
])('abbreviates %s as %s', (code, expectedText) => {
  expect(abbreviateBadgeCode(code)).toBe(expectedText);
});

test('keeps the tokens of a code apart', () => {
  expect(normalizeContactField('badgeCode', 'Alex\u001dProbe\r\n4711')).toBe('Alex Probe 4711');
});

test.each([
  ['badgeCode', 'x'.repeat(LIMITS.badgeCodeLength), null],
  ['badgeCode', 'x'.repeat(LIMITS.badgeCodeLength + 1), 'TOO_LONG'],
  ['profileUrl', 'ftp://profiles.example/alex', 'INVALID_URL'],
])('validates %s (case %#)', (field, value, expectedCode) => {
  expect(getContactFieldError(field, value)).toBe(expectedCode);
});
