import { Circle } from 'react-native-svg';
import type { SyncProgress } from '../../state/bracelet/bracelet-slice';
import { Stack } from '../../ui/layout';
import { getRingPoint } from '../../ui/ring-geometry';
import { RingFrame } from '../../ui/RingFrame';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/use-colors';

const RADIUS = 120;
const BEAD_COUNT = 36;
const BEAD_TURNS = Array.from({ length: BEAD_COUNT }, (_, index) => index / BEAD_COUNT);

function describeProgress({ stage, savedCount, totalCount }: SyncProgress) {
  switch (stage) {
    case 'connecting':
      return { label: 'Connecting', completedTurn: 0.05 };
    case 'listing':
      return { label: 'Looking for new nights', completedTurn: 0.2 };
    case 'transferring':
      return {
        label: `Night ${Math.min(savedCount + 1, totalCount)} of ${totalCount}`,
        completedTurn: 0.3 + (0.6 * savedCount) / totalCount,
      };
    case 'processing':
      return { label: 'Working out your day', completedTurn: 1 };
  }
}

export function SyncProgressRing({ progress }: { progress: SyncProgress }) {
  const colors = useColors();
  const { label, completedTurn } = describeProgress(progress);
  const beads = BEAD_TURNS.map((turn) => {
    const { x, y } = getRingPoint(RADIUS, turn);
    return (
      <Circle
        key={turn}
        cx={x}
        cy={y}
        r={6}
        fill={turn <= completedTurn ? colors.accent : colors.border}
      />
    );
  });
  return (
    <Stack fill gap="xl" justify="center">
      <RingFrame drawing={beads}>
        <Text role="heading" variant="title">
          Syncing
        </Text>
        <Text aria-live="polite" color="textMuted">
          {label}
        </Text>
      </RingFrame>
      <Text color="textMuted" align="center">
        Keep your bracelet close.
      </Text>
    </Stack>
  );
}
