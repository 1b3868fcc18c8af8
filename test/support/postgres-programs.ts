import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** Debian keeps initdb and pg_ctl off PATH, but every installation's pg_config knows them. */
export function findPostgresProgram(programName: string): string {
  try {
    return join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), programName);
  } catch (cause) {
    throw new Error('pg_config is not on PATH. The tests need a local PostgreSQL installation.', {
      cause,
    });
  }
}
