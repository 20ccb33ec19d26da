import {completeLead} from '../attendees/completeLead.js';
import {buildLead, COLLEAGUE, OWNER} from '../testing/factories.js';
import {edit, restoreServer} from '../testing/recovery.js';

const ATTENDEE = {title: 'Buyer'};
const backup = buildLead();
const copy = edit(completeLead(backup, ATTENDEE), {title: ''}, OWNER);

test.each([
  ['lacks', null],
  ['holds an early state of', backup],
])('a cleared field stays empty after a backup that %s the lead', (_description, storedLead) => {
  const server = restoreServer(storedLead);
  server.receiveCopy(copy, OWNER);
  expect(completeLead(server.lead, ATTENDEE).title).toBe('');
});

test('a cleared field does not replace a value that was entered after the restore', () => {
  const server = restoreServer(backup);
  server.lead = edit(backup, {title: 'CEO'}, COLLEAGUE);
  server.receiveCopy(copy, OWNER);
  expect(server.lead.title).toBe('CEO');
});

test("a member cannot return another member's clearing", () => {
  const server = restoreServer(backup);
  server.receiveCopy(copy, COLLEAGUE);
  expect(server.lead).toBe(backup);
});
