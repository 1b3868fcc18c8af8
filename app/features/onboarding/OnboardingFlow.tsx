import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { FinishStep } from './FinishStep';
import { INITIAL_ANSWERS, type OnboardingAnswers } from './onboarding-answers';
import { CycleStep, GoalStep, PregnancyStep, ProfileStep } from './question-steps';

const Stack =
  createNativeStackNavigator<Record<'Goal' | 'Profile' | 'Dates' | 'Finish', undefined>>();

/** The answers live above the stack, so going back loses none. Only the last step saves them. */
export function OnboardingFlow() {
  const [answers, setAnswers] = useState(INITIAL_ANSWERS);
  const onChange = (changes: Partial<OnboardingAnswers>) => setAnswers({ ...answers, ...changes });
  const form = { answers, onChange };
  const DatesStep = answers.goal === 'pregnant' ? PregnancyStep : CycleStep;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Goal">
        {({ navigation }) => (
          <GoalStep {...form} onContinue={() => navigation.navigate('Profile')} />
        )}
      </Stack.Screen>
      <Stack.Screen name="Profile">
        {({ navigation }) => (
          <ProfileStep {...form} onContinue={() => navigation.navigate('Dates')} />
        )}
      </Stack.Screen>
      <Stack.Screen name="Dates">
        {({ navigation }) => (
          <DatesStep {...form} onContinue={() => navigation.navigate('Finish')} />
        )}
      </Stack.Screen>
      <Stack.Screen name="Finish">{() => <FinishStep answers={answers} />}</Stack.Screen>
    </Stack.Navigator>
  );
}
