import type { SaveState } from "@/src/components/SavedIndicator";

type Write = () => Promise<unknown>;

export interface WriteQueue {
  /** A write replaces the last waiting one if both have the same `coalesceKey`. */
  enqueue(write: Write, coalesceKey?: string): void;
  /** Resolves once every write has been committed. Rejects with the error of a write that fails again. */
  flush(): Promise<void>;
}

/** Runs writes in order and without delay. A failed write stays first in the queue until it succeeds. */
export const createWriteQueue = (onStateChange: (state: SaveState, error?: unknown) => void): WriteQueue => {
  const entries: { write: Write; coalesceKey?: string }[] = [];
  let activeRun: Promise<void> | null = null;

  const runEntries = async (): Promise<void> => {
    for (let entry = entries.shift(); entry; entry = entries.shift()) {
      try {
        await entry.write();
      } catch (error) {
        entries.unshift(entry);
        activeRun = null;
        onStateChange("failed", error);
        throw error;
      }
    }
    activeRun = null;
    onStateChange("saved");
  };

  const flush = (): Promise<void> => {
    if (!activeRun && entries.length > 0) {
      onStateChange("saving");
      activeRun = runEntries();
    }
    return activeRun ?? Promise.resolve();
  };

  const enqueue = (write: Write, coalesceKey?: string): void => {
    if (coalesceKey !== undefined && entries.at(-1)?.coalesceKey === coalesceKey) entries.pop();
    entries.push({ write, coalesceKey });
    // `onStateChange` has already reported the failure.
    flush().catch(() => undefined);
  };

  return { enqueue, flush };
};
