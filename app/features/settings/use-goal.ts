import { getSetting } from '../../../core/facts/settings';
import { useFacts } from '../../state/hooks';
import { usePregnancy } from '../pregnancy/use-pregnancy';
import type { Goal } from './goal-options';

export function useGoal(): Goal {
  const storedGoal = getSetting(useFacts(), 'goal');
  return usePregnancy() ? 'pregnant' : storedGoal;
}
