import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findPostgresProgram } from './postgres-programs';

/** PostgreSQL refuses to run as root, so root runs it as the postgres user. */
function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const readId = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: readId('-u'), gid: readId('-g') };
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

export async function startTemporaryCluster() {
  const initdb = findPostgresProgram('initdb');
  const pgCtl = findPostgresProgram('pg_ctl');
  const owner = getClusterOwner();
  const port = await findFreePort();
  const password = randomUUID();

  const directory = mkdtempSync(join(tmpdir(), 'morrow-postgres-'));
  writeFileSync(join(directory, 'password'), password);
  chownSync(directory, owner.uid, owner.gid);
  const runProgram = (program, ...programArguments) =>
    execFileSync(program, ['--pgdata=data', ...programArguments], { ...owner, cwd: directory });

  const authOptions = ['--username=morrow', '--pwfile=password', '--auth=scram-sha-256'];
  runProgram(initdb, ...authOptions, '--encoding=UTF8', '--no-locale');
  const serverOptions = `-h 127.0.0.1 -p ${port} -k '' -c max_connections=300`;
  const startCluster = () =>
    runProgram(pgCtl, '--log=server.log', `--options=${serverOptions}`, 'start');
  startCluster();

  return {
    url: `postgres://morrow:${password}@127.0.0.1:${port}/postgres`,
    /** Restarts the cluster as a standby and promotes it, which starts a new timeline. */
    failOver() {
      runProgram(pgCtl, '--mode=fast', 'stop');
      writeFileSync(join(directory, 'data', 'standby.signal'), '');
      startCluster();
      runProgram(pgCtl, 'promote');
    },
    stop() {
      runProgram(pgCtl, '--mode=immediate', 'stop');
      rmSync(directory, { recursive: true });
    },
  };
}
