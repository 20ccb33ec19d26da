// One story with a real pg_dump and pg_restore: three devices work after the backup, and reconnect
// one after the other, the admin's last. Each test checks one thing in the result.
import {fork} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createMergeChange, getUnresolvedConflicts, listEarlierValues} from '@fairjot/domain';
import {logInMember, TEST_PASSWORD} from '../../dev/stack/apiClient.mjs';
import {createTeam, getRelativeDate} from '../../dev/stack/createTeam.mjs';
import {selectLeadSyncState, selectUnrecoveredLeadIds} from '../../src/sync';
import {startApp} from './startApp';

const PHOTO = readFileSync(path.resolve('dev/preview/cards/drivaro.jpg'));
const STORY_TIMEOUT_MS = 400_000;

const ids = {};
const observations = {};
let server, backend, team, laterEvent, adminApi, leadsById;
let adminApp, memberApp, laterApp, apps;

async function runServerCommand(name) {
  server.send(name);
  const [{backend: startedBackend, errorText}] = await once(server, 'message');
  if (errorText) {
    throw new Error(errorText);
  }
  backend = startedBackend;
}

async function synchronizeApps() {
  for (const app of [...apps, ...apps]) {
    await app.synchronize();
  }
}

const editLead = (app, leadId, fields) => app.saveChange('lead.update', leadId, {fields});

async function addPhoto(app, leadId) {
  const payload = {attachmentId: randomUUID(), kind: 'photo'};
  await app.saveChange('attachment.add', leadId, payload, app.createFile(PHOTO));
  return payload.attachmentId;
}

async function sendMail(app, leadId) {
  const [{id: templateId, name: templateName}] = team.templates;
  const text = {toEmail: 'alex@probe.example', subject: 'Thank you', body: 'Hello'};
  const payload = {mailId: randomUUID(), templateId, templateName, materialIds: [], ...text};
  await app.saveChange('mail.send', leadId, payload);
  while (app.getLead(leadId).sentMails[0].status !== 'sent') {
    await app.synchronize();
  }
}

const listAttendees = async api => (await api.get(`/events/${team.event.id}/attendees`)).attendees;

async function workBeforeBackup() {
  const [adminEmail, memberEmail] = ['mara@probe.example', 'jonas@probe.example'];
  team = await createTeam(backend.apiUrl, {admin: {email: adminEmail}});
  adminApp = startApp(backend.apiUrl, adminEmail);
  memberApp = startApp(backend.apiUrl, memberEmail);
  apps = [adminApp, memberApp];
  await adminApp.logIn();
  await memberApp.joinTeam(team.inviteCode);
  await Promise.all(apps.map(app => app.getSession().changeEvent(team.event.id)));
  for (const name of ['edited', 'contested', 'pending', 'erased', 'survivor', 'source']) {
    ids[name] = await memberApp.createLead(team.event.id, name);
  }
  await team.admin.api.importAttendees(team.event.id, 'Last name\nErasable\nListed');
  await synchronizeApps();
}

