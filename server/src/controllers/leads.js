import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {readLeadPage} from '../services/leads/leadReader.js';
import {eraseLead} from '../services/leads/leadRemoval.js';

const COMMA = Buffer.from(',');
const LEADS_PER_CHUNK = 100;

/** Splices the stored JSON documents into the response body without parsing them. */
function* serializePage({rows, decryptRow, ...pageInfo}) {
  yield Buffer.from(`${JSON.stringify(pageInfo).slice(0, -1)},"leads":[`);
  for (let index = 0; index < rows.length; index += LEADS_PER_CHUNK) {
    const parts = [];
    for (const row of rows.slice(index, index + LEADS_PER_CHUNK)) {
      parts.push(COMMA, decryptRow(row));
    }
    yield Buffer.concat(index === 0 ? parts.slice(1) : parts);
  }
  yield Buffer.from(']}');
}

function ignoreDisconnection(error) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

export async function pullLeads(req, res) {
  const {eventId, since} = req.query;
  const page = await readLeadPage(req.member.teamId, eventId, since);
  res.type('json');
  if (page.rows.length <= LEADS_PER_CHUNK) {
    res.send(Buffer.concat([...serializePage(page)]));
  } else {
    // The thread pool compresses one chunk while the next one is decrypted.
    await pipeline(Readable.from(serializePage(page)), res).catch(ignoreDisconnection);
  }
}

export async function createErasure(req, res) {
  res.json({leads: [await eraseLead(req.member.teamId, req.params.id)]});
}
