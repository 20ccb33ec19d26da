import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {runQuery} from '../../dev/stack/database.mjs';
import {readDeviceStorage} from '../support/deviceStorage.mjs';

/** Copies every version of every job row to `job_history`, because a finished job is deleted. */
export function recordJobHistory({databaseUrl}) {
  return runQuery(
    databaseUrl,
    `CREATE TABLE public.job_history (job text);
     CREATE FUNCTION public.record_job() RETURNS trigger LANGUAGE plpgsql AS
       'BEGIN INSERT INTO public.job_history VALUES (NEW::text); RETURN NEW; END';
     CREATE TRIGGER record_job AFTER INSERT OR UPDATE ON graphile_worker._private_jobs
       FOR EACH ROW EXECUTE FUNCTION public.record_job();`,
  );
}

/** Returns the rows of every table in every schema, in the text form that a dump has. */
export async function readDatabase({databaseUrl}) {
  const {rows: tables} = await runQuery(
    databaseUrl,
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const queries = tables.map(
    ({name}) => `SELECT '${name}' AS name, stored_row::text AS content FROM ${name} stored_row`,
  );
  return (await runQuery(databaseUrl, queries.join(' UNION ALL '))).rows;
}

/** Returns every file of the media directory. `name` is its path. */
export async function readMediaFiles({mediaDirectory}) {
  const entries = await readdir(mediaDirectory, {recursive: true, withFileTypes: true});
  const paths = entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
  return Promise.all(paths.map(async name => ({name, content: await readFile(name)})));
}

export async function readLogLines(logPath) {
  const lines = (await readFile(logPath, 'utf8')).split('\n');
  return lines.map(line => ({name: line, content: line}));
}

export async function readDeviceEntries(device) {
  const entries = await readDeviceStorage(device);
  return entries.map(({store, key, value}) => ({
    name: `${store} ${key}`,
    content: `${store} ${key} ${value}`,
  }));
}
