/** Long-running work that yields its progress, from 0 to 1, so that a caller can pause or stop it. */
export type Task<Result> = Generator<number, Result, void>;

const BATCH_SIZE = 500;

/** Runs `task` to its end without pausing. */
export function completeTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Reports the progress of `task` as the range from `start` to `end` of a larger task. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

/** Calls `visit` for each item and yields after every batch. */
export function* visitInBatches<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
  batchSize = BATCH_SIZE,
): Task<void> {
  for (let start = 0; start < items.length; start += batchSize) {
    yield start / items.length;
    items.slice(start, start + batchSize).forEach(visit);
  }
}
