/** `slow` holds every request until the mode changes, so tests control latency without timers. */
export type RequestMode = "normal" | "slow" | "refusing";

export const createRequestGate = () => {
  let mode: RequestMode = "normal";
  const waiters = new Set<() => void>();

  return {
    setMode: (nextMode: RequestMode): void => {
      mode = nextMode;
      if (mode !== "slow") waiters.forEach((resume) => resume());
    },
    getPendingCount: (): number => waiters.size,
    /** Resolves with the mode that applies once the request is no longer held. Rejects on abort. */
    waitForMode: async (signal?: AbortSignal): Promise<RequestMode> => {
      if (mode === "slow" && !signal?.aborted) {
        await new Promise<void>((resolve) => {
          const resume = (): void => {
            waiters.delete(resume);
            resolve();
          };
          waiters.add(resume);
          signal?.addEventListener("abort", resume);
        });
      }
      if (signal?.aborted) throw new Error("The request was aborted");
      return mode;
    },
  };
};
