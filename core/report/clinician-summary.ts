import { isClosedCycle, type ClosedCycleSpan } from '../cycles/cycle-length';
import { listCycleSpans } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { getProfile } from '../facts/settings';
import { formatDay } from '../format/dates';
import { formatGestationalAge } from '../format/pregnancy';
import type { Pregnancy } from '../pregnancy/pregnancy';
import { getPregnancyProgress } from '../pregnancy/pregnancy-progress';
import { toDay, type Day, type DayRange } from '../time/day';
import { countWholeYears } from '../time/month';
import { getNightCountFigure } from './cycle-figures';
import type { Figure } from './figure';

const SUMMARY_CYCLE_COUNTS = [3, 6, 12];

/**
 * Her last 3, 6 and 12 closed cycles, each oldest first, as far as she has them. They include the
 * cycles outside her averages, which a clinician still needs to see.
 */
export function listCycleSelections(facts: FactTable): ClosedCycleSpan[][] {
  const spans = listCycleSpans(facts)
    .filter(isClosedCycle)
    .filter(({ isPregnancy }) => !isPregnancy);
  if (spans.length === 0) return [];
  const counts = new Set(SUMMARY_CYCLE_COUNTS.map((count) => Math.min(count, spans.length)));
  return Array.from(counts, (count) => spans.slice(-count));
}

/** `spans` must not be empty. */
export function getCoveredDays(spans: readonly ClosedCycleSpan[]): DayRange {
  return {
    first: Math.min(...spans.map(({ start }) => start)),
    last: Math.max(...spans.map(({ end }) => end)),
  };
}

export function getPregnancyDays(pregnancy: Pregnancy, today: Day): DayRange {
  const last = pregnancy.endDay ?? today;
  return { first: Math.min(getPregnancyProgress(pregnancy, last).gestationStart, last), last };
}

export function listPregnancyFigures(facts: FactTable, pregnancy: Pregnancy, today: Day): Figure[] {
  const days = getPregnancyDays(pregnancy, today);
  const { gestationalAge, gestationStart } = getPregnancyProgress(pregnancy, days.last);
  return [
    {
      label: 'Gestational age',
      value: formatGestationalAge(gestationalAge),
      caption: `${pregnancy.endDay === null ? 'On' : 'Ended'} ${formatDay(days.last, 'withYear')}`,
    },
    {
      label: 'Due date',
      value: formatDay(pregnancy.dueDay),
      caption: `40 weeks from ${formatDay(gestationStart, 'withYear')}`,
    },
    getNightCountFigure(facts, days),
  ];
}

export function describeAge(facts: FactTable, today: Day): string | null {
  const profile = getProfile(facts);
  if (!profile) return null;
  const birthDay = toDay(profile.dateOfBirth);
  return `Born ${formatDay(birthDay, 'withYear')} (age ${countWholeYears(birthDay, today)})`;
}

export function describeLastPeriod(facts: FactTable): string | null {
  const span = listCycleSpans(facts).at(-1);
  return span ? `Last logged period ${formatDay(span.start, 'withYear')}` : null;
}
