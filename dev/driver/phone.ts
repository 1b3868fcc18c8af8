import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import type { TabRoutes } from '../../app/navigation/routes';
import type { FactKind } from '../../core/facts/fact';
import type { IsoDate } from '../../core/time/day';
import type { TimeOfDay } from '../../core/time/zone';
import type { Scenario, ScenarioName } from '../scenarios/scenarios';
import type { SleepKind } from '../simulation/sleep';

/** A Tuesday. Simulated noise depends on the date, so a fixed one makes every run the same. */
export const START_DATE = '2026-05-12';

const SETTLED_FRAME_COUNT = 3;

/** Drives the browser entry for tests, screenshots and benchmarks. A string matches exactly. */
export class Phone {
  readonly page: Page;
  /** The phone's screen, including any open sheet or system dialog. */
  readonly screen: Locator;
  readonly dialog: Locator;
  readonly chart: Locator;
  readonly panel: Locator;
  /** Newest first. */
  readonly pushes: Locator;

  constructor(page: Page) {
    this.page = page;
    this.screen = page.locator('main, [aria-modal="true"]');
    this.dialog = page.getByRole('dialog');
    this.chart = this.screen.getByRole('img', { name: / chart\./ });
    this.panel = page.locator('aside');
    this.pushes = this.panel.getByRole('region', { name: 'Pushes' }).getByRole('button');
  }

  getButton(name: string | RegExp): Locator {
    return this.screen.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.screen.getByRole('heading', { name, exact: true });
  }

  getSwitch(name: string): Locator {
    return this.screen.getByRole('switch', { name });
  }

  /** Ignores the screens that stay mounted beneath the current one. */
  getText(text: string | RegExp): Locator {
    const exposed = this.page.locator(':not([aria-hidden="true"] *, [inert] *)');
    return this.screen.getByText(text, { exact: true }).and(exposed).filter({ visible: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async tapDialogButton(name: string): Promise<void> {
    await this.dialog.getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: keyof TabRoutes): Promise<void> {
    await this.screen.getByRole('tab', { name }).click();
  }

  async chooseOption(name: string | RegExp): Promise<void> {
    await this.screen.getByRole('radio', { name, exact: true }).click();
  }

  async fillField(name: string, value: string): Promise<void> {
    await this.screen.getByRole('textbox', { name, exact: true }).fill(value);
  }

  /** `value` is an ISO date or a time of day. */
  async pickValue(label: string, value: string): Promise<void> {
    await this.tapButton(new RegExp(`^${label}:`));
    await this.page.locator('input[type="date"], input[type="time"]').fill(value);
    await this.tapDialogButton('Done');
  }

  /** Accepts the open share sheet, and resolves to the file's content. */
  async saveSharedFile(): Promise<Buffer> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapDialogButton('Save to files'),
    ]);
    return readFile(await download.path());
  }

  /** Waits until fonts have loaded, finite animations have ended and the DOM has stopped changing. */
  async waitUntilSettled(): Promise<void> {
    await this.page.evaluate(async (settledFrameCount) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document, { attributes: true, childList: true, subtree: true });
      while (unchangedFrameCount++ < settledFrameCount) {
        const animations = document
          .getAnimations()
          .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
        await Promise.allSettled([
          document.fonts.ready,
          ...animations.map(({ finished }) => finished),
        ]);
        await new Promise(requestAnimationFrame);
        // Without a timeout, a page that paints nothing may get no idle period for minutes.
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 100 }));
      }
      observer.disconnect();
    }, SETTLED_FRAME_COUNT);
  }

  async setColorScheme(colorScheme: 'light' | 'dark'): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
    await this.waitUntilSettled();
  }

  /** Waits for the sync that the app starts by itself when it opens. */
  async waitForAutomaticSync(): Promise<void> {
    await this.page.waitForFunction(() => window.simulator.hasBraceletSynced());
  }

  /** Waits until the server has every fact and has run the jobs that follow from them. */
  async waitForServer(): Promise<void> {
    await this.page.evaluate(() => window.simulator.waitForServer());
  }

  /** Starts and ends on Today. */
  async syncBracelet(): Promise<void> {
    await this.tapButton('Sync now');
    await this.tapButton('Done');
  }

  async loadScenario(scenario: Scenario | ScenarioName): Promise<void> {
    await this.page.evaluate((argument) => window.simulator.loadScenario(argument), scenario);
    if (scenario !== 'new-user') await this.waitForAutomaticSync();
  }

  async sleepNights(nightCount: number, kind?: SleepKind): Promise<void> {
    const parameters = [nightCount, kind] as const;
    await this.page.evaluate((values) => window.simulator.sleepNights(...values), parameters);
  }

  async moveToTime(date: IsoDate, time: TimeOfDay): Promise<void> {
    const parameters = [date, time] as const;
    await this.page.evaluate((values) => window.simulator.moveToTime(...values), parameters);
  }

  async setTimeZone(timeZone: string): Promise<void> {
    await this.panel.getByRole('combobox', { name: 'Time zone' }).selectOption(timeZone);
  }

  /** `label` names a switch on the panel, such as "Airplane mode". */
  async setCondition(label: string, isActive: boolean): Promise<void> {
    await this.panel.getByRole('switch', { name: label }).setChecked(isActive);
  }

  /** Returns the facts in the app's store on this phone. */
  listFacts(kind: FactKind) {
    return this.page.evaluate((argument) => window.simulator.listFacts(argument), kind);
  }
}

export async function openPhone(page: Page, url: string): Promise<Phone> {
  await page.goto(url);
  const phone = new Phone(page);
  await phone.getButton('Create account').waitFor();
  return phone;
}
