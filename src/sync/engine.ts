import type { OutboxEntity, OutboxEntry } from "@/src/database/schema/outbox";
import type { SyncStore } from "@/src/stores/syncStore";
import type { Unsubscribe } from "@/src/types/common";
import { createEmitter } from "@/src/utils/emitter";

import type { AccountContext } from "./context";
import { CONNECTION_ERROR_KINDS } from "./errors";
import { clearBackoffs, requeueEntriesByError } from "./outboxSchedule";
import { createPuller } from "./pull/puller";
import { referenceSources } from "./pull/referenceSources";
import { uploadReview } from "./reviews";
import { scaffoldPullSources, scaffoldUploadHandlers } from "./scaffolds/registry";
import { createSender, type Sender } from "./sender";
import type { ServerClock } from "./serverClock";
import { timesheetSource } from "./timesheets/pullSource";
import { uploadTimesheet } from "./timesheets/uploadTimesheet";
import type { PullSource, UploadHandler } from "./types";

export const PULL_SOURCES: PullSource[] = [...referenceSources, timesheetSource, ...scaffoldPullSources];

const UPLOAD_HANDLERS: Record<OutboxEntity, UploadHandler> = {
  timesheet: uploadTimesheet,
  review: uploadReview,
  ...scaffoldUploadHandlers,
};

/** Photos have their own queue, so that they never delay a record. */
const QUEUES: { entities: OutboxEntity[]; concurrency: number }[] = [
  { entities: ["timesheet", "review", "tag", "tagFailure", "inspection"], concurrency: 1 },
  { entities: ["photo"], concurrency: 3 },
];

export interface OutboxQueue extends Sender {
  entities: OutboxEntity[];
}

/** What the sync layer can do. When it does so is decided in scheduler.ts. */
export interface SyncEngine {
  store: SyncStore;
  queues: OutboxQueue[];
  /** Clears every backoff, requeues entries that failed for lack of a connection, and sends. */
  sendNow(): Promise<void>;
  /** Reports a failure as `pullError` in the store. */
  pull(): Promise<void>;
  pullSources(sources: PullSource[]): Promise<void>;
  onAcknowledged(handler: (entry: OutboxEntry) => void): Unsubscribe;
}

export const createSyncEngine = (
  context: AccountContext,
  store: SyncStore,
  serverClock: ServerClock,
): SyncEngine => {
  const acknowledgements = createEmitter<OutboxEntry>();
  const puller = createPuller(context, store, serverClock, PULL_SOURCES);
  const queues = QUEUES.map((queue) => ({
    entities: queue.entities,
    ...createSender({
      ...queue,
      context,
      store,
      handlers: UPLOAD_HANDLERS,
      onAcknowledged: acknowledgements.emit,
    }),
  }));

  const sendNow = async (): Promise<void> => {
    store.setState({ isOnline: await context.dependencies.network.checkIsOnline() });
    await context.database.write(async (db) => {
      await requeueEntriesByError(db, CONNECTION_ERROR_KINDS);
      await clearBackoffs(db);
    });
    await Promise.all(queues.map((queue) => queue.forceSend()));
    // Entries of one queue can wait for entries of another, as photos wait for their inspection.
    await Promise.all(queues.map((queue) => queue.sendDueEntries()));
  };

  return {
    store,
    queues,
    sendNow,
    pull: puller.pullAll,
    pullSources: puller.pullSources,
    onAcknowledged: acknowledgements.subscribe,
  };
};
