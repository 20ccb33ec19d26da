// `npm run dev`: starts the API, the job worker, the mail inbox, Metro and the browser preview.
import {existsSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {DEMO_MEMBERS} from './seed/seedDemoTeam.mjs';
import {seedEmptyDatabase} from './seed/seedEmptyDatabase.mjs';
import {TEST_PASSWORD} from './stack/apiClient.mjs';
import {getDatabaseUrl} from './stack/database.mjs';
import {getAvailablePort, getLoopbackUrl, LOOPBACK_HOST} from './stack/ports.mjs';
import {startNodeProcess} from './stack/processes.mjs';
import {runUntilInterrupted} from './stack/runUntilInterrupted.mjs';
import {startBackend} from './stack/startBackend.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');

// The development secrets are public, so nothing listens on the network unless LAN_HOST is set.
const lanHost = process.env.LAN_HOST;
const listenHost = lanHost ? '0.0.0.0' : LOOPBACK_HOST;
const publicHost = lanHost || LOOPBACK_HOST;

async function getPorts() {
  return {
    api: await getAvailablePort('API_PORT', 4000),
    preview: await getAvailablePort('PREVIEW_PORT', 5173),
    inbox: await getAvailablePort('INBOX_PORT', 1080),
    metro: await getAvailablePort('METRO_PORT', 8081),
  };
}

function startMetro({port, onCrash}) {
  return startNodeProcess({
    name: 'Metro',
    args: [
      'node_modules/.bin/react-native',
      'start',
      '--no-interactive',
      `--host=${listenHost}`,
      `--port=${port}`,
    ],
    cwd: ROOT_DIRECTORY,
    // Bundle errors also appear on the phone. The banner would bury the addresses.
    stdio: ['ignore', 'ignore', 'inherit'],
    onCrash,
  });
}

function startPreview({apiUrl, port, onCrash}) {
  return startNodeProcess({
    name: 'The preview',
    // --force scans the imports anew, so that a new one does not reload the page while it is in use.
    args: ['node_modules/.bin/vite', 'dev/preview', `--port=${port}`, '--force', '--logLevel=warn'],
    cwd: ROOT_DIRECTORY,
    env: {...process.env, VITE_API_URL: apiUrl},
    onCrash,
  });
}

function printSummary({apiUrl, inboxUrl}, ports) {
  const [admin, member] = DEMO_MEMBERS;
  console.log(`
Fairjot is running. Ctrl-C stops everything.

  Preview     ${getLoopbackUrl(ports.preview)}
  Mail inbox  ${inboxUrl}
  API         ${apiUrl}
  Metro       http://${publicHost}:${ports.metro}

  Admin       ${admin.email}
  Member      ${member.email}
  Password    ${TEST_PASSWORD}
`);
}

await runUntilInterrupted(async ({cleanup, onCrash}) => {
  const databaseUrl = getDatabaseUrl();
  const ports = await getPorts();
  const isDataDirectoryNew = !existsSync(path.join(DATA_DIRECTORY, 'media'));

  console.log('Starting the server…');
  const backend = await startBackend(
    {
      databaseUrl,
      dataDirectory: DATA_DIRECTORY,
      apiPort: ports.api,
      inboxPort: ports.inbox,
      environment: {
        HOST: listenHost,
        PUBLIC_URL: `http://${publicHost}:${ports.api}`,
        CORS_ORIGIN: `${getLoopbackUrl(ports.preview)},http://localhost:${ports.preview}`,
      },
      onCrash,
    },
    cleanup,
  );

  const metro = startMetro({port: ports.metro, onCrash});
  cleanup.add(metro.stop);
  const preview = startPreview({apiUrl: backend.apiUrl, port: ports.preview, onCrash});
  cleanup.add(preview.stop);

  const isSeeded = await seedEmptyDatabase(backend);
  if (!isSeeded && isDataDirectoryNew) {
    console.warn(
      'The database has data, but .data/ has no media, so its images and documents will not ' +
        'load. For a new demo team, drop the database or name another one in DATABASE_URL.',
    );
  }

  await preview.waitUntilResponding(getLoopbackUrl(ports.preview));
  await metro.waitUntilResponding(`${getLoopbackUrl(ports.metro)}/status`);
  printSummary(backend, ports);
});
