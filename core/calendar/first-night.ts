import { getFactDay } from '../facts/fact';
import type { FactTable } from '../facts/fact-table';
import type { Day } from '../time/day';

/** Reads only the earliest month that has a night. Null before the first sync. */
export function findFirstNightDay(facts: FactTable): Day | null {
  for (const month of Object.keys(facts.night ?? {}).sort()) {
    const nights = Object.values(facts.night?.[month] ?? {}).filter(({ value }) => value !== null);
    if (nights.length > 0) return Math.min(...nights.map(getFactDay));
  }
  return null;
}
