import { createSigner } from 'fast-jwt';
import { z } from 'zod';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const RENEWAL_MARGIN_SECONDS = 300;

/** The fields of a service account's JSON key file that sending needs. */
export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Gets OAuth tokens by the JWT bearer grant (RFC 7523). Concurrent callers share one request. */
export function createAccessTokenCache(account: ServiceAccount, timeoutMs: number) {
  const signAssertion = createSigner({
    key: account.private_key,
    algorithm: 'RS256',
    iss: account.client_email,
    aud: account.token_uri,
    expiresIn: '30m',
  });
  let token: Promise<string> | null = null;
  let renewAt = 0;

  async function requestToken(): Promise<string> {
    const response = await fetch(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: signAssertion({ scope: MESSAGING_SCOPE }),
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      const error = new Error(`token_uri responded with status ${response.status}`);
      throw Object.assign(error, { code: `OAUTH_${response.status}` });
    }
    const { access_token, expires_in } = tokenResponseSchema.parse(await response.json());
    renewAt = Date.now() + (expires_in - RENEWAL_MARGIN_SECONDS) * 1000;
    return access_token;
  }

  function invalidateToken(): void {
    token = null;
  }

  function getToken(): Promise<string> {
    if (!token || Date.now() >= renewAt) {
      renewAt = Infinity;
      token = requestToken();
      token.catch(invalidateToken);
    }
    return token;
  }

  return { getToken, invalidateToken };
}
