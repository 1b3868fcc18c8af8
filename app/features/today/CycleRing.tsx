import { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import type { Phase } from '../../../core/calendar/timeline';
import { isInRange, listDays, type Day, type DayRange } from '../../../core/time/day';
import { createArcPath, getRingPoint } from '../../ui/ring-geometry';
import { RING_SIZE } from '../../ui/RingFrame';
import { FONTS, TYPE, type ColorName } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';

const MARKER_RADIUS = 15;
const MARKER_MARGIN = 3;
const RADIUS = RING_SIZE / 2 - MARKER_RADIUS - MARKER_MARGIN;
const TRACK_WIDTH = 20;
const OUTLINE_WIDTH = 1.5;
/** The opening at the top, between the last day and the first. */
const GAP_TURN = 0.05;

/** In painting order: peak lies within the fertile window, and a period may overlap its start. */
export const PHASE_PAINTS: {
  kind: Phase['kind'];
  label: string;
  color: ColorName;
  predictedFill: ColorName;
}[] = [
  { kind: 'fertile', label: 'Window', color: 'fertile', predictedFill: 'accentTint' },
  { kind: 'peak', label: 'Peak days', color: 'accent', predictedFill: 'fertile' },
  { kind: 'period', label: 'Period', color: 'period', predictedFill: 'periodTint' },
];

interface CycleRingProps {
  cycle: DayRange;
  phases: Phase[];
  today: Day;
}

/** The cycle clockwise from the top, as SVG elements for a RingFrame. */
export function CycleRing({ cycle, phases, today }: CycleRingProps) {
  const colors = useColors();
  const getTurn = (day: Day) =>
    GAP_TURN / 2 + ((1 - GAP_TURN) * (day - cycle.first)) / (cycle.last - cycle.first);

  const renderArc = ({ first, last }: DayRange, color: ColorName, width = TRACK_WIDTH) => (
    <Path
      d={createArcPath(RADIUS, getTurn(first), getTurn(Math.min(last, cycle.last)))}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeLinecap="round"
    />
  );

  const plainDays = listDays(cycle).filter((day) => !phases.some((phase) => isInRange(day, phase)));
  const marker = getRingPoint(RADIUS, getTurn(today));

  return (
    <>
      {renderArc(cycle, 'surfaceMuted')}
      {plainDays.map((day) => {
        const { x, y } = getRingPoint(RADIUS, getTurn(day));
        return (
          <Circle
            key={day}
            cx={x}
            cy={y}
            r={1.5}
            fill={colors.outline}
            opacity={day < today ? 0.9 : 0.4}
          />
        );
      })}
      {PHASE_PAINTS.flatMap(({ kind, color, predictedFill }) =>
        phases
          .filter((phase) => phase.kind === kind)
          .map((phase) => (
            <G key={`${kind}/${phase.first}`}>
              {renderArc(phase, color)}
              {phase.isPredicted &&
                renderArc(phase, predictedFill, TRACK_WIDTH - 2 * OUTLINE_WIDTH)}
            </G>
          )),
      )}
      <Circle
        cx={marker.x}
        cy={marker.y}
        r={MARKER_RADIUS + MARKER_MARGIN}
        fill={colors.background}
      />
      <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={colors.text} />
      <SvgText
        x={marker.x}
        y={marker.y + TYPE.label.fontSize * 0.35}
        textAnchor="middle"
        fontFamily={FONTS.semiBold}
        fontSize={TYPE.label.fontSize}
        fill={colors.background}
      >
        {today - cycle.first + 1}
      </SvgText>
    </>
  );
}
