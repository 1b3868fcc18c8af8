import { NIGHT_CAPACITY } from '../../../dev/bracelet/night-memory';

/** Sleeps `nightCount` nights, and syncs before the bracelet overflows. */
export async function sleepAndSyncNights(phone, nightCount) {
  for (let remaining = nightCount; remaining > 0; remaining -= NIGHT_CAPACITY) {
    await phone.sleepNights(Math.min(remaining, NIGHT_CAPACITY));
    await phone.syncBracelet();
  }
}

/** Sets the length of the simulated cycle, which the app is not told. */
export async function setTrueCycleLength(phone, dayCount) {
  await phone.panel.getByRole('combobox', { name: /^Cycle/ }).selectOption(String(dayCount));
}
