import type { TaskContext } from './context';

/** A long synchronous computation that yields wherever it may be paused. */
export type Steps<Result> = Generator<void, Result, void>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runStepsAsync<Result>(
  steps: Steps<Result>,
  yieldControl: TaskContext['yieldControl'],
): Promise<Result> {
  let step = steps.next();
  while (!step.done) {
    await yieldControl?.();
    step = steps.next();
  }
  return step.value;
}

/** `Array.prototype.map`, with one step for each item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item, results.length));
    yield;
  }
  return results;
}
