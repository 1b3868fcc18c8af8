// `npm run dev`: the app in a browser, with the real server when DATABASE_URL is set.
import closeWithGrace from 'close-with-grace';
import { startBackend } from './backend/start-backend';
import { createViteConfig } from './vite-config';

function exitWithDatabaseError(error: NodeJS.ErrnoException): never {
  // A refused connection to a host with several addresses has a code and no message.
  console.error(
    `Cannot use the database at DATABASE_URL (${error.message || error.code}). ` +
      'Start PostgreSQL and check the address, or unset DATABASE_URL to use on-device accounts.',
  );
  process.exit(1);
}

async function main(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  const backend = databaseUrl ? await startBackend(databaseUrl).catch(exitWithDatabaseError) : null;
  const { createServer } = await import('vite');
  const { default: react } = await import('@vitejs/plugin-react');
  const vite = await createServer({
    ...createViteConfig({ mode: 'development', hasServer: backend !== null }),
    plugins: [react()],
    server: { host: '127.0.0.1', port: Number(process.env.PORT ?? 5173), proxy: backend?.proxy },
  });
  await vite.listen();

  console.log(`Morrow is running at ${vite.resolvedUrls?.local[0]}`);
  console.log(
    backend
      ? 'It uses the real server and PostgreSQL. Mail and pushes appear beside the phone.'
      : 'DATABASE_URL is not set, so it uses on-device accounts and no server.',
  );

  closeWithGrace(async ({ err: error }) => {
    if (error) console.error(error);
    await vite.close();
    await backend?.close();
  });
}

void main();
