import type { Sql } from "@/src/database/database";
import type { OutboxEntry } from "@/src/database/schema/outbox";
import type { UserProfile } from "@/src/domain/company";
import type { CollectionName, QueryFilter, ServerDocument } from "@/src/domain/documents";
import type { Reason } from "@/src/domain/reason";

import type { AccountContext } from "./context";

/** Runs in the transaction that removes or updates the entry, after that change. */
type ApplyResult = (db: Sql) => Promise<void>;

export type UploadResult =
  | { outcome: "acknowledged"; apply?: ApplyResult }
  | { outcome: "refused"; reason: Reason; apply?: ApplyResult }
  | { outcome: "conflict"; reason: Reason; serverData: unknown; apply?: ApplyResult };

/** A rejection is retried with backoff, so a handler must be safe to repeat. */
export type UploadHandler = (context: AccountContext, entry: OutboxEntry) => Promise<UploadResult>;

/** One query with its own cursor. Security rules are not filters, so each job or site is its own scope. */
export interface PullScope {
  /** Unique across all sources. */
  key: string;
  filters: QueryFilter[];
  /** Reads this one document instead of running a query. */
  documentId?: string;
  /** Limits the first pull to documents that changed in this many days. */
  historyDayCount?: number;
  /** The first pull also takes documents of any age that match this filter. */
  openFilter?: QueryFilter;
}

export interface PullSource {
  collection: CollectionName;
  /** The app opens once the `reference` phase has completed. */
  phase: "reference" | "records";
  pageSize?: number;
  listScopes(user: UserProfile): PullScope[];
  /** Must tolerate documents that it has already stored. */
  storePage(context: AccountContext, db: Sql, documents: ServerDocument[]): Promise<void>;
  /** Deletes downloaded rows that `user` may no longer read, and keeps unsent work. */
  removeInaccessible(db: Sql, user: UserProfile): Promise<void>;
  /** True while an uploaded record waits for a server trigger. The engine keeps pulling until then. */
  isAwaitingServer?(db: Sql): Promise<boolean>;
  /** Deletes sent records that have left the history window. `serverTime` is never ahead of the server. */
  prune?(context: AccountContext, serverTime: number): Promise<void>;
}
