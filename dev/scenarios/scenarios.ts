import type { TimeOfDay } from '../../core/time/zone';
import type { History } from './history';

export interface Scenario {
  /** Null leaves the phone signed out. */
  history: History | null;
  /** The clock advances to this time once the account exists, so that its reminder is sent. */
  advanceTo?: TimeOfDay;
}

const REGULAR_CYCLE_LENGTHS = [29, 28, 30, 27, 29, 31, 28, 29, 27, 28, 26, 27, 26];

/** REGULAR_CYCLE_LENGTHS adds up to 365 days. */
export function createYearsOfHistory(yearCount: number): History {
  return {
    goal: 'aware',
    closedCycleLengths: Array.from({ length: yearCount }, () => REGULAR_CYCLE_LENGTHS).flat(),
    cycleLength: 28,
    cycleDay: 19,
    noiseScale: 1,
    hasMissedNights: true,
  };
}

export const SCENARIOS = {
  'new-user': { label: 'New user', history: null },
  'window-opening': {
    label: 'Window about to open',
    history: {
      goal: 'conceive',
      closedCycleLengths: [30, 30],
      cycleLength: 30,
      cycleDay: 10,
      noiseScale: 0.25,
    },
  },
  'six-months': {
    label: 'Six months',
    history: {
      goal: 'conceive',
      closedCycleLengths: [29, 28, 30, 27, 31, 29],
      cycleLength: 29,
      cycleDay: 12,
      noiseScale: 0.7,
      hasMissedNights: true,
    },
  },
  'period-due': {
    label: 'Period due',
    history: {
      goal: 'conceive',
      closedCycleLengths: [28, 28, 28],
      cycleLength: 28,
      cycleDay: 29,
      noiseScale: 0.25,
    },
    advanceTo: '09:00',
  },
  pregnant: {
    label: 'Pregnant',
    history: {
      goal: 'conceive',
      closedCycleLengths: [29, 28, 30],
      cycleLength: 28,
      cycleDay: 123,
      noiseScale: 1,
      isPregnant: true,
      hasMissedNights: true,
    },
  },
  irregular: {
    label: 'Irregular cycles',
    history: {
      goal: 'aware',
      closedCycleLengths: [52, 61, 48, 70, 55, 66],
      cycleLength: 58,
      cycleDay: 24,
      noiseScale: 1,
      hasMissedNights: true,
    },
  },
  'ten-years': { label: 'Ten years', history: createYearsOfHistory(10) },
} satisfies Record<string, Scenario & { label: string }>;

export type ScenarioName = keyof typeof SCENARIOS;
