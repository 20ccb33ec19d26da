import {randomUUID} from 'node:crypto';
import {listCardPhotos} from '../cardPhotos.js';
import {getMediaIds} from '../lead.js';
import {
  buildLead,
  buildOperation,
  buildScan,
  COLLEAGUE,
  commitOperation,
  OWNER,
} from '../testing/factories.js';

const [FIRST_ID, SECOND_ID] = [randomUUID(), randomUUID()];

function commitCardChange(lead, op, cardImageId, context) {
  return commitOperation(lead, buildOperation(op, {cardImageId}), context);
}

test('keeps the first photo and its file after a retake', () => {
  const scan = buildScan({cardImageId: FIRST_ID, uploadedMediaIds: [FIRST_ID]});
  expect(commitCardChange(scan, 'cardImage.set', SECOND_ID)).toMatchObject({
    cardImageId: SECOND_ID,
    attachments: [{id: FIRST_ID, kind: 'photo'}],
    uploadedMediaIds: [FIRST_ID],
  });
});

test('keeps both card photos that two members add, each with its author', () => {
  const lead = commitCardChange(buildLead(), 'cardImage.set', FIRST_ID, COLLEAGUE);
  expect(listCardPhotos(commitCardChange(lead, 'cardImage.set', SECOND_ID))).toMatchObject([
    {id: SECOND_ID, createdBy: OWNER.memberId},
    {id: FIRST_ID, createdBy: COLLEAGUE.memberId},
  ]);
});

test('keeps the front as the primary photo when the back is added', () => {
  const lead = commitCardChange(buildScan({cardImageId: FIRST_ID}), 'cardImage.add', SECOND_ID);
  expect(listCardPhotos(lead)).toMatchObject([{id: FIRST_ID}, {id: SECOND_ID}]);
});

test('detaches the member’s own photo that was never uploaded', () => {
  expect(getMediaIds(commitCardChange(buildScan(), 'cardImage.set', null))).toEqual([]);
});

test.each([
  ['an uploaded photo', {uploadedMediaIds: [FIRST_ID]}],
  ['a colleague’s photo', {cardAddedBy: COLLEAGUE.memberId}],
])('does not detach %s', (_description, overrides) => {
  const scan = buildScan({cardImageId: FIRST_ID, ...overrides});
  expect(commitCardChange(scan, 'cardImage.set', null).cardImageId).toBe(FIRST_ID);
});
