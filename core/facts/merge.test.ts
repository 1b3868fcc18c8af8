import fc from 'fast-check';
import { buildFlowEdit, buildNightEdit } from '../../test/support/fact-builders';
import { isNewerVersion, stampEdit } from './merge';

const DATE = '2026-03-12';

function mergeVersions(versions) {
  return versions.reduce((stored, incoming) =>
    isNewerVersion(incoming, stored) ? incoming : stored,
  );
}

test('an edit made on a slow clock replaces the stored version', () => {
  const stored = stampEdit(buildFlowEdit(DATE, 'light'), undefined, 5000);
  const incoming = stampEdit(buildFlowEdit(DATE, 'heavy'), stored, 1000);
  expect(isNewerVersion(incoming, stored)).toBe(true);
});

test('a duplicate delivery is not newer', () => {
  const stored = stampEdit(buildFlowEdit(DATE), undefined, 5000);
  expect(isNewerVersion({ ...stored }, stored)).toBe(false);
});

test('a shorter reading that arrives later does not replace the full night', () => {
  const fullNight = stampEdit(buildNightEdit(DATE, { validHours: 7.5 }), undefined, 1000);
  const partialNight = stampEdit(buildNightEdit(DATE, { validHours: 3 }), fullNight, 5000);
  expect(isNewerVersion(partialNight, fullNight)).toBe(false);
});

test('more sleep wins between readings with equal validHours', () => {
  const oneSleep = stampEdit(buildNightEdit(DATE, { sleepMinutes: 99 }), undefined, 1000);
  const twoSleeps = stampEdit(buildNightEdit(DATE, { sleepMinutes: 520 }), oneSleep, 5000);
  expect(isNewerVersion(twoSleeps, oneSleep)).toBe(true);
});

test('a night that is saved again after its deletion replaces the tombstone', () => {
  const edit = buildNightEdit(DATE);
  const night = stampEdit(edit, undefined, 1000);
  const tombstone = stampEdit({ ...edit, value: null }, night, 2000);
  const restored = stampEdit(edit, tombstone, 3000);
  expect(mergeVersions([restored, night, tombstone])).toBe(restored);
});

test('the merged version does not depend on delivery order', () => {
  const versionArbitrary = fc
    .tuple(fc.nat(2), fc.nat(2), fc.nat(2), fc.nat(2), fc.boolean())
    .map(([stamp, validHours, sleepMinutes, awakeMin, isDeleted]) => ({
      ...buildNightEdit(DATE, { validHours, sleepMinutes, awakeMin }),
      ...(isDeleted && { value: null }),
      stamp,
    }));
  fc.assert(
    fc.property(fc.array(versionArbitrary, { minLength: 2 }), (versions) => {
      expect(mergeVersions([...versions].reverse())).toEqual(mergeVersions(versions));
    }),
    { seed: 1, numRuns: 500 },
  );
});
