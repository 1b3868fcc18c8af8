import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Settings } from '../settings';
import { ApiError } from './api-error';

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 86_400;

export type RateLimiters = ReturnType<typeof createRateLimiters>;

export function createRateLimiters(pool: Pool, settings: Settings) {
  function createSharedLimiter(keyPrefix: string, points: number, duration: number) {
    return new RateLimiterPostgres({
      storeClient: pool,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration,
    });
  }

  return {
    authByIp: createSharedLimiter('auth', settings.AUTH_REQUESTS_PER_MINUTE, MINUTE_SECONDS),
    mailByEmail: createSharedLimiter('mail', 10, DAY_SECONDS),
    passwordByEmail: createSharedLimiter('password', 10, 15 * MINUTE_SECONDS),
    // Per process: it guards no secret, and a shared counter would double an upload's writes.
    syncBySession: new RateLimiterMemory({
      points: settings.SYNC_REQUESTS_PER_MINUTE,
      duration: MINUTE_SECONDS,
    }),
  };
}

export async function enforceRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError('rate_limited', 'rate limit exceeded', { retryAfterSeconds });
  }
}
