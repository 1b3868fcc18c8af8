import type { CalendarDay } from '../../../core/calendar/calendar-days';
import type { DayLog } from '../../../core/calendar/day-log';
import type { Phase } from '../../../core/calendar/timeline';
import { formatDay } from '../../../core/format/dates';
import {
  CERVICAL_FLUID_LABELS,
  FLOW_LABELS,
  SEX_LABELS,
  SYMPTOM_LABELS,
  TEST_RESULT_LABELS,
} from '../../../core/format/log-labels';
import type { Day } from '../../../core/time/day';
import { getOvulationLabel } from '../../ui/chart/describe-chart';

const PHASE_LABELS: Record<Phase['kind'], { actual: string; predicted: string }> = {
  period: { actual: 'Period', predicted: 'Predicted period' },
  fertile: { actual: 'Fertile', predicted: 'Predicted fertile' },
  peak: { actual: 'Peak', predicted: 'Predicted peak' },
};

export function getPhaseLabel({ kind, isPredicted }: Pick<Phase, 'kind' | 'isPredicted'>): string {
  return PHASE_LABELS[kind][isPredicted ? 'predicted' : 'actual'];
}

export function listCycleLabels({
  cycleDay,
  pregnancyWeek,
  phase,
  ovulation,
}: CalendarDay): string[] {
  return [
    cycleDay === null ? null : `Cycle day ${cycleDay}`,
    pregnancyWeek === null ? null : `Pregnancy week ${pregnancyWeek}`,
    phase && getPhaseLabel(phase),
    ovulation && getOvulationLabel(ovulation),
  ].filter((label) => label !== null);
}

/** Names every entry except the flow and the notes. */
export function listEntryLabels({
  ovulationTest,
  pregnancyTest,
  sex,
  cervicalFluid,
  symptoms,
}: DayLog): string[] {
  return [
    ovulationTest && `${TEST_RESULT_LABELS[ovulationTest]} ovulation test`,
    pregnancyTest && `${TEST_RESULT_LABELS[pregnancyTest]} pregnancy test`,
    sex && (sex === 'unspecified' ? 'Sex' : `${SEX_LABELS[sex]} sex`),
    cervicalFluid && `${CERVICAL_FLUID_LABELS[cervicalFluid]} cervical fluid`,
    ...symptoms.map((symptom) => SYMPTOM_LABELS[symptom]),
  ].filter((label) => label !== null);
}

/** What a screen reader says for a cell of the month grid. */
export function describeDay(calendarDay: CalendarDay, today: Day): string {
  const { day, isSyncGap, log } = calendarDay;
  return [
    formatDay(day, 'long'),
    day === today && 'Today',
    ...listCycleLabels(calendarDay),
    isSyncGap && 'Sync gap',
    log.flow && `Flow: ${FLOW_LABELS[log.flow]}`,
    ...listEntryLabels(log),
    log.notes.length > 0 && 'Note',
  ]
    .filter(Boolean)
    .join(', ');
}
