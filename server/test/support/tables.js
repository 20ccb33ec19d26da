import {selectRows} from '../../src/config/database.js';

/** Returns every row of every table, including the job queue, as `table: (values)` text. */
export async function dumpRows() {
  const tables = await selectRows(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const rows = await selectRows(
    tables
      .map(({name}) => `SELECT '${name}: ' || stored_row::text AS text FROM ${name} stored_row`)
      .join(' UNION ALL '),
  );
  return rows.map(row => row.text).sort();
}

/** Returns the rows that contain one of `values`. */
export async function findRowsContaining(values) {
  return (await dumpRows()).filter(row => values.some(value => row.includes(value)));
}
