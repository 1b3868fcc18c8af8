import { setTimeout as sleep } from 'node:timers/promises';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Settings } from '../settings';
import { ApiError } from './api-error';
import { handleError } from './error-handler';
import { serializeError, serializeRequest } from './log-serializers';

/** The app abandons a request after this long, so shutdown need not wait longer for one. */
const DRAIN_TIMEOUT_MS = 10_000;

export interface LogStream {
  write(line: string): void;
}

/** Creates the Fastify instance, without routes. */
export function createHttpServer(settings: Settings, logStream?: LogStream): FastifyInstance {
  const app = Fastify({
    logger: {
      level: settings.LOG_LEVEL,
      stream: logStream,
      serializers: { err: serializeError, req: serializeRequest },
    },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: 16 * 1024,
    requestTimeout: 30_000,
    // The default refuses the whole body, so one bad record would block its batch.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // TypeScript already checks each response against its schema.
  app.setSerializerCompiler(() => (response) => JSON.stringify(response));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no route matches the method and path');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    // iOS would otherwise write responses to its unencrypted URL cache.
    reply.header('Cache-Control', 'no-store');
    done();
  });
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const { method, routeOptions } = request;
    request.log[statusCode < 400 ? 'debug' : 'info'](
      { method, route: routeOptions.url, statusCode, durationMs: Math.round(elapsedTime) },
      'request completed',
    );
    done();
  });
  closeConnectionsOnShutdown(app);
  return app;
}

/** Fastify closes only the connections that are idle when shutdown begins, and waits for the rest. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  const { server } = app;
  app.addHook('onResponse', (_request, _reply, done) => {
    if (!server.listening) server.closeIdleConnections();
    done();
  });
  app.addHook('preClose', (done) => {
    void sleep(DRAIN_TIMEOUT_MS, null, { ref: false }).then(() => server.closeAllConnections());
    done();
  });
}
