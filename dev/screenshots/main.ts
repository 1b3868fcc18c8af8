// `npm run screenshots` writes the README's screenshots; `-- --all [FLOW...]` writes every screen.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type BrowserContextOptions } from '@playwright/test';
import { buildBrowserApp, serveBrowserApp } from '../driver/browser-build';
import { CONTEXT_OPTIONS, getChromiumLaunchOptions } from '../driver/chromium';
import { openPhone, START_DATE, type Phone } from '../driver/phone';
import { SCREEN_FLOWS } from '../driver/screen-flows/screen-flows';
import { captureReadmeScreens, captureSimulator } from './readme-screenshots';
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

function createFlowCapture(flowName: string): Capture {
  const runFlow = SCREEN_FLOWS[flowName];
  if (!runFlow) {
    throw new Error(
      `Unknown screen flow "${flowName}". Expected one of: ${Object.keys(SCREEN_FLOWS).join(', ')}.`,
    );
  }
  return {
    run: (phone, outputDirectory) =>
      runFlow(phone, (screenName) => captureVariants(phone, screenName, outputDirectory)),
  };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { all: { type: 'boolean' } },
  });
  const flowNames = positionals.length > 0 ? positionals : Object.keys(SCREEN_FLOWS);
  const captures = values.all ? flowNames.map(createFlowCapture) : README_CAPTURES;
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
