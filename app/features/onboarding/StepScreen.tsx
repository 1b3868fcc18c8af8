import { StyleSheet, View } from 'react-native';
import { DetailScreen } from '../../ui/DetailScreen';
import { Row } from '../../ui/layout';
import type { ScreenProps } from '../../ui/Screen';
import { RADIUS, SPACE } from '../../ui/theme';
import { useColors } from '../../ui/use-colors';

const STEP_NUMBERS = [1, 2, 3, 4];

export function StepScreen({ stepNumber, ...props }: ScreenProps & { stepNumber: number }) {
  const colors = useColors();
  const progress = (
    <Row accessible role="img" aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`} gap="xs">
      {STEP_NUMBERS.map((number) => (
        <View
          key={number}
          style={[
            styles.segment,
            { backgroundColor: number <= stepNumber ? colors.accent : colors.border },
          ]}
        />
      ))}
    </Row>
  );
  return <DetailScreen backBarAccessory={progress} {...props} />;
}

const styles = StyleSheet.create({
  segment: { width: SPACE.xl, height: SPACE.xs, borderRadius: RADIUS.pill },
});
