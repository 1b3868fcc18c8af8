import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** A link at the end of the title row. */
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack gap={action ? 'xs' : 'md'}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ action: { justifyContent: 'center' } });
