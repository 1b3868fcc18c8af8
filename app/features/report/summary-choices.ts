import type { FactTable } from '../../../core/facts/fact-table';
import { formatDayRange } from '../../../core/format/dates';
import {
  getActivePregnancy,
  listPregnancies,
  type Pregnancy,
} from '../../../core/pregnancy/pregnancy';
import { listClinicalFigures } from '../../../core/report/average-figures';
import {
  getCoveredDays,
  getPregnancyDays,
  listCycleSelections,
  listPregnancyFigures,
} from '../../../core/report/clinician-summary';
import { computeCycleStatistics } from '../../../core/report/cycle-statistics';
import { summarizeCycle } from '../../../core/report/cycle-summary';
import type { ClosedCycleSpan } from '../../../core/cycles/cycle-length';
import type { Figure } from '../../../core/report/figure';
import type { Day } from '../../../core/time/day';
import type { Option } from '../../ui/option';
import type { CreateReportBytes } from './use-report-export';

const DEFAULT_CYCLE_COUNT = 6;

interface SummaryChoice extends Option<string> {
  start: Day;
  isDefault: boolean;
  listFigures(): Figure[];
  createPdf: CreateReportBytes;
}

function createCyclesChoice(facts: FactTable, spans: ClosedCycleSpan[], today: Day): SummaryChoice {
  const days = getCoveredDays(spans);
  const summarizeCycles = () => spans.map((span) => summarizeCycle(facts, span, today));
  return {
    value: `cycles/${spans.length}`,
    label: spans.length === 1 ? 'Last cycle' : `Last ${spans.length} cycles`,
    description: formatDayRange(days, 'withYear'),
    start: days.first,
    isDefault: spans.length === DEFAULT_CYCLE_COUNT,
    listFigures: () => listClinicalFigures(computeCycleStatistics(summarizeCycles())),
    async createPdf(context) {
      const { createSummaryPdf } = await import('../../../core/report/pdf/summary-pdf');
      return createSummaryPdf(context, spans);
    },
  };
}

function createPregnancyChoice(facts: FactTable, pregnancy: Pregnancy, today: Day): SummaryChoice {
  const days = getPregnancyDays(pregnancy, today);
  const isActive = pregnancy.endDay === null;
  return {
    value: `pregnancy/${pregnancy.id}`,
    label: isActive ? 'This pregnancy, by week' : 'Earlier pregnancy, by week',
    description: formatDayRange(days, 'withYear'),
    start: days.first,
    isDefault: isActive,
    listFigures: () => listPregnancyFigures(facts, pregnancy, today),
    async createPdf(context) {
      const { createPregnancyPdf } = await import('../../../core/report/pdf/pregnancy-pdf');
      return createPregnancyPdf(context, pregnancy);
    },
  };
}

/** The current pregnancy comes first and ended ones last. */
export function listSummaryChoices(facts: FactTable, today: Day): SummaryChoice[] {
  const active = getActivePregnancy(facts, today);
  const ended = listPregnancies(facts)
    .filter(({ endDay }) => endDay !== null)
    .reverse();
  return [
    ...(active ? [createPregnancyChoice(facts, active, today)] : []),
    ...listCycleSelections(facts).map((spans) => createCyclesChoice(facts, spans, today)),
    ...ended.map((pregnancy) => createPregnancyChoice(facts, pregnancy, today)),
  ];
}
