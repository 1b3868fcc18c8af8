import {
  buildConfirmedStartEdit,
  buildCycleEdits,
  buildFlowEdit,
  buildNightEdits,
} from '../../test/support/fact-builders';
import { buildOvulatoryCycleEdits } from '../../test/support/ovulatory-cycles';
import { buildReportContext } from '../../test/support/report-builders';
import { toDay } from '../time/day';
import { listDayPhases } from './cycle-bar';
import { formatPeriodLength } from './cycle-figures';

const listCycles = (edits, todayDate = '2026-04-02') => buildReportContext(edits, todayDate).cycles;

test('a cycle with a temperature rise has a confirmed ovulation and a luteal length', () => {
  const [cycle] = listCycles(buildOvulatoryCycleEdits('2026-03-01', [28]));
  expect(cycle).toMatchObject({
    length: 28,
    periodLength: 5,
    window: { first: toDay('2026-03-09'), last: toDay('2026-03-15') },
    ovulation: { day: toDay('2026-03-14'), isConfirmed: true },
    lutealLength: 14,
  });
});

test('a cycle without nights has an unconfirmed estimate and no luteal length', () => {
  const [cycle] = listCycles(buildCycleEdits([28], '2026-03-29'));
  expect(cycle).toMatchObject({ ovulation: { isConfirmed: false }, lutealLength: null });
});

test.each([
  ['a confirmed start alone', [buildConfirmedStartEdit('2026-03-01')], 'Start only'],
  [
    'a confirmed start and later flow',
    [buildConfirmedStartEdit('2026-03-01'), buildFlowEdit('2026-03-03')],
    '3 days',
  ],
  ['flow logged on the first day alone', [buildFlowEdit('2026-03-01')], 'Start only'],
  [
    'one day of flow and then none',
    [buildFlowEdit('2026-03-01'), buildFlowEdit('2026-03-02', 'none')],
    '1 day',
  ],
])('the period length of %s', (_, edits, expected) => {
  expect(formatPeriodLength(listCycles(edits)[0])).toBe(expected);
});

test('the open cycle ends today and reports no prediction', () => {
  const edits = [buildFlowEdit('2026-03-01'), ...buildNightEdits('2026-03-01', '2026-03-11')];
  expect(listCycles(edits, '2026-03-11')[0]).toMatchObject({
    length: 11,
    window: { last: toDay('2026-03-11') },
    isWindowOpen: true,
    ovulation: null,
  });
});

test('listDayPhases gives each day of a cycle its phase', () => {
  const [cycle] = listCycles(buildOvulatoryCycleEdits('2026-03-01', [28]));
  const runs = [
    ['period', 5],
    ['other', 3],
    ['fertile', 3],
    ['peak', 2],
    ['fertile', 2],
    ['other', 13],
  ];
  expect(listDayPhases(cycle)).toEqual(runs.flatMap(([kind, count]) => Array(count).fill(kind)));
});

test('listDayPhases truncates a gap of years to 99 days', () => {
  const [cycle] = listCycles(buildCycleEdits([900], '2026-03-29'));
  expect(listDayPhases(cycle)).toHaveLength(99);
});
