import {recording, restoreVersion1Server} from './support.js';
import {createHash} from 'node:crypto';
import {getAnswerField, readAnswers} from '@fairjot/domain';
import {beforeAll, describe, expect, test} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {taskList as accountTasks} from '../../src/jobs/accounts.js';
import {taskList as exportTasks} from '../../src/jobs/exports.js';
import {taskList as mailTasks} from '../../src/jobs/mail.js';
import {recognizeNextCard} from '../../src/services/leads/cardRecognition.js';
import {createOptOutLookup} from '../../src/services/mail/optOuts.js';
import {getExpectedLead} from '../fixtures/format-1/getExpectedLead.js';
import {getExpectedTeam} from '../fixtures/format-1/getExpectedTeam.js';
import {requestAnonymously, requestAs, requestPublicUrl} from '../support/api.js';
import {runQueuedJobs} from '../support/jobs.js';
import {pullLeads} from '../support/leads.js';
import {runScript} from '../support/processes.js';
import {smtpListener} from '../support/smtp.js';

const {accounts, eventIds, leadIds} = recording;
const getRecordedLead = name => recording.leads.find(lead => lead.id === leadIds[name]);
const RECORDED_LEAD_NAMES = Object.keys(leadIds).filter(getRecordedLead);

let admin;
let upgradedLeads;

function refreshSession({refreshToken}) {
  return requestAnonymously().post('/auth/refresh').send({refreshToken});
}

async function pullEventLeads(member, eventId, since) {
  return (await pullLeads(member, {id: eventId}, since)).leads;
}

async function pullLead(name) {
  return (await pullEventLeads(admin, eventIds.current)).find(({id}) => id === leadIds[name]);
}

async function getSnapshot() {
  const query = {eventIds: [eventIds.current, eventIds.archived].join(',')};
  return (await requestAs(admin).get('/team').query(query).expect(200)).body;
}

async function hashDownload(url) {
  const {body} = await requestPublicUrl(url).responseType('blob').expect(200);
  return createHash('sha256').update(body).digest('hex');
}

beforeAll(async () => {
  await restoreVersion1Server();
  await runScript('cli/migrate.js');
  admin = (await refreshSession(accounts.admin).expect(200)).body;
  upgradedLeads = [
    ...(await pullEventLeads(admin, eventIds.current)),
    ...(await pullEventLeads(admin, eventIds.archived)),
  ];
});

test('an address is found at the event where version 1 captured it', async () => {
  const {email, eventId} = upgradedLeads.find(lead => lead.email && !lead.deleted);
  const otherEventId = eventId === eventIds.current ? eventIds.archived : eventIds.current;
  const request = requestAs(admin).post('/encounter-search').send({email, eventId: otherEventId});
  expect((await request.expect(200)).body.encounters).toMatchObject([{eventId}]);
});

test('the open follow-ups of version 1 are indexed by their assignee', async () => {
  const [rows] = await sequelize.query(
    'SELECT id, pending_assignee_id AS "assigneeId" FROM leads WHERE pending_assignee_id IS NOT NULL',
  );
  const expectedRows = upgradedLeads
    .filter(lead => lead.assigneeId && !lead.isFollowUpDone && !lead.deleted)
    .map(({id, assigneeId}) => ({id, assigneeId}));
  expect(expectedRows).not.toEqual([]);
  expect(new Set(rows)).toEqual(new Set(expectedRows));
});

describe('leads', () => {
  test.each(RECORDED_LEAD_NAMES)('keeps everything of the lead "%s"', name => {
    const lead = upgradedLeads.find(({id}) => id === leadIds[name]);

    expect(lead).toMatchObject(getExpectedLead(getRecordedLead(name)));
  });

  test.each(['erased', 'mergedAway'])('keeps no operation id with the lead "%s"', async name => {
    const [rows] = await sequelize.query('SELECT id FROM applied_operations WHERE lead_id = $1', {
      bind: [leadIds[name]],
    });

    expect(rows).toEqual([]);
  });

  test("opens another team's leads with that team's key", async () => {
    const {body: otherAdmin} = await refreshSession(accounts.otherTeamAdmin);

    const leads = await pullEventLeads(otherAdmin, eventIds.otherTeam);

    expect(leads).toMatchObject(recording.otherTeamLeads.map(getExpectedLead));
  });

  test('sends the next version of each lead to a device with a cursor of version 1', async () => {
    const page = await pullLeads(admin, {id: eventIds.current}, recording.cursor);

    expect(page).toMatchObject({
      isReset: false,
      leads: recording.leads
        .filter(lead => lead.eventId === eventIds.current)
        .map(({id, version}) => ({id, version: version + 1})),
    });
  });
});

