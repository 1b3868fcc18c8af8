import { createObservable, updateFields } from '../../dev/observable';

export const MS_PER_HOUR = 3_600_000;
export const TEST_NOW = Date.UTC(2026, 4, 10, 8);

export function createTestClock(now = TEST_NOW, timeZone = 'Europe/London') {
  const settings = createObservable({ now, timeZone });
  return {
    now: () => settings.get().now,
    getTimeZone: () => settings.get().timeZone,
    subscribe: settings.subscribe,
    /** With no `changes`, it simulates the app coming to the foreground. */
    update: (changes = {}) => updateFields(settings, changes),
  };
}
