const TIME_SLICE_MS = 40;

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

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** A `yieldControl` that releases the thread once per time slice, since a timer costs a frame. */
export function createYieldControl(): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  };
}
