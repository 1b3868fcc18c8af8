import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { EmptyState } from '../../ui/EmptyState';

export function FutureDayNotice() {
  return (
    <EmptyState
      icon={CalendarClock}
      title="This day hasn’t come yet"
      body="You can log it when it arrives. Anything shown for it is a prediction, and may move as your nights come in."
    />
  );
}
