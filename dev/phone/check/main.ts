// `npm run check:phone`: every step of a phone build that needs neither Xcode nor the Android SDK.
import { mkdir, rm } from 'node:fs/promises';
import { checkDevBundle, checkReleaseBundle } from './bundles';
import { OUTPUT_DIRECTORY, PLATFORMS } from './commands';
import { checkAutolinking, checkCodegen } from './native-modules';

async function main(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  console.log(await checkAutolinking());
  console.log(await checkCodegen());
  console.log((await Promise.all(PLATFORMS.map(checkReleaseBundle))).join('\n'));
  console.log(await checkDevBundle());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
