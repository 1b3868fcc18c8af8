import {
  passwordResetRequestSchema,
  redeemCodeRequestSchema,
  sessionResponseSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '../../core/api/auth';
import { enforceRateLimit } from '../http/rate-limits';
import { defineResponses, NO_BODY } from '../http/responses';
import type { RoutePlugin } from '../http/route-plugin';
import {
  requestPasswordReset,
  requestSignUp,
  resetPassword,
  signIn,
  verifyEmail,
} from './credentials';
import { computeKeyedHash } from './keys';

/** The routes that need no token. */
export const registerCredentialRoutes: RoutePlugin = async (app, { context }) => {
  app.addHook('onRequest', (request) =>
    enforceRateLimit(context.rateLimiters.authByIp, computeKeyedHash(context.keys, request.ip)),
  );

  app.post('/auth/sign-up', {
    schema: {
      summary: 'Mail a verification code',
      body: signUpRequestSchema,
      response: defineResponses(202, NO_BODY),
    },
    async handler({ body }, reply) {
      await requestSignUp(context, body);
      return reply.status(202).send();
    },
  });

  app.post('/auth/verify-email', {
    schema: {
      summary: 'Create the account and a session from a verification code',
      body: redeemCodeRequestSchema,
      response: defineResponses(200, sessionResponseSchema),
    },
    handler: ({ body }) => verifyEmail(context, body),
  });

  app.post('/auth/sign-in', {
    schema: {
      summary: 'Create a session',
      body: signInRequestSchema,
      response: defineResponses(200, sessionResponseSchema),
    },
    handler: ({ body }) => signIn(context, body),
  });

  app.post('/auth/request-password-reset', {
    schema: {
      summary: 'Mail a password reset code',
      body: passwordResetRequestSchema,
      response: defineResponses(202, NO_BODY),
    },
    async handler({ body }, reply) {
      await requestPasswordReset(context, body.email);
      return reply.status(202).send();
    },
  });

  app.post('/auth/reset-password', {
    schema: {
      summary: 'Set a password from a reset code, revoke all sessions and create one',
      body: redeemCodeRequestSchema,
      response: defineResponses(200, sessionResponseSchema),
    },
    handler: ({ body }) => resetPassword(context, body),
  });
};
