import {recording, restoreVersion1Server} from './support.js';
import {beforeAll, expect, test} from 'vitest';
import {Lead, Team} from '../../src/models/index.js';
import {findLead} from '../../src/services/leads/leadReader.js';
import {runScript} from '../support/processes.js';

let version1Rows;

beforeAll(async () => {
  await restoreVersion1Server();
  const where = {eventId: recording.eventIds.current};
  version1Rows = await Lead.findAll({attributes: ['id', 'teamId', 'updatedAt'], where, raw: true});
  await runScript('cli/migrate.js');
});

test('an upgraded team has no retention period', async () => {
  expect((await Team.findByPk(version1Rows[0].teamId)).retentionDays).toBeNull();
});

test("an upgraded lead counts from the server's last write, and a tombstone not at all", async () => {
  expect.hasAssertions();
  for (const {id, teamId, updatedAt} of version1Rows) {
    const {erased} = await findLead(teamId, id);

    expect((await Lead.findByPk(id)).receivedAt).toEqual(erased ? null : updatedAt);
  }
});
