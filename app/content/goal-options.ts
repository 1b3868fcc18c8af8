import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Leaf from 'lucide-react-native/icons/leaf';
import Sprout from 'lucide-react-native/icons/sprout';
import type { Goal } from '../../core/status/goal';
import type { Option } from '../ui/option';

export const GOAL_OPTIONS: { [Value in Goal]: Option<Value> } = {
  conceive: {
    value: 'conceive',
    label: 'Trying to conceive',
    description: 'See your fertile days as they happen.',
    icon: Sprout,
  },
  aware: {
    value: 'aware',
    label: 'Know my body',
    description: 'Follow your cycle, sleep and stress.',
    icon: Activity,
  },
  pregnant: {
    value: 'pregnant',
    label: 'I’m pregnant',
    description: 'Follow the changes week by week.',
    icon: Heart,
  },
  paused: {
    value: 'paused',
    label: 'Take a break',
    description: 'No predictions and no reminders.',
    icon: Leaf,
  },
};
