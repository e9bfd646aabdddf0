import { useRef, type MouseEvent, type PropsWithChildren } from 'react';

const MAX_CLICK_DISTANCE = 10;

/** Stops the click that a browser sends at the end of a drag, because the element moved with the mouse. */
export function DragPressGuard({ children }: PropsWithChildren) {
  const startRef = useRef({ x: 0, y: 0 });

  function storeStart({ clientX, clientY }: MouseEvent): void {
    startRef.current = { x: clientX, y: clientY };
  }

  function stopClickAfterDrag(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const distance = Math.hypot(event.clientX - startRef.current.x, event.clientY - startRef.current.y);
    if (isFromPointer && distance > MAX_CLICK_DISTANCE) {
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
