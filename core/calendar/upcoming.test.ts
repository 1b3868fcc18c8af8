import {
  buildFactTable,
  buildNightEdits,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { buildOvulatoryCycleEdits } from '../../test/support/ovulatory-cycles';
import { toDay } from '../time/day';
import { listUpcomingEvents } from './upcoming';

function listKinds(todayDate, edits = []) {
  const facts = buildFactTable([...buildOvulatoryCycleEdits('2026-03-04', [28]), ...edits]);
  return listUpcomingEvents(facts, toDay(todayDate)).map(({ kind }) => kind);
}

test('the window comes first early in a cycle', () => {
  expect(listKinds('2026-04-03')).toEqual(['window', 'period']);
});

test('the period comes first once the window has closed', () => {
  const nights = [
    ...buildNightEdits('2026-04-01', '2026-04-14'),
    ...buildNightEdits('2026-04-15', '2026-04-20', { skinTempC: 35.5 }),
  ];
  expect(listKinds('2026-04-20', nights)).toEqual(['period', 'window']);
});

test('a pregnancy has only its due date', () => {
  expect(listKinds('2026-05-20', [buildPregnancyEdit('2026-04-01')])).toEqual(['due_date']);
});
