import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack gap={action ? 'xs' : 'md'}>
      <Row justify="space-between" wrap>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
