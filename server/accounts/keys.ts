import { createHmac, hkdfSync } from 'node:crypto';

export type Keys = ReturnType<typeof deriveKeys>;

/** Derives one key per purpose, so that no token is valid as another kind. */
export function deriveKeys(secret: string) {
  const deriveKey = (purpose: string) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  return {
    accessToken: deriveKey('access-token'),
    refreshToken: deriveKey('refresh-token'),
    hash: deriveKey('hash'),
  };
}

/** Stored in place of a low-entropy value (an address, a code), which a plain hash would reveal. */
export function computeKeyedHash(keys: Keys, value: string): string {
  return createHmac('sha256', keys.hash).update(value).digest('base64url');
}
