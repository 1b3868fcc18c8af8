import type { CycleSpan } from '../cycles/cycle';
import type { FactTable } from '../facts/fact-table';
import { getBaselineRange, MIN_BASELINE_NIGHT_COUNT } from '../nights/baseline';
import { listUsableNights } from '../nights/nights';
import type { Day } from '../time/day';
import type { FertilityReason } from './outlook';

/** How many baseline nights are missing, and the first morning that can be judged against them. */
export function explainMissingBaseline(
  facts: FactTable,
  span: CycleSpan,
  today: Day,
): FertilityReason {
  const range = getBaselineRange(span);
  const nights = listUsableNights(facts, { first: range.first, last: today });
  const deviceId = nights.at(-1)?.deviceId;
  const nightCount = nights.filter(
    (night) => night.deviceId === deviceId && night.day <= range.last,
  ).length;
  const missingNightCount = MIN_BASELINE_NIGHT_COUNT - nightCount;
  const lastNeededDay = Math.max(today, range.first - 1) + missingNightCount;
  return {
    code: 'no_baseline',
    missingNightCount,
    expectedOn: lastNeededDay <= range.last ? lastNeededDay + 1 : null,
  };
}
