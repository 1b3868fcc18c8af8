import type { Pool } from 'pg';
import { pushRegistrationSchema, type PushRegistration } from '../../core/api/push';
import { runInTransaction } from '../database/pool';
import { defineResponses, NO_BODY } from '../http/responses';
import type { RoutePlugin } from '../http/route-plugin';

export const registerPushRoutes: RoutePlugin = async (app, { context: { pool } }) => {
  app.put('/push-token', {
    schema: {
      summary: "Set this session's push token",
      body: pushRegistrationSchema,
      response: defineResponses(204, NO_BODY),
    },
    async handler({ claims, body }, reply) {
      await savePushToken(pool, claims.sessionId, body);
      return reply.status(204).send();
    },
  });
};

/** Takes the token from any other session, so that a phone never gets a former user's reminders. */
function savePushToken(pool: Pool, sessionId: string, { service, token }: PushRegistration) {
  return runInTransaction(pool, async (client) => {
    // The lock orders this against a concurrent sign-out or registration.
    const { rowCount } = await client.query(
      'SELECT FROM sessions WHERE id = $1 AND NOT is_revoked FOR UPDATE',
      [sessionId],
    );
    if (rowCount === 0) return;
    await client.query('DELETE FROM push_tokens WHERE session_id = $1', [sessionId]);
    await client.query(
      `INSERT INTO push_tokens (token, service, session_id) VALUES ($1, $2, $3)
       ON CONFLICT (token) DO UPDATE SET service = $2, session_id = $3`,
      [token, service, sessionId],
    );
  });
}
