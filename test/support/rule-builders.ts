import { listCycleSpans } from '../../core/cycles/cycle-spans';
import { createSettingEdit } from '../../core/facts/settings';
import { listDays, toDay, toIsoDate } from '../../core/time/day';
import { buildFlowEdit, buildNightEdit } from './fact-builders';

export function toDayRange(firstDate, lastDate) {
  return { first: toDay(firstDate), last: toDay(lastDate) };
}

function listDates(firstDate, lastDate) {
  return listDays(toDayRange(firstDate, lastDate)).map(toIsoDate);
}

export function buildNightEdits(firstDate, lastDate, overrides = {}) {
  return listDates(firstDate, lastDate).map((date) => buildNightEdit(date, overrides));
}

export function buildFlowEdits(firstDate, lastDate, flow = 'medium') {
  return listDates(firstDate, lastDate).map((date) => buildFlowEdit(date, flow));
}

/** Logs closed cycles of `lengths`, oldest first, and then a period on `openCycleDate`. */
export function buildCycleEdits(lengths, openCycleDate) {
  const starts = lengths.reduceRight(
    (laterStarts, length) => [laterStarts[0] - length, ...laterStarts],
    [toDay(openCycleDate)],
  );
  return starts.map((day) => buildFlowEdit(toIsoDate(day)));
}

export function buildCycleSettingsEdit(typicalCycleLength, isIrregular = false) {
  return createSettingEdit('cycleSettings', {
    typicalCycleLength,
    typicalPeriodLength: 5,
    isIrregular,
  });
}

export function buildPregnancyEdit(lastPeriodDate, overrides = {}) {
  const dueDate = toIsoDate(toDay(lastPeriodDate) + 280);
  const value = { lastPeriodDate, dueDate, endedAt: null, outcome: null, ...overrides };
  return { kind: 'pregnancy', id: lastPeriodDate, value };
}

export function listCycleStartDates(facts) {
  return listCycleSpans(facts).map((span) => toIsoDate(span.start));
}
