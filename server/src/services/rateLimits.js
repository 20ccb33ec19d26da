// A whole stand shares one IP address, so no limit here counts all of an address's requests.
import ipaddr from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {sequelize} from '../config/database.js';
import {config} from '../config/index.js';
import {HttpError} from '../errors/HttpError.js';
import {computeHmac} from './tokens.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;
// Providers usually assign a /56 to one subscriber, who can use any address in it.
const IPV6_PREFIX_LENGTH = 56;

function createLimiter(keyPrefix, points, duration) {
  return new RateLimiterPostgres({
    storeClient: sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix,
    points,
    duration,
  });
}

export const limiters = {
  // The low limit includes the IP address, so that a stranger cannot easily lock an account.
  loginsByEmailAndIp: createLimiter('login-email-ip', 10, 15 * MINUTE_SECONDS),
  loginsByEmail: createLimiter('login-email', 100, HOUR_SECONDS),
  passwordChecksByAccount: createLimiter('password-account', 10, 15 * MINUTE_SECONDS),
  inviteCodesByNetwork: createLimiter('invite-ip', 100, 15 * MINUTE_SECONDS),
  teamsByNetwork: createLimiter('team-network', config.dailyTeamLimit, DAY_SECONDS),
  resetRequestsByEmail: createLimiter('reset-request', 5, HOUR_SECONDS),
  resetRequestsByNetwork: createLimiter('reset-network', 100, DAY_SECONDS),
  resetCodesByEmail: createLimiter('reset-code', 10, DAY_SECONDS),
  confirmationMailsByMember: createLimiter('confirmation-member', 5, HOUR_SECONDS),
  confirmationMailsByRecipient: createLimiter('confirmation-recipient', 5, HOUR_SECONDS),
  // Joining has no limit, so a limit per member alone would not bound a team's mails.
  confirmationMailsByTeam: createLimiter('confirmation-team', 100, DAY_SECONDS),
  exportLinksByMember: createLimiter('export-link', 20, HOUR_SECONDS),
  confirmationCodesByMember: createLimiter('confirmation-code', 10, DAY_SECONDS),
  feedRequestsByToken: createLimiter('feed-token', 60, MINUTE_SECONDS),
  invitationsByRecipient: createLimiter('invitation-recipient', 5, DAY_SECONDS),
  downloadsByForward: createLimiter('forward-download', 30, HOUR_SECONDS),
};

/** Returns an IPv4 address itself, and an IPv6 address's network. */
export function getClientNetwork(ipAddress) {
  // Some proxies append a port, which is no address. Such a value is a key of its own.
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.process(ipAddress);
  return address.kind() === 'ipv4'
    ? address.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}

// Keys hold email and IP addresses, which are not stored in plain text.
function hashKey(key) {
  return computeHmac('rate-limit', key);
}

export async function countAttempt(limiter, key, errorCode = 'RATE_LIMITED') {
  try {
    await limiter.consume(hashKey(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    await refundAttempt(limiter, key);
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new HttpError(429, errorCode, `Too many attempts; retry in ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
}

export async function refundAttempt(limiter, key) {
  await limiter.reward(hashKey(key));
}

const lastAttemptsByKey = new Map();

function runAfterEarlierAttempts(key, attempt) {
  const result = (lastAttemptsByKey.get(key) ?? Promise.resolve()).then(attempt, attempt);
  lastAttemptsByKey.set(key, result);
  return result.finally(() => {
    if (lastAttemptsByKey.get(key) === result) {
      lastAttemptsByKey.delete(key);
    }
  });
}

/**
 * Runs `attempt`, which counts against the limit only if it throws an HttpError other than 429.
 * It is counted first and refunded afterwards, so that parallel attempts cannot exceed the limit.
 * A process runs one attempt per key at a time, so that pending correct ones cannot fill it.
 */
export function limitFailures(limiter, key, attempt) {
  return runAfterEarlierAttempts(`${limiter.keyPrefix} ${key}`, async () => {
    await countAttempt(limiter, key);
    let isFailure = false;
    try {
      return await attempt();
    } catch (error) {
      isFailure = error instanceof HttpError && error.status !== 429;
      throw error;
    } finally {
      if (!isFailure) {
        await refundAttempt(limiter, key);
      }
    }
  });
}
