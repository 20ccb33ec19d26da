import {
  ADMIN,
  buildLead,
  buildMerge,
  buildScan,
  commitRecognition,
  commitToLeads,
  commitUpdate,
  OWNER,
} from '../testing/factories.js';

const scan = commitRecognition(buildScan(), {lastName: 'Pr0be', title: 'CEO'});
const source = buildLead({lastName: 'Probe'});
const otherLead = buildLead();

/** The owner replaces the card's name by a merge, after an admin has merged the source elsewhere. */
function reviewAfterSupersededMerge() {
  const leads = commitToLeads([scan, source, otherLead], buildMerge(otherLead, source), ADMIN);
  const [survivor] = commitToLeads(leads, buildMerge(scan, source, ['lastName']), OWNER);
  return commitUpdate(survivor, {isReviewed: true}, OWNER, scan.version);
}

test('a review does not cover the card value that a superseded merge hid from the reviewer', () => {
  expect(reviewAfterSupersededMerge()).toMatchObject({
    lastName: 'Pr0be',
    recognizedFields: ['lastName'],
    isReviewed: false,
  });
});

test('the next review covers that value', () => {
  const lead = reviewAfterSupersededMerge();
  expect(commitUpdate(lead, {isReviewed: true}, OWNER, lead.version).isReviewed).toBe(true);
});
