import { HOUR_MS, MINUTE_MS } from '@drawline/core/time';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createSyncScheduler } from './sync-scheduler';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

/** Cycles resolve to `results` in turn, and then to false. */
function startScheduler(results: boolean[]) {
  const startSeconds: number[] = [];
  const scheduler = createSyncScheduler(async () => {
    startSeconds.push(Date.now() / 1000);
    return results[startSeconds.length - 1] ?? false;
  });
  scheduler.requestCycle();
  return { scheduler, startSeconds };
}

describe('sync scheduler', () => {
  it('polls each minute after a success', async () => {
    const { startSeconds } = startScheduler([true, true, true]);
    await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
    expect(startSeconds).toEqual([0, 60, 120]);
  });

  it('doubles the retry delay up to five minutes', async () => {
    const { startSeconds } = startScheduler([]);
    await vi.advanceTimersByTimeAsync(20 * MINUTE_MS);
    expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
  });

  it('resets the retry delay after a success', async () => {
    const { startSeconds } = startScheduler([false, false, true]);
    await vi.advanceTimersByTimeAsync(70_000);
    expect(startSeconds).toEqual([0, 2, 6, 66, 68]);
  });

  it('replaces the pending timer when a cycle is requested', async () => {
    const { scheduler, startSeconds } = startScheduler([true, true, true]);
    await vi.advanceTimersByTimeAsync(10_000);
    scheduler.requestCycle();
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    expect(startSeconds).toEqual([0, 10, 70]);
  });

  it('runs no cycle after it is stopped', async () => {
    const { scheduler, startSeconds } = startScheduler([true]);
    await vi.advanceTimersByTimeAsync(0);
    scheduler.stop();
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(startSeconds).toEqual([0]);
  });
});
