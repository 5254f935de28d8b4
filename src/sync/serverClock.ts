import type { Clock } from "@/src/types/common";

/** A lower bound on the server's time that does not depend on the device's wall clock. */
export interface ServerClock {
  /** Records a time that the server's clock has already passed. */
  observeTime(serverTime: number): void;
  /** Epoch milliseconds. Meaningful once a time has been observed. */
  getLowerBound(): number;
}

export const createServerClock = (clock: Clock): ServerClock => {
  let offsetMs = -Infinity;
  return {
    observeTime: (serverTime) => {
      offsetMs = Math.max(offsetMs, serverTime - clock.getMonotonicTime());
    },
    getLowerBound: () => Math.floor(clock.getMonotonicTime() + offsetMs),
  };
};
