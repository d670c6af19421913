/** Runs tasks one at a time, so that no two change the stored documents at once. */
export interface TaskQueue {
  run<Result>(task: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    run(task) {
      const result = lastTask.then(task);
      // The caller receives the rejection through `result`; the queue continues regardless.
      lastTask = result.catch(() => undefined);
      return result;
    },
    async waitUntilIdle() {
      let awaitedTask;
      do {
        awaitedTask = lastTask;
        await awaitedTask;
      } while (awaitedTask !== lastTask);
    },
  };
}
