import { weakMapMemoize } from 'reselect';
import { listPartitionKeys, type FactTable, type Partition } from '../facts/fact-table';
import { isInRange, toDay, type Day, type DayRange } from '../time/day';
import type { FactValue } from '../facts/fact';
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

// Memoized by month, so a new night invalidates one month and not the whole history.
const listNightsOfMonth = weakMapMemoize(
  (nights: Partition<'night'> = {}, exclusions: Partition<'nightExclusion'> = {}): Night[] =>
    Object.values(nights)
      .flatMap((fact) => fact.value ?? [])
      .sort(compareRecords)
      .filter((record, index, records) => record.nightDate !== records[index - 1]?.nightDate)
      .map((record) => ({
        ...record,
        day: toDay(record.nightDate),
        quality: record.validHours >= MIN_VALID_HOURS ? 'valid' : 'insufficient',
        exclusion: exclusions[record.nightDate]?.value ?? null,
      })),
);

/** Returns one night a date, oldest first. Of two bracelets, the one with more validHours wins. */
export function listNights(facts: FactTable, range: DayRange): Night[] {
  return listPartitionKeys(range)
    .flatMap((month) => listNightsOfMonth(facts.night?.[month], facts.nightExclusion?.[month]))
    .filter((night) => isInRange(night.day, range));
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
