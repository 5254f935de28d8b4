import { eq } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { outbox, type OutboxEntry } from "@/src/database/schema/outbox";

import { getBackoffMs, MAX_ATTEMPT_COUNT } from "./backoff";
import type { AccountContext } from "./context";
import { convertToReason, isServerError, REFUSAL_ERROR_KINDS } from "./errors";
import { removeEntry, updateEntry } from "./outbox";
import type { UploadResult } from "./types";

/** Commits before the request, so that after a kill the entry counts as possibly sent and never coalesces. */
export const startAttempt = async (db: Sql, id: number): Promise<OutboxEntry | null> => {
  const entry = await db.select().from(outbox).where(eq(outbox.id, id)).get();
  if (!entry) return null;
  // Each write to the outbox starts another send pass, so writing on a repeat could loop with no delay.
  if (entry.outcome !== "unknown") await updateEntry(db, id, { outcome: "unknown" });
  return { ...entry, outcome: "unknown" };
};

export const recordResult = async (db: Sql, entry: OutboxEntry, result: UploadResult): Promise<void> => {
  // A pull can settle an entry while its request is in flight.
  if (!(await db.select({ id: outbox.id }).from(outbox).where(eq(outbox.id, entry.id)).get())) return;

  if (result.outcome === "acknowledged") {
    await removeEntry(db, entry.id);
  } else {
    await updateEntry(db, entry.id, {
      state: result.outcome === "conflict" ? "conflict" : "failed",
      serverData: result.outcome === "conflict" ? result.serverData : null,
      outcome: "refused",
      attempts: entry.attempts + 1,
      lastError: result.reason,
    });
  }
  await result.apply?.(db);
};

export const recordFailure = (
  { dependencies }: AccountContext,
  db: Sql,
  entry: OutboxEntry,
  error: unknown,
): Promise<void> => {
  const attempts = entry.attempts + 1;
  return updateEntry(db, entry.id, {
    attempts,
    state: attempts >= MAX_ATTEMPT_COUNT ? "failed" : "pending",
    outcome: isServerError(error, REFUSAL_ERROR_KINDS) ? "refused" : "unknown",
    nextAttemptAt: dependencies.clock.getTime() + getBackoffMs(attempts),
    lastError: convertToReason(error, dependencies.logger),
  });
};
