import type { CycleSpan } from '../cycles/cycle';
import { getCycleDay } from '../cycles/cycle-spans';
import { getFactDay } from '../facts/fact';
import { listFacts, type FactTable } from '../facts/fact-table';
import { getBaselineRange } from '../nights/baseline';
import { listUsableNights, type Night } from '../nights/nights';
import type { Day } from '../time/day';
import type { Vector } from './vector';

export interface NightReading {
  cycleDay: number;
  day: Day;
  deviceId: string;
  /** An absent measurement is NaN. */
  signals: Vector;
}

export interface OvulationTest {
  cycleDay: number;
  isPositive: boolean;
}

/** HRV is on a log scale because both its noise and its cycle effect are proportional. */
function readSignals(night: Night): Vector {
  return [
    night.skinTempC ?? NaN,
    night.pulseBpm ?? NaN,
    Math.log(night.hrvMs ?? NaN),
    night.breathingRpm ?? NaN,
  ];
}

/** Omits the nights before the baseline range, which still carry the previous cycle's rise. */
export function listNightReadings(facts: FactTable, span: CycleSpan, lastDay: Day): NightReading[] {
  const range = { first: getBaselineRange(span).first, last: lastDay };
  return listUsableNights(facts, range).map((night) => ({
    cycleDay: getCycleDay(span, night.day),
    day: night.day,
    deviceId: night.deviceId,
    signals: readSignals(night),
  }));
}

export function listOvulationTests(
  facts: FactTable,
  span: CycleSpan,
  lastDay: Day,
): OvulationTest[] {
  return listFacts(facts, 'ovulationTest', { first: span.start, last: lastDay }).map((fact) => ({
    cycleDay: getCycleDay(span, getFactDay(fact)),
    isPositive: fact.value === 'positive',
  }));
}
