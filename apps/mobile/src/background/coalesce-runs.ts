/**
 * Returns a function that requests a run of `task`. Runs never overlap, and any number of requests
 * during a run cause exactly one further run. `task` must not reject.
 */
export function coalesceRuns(task: () => Promise<void>): () => void {
  let lastRun = Promise.resolve();
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    lastRun = lastRun.then(() => {
      isQueued = false;
      return task();
    });
  };
}
