import {randomUUID} from 'node:crypto';
import {createColleagueChanges, mergeTemplate} from '@fairjot/domain';
import {createOperation} from '../stack/apiClient.mjs';

const MAILED_LEAD_INDEXES = [0, 2, 3, 4, 6, 9, 12, 15];
const ACCOMPANIED_LEAD_INDEX = 3;

const findOwner = (members, lead) => members.find(({id}) => id === lead.ownerId);

async function seedMails({admin, members, leads, event}) {
  const snapshot = await admin.api.get('/team');
  for (const lead of MAILED_LEAD_INDEXES.map(index => leads[index])) {
    const template = snapshot.templates.find(({language}) => language === lead.language);
    const sender = findOwner(snapshot.members, lead);
    await findOwner(members, lead).api.applyOperation(lead, 'mail.send', {
      ...mergeTemplate(template, {contact: lead, sender, eventName: event.name}),
      mailId: randomUUID(),
      templateId: template.id,
      templateName: template.name,
      materialIds: template.materialIds,
      toEmail: lead.email,
      language: template.language,
    });
  }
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

/** Adds sent mails, a visitor's colleague, an id-only badge and the cost to the current event. */
export async function seedStandWork(demoTeam) {
  await seedMails(demoTeam);
  await seedColleague(demoTeam);
  await seedBadge(demoTeam);
  await seedCost(demoTeam);
}
