import { MAX_NOTE_LENGTH } from '../../../core/facts/fact-kinds';
import { formatCount } from '../../../core/format/text';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { Stack } from '../../ui/layout';
import { SecondaryText } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { NoteDrafts } from './use-note-drafts';

/** The number of characters left is shown from here down. */
const COUNTDOWN_START = 100;

export function NoteEditor({
  drafts: { notes, hasUnsavedChanges, editNote },
}: {
  drafts: NoteDrafts;
}) {
  return (
    <Stack>
      {notes.map(({ id, text }, index) => {
        const remainingLength = MAX_NOTE_LENGTH - text.length;
        return (
          <TextField
            key={id ?? 'new'}
            label={notes.length > 1 ? `Note ${index + 1}` : 'Note'}
            placeholder="Anything you want to remember"
            hint={
              remainingLength <= COUNTDOWN_START
                ? `${formatCount(remainingLength, 'character')} left`
                : undefined
            }
            multiline
            // The field grows with its text, so that only the screen scrolls.
            scrollEnabled={false}
            maxLength={MAX_NOTE_LENGTH}
            value={text}
            onChangeText={(nextText) => editNote({ id, text: nextText })}
          />
        );
      })}
      {notes.length > 1 && (
        <SecondaryText>
          These notes were written separately, so each was kept. Clear one to remove it.
        </SecondaryText>
      )}
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Stack>
  );
}
