import { buildFactTable, buildFlowEdit, buildNightEdit } from '../../test/support/fact-builders';
import { toDay } from '../time/day';
import { getFact, getValue, listFacts } from './fact-table';

test('lists a range across months in date order with both ends', () => {
  const dates = ['2026-04-02', '2026-03-30', '2026-04-01', '2026-03-31'];
  const facts = buildFactTable(dates.map((date) => buildNightEdit(date)));
  const range = { first: toDay('2026-03-31'), last: toDay('2026-04-01') };
  const nightDates = listFacts(facts, 'night', range).map((fact) => fact.value.nightDate);
  expect(nightDates).toEqual(['2026-03-31', '2026-04-01']);
});

test('does not list a tombstone', () => {
  const facts = buildFactTable([{ kind: 'flow', id: '2026-03-01', value: null }]);
  expect(listFacts(facts, 'flow')).toEqual([]);
});

test('a write leaves the previous table unchanged', () => {
  const before = buildFactTable([buildFlowEdit('2026-03-01', 'light')]);
  buildFactTable([buildFlowEdit('2026-03-01', 'heavy')], before);
  expect(getValue(before, 'flow', '2026-03-01').flow).toBe('light');
});

test('a write keeps the identity of other months', () => {
  const before = buildFactTable([buildFlowEdit('2026-03-01')]);
  const after = buildFactTable([buildFlowEdit('2026-04-01')], before);
  expect(after.flow['2026-03']).toBe(before.flow['2026-03']);
});

test('does not resolve an id to a member of Object.prototype', () => {
  const facts = buildFactTable([{ kind: 'dismissal', id: 'other', value: true }]);
  expect(getFact(facts, 'dismissal', 'valueOf')).toBeUndefined();
});
