import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';
import {Export} from '../../models/index.js';
import {claimForNextTeam} from '../claimForNextTeam.js';
import {enqueueJob} from '../jobQueue.js';

// A team runs one export per format at a time, so its PDF reports cannot occupy every job slot.
const EXPORT_QUEUE = {
  name: 'exports',
  availableItemsSql: `
    SELECT id, team_id, created_at FROM exports
    WHERE status = 'queued'
      AND (team_id, format) NOT IN (SELECT team_id, format FROM exports WHERE status = 'running')`,
};

export function enqueueExportJob(options) {
  return enqueueJob('generateExport', {}, options);
}

/** Adds a job for each export that matches `where` and is still queued. */
export async function enqueueQueuedExports(where) {
  const rows = await Export.findAll({attributes: ['id'], where: {...where, status: 'queued'}});
  for (const {id} of rows) {
    await enqueueExportJob({jobKey: `export:${id}`});
  }
}

/** Marks the oldest available export of the next team as running and returns it, or null. */
export function claimExport() {
  return claimForNextTeam(EXPORT_QUEUE, async ({teamId, transaction}) => {
    const item = await sequelize.query(
      `${EXPORT_QUEUE.availableItemsSql} AND team_id = $1
       ORDER BY created_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
      {bind: [teamId], type: QueryTypes.SELECT, plain: true, transaction},
    );
    if (!item) {
      return null;
    }
    const [, [exportRow]] = await Export.update(
      {status: 'running', heartbeatAt: new Date()},
      {where: {id: item.id}, returning: true, transaction},
    );
    return exportRow;
  });
}
