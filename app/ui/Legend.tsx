import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

export interface LegendEntry {
  label: string;
  swatch: ReactNode;
  value?: string;
}

export function Legend({ entries }: { entries: LegendEntry[] }) {
  return (
    <Row role="list" aria-label="Legend" wrap style={styles.legend}>
      {entries.map(({ label, swatch, value }) => (
        <Row key={label} role="listitem" accessible style={styles.entry}>
          <View aria-hidden>{swatch}</View>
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
  legend: { columnGap: SPACE.lg },
  entry: { maxWidth: '100%' },
});
