import {
  buildCycleEdits,
  buildCycleSettingsEdit,
  buildFactTable,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { toDay, toIsoDate } from '../time/day';
import { createCycleExclusionEdits, createCycleSettingsEdits } from './cycle-edits';
import { getExpectedCycleLength } from './cycle-length';
import { listCycleSpans } from './cycle-spans';

const OPEN_CYCLE_DATE = '2026-06-01';

function getOpenCycleLength(facts) {
  return getExpectedCycleLength(facts, listCycleSpans(facts).at(-1));
}

function buildHistory(lengths) {
  return buildFactTable([buildCycleSettingsEdit(31), ...buildCycleEdits(lengths, OPEN_CYCLE_DATE)]);
}

test.each([
  [[], 31],
  [[26], 26],
  [[28, 29], 29],
  [[28, 28, 56, 28, 28, 28], 28],
  [[52, 61, 48, 70, 55, 66], 58],
  [[40, 40, 40, 40, 26, 26, 26], 33], // The seventh most recent does not count.
  [[99], 99],
  [[100], 31], // Months away from the app are not a cycle.
  [[27, 200], 27],
])('closed cycles of %j with a typed length of 31 give %d', (lengths, expected) => {
  expect(getOpenCycleLength(buildHistory(lengths))).toBe(expected);
});

test.each([
  [9, 31],
  [10, 10],
])('a period that she marks %d days after the last start gives %d', (length, expected) => {
  const override = { kind: 'periodOverride', id: OPEN_CYCLE_DATE, value: 'period' };
  expect(getOpenCycleLength(buildFactTable([override], buildHistory([length])))).toBe(expected);
});

describe('of a 28-day and a 60-day cycle', () => {
  const facts = buildHistory([28, 60]);
  const longCycleStart = toDay(OPEN_CYCLE_DATE) - 60;
  const excludedFacts = buildFactTable(createCycleExclusionEdits(longCycleStart, true), facts);

  test('an excluded one does not count', () => {
    expect(getOpenCycleLength(excludedFacts)).toBe(28);
  });

  test('one that is included again counts', () => {
    expect(
      getOpenCycleLength(
        buildFactTable(createCycleExclusionEdits(longCycleStart, false), excludedFacts),
      ),
    ).toBe(44);
  });

  test('a pregnancy cycle does not count', () => {
    const pregnancy = buildPregnancyEdit(toIsoDate(longCycleStart), {
      endedAt: toIsoDate(longCycleStart + 40),
    });
    expect(getOpenCycleLength(buildFactTable([pregnancy], facts))).toBe(28);
  });
});

describe('changing the typed length', () => {
  function changeTypedLength(facts, length) {
    return buildFactTable(
      createCycleSettingsEdits(facts, buildCycleSettingsEdit(length).value),
      facts,
    );
  }

  test('applies to a first cycle that is still open', () => {
    expect(getOpenCycleLength(changeTypedLength(buildHistory([]), 40))).toBe(40);
  });

  test('leaves a closed cycle at the length it had, after any number of changes', () => {
    const facts = changeTypedLength(changeTypedLength(buildHistory([28]), 40), 22);
    expect(getExpectedCycleLength(facts, listCycleSpans(facts)[0])).toBe(31);
  });
});
