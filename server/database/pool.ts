import type { FastifyBaseLogger } from 'fastify';
import { Pool, type PoolClient } from 'pg';

export type Queryable = Pool | PoolClient;

export function createPool(url: string, maxConnections: number, log: FastifyBaseLogger): Pool {
  const pool = new Pool({
    connectionString: url,
    max: maxConnections,
    application_name: 'morrow-server',
    connectionTimeoutMillis: 8_000,
    // Releases the row locks of a process that froze or lost its network inside a transaction.
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
  });
  // Without both listeners, a dropped connection is an uncaught exception. The pool re-emits the
  // error of an idle client, which that client's listener has already logged.
  pool.on('connect', (client) => {
    client.on('error', (error) => log.warn({ err: error }, 'database connection lost'));
  });
  pool.on('error', () => undefined);
  return pool;
}

export async function runInTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
