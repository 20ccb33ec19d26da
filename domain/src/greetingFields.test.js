import {randomUUID} from 'node:crypto';
import {getUnresolvedConflicts, listCardSuggestions} from './earlierValues.js';
import {validateOperation} from './operations/validateOperation.js';
import {createLeadSearch, getSearchTexts} from './search.js';
import {
  buildLead,
  buildOperation,
  buildScan,
  COLLEAGUE,
  commitMerge,
  commitOperation,
  commitRecognition,
  commitUpdate,
} from './testing/factories.js';

const FIELDS = {salutation: 'ms', academicTitle: 'Dr.', language: 'de'};

test('stores the salutation, the academic title and the language', () => {
  expect(commitUpdate(buildLead(), FIELDS)).toMatchObject(FIELDS);
});

test.each([{salutation: 'Frau'}, {language: 'fr'}])('rejects %j', fields => {
  expect(() => validateOperation(buildOperation('lead.update', {fields}))).toThrow(
    'VALIDATION_FAILED',
  );
});

test('keeps both salutations of a conflict', () => {
  const lead = commitUpdate(commitUpdate(buildLead(), FIELDS), {salutation: 'mr'}, COLLEAGUE);
  expect(getUnresolvedConflicts(lead)).toMatchObject([{field: 'salutation', value: 'ms'}]);
});

test('takes the fields from a merged duplicate', () => {
  expect(commitMerge(buildLead(), buildLead(FIELDS))).toMatchObject(FIELDS);
});

test('does not search the codes', () => {
  expect(createLeadSearch('de').getRank(getSearchTexts(buildLead(FIELDS), []))).toBeNull();
});

test('keeps a lead reviewed when recognition adds only the language', () => {
  const lead = buildScan({lastName: 'Probe', isReviewed: true});
  expect(commitRecognition(lead, {lastName: 'Probe', language: 'de'})).toMatchObject({
    language: 'de',
    isReviewed: true,
  });
});

test("does not suggest the language of the card's other side", () => {
  const cardImageId = randomUUID();
  const front = commitRecognition(buildScan(), {lastName: 'Probe', language: 'de'});
  const pendingLead = commitOperation(front, buildOperation('cardImage.add', {cardImageId}));
  const lead = commitRecognition(pendingLead, {lastName: 'Probe', language: 'en'}, {cardImageId});
  expect([lead.language, listCardSuggestions(lead)]).toEqual(['de', []]);
});

test('fails a recognition that found only a language', () => {
  expect(commitRecognition(buildScan(), {language: 'de'}).ocrError).toBe('CARD_UNREADABLE');
});
