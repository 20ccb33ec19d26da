import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createCleanup} from './createCleanup.mjs';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from './database.mjs';
import {findFreePort, getLoopbackUrl} from './ports.mjs';
import {startBackend} from './startBackend.mjs';

async function startBuiltPreview({apiUrl, dataDirectory, port, isMinified}, cleanup) {
  // Loaded on demand, because the callers without a preview do not need Vite.
  const {buildPreview, servePreviewBuild} = await import('./preview.mjs');
  const buildDirectory = path.join(dataDirectory, 'preview');
  await buildPreview({apiUrl, buildDirectory, isMinified});
  cleanup.add(await servePreviewBuild({buildDirectory, port}));
  return {previewUrl: getLoopbackUrl(port), buildDirectory};
}

/**
 * Starts the real API, job worker and mail inbox on free ports, with a new database on
 * DATABASE_URL's server and a new data directory. `stop()` deletes both.
 *
 * @param {object} [options]
 * @param {boolean} [options.hasPreview] also builds and serves the preview, at `previewUrl`
 * @param {boolean} [options.isMinified] minifies the preview, like a release
 * @param {string[]} [options.jobGroups] the worker's groups: all by default, no worker when empty
 * @param {Record<string, string>} [options.environment] overrides the server's variables
 * @param {Function} [options.restoreData] fills `{databaseUrl, mediaDirectory}` before the migration
 * @param {string} [options.logPath] a file that gets the server's output in place of the terminal
 */
export async function startTestStack({
  hasPreview = false,
  isMinified,
  jobGroups,
  environment,
  restoreData,
  logPath,
} = {}) {
  const cleanup = createCleanup();
  try {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'fairjot-test-'));
    cleanup.add(() => rm(dataDirectory, {recursive: true, force: true}));

    const databaseName = `fairjot_stack_${randomBytes(6).toString('hex')}`;
    const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
    await createDatabaseIfMissing(databaseUrl);
    cleanup.add(() => dropDatabase(databaseUrl));
    await restoreData?.({databaseUrl, mediaDirectory: path.join(dataDirectory, 'media')});

    const previewPort = await findFreePort();
    const backend = await startBackend(
      {
        databaseUrl,
        dataDirectory,
        apiPort: await findFreePort(),
        inboxPort: 0,
        jobGroups,
        logPath,
        environment: {CORS_ORIGIN: getLoopbackUrl(previewPort), ...environment},
        onCrash: error => console.error(error.message),
      },
      cleanup,
    );
    const previewOptions = {apiUrl: backend.apiUrl, dataDirectory, port: previewPort, isMinified};
    const preview = hasPreview ? await startBuiltPreview(previewOptions, cleanup) : {};
    return {...backend, ...preview, stop: cleanup.run};
  } catch (error) {
    await cleanup.run();
    throw error;
  }
}
