import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Phone } from '../driver/phone';

/** Each size differs from the one before, and the last restores the text scale. */
const LAYOUTS = [
  { name: '320', width: 320, height: 568, textScale: 1 },
  { name: '320-large-text', width: 320, height: 640, textScale: 2 },
  { name: '430', width: 430, height: 932, textScale: 1 },
];

function setTextScale(page: Page, textScale: number): Promise<void> {
  return page.evaluate((scale) => window.simulator.setTextScale(scale), textScale);
}

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const hiddenHeights = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

/** Writes the current screen at its full scroll height, in each layout and theme. */
export async function captureVariants(phone: Phone, screenName: string, outputDirectory: string) {
  const { page } = phone;
  for (const { name, width, height, textScale } of LAYOUTS) {
    await setTextScale(page, textScale);
    await page.setViewportSize({ width, height });
    await phone.waitUntilSettled();
    // The new fontScale may have mounted different elements.
    await setTextScale(page, textScale);
    await page.setViewportSize({ width, height: height + (await measureHiddenHeight(page)) });
    await page.evaluate(() => window.scrollTo(0, 0));
    for (const colorScheme of ['light', 'dark'] as const) {
      await phone.setColorScheme(colorScheme);
      const fileName = path.join(outputDirectory, `${name}-${colorScheme}`, `${screenName}.png`);
      await page.screenshot({ path: fileName });
    }
  }
}
