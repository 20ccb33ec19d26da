import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';

function getColumns(operations) {
  return [operations.map(operation => operation.leadId), operations.map(operation => operation.id)];
}

/** Returns the ids of those `operations` that an earlier request has applied. */
export async function findAppliedOperationIds(operations, transaction) {
  if (operations.length === 0) {
    return new Set();
  }
  const rows = await sequelize.query(
    `SELECT id FROM applied_operations
     JOIN unnest($1::uuid[], $2::uuid[]) AS operations (lead_id, id) USING (lead_id, id)`,
    {bind: getColumns(operations), type: QueryTypes.SELECT, transaction},
  );
  return new Set(rows.map(row => row.id));
}

export async function recordAppliedOperations(operations, transaction) {
  if (operations.length > 0) {
    await sequelize.query(
      'INSERT INTO applied_operations (lead_id, id) SELECT * FROM unnest($1::uuid[], $2::uuid[])',
      {bind: getColumns(operations), transaction},
    );
  }
}
