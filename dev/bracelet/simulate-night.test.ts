import fc from 'fast-check';
import { nightRecordSchema } from '../../core/nights/night-record';
import { toDay } from '../../core/time/day';
import { simulateNight } from './simulate-night';

const OPTIONS = { seed: 1, serial: 'BR-00A1', day: toDay('2026-05-10'), timeZone: 'Europe/London' };

function buildCycleState(cycleDay, ovulationCycleDay = 15) {
  return { kind: 'cycle', cycleDay, ovulationCycleDay, cycleLength: 29 };
}

function getSteadyChange(measurement, hormonalState) {
  const baseline = simulateNight({ ...OPTIONS, noiseScale: 0, hormonalState: buildCycleState(4) });
  return (
    simulateNight({ ...OPTIONS, noiseScale: 0, hormonalState })[measurement] - baseline[measurement]
  );
}

test('gives the same night for the same options', () => {
  const options = { ...OPTIONS, hormonalState: buildCycleState(4) };
  expect(simulateNight(options)).toEqual(simulateNight(options));
});

test('varies from one date to the next', () => {
  const options = { ...OPTIONS, hormonalState: buildCycleState(4) };
  const nextNight = simulateNight({ ...options, day: options.day + 1 });
  expect(nextNight.pulseBpm).not.toBe(simulateNight(options).pulseBpm);
});

test('raises the pulse by 2.1 bpm from five days before ovulation', () => {
  expect(getSteadyChange('pulseBpm', buildCycleState(9))).toBe(0);
  expect(getSteadyChange('pulseBpm', buildCycleState(10))).toBeCloseTo(2.1);
});

test('raises the temperature by 0.33 °C on the day after ovulation', () => {
  expect(getSteadyChange('skinTempC', buildCycleState(16))).toBeCloseTo(0.33);
});

test('has no temperature rise in a cycle without ovulation', () => {
  expect(getSteadyChange('skinTempC', buildCycleState(22, null))).toBe(0);
});

test('raises the pulse as pregnancy advances', () => {
  const firstTrimester = getSteadyChange('pulseBpm', { kind: 'pregnant', week: 8 });
  expect(getSteadyChange('pulseBpm', { kind: 'pregnant', week: 32 })).toBeGreaterThan(
    firstTrimester,
  );
});

test('counts a day sleep against the given sleep window', () => {
  const options = {
    ...OPTIONS,
    hormonalState: buildCycleState(4),
    noiseScale: 0,
    bedtime: '08:30',
    wakeTime: '15:30',
  };
  expect(simulateNight(options).validHours).toBe(3.5);
  expect(
    simulateNight({ ...options, sleepWindow: { start: '06:00', end: '18:00' } }).validHours,
  ).toBe(7);
});

test('produces only physically possible values', () => {
  const states = fc.oneof(
    fc.integer({ min: 1, max: 99 }).map((cycleDay) => buildCycleState(cycleDay)),
    fc.integer({ min: 1, max: 42 }).map((week) => ({ kind: 'pregnant', week })),
  );
  const property = fc.property(fc.nat(), states, fc.nat(4), (seed, hormonalState, noiseScale) => {
    const night = simulateNight({ ...OPTIONS, seed, hormonalState, noiseScale });
    expect(nightRecordSchema.parse(night)).toEqual(night);
  });
  fc.assert(property, { seed: 1 });
});
