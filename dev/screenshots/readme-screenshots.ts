import path from 'node:path';
import { START_DATE, type Phone } from '../driver/phone';
import {
  visitCalendarAndChartScreens,
  visitTodayScreens,
} from '../driver/screen-flows/cycle-screens';
import { visitPregnancyScreens } from '../driver/screen-flows/pregnancy-screens';

const COLOR_SCHEMES_BY_SCREEN_NAME: Record<string, 'light' | 'dark'> = {
  today: 'light',
  calendar: 'light',
  charts: 'dark',
  'today-pregnant': 'light',
};

export async function captureReadmeScreens(phone: Phone, outputDirectory: string): Promise<void> {
  for (const runFlow of [visitTodayScreens, visitCalendarAndChartScreens, visitPregnancyScreens]) {
    await phone.moveToTime(START_DATE, '07:30');
    await runFlow(phone, async (screenName) => {
      const colorScheme = COLOR_SCHEMES_BY_SCREEN_NAME[screenName];
      if (!colorScheme) return;
      await phone.page.evaluate(() => window.scrollTo(0, 0));
      await phone.setColorScheme(colorScheme);
      await phone.page.screenshot({ path: path.join(outputDirectory, `${screenName}.png`) });
    });
  }
}

export async function captureSimulator(phone: Phone, outputDirectory: string): Promise<void> {
  await phone.loadScenario('period-due');
  await phone.waitUntilSettled();
  await phone.page.screenshot({ path: path.join(outputDirectory, 'simulator.png') });
}
