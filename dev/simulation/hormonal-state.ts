import { findCycleSpan } from '../../core/cycles/cycle-spans';
import type { FactTable } from '../../core/facts/fact-table';
import { getSetting } from '../../core/facts/settings';
import { findPregnancyOnDay } from '../../core/pregnancy/pregnancy';
import type { Day } from '../../core/time/day';
import type { HormonalState } from '../bracelet/physiology';

export const LUTEAL_LENGTH_DAYS = 14;

/** No hormonal effect on any measurement. */
export const BASELINE_HORMONAL_STATE: HormonalState = {
  kind: 'cycle',
  cycleDay: 1,
  ovulationCycleDay: null,
  cycleLength: 28,
};

/** Cycles repeat from `cycleStart`, whether or not she logs the next period. */
export function getCycleState(cycleStart: Day, cycleLength: number, day: Day): HormonalState {
  return {
    kind: 'cycle',
    cycleDay: ((day - cycleStart) % cycleLength) + 1,
    ovulationCycleDay: cycleLength - LUTEAL_LENGTH_DAYS,
    cycleLength,
  };
}

export function getPregnancyState(lastPeriodDay: Day, day: Day): HormonalState {
  return { kind: 'pregnant', week: (day - lastPeriodDay) / 7 };
}

/** The state follows what she has entered: her last period, cycle length and pregnancy. */
export function getHormonalState(
  facts: FactTable,
  day: Day,
  cycleLength = getSetting(facts, 'cycleSettings').typicalCycleLength,
): HormonalState {
  const pregnancy = findPregnancyOnDay(facts, day);
  if (pregnancy) return getPregnancyState(pregnancy.lastPeriodDay, day);
  const span = findCycleSpan(facts, day);
  return span ? getCycleState(span.start, cycleLength, day) : BASELINE_HORMONAL_STATE;
}
