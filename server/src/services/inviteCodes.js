import {randomInt} from 'node:crypto';
import {INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, normalizeInviteCode} from '@fairjot/domain';
import {HttpError} from '../errors/HttpError.js';
import {Team} from '../models/index.js';

function pickRandomCharacter() {
  return INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
}

/** Returns a code that no team uses. */
export async function generateInviteCode({transaction} = {}) {
  const inviteCode = Array.from({length: INVITE_CODE_LENGTH}, pickRandomCharacter).join('');
  const isTaken = (await Team.count({where: {inviteCode}, transaction})) > 0;
  return isTaken ? generateInviteCode({transaction}) : inviteCode;
}

export async function getTeamByInviteCode(inviteCode, {transaction} = {}) {
  const team = await Team.findOne({
    where: {inviteCode: normalizeInviteCode(inviteCode)},
    transaction,
  });
  if (!team) {
    throw new HttpError(400, 'INVITE_CODE_INVALID', 'inviteCode belongs to no team', {
      field: 'inviteCode',
    });
  }
  return team;
}
