import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { RADIUS, SPACE, TYPE } from './theme';
import { useColors } from './use-colors';

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  secureTextEntry,
  ...props
}: TextFieldProps) {
  const colors = useColors();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        secureTextEntry={secureTextEntry && !isRevealed}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
      />
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it misaligns the text of a single-line input on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
  },
  multiline: { minHeight: 80, textAlignVertical: 'top' },
});
