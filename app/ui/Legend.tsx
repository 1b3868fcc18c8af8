import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { Row } from './layout';
import { Text } from './Text';
import { TYPE } from './theme';

export const SWATCH_SIZE = 16;
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export interface LegendEntry {
  label: string;
  swatch: ReactNode;
  value?: string;
}

/** `children` are SVG elements. */
export function Swatch({ children }: { children: ReactNode }) {
  return (
    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
      {children}
    </Svg>
  );
}

export function Legend({ entries }: { entries: LegendEntry[] }) {
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '48%';
  return (
    <Row role="list" aria-label="Legend" align="flex-start" wrap>
      {entries.map(({ label, swatch, value }) => (
        <Row key={label} role="listitem" accessible align="flex-start" style={{ width }}>
          <View
            aria-hidden
            style={[styles.swatch, { height: TYPE.caption.lineHeight * fontScale }]}
          >
            {swatch}
          </View>
          <Text variant="caption" color="textMuted">
            {label}
            {value !== undefined && <Text variant="caption">{` ${value}`}</Text>}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: SWATCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
