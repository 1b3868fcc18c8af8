import { listBleeds } from '../../cycles/bleeds';
import { isPeriodFlow } from '../../cycles/flow';
import type { FactEdit } from '../../facts/fact';
import { EMPTY_FACT_TABLE, listFacts, previewEdits } from '../../facts/fact-table';
import type { IsoDate } from '../../time/day';

/**
 * drip excludes single days, while our override covers a whole bleed. Only excluded days at the
 * start of a bleed matter: its cycle starts on the first day that is not excluded, if there is one.
 */
export function createExclusionOverrides(
  edits: FactEdit[],
  excludedDates: Set<IsoDate>,
): FactEdit[] {
  const facts = previewEdits(
    EMPTY_FACT_TABLE,
    edits.filter(({ kind }) => kind === 'flow'),
  );
  return listBleeds(facts).flatMap((bleed) => {
    const dates = listFacts(facts, 'flow', bleed)
      .filter(({ value }) => isPeriodFlow(value.flow))
      .map(({ id }) => id);
    const [firstDate] = dates;
    if (firstDate === undefined || !excludedDates.has(firstDate)) return [];

    const overrides: FactEdit[] = [{ kind: 'periodOverride', id: firstDate, value: 'not_period' }];
    const periodStart = dates.find((date) => !excludedDates.has(date));
    if (periodStart) overrides.push({ kind: 'periodOverride', id: periodStart, value: 'period' });
    return overrides;
  });
}
