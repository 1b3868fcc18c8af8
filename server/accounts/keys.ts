import { createHmac, hkdfSync, subtle } from 'node:crypto';

export type Keys = Awaited<ReturnType<typeof deriveKeys>>;

/** Derives one key per purpose, so that no token is valid as another kind. */
export async function deriveKeys(secret: string) {
  const deriveBytes = (purpose: string) =>
    new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32));
  return {
    // Imported once, because jose would import raw bytes on every request.
    accessToken: await subtle.importKey(
      'raw',
      deriveBytes('access-token'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
    refreshToken: deriveBytes('refresh-token'),
    hash: deriveBytes('hash'),
  };
}

/** Stored in place of a low-entropy value (an address, a code), which a plain hash would reveal. */
export function computeKeyedHash(keys: Keys, value: string): string {
  return createHmac('sha256', keys.hash).update(value).digest('base64url');
}
