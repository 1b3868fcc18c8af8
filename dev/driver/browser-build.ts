import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ProxyOptions } from 'vite';
import { createViteConfig } from '../vite-config';

// A static import would have tsx transpile Vite to CommonJS, which breaks the helper functions that
// Vite copies into the bundle.
const importVite = () => import('vite');

/** Writes a production build of the browser entry to a temporary directory. */
export async function buildBrowserApp(options: { hasServer: boolean }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'morrow-build-'));
  const { build } = await importVite();
  await build({
    ...createViteConfig({ mode: 'production', ...options }),
    logLevel: 'error',
    build: { outDir: directory, reportCompressedSize: false },
  });
  return { directory, remove: () => rm(directory, { recursive: true }) };
}

/** Serves a build on a free loopback port. */
export async function serveBrowserApp(
  buildDirectory: string,
  proxy?: Record<string, ProxyOptions>,
) {
  const { preview } = await importVite();
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: buildDirectory },
    preview: { host: '127.0.0.1', port: 0, proxy },
  });
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server has no local URL');
  return { url, close: () => server.close() };
}
