import { useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/**
 * Tracks the width of the View that receives `layoutProps`. It is 0 in the first render and is
 * measured before that render is painted, whereas onLayout alone would paint an empty frame first.
 */
export function useLayoutWidth() {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => {
    // A hidden view measures 0, which must not replace a width that onLayout has reported.
    const measuredWidth = ref.current?.getBoundingClientRect().width;
    if (measuredWidth) setWidth(measuredWidth);
  }, []);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width);
  return { width, layoutProps: { ref, onLayout } };
}
