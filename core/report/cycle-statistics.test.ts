import {
  buildConfirmedStartEdit,
  buildCycleEdits,
  buildFlowEdit,
} from '../../test/support/fact-builders';
import { buildOvulatoryCycleEdits } from '../../test/support/ovulatory-cycles';
import { buildReportContext } from '../../test/support/report-builders';
import { createCycleExclusionEdits } from '../cycles/cycle-edits';
import { toDay } from '../time/day';
import { computeCycleStatistics } from './cycle-statistics';

const computeStatistics = (edits) =>
  computeCycleStatistics(buildReportContext(edits, '2026-05-12').cycles);

test('the cycle length is the median, with its range', () => {
  const { cycleLength } = computeStatistics(
    buildCycleEdits([52, 61, 48, 70, 55, 66], '2026-05-01'),
  );
  expect(cycleLength).toEqual({ median: 58, min: 48, max: 70, sampleCount: 6 });
});

test('a cycle that she left out is not counted', () => {
  const edits = [
    ...buildCycleEdits([28, 56], '2026-05-01'),
    ...createCycleExclusionEdits(toDay('2026-05-01') - 56, true),
  ];
  expect(computeStatistics(edits).cycleLength).toMatchObject({ max: 28, sampleCount: 1 });
});

test('a start-only period does not shorten the period length', () => {
  const edits = [
    buildConfirmedStartEdit('2026-02-01'),
    ...buildOvulatoryCycleEdits('2026-03-01', [28]),
  ];
  expect(computeStatistics(edits).periodLength).toMatchObject({ median: 5, sampleCount: 1 });
});

test('an unconfirmed estimate enters neither the ovulation day nor the luteal length', () => {
  const edits = [buildFlowEdit('2026-02-01'), ...buildOvulatoryCycleEdits('2026-03-01', [28])];
  expect(computeStatistics(edits)).toMatchObject({
    cycleCount: 2,
    confirmedCount: 1,
    ovulationCycleDay: { sampleCount: 1 },
    lutealLength: { sampleCount: 1 },
  });
});
