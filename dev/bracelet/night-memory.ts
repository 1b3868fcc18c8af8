import {
  countSleep,
  getNightDate,
  summarizeSleeps,
  type CountedSleep,
  type RecordedValues,
  type RecorderSettings,
  type Sleep,
} from './night-recorder';

export const NIGHT_CAPACITY = 10;
const RECOUNT_BELOW_HOURS = 4;

export interface StoredNight {
  record: RecordedValues;
  /** Empty for a night that was added with exact values. */
  sleeps: CountedSleep[];
}

/** Replaces any night with the same date, and evicts the oldest beyond NIGHT_CAPACITY. */
export function putNight(nights: StoredNight[], night: StoredNight): StoredNight[] {
  return nights
    .filter(({ record }) => record.nightDate !== night.record.nightDate)
    .concat(night)
    .sort((left, right) => (left.record.nightDate < right.record.nightDate ? -1 : 1))
    .slice(-NIGHT_CAPACITY);
}

function isOverlapping(left: Sleep, right: Sleep): boolean {
  return (
    Date.parse(left.start) < Date.parse(right.end) && Date.parse(right.start) < Date.parse(left.end)
  );
}

/** Sleeps that end on one date form one night. A simulated sleep replaces any that it overlaps. */
export function recordSleep(
  nights: StoredNight[],
  sleep: Sleep,
  settings: RecorderSettings,
): StoredNight[] {
  const nightDate = getNightDate(sleep, settings);
  const earlierSleeps = nights.find(({ record }) => record.nightDate === nightDate)?.sleeps ?? [];
  const sleeps = earlierSleeps
    .filter((earlierSleep) => !isOverlapping(earlierSleep, sleep))
    .concat(countSleep(sleep, settings));
  return putNight(nights, { record: summarizeSleeps(nightDate, sleeps), sleeps });
}

/** Recovers nights that fell short under an earlier window or offset. No date moves. */
export function recountShortNights(
  nights: StoredNight[],
  settings: RecorderSettings,
): StoredNight[] {
  return nights.map((night) => {
    if (night.sleeps.length === 0 || night.record.validHours >= RECOUNT_BELOW_HOURS) return night;
    const sleeps = night.sleeps.map((sleep) => countSleep(sleep, settings));
    const record = summarizeSleeps(night.record.nightDate, sleeps);
    return record.validHours > night.record.validHours ? { record, sleeps } : night;
  });
}
