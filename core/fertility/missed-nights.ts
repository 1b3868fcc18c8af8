import { getOvulationDay } from '../forecast/forecast';
import { listDays, type Day } from '../time/day';
import { WARM_NIGHT_COUNT, WARM_NIGHT_SPAN_DAYS } from './confirmation';
import type { Morning } from './morning';

/** A confirmation is expected within this many days of the opening. */
export const CONFIRMATION_DUE_DAYS = 7;

function countNightsAfter({ temperatures }: Morning, day: Day): number {
  return temperatures.filter((night) => night.day > day).length;
}

/**
 * Whether missing nights are why no rise has been confirmed. The thresholds need three nights in
 * five dates. The forecast needs only one night that is recent or that follows ovulation.
 */
export function areNightsMissing(morning: Morning): boolean {
  const { day, forecast, isSteady } = morning;
  return isSteady
    ? countNightsAfter(morning, day - WARM_NIGHT_SPAN_DAYS) < WARM_NIGHT_COUNT
    : countNightsAfter(morning, Math.min(day - WARM_NIGHT_COUNT, getOvulationDay(forecast))) === 0;
}

/** The dates from `firstDay` on that have no usable temperature. */
export function listMissedNights({ day, temperatures }: Morning, firstDay: Day): Day[] {
  const wornDays = new Set(temperatures.map((night) => night.day));
  return listDays({ first: firstDay, last: day }).filter((date) => !wornDays.has(date));
}
