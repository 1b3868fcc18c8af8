import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePorts } from '../ports/ports-context';

const BLOCK_SIZE = 12;

export interface PagerPosition {
  pageCount: number;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

interface WindowedPagerProps extends PagerPosition {
  /** A native pager does not take its height from its pages. */
  height: number;
  isScrollEnabled?: boolean;
  renderPage: (pageIndex: number) => ReactNode;
}

/**
 * A pager whose cost does not depend on `pageCount`. It mounts one block of pages at a time, counted
 * from the last page, and renders content only for the current page and its two neighbours.
 */
export function WindowedPager({
  pageCount,
  pageIndex,
  onPageChange,
  height,
  isScrollEnabled = true,
  renderPage,
}: WindowedPagerProps) {
  const { Pager } = usePorts().nativeViews;
  // The neighbours are off screen, so they render after the current page is painted.
  const paintedIndex = useDeferredValue<number | null>(pageIndex, null);
  const hasContent = (index: number) =>
    index === pageIndex || (paintedIndex !== null && Math.abs(index - paintedIndex) <= 1);

  const lastIndex = pageCount - 1;
  const blockEnd = pageIndex + ((lastIndex - pageIndex) % BLOCK_SIZE);
  // One page of each adjacent block is included, so that a swipe can cross into it.
  const firstMounted = Math.max(0, blockEnd - BLOCK_SIZE);
  const lastMounted = Math.min(lastIndex, blockEnd + 1);
  const mountedIndexes = Array.from(
    { length: lastMounted - firstMounted + 1 },
    (_, offset) => firstMounted + offset,
  );

  return (
    <Pager
      key={`${firstMounted}/${lastMounted}`}
      pageIndex={pageIndex - firstMounted}
      onPageChange={(offset) => onPageChange(firstMounted + offset)}
      isScrollEnabled={isScrollEnabled}
      style={{ height }}
    >
      {mountedIndexes.map((index) => (
        <View key={index} collapsable={false} aria-hidden={index !== pageIndex}>
          {hasContent(index) && renderPage(index)}
        </View>
      ))}
    </Pager>
  );
}
