import { listCycleSpans } from '../cycles/cycle-spans';
import { getValue, type FactTable } from '../facts/fact-table';
import { listPregnancies } from '../pregnancy/pregnancy';
import { PREGNANCY_LENGTH_DAYS } from '../pregnancy/pregnancy-progress';
import { isRecoveryDay } from '../pregnancy/recovery';
import { toIsoDate, type Day } from '../time/day';

/**
 * True for a positive test that no later period and no recorded pregnancy accounts for. A test can
 * stay positive for weeks after a loss, so the recovery days count as accounted for.
 */
export function shouldOfferPregnancyMode(facts: FactTable, testDay: Day, today: Day): boolean {
  if (getValue(facts, 'pregnancyTest', toIsoDate(testDay)) !== 'positive') return false;
  const pregnancies = listPregnancies(facts);
  return (
    today - testDay < PREGNANCY_LENGTH_DAYS &&
    listCycleSpans(facts).every(({ start }) => start <= testDay) &&
    pregnancies.every(({ endDay }) => endDay !== null && endDay < testDay) &&
    !isRecoveryDay(pregnancies, testDay)
  );
}
