import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

export const OUTPUT_DIRECTORY = 'build/phone';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** A reserved name that never resolves. The bundles are only inspected. */
export const SERVER_URL = 'https://server.invalid';

async function runCommand(executable: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, args, {
    env: { ...process.env, MORROW_SERVER_URL: SERVER_URL },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

/** Resolves to the command's standard output. */
export function runReactNative(command: string, options: Record<string, string> = {}) {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runCommand('node_modules/.bin/react-native', [command, ...args]);
}

export function runHermesCompiler(args: string[]): Promise<string> {
  const hostDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return runCommand(
    path.join('node_modules/hermes-compiler/hermesc', hostDirectory, 'hermesc'),
    args,
  );
}
