import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import type { Pool } from 'pg';
import Postgrator from 'postgrator';
import { runInTransaction } from './pool';

export async function migrateDatabases(pool: Pool, ledgerPool: Pool): Promise<void> {
  await applyMigrations(pool, 'migrations', 'schema_version');
  await applyMigrations(ledgerPool, 'ledger-migrations', 'ledger_schema_version');
  await runMigrations({ pgPool: pool });
}

function applyMigrations(pool: Pool, directoryName: string, schemaTable: string): Promise<void> {
  return runInTransaction(pool, async (client) => {
    // Serializes servers that start at the same time.
    await client.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
    await new Postgrator({
      driver: 'pg',
      migrationPattern: path.join(__dirname, directoryName, '*.sql').replaceAll(path.sep, '/'),
      schemaTable,
      execQuery: (sql) => client.query(sql),
    }).migrate();
  });
}
