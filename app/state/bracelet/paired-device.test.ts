import { buildFactTable } from '../../../test/support/fact-builders';
import { getPairedDevice, isFirmwareOutdated } from './paired-device';

function buildDeviceEdit(serial, overrides) {
  const value = { firmware: '2.4.1', batteryPct: 80, pairedAt: 1, lastSyncAt: null, ...overrides };
  return { kind: 'device', id: serial, value };
}

it.each([
  [14, true],
  [15, false],
])('at %i%% battery, isBatteryLow is %s', (batteryPct, expected) => {
  const facts = buildFactTable([buildDeviceEdit('BR-00A1', { batteryPct })]);
  expect(getPairedDevice(facts).isBatteryLow).toBe(expected);
});

it.each([
  ['2.1.9', true],
  ['2.2.0', false],
  ['2.10.0', false],
  ['10.0', false],
  ['', true],
  ['unknown', true],
])('for firmware "%s", isFirmwareOutdated is %s', (firmware, expected) => {
  expect(isFirmwareOutdated(firmware)).toBe(expected);
});

it('selects the later of two pairings', () => {
  const facts = buildFactTable([
    buildDeviceEdit('BR-00A1', { pairedAt: 1 }),
    buildDeviceEdit('BR-00B2', { pairedAt: 2 }),
  ]);
  expect(getPairedDevice(facts).serial).toBe('BR-00B2');
});
