import Droplet from 'lucide-react-native/icons/droplet';
import DropletOff from 'lucide-react-native/icons/droplet-off';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Flow } from '../../../core/cycles/flow';
import { FLOW_LABELS } from '../../../core/format/labels';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/use-colors';

const DROP_SIZE = 14;

/** Five options of this width fit a 320 pt screen at the default text size. */
const MIN_WIDTH = 52;

const FILLED_DROP_COUNTS: Record<Flow, number> = {
  none: 0,
  spotting: 0,
  light: 1,
  medium: 2,
  heavy: 3,
};

interface FlowOptionProps {
  flow: Flow;
  isSelected: boolean;
  onPress: () => void;
}

export function FlowOption({ flow, isSelected, onPress }: FlowOptionProps) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const paint = isSelected
    ? { backgroundColor: colors.period, borderColor: colors.period }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const drop = { size: DROP_SIZE, color: isSelected ? colors.onPeriod : colors.period };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, paint, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <Row aria-hidden gap="none">
        {flow === 'none' && <DropletOff {...drop} />}
        {flow === 'spotting' && <Droplet {...drop} />}
        {Array.from({ length: FILLED_DROP_COUNTS[flow] }, (_, index) => (
          <Droplet key={index} {...drop} fill={drop.color} />
        ))}
      </Row>
      <Text variant="caption" color={isSelected ? 'onPeriod' : 'text'}>
        {FLOW_LABELS[flow]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
});
