import { convertTemperature } from '../units/temperature';
import {
  formatChangeMagnitude,
  formatChangeFromBaseline,
  formatParameterValue,
} from './parameters';

test('a reading of 35.00 °C is 95.00 °F', () => {
  expect(formatParameterValue('temperature', convertTemperature(35, 'F'), 'F')).toBe('95.00 °F');
});

test('a deviation of +0.25 °C is +0.45 °F', () => {
  const [value, baseline] = [35.25, 35].map((celsius) => convertTemperature(celsius, 'F'));
  expect(formatChangeFromBaseline('temperature', value, baseline, 'F')).toBe('+0.45 °F');
});

test('a change agrees with the rounded value and baseline', () => {
  expect(formatChangeFromBaseline('bioImpedance', 581.4, 591.6, 'C')).toBe('−11 ohm');
});

test('a dimensionless index has no trailing space', () => {
  expect(formatParameterValue('perfusion', 2, 'C')).toBe('2.00');
});

test('a score changes by points', () => {
  expect(formatChangeMagnitude('sleepQuality', -4.2, 'C')).toBe('4 points');
});
