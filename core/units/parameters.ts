import { roundDecimal } from '../math/decimal';
import type { Measurement, Measurements } from '../nights/night-record';
import type { NightSummary } from '../nights/night-summary';
import {
  convertTemperature,
  convertTemperatureDeviation,
  type TemperatureUnit,
} from './temperature';

/** The nine parameters that the bracelet measures, in display order. */
export const MEASURED_PARAMETER_IDS = [
  'temperature',
  'pulse',
  'hrv',
  'breathing',
  'sleep',
  'movement',
  'heatLoss',
  'perfusion',
  'bioImpedance',
] as const;

export type ParameterId = (typeof MEASURED_PARAMETER_IDS)[number] | 'sleepQuality' | 'stress';

/** Values are in the display unit, not rounded, and null where absent. */
interface Parameter {
  label: string;
  decimals: number;
  /** Empty for a dimensionless index. */
  getUnit(temperatureUnit: TemperatureUnit): string;
  getValue(summary: NightSummary, temperatureUnit: TemperatureUnit): number | null;
  getBaseline(summary: NightSummary, temperatureUnit: TemperatureUnit): number | null;
}

function createAccessors(
  measurement: Measurement,
  convertValue: (value: number, unit: TemperatureUnit) => number = (value) => value,
): Pick<Parameter, 'getValue' | 'getBaseline'> {
  function readValue(measurements: Measurements | undefined, unit: TemperatureUnit) {
    const value = measurements?.[measurement];
    return value === undefined ? null : convertValue(value, unit);
  }
  return {
    getValue: (summary, unit) => readValue(summary.night, unit),
    getBaseline: (summary, unit) => readValue(summary.baseline?.means, unit),
  };
}

/** The one definition of each parameter, shared by Day Detail, Charts and the reports. */
export const PARAMETERS: Record<ParameterId, Parameter> = {
  temperature: {
    label: 'Skin temperature',
    decimals: 2,
    getUnit: (temperatureUnit) => `°${temperatureUnit}`,
    ...createAccessors('skinTempC', convertTemperature),
  },
  pulse: {
    label: 'Resting pulse',
    decimals: 1,
    getUnit: () => 'bpm',
    ...createAccessors('pulseBpm'),
  },
  hrv: {
    label: 'Heart rate variability',
    decimals: 0,
    getUnit: () => 'ms',
    ...createAccessors('hrvMs'),
  },
  breathing: {
    label: 'Breathing rate',
    decimals: 1,
    getUnit: () => 'breaths/min',
    ...createAccessors('breathingRpm'),
  },
  sleep: {
    label: 'Sleep',
    decimals: 1,
    getUnit: () => 'h',
    ...createAccessors('sleepMinutes', (minutes) => minutes / 60),
  },
  movement: {
    label: 'Movement',
    decimals: 0,
    getUnit: () => '',
    ...createAccessors('movementIndex'),
  },
  heatLoss: {
    label: 'Heat loss',
    decimals: 1,
    getUnit: () => '',
    ...createAccessors('heatLossIndex'),
  },
  perfusion: {
    label: 'Perfusion',
    decimals: 2,
    getUnit: () => '',
    ...createAccessors('perfusionIndex'),
  },
  bioImpedance: {
    label: 'Bio impedance',
    decimals: 0,
    getUnit: () => 'ohm',
    ...createAccessors('bioImpedanceOhm'),
  },
  sleepQuality: {
    label: 'Sleep quality',
    decimals: 0,
    getUnit: () => 'of 100',
    getValue: (summary) => summary.sleepScore,
    getBaseline: () => null,
  },
  stress: {
    label: 'Stress',
    decimals: 0,
    getUnit: () => '% HRV drop',
    getValue: (summary) => summary.hrvDropPercent,
    getBaseline: () => null,
  },
};

/** In `unit`, rounded for display. */
export function getTemperatureDeviation(
  { tempDeviationC }: NightSummary,
  unit: TemperatureUnit,
): number | null {
  if (tempDeviationC === null) return null;
  return roundDecimal(
    convertTemperatureDeviation(tempDeviationC, unit),
    PARAMETERS.temperature.decimals,
  );
}
