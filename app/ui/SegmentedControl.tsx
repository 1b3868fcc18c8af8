import { StyleSheet, View } from 'react-native';
import type { SingleChoiceProps } from './option';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const colors = useColors();
  const selectedPaint = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedPaint]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.lg + SPACE.xxs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
