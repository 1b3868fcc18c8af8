import type { PickerSheetProps } from '../ports/native-views';
import { Button } from './Button';
import { Stack } from './layout';
import { Sheet } from './Sheet';

export function PickerSheet({ label, onConfirm, onCancel, children }: PickerSheetProps) {
  return (
    <Sheet title={label} onClose={onCancel}>
      <Stack align="center">{children}</Stack>
      <Button label="Done" onPress={onConfirm} />
    </Sheet>
  );
}
