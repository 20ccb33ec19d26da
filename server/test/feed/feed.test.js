import {randomUUID} from 'node:crypto';
import {markUnreviewed} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {Lead} from '../../src/models/index.js';
import {updateLead, writeLeads} from '../../src/services/leads/leadWriter.js';
import {requestAs} from '../support/api.js';
import {createEvent, createTeam} from '../support/factories.js';
import {createPoller, createToken, requestFeed} from '../support/feed.js';
import {
  createLeadOperation,
  createNoteOperation,
  createOperation,
  pushMerge,
  pushOperations,
  saveLead,
} from '../support/leads.js';
import {markRestored} from '../support/restores.js';

const REVIEWED = {lastName: 'Probe', isReviewed: true};

let team, admin, event, secret, pollFeed;

const push = (op, lead, payload) =>
  pushOperations(admin, [createOperation(op, lead.id, payload, {version: lead.version})]);
const saveScan = () => saveLead(admin, event, {}, {cardImageId: randomUUID()});

async function savePolledLead() {
  const lead = await saveLead(admin, event, REVIEWED);
  await pollFeed();
  return lead;
}

async function saveLeads(leadCount, targetEvent = event) {
  const operations = Array.from({length: leadCount}, () =>
    createLeadOperation(targetEvent, REVIEWED),
  );
  await pushOperations(admin, operations);
  return operations.map(({leadId}) => leadId);
}

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  ({secret} = await createToken(admin));
  pollFeed = createPoller(secret);
});

describe('changes', () => {
  test('returns an unchanged lead only once', async () => {
    await savePolledLead();

    expect(await pollFeed()).toEqual([]);
  });

  test('returns a lead once in its current state after several changes', async () => {
    const lead = await savePolledLead();

    await pushOperations(admin, [createNoteOperation(lead.id, 'First')]);
    await pushOperations(admin, [createNoteOperation(lead.id, 'Second')]);

    expect(await pollFeed()).toMatchObject([{id: lead.id, notes: 'First\n\nSecond'}]);
  });

  test('leaves out an unreviewed scan', async () => {
    await saveScan();

    expect(await pollFeed()).toEqual([]);
  });

  test('returns a scan once it is reviewed', async () => {
    const scan = await saveScan();
    await pollFeed();

    await push('lead.update', scan, {fields: REVIEWED});

    expect(await pollFeed()).toMatchObject([{type: 'lead', id: scan.id}]);
  });

  test('returns only the consent of a lead that is under review again', async () => {
    const lead = await savePolledLead();

    await updateLead(team.id, lead.id, stored => markUnreviewed({...stored, city: 'Bnon'}));

    const [item] = await pollFeed();
    expect(item).toMatchObject({type: 'inReview', id: lead.id, consentStatus: 'none'});
    expect(item).not.toHaveProperty('city');
  });

  test('reports a deletion with ids only', async () => {
    const lead = await savePolledLead();

    await push('lead.delete', lead);

    expect(await pollFeed()).toEqual([{type: 'deleted', id: lead.id, eventId: event.id}]);
  });

  test('returns a restored lead again', async () => {
    const lead = await savePolledLead();
    const {leads} = await push('lead.delete', lead);
    await pollFeed();

    await push('lead.restore', leads[0]);

    expect(await pollFeed()).toMatchObject([{type: 'lead', id: lead.id}]);
  });

  test('reports an erasure with ids only', async () => {
    const lead = await savePolledLead();

    await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);

    expect(await pollFeed()).toEqual([{type: 'erased', id: lead.id, eventId: event.id}]);
  });

  test('reports a merge with its survivor', async () => {
    const [survivor, source] = [await savePolledLead(), await savePolledLead()];

    await pushMerge(admin, survivor, source, []);

    const items = (await pollFeed()).sort((first, second) => first.type.localeCompare(second.type));
    expect(items).toMatchObject([
      {type: 'lead', id: survivor.id},
      {type: 'merged', id: source.id, mergedIntoId: survivor.id},
    ]);
  });

  test("holds none of another team's leads", async () => {
    const other = await createTeam();
    await saveLead(other.admin, other.event, REVIEWED);

    expect(await pollFeed()).toEqual([]);
  });
});

describe('the cursor', () => {
  test('pages through the leads of all events, each once', async () => {
    const otherEvent = await createEvent(team, {archived: true});
    const leadIds = [...(await saveLeads(100)), ...(await saveLeads(100, otherEvent))];
    leadIds.push(...(await saveLeads(50)));

    const items = await pollFeed();

    expect(items.map(({id}) => id).sort()).toEqual(leadIds.sort());
  });

  test('ends a page of large leads early and loses none', async () => {
    const leadIds = await saveLeads(12);
    for (const leadId of leadIds) {
      await updateLead(team.id, leadId, lead => ({...lead, nextStep: 'x'.repeat(300_000)}));
    }

    const {body} = await requestFeed(secret).expect(200);

    expect(body.items.length).toBeLessThan(12);
    expect((await pollFeed()).map(({id}) => id).sort()).toEqual(leadIds.sort());
  });

  test('can be repeated after a lost response', async () => {
    const {cursor} = (await requestFeed(secret)).body;
    await saveLeads(2);
    const lostResponse = await requestFeed(secret, cursor);

    const {body} = await requestFeed(secret, cursor);

    expect([body.items.length, body]).toEqual([2, lostResponse.body]);
  });

  test('is independent of other integrations', async () => {
    const pollOtherFeed = createPoller((await createToken(admin)).secret);
    const lead = await savePolledLead();

    expect(await pollOtherFeed()).toMatchObject([{id: lead.id}]);
  });

  test('does not skip a write that commits after a later one', async () => {
    const slowLead = await savePolledLead();
    const otherEvent = await createEvent(team);
    const changeLead = workspace => workspace.setLead({...slowLead, favorite: true});

    await writeLeads({teamId: team.id, leadIds: [slowLead.id]}, changeLead, async () => {
      await saveLeads(1, otherEvent);
      await pollFeed();
    });

    expect(await pollFeed()).toMatchObject([{id: slowLead.id, favorite: true}]);
  });

  test('returns a locked lead with a later request', async () => {
    const [leadId] = await saveLeads(1);

    await sequelize.transaction(async transaction => {
      await Lead.findByPk(leadId, {lock: true, transaction});
      await pollFeed();
    });

    expect(await pollFeed()).toMatchObject([{id: leadId}]);
  });

  test('expires with a backup restore', async () => {
    const {cursor} = (await requestFeed(secret)).body;
    await markRestored(team, [admin]);

    const {body} = await requestFeed((await createToken(admin)).secret, cursor).expect(410);

    expect(body.error.code).toBe('CURSOR_EXPIRED');
  });

  test('is refused when it is ahead of the feed', async () => {
    const {cursor} = (await requestFeed(secret)).body;

    const {body} = await requestFeed(secret, cursor.replace(/\d+$/, '7')).expect(410);

    expect(body.error.code).toBe('CURSOR_EXPIRED');
  });

  test('is refused when it is malformed', async () => {
    const {body} = await requestFeed(secret, 'null').expect(400);

    expect(body.error.field).toBe('cursor');
  });

  test('can be empty on the first request', async () => {
    await saveLeads(1);

    expect((await requestFeed(secret, '').expect(200)).body.items).toHaveLength(1);
  });
});
