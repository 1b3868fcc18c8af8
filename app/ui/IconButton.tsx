import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { MIN_TOUCH_SIZE, RADIUS } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isFilled?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFilled,
  isDisabled,
  isRepeatable,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, isFilled && { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon icon={icon} color="text" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
