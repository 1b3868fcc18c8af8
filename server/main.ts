// The production entry point.
import closeWithGrace from 'close-with-grace';
import { Client } from 'pg';
import { serializeError } from './http/log-serializers';
import { createPushSenders } from './push/push-senders';
import { parseSettings } from './settings';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

function getDatabaseAddress(url: string): string {
  const { host, port, database } = new Client(url);
  return `${host}:${port}/${database}`;
}

async function main(): Promise<void> {
  const settings = parseSettings(process.env);
  if (
    getDatabaseAddress(settings.DELETION_LEDGER_URL) === getDatabaseAddress(settings.DATABASE_URL)
  ) {
    throw new Error('DELETION_LEDGER_URL must differ from DATABASE_URL, to survive its restore');
  }
  const pushSenders = createPushSenders(process.env);
  const server = await startServer({ settings, clock: Date, pushSenders });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err: error }) => {
    if (error) console.error(JSON.stringify({ msg: 'uncaught error', err: serializeError(error) }));
    await server.close();
  });
}

main().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a host with several addresses has a code and no message.
  console.error(`The server did not start: ${error.message || error.code}`);
  process.exit(1);
});
