import {LIMITS} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {RETAINED_IDS_PER_DEVICE} from '../../src/services/leads/appliedOperations.js';
import {requestAs} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';
import {createOperation, pushMerge, pushOperations, saveLead} from '../support/leads.js';
import {findRowsContaining} from '../support/tables.js';

let team, admin, member, event, lead;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  member = await createMember(team);
  lead = await saveLead(member, event);
});

function createUpdate({id}, fields) {
  return createOperation('lead.update', id, {fields});
}

/** Pushes more edits than the server retains ids of one device. */
async function pushManyEdits(author, {deviceId = author.id, ...body} = {}) {
  const {operationsPerBatch: length} = LIMITS;
  for (let editCount = 0; editCount <= RETAINED_IDS_PER_DEVICE; editCount += length) {
    const items = Array.from({length}, () => createUpdate(lead, {title: `Title ${editCount}`}));
    await requestAs(author)
      .post('/sync')
      .send({deviceId, items, ...body})
      .expect(200);
  }
}

/** Returns an applied update whose city the same device has since replaced with Bonn. */
async function pushReplacedUpdate(target = lead) {
  const update = createUpdate(target, {city: 'Köln'});
  await pushOperations(member, [update, createUpdate(target, {city: 'Bonn'})]);
  return update;
}

async function getCityAfterRedelivery(update) {
  const {leads} = await pushOperations(member, [update]);
  return leads.at(-1).city;
}

function eraseLead({id}) {
  return requestAs(admin).post(`/leads/${id}/erasure`).expect(200);
}

test('retains a bounded number of ids of a device', async () => {
  await pushManyEdits(member);

  const [rows] = await sequelize.query('SELECT id FROM applied_operations WHERE lead_id = $1', {
    bind: [lead.id],
  });
  expect(rows).toHaveLength(RETAINED_IDS_PER_DEVICE);
});

describe('a redelivered operation has no effect', () => {
  test("after many edits of the member's other device", async () => {
    const update = await pushReplacedUpdate();
    await pushManyEdits(member, {deviceId: 'other-device'});

    expect(await getCityAfterRedelivery(update)).toBe('Bonn');
  });

  test('after many edits of a teammate who uses the same device id', async () => {
    const update = await pushReplacedUpdate();
    await pushManyEdits(admin, {deviceId: member.id});

    expect(await getCityAfterRedelivery(update)).toBe('Bonn');
  });

  test('after many edits that named it as remaining in the outbox', async () => {
    const update = await pushReplacedUpdate();
    await pushManyEdits(member, {otherOperationIds: [update.id]});

    expect(await getCityAfterRedelivery(update)).toBe('Bonn');
  });

  test('after many edits from an outbox that was too long to list', async () => {
    const update = await pushReplacedUpdate();
    await pushManyEdits(member, {otherOperationIds: null});

    expect(await getCityAfterRedelivery(update)).toBe('Bonn');
  });

  test('after its lead was merged away', async () => {
    const source = await saveLead(member, event);
    const update = await pushReplacedUpdate(source);
    await pushMerge(admin, lead, source);

    expect(await getCityAfterRedelivery(update)).toBe('Bonn');
  });

  test('within the batch that first holds it', async () => {
    const update = createUpdate(lead, {city: 'Köln'});
    const items = [update, createUpdate(lead, {city: 'Bonn'}), update];

    expect((await pushOperations(member, items)).leads).toMatchObject([{city: 'Bonn'}]);
  });
});

test('applies an earlier operation that first arrives after many later ones', async () => {
  const update = createUpdate(lead, {city: 'Köln'});
  await pushManyEdits(member, {otherOperationIds: [update.id]});

  expect((await pushOperations(member, [update])).leads).toMatchObject([{city: 'Köln'}]);
});

describe('erasure', () => {
  test("deletes the ids of the lead's operations", async () => {
    const update = await pushReplacedUpdate();

    await eraseLead(lead);

    expect(await findRowsContaining([update.id])).toEqual([]);
  });

  test('deletes the ids of the leads that were merged into it', async () => {
    const source = await saveLead(member, event);
    const earlyUpdate = await pushReplacedUpdate(source);
    await pushMerge(admin, lead, source);
    const lateUpdate = await pushReplacedUpdate(source);

    await eraseLead(lead);

    expect(await findRowsContaining([earlyUpdate.id, lateUpdate.id])).toEqual([]);
  });
});
