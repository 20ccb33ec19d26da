import {execFile} from 'node:child_process';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {createDatabaseIfMissing, dropDatabase} from './database.mjs';

const runCommand = (command, ...args) => promisify(execFile)(command, args);

/**
 * Takes a backup with the commands of docs/deployment.md. Resolves to a function that replaces the
 * database and the media directory with it, for which the services must be stopped.
 */
export async function createBackup({databaseUrl, mediaDirectory}, cleanup) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fairjot-backup-'));
  cleanup.add(() => rm(directory, {recursive: true, force: true}));
  const dumpPath = path.join(directory, 'database.dump');
  const archiveOptions = [
    '--file',
    path.join(directory, 'media.tar'),
    '--directory',
    mediaDirectory,
  ];

  await runCommand('pg_dump', '--format=custom', '--file', dumpPath, databaseUrl);
  await mkdir(mediaDirectory, {recursive: true});
  await runCommand('tar', '--create', ...archiveOptions, '.');

  return async function restoreData() {
    await dropDatabase(databaseUrl);
    await createDatabaseIfMissing(databaseUrl);
    await rm(mediaDirectory, {recursive: true});
    await mkdir(mediaDirectory);
    await runCommand(
      'pg_restore',
      '--no-owner',
      '--single-transaction',
      '--dbname',
      databaseUrl,
      dumpPath,
    );
    await runCommand('tar', '--extract', ...archiveOptions);
  };
}
