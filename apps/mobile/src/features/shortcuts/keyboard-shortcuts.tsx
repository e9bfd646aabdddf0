/** Keyboard shortcuts exist only on the web. */
export function KeyboardShortcuts() {
  return null;
}
