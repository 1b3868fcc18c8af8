import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { SCREEN_FLOWS } from '../../dev/driver/screen-flows/screen-flows';
import { test } from './fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page) {
  // Legacy mode analyses in the page itself, which is enough without frames and much quicker.
  const axe = new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).exclude('aside');
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
  test(`the ${flowName} screens pass axe in both themes`, async ({ phone, page }) => {
    await runFlow(phone, async (screenName) => {
      for (const colorScheme of ['light', 'dark']) {
        await phone.setColorScheme(colorScheme);
        expect.soft(await listViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
