import { useEffect, useRef, type ComponentType } from 'react';
import type { PagerViewProps, PagerViewRef } from 'react-native-pager-view';
import type { PagerProps } from '../../app/ports/native-views';

/** Makes react-native-pager-view, which keeps its own index, a controlled component. */
export function createPager(PagerView: ComponentType<PagerViewProps>): ComponentType<PagerProps> {
  return function Pager({ pageIndex, onPageChange, isScrollEnabled, style, children }) {
    const pagerView = useRef<PagerViewRef>(null);
    const targetIndex = useRef(pageIndex);
    const isAnimating = useRef(false);

    useEffect(() => {
      const distance = Math.abs(pageIndex - targetIndex.current);
      if (distance === 0) return;
      targetIndex.current = pageIndex;
      isAnimating.current = distance === 1;
      if (isAnimating.current) pagerView.current?.setPage(pageIndex);
      else pagerView.current?.setPageWithoutAnimation(pageIndex);
    }, [pageIndex]);

    function handlePageSelected(selectedIndex: number): void {
      if (selectedIndex === targetIndex.current) {
        isAnimating.current = false;
        return;
      }
      // After two quick presses of a button, the first one's event would undo the second.
      if (isAnimating.current) return;
      targetIndex.current = selectedIndex;
      onPageChange(selectedIndex);
    }

    return (
      <PagerView
        ref={pagerView}
        // Read again whenever the native view is recreated, as it is after being hidden.
        initialPage={pageIndex}
        scrollEnabled={isScrollEnabled}
        onPageSelected={({ nativeEvent }) => handlePageSelected(nativeEvent.position)}
        onPageScrollStateChanged={({ nativeEvent }) => {
          if (nativeEvent.pageScrollState === 'dragging') isAnimating.current = false;
        }}
        style={style}
      >
        {children}
      </PagerView>
    );
  };
}
