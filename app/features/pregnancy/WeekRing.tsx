import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../ui/use-colors';

const SIZE = 272;

const CENTER = SIZE / 2;
const HALO_RADIUS = 11;
const RING_RADIUS = CENTER - HALO_RADIUS - 2;
const INNER_RADIUS = RING_RADIUS - 17;
const BEAD_RADIUS = 5;
const BEAD_COUNT = 40;
const LAST_WEEKS_OF_TRIMESTERS = [14, 28, 40];
const WEEKS_PER_DISC = 5;

/** One bead a week, clockwise from the top, with a gap after each trimester. */
const BEADS = Array.from({ length: BEAD_COUNT }, (_, index) => {
  const week = index + 1;
  const gapCount = LAST_WEEKS_OF_TRIMESTERS.filter((lastWeek) => lastWeek < week).length;
  const angle = (2 * Math.PI * (week + gapCount)) / (BEAD_COUNT + LAST_WEEKS_OF_TRIMESTERS.length);
  return {
    week,
    cx: CENTER + RING_RADIUS * Math.sin(angle),
    cy: CENTER - RING_RADIUS * Math.cos(angle),
  };
});

/** Nested discs whose area grows with the weeks, until the largest fills the ring. */
function listDiscRadii(week: number): number[] {
  return Array.from(
    { length: Math.ceil(week / WEEKS_PER_DISC) },
    (_, index) => INNER_RADIUS * Math.sqrt((week - index * WEEKS_PER_DISC) / BEAD_COUNT),
  );
}

export function WeekRing({ week }: { week: number }) {
  const colors = useColors();
  const currentBead = BEADS[week - 1];
  return (
    <Svg width={SIZE} height={SIZE}>
      {listDiscRadii(Math.min(week, BEAD_COUNT)).map((radius) => (
        <Circle
          key={radius}
          cx={CENTER}
          cy={CENTER + INNER_RADIUS - radius}
          r={radius}
          fill={colors.fertile}
          fillOpacity={0.09}
        />
      ))}
      {BEADS.map((bead) => (
        <Circle
          key={bead.week}
          cx={bead.cx}
          cy={bead.cy}
          r={bead.week > week ? BEAD_RADIUS - 1 : BEAD_RADIUS}
          fill={bead.week > week ? 'none' : colors.accent}
          stroke={bead.week > week ? colors.outline : colors.accent}
        />
      ))}
      {currentBead && (
        <Circle
          cx={currentBead.cx}
          cy={currentBead.cy}
          r={HALO_RADIUS - 1}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
}
