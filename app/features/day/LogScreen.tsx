import { formatDay } from '../../../core/format/dates';
import type { MainScreenProps } from '../../navigation/routes';
import { useToday } from '../../state/hooks';
import { Button } from '../../ui/Button';
import { DetailScreen } from '../../ui/DetailScreen';
import { EntryEditors } from './EntryEditors';
import { FlowEditor } from './FlowEditor';
import { FutureDayNotice } from './FutureDayNotice';
import { NightExclusionEditor } from './NightExclusionEditor';
import { NoteEditor } from './NoteEditor';
import { useNoteDrafts } from './use-note-drafts';

export function LogScreen({ route, navigation }: MainScreenProps<'Log'>) {
  const { day } = route.params;
  const today = useToday();
  const drafts = useNoteDrafts(day);
  const title = day === today ? 'Log today' : `Log ${formatDay(day, 'weekday')}`;

  if (day > today) {
    return (
      <DetailScreen title={title}>
        <FutureDayNotice />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title={title}
      subtitle="A tap saves. Tap again to clear."
      footer={
        drafts.hasUnsavedChanges ? (
          <Button label="Save note" onPress={drafts.saveNotes} />
        ) : (
          <Button variant="secondary" label="Done" onPress={navigation.goBack} />
        )
      }
    >
      <FlowEditor day={day} />
      <EntryEditors day={day} />
      <NightExclusionEditor day={day} />
      <NoteEditor drafts={drafts} />
    </DetailScreen>
  );
}
