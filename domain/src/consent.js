import {listAttachments} from './lead.js';

/**
 * The one reading of a lead's consent, for screens and exports. An opt-out belongs to the address
 * and cannot be undone, so it outranks any signature. The signatures stay as proof.
 *
 * @param {(address: string) => string | null} getOptOutTime
 * @returns {{status: 'none' | 'signed' | 'optedOut', signatures: object[], optedOutAt: string | null}}
 */
export function readConsent(lead, getOptOutTime) {
  const signatures = listAttachments(lead, 'signature');
  const optedOutAt = lead.email ? getOptOutTime(lead.email) : null;
  if (optedOutAt) {
    return {status: 'optedOut', signatures, optedOutAt};
  }
  return {status: signatures.length > 0 ? 'signed' : 'none', signatures, optedOutAt};
}
