import type { FactTable } from '../facts/fact-table';
import type { Day } from '../time/day';
import { getActivePregnancy, listPregnancies, type Pregnancy } from './pregnancy';

const AFTERCARE_DAYS = 42;
const CONCEPTION_OFFSET_DAYS = 14;

type EndedPregnancy = Pregnancy & { endDay: Day };

function getLastEndedPregnancy(facts: FactTable): EndedPregnancy | null {
  const isEnded = (pregnancy: Pregnancy): pregnancy is EndedPregnancy => pregnancy.endDay !== null;
  return listPregnancies(facts).findLast(isEnded) ?? null;
}

/** Whether `today` is in the six weeks after a pregnancy, when complications are most likely. */
export function isInAftercare(facts: FactTable, today: Day): boolean {
  const ended = getLastEndedPregnancy(facts);
  if (!ended || getActivePregnancy(facts, today)) return false;
  return today - ended.endDay <= AFTERCARE_DAYS;
}

/** Returns the ended pregnancy during which one dated from `lastPeriodDay` would be conceived. */
export function findOverlappingPregnancy(
  facts: FactTable,
  lastPeriodDay: Day,
): EndedPregnancy | null {
  const ended = getLastEndedPregnancy(facts);
  return ended && lastPeriodDay + CONCEPTION_OFFSET_DAYS < ended.endDay ? ended : null;
}
