import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { TERM_WEEK_COUNT } from '../../../core/pregnancy/pregnancy-progress';
import { getRingPoint } from '../../ui/ring-geometry';
import { RING_SIZE, RingFrame } from '../../ui/RingFrame';
import { useColors } from '../../ui/use-colors';

const MIN_BEAD_RADIUS = 3;
const MAX_BEAD_RADIUS = 8;
const HALO_GAP = 3;
const RING_RADIUS = RING_SIZE / 2 - MAX_BEAD_RADIUS - HALO_GAP - 1;
const DISC_RADII = [102, 92];

/** One bead a week, each a little larger than the one before. */
const BEADS = Array.from({ length: TERM_WEEK_COUNT }, (_, index) => {
  const turn = (index + 0.5) / TERM_WEEK_COUNT;
  const { x, y } = getRingPoint(RING_RADIUS, turn);
  return { cx: x, cy: y, r: MIN_BEAD_RADIUS + (MAX_BEAD_RADIUS - MIN_BEAD_RADIUS) * turn };
});

export function WeekRing({ week, children }: { week: number; children: ReactNode }) {
  const colors = useColors();
  const currentBead = BEADS[week - 1];
  const drawing = (
    <>
      {DISC_RADII.map((radius) => (
        <Circle key={radius} r={radius} fill={colors.accentTint} fillOpacity={0.55} />
      ))}
      {BEADS.map((bead, index) => (
        <Circle
          key={index}
          {...bead}
          fill={index < week ? colors.accent : colors.surface}
          stroke={index < week ? 'none' : colors.fertile}
        />
      ))}
      {currentBead && (
        <Circle
          {...currentBead}
          r={currentBead.r + HALO_GAP}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      )}
    </>
  );
  return <RingFrame drawing={drawing}>{children}</RingFrame>;
}
