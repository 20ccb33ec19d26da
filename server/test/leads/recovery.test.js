import {randomUUID} from 'node:crypto';
import {applyOperation, compactLead, createTombstone} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  Lead,
  LeadBaseline,
  MailOptOut,
  Media,
  Member,
  PendingMail,
} from '../../src/models/index.js';
import {
  hashAddress,
  isOptedOut,
  readOptOuts,
  recordOptOut,
} from '../../src/services/mail/optOuts.js';
import {requestAnonymously, requestAs} from '../support/api.js';
import {buildRegistration, createMember, createTeam} from '../support/factories.js';
import {
  createMailOperation,
  createNoteOperation,
  pushMerge,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {addPhoto, uploadMedia} from '../support/media.js';
import {markRestored, postCopies} from '../support/restores.js';

let team, admin, member, event, lead;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  member = await createMember(team);
  lead = await saveLead(member, event);
});

const restoreTeam = () => markRestored(team, [admin, member]);
const buildLostLead = values => ({...lead, id: randomUUID(), ...values});

/** Returns the lead as a device holds it after an operation that the backup lacks. */
function applyLostOperation(operation, baseLead = lead) {
  const context = {memberId: member.id, deviceId: 'lost', timestamp: new Date().toISOString()};
  return {...applyOperation(baseLead, operation, context), version: baseLead.version + 1};
}

async function sendCopy(sender, copy, restoreId) {
  return (await postCopies(sender, [copy], restoreId).expect(200)).body.results[0].isComplete;
}

/** Returns the lead's tombstone, and puts its previous row back. */
async function loseTombstone(leadId, createTombstoneRow) {
  const row = await Lead.findByPk(leadId, {raw: true});
  await createTombstoneRow();
  const tombstone = await reloadLead(admin, {id: leadId});
  await Lead.update(row, {where: {id: leadId}});
  return tombstone;
}

test("refuses an admin's copy before mark-restored", async () => {
  const {body} = await postCopies(admin, [buildLostLead()]).expect(409);

  expect(body.error.code).toBe('NOT_RESTORED');
});

test('refuses a copy from the present history', async () => {
  await restoreTeam();

  await postCopies(admin, [buildLostLead()], admin.restoreId).expect(409);
});

test("takes another member's lead from an admin, under its owner", async () => {
  const copy = buildLostLead();
  await restoreTeam();

  await sendCopy(admin, copy);

  expect(await reloadLead(admin, copy)).toMatchObject({lastName: 'Probe', ownerId: member.id});
});

test("takes no other member's lead from a member", async () => {
  const copy = buildLostLead({ownerId: admin.id});
  await restoreTeam();

  expect([await sendCopy(member, copy), await reloadLead(admin, copy)]).toEqual([false, null]);
});

test('creates no account for an unknown owner', async () => {
  await restoreTeam();

  await sendCopy(admin, buildLostLead({ownerId: randomUUID()}));

  expect(await Member.count({where: {teamId: team.id}})).toBe(2);
});

test('queues no mail', async () => {
  await restoreTeam();

  await sendCopy(member, applyLostOperation(createMailOperation(lead.id)));

  expect(await PendingMail.count({where: {teamId: team.id}})).toBe(0);
});

test('asks only for copies that are newer than the backup', async () => {
  const [newerId, unknownId] = [(await saveLead(member, event)).id, randomUUID()];
  await restoreTeam();
  const leads = [lead, {id: newerId, version: 2}, {id: unknownId, version: 1}];

  const {body} = await requestAs(member).post('/recovery/versions').send({restoreId: null, leads});

  expect(body.neededIds).toEqual([newerId, unknownId]);
});

test('takes a copy from before an earlier restore', async () => {
  const copy = applyLostOperation(createNoteOperation(lead.id, 'Lost'));
  await restoreTeam();
  await pushOperations(member, [createNoteOperation(lead.id, 'Between')]);
  await restoreTeam();

  await sendCopy(member, copy);

  expect((await reloadLead(admin, lead)).notes).toMatchObject([{text: 'Lost'}, {text: 'Between'}]);
});

test("adds a copy's changes to the lead that it has since been merged into", async () => {
  const survivor = await saveLead(admin, event);
  await restoreTeam();
  await pushMerge(admin, survivor, lead);

  await sendCopy(member, applyLostOperation(createNoteOperation(lead.id, 'Lost')));

  expect((await reloadLead(admin, survivor)).notes).toMatchObject([{text: 'Lost'}]);
});

test.each([
  ['a member index', compact => ({...compact, ownerId: 7})],
  ['a version', compact => ({...compact, version: 2 ** 40})],
  ['a value type', compact => ({...compact, notes: 'text'})],
])('refuses a copy with %s that is invalid', async (_name, changeCopy) => {
  await restoreTeam();
  const leads = [changeCopy(compactLead(lead))];

  await requestAs(admin).post('/recovery/leads').send({restoreId: null, leads}).expect(400);
});

