/** A readers-writer lock that serves requests in order. It is not reentrant. */
export class ReadersWriterLock {
  private readonly sharedRuns = new Set<Promise<unknown>>();
  private lastExclusiveRun: Promise<unknown> = Promise.resolve();

  /** Starts `task` after every exclusive task that was requested earlier has settled. */
  runShared<Result>(task: () => Promise<Result>): Promise<Result> {
    const run = Promise.allSettled([this.lastExclusiveRun]).then(task);
    this.sharedRuns.add(run);
    return run.finally(() => this.sharedRuns.delete(run));
  }

  /** Starts `task` after every task that was requested earlier has settled. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const run = Promise.allSettled([this.lastExclusiveRun, ...this.sharedRuns]).then(task);
    this.lastExclusiveRun = run;
    return run;
  }
}

/**
 * "Delete all data" holds this lock exclusively. A background task holds it shared from its first
 * read to its last write, so that it cannot write results of data that has been erased meanwhile.
 */
export const eraseLock = new ReadersWriterLock();
