import {MailDev} from 'maildev';
import {execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, open} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {createDatabaseIfMissing} from './database.mjs';
import {getLoopbackUrl, LOOPBACK_HOST} from './ports.mjs';
import {startNodeProcess} from './processes.mjs';
import {SetupError} from './SetupError.mjs';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));

// Constant, so that every clone can open the same development database. They protect nothing.
const DEVELOPMENT_SECRETS = {
  MASTER_KEY: createHash('sha256').update('development master key').digest('base64'),
  TOKEN_SECRET: createHash('sha256').update('development token secret').digest('base64'),
};

function assertServerPackagesInstalled() {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/sequelize'))) {
    throw new SetupError("The server's packages are missing. Run: npm ci --prefix server");
  }
}

function runServerScript(script, env) {
  return promisify(execFile)(process.execPath, [script], {cwd: SERVER_DIRECTORY, env});
}

async function migrateDatabase(env) {
  try {
    await runServerScript('src/cli/migrate.js', env);
  } catch (error) {
    throw new SetupError(`The database migration failed:\n${error.stderr}`);
  }
}

async function startInbox({inboxPort, mailDirectory}, cleanup) {
  await mkdir(mailDirectory, {recursive: true});
  const inbox = new MailDev({
    smtp: 0,
    ip: LOOPBACK_HOST,
    web: inboxPort,
    webIp: LOOPBACK_HOST,
    mailDirectory,
    silent: true,
  });
  const {smtp, api} = await inbox.start();
  cleanup.add(() => inbox.stop());
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtp.getPort()}`,
    inboxUrl: getLoopbackUrl(api.getPort()),
  };
}

/**
 * Creates and migrates the database, and starts the mail inbox, the API and the job worker.
 * `cleanup.run()` stops them, also after a failed start.
 *
 * @param {object} options
 * @param {Record<string, string>} options.environment overrides the server's variables
 * @param {string[]} [options.jobGroups] the worker's groups: all by default, no worker when empty
 * @param {string} [options.logPath] a file that gets the server's output in place of the terminal
 * @param {boolean} [options.isRestored] runs `mark-restored` after the migration
 */
export async function startBackend(options, cleanup) {
  const {databaseUrl, dataDirectory, apiPort, inboxPort, environment} = options;
  const {jobGroups, logPath, isRestored, onCrash} = options;
  assertServerPackagesInstalled();
  await createDatabaseIfMissing(databaseUrl);
  const mailDirectory = path.join(dataDirectory, 'mail');
  const {smtpUrl, inboxUrl} = await startInbox({inboxPort, mailDirectory}, cleanup);

  const mediaDirectory = path.join(dataDirectory, 'media');
  const env = {
    ...process.env,
    ...DEVELOPMENT_SECRETS,
    NODE_ENV: 'development',
    HOST: LOOPBACK_HOST,
    PORT: String(apiPort),
    PUBLIC_URL: getLoopbackUrl(apiPort),
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'mail@fairjot.example',
    // Every test and benchmark creates its teams from this one address.
    DAILY_TEAM_LIMIT: '100000',
    // The local inbox delivers nothing, and these teams confirm no address.
    DAILY_MAIL_LIMIT: '100000',
    UNCONFIRMED_MAIL_LIMIT: '100000',
    LOG_LEVEL: process.env.LOG_LEVEL || 'error',
    ...environment,
  };
  await migrateDatabase(env);
  if (isRestored) {
    await runServerScript('src/cli/markRestored.js', env);
  }

  const logFile = logPath ? await open(logPath, 'a') : null;
  cleanup.add(() => logFile?.close());
  const processOptions = {cwd: SERVER_DIRECTORY, env, output: logFile?.fd, onCrash};
  function startServerProcess(name, args) {
    const serverProcess = startNodeProcess({name, args, ...processOptions});
    cleanup.add(serverProcess.stop);
    return serverProcess;
  }

  const apiUrl = `${getLoopbackUrl(apiPort)}/api/v1`;
  const apiProcess = startServerProcess('The API', ['src/server.js']);
  if (jobGroups?.length !== 0) {
    startServerProcess('The job worker', ['src/worker.js', ...(jobGroups ?? [])]);
  }
  await apiProcess.waitUntilResponding(`${apiUrl}/health`);

  return {
    apiUrl,
    apiPid: apiProcess.pid,
    inboxUrl,
    databaseUrl,
    mediaDirectory,
    startServerProcess,
  };
}
