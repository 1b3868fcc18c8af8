import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { SPACE, TYPE } from './theme';

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export interface LegendEntry {
  label: string;
  swatch: ReactNode;
  value?: string;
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
  swatch: { width: SPACE.lg, alignItems: 'center', justifyContent: 'center' },
});
