import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { SecondaryText, Text } from './Text';
import { SPACE } from './theme';
import type { PagerPosition } from './WindowedPager';

interface PagerHeaderProps extends PagerPosition {
  title: string;
  subtitle?: string;
  /** What one page is, such as "month". It completes the labels of the two buttons. */
  pageNoun: string;
  action?: ReactNode;
}

/** Names the current page, with buttons that do what a swipe does. */
export function PagerHeader({
  title,
  subtitle,
  pageNoun,
  pageCount,
  pageIndex,
  onPageChange,
  action,
}: PagerHeaderProps) {
  return (
    <Row gap="none" style={styles.row}>
      <Stack gap="none" fill>
        <Text role="heading" aria-live="polite" variant="heading">
          {title}
        </Text>
        {subtitle !== undefined && <SecondaryText>{subtitle}</SecondaryText>}
      </Stack>
      {action}
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${pageNoun}`}
        isRepeatable
        isDisabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={`Next ${pageNoun}`}
        isRepeatable
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onPageChange(pageIndex + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -SPACE.sm } });
