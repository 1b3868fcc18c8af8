import { describeNight } from './describe-night';

test('a pulse shown as 58.4 against 56.4 has the change that Day Detail shows', () => {
  const summary = { night: { pulseBpm: 58.44 }, baseline: { means: { pulseBpm: 56.36 } } };
  expect(describeNight(summary, 'C')).toMatch(/^Pulse\s\+2\.0\sbpm$/);
});
