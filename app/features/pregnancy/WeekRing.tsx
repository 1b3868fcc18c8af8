import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { getRingPoint } from '../../ui/ring-geometry';
import { RING_SIZE, RingFrame } from '../../ui/RingFrame';
import { useColors } from '../../ui/use-colors';
import { TERM_WEEK_COUNT, TRIMESTER_WEEKS } from './trimester-weeks';

const BEAD_RADIUS = 5;
const HALO_RADIUS = 10;
const RING_RADIUS = RING_SIZE / 2 - HALO_RADIUS - 2;
const INNER_RADIUS = RING_RADIUS - 17;
const SLOT_COUNT = TERM_WEEK_COUNT + TRIMESTER_WEEKS.length;
const WEEKS_PER_DISC = 5;

/** One bead a week, with an empty slot after each trimester. */
const BEADS = TRIMESTER_WEEKS.flatMap((weeks, trimesterIndex) =>
  weeks.map((week) => ({
    week,
    ...getRingPoint(RING_RADIUS, (week + trimesterIndex) / SLOT_COUNT),
  })),
);

/** Nested discs whose area grows with the weeks, until the largest fills the ring. */
function listDiscRadii(week: number): number[] {
  return Array.from(
    { length: Math.ceil(week / WEEKS_PER_DISC) },
    (_, index) => INNER_RADIUS * Math.sqrt((week - index * WEEKS_PER_DISC) / TERM_WEEK_COUNT),
  );
}

export function WeekRing({ week, children }: { week: number; children: ReactNode }) {
  const colors = useColors();
  const currentBead = BEADS[week - 1];
  const reachedPaint = { r: BEAD_RADIUS, fill: colors.accent };
  const futurePaint = { r: BEAD_RADIUS - 1.5, fill: 'none', stroke: colors.outline };

  const drawing = (
    <>
      {listDiscRadii(Math.min(week, TERM_WEEK_COUNT)).map((radius) => (
        <Circle
          key={radius}
          cy={INNER_RADIUS - radius}
          r={radius}
          fill={colors.fertile}
          fillOpacity={0.09}
        />
      ))}
      {BEADS.map((bead) => (
        <Circle
          key={bead.week}
          cx={bead.x}
          cy={bead.y}
          {...(bead.week > week ? futurePaint : reachedPaint)}
        />
      ))}
      {currentBead && (
        <Circle
          cx={currentBead.x}
          cy={currentBead.y}
          r={HALO_RADIUS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      )}
    </>
  );
  return <RingFrame drawing={drawing}>{children}</RingFrame>;
}
