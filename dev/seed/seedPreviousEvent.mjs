import {randomUUID} from 'node:crypto';
import {createOperation} from '../stack/apiClient.mjs';
import {getRelativeDate} from '../stack/createTeam.mjs';
import {runExport} from '../stack/runExport.mjs';
import {CONTACTS} from './contacts.mjs';
import {createConversation} from './conversations.mjs';

const FIRST_DAY_OFFSET = -120;
const DAY_COUNT = 3;
const LEAD_COUNT = 42;
// These visitors come again, so their current leads name the earlier encounter.
const RETURNING_CONTACT_INDEXES = [1, 4, 12];

/** Combines the names of the demo contacts anew, so that only returning visitors match a lead. */
function getVisitor(index) {
  const contact = CONTACTS[index];
  if (RETURNING_CONTACT_INDEXES.includes(index)) {
    return contact;
  }
  const {firstName, email} = CONTACTS[index + 7];
  const {lastName, title, company} = contact;
  return {
    firstName,
    lastName,
    title,
    company,
    email: contact.email.replace(/^[^.]+/, email.split('.')[0]),
  };
}

function getCaptureTime(index) {
  const dayStart = Date.parse(`${getRelativeDate(FIRST_DAY_OFFSET + (index % DAY_COUNT))}T08:00Z`);
  return new Date(dayStart + index * 10 * 60_000).toISOString();
}

async function exportToCrm({api}, eventId) {
  const {id, url} = await runExport(api, {eventId, format: 'crm', scope: 'new', filter: 'all'});
  // Only a downloaded export can be confirmed.
  await (await fetch(url)).arrayBuffer();
  await api.put(`/crm-exports/${id}/delivery`);
}

/** Adds a finished event whose leads are in the CRM. The Results view compares its cost. */
export async function seedPreviousEvent({admin, members, criteria, event: currentEvent}) {
  const event = await admin.api.createEvent({
    name: 'Robotics Forum',
    startDate: getRelativeDate(FIRST_DAY_OFFSET),
    endDate: getRelativeDate(FIRST_DAY_OFFSET + DAY_COUNT - 1),
    guideSourceEventId: currentEvent.id,
    cost: 14_500,
    currency: 'EUR',
  });
  const snapshot = await admin.api.get(`/team?eventIds=${event.id}`);
  const questions = snapshot.questions.filter(({eventId}) => eventId === event.id);

  for (let index = 0; index < LEAD_COUNT; index += 1) {
    const owner = members[index % members.length];
    const leadId = randomUUID();
    const fields = {...getVisitor(index), isReviewed: true};
    const changes = [
      ['lead.create', {eventId: event.id, fields, cardImageId: null}],
      // Its follow-ups would appear under today's.
      ...createConversation({questions, criteria}, owner, index).filter(
        ([op]) => op !== 'lead.update',
      ),
    ];
    const createdAt = getCaptureTime(index);
    await owner.api.sync(
      changes.map(([op, payload]) => createOperation(op, leadId, payload, {createdAt})),
    );
  }
  await exportToCrm(admin, event.id);
}
