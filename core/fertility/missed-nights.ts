import { listDays, type Day } from '../time/day';
import { WARM_NIGHT_COUNT, WARM_NIGHT_SPAN_DAYS } from './confirmation';
import type { Morning } from './mornings';

/** A confirmation is expected within this many days of the opening. */
export const CONFIRMATION_DUE_DAYS = 7;

/**
 * The dates without a usable temperature among the last five, when they are so many that no rise
 * could have been confirmed. Otherwise none.
 */
export function listMissedNights({ day, temperatures }: Morning): Day[] {
  const wornDays = temperatures.slice(-WARM_NIGHT_SPAN_DAYS).map((night) => night.day);
  const missedDays = listDays({ first: day - WARM_NIGHT_SPAN_DAYS + 1, last: day }).filter(
    (date) => !wornDays.includes(date),
  );
  return WARM_NIGHT_SPAN_DAYS - missedDays.length < WARM_NIGHT_COUNT ? missedDays : [];
}
