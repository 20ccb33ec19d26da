import {randomUUID} from 'node:crypto';
import {applyRecognition, createColleagueChanges} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {taskList} from '../../src/jobs/maintenance.js';
import {Lead} from '../../src/models/index.js';
import {updateLead} from '../../src/services/leads/leadWriter.js';
import {requestAs} from '../support/api.js';
import {saveAttendees} from '../support/attendees.js';
import {createTeam} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {
  createOperation,
  createUpdate,
  pushMerge,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {markRestored, postCopies} from '../support/restores.js';

const COMPANY = 'Probe AG';

let admin, event, scan;

beforeEach(async () => {
  ({admin, event} = await createTeam());
  scan = await saveLead(admin, event, {}, {cardImageId: randomUUID()});
});

async function addColleague(source, fields = {}) {
  const payload = {fields: {lastName: 'Olsen', isReviewed: true, ...fields}};
  const changes = createColleagueChanges(
    source,
    {op: 'lead.create', leadId: randomUUID(), payload},
    [],
  );
  const operations = changes.map(change =>
    createOperation(change.op, change.leadId, change.payload),
  );
  return (await pushOperations(admin, operations)).leads[0];
}

function readCard(fields = {company: COMPANY}) {
  const result = {cardImageId: scan.cardImageId, fields, uncertainFields: []};
  return updateLead(admin.teamId, scan.id, lead => applyRecognition(lead, result));
}

async function reloadAfterJobs(lead) {
  await runQueuedJobs({copyAwaitedCompanies: taskList.copyAwaitedCompanies});
  return reloadLead(admin, lead);
}

describe('a colleague who was added while the first card was unread', () => {
  let colleague;

  beforeEach(async () => {
    colleague = await reloadAfterJobs(await addColleague(scan));
  });

  test.each([
    ['the card', () => readCard()],
    ['a member', () => pushOperations(admin, [createUpdate(scan, {company: COMPANY})])],
    [
      'a merge',
      async () => pushMerge(admin, await saveLead(admin, event, {company: COMPANY}), scan),
    ],
    [
      'the visitor list',
      async () => {
        await saveAttendees(event, [{company: COMPANY, badgeCode: 'A1'}]);
        await readCard({badgeCode: 'A1'});
      },
    ],
  ])('gets the company from %s', async (_name, supplyCompany) => {
    await supplyCompany();

    expect((await reloadAfterJobs(colleague)).company).toBe(COMPANY);
  });

  test('goes under review with a company that nobody has reviewed', async () => {
    await readCard();

    expect(await reloadAfterJobs(colleague)).toMatchObject({
      isReviewed: false,
      recognizedFields: ['company'],
    });
  });

  test('stays reviewed with a company that a member has typed', async () => {
    await pushOperations(admin, [createUpdate(scan, {company: COMPANY})]);

    expect((await reloadAfterJobs(colleague)).isReviewed).toBe(true);
  });

  test('keeps a company that a member has typed meanwhile', async () => {
    await readCard();

    await pushOperations(admin, [createUpdate(colleague, {company: 'Olsen Consulting'})]);

    expect((await reloadAfterJobs(colleague)).company).toBe('Olsen Consulting');
  });

  test('gets the company after a merge of their own', async () => {
    const survivor = await saveLead(admin, event, {lastName: 'Olsen'});
    await pushMerge(admin, survivor, colleague);

    await readCard();

    expect((await reloadAfterJobs(survivor)).company).toBe(COMPANY);
  });

  test('gets nothing from a lead that was erased meanwhile', async () => {
    await readCard();

    await requestAs(admin).post(`/leads/${scan.id}/erasure`).expect(200);

    expect((await reloadAfterJobs(colleague)).company).toBe('');
  });
});

test('a colleague who syncs after the first card was read gets the company', async () => {
  await readCard();

  expect((await reloadAfterJobs(await addColleague(scan))).company).toBe(COMPANY);
});

test('a colleague whose preset company was cleared stays without one', async () => {
  const colleague = await addColleague(await readCard(), {company: ''});

  expect((await reloadAfterJobs(colleague)).company).toBe('');
});

test('a colleague whose preset company was cleared stays without one after a restore', async () => {
  const colleague = await addColleague(await readCard(), {company: ''});
  await Lead.destroy({where: {id: colleague.id}});
  await markRestored({id: admin.teamId}, [admin]);

  await postCopies(admin, [colleague]).expect(200);

  expect((await reloadAfterJobs(colleague)).company).toBe('');
});

test("a colleague gets no company from another team's lead", async () => {
  const other = await createTeam();
  const otherLead = await saveLead(other.admin, other.event, {company: COMPANY});

  const colleague = await addColleague({...scan, id: otherLead.id});

  expect((await reloadAfterJobs(colleague)).company).toBe('');
});
