/** Makes the browser ask before it unloads the page while `shouldWarn` returns true. */
export function subscribeToUnload(shouldWarn: () => boolean): () => void {
  function handleUnload(event: BeforeUnloadEvent): void {
    if (shouldWarn()) {
      event.preventDefault();
    }
  }
  window.addEventListener('beforeunload', handleUnload);
  return () => window.removeEventListener('beforeunload', handleUnload);
}
