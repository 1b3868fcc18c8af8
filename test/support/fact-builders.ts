import { EMPTY_FACT_TABLE, putFacts } from '../../core/facts/fact-table';
import { getNightId } from '../../core/nights/night-record';

export function buildNight(nightDate, overrides = {}) {
  return {
    deviceId: 'BR-00A1',
    nightDate,
    validHours: 7.5,
    pulseBpm: 58,
    breathingRpm: 14,
    hrvMs: 50,
    sleepMinutes: 440,
    deepMin: 80,
    lightMin: 260,
    remMin: 100,
    awakeMin: 25,
    movementIndex: 18,
    skinTempC: 35.1,
    heatLossIndex: 40,
    perfusionIndex: 2,
    bioImpedanceOhm: 500,
    ...overrides,
  };
}

export function buildNightEdit(nightDate, overrides = {}) {
  const night = buildNight(nightDate, overrides);
  return { kind: 'night', id: getNightId(night), value: night };
}

export function buildFlowEdit(date, flow = 'medium') {
  return { kind: 'flow', id: date, value: { flow, source: 'user' } };
}

export function buildFactTable(edits, table = EMPTY_FACT_TABLE) {
  return putFacts(
    table,
    edits.map((edit) => ({ stamp: 1, ...edit })),
  );
}
