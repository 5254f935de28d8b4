import type { OutboxEntity, OutboxEntry } from "@/src/database/schema/outbox";
import type { SyncStore } from "@/src/stores/syncStore";
import { createCoalescingRunner } from "@/src/utils/concurrency";

import { recordFailure, recordResult, startAttempt } from "./attempt";
import type { AccountContext } from "./context";
import { AUTH_ERROR_KINDS, CONNECTION_ERROR_KINDS, isServerError } from "./errors";
import { OUTBOX_FORMAT_VERSION } from "./outbox";
import { findDueEntryId } from "./outboxSchedule";
import type { UploadHandler, UploadResult } from "./types";

interface SenderOptions {
  context: AccountContext;
  store: SyncStore;
  handlers: Record<OutboxEntity, UploadHandler>;
  entities: OutboxEntity[];
  concurrency: number;
  onAcknowledged(entry: OutboxEntry): void;
}

export interface Sender {
  /** Sends every due entry. Does nothing while the device is offline or the session needs a sign-in. */
  sendDueEntries(): Promise<void>;
  /** The same, but ignores the offline flag, and repeats a request in flight at once if it gets no answer. */
  forceSend(): Promise<void>;
}

export const createSender = (options: SenderOptions): Sender => {
  const { context, store, handlers, entities, concurrency, onAcknowledged } = options;
  const { database, dependencies } = context;
  let isForceRequested = false;

  const claimEntry = (): Promise<OutboxEntry | null> =>
    database.write(async (db) => {
      const { sendingEntryIds } = store.getState();
      const id = await findDueEntryId(db, entities, sendingEntryIds, dependencies.clock.getTime());
      return id === null ? null : startAttempt(db, id);
    });

  const uploadEntry = async (entry: OutboxEntry): Promise<UploadResult> =>
    entry.formatVersion === OUTBOX_FORMAT_VERSION
      ? handlers[entry.entity](context, entry)
      : { outcome: "refused", reason: { code: "unreadableEntry" } };

  /** Resolves with false if no other entry can be sent either. */
  const sendEntry = async (entry: OutboxEntry): Promise<boolean> => {
    try {
      const result = await uploadEntry(entry);
      await database.write((db) => recordResult(db, entry, result));
      if (result.outcome === "acknowledged") onAcknowledged(entry);
      return true;
    } catch (error) {
      if (isServerError(error, AUTH_ERROR_KINDS)) return false;
      if (isServerError(error, CONNECTION_ERROR_KINDS)) {
        const isOnline = await dependencies.network.checkIsOnline();
        store.setState({ isOnline });
        // Neither time offline nor a request that predates a reconnection uses an attempt.
        if (!isOnline || isForceRequested) return false;
      }
      await database.write((db) => recordFailure(context, db, entry, error));
      return true;
    }
  };

  const runSendPass = createCoalescingRunner(async () => {
    const isForced = isForceRequested;
    isForceRequested = false;
    const requests = new Map<number, Promise<void>>();
    let canContinue = true;

    const canSend = (): boolean => {
      const { isOnline, authProblem } = store.getState();
      return canContinue && authProblem === null && (isOnline || isForced);
    };

    const startRequest = (entry: OutboxEntry): void => {
      store.setState(({ sendingEntryIds }) => ({ sendingEntryIds: [...sendingEntryIds, entry.id] }));
      const request = sendEntry(entry)
        .catch((error: unknown) => {
          dependencies.logger.reportError(`Could not record the outcome of outbox entry ${entry.id}`, error);
          return false;
        })
        .then((isUsable) => {
          canContinue &&= isUsable;
          requests.delete(entry.id);
          store.setState(({ sendingEntryIds }) => ({
            sendingEntryIds: sendingEntryIds.filter((id) => id !== entry.id),
          }));
        });
      requests.set(entry.id, request);
    };

    try {
      while (canSend()) {
        const hadRequests = requests.size > 0;
        const entry = requests.size < concurrency ? await claimEntry() : null;
        if (entry) startRequest(entry);
        else if (requests.size > 0) await Promise.race(requests.values());
        else if (!hadRequests) break;
      }
    } finally {
      await Promise.all(requests.values());
    }
  });

  return {
    sendDueEntries: runSendPass,
    forceSend: () => {
      isForceRequested = true;
      return runSendPass();
    },
  };
};
