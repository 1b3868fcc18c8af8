import { createSigner, createVerifier } from 'fast-jwt';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { MS_PER_DAY } from '../../core/time/day';
import type { Instant } from '../../core/time/zone';
import type { Context } from '../context';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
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

type TokenContext = Pick<Context, 'keys' | 'clock'>;

export function signAccessToken({ keys, clock }: TokenContext, claims: AccessClaims): string {
  const signPayload = createSigner({
    key: keys.accessToken,
    algorithm: 'HS256',
    clockTimestamp: clock.now(),
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS * 1000,
  });
  return signPayload({ sub: claims.accountId, sid: claims.sessionId });
}

/**
 * The verifier returns null for a malformed, forged or expired token. It runs on every request, so
 * it uses fast-jwt, which is synchronous; jose would queue behind password hashes in the thread pool.
 */
export function createAccessTokenVerifier({ keys, clock }: TokenContext) {
  // The library reads the system clock, so expiry is checked below against `clock`.
  const verifySignature = createVerifier({
    key: keys.accessToken,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  return function verifyAccessToken(token: string): AccessClaims | null {
    try {
      const { sub, sid, exp }: { sub: string; sid: string; exp: number } = verifySignature(token);
      return clock.now() < exp * 1000 ? { accountId: sub, sessionId: sid } : null;
    } catch {
      return null;
    }
  };
}

export function encryptRefreshToken({ keys, clock }: TokenContext, claims: RefreshClaims) {
  return new EncryptJWT({ claims })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(new Date(clock.now() + REFRESH_TOKEN_LIFETIME_MS))
    .encrypt(keys.refreshToken);
}

/** Resolves to null for a malformed, forged or expired token. */
export function decryptRefreshToken(
  { keys, clock }: TokenContext,
  token: string,
): Promise<RefreshClaims | null> {
  return jwtDecrypt<{ claims: RefreshClaims }>(token, keys.refreshToken, {
    keyManagementAlgorithms: ['dir'],
    contentEncryptionAlgorithms: ['A256GCM'],
    currentDate: new Date(clock.now()),
  }).then(
    ({ payload }) => payload.claims,
    () => null,
  );
}
