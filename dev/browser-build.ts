import { build, preview, type ProxyOptions } from 'vite';
import { createViteConfig } from './vite-config';

export interface Site {
  url: string;
  close(): Promise<void>;
}

/** Writes a production build of the browser entry, for tests, benchmarks and screenshots. */
export async function buildBrowserApp(outputDirectory: string, hasServer: boolean): Promise<void> {
  await build({
    ...createViteConfig({ mode: 'production', hasServer }),
    logLevel: 'error',
    build: { outDir: outputDirectory, emptyOutDir: true, reportCompressedSize: false },
  });
}

/** Serves a build on a free loopback port. */
export async function serveBrowserApp(
  outputDirectory: string,
  proxy?: Record<string, ProxyOptions>,
): Promise<Site> {
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port: 0, proxy },
  });
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server has no local URL');
  return { url, close: () => server.close() };
}
