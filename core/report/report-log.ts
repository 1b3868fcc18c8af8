import { getDayLog } from '../calendar/day-log';
import { CHOICE_KINDS, CHOICE_TITLES, getChoiceLabel } from '../calendar/log-choices';
import { isFlowIntensityAssumed } from '../cycles/flow';
import type { FactTable } from '../facts/fact-table';
import { FLOW_LABELS, SYMPTOM_LABELS } from '../format/labels';
import type { Day } from '../time/day';

export interface ReportOptions {
  includesNotes: boolean;
  includesSex: boolean;
}

export const DEFAULT_REPORT_OPTIONS: ReportOptions = { includesNotes: false, includesSex: false };

export const ASSUMED_FLOW_LABEL = 'Period, amount not logged';

export const LOG_FIELD_LABELS = {
  flow: 'Flow',
  ...CHOICE_TITLES,
  symptoms: 'Symptoms',
  notes: 'Notes',
};

type LogField = keyof typeof LOG_FIELD_LABELS;

export interface LogEntry {
  field: LogField;
  /** Null when she logged nothing. */
  text: string | null;
}

export function listLogFields({ includesNotes, includesSex }: ReportOptions): LogField[] {
  const fields: LogField[] = ['flow', ...CHOICE_KINDS.filter((kind) => kind !== 'sex'), 'symptoms'];
  if (includesSex) fields.push('sex');
  if (includesNotes) fields.push('notes');
  return fields;
}

/** Every export reads her log through this function, so that none can ignore `options`. */
export function listLogEntries(facts: FactTable, day: Day, options: ReportOptions): LogEntry[] {
  const log = getDayLog(facts, day);

  function getText(field: LogField): string | null {
    switch (field) {
      case 'flow':
        if (isFlowIntensityAssumed(facts, day)) return ASSUMED_FLOW_LABEL;
        return log.flow && FLOW_LABELS[log.flow];
      case 'symptoms':
        return log.symptoms.map((symptom) => SYMPTOM_LABELS[symptom]).join(', ');
      case 'notes':
        return log.notes.map(({ text }) => text).join('\n');
      default:
        return getChoiceLabel(log, field);
    }
  }

  return listLogFields(options).map((field) => ({ field, text: getText(field) || null }));
}
