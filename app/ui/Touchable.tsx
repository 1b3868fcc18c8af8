import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum touch target with pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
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
