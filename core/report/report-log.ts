import { getDayLog } from '../calendar/day-log';
import type { FactTable } from '../facts/fact-table';
import {
  CERVICAL_FLUID_LABELS,
  FLOW_LABELS,
  SEX_LABELS,
  SYMPTOM_LABELS,
  TEST_RESULT_LABELS,
} from '../format/log-labels';
import type { Day } from '../time/day';
import { isFlowIntensityAssumed } from './cycle-summary';

export interface ReportOptions {
  includesNotes: boolean;
  includesSex: boolean;
}

export const DEFAULT_REPORT_OPTIONS: ReportOptions = { includesNotes: false, includesSex: false };

export const LOG_FIELD_LABELS = {
  flow: 'Flow',
  ovulationTest: 'Ovulation test',
  pregnancyTest: 'Pregnancy test',
  cervicalFluid: 'Cervical fluid',
  symptoms: 'Symptoms',
  sex: 'Sex',
  notes: 'Notes',
};

type LogField = keyof typeof LOG_FIELD_LABELS;

export interface LogEntry {
  field: LogField;
  /** Null when she logged nothing. */
  text: string | null;
}

export function listLogFields({ includesNotes, includesSex }: ReportOptions): LogField[] {
  const fields: LogField[] = [
    'flow',
    'ovulationTest',
    'pregnancyTest',
    'cervicalFluid',
    'symptoms',
  ];
  if (includesSex) fields.push('sex');
  if (includesNotes) fields.push('notes');
  return fields;
}

/** Every export reads her log through this function, so that none can ignore `options`. */
export function listLogEntries(facts: FactTable, day: Day, options: ReportOptions): LogEntry[] {
  const log = getDayLog(facts, day);
  const texts: Record<LogField, string | null> = {
    flow: isFlowIntensityAssumed(facts, day)
      ? 'Period, amount not logged'
      : log.flow && FLOW_LABELS[log.flow],
    ovulationTest: log.ovulationTest && TEST_RESULT_LABELS[log.ovulationTest],
    pregnancyTest: log.pregnancyTest && TEST_RESULT_LABELS[log.pregnancyTest],
    cervicalFluid: log.cervicalFluid && CERVICAL_FLUID_LABELS[log.cervicalFluid],
    symptoms: log.symptoms.map((symptom) => SYMPTOM_LABELS[symptom]).join(', '),
    sex: log.sex && SEX_LABELS[log.sex],
    notes: log.notes.map(({ text }) => text).join('\n'),
  };
  return listLogFields(options).map((field) => ({ field, text: texts[field] || null }));
}
