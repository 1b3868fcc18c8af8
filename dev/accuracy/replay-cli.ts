import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseHistory } from './history';
import { replayHistory } from './replay';

function reportError(context: string, error: unknown): void {
  console.error(`${context}: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}

/** An invalid line is reported and skipped, so it never costs the results of the others. */
async function replayFile(path: string): Promise<void> {
  // npm runs scripts in the package root and keeps the caller's directory in INIT_CWD.
  const file = await open(resolve(process.env.INIT_CWD ?? '.', path));
  let lineNumber = 0;
  for await (const line of file.readLines()) {
    lineNumber++;
    const json = line.trim();
    if (json === '') continue;
    try {
      console.log(JSON.stringify(replayHistory(parseHistory(json))));
    } catch (error) {
      reportError(`${path}, line ${lineNumber}`, error);
    }
  }
}

const [path, ...extraArguments] = process.argv.slice(2);
if (path === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s replay -- FILE (one JSON history a line; see docs/forecast.md)');
  process.exitCode = 2;
} else {
  replayFile(path).catch((error: unknown) => reportError(`Cannot read ${path}`, error));
}
