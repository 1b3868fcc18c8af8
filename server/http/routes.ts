import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { authenticateRequests } from '../accounts/authenticate';
import { registerCredentialRoutes } from '../accounts/credential-routes';
import { registerPasswordRoutes } from '../accounts/password-routes';
import { registerSessionRoutes } from '../accounts/session-routes';
import type { Context } from '../context';
import { registerPushRoutes } from '../push/push-routes';
import { registerSyncRoutes } from '../sync/sync-routes';
import { defineResponses } from './responses';

export async function registerRoutes(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Morrow API', version: '1.0.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  app.get('/health', {
    schema: {
      summary: 'Check that the server can reach its database',
      response: defineResponses(200, z.object({ status: z.literal('ok') })),
    },
    async handler() {
      await context.pool.query('SELECT 1');
      return { status: 'ok' };
    },
  });

  await app.register(registerCredentialRoutes, { context });
  await app.register(registerSessionRoutes, { context });
  await app.register(async (authenticatedScope) => {
    authenticateRequests(authenticatedScope, context);
    await authenticatedScope.register(registerPasswordRoutes, { context });
    await authenticatedScope.register(registerSyncRoutes, { context });
    await authenticatedScope.register(registerPushRoutes, { context });
  });
}
