import type { PregnancyOutcome } from '../../../core/pregnancy/pregnancy';
import type { PregnancyEnding } from '../../../core/pregnancy/pregnancy-edits';
import { WarningSignsRow } from '../../components/WarningSignsRow';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListSection } from '../../ui/list';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

// A birth can also be a loss, so its message does not congratulate.
const MESSAGES: Record<PregnancyOutcome, { title: string; body: string }> = {
  birth: {
    title: 'Go gently',
    body: 'Your body has done something enormous, and it needs time and care. Bleeding for several weeks is usual. You can become pregnant again before your first period.',
  },
  loss: {
    title: 'We’re so sorry',
    body: 'However far along you were, there is no right way to feel. A loss is very rarely caused by anything you did. Your doctor or midwife can check on you and help you find support.',
  },
  undisclosed: {
    title: 'Take care of yourself',
    body: 'Your body may take some weeks to settle. A doctor or midwife can help with anything that worries you, physical or emotional.',
  },
};

interface PregnancyEndedScreenProps {
  ending: PregnancyEnding;
  onDone: () => void;
}

export function PregnancyEndedScreen({ ending, onDone }: PregnancyEndedScreenProps) {
  const { title, body } = MESSAGES[ending.outcome ?? 'undisclosed'];
  return (
    <Screen footer={<Button label="Done" onPress={onDone} />}>
      <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text>{body}</Text>
        <Text color="textMuted">
          {ending.goal === 'paused'
            ? 'Pregnancy mode is off. Morrow will make no predictions and send no reminders until you choose a goal again.'
            : 'Pregnancy mode is off. A new cycle starts when you log your next period, whenever that comes.'}
        </Text>
      </Stack>
      <ListSection>
        <WarningSignsRow />
      </ListSection>
    </Screen>
  );
}
