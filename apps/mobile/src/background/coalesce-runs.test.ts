import { delay } from 'es-toolkit/promise';
import { expect, it, vi } from 'vitest';
import { coalesceRuns } from './coalesce-runs';

async function startBlockedRun() {
  let finishRun: () => void;
  const firstRun = new Promise<void>((resolve) => (finishRun = resolve));
  const task = vi.fn(() => firstRun);
  const requestRun = coalesceRuns(task);
  requestRun();
  await delay(0);
  return { task, requestRun, finishRun };
}

it('starts no run while one is in progress', async () => {
  const { task, requestRun } = await startBlockedRun();
  requestRun();
  await delay(0);
  expect(task).toHaveBeenCalledTimes(1);
});

it('runs once more for all requests that arrived during a run', async () => {
  const { task, requestRun, finishRun } = await startBlockedRun();
  requestRun();
  requestRun();
  finishRun();
  await delay(0);
  expect(task).toHaveBeenCalledTimes(2);
});
