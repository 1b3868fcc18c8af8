import { getValue, type FactTable } from '../../../core/facts/fact-table';
import { getNightId } from '../../../core/nights/night-record';
import type { ListedNight } from '../../ports/bracelet';

/** Whether the night is absent from `facts`, or has grown since it was stored. */
export function isNightNeeded(facts: FactTable, serial: string, listed: ListedNight): boolean {
  const id = getNightId({ deviceId: serial, nightDate: listed.nightDate });
  const stored = getValue(facts, 'night', id);
  if (!stored) return true;
  // The list carries validHours in hundredths, so a finer stored value is rounded to match.
  const addedHundredths = Math.round(listed.validHours * 100) - Math.round(stored.validHours * 100);
  if (addedHundredths !== 0) return addedHundredths > 0;
  return listed.sleepMinutes > (stored.sleepMinutes ?? 0);
}
