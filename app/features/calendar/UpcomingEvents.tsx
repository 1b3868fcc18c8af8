import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import Sprout from 'lucide-react-native/icons/sprout';
import { listUpcomingEvents, type UpcomingEvent } from '../../../core/calendar/upcoming';
import { formatDayRange } from '../../../core/format/dates';
import { MEDICAL_NOTE } from '../../../core/format/medical-note';
import { getMonth, type Month } from '../../../core/time/month';
import { useFacts, useToday } from '../../state/hooks';
import { ListRow, ListSection } from '../../ui/list';

const EVENT_TEXTS: Record<
  UpcomingEvent['kind'],
  { icon: LucideIcon; label: string; prefix: string }
> = {
  period: { icon: Droplet, label: 'Next period', prefix: 'Likely to start' },
  window: { icon: Sprout, label: 'Fertile window', prefix: 'About' },
  due_date: { icon: Heart, label: 'Due date', prefix: 'Around' },
};

export function UpcomingEvents({ onShowMonth }: { onShowMonth: (month: Month) => void }) {
  const events = listUpcomingEvents(useFacts(), useToday());
  if (events.length === 0) return null;

  const hasWindow = events.some(({ kind }) => kind === 'window');
  return (
    <ListSection footnote={hasWindow ? MEDICAL_NOTE : undefined}>
      {events.map(({ kind, range }) => {
        const { icon, label, prefix } = EVENT_TEXTS[kind];
        return (
          <ListRow
            key={kind}
            icon={icon}
            label={label}
            description={`${prefix} ${formatDayRange(range)}`}
            onPress={() => onShowMonth(getMonth(range.first))}
          />
        );
      })}
    </ListSection>
  );
}
