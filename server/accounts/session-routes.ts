import { refreshTokenRequestSchema, sessionResponseSchema } from '../../core/api/auth';
import { ApiError } from '../http/api-error';
import { enforceRateLimit } from '../http/rate-limits';
import { defineResponses, NO_BODY } from '../http/responses';
import type { RoutePlugin } from '../http/route-plugin';
import { deleteAccount } from './delete-account';
import { assertAccountNotDeleted, isAccountDeleted } from './deletion-ledger';
import { endSession, rotateSession } from './sessions';

function createRefusal(): ApiError {
  return new ApiError('session_revoked', 'refreshToken is invalid, expired or revoked');
}

/** The routes that a refresh token authorizes. */
export const registerSessionRoutes: RoutePlugin = async (app, { context }) => {
  async function readClaims(refreshToken: string) {
    const claims = context.tokens.refresh.verifyToken(refreshToken);
    if (claims) await enforceRateLimit(context.rateLimiters.syncBySession, claims.sessionId);
    return claims;
  }

  app.post('/auth/refresh', {
    schema: {
      summary: 'Exchange a refresh token for new tokens',
      body: refreshTokenRequestSchema,
      response: defineResponses(200, sessionResponseSchema),
    },
    async handler({ body }) {
      const claims = await readClaims(body.refreshToken);
      if (!claims) throw createRefusal();
      const session = await rotateSession(context, claims);
      if (session) return session;
      await assertAccountNotDeleted(context, claims.accountId);
      throw createRefusal();
    },
  });

  app.post('/auth/sign-out', {
    schema: {
      summary: 'Revoke a session and remove its push token',
      body: refreshTokenRequestSchema,
      response: defineResponses(204, NO_BODY),
    },
    async handler({ body }, reply) {
      const claims = await readClaims(body.refreshToken);
      if (claims) await endSession(context, claims);
      return reply.status(204).send();
    },
  });

  app.post('/auth/delete-account', {
    schema: {
      summary: 'Erase the account and all of its data',
      body: refreshTokenRequestSchema,
      response: defineResponses(204, NO_BODY),
    },
    async handler({ body }, reply) {
      const claims = await readClaims(body.refreshToken);
      if (!claims) throw createRefusal();
      const isSessionActive = (await rotateSession(context, claims)) !== null;
      // A retry after a lost reply has no session any more, and must succeed too.
      if (!isSessionActive && !(await isAccountDeleted(context, claims.accountId))) {
        throw createRefusal();
      }
      await deleteAccount(context, claims.accountId);
      return reply.status(204).send();
    },
  });
};
