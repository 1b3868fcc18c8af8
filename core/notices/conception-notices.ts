import { getOpenCycleSpan } from '../cycles/cycle-spans';
import { getFactDay } from '../facts/fact';
import { SINGLETON_ID } from '../facts/fact-kinds';
import { getValue, listFacts, type FactTable } from '../facts/fact-table';
import { getProfile, getSetting } from '../facts/settings';
import type { Outlook } from '../fertility/outlook';
import { getActivePregnancy, listPregnancies } from '../pregnancy/pregnancy';
import { toDay, toIsoDate, type Day } from '../time/day';
import { countWholeMonths, countWholeYears } from '../time/month';
import { GUIDANCE_SOURCES, type Notice } from './notice';

/** A test can stay positive for weeks after a pregnancy has ended. */
const RESIDUAL_POSITIVE_DAYS = 42;
const TEST_LOOKBACK_DAYS = 90;
const TRYING_MONTHS = 12;
const TRYING_MONTHS_FROM_AGE_35 = 6;

/** -Infinity when no pregnancy has ended by `today`. */
function getLastPregnancyEnd(facts: FactTable, today: Day): Day {
  const endDays = listPregnancies(facts).flatMap(({ endDay }) => endDay ?? []);
  return Math.max(...endDays.filter((endDay) => endDay <= today));
}

export function findPositiveTestNotice(facts: FactTable, today: Day): Notice | null {
  if (getActivePregnancy(facts, today)) return null;
  const lastPeriodDay = getOpenCycleSpan(facts, today)?.start ?? null;
  const first = Math.max(
    today - TEST_LOOKBACK_DAYS,
    lastPeriodDay ?? getLastPregnancyEnd(facts, today) + RESIDUAL_POSITIVE_DAYS + 1,
  );
  const latestTest = listFacts(facts, 'pregnancyTest', { first, last: today }).at(-1);
  if (latestTest?.value !== 'positive') return null;
  return { code: 'positive_pregnancy_test', id: `positive_pregnancy_test/${latestTest.id}` };
}

export function findTestDueNotice(facts: FactTable, outlook: Outlook, today: Day): Notice | null {
  const { cycle, periodDueDay, nextPeriod } = outlook;
  if (today <= periodDueDay || nextPeriod === null) return null;

  const cycleRange = { first: cycle.start, last: today };
  const couldBePregnant =
    getSetting(facts, 'goal') === 'conceive' ||
    listFacts(facts, 'sex', cycleRange).some(({ value }) => value !== 'protected');
  // A negative test taken before the period was due is too early to rely on.
  const hasResult = listFacts(facts, 'pregnancyTest', cycleRange).some(
    (test) => test.value === 'positive' || getFactDay(test) >= periodDueDay,
  );
  if (!couldBePregnant || hasResult) return null;
  return {
    code: 'pregnancy_test_due',
    id: `pregnancy_test_due/${toIsoDate(cycle.start)}`,
    source: GUIDANCE_SOURCES.nhs,
    daysLate: today - periodDueDay,
  };
}

/** The day from which her months of trying count. They restart when a pregnancy ends. */
export function findTryingStart(facts: FactTable, today: Day): Day | null {
  if (getSetting(facts, 'goal') !== 'conceive') return null;
  const tryingSince = getValue(facts, 'tryingSince', SINGLETON_ID);
  const start = Math.max(
    tryingSince ? toDay(tryingSince) : -Infinity,
    getLastPregnancyEnd(facts, today),
  );
  return start === -Infinity ? null : start;
}

export function findTryingDurationNotice(facts: FactTable, today: Day): Notice | null {
  const profile = getProfile(facts);
  const start = findTryingStart(facts, today);
  if (!profile || start === null) return null;

  const ageYears = countWholeYears(toDay(profile.dateOfBirth), today);
  const thresholdMonths = ageYears >= 35 ? TRYING_MONTHS_FROM_AGE_35 : TRYING_MONTHS;
  const monthCount = countWholeMonths(start, today);
  if (monthCount < thresholdMonths) return null;
  return {
    code: 'trying_duration',
    id: `trying_duration/${toIsoDate(start)}`,
    source: GUIDANCE_SOURCES.acog,
    monthCount,
    thresholdMonths,
  };
}
