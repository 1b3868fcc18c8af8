import { useRef, useState, type PointerEvent } from 'react';
import { View } from 'react-native';
import type { PagerProps } from '../../../app/ports/native-views';
import './pager.css';

const DRAG_THRESHOLD_PX = 10;
const PAGE_CHANGE_THRESHOLD_PX = 50;

/** Like the native pager, it tracks a swipe outside the responder system and moves one page. */
export function Pager({ pageIndex, onPageChange, isScrollEnabled, style, children }: PagerProps) {
  const dragStartX = useRef<number | null>(null);
  const [dragOffset, setDragOffset] = useState(0);

  function cancelDrag() {
    dragStartX.current = null;
    setDragOffset(0);
  }

  function startDrag(event: PointerEvent) {
    // A second pointer starts a pinch, which belongs to the page.
    if (event.isPrimary && isScrollEnabled) dragStartX.current = event.clientX;
    else cancelDrag();
  }

  function updateDrag(event: PointerEvent) {
    if (dragStartX.current === null) return;
    const offset = event.clientX - dragStartX.current;
    if (dragOffset === 0 && Math.abs(offset) < DRAG_THRESHOLD_PX) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    setDragOffset(offset);
  }

  function finishDrag(event: PointerEvent) {
    if (dragStartX.current === null) return;
    const offset = event.clientX - dragStartX.current;
    const nextIndex = pageIndex - Math.sign(offset);
    cancelDrag();
    if (Math.abs(offset) >= PAGE_CHANGE_THRESHOLD_PX && children[nextIndex])
      onPageChange(nextIndex);
  }

  return (
    <View style={style}>
      <div
        className="pager"
        data-testid="pager"
        onPointerDown={startDrag}
        onPointerMove={updateDrag}
        onPointerUp={finishDrag}
        onPointerCancel={cancelDrag}
      >
        <div
          className="pager-track"
          data-dragging={dragOffset !== 0}
          style={{ transform: `translateX(calc(${-pageIndex * 100}% + ${dragOffset}px))` }}
        >
          {children.map((page, index) => (
            <div
              key={page.key}
              className="pager-page"
              inert={index !== pageIndex}
              aria-hidden={index !== pageIndex}
            >
              {page}
            </div>
          ))}
        </div>
      </div>
    </View>
  );
}
