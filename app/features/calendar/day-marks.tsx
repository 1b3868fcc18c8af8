import type { LucideIcon } from 'lucide-react-native';
import CircleSlash2 from 'lucide-react-native/icons/circle-slash-2';
import Diamond from 'lucide-react-native/icons/diamond';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import Minus from 'lucide-react-native/icons/minus';
import Pen from 'lucide-react-native/icons/pen';
import Plus from 'lucide-react-native/icons/plus';
import type { CalendarDay } from '../../../core/calendar/calendar-days';
import { isBleeding } from '../../../core/cycles/flow';
import type { ColorName } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';

export const MARK_SIZE = 11;

interface DayMark {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  isFilled?: boolean;
  appliesTo: (calendarDay: CalendarDay) => boolean;
}

/** In order of importance: a cell has room for only the first few that apply. */
export const DAY_MARKS: DayMark[] = [
  {
    label: 'Flow logged',
    icon: Droplet,
    color: 'period',
    isFilled: true,
    appliesTo: ({ log }) => isBleeding(log.flow),
  },
  {
    label: 'Flow expected',
    icon: Droplet,
    color: 'period',
    appliesTo: ({ phase, log }) =>
      phase?.kind === 'period' && phase.isPredicted && log.flow === null,
  },
  {
    label: 'Confirmed ovulation',
    icon: Diamond,
    color: 'accent',
    isFilled: true,
    appliesTo: ({ ovulation }) => ovulation?.isConfirmed === true,
  },
  {
    label: 'Estimated ovulation',
    icon: Diamond,
    color: 'accent',
    appliesTo: ({ ovulation }) => ovulation?.isConfirmed === false,
  },
  {
    label: 'Sync gap',
    icon: CircleSlash2,
    color: 'warning',
    appliesTo: ({ isSyncGap }) => isSyncGap,
  },
  {
    label: 'Positive test',
    icon: Plus,
    color: 'text',
    appliesTo: ({ log }) => log.ovulationTest === 'positive' || log.pregnancyTest === 'positive',
  },
  {
    label: 'Sex',
    icon: Heart,
    color: 'textMuted',
    isFilled: true,
    appliesTo: ({ log }) => log.sex !== null,
  },
  {
    label: 'Negative test',
    icon: Minus,
    color: 'text',
    appliesTo: ({ log }) => log.ovulationTest === 'negative' || log.pregnancyTest === 'negative',
  },
  {
    label: 'Symptom, fluid or note',
    icon: Pen,
    color: 'textMuted',
    appliesTo: ({ log }) =>
      log.symptoms.length > 0 || log.cervicalFluid !== null || log.notes.length > 0,
  },
];

export function DayMarkIcon({ mark: { icon: Glyph, color, isFilled } }: { mark: DayMark }) {
  const colors = useColors();
  return (
    <Glyph
      size={MARK_SIZE}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={2.75}
    />
  );
}