test("lets a restored team's admin change no lead of another team", async () => {
  const other = await createTeam();
  await markRestored(other.team, [other.admin]);
  const copies = [event.id, other.event.id].flatMap(eventId => [
    {...lead, eventId, city: 'Köln', version: 9},
    createTombstone({...lead, eventId}),
  ]);

  await postCopies(other.admin, copies).expect(200);

  expect(await reloadLead(admin, lead)).toEqual(lead);
});

describe('a file', () => {
  function buildScan(cardImageId) {
    return buildLostLead({cardImageId, ocrStatus: 'done', uploadedMediaIds: [cardImageId]});
  }

  test('is requested from the devices until one uploads it', async () => {
    const copy = buildScan(randomUUID());
    const listMissing = async () => (await requestAs(admin).get('/media/missing')).body.items;
    await restoreTeam();
    await sendCopy(admin, copy);
    const [item] = await listMissing();

    await uploadMedia(member, item).expect(200);

    expect([item.id, await listMissing()]).toEqual([copy.cardImageId, []]);
  });

  test('of another lead is not deleted with a copy that names it', async () => {
    const copy = buildScan(await addPhoto(member, lead));
    await restoreTeam();
    await sendCopy(member, copy);

    await requestAs(admin).post(`/leads/${copy.id}/erasure`).expect(200);

    expect(await Media.count({where: {leadId: lead.id}})).toBe(1);
  });
});

describe('an erasure', () => {
  const eraseLead = () => requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);

  test("returns from any member's device", async () => {
    const tombstone = await loseTombstone(lead.id, eraseLead);
    await restoreTeam();

    await sendCopy(member, tombstone);

    expect(await reloadLead(admin, lead)).toMatchObject({erased: true});
  });

  test('cannot be invented by a member', async () => {
    await restoreTeam();

    await sendCopy(member, {...createTombstone(lead), signature: 'x'.repeat(22)});

    expect(await reloadLead(admin, lead)).toEqual(lead);
  });

  test('outlasts a later copy of the lead', async () => {
    await restoreTeam();
    await eraseLead();

    await sendCopy(admin, {...lead, version: 9});

    expect(await reloadLead(admin, lead)).toMatchObject({erased: true});
  });

  test("deletes the digests of the lead's values", async () => {
    await restoreTeam();

    await eraseLead();

    expect(await LeadBaseline.findOne({where: {leadId: lead.id}})).toMatchObject({parts: null});
  });
});

test("moves a merged-away lead's files to its survivor", async () => {
  const survivor = await saveLead(admin, event);
  const photoId = await addPhoto(member, lead);
  await restoreTeam();

  await sendCopy(admin, createTombstone({...lead, version: 9}, survivor.id));

  expect(await Media.findOne({where: {id: photoId}})).toMatchObject({leadId: survivor.id});
});

test("takes an opt-out from an admin's snapshot", async () => {
  const addressHash = await hashAddress(team.id, 'alex@probe.example');
  await recordOptOut(team.id, addressHash);
  const [[hash, createdAt]] = Object.entries((await readOptOuts(team.id)).timesByHash);
  await MailOptOut.destroy({where: {teamId: team.id}});
  await restoreTeam();

  await requestAs(admin)
    .post('/recovery/opt-outs')
    .send({restoreId: null, optOuts: [{hash, createdAt}]});

  expect(await isOptedOut(team.id, addressHash)).toBe(true);
});

describe('a member whom the backup lacks', () => {
  async function joinTeam({inviteCode}, email) {
    const registration = buildRegistration({
      email,
      inviteCode,
      expiredTokens: [member.accessToken],
    });
    const response = await requestAnonymously().post('/auth/register').send(registration);
    return response.body.memberId;
  }

  async function loseMember() {
    await markRestored(team, []);
    await Member.destroy({where: {id: member.id}});
  }

  test('has an expired session, and is not removed', async () => {
    await loseMember();

    expect((await requestAs(member).get('/team')).body.error.code).toBe('SESSION_EXPIRED');
  });

  test('gets their id back on joining again', async () => {
    await loseMember();

    expect(await joinTeam(team, member.email)).toBe(member.id);
  });

  test('does not pass their id to another address on the device', async () => {
    await loseMember();

    expect([member.id, undefined]).not.toContain(await joinTeam(team, `other.${member.email}`));
  });

  test('does not take their id to another team', async () => {
    const other = await createTeam();
    await markRestored(other.team, []);
    await loseMember();

    expect([member.id, undefined]).not.toContain(await joinTeam(other.team, member.email));
  });
});
