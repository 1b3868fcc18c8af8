import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, type SpaceName } from './theme';

interface LayoutProps extends ViewProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...props }: LayoutProps) {
  const layout = {
    rowGap: SPACE[gap],
    columnGap: SPACE[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fill && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap="sm" align="center" {...props} style={[layout, style]} />;
}
