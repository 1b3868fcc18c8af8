import { roundDecimal } from '../math/decimal';
import { PARAMETERS, type ParameterId } from '../units/parameters';
import type { TemperatureUnit } from '../units/temperature';
import { formatSigned } from './text';

/** A score out of 100 and a percentage both change by points. */
const POINT_SCALED_PARAMETERS: ParameterId[] = ['sleepQuality', 'stress'];

/** "35.10". In this module, `value` and `change` are already in display units. */
export function formatParameterNumber(parameter: ParameterId, value: number): string {
  const { decimals } = PARAMETERS[parameter];
  return roundDecimal(value, decimals).toFixed(decimals);
}

/** "35.10 °C" */
export function formatParameterValue(
  parameter: ParameterId,
  value: number,
  unit: TemperatureUnit,
): string {
  return `${formatParameterNumber(parameter, value)} ${PARAMETERS[parameter].getUnit(unit)}`.trimEnd();
}

function getChangeUnit(parameter: ParameterId, unit: TemperatureUnit): string {
  return POINT_SCALED_PARAMETERS.includes(parameter)
    ? 'points'
    : PARAMETERS[parameter].getUnit(unit);
}

/** "+0.25 °C" */
export function formatParameterChange(
  parameter: ParameterId,
  change: number,
  unit: TemperatureUnit,
): string {
  const { decimals } = PARAMETERS[parameter];
  const signedNumber = formatSigned(roundDecimal(change, decimals), decimals);
  return `${signedNumber} ${getChangeUnit(parameter, unit)}`.trimEnd();
}

/** "0.25 °C", for a sentence that gives the direction in words. */
export function formatChangeMagnitude(
  parameter: ParameterId,
  change: number,
  unit: TemperatureUnit,
): string {
  const magnitude = formatParameterNumber(parameter, Math.abs(change));
  return `${magnitude} ${getChangeUnit(parameter, unit)}`.trimEnd();
}

/**
 * Subtracts the rounded values, so that the three figures add up when shown together. Temperature
 * is not rounded first, so that it equals the deviation on Today and in reports.
 */
export function formatChangeFromBaseline(
  parameter: ParameterId,
  value: number,
  baseline: number,
  unit: TemperatureUnit,
): string {
  const { decimals } = PARAMETERS[parameter];
  const change =
    parameter === 'temperature'
      ? value - baseline
      : roundDecimal(value, decimals) - roundDecimal(baseline, decimals);
  return formatParameterChange(parameter, change, unit);
}
