import { TEST_TIME } from "./builders";

/** Runs at real speed from `startTime`, or with Jest's fake timers when they are on. */
export const createTestClock = (startTime = TEST_TIME) => {
  const origin = Date.now();
  let skippedMs = 0;
  const getMonotonicTime = (): number => Date.now() - origin + skippedMs;
  return {
    getMonotonicTime,
    getTime: (): number => startTime + getMonotonicTime(),
    /** Lets time pass without running any timer. */
    advanceTime: (durationMs: number): void => {
      skippedMs += durationMs;
    },
  };
};
