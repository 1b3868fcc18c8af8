import { getFactDay } from '../facts/fact';
import { listFacts, type FactTable } from '../facts/fact-table';
import type { Day, DayRange } from '../time/day';
import { isPeriodFlow } from './flow';

/** One day without flow does not end a bleed; two do. */
const MAX_DAYS_BETWEEN_FLOWS = 2;
const BLEED_SEARCH_DAYS = 120;

/** A run of days with light, medium or heavy flow, or with spotting that she marked as a period. */
export interface Bleed extends DayRange {
  /** The days that she marked as the start of a period. */
  markedPeriodDays: Day[];
  isMarkedNotPeriod: boolean;
}

/** Returns the bleeds oldest first, cut off at the ends of `range`. */
export function listBleeds(facts: FactTable, range?: DayRange): Bleed[] {
  const overrides = new Map(
    listFacts(facts, 'periodOverride', range).map(({ id, value }) => [id, value]),
  );
  const bleeds: Bleed[] = [];
  for (const fact of listFacts(facts, 'flow', range)) {
    const { flow } = fact.value;
    const override = overrides.get(fact.id);
    if (!isPeriodFlow(flow) && !(flow === 'spotting' && override === 'period')) continue;

    const day = getFactDay(fact);
    let bleed = bleeds.at(-1);
    if (!bleed || day - bleed.last > MAX_DAYS_BETWEEN_FLOWS) {
      bleed = { first: day, last: day, markedPeriodDays: [], isMarkedNotPeriod: false };
      bleeds.push(bleed);
    }
    bleed.last = day;
    if (override === 'period') bleed.markedPeriodDays.push(day);
    if (override === 'not_period') bleed.isMarkedNotPeriod = true;
  }
  return bleeds;
}

/** Returns the bleed that flow on `day` belongs to, or would join. */
export function findBleed(facts: FactTable, day: Day): Bleed | null {
  const range = { first: day - BLEED_SEARCH_DAYS, last: day + BLEED_SEARCH_DAYS };
  const bleed = listBleeds(facts, range).find(
    ({ first, last }) =>
      day >= first - MAX_DAYS_BETWEEN_FLOWS && day <= last + MAX_DAYS_BETWEEN_FLOWS,
  );
  return bleed ?? null;
}
