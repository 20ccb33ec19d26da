// A whole stand shares one IP address, so these limits count failed attempts and not traffic.
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {sequelize} from '../config/database.js';
import {HttpError} from '../errors/HttpError.js';
import {computeHmac} from './tokens.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;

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
  passwordChecksByMember: createLimiter('password-member', 10, 15 * MINUTE_SECONDS),
  inviteCodesByIp: createLimiter('invite-ip', 100, 15 * MINUTE_SECONDS),
  resetRequestsByEmail: createLimiter('reset-request', 5, HOUR_SECONDS),
  resetCodesByEmail: createLimiter('reset-code', 10, 24 * HOUR_SECONDS),
};

// Keys hold email and IP addresses, which are not stored in plain text.
function hashKey(key) {
  return computeHmac('rate-limit', key);
}

export async function countAttempt(limiter, key) {
  try {
    await limiter.consume(hashKey(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new HttpError(429, 'RATE_LIMITED', `Too many attempts; retry in ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
}

/**
 * Runs `attempt`, which counts against the limit only if it throws an HttpError. It is counted
 * first and refunded afterwards, so that parallel attempts cannot exceed the limit.
 */
export async function limitFailures(limiter, key, attempt) {
  await countAttempt(limiter, key);
  let isRefused = false;
  try {
    return await attempt();
  } catch (error) {
    isRefused = error instanceof HttpError;
    throw error;
  } finally {
    if (!isRefused) {
      await limiter.reward(hashKey(key));
    }
  }
}
