import {createHmac} from 'node:crypto';
import {domainToASCII} from 'node:url';
import {getEmailKey} from '@fairjot/domain';
import {MailOptOut} from '../../models/index.js';
import {changeTeam} from '../changeTeam.js';
import {deriveKey} from '../encryption.js';
import {getTeamKey} from '../teamKeys.js';

async function getHashKey(teamId, transaction) {
  return deriveKey(await getTeamKey(teamId, {transaction}), 'mail-opt-out');
}

/** Returns the same text for every spelling of an address. */
export function getCanonicalAddress(address) {
  const [localPart, domain = ''] = getEmailKey(address).split('@');
  return `${localPart}@${domainToASCII(domain)}`;
}

/** The app computes the same hash, in `src/sync/state/optOutSelectors.js`. */
function computeHash(key, address) {
  return createHmac('sha256', key).update(getCanonicalAddress(address)).digest();
}

/** Returns the address's HMAC, which is another one in each team. */
export async function hashAddress(teamId, address, {transaction} = {}) {
  return computeHash(await getHashKey(teamId, transaction), address).toString('base64url');
}

export async function isOptedOut(teamId, addressHash, {transaction} = {}) {
  return (await MailOptOut.count({where: {teamId, addressHash}, transaction})) > 0;
}

/** The row outlives an erasure of the lead, so that a new scan of the card is not mailed either. */
export async function recordOptOut(teamId, addressHash) {
  if (!(await isOptedOut(teamId, addressHash))) {
    await changeTeam(teamId, ({transaction}) =>
      MailOptOut.bulkCreate([{teamId, addressHash}], {ignoreDuplicates: true, transaction}),
    );
  }
}

/** Returns the team snapshot's `optOuts`, with which a device checks any address offline. */
export async function readOptOuts(teamId, transaction) {
  const rows = await MailOptOut.findAll({
    where: {teamId},
    order: ['addressHash'],
    raw: true,
    transaction,
  });
  if (rows.length === 0) {
    return null;
  }
  const toHex = hash => Buffer.from(hash, 'base64url').toString('hex');
  return {
    key: (await getHashKey(teamId, transaction)).toString('hex'),
    timesByHash: Object.fromEntries(
      rows.map(row => [toHex(row.addressHash), row.createdAt.toISOString()]),
    ),
  };
}

/** Returns the `getOptOutTime(address)` that `readConsent` takes. */
export function createOptOutLookup(optOuts) {
  if (!optOuts) {
    return () => null;
  }
  const key = Buffer.from(optOuts.key, 'hex');
  return address => optOuts.timesByHash[computeHash(key, address).toString('hex')] ?? null;
}

export async function loadOptOutLookup(teamId, transaction) {
  return createOptOutLookup(await readOptOuts(teamId, transaction));
}
