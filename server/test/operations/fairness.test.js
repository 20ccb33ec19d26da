import {beforeEach, describe, expect, test} from 'vitest';
import {sequelize} from '../../src/config/database.js';
import {Export} from '../../src/models/index.js';
import {claimExport} from '../../src/services/exports/exportQueue.js';
import {generateNextExport} from '../../src/services/exports/generateExport.js';
import {
  claimRecognitionRequest,
  OLDEST_REQUEST_TURN_INTERVAL,
} from '../../src/services/leads/recognitionQueue.js';
import {reserveNextMail} from '../../src/services/mail/mailQueue.js';
import {requestExport, runExportJobs} from '../support/exports.js';
import {createTeam} from '../support/factories.js';
import {runQueuedJobs} from '../support/jobs.js';
import {saveLead} from '../support/leads.js';
import {queueMail} from '../support/mail.js';
import {scanCard} from '../support/media.js';

let busy, other;

beforeEach(async () => {
  await sequelize.query('TRUNCATE recognition_requests, pending_mails, exports');
  busy = await createTeam();
  other = await createTeam();
});

function queueExport({admin, event}, format) {
  return requestExport(admin, event, {format}).expect(202);
}

describe.each([
  ['recognition', ({admin, event}) => scanCard(admin, event), claimRecognitionRequest],
  ['mail', ({admin, event}) => queueMail(admin, event), reserveNextMail],
  ['export', (team, index) => queueExport(team, ['csv', 'vcf', 'xls', 'pdf'][index]), claimExport],
])('the %s queue', (_name, addItem, claimItem) => {
  async function addItems(team, itemCount) {
    for (let index = 0; index < itemCount; index++) {
      await addItem(team, index);
    }
  }

  test("alternates between a team's backlog and another team's later items", async () => {
    await addItems(busy, 4);
    await claimItem();
    await addItems(other, 2);

    const claims = [await claimItem(), await claimItem(), await claimItem(), await claimItem()];

    const expectedTeams = [other, busy, other, busy];
    expect(claims.map(claim => claim.teamId)).toEqual(expectedTeams.map(({team}) => team.id));
  });

  test('gives each item to one of several workers', async () => {
    await addItems(busy, 2);

    const claims = await Promise.all(Array.from({length: 5}, () => claimItem()));

    expect(claims.filter(Boolean)).toHaveLength(2);
  });
});

test("reads a team's oldest card although newer scans keep arriving", async () => {
  const oldestScan = await scanCard(busy.admin, busy.event);
  const claimedLeadIds = [];

  for (let turnIndex = 0; turnIndex < OLDEST_REQUEST_TURN_INTERVAL; turnIndex++) {
    await scanCard(busy.admin, busy.event);
    claimedLeadIds.push((await claimRecognitionRequest()).leadId);
  }

  expect(claimedLeadIds).toContain(oldestScan.id);
});

describe("while a team's PDF report runs", () => {
  beforeEach(async () => {
    await saveLead(busy.admin, busy.event);
    await queueExport(busy, 'pdf');
    await queueExport(busy, 'pdf');
  });

  test('its second report takes no job slot', async () => {
    await claimExport();

    expect(await claimExport()).toBeNull();
  });

  test('its CSV overtakes the second report', async () => {
    await claimExport();
    await queueExport(busy, 'csv');

    expect((await claimExport()).format).toBe('csv');
  });

  test('the second report runs afterwards, although its job has found nothing', async () => {
    await runQueuedJobs({generateExport: () => {}});

    await generateNextExport(new AbortController().signal);
    await runExportJobs();

    expect(await Export.count({where: {status: 'done'}})).toBe(2);
  });
});
