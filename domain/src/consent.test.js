import {readConsent} from './consent.js';
import {createLead} from './lead.js';

const OPTED_OUT_AT = '2027-04-20T08:00:00.000Z';
const SIGNATURE = {kind: 'signature'};

const getOptOutTime = address => (address === 'gone@probe.example' ? OPTED_OUT_AT : null);

test.each([
  ['alex@probe.example', [{kind: 'photo'}], 'none'],
  ['', [SIGNATURE], 'signed'],
  ['gone@probe.example', [], 'optedOut'],
  ['gone@probe.example', [SIGNATURE], 'optedOut'],
])('reads %j with %j as %s', (email, attachments, expectedStatus) => {
  const lead = {...createLead({}), email, attachments};
  expect(readConsent(lead, getOptOutTime).status).toBe(expectedStatus);
});

test('keeps the signature as proof after an opt-out', () => {
  const lead = {...createLead({}), email: 'gone@probe.example', attachments: [SIGNATURE]};
  expect(readConsent(lead, getOptOutTime)).toMatchObject({
    signatures: [SIGNATURE],
    optedOutAt: OPTED_OUT_AT,
  });
});
