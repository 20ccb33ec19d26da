// A device's copy can predate an account deletion on the restored server. The absence of a member
// does not prove a deletion, since the backup also lacks the members who joined later.
import {QueryTypes} from 'sequelize';
import {sequelize} from '../../config/database.js';

/** Records nothing unless the team has been restored. */
export async function recordDeletedSender({id, teamId}, transaction) {
  await sequelize.query(
    `INSERT INTO deleted_senders (team_id, member_id)
     SELECT id, $2 FROM teams WHERE id = $1 AND restore_id IS NOT NULL
     ON CONFLICT DO NOTHING`,
    {bind: [teamId, id], transaction},
  );
}

export async function listDeletedSenderIds(teamId) {
  const rows = await sequelize.query(
    'SELECT member_id AS id FROM deleted_senders WHERE team_id = $1',
    {bind: [teamId], type: QueryTypes.SELECT},
  );
  return rows.map(({id}) => id);
}
