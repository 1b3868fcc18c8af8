import { findCycleSpan } from '../../core/cycles/cycle-spans';
import { deriveCycle } from '../../core/fertility/derive-cycle';
import { deriveOutlook } from '../../core/fertility/derive-outlook';
import { listDays, toDay, toIsoDate } from '../../core/time/day';
import {
  buildCycleEdits,
  buildCycleSettingsEdit,
  buildFactTable,
  buildFlowEdit,
  buildNight,
  buildNightEdit,
} from './fact-builders';

const CYCLE_START_DATE = '2026-03-01';

/** Pulse +3 bpm and HRV −8% against the default night. */
export const SIGNAL_NIGHT = { pulseBpm: 61, hrvMs: 46 };
export const WARM_NIGHT = { skinTempC: 35.35 };
export const LUTEAL_NIGHT = { skinTempC: 35.55, pulseBpm: 62, hrvMs: 45, breathingRpm: 14.3 };
export const FEVER_NIGHT = { skinTempC: 36.4, pulseBpm: 72, hrvMs: 30, breathingRpm: 16 };

export function getDay(cycleDay) {
  return toDay(CYCLE_START_DATE) + cycleDay - 1;
}

export function getDate(cycleDay) {
  return toIsoDate(getDay(cycleDay));
}

export function listCycleDays(first, last) {
  return listDays({ first, last });
}

/** Identical nights. Of two edits for one date, the later wins. */
export function buildNights(firstCycleDay, lastCycleDay, overrides = {}) {
  return listCycleDays(firstCycleDay, lastCycleDay).map((cycleDay) =>
    buildNightEdit(getDate(cycleDay), overrides),
  );
}

/** Nights that vary by more than the opening thresholds, in a fixed pattern with no trend. */
export function buildNoisyNights(firstCycleDay, lastCycleDay, overrides = {}) {
  return listCycleDays(firstCycleDay, lastCycleDay).map((cycleDay) => {
    const night = buildNight(getDate(cycleDay), overrides);
    return buildNightEdit(night.nightDate, {
      ...night,
      skinTempC: night.skinTempC + 0.15 * Math.sin(2.1 * cycleDay),
      pulseBpm: night.pulseBpm + 2.5 * Math.sin(2.6 * cycleDay),
      hrvMs: night.hrvMs + 4 * Math.sin(1.7 * cycleDay),
    });
  });
}

export function buildOvulationTest(cycleDay, value = 'positive') {
  return { kind: 'ovulationTest', id: getDate(cycleDay), value };
}

/** A cycle with `edits` in it, after closed cycles of `previousLengths` that have no nights. */
export function buildCycle(
  edits,
  { typicalCycleLength = 28, previousLengths = [], cycleLength = null } = {},
) {
  return buildFactTable([
    buildCycleSettingsEdit(typicalCycleLength),
    ...buildCycleEdits(previousLengths, CYCLE_START_DATE),
    ...(cycleLength === null ? [] : [buildFlowEdit(getDate(cycleLength + 1))]),
    ...edits.flat(),
  ]);
}

export function getOutlook(facts, cycleDay) {
  return deriveOutlook(facts, getDay(cycleDay));
}

export function getClosedCycle(facts) {
  const span = findCycleSpan(facts, getDay(1));
  return deriveCycle(facts, span, span.end + 1);
}

/** The cycle days up to `lastCycleDay` on which Today showed Fertile or Peak. */
export function listFertileCycleDays(facts, lastCycleDay) {
  return listCycleDays(1, lastCycleDay).filter((cycleDay) =>
    ['fertile', 'peak'].includes(getOutlook(facts, cycleDay).fertility),
  );
}
