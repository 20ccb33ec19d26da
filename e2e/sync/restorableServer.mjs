// A process with a server of its own, since a restore affects every team. It answers each of the
// messages 'start', 'backUp' and 'restore', and deletes everything when its parent disconnects.
import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createBackup} from '../../dev/stack/createBackup.mjs';
import {createCleanup} from '../../dev/stack/createCleanup.mjs';
import {dropDatabase, getDatabaseUrl, replaceDatabaseName} from '../../dev/stack/database.mjs';
import {findFreePort} from '../../dev/stack/ports.mjs';
import {startBackend} from '../../dev/stack/startBackend.mjs';

const [dataCleanup, serviceCleanup] = [createCleanup(), createCleanup()];
const databaseName = `fairjot_restore_${randomBytes(6).toString('hex')}`;
let options, backend, restoreData;

const COMMANDS = {
  async start() {
    options = {
      databaseUrl: replaceDatabaseName(getDatabaseUrl(), databaseName),
      dataDirectory: await mkdtemp(path.join(tmpdir(), 'fairjot-restore-')),
      apiPort: await findFreePort(),
      inboxPort: 0,
      jobGroups: ['mail'],
      environment: {LOG_LEVEL: process.env.LOG_LEVEL ?? 'fatal'},
    };
    dataCleanup.add(() => rm(options.dataDirectory, {recursive: true, force: true}));
    dataCleanup.add(() => dropDatabase(options.databaseUrl));
    backend = await startBackend(options, serviceCleanup);
  },
  async backUp() {
    restoreData = await createBackup(backend, dataCleanup);
  },
  async restore() {
    await serviceCleanup.run();
    await restoreData();
    await rm(path.join(options.dataDirectory, 'mail'), {recursive: true});
    backend = await startBackend({...options, isRestored: true}, serviceCleanup);
  },
};

process.on('message', name =>
  COMMANDS[name]().then(
    () => process.send({backend}),
    error => process.send({errorText: error.stack}),
  ),
);
process.on('disconnect', () => serviceCleanup.run().then(dataCleanup.run));
