import {compactLead} from '@fairjot/domain';
import {syncOperations} from '../services/leads/syncOperations.js';

export async function pushOperations(req, res) {
  const {deviceId, items, otherOperationIds} = req.body;
  const {results, leads} = await syncOperations(req.member, deviceId, items, otherOperationIds);
  res.json({results, leads: leads.map(compactLead)});
}
