import {createHmac} from 'node:crypto';
import {domainToASCII} from 'node:url';
import {getEmailKey} from '@fairjot/domain';
import {MailOptOut} from '../../models/index.js';
import {deriveKey} from '../encryption.js';
import {getTeamKey} from '../teamKeys.js';

/** Returns the same HMAC for every spelling of an address, and another one in each team. */
export async function hashAddress(teamId, address, {transaction} = {}) {
  const key = deriveKey(await getTeamKey(teamId, {transaction}), 'mail-opt-out');
  const [localPart, domain = ''] = getEmailKey(address).split('@');
  return createHmac('sha256', key)
    .update(`${localPart}@${domainToASCII(domain)}`)
    .digest('base64url');
}

export async function isOptedOut(teamId, addressHash, {transaction} = {}) {
  return (await MailOptOut.count({where: {teamId, addressHash}, transaction})) > 0;
}

/** The row outlives an erasure of the lead, so that a new scan of the card is not mailed either. */
export async function recordOptOut(teamId, addressHash) {
  await MailOptOut.bulkCreate([{teamId, addressHash}], {ignoreDuplicates: true});
}
