import {syncOperations} from '../services/leads/syncOperations.js';

export async function pushOperations(req, res) {
  res.json(await syncOperations(req.member, req.body.deviceId, req.body.items));
}
