import type { FactEdit, FactValue } from '../../core/facts/fact';
import { createSettingEdit } from '../../core/facts/settings';
import { getNightId } from '../../core/nights/night-record';
import { createStartPregnancyEdits } from '../../core/pregnancy/pregnancy-edits';
import { listDays, toIsoDate, type Day } from '../../core/time/day';
import { getInstantAt } from '../../core/time/zone';
import { simulateNight } from '../bracelet/simulate-night';
import { INITIAL_SIMULATOR_STATE } from '../bracelet/simulator-state';
import { getCycleState, getPregnancyState } from '../simulation/hormonal-state';
import { WAKE_TIME, PHYSIOLOGY_SEED } from '../simulation/sleep';
import { createLogEdits } from './log-edits';

/** An account's past, relative to today. */
export interface History {
  goal: FactValue<'goal'>;
  /** Oldest first. */
  closedCycleLengths: number[];
  /** The length that she typed, and the true length of the open cycle. */
  cycleLength: number;
  /** Today's day in the open cycle. */
  cycleDay: number;
  /** Multiplies night-to-night noise; 0 gives steady nights. */
  noiseScale: number;
  /** The open cycle led to a pregnancy. */
  isPregnant?: boolean;
  hasMissedNights?: boolean;
}

const PERIOD_FLOWS = ['medium', 'heavy', 'medium', 'light', 'light'] as const;
const MISSED_NIGHT_INTERVAL_DAYS = 19;
const MAX_REGULAR_CYCLE_LENGTH = 45;

interface SimulatedCycle {
  start: Day;
  length: number;
  lastDay: Day;
  isPregnancy: boolean;
}

function listCycles(history: History, today: Day): SimulatedCycle[] {
  let start = today - history.cycleDay + 1;
  const isPregnancy = history.isPregnant ?? false;
  const cycles = [{ start, length: history.cycleLength, lastDay: today, isPregnancy }];
  for (const length of [...history.closedCycleLengths].reverse()) {
    cycles.unshift({ start: start - length, length, lastDay: start - 1, isPregnancy: false });
    start -= length;
  }
  return cycles;
}

function createFlowEdits({ start, lastDay }: SimulatedCycle): FactEdit[] {
  return PERIOD_FLOWS.slice(0, lastDay - start + 1).map((flow, offset) => ({
    kind: 'flow',
    id: toIsoDate(start + offset),
    value: { flow, source: 'user' },
  }));
}

function createNightEdits(
  cycle: SimulatedCycle,
  { noiseScale, hasMissedNights }: History,
  today: Day,
  timeZone: string,
): FactEdit[] {
  const isMissed = (day: Day) => day < today && (today - day) % MISSED_NIGHT_INTERVAL_DAYS === 0;
  return listDays({ first: cycle.start, last: cycle.lastDay })
    .filter((day) => !(hasMissedNights && isMissed(day)))
    .map((day) => {
      const hormonalState = cycle.isPregnancy
        ? getPregnancyState(cycle.start, day)
        : getCycleState(cycle.start, cycle.length, day);
      const { serial } = INITIAL_SIMULATOR_STATE;
      const night = simulateNight({
        seed: PHYSIOLOGY_SEED,
        serial,
        day,
        timeZone,
        hormonalState,
        noiseScale,
      });
      return { kind: 'night', id: getNightId(night), value: night };
    });
}

function createAccountEdits(history: History, today: Day, timeZone: string): FactEdit[] {
  const { serial, firmware, batteryPct } = INITIAL_SIMULATOR_STATE;
  const dayCount = history.closedCycleLengths.reduce((sum, days) => sum + days, history.cycleDay);
  return [
    createSettingEdit('timeZone', timeZone),
    createSettingEdit('profile', { dateOfBirth: '1994-06-18' }),
    createSettingEdit('goal', history.goal),
    createSettingEdit('cycleSettings', {
      typicalCycleLength: history.cycleLength,
      typicalPeriodLength: PERIOD_FLOWS.length,
      isIrregular: history.cycleLength > MAX_REGULAR_CYCLE_LENGTH,
    }),
    createSettingEdit('reminders', {
      notificationsOn: true,
      reminderTime: '09:00',
      showDetails: false,
    }),
    {
      kind: 'device',
      id: serial,
      value: {
        firmware,
        batteryPct,
        pairedAt: getInstantAt(today - dayCount, WAKE_TIME, timeZone),
        lastSyncAt: getInstantAt(today, WAKE_TIME, timeZone),
      },
    },
  ];
}

/** Returns every fact of an onboarded account whose bracelet has synced up to this morning. */
export function createHistoryEdits(history: History, today: Day, timeZone: string): FactEdit[] {
  const cycleEdits = listCycles(history, today).flatMap((cycle) => [
    ...createFlowEdits(cycle),
    ...createNightEdits(cycle, history, today, timeZone),
    ...createLogEdits(cycle.start, cycle.length, cycle.lastDay),
    ...(cycle.isPregnancy ? createStartPregnancyEdits({ lastPeriodDay: cycle.start }) : []),
  ]);
  return [...createAccountEdits(history, today, timeZone), ...cycleEdits];
}
