/** Starts no further item after a rejection, and rejects only once the running items have settled. */
export const runConcurrently = async <Item>(
  items: Item[],
  concurrency: number,
  processItem: (item: Item) => Promise<void>,
): Promise<void> => {
  const remainingItems = [...items];
  const errors: unknown[] = [];
  const runWorker = async (): Promise<void> => {
    for (let item = remainingItems.shift(); item && errors.length === 0; item = remainingItems.shift()) {
      await processItem(item).catch((error: unknown) => errors.push(error));
    }
  };
  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
};

/**
 * Returns a function that runs `task`, never concurrently. Calls during a run share one further run, so
 * every call resolves after a run that started later than the call.
 */
export const createCoalescingRunner = (task: () => Promise<void>): (() => Promise<void>) => {
  let lastRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;
  return () => {
    if (!waitingRun) {
      waitingRun = lastRun.then(() => {
        waitingRun = null;
        return task();
      });
      lastRun = waitingRun.catch(() => undefined);
    }
    return waitingRun;
  };
};
