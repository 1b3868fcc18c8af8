import { lruMemoize } from 'reselect';
import { findCycleSpan, getCycleDay } from '../cycles/cycle-spans';
import type { FactTable } from '../facts/fact-table';
import { findFirstNightDay, listNights } from '../nights/nights';
import { getActivePregnancy, type Pregnancy } from '../pregnancy/pregnancy';
import { getPregnancyProgress } from '../pregnancy/pregnancy-progress';
import { isPaused } from '../status/goal';
import { isInRange, listDays, type Day, type DayRange } from '../time/day';
import { getMonth, getMonthRange, type Month } from '../time/month';
import { getDayLog, type DayLog } from './day-log';
import {
  findPhase,
  getRangeTimeline,
  mergeTimelines,
  predictTimeline,
  type Ovulation,
  type Phase,
} from './timeline';
import { listUpcomingEvents } from './upcoming';

export interface CalendarDay {
  day: Day;
  /** Null in the future, outside any cycle, and during a pregnancy or a break. */
  cycleDay: number | null;
  /** Null outside the active pregnancy, so that no week is shown once it has ended. */
  pregnancyWeek: number | null;
  phase: Phase | null;
  ovulation: Ovulation | null;
  /** The night is insufficient or, before today and unless she is on a break, missing. */
  isSyncGap: boolean;
  log: DayLog;
}

function findCycleDay(facts: FactTable, day: Day, today: Day): number | null {
  const span = findCycleSpan(facts, day);
  if (!span || span.isPregnancy || day > today) return null;
  return span.end === null && isPaused(facts, today) ? null : getCycleDay(span, day);
}

function findPregnancyWeek(pregnancy: Pregnancy, day: Day): number | null {
  const { week, gestationStart, isPastLastWeek } = getPregnancyProgress(pregnancy, day);
  return day < gestationStart || isPastLastWeek ? null : week;
}

export function listCalendarDays(facts: FactTable, range: DayRange, today: Day): CalendarDay[] {
  const { phases, ovulations } = mergeTimelines([
    getRangeTimeline(facts, range, today),
    predictTimeline(facts, today),
  ]);
  const qualityByDay = new Map(listNights(facts, range).map(({ day, quality }) => [day, quality]));
  const pregnancy = getActivePregnancy(facts, today);
  const firstExpectedNight = isPaused(facts, today) ? null : findFirstNightDay(facts);
  const expectedNights = { first: firstExpectedNight ?? Infinity, last: today - 1 };

  return listDays(range).map((day) => {
    const quality = qualityByDay.get(day);
    return {
      day,
      cycleDay: findCycleDay(facts, day, today),
      pregnancyWeek: pregnancy && findPregnancyWeek(pregnancy, day),
      phase: findPhase(phases, day),
      ovulation: ovulations.find((ovulation) => ovulation.day === day) ?? null,
      isSyncGap: quality ? quality === 'insufficient' : isInRange(day, expectedNights),
      log: getDayLog(facts, day),
    };
  });
}

/** Memoized for the month in view and those on either side of it. */
export const listMonthDays = lruMemoize(
  (facts: FactTable, month: Month, today: Day) =>
    listCalendarDays(facts, getMonthRange(month), today),
  { maxSize: 3 },
);

/** The month of the furthest prediction or the due date, and at least next month. */
export function getLastCalendarMonth(facts: FactTable, today: Day): Month {
  const ranges = [
    ...predictTimeline(facts, today).phases,
    ...listUpcomingEvents(facts, today).map(({ range }) => range),
  ];
  return Math.max(getMonth(today) + 1, ...ranges.map(({ last }) => getMonth(last)));
}
