import { findCycleSpan } from '../../core/cycles/cycle-spans';
import type { FactTable } from '../../core/facts/fact-table';
import { getSetting } from '../../core/facts/settings';
import { findPregnancyOnDay } from '../../core/pregnancy/pregnancy';
import type { Day } from '../../core/time/day';
import type { BodyState } from '../bracelet/physiology';

export const LUTEAL_LENGTH_DAYS = 14;

/** No hormonal effect on any measurement. */
export const RESTING_BODY_STATE: BodyState = {
  kind: 'cycle',
  cycleDay: 1,
  ovulationCycleDay: null,
  cycleLength: 28,
};

/** Cycles repeat from `cycleStart`, whether or not she logs the next period. */
export function getCycleBodyState(cycleStart: Day, cycleLength: number, day: Day): BodyState {
  return {
    kind: 'cycle',
    cycleDay: ((day - cycleStart) % cycleLength) + 1,
    ovulationCycleDay: cycleLength - LUTEAL_LENGTH_DAYS,
    cycleLength,
  };
}

export function getPregnantBodyState(lastPeriodDay: Day, day: Day): BodyState {
  return { kind: 'pregnant', week: (day - lastPeriodDay) / 7 };
}

/** The simulated body follows what she has entered: her last period, cycle length and pregnancy. */
export function getBodyState(
  facts: FactTable,
  day: Day,
  cycleLength = getSetting(facts, 'cycleSettings').typicalCycleLength,
): BodyState {
  const pregnancy = findPregnancyOnDay(facts, day);
  if (pregnancy) return getPregnantBodyState(pregnancy.lastPeriodDay, day);
  const span = findCycleSpan(facts, day);
  return span ? getCycleBodyState(span.start, cycleLength, day) : RESTING_BODY_STATE;
}