async function workAfterBackup() {
  const eventId = team.event.id;
  laterApp = startApp(backend.apiUrl, 'sam@probe.example');
  await laterApp.joinTeam(team.inviteCode);
  apps.push(laterApp);
  const dates = {startDate: getRelativeDate(0), endDate: getRelativeDate(1)};
  laterEvent = await team.admin.api.createEvent({
    name: 'Later',
    guideSourceEventId: eventId,
    ...dates,
  });
  await laterApp.getSession().changeEvent(eventId);
  await laterApp.getSession().changeEvent(laterEvent.id);
  await laterApp.synchronize();

  ids.later = await memberApp.createLead(eventId, 'later');
  ids.ofAdmin = await adminApp.createLead(eventId, 'ofAdmin');
  ids.ofLaterMember = await laterApp.createLead(eventId, 'ofLaterMember');
  ids.ofLaterEvent = await laterApp.createLead(laterEvent.id, 'ofLaterEvent');
  ids.photo = await addPhoto(memberApp, ids.later);
  ids.laterEventPhoto = await addPhoto(laterApp, ids.ofLaterEvent);
  await editLead(memberApp, ids.contested, {title: 'Lost'});
  await editLead(memberApp, ids.edited, {title: 'CTO'});
  await sendMail(memberApp, ids.edited);
  const unseenEdit = {op: 'lead.update', leadId: ids.edited, version: 1};
  await adminApp.getSession().saveChanges([{...unseenEdit, payload: {fields: {title: 'CEO'}}}]);
  const mergedLeads = [ids.survivor, ids.source].map(adminApp.getLead);
  await adminApp.getSession().saveChanges([createMergeChange(...mergedLeads, [])]);
  await team.admin.api.post(`/leads/${ids.erased}/erasure`);
  const {id: attendeeId} = (await listAttendees(team.admin.api)).find(
    ({lastName}) => lastName === 'Erasable',
  );
  await team.admin.api.delete(`/events/${eventId}/attendees/${attendeeId}`);
  // These raise the lost version above those that the restored server will assign.
  for (const text of ['First', 'Second', 'Third']) {
    await memberApp.addNote(ids.pending, text);
    await memberApp.synchronize();
  }
  await synchronizeApps();
}

/** A closed session still saves changes, and sends nothing. */
async function workOffline() {
  await Promise.all(apps.map(app => app.controller.closeSession()));
  await editLead(memberApp, ids.pending, {title: 'Offline'});
  await memberApp.addNote(ids.ofAdmin, 'Offline');
  ids.queuedPhoto = await addPhoto(memberApp, ids.later);
  await laterApp.addNote(ids.ofLaterMember, 'Offline');
}

async function listServerLeads() {
  const {events} = await adminApi.get('/team');
  const leadLists = await Promise.all(events.map(event => adminApi.listLeads(event.id)));
  return Object.fromEntries(leadLists.flat().map(lead => [lead.id, lead]));
}

async function workOnRestoredServer() {
  const credentials = {email: 'mara@probe.example', password: TEST_PASSWORD};
  adminApi = (await logInMember(backend.apiUrl, credentials)).api;
  const leads = await listServerLeads();
  for (const name of ['contested', 'pending', 'source']) {
    await adminApi.applyOperation(leads[ids[name]], 'lead.update', {fields: {title: 'Restored'}});
  }
}

async function reconnectApps() {
  ids.laterMember = laterApp.getSession().memberId;
  observations.endReasons = await Promise.all(
    apps.map(app => app.reopenUntilSignedOut(app.getSession().memberId)),
  );

  await memberApp.logIn();
  await memberApp.synchronize();
  observations.leadsAfterMember = await listServerLeads();
  observations.waitingState = selectLeadSyncState(
    memberApp.getState(),
    memberApp.getLead(ids.ofAdmin),
  );
  observations.memberCount = (await adminApi.get('/team')).members.length;

  await laterApp.joinTeam(team.inviteCode);
  await laterApp.synchronize();
  await laterApp.controller.signOut();

  await adminApp.logIn();
  await adminApp.synchronize();
  await laterApp.logIn();
  await laterApp.getSession().changeEvent(team.event.id);
  await synchronizeApps();
}

beforeAll(async () => {
  server = fork(path.resolve('e2e/sync/restorableServer.mjs'), {env: process.env});
  await runServerCommand('start');
  await workBeforeBackup();
  await runServerCommand('backUp');
  await workAfterBackup();
  await workOffline();
  await runServerCommand('restore');
  await workOnRestoredServer();
  await reconnectApps();
  leadsById = await listServerLeads();
}, STORY_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all((apps ?? []).map(app => app.controller.closeSession()));
  server.disconnect();
  await once(server, 'exit');
});

