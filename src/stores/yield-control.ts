const TIME_SLICE_MS = 40;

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
