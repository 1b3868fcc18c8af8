import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE, type ColorName } from './theme';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

const VARIANTS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'accentTint', content: 'accent' },
  plain: { fill: null, content: 'accent' },
  danger: { fill: 'periodTint', content: 'danger' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, so that a double tap submits once. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading,
  isDisabled,
}: ButtonProps) {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon icon={icon} color={content} size={18} />}
      <Text variant={size === 'small' ? 'label' : 'bodyStrong'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACE.xl },
  small: { paddingHorizontal: SPACE.lg },
});
