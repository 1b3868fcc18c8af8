import type { Outlook } from '../../core/fertility/outlook';
import { describeReason } from '../content/status-text';
import { useToday } from '../state/hooks';
import { Stack } from '../ui/layout';
import { SecondaryText, Text } from '../ui/Text';

/** Keeps a line from breaking inside "28 Apr" or "3 nights". */
function bindNumbersToNextWord(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

/** Must accompany every status, so that "Not fertile" never appears without its caution. */
export function StatusReason({ outlook: { fertility, reason } }: { outlook: Outlook }) {
  const today = useToday();
  return (
    <Stack gap="xs">
      <Text align="center">{bindNumbersToNextWord(describeReason(reason, today))}</Text>
      {fertility === 'not_fertile' && (
        <SecondaryText align="center">This is an estimate, not contraception.</SecondaryText>
      )}
    </Stack>
  );
}
