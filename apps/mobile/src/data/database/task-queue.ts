export type TaskPriority = 'foreground' | 'background';

/** Runs tasks one at a time. A background task starts only when no foreground task is pending. */
export class TaskQueue {
  private readonly pendingTasks: Record<TaskPriority, (() => Promise<void>)[]> = {
    foreground: [],
    background: [],
  };
  private isDraining = false;

  enqueueTask<Result>(task: () => PromiseLike<Result>, priority: TaskPriority): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.pendingTasks[priority].push(() => Promise.resolve().then(task).then(resolve, reject));
      if (this.isDraining) return;
      this.isDraining = true;
      // Deferred so that tasks enqueued in the same tick are ordered by priority.
      queueMicrotask(() => void this.drainTasks());
    });
  }

  private async drainTasks(): Promise<void> {
    const { foreground, background } = this.pendingTasks;
    while (foreground.length + background.length > 0) {
      const task = foreground.shift() ?? background.shift();
      await task?.();
    }
    this.isDraining = false;
  }
}
