import {
  buildFactTable,
  buildNightEdit,
  buildNightEdits,
  toDayRange,
} from '../../test/support/fact-builders';
import { listDays, toDay } from '../time/day';
import { getNight, listNights, listUsableNights } from './nights';

const DAY = toDay('2026-03-12');
const MARCH = toDayRange('2026-03-01', '2026-03-31');

test.each([
  [4, 'valid'],
  [3.99, 'insufficient'],
  [0, 'insufficient'],
])('a night with %d validHours is %s', (validHours, quality) => {
  const facts = buildFactTable([buildNightEdit('2026-03-12', { validHours })]);
  expect(getNight(facts, DAY).quality).toBe(quality);
});

test('of two bracelets on one date, the one with more validHours is used', () => {
  const facts = buildFactTable([
    buildNightEdit('2026-03-12', { deviceId: 'BR-A', validHours: 5 }),
    buildNightEdit('2026-03-12', { deviceId: 'BR-B', validHours: 7 }),
  ]);
  expect(listNights(facts, MARCH)).toMatchObject([{ deviceId: 'BR-B' }]);
});

test('a tie between two bracelets does not depend on arrival order', () => {
  const first = buildNightEdit('2026-03-12', { deviceId: 'BR-A' });
  const second = buildNightEdit('2026-03-12', { deviceId: 'BR-B' });
  expect(getNight(buildFactTable([second, first]), DAY)).toEqual(
    getNight(buildFactTable([first, second]), DAY),
  );
});

test('insufficient and excluded nights are listed but not usable', () => {
  const facts = buildFactTable([
    buildNightEdit('2026-03-10', { validHours: 3.2 }),
    ...buildNightEdits('2026-03-11', '2026-03-12'),
    { kind: 'nightExclusion', id: '2026-03-11', value: 'ill' },
  ]);
  expect(listNights(facts, MARCH)).toHaveLength(3);
  expect(listUsableNights(facts, MARCH)).toMatchObject([{ nightDate: '2026-03-12' }]);
});

test('a deletion takes effect after the month has been read', () => {
  const edit = buildNightEdit('2026-03-12');
  const facts = buildFactTable([edit]);
  expect(getNight(facts, DAY)).not.toBeNull();
  expect(getNight(buildFactTable([{ ...edit, value: null }], facts), DAY)).toBeNull();
});

test('a range that starts on the 31st includes the shorter month after it', () => {
  const facts = buildFactTable(buildNightEdits('2025-12-01', '2026-03-31').reverse());
  const range = toDayRange('2025-12-31', '2026-03-01');
  expect(listNights(facts, range).map((night) => night.day)).toEqual(listDays(range));
});