describe('answers', () => {
  const findLead = name => upgradedLeads.find(({id}) => id === leadIds[name]);

  test.each([
    ['worked', 'What are they interested in?', {status: 'current', value: ['Grippers', 'Servise']}],
    ['worked', 'When will they decide?', {status: 'current', options: [{isRetired: false}]}],
    ['worked', 'How many units do they run?', {status: 'current'}],
    ['worked', 'Products?', {status: 'retired', value: 'Two palletizers'}],
    ['worked', 'Which hall did they come from?', {status: 'retired'}],
    ['withdrawnAnswer', 'When will they decide?', {status: 'withdrawn'}],
  ])('reads the answer of "%s" to "%s"', async (name, text, expectedReading) => {
    const questions = (await getSnapshot()).questions.filter(
      ({eventId}) => eventId === eventIds.current,
    );

    const {readings} = readAnswers(findLead(name).answers, questions);

    expect(readings.find(reading => reading.text === text)).toMatchObject(expectedReading);
  });

  test('keeps the last write of each answer', () => {
    const listWrites = ({answers, fieldWrites}) =>
      answers.map(({questionId}) => fieldWrites[getAnswerField(questionId)]);

    expect(listWrites(findLead('worked'))).toEqual(listWrites(getRecordedLead('worked')));
  });
});

describe('team', () => {
  test('keeps the configuration', async () => {
    const body = await getSnapshot();

    const members = recording.snapshot.members.map(member =>
      member.active ? member : {...member, email: null},
    );
    const questions = recording.snapshot.questions.map(
      ({id: _id, options, condition, ...question}) => ({
        ...question,
        options: options.map(label => ({label})),
        condition: condition && {values: condition.values},
      }),
    );
    const team = getExpectedTeam(recording.snapshot.team);
    expect(body).toMatchObject({...recording.snapshot, team, members, questions});
  });

  test('accepts a password of version 1', async () => {
    const {email, password} = accounts.member;

    const {body} = await requestAnonymously().post('/auth/login').send({email, password});

    expect(body.memberId).toBe(accounts.member.id);
  });

  test.each(['removedMember', 'deletedAccount'])('gives the %s no access', async name => {
    const {body: tokens} = await refreshSession(accounts[name]);

    const {status} = await requestAs(tokens).get('/team');

    expect(status).toBe(401);
  });
});

describe('files and links', () => {
  test('serves every media file unchanged', async () => {
    const items = Object.keys(recording.mediaHashesById).map(id => ({id, variant: 'original'}));

    const {body} = await requestAs(admin).post('/media/urls').send({items}).expect(200);

    const hashes = await Promise.all(
      body.urls.map(async ({id, url}) => [id, await hashDownload(url)]),
    );
    expect(Object.fromEntries(hashes)).toEqual(recording.mediaHashesById);
  });

  test('serves a finished export unchanged', async () => {
    const {body} = await requestAs(admin).get(`/exports/${recording.exports.doneId}`).expect(200);

    expect(await hashDownload(body.url)).toBe(recording.exports.doneHash);
  });

  test('accepts the unsubscribe link of a delivered mail', async () => {
    const {status} = await requestPublicUrl(recording.optOutPath, 'post');

    expect(status).toBe(200);
  });

  test('keeps an opt-out', async () => {
    const {email} = getRecordedLead('optedOut');

    const {body} = await requestAs(admin).get('/team');

    expect(createOptOutLookup(body.optOuts)(email)).not.toBeNull();
  });
});

describe('queued jobs', () => {
  test("sends the queued mail once, with its sender's name", async () => {
    const [{toEmail, body}] = getRecordedLead('queuedMail').sentMails;

    await runQueuedJobs(mailTasks);

    expect(smtpListener.messages).toMatchObject([
      {to: {text: toEmail}, text: expect.stringContaining(body)},
    ]);
  });

  test('reads the waiting card', async () => {
    const recognizeCard = async () => ({fields: {lastName: 'Probe'}, uncertainFields: []});

    await runQueuedJobs({recognizeNextCard: () => recognizeNextCard(recognizeCard)});

    expect(await pullLead('awaitingRecognition')).toMatchObject({lastName: 'Probe'});
  });

  test('generates the queued export', async () => {
    await runQueuedJobs(exportTasks);

    const {body} = await requestAs(admin).get(`/exports/${recording.exports.queuedId}`);
    expect(body).toMatchObject({status: 'done', leadCount: 1});
  });

  test('sends the requested password reset code', async () => {
    await runQueuedJobs(accountTasks);

    expect(smtpListener.messages).toMatchObject([{to: {text: accounts.signedOutMember.email}}]);
  });
});
