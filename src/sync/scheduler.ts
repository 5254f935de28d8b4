import { MINUTE_MS } from "@/src/domain/dates";
import type { Unsubscribe } from "@/src/types/common";
import { createCoalescingRunner } from "@/src/utils/concurrency";

import type { Account } from "./account";
import { MAX_BACKOFF_MS } from "./backoff";
import { type OutboxQueue, PULL_SOURCES } from "./engine";
import { CONNECTION_ERROR_KINDS } from "./errors";
import { findNextAttemptTime } from "./outboxSchedule";
import type { PullSource } from "./types";

const PULL_INTERVAL_MS = 5 * MINUTE_MS;
/** The system's last event can be stale, and a signal that carried nothing can recover with no event. */
const RECOVERY_INTERVAL_MS = 30_000;
const FOLLOW_UP_DELAYS_MS = [1_000, 2_000, 3_000, 5_000, 10_000, 15_000, 30_000, 60_000, 120_000];
/** The delay for an entry that is still due after a send pass, as happens on a full disk. */
const OVERDUE_SEND_DELAY_MS = 5_000;
const RECOVERABLE_PULL_ERROR_CODES: string[] = [...CONNECTION_ERROR_KINDS, "denied"];

type RunTask = (task: () => Promise<unknown>) => void;

/** Sends after each commit to the outbox, and again when the earliest backoff ends. */
const scheduleQueue = (account: Account, queue: OutboxQueue, runTask: RunTask): Unsubscribe => {
  const { database, dependencies, sync } = account;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const scheduleNextSend = async (): Promise<void> => {
    const nextAttemptAt = await database.read((db) => findNextAttemptTime(db, queue.entities));
    const { isOnline, authProblem } = sync.store.getState();
    if (isStopped || nextAttemptAt === null || !isOnline || authProblem) return;
    const remainingMs = nextAttemptAt - dependencies.clock.getTime();
    const delayMs = remainingMs > 0 ? Math.min(remainingMs, MAX_BACKOFF_MS) : OVERDUE_SEND_DELAY_MS;
    timer = setTimeout(() => runTask(sendAndReschedule), delayMs);
  };

  const sendAndReschedule = createCoalescingRunner(async () => {
    clearTimeout(timer);
    await queue.sendDueEntries().finally(scheduleNextSend);
  });

  const unsubscribe = database.onCommit((tableNames) => {
    if (tableNames.has("outbox")) runTask(sendAndReschedule);
  });
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
};

/** Pulls after an upload, with growing delays, until the server has processed it. */
const scheduleFollowUpPulls = ({ database, sync }: Account, runTask: RunTask): Unsubscribe => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const listAwaitingSources = (): Promise<PullSource[]> =>
    database.read(async (db) => {
      const isAwaiting = await Promise.all(PULL_SOURCES.map((source) => source.isAwaitingServer?.(db)));
      return PULL_SOURCES.filter((_, index) => isAwaiting[index]);
    });

  const schedulePull = (delayIndex: number): void => {
    clearTimeout(timer);
    const delayMs = FOLLOW_UP_DELAYS_MS[delayIndex];
    if (delayMs === undefined) return;
    const pullAwaitingSources = async (): Promise<void> => {
      const sources = await listAwaitingSources();
      if (sources.length === 0) return;
      await sync.pullSources(sources);
      runTask(async () => schedulePull(delayIndex + 1));
    };
    timer = setTimeout(() => runTask(pullAwaitingSources), delayMs);
  };

  const subscriptions = [
    sync.onAcknowledged(() => schedulePull(0)),
    // A pull can also acknowledge an upload, or find one from before the app was launched.
    sync.store.subscribe((state, previous) => {
      if (state.lastPullAt !== previous.lastPullAt) schedulePull(0);
    }),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
};

/** Starts automatic sending and pulling for the signed-in account. */
export const startScheduler = (account: Account): Unsubscribe => {
  const { dependencies, sync } = account;
  let isForeground = true;
  let isStopped = false;

  const runTask: RunTask = (task) => {
    if (isStopped) return;
    task().catch((error: unknown) => dependencies.logger.reportError("A scheduled sync task failed", error));
  };

  const runSyncCycle = async (): Promise<void> => {
    const isOnline = await dependencies.network.checkIsOnline();
    sync.store.setState({ isOnline });
    // With no reference data the user waits on this pull, and its error tells them why.
    if (isOnline || !sync.store.getState().hasReferenceData) await Promise.all([sync.sendNow(), sync.pull()]);
  };

  const pullAndRecover = async (): Promise<void> => {
    const wasOnline = sync.store.getState().isOnline;
    const isOnline = await dependencies.network.checkIsOnline();
    await (isOnline && wasOnline ? sync.pull() : runSyncCycle());
  };

  const pullTimer = setInterval(() => {
    if (isForeground) runTask(pullAndRecover);
  }, PULL_INTERVAL_MS);
  const recoveryTimer = setInterval(() => {
    const { isOnline, isServerReachable, isPulling, pullError, authProblem } = sync.store.getState();
    const hasRecoverableError = pullError !== null && RECOVERABLE_PULL_ERROR_CODES.includes(pullError.code);
    const isDisconnected = !isOnline || !isServerReachable || hasRecoverableError;
    if (isForeground && isDisconnected && !isPulling && !authProblem) runTask(pullAndRecover);
  }, RECOVERY_INTERVAL_MS);

  const subscriptions = [
    ...sync.queues.map((queue) => scheduleQueue(account, queue, runTask)),
    scheduleFollowUpPulls(account, runTask),
    sync.store.subscribe((state, previous) => {
      if (previous.pullError !== null && state.pullError === null) runTask(sync.sendNow);
    }),
    dependencies.network.onChange((isOnline) => {
      sync.store.setState({ isOnline });
      if (isOnline) runTask(runSyncCycle);
    }),
    dependencies.lifecycle.onChange((nextIsForeground) => {
      isForeground = nextIsForeground;
      if (isForeground) runTask(runSyncCycle);
    }),
    dependencies.pushService.onReceive(() => runTask(sync.pull)),
  ];
  runTask(runSyncCycle);

  return () => {
    isStopped = true;
    clearInterval(pullTimer);
    clearInterval(recoveryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
};
