import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Stack } from './layout';
import { useIsLargeText } from './use-is-large-text';

export const RING_SIZE = 280;

const VIEW_BOX = `${-RING_SIZE / 2} ${-RING_SIZE / 2} ${RING_SIZE} ${RING_SIZE}`;

interface RingFrameProps {
  /** SVG elements around the origin. */
  drawing: ReactNode;
  children: ReactNode;
}

/** A ring with text in its centre. Large text moves above the ring. */
export function RingFrame({ drawing, children }: RingFrameProps) {
  const isLargeText = useIsLargeText();
  return (
    <Stack align="center" style={isLargeText && styles.reversed}>
      <View aria-hidden>
        <Svg width={RING_SIZE} height={RING_SIZE} viewBox={VIEW_BOX}>
          {drawing}
        </Svg>
      </View>
      <Stack
        accessible
        gap="xxs"
        align="center"
        justify="center"
        style={!isLargeText && StyleSheet.absoluteFill}
      >
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ reversed: { flexDirection: 'column-reverse' } });
