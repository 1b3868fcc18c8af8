import { buildBrowserApp } from '../../dev/driver/browser-build';

/** Builds once for every worker. Playwright calls the returned function after the last test. */
export default async function buildApp() {
  const build = await buildBrowserApp({ hasServer: true });
  process.env.APP_BUILD_DIRECTORY = build.directory;
  return build.remove;
}
