import Leaf from 'lucide-react-native/icons/leaf';
import type { FactValue } from '../../../core/facts/fact';
import type { Goal } from '../../../core/status/goal';
import type { Option } from '../../ui/option';
import { GOAL_OPTIONS } from '../onboarding/goal-options';

export const ALL_GOAL_OPTIONS: Option<Goal>[] = [
  ...GOAL_OPTIONS,
  {
    value: 'paused',
    label: 'Take a break',
    description: 'No predictions and no reminders.',
    icon: Leaf,
  },
];

/** The goals after a pregnancy, with the break first and conceiving last. */
export const TRACKING_GOAL_OPTIONS = ALL_GOAL_OPTIONS.filter(
  (option): option is Option<FactValue<'goal'>> => option.value !== 'pregnant',
).reverse();
