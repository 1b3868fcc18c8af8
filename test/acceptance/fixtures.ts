import { expect, test as base } from '@playwright/test';
import { startBackend } from '../../dev/backend/start-backend';
import { serveBrowserApp } from '../../dev/driver/browser-build';
import { openPhone, START_DATE, type Phone } from '../../dev/driver/phone';
import { createTestDatabase, type TestDatabase } from '../support/database';

interface Fixtures {
  /** Each test has its own database and server, because it moves the server's clock. */
  database: TestDatabase;
  appUrl: string;
  /** A fresh install, at 07:30 in London on START_DATE. */
  phone: Phone;
  /** Opens another fresh install on the same server. */
  openSecondPhone: () => Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  database: async ({}, use) => {
    const database = await createTestDatabase();
    await use(database);
    await database.drop();
  },

  appUrl: async ({ database }, use) => {
    const backend = await startBackend(database.url);
    const site = await serveBrowserApp(process.env.APP_BUILD_DIRECTORY, backend.proxy);
    await use(site.url);
    await site.close();
    await backend.close();
  },

  phone: async ({ appUrl, page }, use) => {
    const phone = await openPhone(page, appUrl);
    await phone.moveToTime(START_DATE, '07:30');
    await use(phone);
    expect(await page.pageErrors()).toEqual([]);
  },

  openSecondPhone: async ({ appUrl, browser }, use) => {
    const context = await browser.newContext();
    await use(async () => openPhone(await context.newPage(), appUrl));
    await context.close();
  },
});
