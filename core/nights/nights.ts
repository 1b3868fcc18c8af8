import { weakMapMemoize } from 'reselect';
import { getFactDay, type FactValue } from '../facts/fact';
import { listPartitionKeys, type FactTable, type Partition } from '../facts/fact-table';
import { isInRange, toDay, type Day, type DayRange } from '../time/day';
import type { Measurement, NightRecord } from './night-record';

export const MIN_VALID_HOURS = 4;

export interface Night extends NightRecord {
  day: Day;
  quality: 'valid' | 'insufficient';
  /** Why the user left this night out of the rules, if she did. */
  exclusion: FactValue<'nightExclusion'> | null;
}

/** Orders by date and, within a date, puts the record to use first. */
function compareRecords(left: NightRecord, right: NightRecord): number {
  if (left.nightDate !== right.nightDate) return left.nightDate < right.nightDate ? -1 : 1;
  return right.validHours - left.validHours || (left.deviceId < right.deviceId ? -1 : 1);
}

// Memoized so that a Night keeps its identity, which the forecast's caches are keyed on.
const createNight = weakMapMemoize((record: NightRecord, exclusion: Night['exclusion']): Night => ({
  day: toDay(record.nightDate),
  // V8 reads an object more slowly when its literal begins with a spread.
  ...record,
  quality: record.validHours >= MIN_VALID_HOURS ? 'valid' : 'insufficient',
  exclusion,
}));

// Memoized by month, so a new night invalidates one month and not the whole history.
const listNightsOfMonth = weakMapMemoize(
  (nights: Partition<'night'> = {}, exclusions: Partition<'nightExclusion'> = {}): Night[] =>
    Object.values(nights)
      .map((fact) => fact.value)
      .filter((record) => record !== null)
      .sort(compareRecords)
      .filter((record, index, records) => record.nightDate !== records[index - 1]?.nightDate)
      .map((record) => createNight(record, exclusions[record.nightDate]?.value ?? null)),
);

/** Returns one night a date, oldest first. Of two bracelets, the one with more validHours wins. */
export function listNights(facts: FactTable, range: DayRange): Night[] {
  const nights: Night[] = [];
  for (const month of listPartitionKeys(range)) {
    for (const night of listNightsOfMonth(facts.night?.[month], facts.nightExclusion?.[month])) {
      if (isInRange(night.day, range)) nights.push(night);
    }
  }
  return nights;
}

export function getNight(facts: FactTable, day: Day): Night | null {
  return listNights(facts, { first: day, last: day })[0] ?? null;
}

/** Whether a night may enter baselines, trends and the fertility rules. */
export function isUsableNight(night: Night): boolean {
  return night.quality === 'valid' && night.exclusion === null;
}

export function listUsableNights(facts: FactTable, range: DayRange): Night[] {
  return listNights(facts, range).filter(isUsableNight);
}

/** Skips the nights on which `measurement` is absent. */
export function listMeasuredValues(nights: readonly Night[], measurement: Measurement): number[] {
  return nights.map((night) => night[measurement]).filter((value) => value !== undefined);
}

/** Reads only the earliest month that has a night. Null before the first sync. */
export function findFirstNightDay(facts: FactTable): Day | null {
  for (const month of Object.keys(facts.night ?? {}).sort()) {
    const nights = Object.values(facts.night?.[month] ?? {}).filter(({ value }) => value !== null);
    if (nights.length > 0) return Math.min(...nights.map(getFactDay));
  }
  return null;
}
