import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { findPostgresProgram } from './postgres-programs';

async function runQuery(url: string, sql: string, values?: unknown[]) {
  const client = new Client({ connectionString: url });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

async function runClientProgram(name: string, programArguments: string[], input?: Buffer) {
  const execution = promisify(execFile)(findPostgresProgram(name), programArguments, {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  execution.child.stdin?.end(input);
  return (await execution).stdout;
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase() {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error('DATABASE_URL must be set to a role that can create databases');
  const name = `morrow_test_${randomBytes(8).toString('hex')}`;
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href;
  const create = () => runQuery(adminUrl, `CREATE DATABASE ${name} TEMPLATE template0`);
  const drop = () => runQuery(adminUrl, `DROP DATABASE ${name}`);
  await create();

  return {
    url,
    drop,
    /** Resolves to the rows. */
    query: (sql: string, values?: unknown[]) => runQuery(url, sql, values),
    /** Resolves to the output of pg_dump, which is SQL text. */
    dump: () => runClientProgram('pg_dump', [url]),
    /** Replaces the database with `dump`. Every server that uses it must be stopped first. */
    async restore(dump: Buffer) {
      await drop();
      await create();
      await runClientProgram('psql', ['-X', '-1', '-v', 'ON_ERROR_STOP=1', '-f', '-', url], dump);
    },
  };
}
