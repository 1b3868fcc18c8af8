import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Stack } from './layout';
import type { SingleChoiceProps } from './option';
import { SecondaryText, Text } from './Text';
import { RADIUS, SPACE } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

/** A radio group for choices that need a line of explanation. */
export function OptionCards<Value>({ label, options, value, onChange }: SingleChoiceProps<Value>) {
  const colors = useColors();
  return (
    <Stack role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const paint = {
          backgroundColor: isSelected ? colors.accentTint : colors.surface,
          borderColor: isSelected ? colors.accent : colors.border,
        };
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, paint]}
          >
            {option.icon && <Icon icon={option.icon} color="accent" size={24} />}
            <Stack gap="xxs" fill>
              <Text variant="bodyStrong">{option.label}</Text>
              {option.description !== undefined && (
                <SecondaryText>{option.description}</SecondaryText>
              )}
            </Stack>
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'outline'}
            />
          </Touchable>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
});
