import {
  buildFactTable,
  buildFlowEdit,
  buildNightEdit,
  buildNightEdits,
} from '../../test/support/fact-builders';
import { summarizeNight } from '../nights/night-summary';
import { toDay } from '../time/day';
import { PARAMETERS } from './parameters';
import { convertTemperatureDeviation } from './temperature';

const facts = buildFactTable([
  buildFlowEdit('2026-03-01'),
  ...buildNightEdits('2026-03-04', '2026-03-10', { skinTempC: 34.75 }),
  buildNightEdit('2026-03-15', {
    skinTempC: 35,
    sleepMinutes: 450,
    hrvMs: 40,
    perfusionIndex: undefined,
  }),
]);
const summary = summarizeNight(facts, toDay('2026-03-15'));

test('each parameter reads its own value, and an absent one is null', () => {
  const entries = Object.keys(PARAMETERS).map((id) => [id, PARAMETERS[id].getValue(summary, 'C')]);
  expect(Object.fromEntries(entries)).toEqual({
    temperature: 35,
    pulse: 58,
    hrv: 40,
    breathing: 14,
    sleep: 7.5,
    movement: 18,
    heatLoss: 40,
    perfusion: null,
    bioImpedance: 500,
    sleepQuality: 88,
    stress: 20,
  });
});

test('a reading of 35.00 °C is 95.00 °F', () => {
  expect(PARAMETERS.temperature.getValue(summary, 'F')).toBe(95);
  expect(PARAMETERS.temperature.getUnit('F')).toBe('°F');
});

test('a baseline converts like a reading', () => {
  expect(PARAMETERS.temperature.getBaseline(summary, 'F')).toBeCloseTo(94.55, 6);
});

test('a deviation of +0.25 °C is +0.45 °F', () => {
  expect(convertTemperatureDeviation(summary.tempDeviationC, 'F')).toBe(0.45);
});
