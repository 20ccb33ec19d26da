import {readRetentionStatus} from '../services/retention/retentionStatus.js';

export async function getRetentionStatus(req, res) {
  res.json(await readRetentionStatus(req.member.teamId));
}
