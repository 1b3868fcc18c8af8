import type { IsoDate } from '../time/day';
import { abbreviateText } from './text';

/** In display order: first what she may want to correct. */
export const SKIP_REASONS = {
  unreadable_date: 'The date is missing or couldn’t be read',
  unreadable_value: 'The value couldn’t be read',
  unknown_scale: 'The scale isn’t clear. Use the words spotting, light, medium and heavy',
  quoted_row: 'This row is between quotation marks, so it was read as text',
  invalid_period_end: 'The end doesn’t fit a period, so only the first day is used',
  future_date: 'The date is in the future',
  conflicting_value: 'The file has another value for the same day',
  existing_entry: 'Morrow has a different entry, which stays',
  deleted_entry: 'You deleted or rewrote this in Morrow',
  duplicate: 'Already in Morrow',
  deleted_at_source: 'You deleted this in the other app',
  thermometer: 'A thermometer can’t be compared with your bracelet',
  unsupported: 'Morrow doesn’t import this',
  phone_setup: 'This is set up on your phone, not from a file',
};

export type SkipReason = keyof typeof SKIP_REASONS;

/** Every occurrence of one item that was skipped for one reason. */
export interface SkippedItem {
  reason: SkipReason;
  label: string;
  count: number;
  /** Distinct and ascending. Empty when the item has no readable date. */
  dates: IsoDate[];
}

export function createSkipLog() {
  const groups = new Map<string, Omit<SkippedItem, 'dates'> & { dates: Set<IsoDate> }>();

  function skipItem(reason: SkipReason, text: string, date?: IsoDate | null): void {
    const label = abbreviateText(text);
    const key = `${reason}/${label}`;
    const group = groups.get(key) ?? { reason, label, count: 0, dates: new Set() };
    group.count++;
    if (date) group.dates.add(date);
    groups.set(key, group);
  }

  function listSkippedItems(): SkippedItem[] {
    return [...groups]
      .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
      .map(([, group]) => ({ ...group, dates: [...group.dates].sort() }));
  }

  return { skipItem, listSkippedItems };
}
