import { DetailScreen } from '../../ui/DetailScreen';
import { Text } from '../../ui/Text';

/** Replaces an open pregnancy screen when another phone ends the pregnancy. */
export function PregnancyOffScreen() {
  return (
    <DetailScreen title="Pregnancy mode is off">
      <Text color="textMuted">It was turned off on another phone.</Text>
    </DetailScreen>
  );
}
