// `npm run screenshots` writes the README's pictures; `-- --all [TOUR...]` writes every screen.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type BrowserContextOptions } from '@playwright/test';
import { buildBrowserApp, serveBrowserApp } from '../driver/browser-build';
import { CONTEXT_OPTIONS, getChromiumLaunchOptions } from '../driver/chromium';
import { openPhone, START_DATE, type Phone } from '../driver/phone';
import { TOURS } from '../driver/tours/tours';
import { captureReadmeScreens, captureSimulator } from './readme-pictures';
import { captureVariants } from './screen-variants';

const README_DIRECTORY = path.join(__dirname, '../../docs/screenshots');
const ALL_SCREENS_DIRECTORY = path.join(__dirname, '../../build/screenshots');

interface Capture {
  contextOptions?: BrowserContextOptions;
  run: (phone: Phone, outputDirectory: string) => Promise<void>;
}

const README_CAPTURES: Capture[] = [
  { run: captureSimulator },
  {
    contextOptions: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 },
    run: captureReadmeScreens,
  },
];

function createTourCapture(tourName: string): Capture {
  const runTour = TOURS[tourName];
  if (!runTour) {
    throw new Error(
      `Unknown tour "${tourName}". Expected one of: ${Object.keys(TOURS).join(', ')}.`,
    );
  }
  return {
    run: (phone, outputDirectory) =>
      runTour(phone, (screenName) => captureVariants(phone, screenName, outputDirectory)),
  };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { all: { type: 'boolean' } },
  });
  const tourNames = positionals.length > 0 ? positionals : Object.keys(TOURS);
  const captures = values.all ? tourNames.map(createTourCapture) : README_CAPTURES;
  const outputDirectory = values.all ? ALL_SCREENS_DIRECTORY : README_DIRECTORY;

  const browser = await chromium.launch(getChromiumLaunchOptions());
  const build = await buildBrowserApp({ hasServer: false });
  const site = await serveBrowserApp(build.directory);
  try {
    for (const { contextOptions, run } of captures) {
      const page = await browser.newPage({ ...CONTEXT_OPTIONS, ...contextOptions });
      const phone = await openPhone(page, site.url);
      await phone.moveToTime(START_DATE, '07:30');
      await run(phone, outputDirectory);
      await page.close();
    }
  } finally {
    await browser.close();
    await site.close();
    await build.remove();
  }
  console.log(`Wrote ${path.relative(process.cwd(), outputDirectory)}`);
}

void main();
