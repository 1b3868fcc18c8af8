import type { Cycle } from '../../core/cycles/cycle';
import { listCycleSpans } from '../../core/cycles/cycle-spans';
import type { FactEdit } from '../../core/facts/fact';
import { EMPTY_FACT_TABLE, putFacts, type FactTable } from '../../core/facts/fact-table';
import { createSettingEdit } from '../../core/facts/settings';
import { deriveCycle } from '../../core/fertility/derive-cycle';
import { getNightId } from '../../core/nights/night-record';
import { PREGNANCY_LENGTH_DAYS } from '../../core/pregnancy/pregnancy-progress';
import { deriveDailyStatus, type DailyStatus } from '../../core/status/daily-status';
import { listDays, toDay, toIsoDate, type Day, type IsoDate } from '../../core/time/day';
import type { History } from './history';

interface DatedEdit {
  date: IsoDate;
  edit: FactEdit;
}

function listSettingEdits({
  timeZone,
  typicalCycleLength,
  typicalPeriodLength,
}: History): FactEdit[] {
  return [
    createSettingEdit('timeZone', timeZone),
    createSettingEdit('cycleSettings', {
      typicalCycleLength,
      typicalPeriodLength,
      isIrregular: false,
    }),
  ];
}

function listPregnancyEdits(lastPeriodDate: IsoDate, endedAt: IsoDate | null): DatedEdit[] {
  const dueDate = toIsoDate(toDay(lastPeriodDate) + PREGNANCY_LENGTH_DAYS);
  const value = { lastPeriodDate, dueDate, endedAt: null, outcome: null };
  const start = { kind: 'pregnancy', id: lastPeriodDate, value } as const;
  const edits: DatedEdit[] = [{ date: lastPeriodDate, edit: start }];
  if (endedAt) edits.push({ date: endedAt, edit: { ...start, value: { ...value, endedAt } } });
  return edits;
}

function listDatedEdits(history: History): DatedEdit[] {
  // Of two records of one night the longer is written last, so that it wins as it does in a sync.
  const nights = [...history.nights].sort((left, right) => left.validHours - right.validHours);
  return [
    ...listSettingEdits(history).map((edit) => ({ date: history.from, edit })),
    ...history.periodLogs.map(({ date, flow }): DatedEdit => ({
      date,
      edit: { kind: 'flow', id: date, value: { flow, source: 'user' } },
    })),
    ...nights.map((night): DatedEdit => ({
      date: night.nightDate,
      edit: { kind: 'night', id: getNightId(night), value: night },
    })),
    ...(history.pregnancies ?? []).flatMap(({ lastPeriodDate, endedAt }) =>
      listPregnancyEdits(lastPeriodDate, endedAt ?? null),
    ),
  ];
}

/** Yields each morning with a table of only the records dated that day or earlier. */
export function* iterateMornings(history: History): Generator<{ day: Day; facts: FactTable }> {
  const range = { first: toDay(history.from), last: toDay(history.to) };
  const editsByDay = new Map<Day, FactEdit[]>();
  for (const day of listDays(range)) editsByDay.set(day, []);
  for (const { date, edit } of listDatedEdits(history)) {
    editsByDay.get(Math.max(toDay(date), range.first))?.push(edit);
  }

  let facts = EMPTY_FACT_TABLE;
  for (const [day, edits] of editsByDay) {
    facts = putFacts(
      facts,
      edits.map((edit) => ({ ...edit, stamp: 0 })),
    );
    yield { day, facts };
  }
}

function formatDay(day: Day | null = null): IsoDate | null {
  return day === null ? null : toIsoDate(day);
}

function formatMorning(status: DailyStatus) {
  const outlook = status.mode === 'cycle' ? status.outlook : null;
  return {
    date: toIsoDate(status.day),
    cycleDay: outlook?.cycleDay ?? null,
    fertility: status.mode === 'pregnant' ? null : (outlook?.fertility ?? 'unknown'),
    fertileConfirmed: outlook?.cycle.fertileConfirmed ?? false,
    nextPeriod: formatDay(outlook?.nextPeriod?.day),
    tempDeviationC: status.lastNight?.tempDeviationC ?? null,
    stressLevel: status.lastNight?.stressLevel ?? null,
    sleepScore: status.lastNight?.sleepScore ?? null,
  };
}

function formatCycle(cycle: Cycle) {
  return {
    startDate: toIsoDate(cycle.start),
    endDate: formatDay(cycle.end),
    periodEnd: toIsoDate(cycle.periodEnd),
    fertileStart: formatDay(cycle.fertileStart),
    fertileEnd: formatDay(cycle.fertileEnd),
    fertileConfirmed: cycle.fertileConfirmed,
    ovulationEstimate: formatDay(cycle.ovulationEstimate),
    state: cycle.end === null ? 'open' : 'closed',
  };
}

/** What Today showed on each morning, and the cycles as known on the last one. */
export function replayHistory(history: History) {
  const mornings = [];
  let finalFacts = EMPTY_FACT_TABLE;
  for (const { day, facts } of iterateMornings(history)) {
    mornings.push(formatMorning(deriveDailyStatus(facts, day)));
    finalFacts = facts;
  }
  const cycles = listCycleSpans(finalFacts).map((span) =>
    formatCycle(deriveCycle(finalFacts, span, toDay(history.to))),
  );
  return { id: history.id, mornings, cycles };
}
