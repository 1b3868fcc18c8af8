import { buildFactTable, buildFlowEdit } from '../../test/support/fact-builders';
import { buildPregnancyEdit } from '../../test/support/rule-builders';
import { toDay } from '../time/day';
import { shouldOfferPregnancyMode } from './pregnancy-offer';

const TEST_DATE = '2026-04-05';

function isOffered(result, otherEdits = []) {
  const facts = buildFactTable([
    buildFlowEdit('2026-03-01'),
    { kind: 'pregnancyTest', id: TEST_DATE, value: result },
    ...otherEdits,
  ]);
  return shouldOfferPregnancyMode(facts, toDay(TEST_DATE), toDay('2026-04-20'));
}

test('a positive test offers pregnancy mode', () => {
  expect(isOffered('positive')).toBe(true);
});

test('a negative test does not offer pregnancy mode', () => {
  expect(isOffered('negative')).toBe(false);
});

test.each([
  ['a later period', buildFlowEdit('2026-04-10')],
  ['an active pregnancy', buildPregnancyEdit('2026-03-01')],
  [
    'a loss just before it',
    buildPregnancyEdit('2026-03-01', { endedAt: '2026-04-02', outcome: 'loss' }),
  ],
])('a positive test with %s does not offer pregnancy mode', (_, edit) => {
  expect(isOffered('positive', [edit])).toBe(false);
});
