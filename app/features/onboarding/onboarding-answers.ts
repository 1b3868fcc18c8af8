import type { FactEdit, FactValue } from '../../../core/facts/fact';
import { createSettingEdit, DEFAULT_SETTINGS } from '../../../core/facts/settings';
import { createPeriodStartEdit } from '../../../core/periods/confirmation-edits';
import {
  createStartPregnancyEdits,
  type PregnancyDating,
} from '../../../core/pregnancy/pregnancy-edits';
import { createGoalEdits, type Goal } from '../../../core/status/goal';
import { toIsoDate, type Day } from '../../../core/time/day';
import type { TemperatureUnit } from '../../../core/units/temperature';

export interface OnboardingAnswers {
  goal: Exclude<Goal, 'paused'> | null;
  birthDay: Day | null;
  /** Null means today. */
  tryingSince: Day | null;
  temperatureUnit: TemperatureUnit;
  cycleSettings: FactValue<'cycleSettings'>;
  /** Stays null when she doesn't remember. */
  lastPeriodDay: Day | null;
  pregnancyDating: PregnancyDating | null;
}

export const INITIAL_ANSWERS: OnboardingAnswers = {
  goal: null,
  birthDay: null,
  tryingSince: null,
  temperatureUnit: DEFAULT_SETTINGS.temperatureUnit,
  cycleSettings: DEFAULT_SETTINGS.cycleSettings,
  lastPeriodDay: null,
  pregnancyDating: null,
};

/** Uses only the answers that belong to the final goal, since she may go back and change it. */
function createTrackingEdits(answers: OnboardingAnswers, today: Day): FactEdit[] {
  const { goal, lastPeriodDay, pregnancyDating } = answers;
  if (goal === 'pregnant') return pregnancyDating ? createStartPregnancyEdits(pregnancyDating) : [];
  return [
    ...createGoalEdits(goal ?? DEFAULT_SETTINGS.goal, answers.tryingSince ?? today),
    createSettingEdit('cycleSettings', answers.cycleSettings),
    ...(lastPeriodDay === null ? [] : [createPeriodStartEdit(lastPeriodDay)]),
  ];
}

export function createOnboardingEdits(answers: OnboardingAnswers, today: Day): FactEdit[] {
  if (answers.birthDay === null) throw new Error('answers.birthDay must be set');
  return [
    ...createTrackingEdits(answers, today),
    createSettingEdit('temperatureUnit', answers.temperatureUnit),
    // Last, because a stored profile marks onboarding as complete.
    createSettingEdit('profile', { dateOfBirth: toIsoDate(answers.birthDay) }),
  ];
}
