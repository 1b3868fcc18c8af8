import type { FactValue } from '../facts/fact';

export type TemperatureUnit = FactValue<'temperatureUnit'>;

const FAHRENHEIT_PER_CELSIUS = 1.8;
const FAHRENHEIT_AT_ZERO_CELSIUS = 32;

export function convertTemperature(celsius: number, unit: TemperatureUnit): number {
  return unit === 'C' ? celsius : celsius * FAHRENHEIT_PER_CELSIUS + FAHRENHEIT_AT_ZERO_CELSIUS;
}

/** A difference between two temperatures is scaled and not offset. */
export function convertTemperatureDeviation(celsius: number, unit: TemperatureUnit): number {
  return unit === 'C' ? celsius : celsius * FAHRENHEIT_PER_CELSIUS;
}
