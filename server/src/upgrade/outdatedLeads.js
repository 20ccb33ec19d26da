/** Selects a row while the document of any lead is still in format version 1. */
export const OUTDATED_LEAD_SQL = 'SELECT id FROM leads WHERE schema_version = 1 LIMIT 1';
