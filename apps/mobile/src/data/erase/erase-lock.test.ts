import { delay } from 'es-toolkit/promise';
import { describe, expect, it } from 'vitest';
import { ReadersWriterLock } from './erase-lock';

function createRecorder() {
  const events: string[] = [];
  const createTask = (name: string) => async () => {
    events.push(`start ${name}`);
    await delay(1);
    events.push(`end ${name}`);
  };
  return { lock: new ReadersWriterLock(), events, createTask };
}

describe('ReadersWriterLock', () => {
  it('runs shared tasks concurrently', async () => {
    const { lock, events, createTask } = createRecorder();
    await Promise.all([lock.runShared(createTask('a')), lock.runShared(createTask('b'))]);
    expect(events).toEqual(['start a', 'start b', 'end a', 'end b']);
  });

  it('runs an exclusive task between earlier and later shared tasks', async () => {
    const { lock, events, createTask } = createRecorder();
    await Promise.all([
      lock.runShared(createTask('a')),
      lock.runExclusive(createTask('b')),
      lock.runShared(createTask('c')),
    ]);
    expect(events).toEqual(['start a', 'end a', 'start b', 'end b', 'start c', 'end c']);
  });

  it('is released by a task that rejects', async () => {
    const lock = new ReadersWriterLock();
    const results = await Promise.allSettled([
      lock.runShared(() => Promise.reject(new Error('shared task failed'))),
      lock.runExclusive(() => Promise.reject(new Error('exclusive task failed'))),
      lock.runShared(() => Promise.resolve()),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
  });
});
