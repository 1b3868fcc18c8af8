import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';
import { PHASE_PAINTS } from './CycleRing';

/** Hidden from screen readers, like the ring that it explains. */
export function RingLegend() {
  const colors = useColors();
  return (
    <Row aria-hidden justify="center" wrap style={styles.legend}>
      {PHASE_PAINTS.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
      <Row gap="xs">
        <View style={[styles.swatch, { borderWidth: 1, borderColor: colors.outline }]} />
        <Text variant="caption" color="textMuted">
          Expected
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0, columnGap: 10 },
  swatch: { width: SPACE.md, height: SPACE.sm, borderRadius: RADIUS.pill },
});