const getLead = name => leadsById[ids[name]];
const listConflictValues = name => getUnresolvedConflicts(getLead(name)).map(({value}) => value);

test('ends each session as expired, also that of a member who joined later', () => {
  expect(observations.endReasons).toEqual(apps.map(() => 'SESSION_EXPIRED'));
});

describe("with only a member's device back", () => {
  const isOnServer = name => observations.leadsAfterMember[ids[name]]?.lastName === name;

  test("the server has that member's later lead, and nobody else's", () => {
    expect(['later', 'ofAdmin', 'ofLaterMember'].filter(isOnServer)).toEqual(['later']);
  });

  test("the device keeps a colleague's lead, and does not call it synced", () => {
    expect(observations.waitingState).not.toBe('synced');
  });

  test('an erased and a merged-away lead are gone again', () => {
    expect(['erased', 'source'].filter(isOnServer)).toEqual([]);
  });

  test('no account has been created', () => {
    expect(observations.memberCount).toBe(2);
  });
});

test('a listed person who was erased after the backup is gone again', async () => {
  expect(await listAttendees(adminApi)).toMatchObject([{lastName: 'Listed'}]);
});

test('returns a later edit with the value that it displaced', () => {
  expect([getLead('edited').title, listConflictValues('edited')]).toEqual(['CEO', ['CTO']]);
});

test('returns the mail history', () => {
  expect(getLead('edited').sentMails).toMatchObject([{status: 'sent'}]);
});

test('sends no mail', async () => {
  expect(await (await fetch(`${backend.inboxUrl}/api/email`)).json()).toEqual([]);
});

test('keeps a lost edit beside an edit on the restored server', () => {
  expect([getLead('contested').title, listConflictValues('contested')]).toEqual([
    'Restored',
    ['Lost'],
  ]);
});

test('keeps an edit on the restored server beside an edit that was still unsent', () => {
  expect([getLead('pending').title, listConflictValues('pending')]).toEqual([
    'Offline',
    ['Restored'],
  ]);
});

test('repeats a merge with what its source gained on the restored server', () => {
  const lead = getLead('survivor');
  expect([lead.title, listEarlierValues(lead)]).toMatchObject(['Restored', [{value: 'source'}]]);
});

test("sends a member's unsent note once the colleague's lead is back", () => {
  expect(getLead('ofAdmin').notes).toMatchObject([{text: 'Offline'}]);
});

test('gives a member who joins again their lead and their unsent note', () => {
  expect(laterApp.getLead(ids.ofLaterMember)).toMatchObject({
    ownerId: laterApp.getSession().memberId,
    notes: [{text: 'Offline', authorId: ids.laterMember}],
  });
});

test('returns a later event with its guide', async () => {
  const {questions} = await adminApi.get('/team');
  const guide = questions.filter(question => question.eventId === laterEvent.id);
  expect(guide.map(({text}) => text)).toEqual(team.questions.map(({text}) => text));
});

test("returns the later event's lead from a device that has signed out meanwhile", () => {
  expect(getLead('ofLaterEvent')).toMatchObject({lastName: 'ofLaterEvent'});
});

test.each(['photo', 'queuedPhoto', 'laterEventPhoto'])('serves the %s', async name => {
  const {urls} = await adminApi.post('/media/urls', {
    items: [{id: ids[name], variant: 'original'}],
  });
  expect((await fetch(urls[0].url)).headers.get('Content-Type')).toBe('image/jpeg');
});

test('leaves no copy and no outbox item on a device', () => {
  const listRemains = app => [...selectUnrecoveredLeadIds(app.getState()), ...app.getItems()];
  expect(apps.flatMap(listRemains)).toEqual([]);
});

test("shows the server's leads on each device", () => {
  const leads = Object.values(leadsById).filter(
    lead => lead.eventId === team.event.id && !lead.erased,
  );
  expect(apps.map(app => leads.map(({id}) => app.getLead(id)))).toEqual(apps.map(() => leads));
});
