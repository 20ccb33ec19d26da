// Child process of worker.js. Runs the tasks and cron items that jobs/GROUP.js exports.
import {parseCronItems, run} from 'graphile-worker';
import {sequelize} from './config/database.js';
import {config} from './config/index.js';
import {createJobLogger} from './config/jobLogger.js';
import {registerShutdown} from './registerShutdown.js';
import {assertMasterKeyMatchesDatabase} from './services/teamKeys.js';
import {assertDatabaseMigrated} from './upgrade/assertDatabaseMigrated.js';

const group = process.argv[2];

// The IPC channel closes when the parent process is killed.
const exitWithParent = () => process.exit(1);
process.on('disconnect', exitWithParent);
if (!process.connected) {
  exitWithParent();
}

const {taskList, cronItems, concurrency, releaseResources} = await import(`./jobs/${group}.js`);
await assertDatabaseMigrated();
await assertMasterKeyMatchesDatabase();

const runner = await run({
  connectionString: config.databaseUrl,
  logger: createJobLogger(group),
  noHandleSignals: true,
  maxPoolSize: concurrency + 2,
  concurrency,
  taskList,
  parsedCronItems: parseCronItems(cronItems),
});

let isStopping = false;
registerShutdown(async () => {
  isStopping = true;
  await runner.stop();
  await releaseResources?.();
  await sequelize.close();
});

// The runner also ends after an unrecoverable database error. The parent then restarts the group.
await runner.promise;
if (!isStopping) {
  process.exit(1);
}
