import { deriveTrackingState } from '../../../core/status/daily-status';
import { toDay } from '../../../core/time/day';
import { buildFactTable } from '../../../test/support/fact-builders';
import { createOnboardingEdits, INITIAL_ANSWERS } from './onboarding-answers';

const TODAY = toDay('2026-05-12');

function deriveStateAfterOnboarding(overrides) {
  const answers = { ...INITIAL_ANSWERS, birthDay: toDay('1994-02-01'), ...overrides };
  const facts = buildFactTable(createOnboardingEdits(answers, TODAY));
  return deriveTrackingState(facts, TODAY);
}

test('the last period opens a cycle', () => {
  const state = deriveStateAfterOnboarding({ goal: 'conceive', lastPeriodDay: TODAY - 8 });
  expect(state.outlook.cycleDay).toBe(9);
});

test('an unknown last period opens no cycle', () => {
  expect(deriveStateAfterOnboarding({ goal: 'aware' }).mode).toBe('no_cycle');
});

test('a due date starts a pregnancy', () => {
  const state = deriveStateAfterOnboarding({
    goal: 'pregnant',
    pregnancyDating: { dueDay: TODAY + 220 },
  });
  expect(state.pregnancy.week).toBe(9);
});

test('a pregnancy date is ignored after the goal is changed', () => {
  const state = deriveStateAfterOnboarding({
    goal: 'aware',
    lastPeriodDay: TODAY,
    pregnancyDating: { dueDay: TODAY + 220 },
  });
  expect(state.mode).toBe('cycle');
});
