import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  runHermesCompiler,
  runReactNative,
  SERVER_URL,
  type PlatformName,
} from './commands';

const UNSHIPPED_SOURCE =
  /^(dev|test|server)\/|\.test\.tsx?$|node_modules\/(@notifee|msw|react-dom|react-native-web)\//;

/** hermesc compiles a call to a missing built-in, and the linter does not read dependencies. */
const UNSUPPORTED_CALL =
  /(\.toSorted|Array\.fromAsync|AbortSignal\.(any|timeout)|Intl\.(PluralRules|Segmenter))\(/;

async function buildBundle(entryFile: string, platform: PlatformName, bundleName: string) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${bundleName}.bundle`);
  await runReactNative('bundle', {
    platform,
    'entry-file': entryFile,
    dev: 'false',
    // Gradle and Xcode do not minify for Hermes either.
    minify: 'false',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  const sourceMap: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  const sources = sourceMap.sources.map((source) => path.relative('.', source));
  assert(sources.includes('app/App.tsx'), `${bundlePath}.map does not list app/App.tsx`);
  return { bundlePath, sources };
}

export async function checkReleaseBundle(platform: PlatformName): Promise<string> {
  const { bundlePath, sources } = await buildBundle('index.ts', platform, platform);
  const unshipped = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  assert(unshipped.length === 0, `${bundlePath} contains ${unshipped.join(', ')}`);
  const code = await readFile(bundlePath, 'utf8');
  assert(code.includes(SERVER_URL), `${bundlePath} does not contain MORROW_SERVER_URL`);
  const unsupportedName = UNSUPPORTED_CALL.exec(code)?.[1];
  assert(!unsupportedName, `${bundlePath} calls ${unsupportedName}, which Hermes lacks`);

  const bytecodePath = `${bundlePath}.hbc`;
  await runHermesCompiler(['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const sizeMb = ((await stat(bytecodePath)).size / 1e6).toFixed(1);
  return `The ${platform} release bundle has ${sources.length} modules, none from dev/ or test/, and compiles to ${sizeMb} MB.`;
}

export async function checkDevBundle(): Promise<string> {
  // Built as a release, it reuses the transform cache of the bundle above.
  const { sources } = await buildBundle('dev/phone/index.tsx', 'ios', 'dev-entry');
  return `The phone dev entry bundles, with ${sources.length} modules.`;
}
