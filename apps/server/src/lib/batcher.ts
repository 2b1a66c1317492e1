import { setTimeout as delay, setImmediate as waitForImmediate } from 'node:timers/promises';

/**
 * Returns a function that adds an item to the next batch, and settles as that batch does. Batches
 * start at least `intervalMs` apart, so an item waits only if another batch has just started.
 */
export function createBatcher<Item>(
  intervalMs: number,
  runBatch: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  let pendingItems: Item[] = [];
  let pendingBatch: Promise<void> | undefined;
  let nextStartTime = 0;

  async function runPendingBatch(): Promise<void> {
    const waitMs = nextStartTime - performance.now();
    await (waitMs > 0 ? delay(waitMs) : waitForImmediate());
    const items = pendingItems;
    pendingItems = [];
    pendingBatch = undefined;
    nextStartTime = performance.now() + intervalMs;
    await runBatch(items);
  }

  return (item) => {
    pendingItems.push(item);
    pendingBatch ??= runPendingBatch();
    return pendingBatch;
  };
}
