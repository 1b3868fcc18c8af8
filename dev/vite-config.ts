import path from 'node:path';
import type { InlineConfig } from 'vite';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

/** Libraries ship their browser builds as `.web` files. The project has none of its own. */
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

interface ViteConfigOptions {
  mode: 'development' | 'production';
  /** False selects on-device accounts. */
  hasServer: boolean;
}

export function createViteConfig({ mode, hasServer }: ViteConfigOptions): InlineConfig {
  const define = { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') };
  return {
    configFile: false,
    mode,
    appType: 'mpa',
    logLevel: 'warn',
    root: path.join(PROJECT_DIRECTORY, 'dev/browser'),
    cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
    define: { ...define, 'import.meta.env.HAS_SERVER': JSON.stringify(hasServer) },
    // This alias selects the renderer. Every stand-in is an argument from main.tsx.
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
  };
}
