import {randomUUID} from 'node:crypto';
import {createColleagueChanges} from '@fairjot/domain';
import {createOperation} from '../stack/apiClient.mjs';
import {getRelativeDate} from '../stack/createTeam.mjs';
import {CARD_BACK} from './files.mjs';
import {findOwner} from './findOwner.mjs';

const ACCOMPANIED_LEAD_INDEX = 3;
const REASSIGNED_LEAD_INDEX = 1;
const CONFLICTING_LEAD_INDEX = 7;

async function seedCardBack({members, leads: [lead]}) {
  const {api} = findOwner(members, lead);
  const id = randomUUID();
  await api.applyOperation(lead, 'cardImage.add', {cardImageId: id});
  await api.uploadMedia({id, kind: 'card', leadId: lead.id, content: CARD_BACK.content});
}

function seedAssignment({admin, members, leads}) {
  const lead = leads[REASSIGNED_LEAD_INDEX];
  const fields = {
    nextStep: 'Approve the framework discount',
    assigneeId: admin.id,
    dueDate: getRelativeDate(2),
  };
  return findOwner(members, lead).api.applyOperation(lead, 'lead.update', {fields});
}

/** Two members change the job title of the same version. */
async function seedConflict({admin, members, leads}) {
  const lead = leads[CONFLICTING_LEAD_INDEX];
  const saveTitle = ({api}, title) => api.applyOperation(lead, 'lead.update', {fields: {title}});
  await saveTitle(findOwner(members, lead), 'Production Manager');
  await saveTitle(admin, 'Head of Production and Logistics');
}

function seedColleague({members, leads, questions}) {
  const source = leads[ACCOMPANIED_LEAD_INDEX];
  const fields = {
    firstName: 'Resi',
    lastName: 'Aigner',
    title: 'Maintenance Lead',
    email: source.email.replace(/^[^@]+/, 'resi.aigner'),
    language: source.language,
    isReviewed: true,
  };
  const creation = {op: 'lead.create', leadId: randomUUID(), payload: {fields, cardImageId: null}};
  const operations = createColleagueChanges(source, creation, questions).map(
    ({op, leadId, payload}) => createOperation(op, leadId, payload, {createdAt: source.createdAt}),
  );
  return findOwner(members, source).api.sync(operations);
}

/** The visitor list lacks this code, so the lead waits for its details. */
function seedBadge({members, leads, event}) {
  const {createdAt} = leads[5];
  return members[2].api.createLead({eventId: event.id, badgeCode: '4711082316', createdAt});
}

function seedCost({admin, event: {id, name, startDate, endDate, timeZone}}) {
  const values = {name, startDate, endDate, timeZone, cost: 18_000, currency: 'EUR'};
  return admin.api.put(`/events/${id}`, values);
}

/** Adds one example of each rarer case to the current event, and the event's cost. */
export async function seedStandWork(demoTeam) {
  await seedCardBack(demoTeam);
  await seedAssignment(demoTeam);
  await seedConflict(demoTeam);
  await seedColleague(demoTeam);
  await seedBadge(demoTeam);
  await seedCost(demoTeam);
}
