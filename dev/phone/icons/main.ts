// `npm run icons`: draws the icons and launch screens from the app's brand mark and theme.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../driver/chromium';
import { createAndroidResources } from './android-resources';
import { createIosAssets } from './ios-assets';

async function writeFiles(outputDirectory: string, files: Record<string, string | Buffer>) {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(outputDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

async function main(): Promise<void> {
  await writeFiles('android/app/src/main/res', createAndroidResources());
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    await writeFiles('ios/Morrow/Images.xcassets', await createIosAssets(await browser.newPage()));
  } finally {
    await browser.close();
  }
}

void main();
