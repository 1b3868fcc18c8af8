import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getCycleDay } from '../../../core/cycles/cycle-spans';
import { listDayPhases, type DayPhase } from '../../../core/report/cycle-bar';
import type { CycleSummary } from '../../../core/report/cycle-summary';
import { DropMark, OvulationMark } from '../../ui/chart/marks';
import type { ColorName } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';
import { useLayoutWidth } from '../../ui/use-layout-width';

const HEIGHT = 36;
const MARK_RADIUS = 6;
const BEAD_CENTER_Y = 25;
/** The share of a day's width that its bead fills. */
const BEAD_WIDTH_RATIO = 0.7;

/** Each kind has its own height, so that colour is not needed to tell them apart. */
export const BEAD_STYLES: Record<DayPhase, { color: ColorName; height: number; opacity?: number }> =
  {
    period: { color: 'period', height: 16 },
    fertile: { color: 'fertile', height: 14 },
    peak: { color: 'accent', height: 21 },
    other: { color: 'outline', height: 7, opacity: 0.5 },
  };

/** A rounded rectangle as path data, so that the beads of one kind share one native view. */
function createBeadPath(left: number, width: number, height: number): string {
  const radius = Math.min(width, height) / 2;
  const right = left + width;
  const top = BEAD_CENTER_Y - height / 2;
  const bottom = top + height;
  const arcTo = `A${radius} ${radius} 0 0 1`;
  return [
    `M${right - radius} ${top} ${arcTo} ${right} ${top + radius}`,
    `V${bottom - radius} ${arcTo} ${right - radius} ${bottom}`,
    `H${left + radius} ${arcTo} ${left} ${bottom - radius}`,
    `V${top + radius} ${arcTo} ${left + radius} ${top} Z`,
  ].join(' ');
}

interface CycleBarProps {
  cycle: CycleSummary;
  /** The number of days that fill the width. A longer cycle is compressed to fit. */
  scaleDayCount: number;
}

/** One bead a day. Decorative: the text beside it gives the same dates. */
export function CycleBar({ cycle, scaleDayCount }: CycleBarProps) {
  const colors = useColors();
  const { width, layoutProps } = useLayoutWidth();
  const dayPhases = listDayPhases(cycle);
  const dayWidth = width / Math.max(scaleDayCount, dayPhases.length);
  const beadWidth = dayWidth * BEAD_WIDTH_RATIO;
  const getMarkX = (cycleDay: number) =>
    Math.max((cycleDay - 1) * dayWidth + beadWidth / 2, MARK_RADIUS);

  return (
    <View {...layoutProps} aria-hidden style={styles.bar}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {Object.entries(BEAD_STYLES).map(([kind, { color, height, opacity }]) => {
            const beadPaths = dayPhases.flatMap((phase, index) =>
              phase === kind ? createBeadPath(index * dayWidth, beadWidth, height) : [],
            );
            if (beadPaths.length === 0) return null;
            return (
              <Path key={kind} d={beadPaths.join(' ')} fill={colors[color]} fillOpacity={opacity} />
            );
          })}
          <DropMark x={getMarkX((1 + getCycleDay(cycle, cycle.periodEnd)) / 2)} y={MARK_RADIUS} />
          {cycle.ovulation && (
            <OvulationMark
              x={getMarkX(getCycleDay(cycle, cycle.ovulation.day))}
              y={MARK_RADIUS}
              isConfirmed={cycle.ovulation.isConfirmed}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: HEIGHT } });
