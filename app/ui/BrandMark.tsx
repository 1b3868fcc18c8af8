import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { getRingPoint } from './ring-geometry';
import { useColors } from './use-colors';

const BEAD_COUNT = 28;
const RING_RADIUS = 45;

/** The beads swell towards the top of the ring. */
const BEADS = Array.from({ length: BEAD_COUNT }, (_, index) => {
  const turn = index / BEAD_COUNT;
  return { ...getRingPoint(RING_RADIUS, turn), radius: 2.6 + 1.3 * Math.cos(2 * Math.PI * turn) };
});

/** A sunrise inside a bracelet of one bead a day. */
export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={35} fill={colors.accentTint} />
        <Path d="M -17 5 A 17 17 0 0 1 17 5 Z" fill={colors.period} />
        <Path
          d="M -25 5 H 25 M -15 12 H 15 M -6 19 H 6"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {BEADS.map(({ x, y, radius }, index) => (
          <Circle key={index} cx={x} cy={y} r={radius} fill={colors.accent} />
        ))}
      </Svg>
    </View>
  );
}
