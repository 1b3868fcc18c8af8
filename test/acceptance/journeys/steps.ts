const BRACELET_CAPACITY = 10;

/** Sleeps `nightCount` nights, and syncs before the bracelet overflows. */
export async function wearAndSync(phone, nightCount) {
  for (let remaining = nightCount; remaining > 0; remaining -= BRACELET_CAPACITY) {
    await phone.sleepNights(Math.min(remaining, BRACELET_CAPACITY));
    await phone.syncBracelet();
  }
}

/** Sets the length of the simulated body's cycle, which the app is not told. */
export async function setTrueCycleLength(phone, dayCount) {
  await phone.panel.getByRole('combobox', { name: /^Cycle/ }).selectOption(String(dayCount));
}
