import { compare, validate } from 'compare-versions';
import type { FactValue } from '../facts/fact';
import { listFacts, type FactTable } from '../facts/fact-table';

const LOW_BATTERY_PCT = 15;
const MIN_FIRMWARE = '2.2.0';

export interface PairedDevice extends FactValue<'device'> {
  serial: string;
  isBatteryLow: boolean;
  isFirmwareOutdated: boolean;
}

/** A `firmware` that is not a version number counts as outdated. */
export function isFirmwareOutdated(firmware: string): boolean {
  return !validate(firmware) || compare(firmware, MIN_FIRMWARE, '<');
}

/** Two phones that paired while offline leave two devices; the later pairing applies. */
export function getPairedDevice(facts: FactTable): PairedDevice | null {
  const [device] = listFacts(facts, 'device').sort(
    (left, right) => right.value.pairedAt - left.value.pairedAt,
  );
  if (!device) return null;
  return {
    ...device.value,
    serial: device.id,
    isBatteryLow: device.value.batteryPct < LOW_BATTERY_PCT,
    isFirmwareOutdated: isFirmwareOutdated(device.value.firmware),
  };
}
