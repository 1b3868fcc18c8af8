import stringify from 'fast-json-stable-stringify';
import type { Instant } from '../time/zone';
import type { Fact, FactEdit } from './fact';

/**
 * Sleep outside the sleep window adds to sleepMinutes only, so it breaks a validHours tie. Of two
 * equally long readings, the one with more measurements wins.
 */
function compareNights(left: Fact, right: Fact): number {
  if (left.kind !== 'night' || right.kind !== 'night') return 0;
  return (
    (left.value?.validHours ?? 0) - (right.value?.validHours ?? 0) ||
    (left.value?.sleepMinutes ?? 0) - (right.value?.sleepMinutes ?? 0) ||
    Object.keys(left.value ?? {}).length - Object.keys(right.value ?? {}).length
  );
}

/**
 * The merge rule of the phone and the server. It is a strict total order on the versions of one
 * key, so replicas converge whatever the order or number of deliveries.
 */
export function isNewerVersion(incoming: Fact, stored: Fact | undefined): boolean {
  if (!stored) return true;
  const order = incoming.stamp - stored.stamp || compareNights(incoming, stored);
  return order === 0 ? stringify(incoming) > stringify(stored) : order > 0;
}

/** `now` must already be corrected for the phone's offset from the server clock. */
export function stampEdit(edit: FactEdit, stored: Fact | undefined, now: Instant): Fact {
  const storedStamp = stored?.stamp ?? 0;
  if (edit.kind !== 'night') return { ...edit, stamp: Math.max(now, storedStamp + 1) };

  // Readings of one night share a stamp, so that validHours decides between them rather than
  // arrival time. The stamp advances only across a deletion.
  const crossesDeletion = edit.value === null || stored?.value === null;
  return { ...edit, stamp: crossesDeletion ? storedStamp + 1 : storedStamp };
}
