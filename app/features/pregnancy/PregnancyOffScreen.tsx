import { DetailScreen } from '../../ui/DetailScreen';
import { Text } from '../../ui/Text';

/** Replaces an open pregnancy screen when the pregnancy ends, as it can on another phone. */
export function PregnancyOffScreen() {
  return (
    <DetailScreen title="Pregnancy mode is off">
      <Text color="textMuted">Your nights and notes are kept.</Text>
    </DetailScreen>
  );
}
