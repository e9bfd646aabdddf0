const TIME_SLICE_MS = 40;

export type EventLoopYielder = () => Promise<void>;

/**
 * Returns a function for a long loop to await on each iteration. It lets input and rendering run once
 * per time slice, and throws when `signal` is aborted.
 */
export function createEventLoopYielder(signal?: AbortSignal): EventLoopYielder {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    signal?.throwIfAborted();
  };
}
