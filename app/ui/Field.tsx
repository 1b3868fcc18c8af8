import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './layout';
import { SecondaryText, Text } from './Text';
import { RADIUS } from './theme';
import { useColors } from './use-colors';

export interface FieldProps {
  label: string;
  /** For a field whose value names it. Screen readers still get the label. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label, outline and message that every form control shares. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const colors = useColors();
  const borderColor = error === undefined ? colors.outline : colors.danger;
  return (
    <Stack gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>{children}</View>
      {error !== undefined && (
        <Text role="alert" variant="small" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <SecondaryText>{hint}</SecondaryText>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
});
