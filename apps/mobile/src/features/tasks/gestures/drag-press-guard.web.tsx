import { useRef, type MouseEvent, type PropsWithChildren } from 'react';

const MAX_CLICK_DISTANCE = 10;

/**
 * Stops the click that a browser sends at the end of a drag, because the element moved with the mouse, or at
 * the end of a long press, to an element that appeared under the finger.
 */
export function DragPressGuard({ children }: PropsWithChildren) {
  const startRef = useRef<{ x: number; y: number } | null>(null);

  function storeStart({ clientX, clientY }: MouseEvent): void {
    startRef.current = { x: clientX, y: clientY };
  }

  function stopClickAfterDrag(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const start = startRef.current;
    const isTap =
      start !== null && Math.hypot(event.clientX - start.x, event.clientY - start.y) <= MAX_CLICK_DISTANCE;
    if (isFromPointer && !isTap) {
      event.stopPropagation();
    }
  }

  return (
    <div
      style={{ display: 'contents' }}
      onPointerDownCapture={storeStart}
      onClickCapture={stopClickAfterDrag}
    >
      {children}
    </div>
  );
}
