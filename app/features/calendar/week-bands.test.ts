import { listBands } from './week-bands';

const PERIOD = { kind: 'period', isPredicted: false };
const FERTILE = { kind: 'fertile', isPredicted: false };
const PEAK = { kind: 'peak', isPredicted: false };
const PREDICTED_FERTILE = { kind: 'fertile', isPredicted: true };

function listBandsOfPhases(phases) {
  return listBands(phases.map((phase, day) => ({ day, phase })));
}

test('peak days are part of the fertile band', () => {
  expect(listBandsOfPhases([FERTILE, PEAK, FERTILE])).toEqual([{ ...FERTILE, first: 0, last: 2 }]);
});

test.each([
  ['a day without a phase', [PERIOD, null, PERIOD]],
  ['a change of kind', [PERIOD, FERTILE]],
  ['the first predicted day', [FERTILE, PREDICTED_FERTILE]],
])('%s ends a band', (_, phases) => {
  expect(listBandsOfPhases(phases)).toHaveLength(2);
});
