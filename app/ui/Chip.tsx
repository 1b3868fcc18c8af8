import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps) {
  const colors = useColors();
  const paint = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={[styles.chip, paint]}>
      {isSelected && role === 'checkbox' && <Icon icon={Check} color="onAccent" size={16} />}
      <Text variant="label" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
