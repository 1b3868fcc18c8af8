import { useState } from 'react';
import { createGoalEdits } from '../../../core/status/goal-edits';
import type { MainScreenProps } from '../../navigation/routes';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { OptionCards } from '../../ui/OptionCards';
import { ALL_GOAL_OPTIONS } from './goal-options';
import { useGoal } from './use-goal';

export function GoalScreen({ navigation }: MainScreenProps<'Goal'>) {
  const facts = useFacts();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const currentGoal = useGoal();
  const [goal, setGoal] = useState(currentGoal);
  const hasNextStep = (goal === 'pregnant') !== (currentGoal === 'pregnant');

  function submitGoal() {
    if (goal === currentGoal) navigation.goBack();
    else if (goal === 'pregnant') navigation.replace('StartPregnancy');
    else if (currentGoal === 'pregnant') navigation.replace('EndPregnancy', { goal });
    else if (saveEdits(createGoalEdits(facts, goal, today))) navigation.goBack();
  }

  return (
    <DetailScreen
      title="Your goal"
      subtitle="Change it whenever life does. Your history stays."
      footer={<Button label={hasNextStep ? 'Continue' : 'Save'} onPress={submitGoal} />}
    >
      <OptionCards label="Goal" options={ALL_GOAL_OPTIONS} value={goal} onChange={setGoal} />
    </DetailScreen>
  );
}
