import { and, asc, eq } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { outbox, type OutboxEntity, type OutboxEntry } from "@/src/database/schema/outbox";

import type { AccountContext } from "./context";

export const OUTBOX_FORMAT_VERSION = 1;

/** The fields that make an entry due now, with all of its attempts left. */
export const REQUEUED_FIELDS = { state: "pending", attempts: 0, nextAttemptAt: 0 } as const;

export type NewEntry = Pick<OutboxEntry, "entity" | "entityId" | "payload" | "label"> &
  Partial<Pick<OutboxEntry, "op" | "mutationId" | "dependsOnEntryId" | "nextAttemptAt">>;

/** Call it in the transaction that makes the local change. Returns the entry's id. */
export const appendEntry = async (context: AccountContext, db: Sql, entry: NewEntry): Promise<number> => {
  const { id } = await db
    .insert(outbox)
    .values({
      ...entry,
      op: entry.op ?? "upsert",
      mutationId: entry.mutationId ?? context.dependencies.createId(),
      nextAttemptAt: entry.nextAttemptAt ?? 0,
      state: "pending",
      outcome: "unattempted",
      attempts: 0,
      createdAt: context.dependencies.clock.getTime(),
      formatVersion: OUTBOX_FORMAT_VERSION,
    })
    .returning({ id: outbox.id })
    .get();
  return id;
};

export const listEntries = (db: Sql, entity: OutboxEntity, entityId?: string): Promise<OutboxEntry[]> =>
  db
    .select()
    .from(outbox)
    .where(and(eq(outbox.entity, entity), entityId === undefined ? undefined : eq(outbox.entityId, entityId)))
    .orderBy(asc(outbox.id));

export const updateEntry = async (
  db: Sql,
  id: number,
  fields: Partial<Omit<OutboxEntry, "id">>,
): Promise<void> => {
  await db.update(outbox).set(fields).where(eq(outbox.id, id));
};

export const removeEntry = async (db: Sql, id: number): Promise<void> => {
  await db.delete(outbox).where(eq(outbox.id, id));
};
