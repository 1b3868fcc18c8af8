import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK_SHAPES } from './brand-mark-shapes';
import { useColors } from './use-colors';

export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {BRAND_MARK_SHAPES.map(({ path, color, strokeWidth }) => (
          <Path
            key={path}
            d={path}
            fill={strokeWidth ? 'none' : colors[color]}
            stroke={strokeWidth ? colors[color] : 'none'}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
