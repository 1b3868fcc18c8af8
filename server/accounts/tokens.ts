import { createSigner, createVerifier } from 'fast-jwt';
import { MS_PER_DAY } from '../../core/time/day';
import type { Instant } from '../../core/time/zone';
import type { Keys } from './keys';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
export const REFRESH_TOKEN_LIFETIME_MS = 365 * MS_PER_DAY;

export interface AccessClaims {
  accountId: string;
  sessionId: string;
}

/** Enough to recreate the session and the account if a restore from backup loses them. */
export interface RefreshClaims extends AccessClaims {
  /** The number of rotations before this token. */
  generation: number;
  email: string;
  signedInAt: Instant;
}

interface Clock {
  now(): Instant;
}

export type Tokens = ReturnType<typeof createTokens>;

export function createTokens(keys: Keys, clock: Clock) {
  return {
    access: createTokenCodec<AccessClaims>(keys.accessToken, ACCESS_TOKEN_LIFETIME_MS, clock),
    refresh: createTokenCodec<RefreshClaims>(keys.refreshToken, REFRESH_TOKEN_LIFETIME_MS, clock),
  };
}

function createTokenCodec<Claims extends object>(key: Buffer, lifetimeMs: number, clock: Clock) {
  const signPayload = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // The library reads the system clock, so `exp` is set and checked here against `clock`.
  const verifySignature = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  return {
    signToken(claims: Claims): string {
      return signPayload({ ...claims, exp: Math.floor((clock.now() + lifetimeMs) / 1000) });
    },

    /** Returns null for a malformed, forged or expired token. */
    verifyToken(token: string): Claims | null {
      try {
        const claims: Claims & { exp: number } = verifySignature(token);
        return clock.now() < claims.exp * 1000 ? claims : null;
      } catch {
        return null;
      }
    },
  };
}
