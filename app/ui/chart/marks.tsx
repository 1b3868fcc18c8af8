import { Path, Rect } from 'react-native-svg';
import type { ChartBand } from '../../../core/charts/chart-data';
import type { Point } from '../ring-geometry';
import { useColors } from '../use-colors';
import { BAND_COLORS } from './chart-styles';

interface BandRectProps extends Point {
  band: ChartBand;
  width: number;
  height: number;
}

export function BandRect({ band, ...rectangle }: BandRectProps) {
  const colors = useColors();
  const { fill, edge } = BAND_COLORS[band.kind];
  return band.isPredicted ? (
    <Rect
      {...rectangle}
      rx={4}
      fill="none"
      stroke={colors[edge]}
      strokeOpacity={0.7}
      strokeDasharray={[3, 3]}
    />
  ) : (
    <Rect {...rectangle} rx={4} fill={colors[fill]} />
  );
}

export function DropMark({ x, y }: Point) {
  const colors = useColors();
  return <Path d={`M${x} ${y - 5} l3 4.5 a3.5 3.5 0 1 1 -6 0 Z`} fill={colors.period} />;
}

export function OvulationMark({ x, y, isConfirmed }: Point & { isConfirmed: boolean }) {
  const colors = useColors();
  return (
    <Path
      d={`M${x} ${y - 4.5} l4.5 4.5 l-4.5 4.5 l-4.5 -4.5 Z`}
      fill={isConfirmed ? colors.accent : colors.surface}
      stroke={colors.accent}
      strokeWidth={1.5}
      strokeLinejoin="round"
    />
  );
}
