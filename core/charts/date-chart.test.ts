import {
  buildFactTable,
  buildNightEdit,
  buildNightEdits,
  toDayRange,
} from '../../test/support/fact-builders';
import { buildOvulatoryCycleEdits } from '../../test/support/ovulatory-cycles';
import { toDay } from '../time/day';
import { buildDateChart, hasEnoughNights, listHalfYears } from './date-chart';

const TODAY = toDay('2026-12-31');

test('half years are contiguous from the first night to today', () => {
  expect(listHalfYears(buildFactTable([buildNightEdit('2026-03-01')]), TODAY)).toEqual([
    toDayRange('2025-12-31', '2026-07-01'),
    toDayRange('2026-07-02', '2026-12-31'),
  ]);
});

test('bands are clipped to the range', () => {
  const facts = buildFactTable(buildOvulatoryCycleEdits('2026-03-01', [28]));
  const { bands } = buildDateChart(facts, toDayRange('2026-03-04', '2026-03-10'), 'pulse', TODAY);
  expect(bands).toMatchObject([
    toDayRange('2026-03-04', '2026-03-05'),
    toDayRange('2026-03-09', '2026-03-10'),
  ]);
});

test('two nights from years ago are enough for a chart', () => {
  expect(hasEnoughNights(buildFactTable(buildNightEdits('2023-03-01', '2023-03-02')), TODAY)).toBe(
    true,
  );
});

test('an insufficient night does not count towards a chart', () => {
  const facts = buildFactTable([
    buildNightEdit('2026-12-30'),
    buildNightEdit('2026-12-31', { validHours: 3.2 }),
  ]);
  expect(hasEnoughNights(facts, TODAY)).toBe(false);
});
