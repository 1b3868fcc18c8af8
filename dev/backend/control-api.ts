import Fastify from 'fastify';
import { z } from 'zod';
import { updateFields, type Observable } from '../observable';
import type { BackendState } from './backend-state';

const clockBodySchema = z.object({ clockOffsetMs: z.int() });
const claimBodySchema = z.object({ pushToken: z.string() });

/** The routes through which the page reads mail and pushes, and moves the server's clock. */
export function createControlApi(state: Observable<BackendState>, runDueJobs: () => Promise<void>) {
  const app = Fastify({ forceCloseConnections: true });

  app.get('/events', (_request, reply) => {
    reply.hijack();
    reply.raw.writeHead(200, { 'content-type': 'text/event-stream' });
    const sendState = () => reply.raw.write(`data: ${JSON.stringify(state.get())}\n\n`);
    sendState();
    reply.raw.on('close', state.subscribe(sendState));
  });

  app.post('/initial-clock', async (request) => {
    const { clockOffsetMs } = clockBodySchema.parse(request.body);
    if (state.get().clockOffsetMs === null) updateFields(state, { clockOffsetMs });
    return {};
  });

  app.post('/clock', async (request) => {
    // Recent writes are derived at the old time, as they would be had the time really passed.
    await runDueJobs();
    updateFields(state, clockBodySchema.parse(request.body));
    await runDueJobs();
    return {};
  });

  app.post('/claim-pushes', async (request) => {
    const { pushToken } = claimBodySchema.parse(request.body);
    const { pushes } = state.get();
    updateFields(state, { pushes: pushes.filter(({ to }) => to !== pushToken) });
    return pushes.filter(({ to }) => to === pushToken);
  });

  return app;
}
