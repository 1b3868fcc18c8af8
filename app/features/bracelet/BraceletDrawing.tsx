import Svg, { Circle, Ellipse } from 'react-native-svg';
import { Stack } from '../../ui/layout';
import { useColors } from '../../ui/use-colors';

const SENSOR = { cx: 0, cy: 22 };
const SIGNAL_RADII = [44, 60, 76];

export function BraceletDrawing() {
  const colors = useColors();
  return (
    <Stack aria-hidden align="center">
      <Svg width={240} height={192} viewBox="-100 -58 200 160">
        {SIGNAL_RADII.map((radius) => (
          <Circle key={radius} {...SENSOR} r={radius} fill={colors.fertile} fillOpacity={0.14} />
        ))}
        <Ellipse cy={-8} rx={78} ry={30} fill="none" stroke={colors.accent} strokeWidth={15} />
        <Circle {...SENSOR} r={26} fill={colors.surface} stroke={colors.accent} strokeWidth={3} />
        <Circle {...SENSOR} r={17} fill={colors.accentTint} />
        <Circle {...SENSOR} r={4} fill={colors.accent} />
      </Svg>
    </Stack>
  );
}
