import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {config} from '../../src/config/index.js';
import {Team} from '../../src/models/index.js';
import {decryptBuffer, generateKey} from '../../src/services/encryption.js';
import {getTeamKey} from '../../src/services/teamKeys.js';
import {requestAs} from '../support/api.js';
import {createTeam} from '../support/factories.js';
import {runScript} from '../support/processes.js';

beforeEach(() => Team.destroy({where: {}}));

async function readDataKey(team, masterKey) {
  await team.reload();
  return decryptBuffer(masterKey, team.wrappedDataKey, team.id);
}

describe('migrate', () => {
  test('changes nothing in a migrated database', async () => {
    const {stdout} = await runScript('cli/migrate.js');

    expect(stdout).toContain('already up to date');
  });

  test('passes the sslmode of DATABASE_URL on to sequelize-cli', async () => {
    vi.stubEnv('DATABASE_URL', 'postgres://db.fairjot.example/fairjot?sslmode=verify-full');
    onTestFinished(() => vi.unstubAllEnvs());

    const {default: cliConfig} = await import('../../src/config/sequelizeCli.cjs');

    expect(cliConfig.dialectOptions.ssl).toBeTruthy();
  });
});

describe('rotate-master-key', () => {
  const newMasterKey = generateKey();

  function rotateMasterKey(NEW_MASTER_KEY = newMasterKey.toString('base64')) {
    return runScript('cli/rotateMasterKey.js', {NEW_MASTER_KEY});
  }

  test('wraps the same data key with the new master key', async () => {
    const {team} = await createTeam();
    const dataKey = await getTeamKey(team.id);

    await rotateMasterKey();

    expect(await readDataKey(team, newMasterKey)).toEqual(dataKey);
  });

  test('changes no key when one cannot be decrypted', async () => {
    const {team} = await createTeam();
    await createTeam({wrappedDataKey: Buffer.alloc(60)});

    await expect(rotateMasterKey()).rejects.toThrow('MASTER_KEY does not decrypt');

    expect(await readDataKey(team, config.masterKey)).toHaveLength(32);
  });

  test.each(['short', Buffer.alloc(32).toString('base64')])('rejects the new key %s', async key => {
    await expect(rotateMasterKey(key)).rejects.toThrow('"NEW_MASTER_KEY" must be');
  });

  test('keeps the API from starting with the previous master key', async () => {
    await createTeam();
    await rotateMasterKey();

    await expect(runScript('server.js')).rejects.toThrow('MASTER_KEY does not decrypt');
  });
});

describe('mark-restored', () => {
  test('changes the epoch of an event', async () => {
    const {event} = await createTeam();
    const previousEpoch = event.epoch;

    await runScript('cli/markRestored.js');

    expect((await event.reload()).epoch).not.toBe(previousEpoch);
  });

  test('ends the restored sessions', async () => {
    const {admin} = await createTeam();

    await runScript('cli/markRestored.js');

    expect((await requestAs(admin).get('/team')).body.error.code).toBe('SESSION_EXPIRED');
  });
});
