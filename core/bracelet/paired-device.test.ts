import { buildDeviceEdit, buildFactTable } from '../../test/support/fact-builders';
import { getPairedDevice, isFirmwareOutdated } from './paired-device';

test.each([
  [14, true],
  [15, false],
])('at %i%% battery, isBatteryLow is %s', (batteryPct, expected) => {
  const facts = buildFactTable([buildDeviceEdit({ batteryPct })]);
  expect(getPairedDevice(facts).isBatteryLow).toBe(expected);
});

test.each([
  ['2.1.9', true],
  ['2.2.0', false],
  ['2.10.0', false],
  ['10.0', false],
  ['', true],
  ['unknown', true],
])('for firmware "%s", isFirmwareOutdated is %s', (firmware, expected) => {
  expect(isFirmwareOutdated(firmware)).toBe(expected);
});

test('selects the later of two pairings', () => {
  const facts = buildFactTable([
    buildDeviceEdit({ pairedAt: 1 }),
    buildDeviceEdit({ pairedAt: 2 }, 'BR-00B2'),
  ]);
  expect(getPairedDevice(facts).serial).toBe('BR-00B2');
});
