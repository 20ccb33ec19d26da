import {compactLead, expandLead, FORMAT_VERSION} from '@fairjot/domain';
import {decryptBuffer, encryptBuffer} from '../encryption.js';

/** The migrate command upgrades the documents of an earlier version. */
export const SCHEMA_VERSION = FORMAT_VERSION;

export function encryptLead(teamKey, lead) {
  return encryptBuffer(teamKey, Buffer.from(JSON.stringify(compactLead(lead))), lead.id);
}

export function decryptCompactLead(teamKey, {id, schemaVersion, document}) {
  if (schemaVersion !== SCHEMA_VERSION) {
    throw new Error(`Lead ${id} has schemaVersion ${schemaVersion}; expected ${SCHEMA_VERSION}`);
  }
  return JSON.parse(decryptBuffer(teamKey, document, id));
}

export function decryptLead(teamKey, row) {
  return expandLead(decryptCompactLead(teamKey, row));
}
