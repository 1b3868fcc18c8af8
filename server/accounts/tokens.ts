import { EncryptJWT, jwtDecrypt, jwtVerify, SignJWT } from 'jose';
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

export function signAccessToken({ keys, clock }: TokenContext, claims: AccessClaims) {
  return new SignJWT({ sub: claims.accountId, sid: claims.sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(clock.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000))
    .sign(keys.accessToken);
}

/** Resolves to null for a malformed, forged or expired token. */
export function verifyAccessToken(
  { keys, clock }: TokenContext,
  token: string,
): Promise<AccessClaims | null> {
  return jwtVerify<{ sub: string; sid: string }>(token, keys.accessToken, {
    algorithms: ['HS256'],
    currentDate: new Date(clock.now()),
  }).then(
    ({ payload }) => ({ accountId: payload.sub, sessionId: payload.sid }),
    () => null,
  );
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
