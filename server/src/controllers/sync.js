import {compactLead} from '@fairjot/domain';
import {syncOperations} from '../services/leads/syncOperations.js';

export async function pushOperations(req, res) {
  const {results, leads} = await syncOperations(req.member, req.body.deviceId, req.body.items);
  res.json({results, leads: leads.map(compactLead)});
}
