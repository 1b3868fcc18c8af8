import type { Forecast } from '../forecast/forecast';
import type { DayEvidence } from '../forecast/forecaster';
import type { Measurements } from '../nights/night-record';
import type { Night } from '../nights/nights';
import type { Day } from '../time/day';
import type { SignalChange } from './outlook';
import { listOpeningSignals } from './signals';

export interface TemperatureNight {
  day: Day;
  skinTempC: number;
  baselineC: number;
}

/** Everything that the window rules may read on one morning. None of it is dated later. */
export interface Morning {
  day: Day;
  cycleStart: Day;
  expectedCycleLength: number;
  forecast: Forecast;
  baseline: Measurements | null;
  /** On steady nights the thresholds decide alone. Otherwise the forecast must agree. */
  isSteady: boolean;
  /** Last night's opening signals. */
  signals: SignalChange[];
  /** The first night of the current run of usable nights with opening signals. */
  firstSignalDay: Day | null;
  /** A usable night or an ovulation test is dated this morning. */
  hasNewEvidence: boolean;
  /** This cycle's usable nights with a temperature and a baseline for it, oldest first. */
  temperatures: TemperatureNight[];
}

export type Reference = Pick<Morning, 'baseline' | 'isSteady'>;

interface MorningInputs {
  forecast: Forecast;
  expectedCycleLength: number;
  evidence: DayEvidence;
  reference: Reference;
}

function listTemperature(night: Night | undefined, means: Measurements): TemperatureNight[] {
  if (night?.skinTempC === undefined || means.skinTempC === undefined) return [];
  return [{ day: night.day, skinTempC: night.skinTempC, baselineC: means.skinTempC }];
}

export function createMorning(previous: Morning | undefined, inputs: MorningInputs): Morning {
  const { forecast, expectedCycleLength } = inputs;
  const { night, testResult } = inputs.evidence;
  const { baseline, isSteady } = inputs.reference;
  const signals = night && baseline ? listOpeningSignals(night, baseline) : [];
  return {
    day: forecast.day,
    cycleStart: forecast.cycleStart,
    expectedCycleLength,
    forecast,
    baseline,
    isSteady,
    signals,
    firstSignalDay:
      night && signals.length === 0 ? null : (previous?.firstSignalDay ?? night?.day ?? null),
    hasNewEvidence: night !== undefined || testResult !== undefined,
    temperatures: [...(previous?.temperatures ?? []), ...listTemperature(night, baseline ?? {})],
  };
}
