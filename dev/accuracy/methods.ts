import {
  getExpectedCycleLength,
  isClosedCycle,
  type ClosedCycleSpan,
} from '../../core/cycles/cycle-length';
import { getCycleDay, listCycleSpans } from '../../core/cycles/cycle-spans';
import { EMPTY_FACT_TABLE, type FactTable } from '../../core/facts/fact-table';
import { WARM_NIGHT_COUNT } from '../../core/fertility/confirmation';
import { deriveCycle } from '../../core/fertility/derive-cycle';
import { deriveOutlook } from '../../core/fertility/derive-outlook';
import { getFallbackDay } from '../../core/fertility/fallback';
import { FIRST_SIGNAL_CYCLE_DAY } from '../../core/fertility/opening';
import type { Fertility } from '../../core/fertility/outlook';
import { getPeakRange } from '../../core/fertility/peak';
import {
  listOpeningSignals,
  meetsThreshold,
  TEMPERATURE_THRESHOLD,
} from '../../core/fertility/signals';
import { FERTILE_DAYS_BEFORE_OVULATION } from '../../core/forecast/forecast';
import { getCycleBaseline } from '../../core/nights/baseline';
import { getNight } from '../../core/nights/nights';
import { isInRange, listDays, type Day } from '../../core/time/day';
import type { History } from './history';
import { iterateMornings } from './replay';
import type { CycleVerdict, MorningVerdict } from './verdict';

export const METHODS = ['Calendar', 'Thresholds alone', 'Morrow'] as const;

export type Method = (typeof METHODS)[number];

/** Six fertile days that end 14 days before her expected period. It reads no night. */
function judgeByCalendar(facts: FactTable, span: ClosedCycleSpan): CycleVerdict {
  const expectedCycleLength = getExpectedCycleLength(facts, span);
  const first = getFallbackDay({ cycleStart: span.start, expectedCycleLength });
  const ovulation = first + FERTILE_DAYS_BEFORE_OVULATION;
  const nextPeriod = span.start + expectedCycleLength;
  const getFertility = (day: Day): Fertility => {
    if (isInRange(day, getPeakRange(ovulation))) return 'peak';
    return isInRange(day, { first, last: ovulation }) ? 'fertile' : 'not_fertile';
  };
  return {
    mornings: listDays({ first: span.start, last: span.end }).map((day) => ({
      fertility: getFertility(day),
      isConfirmed: false,
      nextPeriod,
    })),
    isConfirmed: false,
    ovulation: ovulation + (span.end + 1 - nextPeriod),
  };
}

/** The opening, fallback and confirmation thresholds with no forecast to guard them. */
function judgeByThresholds(facts: FactTable, span: ClosedCycleSpan): CycleVerdict {
  const expectedCycleLength = getExpectedCycleLength(facts, span);
  const fallbackDay = getFallbackDay({ cycleStart: span.start, expectedCycleLength });
  const mornings: MorningVerdict[] = [];
  let isOpen = false;
  let isConfirmed = false;
  let warmNights: Day[] = [];

  for (const day of listDays({ first: span.start, last: span.end })) {
    const night = getNight(facts, day);
    const means = (night && getCycleBaseline(facts, span, night)?.means) ?? {};
    const hasSignals = listOpeningSignals(night ?? {}, means).length > 0;
    isOpen ||=
      day >= fallbackDay || (hasSignals && getCycleDay(span, day) >= FIRST_SIGNAL_CYCLE_DAY);
    if (isOpen && !isConfirmed && night?.skinTempC && means.skinTempC) {
      const isWarm = meetsThreshold(TEMPERATURE_THRESHOLD, night.skinTempC, means.skinTempC);
      warmNights = isWarm ? [...warmNights, day] : [];
      isConfirmed = warmNights.length === WARM_NIGHT_COUNT;
    }
    const fertility = isOpen && !isConfirmed ? 'fertile' : 'not_fertile';
    mornings.push({ fertility, isConfirmed, nextPeriod: span.start + expectedCycleLength });
  }
  return { mornings, isConfirmed, ovulation: isConfirmed ? Math.min(...warmNights) - 1 : null };
}

function judgeMorning(facts: FactTable, day: Day): MorningVerdict {
  const outlook = deriveOutlook(facts, day);
  return {
    fertility: outlook?.fertility ?? 'unknown',
    isConfirmed: outlook?.cycle.fertileConfirmed ?? false,
    nextPeriod: outlook?.nextPeriod?.day ?? null,
    ovulationRange: outlook?.ovulation?.range,
    periodRange: outlook?.nextPeriod?.range,
  };
}

/** Each method's verdict on each closed cycle of `history`, by the cycle's first day. */
export function judgeHistory(history: History): Map<Day, Record<Method, CycleVerdict>> {
  const mornings = new Map<Day, MorningVerdict>();
  let facts = EMPTY_FACT_TABLE;
  for (const morning of iterateMornings(history)) {
    facts = morning.facts;
    mornings.set(morning.day, judgeMorning(facts, morning.day));
  }

  const verdicts = new Map<Day, Record<Method, CycleVerdict>>();
  for (const span of listCycleSpans(facts).filter(isClosedCycle)) {
    const cycle = deriveCycle(facts, span, span.end + 1);
    verdicts.set(span.start, {
      Calendar: judgeByCalendar(facts, span),
      'Thresholds alone': judgeByThresholds(facts, span),
      Morrow: {
        mornings: listDays({ first: span.start, last: span.end }).flatMap(
          (day) => mornings.get(day) ?? [],
        ),
        isConfirmed: cycle.fertileConfirmed,
        ovulation: cycle.ovulationEstimate,
      },
    });
  }
  return verdicts;
}
