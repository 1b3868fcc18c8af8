import { listCycleSpans } from '../../core/cycles/cycle-spans';
import { EMPTY_FACT_TABLE, putFacts } from '../../core/facts/fact-table';
import { createSettingEdit } from '../../core/facts/settings';
import { getNightId } from '../../core/nights/night-record';
import { listDays, toDay, toIsoDate } from '../../core/time/day';

export function buildNight(nightDate, overrides = {}) {
  return {
    deviceId: 'BR-00A1',
    nightDate,
    validHours: 7.5,
    pulseBpm: 58,
    breathingRpm: 14,
    hrvMs: 50,
    sleepMinutes: 440,
    deepMin: 80,
    lightMin: 260,
    remMin: 100,
    awakeMin: 25,
    movementIndex: 18,
    skinTempC: 35.1,
    heatLossIndex: 40,
    perfusionIndex: 2,
    bioImpedanceOhm: 500,
    ...overrides,
  };
}

export function buildNightEdit(nightDate, overrides = {}) {
  const night = buildNight(nightDate, overrides);
  return { kind: 'night', id: getNightId(night), value: night };
}

export function buildFlowEdit(date, flow = 'medium') {
  return { kind: 'flow', id: date, value: { flow, source: 'user' } };
}

export function buildConfirmedStartEdit(date) {
  return { kind: 'flow', id: date, value: { flow: 'medium', source: 'confirmation' } };
}

export function buildNoteEdit(date, text, idSuffix = 'a') {
  return { kind: 'note', id: `${date}/${idSuffix}`, value: text };
}

export function buildDeviceEdit(overrides = {}, serial = 'BR-00A1') {
  const value = { firmware: '2.4.1', batteryPct: 80, pairedAt: 0, lastSyncAt: null, ...overrides };
  return { kind: 'device', id: serial, value };
}

export function buildRemindersEdit(overrides = {}) {
  const defaults = { notificationsOn: true, reminderTime: '09:00', showDetails: false };
  return createSettingEdit('reminders', { ...defaults, ...overrides });
}

export function buildFactTable(edits, table = EMPTY_FACT_TABLE) {
  return putFacts(
    table,
    edits.map((edit) => ({ stamp: 1, ...edit })),
  );
}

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
