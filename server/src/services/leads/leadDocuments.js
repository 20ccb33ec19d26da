import {decryptBuffer, encryptBuffer} from '../encryption.js';

/** Raise it with a change to the lead's shape, and upgrade older documents when they are read. */
export const SCHEMA_VERSION = 1;

export function encryptLead(teamKey, lead) {
  return encryptBuffer(teamKey, Buffer.from(JSON.stringify(lead)), lead.id);
}

/** Returns the UTF-8 JSON of the row's lead or tombstone. */
export function decryptLeadJson(teamKey, {id, schemaVersion, document}) {
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new Error(`Lead ${id} has schemaVersion ${schemaVersion}; expected ${SCHEMA_VERSION}`);
  }
  return decryptBuffer(teamKey, document, id);
}

export function decryptLead(teamKey, row) {
  return JSON.parse(decryptLeadJson(teamKey, row));
}
