import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import packageJson from '../../package.json';

/** Runs the command of `npm start`. Rejects with its standard error if it exits before listening. */
export async function spawnServerProcess(environment) {
  const child = spawn(packageJson.scripts.start, {
    shell: true,
    cwd: path.join(__dirname, '../..'),
    env: { ...environment, LOG_LEVEL: 'info', PATH: process.env.PATH },
  });
  const exit = once(child, 'close');
  let standardError = '';
  child.stderr.on('data', (chunk) => (standardError += chunk));

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('server started')) resolve(JSON.parse(line).url);
    });
    exit.then(([exitCode]) => reject(new Error(`exit code ${exitCode}: ${standardError}`)));
  });

  return {
    url,
    /** Resolves to the exit code, or null if the signal ended the process. */
    async kill(signal) {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
