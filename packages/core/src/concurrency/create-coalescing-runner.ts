/** Runs `work` one call at a time. The requests that arrive during a run cause one further run. */
export function createCoalescingRunner(work: () => Promise<void>, reportError: (error: unknown) => void) {
  let lastRun = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  async function runWork(): Promise<void> {
    isQueued = false;
    if (!isStopped) {
      await work();
    }
  }

  return {
    requestRun: (): void => {
      if (!isQueued) {
        isQueued = true;
        lastRun = lastRun.then(runWork).catch(reportError);
      }
    },
    /** Drops the queued run and waits for the current one. */
    stopRunner: (): Promise<void> => {
      isStopped = true;
      return lastRun;
    },
  };
}
