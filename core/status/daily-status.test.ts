import {
  buildFactTable,
  buildFlowEdit,
  buildNightEdit,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { listCycleSpans } from '../cycles/cycle-spans';
import { listFacts } from '../facts/fact-table';
import { createSettingEdit } from '../facts/settings';
import { createFlowEdits } from '../periods/period-edits';
import { createStartPregnancyEdits } from '../pregnancy/pregnancy-edits';
import { toDay } from '../time/day';
import { getInstantAt, getLocalDay } from '../time/zone';
import { deriveDailyStatus } from './daily-status';

const facts = buildFactTable([buildFlowEdit('2026-03-01'), buildNightEdit('2026-03-09')]);
const TODAY = toDay('2026-03-09');

test.each(['2026-03-09T00:00:00-04:00', '2026-03-09T23:59:00-04:00'])(
  '%s in New York, after the clock change, is cycle day 9',
  (timestamp) => {
    const today = getLocalDay(Date.parse(timestamp), 'America/New_York');
    expect(deriveDailyStatus(facts, today).outlook.cycleDay).toBe(9);
  },
);

test('a period date saved repeatedly in Los Angeles and Auckland does not move', () => {
  let savedFacts = buildFactTable([buildFlowEdit('2026-05-10')]);
  for (const timeZone of ['America/Los_Angeles', 'America/Los_Angeles', 'Pacific/Auckland']) {
    savedFacts = buildFactTable([createSettingEdit('timeZone', timeZone)], savedFacts);
    const localMidnight = getInstantAt(listCycleSpans(savedFacts)[0].start, '00:00', timeZone);
    const edits = createFlowEdits(savedFacts, getLocalDay(localMidnight, timeZone), 'medium');
    savedFacts = buildFactTable(edits, savedFacts);
  }
  expect(listFacts(savedFacts, 'flow')).toMatchObject([{ id: '2026-05-10' }]);
});

test('last night is the night that ended today, and never an older one', () => {
  expect(deriveDailyStatus(facts, TODAY).lastNight.night.nightDate).toBe('2026-03-09');
  expect(deriveDailyStatus(facts, TODAY + 1).lastNight).toBeNull();
});

test.each([
  ['an open cycle', [], 'cycle'],
  ['deleting the only period', createFlowEdits(facts, toDay('2026-03-01'), null), 'no_cycle'],
  ['a break', [createSettingEdit('goal', 'paused')], 'paused'],
  [
    'a pregnancy during a break',
    [createSettingEdit('goal', 'paused'), buildPregnancyEdit('2026-03-01')],
    'pregnant',
  ],
  ['an ended pregnancy', [buildPregnancyEdit('2026-01-08', { endedAt: '2026-03-09' })], 'no_cycle'],
])('%s selects its mode', (_description, edits, mode) => {
  expect(deriveDailyStatus(buildFactTable(edits, facts), TODAY).mode).toBe(mode);
});

test('a last period 60 days ago gives pregnancy week 9 and no fertility status', () => {
  const edits = createStartPregnancyEdits({ lastPeriodDay: TODAY - 60 });
  const status = deriveDailyStatus(buildFactTable(edits, facts), TODAY);
  expect(status).toMatchObject({ mode: 'pregnant', pregnancy: { week: 9 } });
  expect(status).not.toHaveProperty('outlook');
});

test('after months away, one logged period restores a prediction of her usual length', () => {
  const returnedFacts = buildFactTable([buildFlowEdit('2026-09-01')], facts);
  const { outlook } = deriveDailyStatus(returnedFacts, toDay('2026-09-02'));
  expect(outlook.nextPeriod.day).toBe(toDay('2026-09-29'));
});

test('an ended pregnancy stays ended when the date line moves today back', () => {
  const value = {
    lastPeriodDate: '2026-03-01',
    dueDate: '2026-12-06',
    endedAt: '2026-05-10',
    outcome: 'loss',
  };
  const endedFacts = buildFactTable([{ kind: 'pregnancy', id: '2026-03-01', value }], facts);
  expect(deriveDailyStatus(endedFacts, toDay('2026-05-09')).mode).toBe('no_cycle');
});
