import { useState } from 'react';
import { BirthDateField } from '../../components/BirthDateField';
import { CycleSettingsFields } from '../../components/CycleSettingsFields';
import { PregnancyDateFields } from '../../components/PregnancyDateFields';
import { TemperatureUnitField } from '../../components/TemperatureUnitField';
import { TryingSinceField } from '../../components/TryingSinceField';
import { GOAL_OPTIONS } from '../../content/goal-options';
import { useAppDispatch, useToday } from '../../state/hooks';
import { signOut } from '../../state/session/account-thunks';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { OptionCards } from '../../ui/OptionCards';
import { DateField } from '../../ui/picker-fields';
import type { OnboardingAnswers } from './onboarding-answers';
import { StepScreen } from './StepScreen';

const MAX_DAYS_SINCE_PERIOD = 365;

interface StepProps {
  answers: OnboardingAnswers;
  onChange: (changes: Partial<OnboardingAnswers>) => void;
  onContinue: () => void;
}

export function GoalStep({ answers, onChange, onContinue }: StepProps) {
  const dispatch = useAppDispatch();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <StepScreen
      stepNumber={1}
      title="What brings you here?"
      subtitle="You can change this at any time."
      onBack={() => setIsLeaving(true)}
      footer={<Button label="Continue" isDisabled={answers.goal === null} onPress={onContinue} />}
    >
      <OptionCards
        label="Your goal"
        options={[GOAL_OPTIONS.conceive, GOAL_OPTIONS.aware, GOAL_OPTIONS.pregnant]}
        value={answers.goal}
        onChange={(goal) => onChange({ goal })}
      />
      {isLeaving && (
        <ConfirmSheet
          title="Finish setting up later?"
          body="Your account stays. Sign in again whenever you are ready."
          confirm={{ label: 'Sign out', onPress: () => void dispatch(signOut()) }}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </StepScreen>
  );
}

export function ProfileStep({ answers, onChange, onContinue }: StepProps) {
  const today = useToday();
  return (
    <StepScreen
      stepNumber={2}
      title="A little about you"
      subtitle="Your age helps us say when a doctor’s advice may be worthwhile."
      footer={
        <Button label="Continue" isDisabled={answers.birthDay === null} onPress={onContinue} />
      }
    >
      <BirthDateField value={answers.birthDay} onChange={(birthDay) => onChange({ birthDay })} />
      {answers.goal === 'conceive' && (
        <TryingSinceField
          value={answers.tryingSince ?? today}
          onChange={(tryingSince) => onChange({ tryingSince })}
        />
      )}
      <TemperatureUnitField
        value={answers.temperatureUnit}
        onChange={(temperatureUnit) => onChange({ temperatureUnit })}
      />
    </StepScreen>
  );
}

export function CycleStep({ answers, onChange, onContinue }: StepProps) {
  const today = useToday();
  const hasLastPeriod = answers.lastPeriodDay !== null;
  return (
    <StepScreen
      stepNumber={3}
      title="Your usual cycle"
      subtitle="A rough answer is fine. Morrow learns the rest from your nights."
      footer={
        <>
          <Button label="Continue" isDisabled={!hasLastPeriod} onPress={onContinue} />
          {!hasLastPeriod && (
            <Button
              variant="plain"
              size="small"
              label="I don’t remember the date"
              onPress={onContinue}
            />
          )}
        </>
      }
    >
      <DateField
        label="First day of your last period"
        range={{ first: today - MAX_DAYS_SINCE_PERIOD, last: today }}
        value={answers.lastPeriodDay}
        onChange={(lastPeriodDay) => onChange({ lastPeriodDay })}
      />
      <CycleSettingsFields
        value={answers.cycleSettings}
        onChange={(cycleSettings) => onChange({ cycleSettings })}
      />
    </StepScreen>
  );
}

export function PregnancyStep({ answers, onChange, onContinue }: StepProps) {
  return (
    <StepScreen
      stepNumber={3}
      title="How far along are you?"
      subtitle="Enter whichever date you know. You can change it after a scan."
      footer={
        <Button label="Continue" isDisabled={!answers.pregnancyDating} onPress={onContinue} />
      }
    >
      <PregnancyDateFields
        value={answers.pregnancyDating}
        onChange={(pregnancyDating) => onChange({ pregnancyDating })}
      />
    </StepScreen>
  );
}
