import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAcceptPress } from './DoubleTapGuard';
import { MIN_TOUCH_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** For a button that is pressed in quick succession, such as a stepper's. */
  isRepeatable?: boolean;
}

/** The base of every control: a minimum touch target with pressed and disabled states. */
export function Touchable({
  role = 'button',
  isRepeatable,
  onPress,
  style,
  ...props
}: TouchableProps) {
  const acceptPress = useAcceptPress();

  function handlePress() {
    if (role !== 'button' || isRepeatable || acceptPress()) onPress?.();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      {...props}
      style={({ pressed }) => [
        { minHeight: MIN_TOUCH_SIZE },
        style,
        pressed && { opacity: 0.6 },
        props.disabled && { opacity: 0.4 },
      ]}
    />
  );
}
