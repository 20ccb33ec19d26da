// Calls every operation of openapi.yaml as each kind of caller, and compares with its `x-access`.
//
// Each operation of a member or admin needs an entry in requests/, under its operationId. The entry
// gets `{team, admin, member, event, marker}`, stores data that contains `marker`, and returns:
//   send(api)        a valid request for that data
//   otherTeamStatus  the status that another team's admin gets (default 404)
//   secrets          further values that the response to that admin must not contain
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {requestAnonymously, requestAs} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';
import {dumpRows, findRowsContaining} from '../support/tables.js';
import {listExpressRoutes, listOperations} from './operations.js';

const operations = listOperations();
const requestFactories = Object.assign(
  {},
  ...Object.values(import.meta.glob('./requests/*.js', {eager: true, import: 'default'})),
);

async function prepareRequest(operationId) {
  expect(requestFactories, 'requests/ needs an entry').toHaveProperty(operationId);
  const marker = `Marker${randomUUID()}`;
  const {team, admin, event} = await createTeam({name: marker});
  const context = {team, admin, event, marker, member: await createMember(team)};
  return {...context, ...(await requestFactories[operationId](context))};
}

function expectSuccess(response) {
  expect(response.ok, `${response.status} ${response.text}`).toBe(true);
}

function selectOperations(...accessRules) {
  return operations.filter(({access}) => accessRules.includes(access));
}

test('openapi.yaml lists exactly the routes that the server handles', () => {
  expect(listExpressRoutes().sort()).toEqual(operations.map(({route}) => route).sort());
});

test('every operation has an access rule', () => {
  expect(selectOperations('public', 'token', 'removed', 'member', 'admin')).toEqual(operations);
});

test('exactly the public operations declare no security', () => {
  expect(operations.filter(({security}) => security?.length === 0)).toEqual(
    selectOperations('public'),
  );
});

test.each(selectOperations('public'))('$route needs no session', async ({method, pathTemplate}) => {
  const response = await requestAnonymously()[method](pathTemplate.replace(/\{\w+\}/g, 'unknown'));

  expect([401, 500]).not.toContain(response.status);
});

describe.each(selectOperations('member', 'admin'))('$route', ({operationId, access}) => {
  test('refuses an anonymous caller', async () => {
    const {send} = await prepareRequest(operationId);

    const {body} = await send(requestAnonymously()).expect(401);

    expect(body.error.code).toBe('ACCESS_TOKEN_INVALID');
  });

  test('refuses a removed member', async () => {
    const {send, admin, member} = await prepareRequest(operationId);
    await requestAs(admin).delete(`/members/${member.id}`).expect(200);

    const {body} = await send(requestAs(member)).expect(401);

    expect(body.error.code).toBe('MEMBER_REMOVED');
  });

  if (operationId !== 'deleteAccount') {
    test('refuses a removed member who signed in again', async () => {
      const {send, team} = await prepareRequest(operationId);

      const {body} = await send(requestAs(await createMember(team, {active: false}))).expect(401);

      expect(body.error.code).toBe('MEMBER_REMOVED');
    });
  }

  if (access === 'member') {
    test('accepts a member', async () => {
      const {send, member} = await prepareRequest(operationId);

      expectSuccess(await send(requestAs(member)));
    });
  } else {
    test('refuses a member', async () => {
      const {send, member} = await prepareRequest(operationId);

      const {body} = await send(requestAs(member)).expect(403);

      expect(body.error.code).toBe('FORBIDDEN');
    });

    test('accepts an admin', async () => {
      const {send, admin} = await prepareRequest(operationId);

      expectSuccess(await send(requestAs(admin)));
    });
  }

  test("shows none of the team's data to another team's admin", async () => {
    const {
      send,
      team,
      admin,
      member,
      marker,
      otherTeamStatus = 404,
      secrets = [],
    } = await prepareRequest(operationId);
    const {admin: otherTeamAdmin} = await createTeam();

    const {text} = await send(requestAs(otherTeamAdmin)).expect(otherTeamStatus);

    const values = [marker, team.id, admin.email, member.email, ...secrets];
    expect(values.filter(value => text.includes(value))).toEqual([]);
  });

  test("lets another team's admin change none of the team's data", async () => {
    const {send, team, event} = await prepareRequest(operationId);
    const existingRows = await dumpRows();
    const teamRows = await findRowsContaining([team.id, event.id]);
    const {admin: otherTeamAdmin} = await createTeam();

    await send(requestAs(otherTeamAdmin));

    const remainingRows = new Set(await dumpRows());
    expect(existingRows.filter(row => !remainingRows.has(row))).toEqual([]);
    expect(await findRowsContaining([team.id, event.id])).toEqual(teamRows);
  });
});
