import type { SleepWindow } from '../../../core/nights/sleep-window';

export function formatSleepWindow({ start, end }: SleepWindow): string {
  return start === end ? 'Any time of day' : `${start}–${end}`;
}
