import { buildFactTable, buildNightEdit, toDayRange } from '../../test/support/fact-builders';
import { buildNightlySeries } from './nightly-series';

const RANGE = toDayRange('2026-03-10', '2026-03-12');
const OUTER_NIGHTS = [
  buildNightEdit('2026-03-10', { skinTempC: 35.1 }),
  buildNightEdit('2026-03-12', { skinTempC: 35.3 }),
];

function buildSeries(edits, today = RANGE.last) {
  return buildNightlySeries(
    buildFactTable([...OUTER_NIGHTS, ...edits]),
    'temperature',
    RANGE,
    today,
  );
}

test.each([
  ['a missing night', []],
  ['an insufficient night', [buildNightEdit('2026-03-11', { validHours: 3.2 })]],
  ['a night without the measurement', [buildNightEdit('2026-03-11', { skinTempC: undefined })]],
  [
    'an excluded night',
    [buildNightEdit('2026-03-11'), { kind: 'nightExclusion', id: '2026-03-11', value: 'ill' }],
  ],
])('%s is a gap in the line and is left out of the trend', (_, edits) => {
  const [primary, trend] = buildSeries(edits);
  expect(primary.values).toEqual([35.1, null, 35.3]);
  expect(trend.values).toEqual([35.1, null, expect.closeTo(35.2)]);
});

test('the trend includes the six dates before the range and no more', () => {
  const [, trend] = buildSeries([
    buildNightEdit('2026-03-03', { skinTempC: 37 }),
    buildNightEdit('2026-03-04', { skinTempC: 35.5 }),
  ]);
  expect(trend.values[0]).toBeCloseTo(35.3);
});

test('a night dated after today is not plotted', () => {
  const [primary] = buildSeries([], RANGE.last - 1);
  expect(primary.values).toEqual([35.1, null, null]);
});
