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
  for (const platform of PLATFORMS) console.log(await checkReleaseBundle(platform));
  console.log(await checkDevBundle());
}

void main();
