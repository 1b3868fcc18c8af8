import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { listRoundTicks } from '../../../core/charts/axes';
import type { XRange } from '../../../core/charts/chart-data';
import { clampValue } from '../../../core/math/clamp';
import { isInRange } from '../../../core/time/day';
import { FONTS, SPACE } from '../theme';
import { useColors } from '../use-colors';
import type { ChartView } from './chart-view';
import { BandRect, DropMark, OvulationMark } from './marks';

/** The least distance between two ticks, in multiples of the font size. */
const TICK_SPACING = 2.6;

interface ChartBackdropProps {
  view: ChartView;
  viewport: XRange;
  selectedX: number | null;
  plot: LayoutRectangle;
  fontSize: number;
}

/** Draws what chart-kit has no props for: vertical bands, ovulation markers and round x ticks. */
export function ChartBackdrop({
  view: { chart, xAxis },
  viewport,
  selectedX,
  plot,
  fontSize,
}: ChartBackdropProps) {
  const colors = useColors();
  const { listTicks = listRoundTicks } = xAxis;
  const bottom = plot.y + plot.height;
  const markY = plot.y - SPACE.sm;
  const labelProps = {
    y: bottom + SPACE.sm + fontSize,
    fontSize,
    fontFamily: FONTS.regular,
    fill: colors.textMuted,
  };

  function scaleX(x: number): number {
    const fraction = (x - viewport.first) / (viewport.last - viewport.first);
    return plot.x + plot.width * clampValue(fraction, 0, 1);
  }

  const bands = chart.bands.filter(
    ({ first, last }) => last >= viewport.first && first <= viewport.last,
  );
  const ovulations = chart.ovulations.filter(({ x }) => isInRange(x, viewport));
  const ticks = listTicks(
    viewport,
    Math.max(2, Math.floor(plot.width / (fontSize * TICK_SPACING))),
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {bands.map((band) => {
          const left = scaleX(band.first - 0.5);
          const width = scaleX(band.last + 0.5) - left;
          return (
            <G key={`${band.kind}/${band.first}`}>
              <BandRect band={band} x={left} y={plot.y} width={width} height={plot.height} />
              {band.kind === 'period' && <DropMark x={left + width / 2} y={markY} />}
            </G>
          );
        })}
        {ovulations.map(({ x, isConfirmed }) => (
          <G key={x}>
            {ovulations.length === 1 && (
              <Line x1={scaleX(x)} x2={scaleX(x)} y1={markY} y2={bottom} stroke={colors.fertile} />
            )}
            <OvulationMark x={scaleX(x)} y={markY} isConfirmed={isConfirmed} />
          </G>
        ))}
        {selectedX !== null && isInRange(selectedX, viewport) && (
          <Line
            x1={scaleX(selectedX)}
            x2={scaleX(selectedX)}
            y1={plot.y}
            y2={bottom}
            stroke={colors.text}
          />
        )}
        <SvgText {...labelProps} x={SPACE.lg}>
          {xAxis.title}
        </SvgText>
        {ticks.map((x) => (
          <SvgText key={x} {...labelProps} x={scaleX(x)} textAnchor="middle">
            {xAxis.formatTick(x)}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
