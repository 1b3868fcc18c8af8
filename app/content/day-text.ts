import type { CalendarDay } from '../../core/calendar/calendar-days';
import type { DayLog } from '../../core/calendar/day-log';
import {
  CHOICE_KINDS,
  CHOICE_TITLES,
  getChoiceLabel,
  type ChoiceKind,
} from '../../core/calendar/log-choices';
import type { Phase } from '../../core/calendar/timeline';
import { formatDay } from '../../core/format/dates';
import { FLOW_LABELS, getOvulationLabel, SYMPTOM_LABELS } from '../../core/format/labels';
import type { Day } from '../../core/time/day';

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
export function listEntryLabels(log: DayLog): string[] {
  return [
    ...CHOICE_KINDS.map((kind) => describeChoice(log, kind)),
    ...log.symptoms.map((symptom) => SYMPTOM_LABELS[symptom]),
  ].filter((label) => label !== null);
}

function describeChoice(log: DayLog, kind: ChoiceKind): string | null {
  if (log[kind] === 'unspecified') return CHOICE_TITLES[kind];
  const label = getChoiceLabel(log, kind);
  return label && `${label} ${CHOICE_TITLES[kind].toLowerCase()}`;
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
