import {
  buildFactTable,
  buildFlowEdit,
  buildFlowEdits,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { toDay } from '../time/day';
import { getFlowRole } from './flow-role';

const facts = buildFactTable([
  ...buildFlowEdits('2026-04-01', '2026-04-03'),
  buildFlowEdit('2026-04-04', 'none'),
  buildFlowEdit('2026-04-09'),
  buildFlowEdit('2026-04-14', 'spotting'),
  buildFlowEdit('2026-04-18'),
  { kind: 'periodOverride', id: '2026-04-18', value: 'not_period' },
  buildFlowEdit('2026-04-29'),
  buildPregnancyEdit('2026-04-29', { endedAt: '2026-07-01', outcome: 'loss' }),
  buildFlowEdit('2026-06-10'),
  buildFlowEdit('2026-07-01'),
  buildFlowEdit('2026-07-10'),
]);

test.each([
  ['2026-04-01', 'period_start'],
  ['2026-04-03', 'period'],
  ['2026-04-04', null],
  ['2026-04-05', null],
  ['2026-04-09', 'too_soon'],
  ['2026-04-14', 'spotting'],
  ['2026-04-18', 'marked_not_period'],
  ['2026-04-29', 'period_start'],
  ['2026-06-10', 'pregnancy'],
  ['2026-07-01', 'after_pregnancy'],
  ['2026-07-10', 'after_pregnancy'],
])('the role of %s is %s', (date, role) => {
  expect(getFlowRole(facts, toDay(date))).toBe(role);
});
