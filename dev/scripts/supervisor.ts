import { type Command, startServerProcess } from "./processes";

export interface Supervisor {
  /** Starts a server and resolves once its output matches `readyPattern`. */
  startServer(command: Command, readyPattern: RegExp, logPath: string): Promise<void>;
  /** Cleanups run in reverse order of registration. */
  addCleanup(cleanup: () => Promise<unknown>): void;
}

/**
 * Runs `work`, then stops everything that it started and exits. A signal or the failure of a server
 * ends the run early.
 */
export const runSupervised = async (work: (supervisor: Supervisor) => Promise<void>): Promise<never> => {
  const cleanups: (() => Promise<unknown>)[] = [];

  const exitCode = await new Promise<number>((resolve) => {
    const reportFailure = (error: unknown): void => {
      console.error(error instanceof Error ? error.message : error);
      resolve(1);
    };
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve(130));
    process.on("uncaughtException", reportFailure);

    work({
      addCleanup: (cleanup) => cleanups.push(cleanup),
      startServer: (command, readyPattern, logPath) => {
        const server = startServerProcess(command, readyPattern, logPath);
        cleanups.push(server.stop);
        server.failure.catch(reportFailure);
        return server.ready;
      },
    }).then(() => resolve(0), reportFailure);
  });

  if (cleanups.length > 0) console.log("\nStopping the local servers…");
  // A start that was in progress can still add a cleanup, so the list is read until it is empty.
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await cleanup().catch(console.error);
  }
  process.exit(exitCode);
};
