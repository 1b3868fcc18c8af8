import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { PairedDevice } from '../../../core/bracelet/paired-device';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { getRingPoint } from '../../ui/ring-geometry';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/use-colors';

const SIZE = 84;
const BEAD_COUNT = 20;
const BEAD_RADIUS = 4;
const RING_RADIUS = SIZE / 2 - BEAD_RADIUS - 1;

const BEADS = Array.from({ length: BEAD_COUNT }, (_, index) => {
  const { x, y } = getRingPoint(RING_RADIUS, index / BEAD_COUNT);
  return { percent: (100 * index) / BEAD_COUNT, cx: SIZE / 2 + x, cy: SIZE / 2 + y };
});

export function BatteryCard({ device }: { device: PairedDevice }) {
  const colors = useColors();
  const { batteryPct, isBatteryLow } = device;
  const chargeColor = isBatteryLow ? colors.warning : colors.accent;
  return (
    <Card>
      <Row gap="xl">
        <View aria-hidden>
          <Svg width={SIZE} height={SIZE}>
            {BEADS.map(({ percent, ...position }) => (
              <Circle
                key={percent}
                {...position}
                r={BEAD_RADIUS}
                fill={percent < batteryPct ? chargeColor : colors.border}
              />
            ))}
          </Svg>
        </View>
        <Stack accessible gap="xxs" fill>
          <Text variant="figure">{`${batteryPct}% battery`}</Text>
          <Text variant="small" color={isBatteryLow ? 'warning' : 'textMuted'}>
            {isBatteryLow ? 'Low. Charge it before bed.' : 'When it last connected'}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
