import {mergeLeadPair} from '../services/leads/leadMerge.js';
import {readLeadPage} from '../services/leads/leadReader.js';
import {eraseLead} from '../services/leads/leadRemoval.js';

const COMMA = Buffer.from(',');

/** Splices the stored JSON documents into the response body without parsing them. */
function serializePage({documents, cursor, hasMore, isReset}) {
  return Buffer.concat([
    Buffer.from(`{"cursor":"${cursor}","hasMore":${hasMore},"isReset":${isReset},"leads":[`),
    ...documents.flatMap(document => [COMMA, document]).slice(1),
    Buffer.from(']}'),
  ]);
}

export async function pullLeads(req, res) {
  const {eventId, since} = req.query;
  const page = await readLeadPage(req.member.teamId, eventId, since);
  res.type('json').send(serializePage(page));
}

export async function createErasure(req, res) {
  res.json({leads: [await eraseLead(req.member.teamId, req.params.id)]});
}

export async function createMerge(req, res) {
  const {sourceLeadId, sourceFields} = req.body;
  const merge = {survivorId: req.params.id, sourceLeadId, sourceFields};
  res.json({leads: await mergeLeadPair(req.member, merge)});
}
