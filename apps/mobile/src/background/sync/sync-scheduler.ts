import { MINUTE_MS } from '@drawline/core/time';
import { coalesceRuns } from '../coalesce-runs';

const POLL_INTERVAL_MS = MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Doubles with each failure. Jitter of up to half keeps devices from retrying together. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

interface SyncScheduler {
  requestCycle: () => void;
  stop: () => void;
}

/**
 * Runs a cycle on request, polls after a success, and retries with backoff after a failure.
 * `runCycle` resolves to false on failure and never rejects.
 */
export function createSyncScheduler(runCycle: () => Promise<boolean>): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  const requestCycle = coalesceRuns(async () => {
    if (isStopped) return;
    clearTimeout(timer);
    const isComplete = await runCycle();
    if (isStopped) return;
    failureCount = isComplete ? 0 : failureCount + 1;
    timer = setTimeout(requestCycle, isComplete ? POLL_INTERVAL_MS : getRetryDelayMs(failureCount));
  });

  return {
    requestCycle,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
