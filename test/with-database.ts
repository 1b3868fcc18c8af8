// Usage: with-database.ts COMMAND [ARGUMENTS...]
// Runs COMMAND with DATABASE_URL set. If it is unset, a temporary cluster is started from the
// installed PostgreSQL and removed afterwards.
import { spawnSync } from 'node:child_process';
import { startTemporaryCluster } from './support/temporary-cluster';

function runCommand(databaseUrl) {
  const [command, ...commandArguments] = process.argv.slice(2);
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  const { status, error } = spawnSync(command, commandArguments, { stdio: 'inherit', env });
  if (error) throw error;
  return status ?? 1;
}

async function main() {
  if (process.env.DATABASE_URL) return runCommand(process.env.DATABASE_URL);

  // These signals also reach the command. Ignoring them here lets the cluster be removed.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => {});
  const cluster = await startTemporaryCluster();
  try {
    return runCommand(cluster.url);
  } finally {
    cluster.stop();
  }
}

main().then(
  (exitCode) => process.exit(exitCode),
  (error) => {
    console.error(error.message);
    process.exit(1);
  },
);
