import {randomUUID} from 'node:crypto';
import {applyCrmPreset} from '@fairjot/domain';
import {createOperation} from '../stack/apiClient.mjs';
import {createTeam, getRelativeDate} from '../stack/createTeam.mjs';
import {createVisitorList} from './attendees.mjs';
import {CONTACTS, getGreetingFields} from './contacts.mjs';
import {createConversation} from './conversations.mjs';
import {CONTACT_CARDS, SAMPLE_LOGO, SAMPLE_PDF} from './files.mjs';
import {seedConsents} from './seedConsents.mjs';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
// Counting back from today.
const LEAD_COUNTS_BY_DAY = [19, 26, 15];
// Indexes into the members, repeated over the contacts, so that the ranking is uneven.
const OWNER_INDEXES = [0, 1, 2, 1, 3, 0, 1, 4, 2, 0, 1];
const DUPLICATE_CONTACT_INDEX = 8;

/** The first one is the admin. */
export const DEMO_MEMBERS = [
  {displayName: 'Mara Lindqvist', email: 'mara@nordlicht.example'},
  {displayName: 'Jonas Weber', email: 'jonas@nordlicht.example'},
  {displayName: 'Aylin Demir', email: 'aylin@nordlicht.example'},
  {displayName: 'Tim Okafor', email: 'tim@nordlicht.example'},
  {displayName: 'Sofia Brandt', email: 'sofia@nordlicht.example'},
];

const POSITIONS = ['Head of Sales', 'Account Manager', 'Sales Engineer'];

function getCaptureTime(contactIndex) {
  let dayIndex = 0;
  let indexInDay = contactIndex;
  while (indexInDay >= LEAD_COUNTS_BY_DAY[dayIndex]) {
    indexInDay -= LEAD_COUNTS_BY_DAY[dayIndex];
    dayIndex += 1;
  }
  const ageMs = dayIndex * DAY_MS + (3 + indexInDay * 7) * MINUTE_MS;
  return new Date(Date.now() - ageMs).toISOString();
}

function getOwner(members, contactIndex) {
  return members[OWNER_INDEXES[contactIndex % OWNER_INDEXES.length]];
}

function createCrmSettings(event) {
  const {preset, columns} = applyCrmPreset(null, 'salesforce');
  const setCampaign = column =>
    column.id === 'campaign' ? {...column, valuesByEventId: {[event.id]: 'EXPO-27'}} : column;
  return {preset, columns: columns.map(setCampaign)};
}

async function seedConfiguration({admin: {api}, event}, members) {
  await api.patch('/team', {
    logoId: await api.uploadMedia({kind: 'logo', content: SAMPLE_LOGO.content}),
    mailFooter: 'Nordlicht Robotics GmbH · Werftallee 8 · 24143 Kiel',
    privacyUrl: 'https://nordlicht.example/privacy',
    crmSettings: createCrmSettings(event),
  });
  await api.post('/api-tokens', {name: 'CRM sync'});
  await api.createEvent({
    name: 'Packaging Days',
    startDate: getRelativeDate(45),
    endDate: getRelativeDate(47),
    guideSourceEventId: event.id,
  });
  await api.put(`/events/${event.id}/targets`, {
    targets: [
      {memberId: null, metric: 'leads', goal: 90},
      {memberId: null, metric: 'favorites', goal: 20},
      ...members.map(member => ({memberId: member.id, metric: 'leads', goal: 18})),
    ],
  });
  return [
    await api.createMaterial({title: 'Product brochure', content: SAMPLE_PDF.content}),
    await api.createMaterial({title: 'Book a demo', url: 'https://nordlicht.example/demo'}),
  ];
}

async function seedMailSettings({admin, templates}, members, [brochure]) {
  for (const {id, ...template} of templates) {
    await admin.api.put(`/templates/${id}`, {...template, materialIds: [brochure.id]});
  }
  for (const [index, position] of POSITIONS.entries()) {
    const {api, displayName} = members[index];
    await api.patch('/account', {displayName, position, phone: `+49 30 23125 90${index}`});
  }
}

function createLeadOperations(team, owner, contactIndex, leadId) {
  const cardImageId = CONTACT_CARDS[contactIndex] ? randomUUID() : null;
  const contact = CONTACTS[contactIndex];
  const fields = {
    ...contact,
    ...getGreetingFields(contact),
    isReviewed: true,
    favorite: contactIndex % 7 === 0,
  };
  const createdAt = getCaptureTime(contactIndex);
  return [
    ['lead.create', {eventId: team.event.id, fields, cardImageId}],
    // Writing the fields as a person's edit keeps recognition from filling the empty ones.
    ...(cardImageId ? [['lead.update', {fields}]] : []),
    ...createConversation(team, owner, contactIndex),
  ].map(([op, payload]) => createOperation(op, leadId, payload, {createdAt}));
}

/** Returns the leads in the order of `CONTACTS`. */
async function seedLeads(team, members) {
  const leadIds = CONTACTS.map(() => randomUUID());
  const leads = [];
  for (const member of members) {
    const operations = leadIds.flatMap((leadId, index) =>
      getOwner(members, index) === member ? createLeadOperations(team, member, index, leadId) : [],
    );
    for (const lead of await member.api.sync(operations)) {
      leads[leadIds.indexOf(lead.id)] = lead;
    }
  }
  for (const [index, {content}] of CONTACT_CARDS.entries()) {
    const {id: leadId, cardImageId: id} = leads[index];
    await getOwner(members, index).api.uploadMedia({id, kind: 'card', leadId, content});
  }
  return leads;
}

/** A second member meets the same visitor, and types only the essentials. */
function seedDuplicate(team, members) {
  const {firstName, lastName, company, email} = CONTACTS[DUPLICATE_CONTACT_INDEX];
  return getOwner(members, DUPLICATE_CONTACT_INDEX + 1).api.createLead({
    eventId: team.event.id,
    createdAt: getCaptureTime(DUPLICATE_CONTACT_INDEX - 1),
    firstName,
    lastName,
    company,
    email,
    mobile: '+49 171 39200 99',
  });
}

/**
 * Creates a team in the middle of a fair, through the API. Returns what `createTeam` does, plus
 * `members`, `materials` and `leads` (newest first, then the duplicate).
 *
 * @param {boolean} [options.hasUniqueEmails] lets several demo teams share one server
 */
export async function seedDemoTeam(apiUrl, {language = 'en', hasUniqueEmails = false} = {}) {
  const [adminValues, ...memberValues] = DEMO_MEMBERS.map(({displayName, email}) => ({
    displayName,
    email: hasUniqueEmails ? email.replace('@', `.${randomUUID().slice(0, 6)}@`) : email,
    language,
  }));
  const team = await createTeam(apiUrl, {admin: adminValues});
  const members = [team.admin];
  for (const values of memberValues) {
    members.push(await team.addMember(values));
  }
  const materials = await seedConfiguration(team, members);
  await seedMailSettings(team, members, materials);

  const leads = [...(await seedLeads(team, members)), await seedDuplicate(team, members)];
  await seedConsents(team, members, leads);
  await team.admin.api.importAttendees(team.event.id, createVisitorList());

  return {...team, members, materials, leads};
}
