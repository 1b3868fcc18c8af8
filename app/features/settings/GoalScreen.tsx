import { useState } from 'react';
import { findTryingStart } from '../../../core/notices/conception-notices';
import { createGoalEdits, getGoal } from '../../../core/status/goal';
import { TryingSinceField } from '../../components/TryingSinceField';
import { GOAL_OPTIONS } from '../../content/goal-options';
import type { MainScreenProps } from '../../navigation/routes';
import { useFacts, useSaveEdits, useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { OptionCards } from '../../ui/OptionCards';

export function GoalScreen({ navigation }: MainScreenProps<'Goal'>) {
  const facts = useFacts();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const currentGoal = getGoal(facts, today);
  const [goal, setGoal] = useState(currentGoal);
  const [tryingSince, setTryingSince] = useState(findTryingStart(facts, today) ?? today);
  const hasNextStep = (goal === 'pregnant') !== (currentGoal === 'pregnant');

  function submitGoal() {
    if (goal === 'pregnant' && currentGoal === 'pregnant') navigation.goBack();
    else if (goal === 'pregnant') navigation.replace('StartPregnancy');
    else if (currentGoal === 'pregnant') navigation.replace('EndPregnancy', { goal });
    else if (saveEdits(createGoalEdits(goal, tryingSince))) navigation.goBack();
  }

  return (
    <DetailScreen
      title="Your goal"
      subtitle="Change it whenever life does. Your history stays."
      footer={<Button label={hasNextStep ? 'Continue' : 'Save'} onPress={submitGoal} />}
    >
      <OptionCards
        label="Goal"
        options={Object.values(GOAL_OPTIONS)}
        value={goal}
        onChange={setGoal}
      />
      {goal === 'conceive' && !hasNextStep && (
        <TryingSinceField value={tryingSince} onChange={setTryingSince} />
      )}
    </DetailScreen>
  );
}
