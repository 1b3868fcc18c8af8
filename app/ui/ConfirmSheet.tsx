import { Button, type ButtonProps } from './Button';
import { Stack } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  body,
  confirm,
  cancelLabel = 'Cancel',
  onCancel,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textMuted">{body}</Text>
      <Stack gap="xs">
        <Button {...confirm} />
        <Button variant="plain" label={cancelLabel} onPress={onCancel} />
      </Stack>
    </Sheet>
  );
}
