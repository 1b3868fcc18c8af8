import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Sprout from 'lucide-react-native/icons/sprout';
import type { Option } from '../../ui/option';

export type StartingGoal = 'conceive' | 'aware' | 'pregnant';

export const GOAL_OPTIONS: Option<StartingGoal>[] = [
  {
    value: 'conceive',
    label: 'Trying to conceive',
    description: 'See your fertile days as they happen.',
    icon: Sprout,
  },
  {
    value: 'aware',
    label: 'Know my body',
    description: 'Follow your cycle, sleep and stress.',
    icon: Activity,
  },
  {
    value: 'pregnant',
    label: 'I’m pregnant',
    description: 'Follow the changes week by week.',
    icon: Heart,
  },
];
