import {selectRows} from '../../src/config/database.js';

/** Resolves to the number of statements that wait for a lock in the test's database. */
export async function countBlockedStatements() {
  const rows = await selectRows(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length;
}
