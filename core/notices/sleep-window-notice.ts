import type { FactTable } from '../facts/fact-table';
import { getSetting } from '../facts/settings';
import { listSuggestedWindows } from '../nights/sleep-window';
import type { Day } from '../time/day';
import type { Notice } from './notice';

const MIN_DISCARDED_NIGHT_COUNT = 2;

export function findSleepWindowNotice(facts: FactTable, today: Day): Notice | null {
  const nightCount = listSuggestedWindows(facts, today).length;
  if (nightCount < MIN_DISCARDED_NIGHT_COUNT) return null;
  const { start, end } = getSetting(facts, 'sleepWindow');
  return {
    code: 'sleep_window',
    id: `sleep_window/${start}-${end}`.replaceAll(':', ''),
    nightCount,
  };
}
