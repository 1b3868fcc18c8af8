import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import { enforceRateLimit } from '../http/rate-limits';
import { assertAccountNotDeleted } from './deletion-ledger';
import type { AccessClaims } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only inside the scope passed to `authenticateRequests`. */
    claims: AccessClaims;
  }
  interface FastifyContextConfig {
    /** The handler checks the session in its own statement, which saves a round trip. */
    checksSessionInHandler?: boolean;
  }
}

/** Makes every route of `scope` require the access token of an active session. */
export function authenticateRequests(scope: FastifyInstance, context: Context): void {
  scope.decorateRequest('claims');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const claims = token && context.tokens.access.verifyToken(token);
    if (!claims) {
      throw new ApiError('invalid_access_token', 'access token is missing, invalid or expired');
    }
    await enforceRateLimit(context.rateLimiters.syncBySession, claims.sessionId);
    if (!request.routeOptions.config.checksSessionInHandler) {
      await assertSessionActive(context, claims);
    }
    request.claims = claims;
  });
}

export async function assertSessionActive(context: Context, claims: AccessClaims): Promise<void> {
  const { rows } = await context.pool.query<{ is_revoked: boolean }>({
    name: 'select-session',
    text: 'SELECT is_revoked FROM sessions WHERE id = $1',
    values: [claims.sessionId],
  });
  const [session] = rows;
  if (session?.is_revoked) throw new ApiError('session_revoked', 'session is revoked');
  if (session) return;

  await assertAccountNotDeleted(context, claims.accountId);
  // A restore from backup lost the session. The refresh that this response causes recreates it.
  throw new ApiError('invalid_access_token', 'session is unknown');
}
