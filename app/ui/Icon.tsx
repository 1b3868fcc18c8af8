import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorName } from './theme';
import { useColors } from './use-colors';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`: Metro would bundle the whole root module. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text beside it, or the label of its button, carries the meaning. */
export function Icon({ icon: Glyph, color = 'textMuted', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  );
}
