/** Lets a touch inside a GestureDetector scroll vertically, and leaves horizontal movement to the gesture. */
export const VERTICAL_SCROLL_STYLE = {};

/** Returns true when the primary pointer is a mouse. */
export function hasMouse(): boolean {
  return false;
}

/** Stops touch scrolling while `isLocked`. A native gesture does so itself when it activates. */
export const useTouchScrollLock: (isLocked: boolean) => void = () => {};
