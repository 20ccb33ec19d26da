import {recording, restoreVersion1Server} from './support.js';
import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, test} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {Team} from '../../src/models/index.js';
import {findLead} from '../../src/services/leads/leadReader.js';
import {hashPassword} from '../../src/services/passwords.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {runScript} from '../support/processes.js';

const {accounts, leadIds, snapshot} = recording;
const rejoinedMember = {...accounts.removedMember, id: randomUUID(), password: 'another password'};

/** Stores what version 1 stored when the removed member rejoined with another password. */
async function insertDuplicateMember() {
  const {id, email, password} = rejoinedMember;
  await sequelize.query(
    "INSERT INTO members VALUES ($1, $2, $3, 'Timothy Okafor', $4, 'member', true, now())",
    {bind: [id, snapshot.team.id, email, await hashPassword(password)]},
  );
}

async function logIn({email, password}) {
  return (await requestAnonymously().post('/auth/login').send({email, password}).expect(200)).body;
}

async function deleteAccount(account) {
  await requestAs(await logIn(account))
    .post('/account/deletion')
    .send({password: account.password, scope: 'account'})
    .expect(204);
}

const readLead = name => findLead(snapshot.team.id, leadIds[name]);

beforeAll(async () => {
  await restoreVersion1Server();
  await insertDuplicateMember();
  await runScript('cli/migrate.js');
});

describe('a member who rejoined with another password', () => {
  test('is one member, who names the previous id', async () => {
    const {body} = await requestAs(await logIn(rejoinedMember)).get('/team');

    expect(body.members.filter(({displayName}) => displayName.includes('Okafor'))).toMatchObject([
      {id: rejoinedMember.id, previousIds: [accounts.removedMember.id]},
    ]);
  });

  test('owns the leads of the previous id', async () => {
    expect((await readLead('ofRemovedMember')).ownerId).toBe(rejoinedMember.id);
  });

  test('deletes the previous name with the account', async () => {
    await deleteAccount(rejoinedMember);

    expect(JSON.stringify(await readLead('ofRemovedMember'))).not.toContain('Okafor');
  });
});

test('removes the name of an account that version 1 deleted from its mails', async () => {
  expect((await readLead('ofDeletedAccount')).sentMails).toMatchObject([
    {
      subject: '[…] has an offer for Vegatec SL',
      body: 'Dear Carlos Vega,\n\nhere is our offer.\n\n[…]',
    },
    {body: expect.stringMatching(/^Hello Carlos Vega,.*Kind regards,\n\[…\]$/s)},
  ]);
});

test("removes a sender's name from a mail of version 1, and keeps the namesake's", async () => {
  await deleteAccount(accounts.member);

  const [{body}] = (await readLead('namesakeOfSender')).sentMails;
  expect(body).toMatch(/^Hello Jonas Weber,.*Kind regards,\n\[…\]$/s);
});

test("keeps an existing team's daily mail limit", async () => {
  expect((await Team.findByPk(snapshot.team.id)).dailyMailLimit).toBe(5000);
});
