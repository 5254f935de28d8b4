import { and, asc, eq, gt, inArray, lt, lte, min, not, notExists, or, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";

import { isIn } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { outbox, type OutboxEntity } from "@/src/database/schema/outbox";

import { MAX_BACKOFF_MS } from "./backoff";
import { REQUEUED_FIELDS } from "./outbox";

const blocker = alias(outbox, "blocker");

/** Pending, and held back neither by an earlier entry of its record nor by the entry that it depends on. */
const isSendable = (db: Sql): SQL | undefined => {
  const selectBlockers = (condition: SQL | undefined): SQL =>
    notExists(db.select({ id: blocker.id }).from(blocker).where(condition));
  return and(
    eq(outbox.state, "pending"),
    selectBlockers(eq(blocker.id, outbox.dependsOnEntryId)),
    selectBlockers(
      and(
        eq(blocker.entity, outbox.entity),
        eq(blocker.entityId, outbox.entityId),
        lt(blocker.id, outbox.id),
      ),
    ),
  );
};

export const findDueEntryId = async (
  db: Sql,
  entities: OutboxEntity[],
  excludedIds: number[],
  time: number,
): Promise<number | null> => {
  // A wait longer than the longest backoff means that the clock was set back.
  const isDue = or(lte(outbox.nextAttemptAt, time), gt(outbox.nextAttemptAt, time + MAX_BACKOFF_MS));
  const row = await db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(isDue, inArray(outbox.entity, entities), not(isIn(outbox.id, excludedIds)), isSendable(db)))
    .orderBy(asc(outbox.id))
    .limit(1)
    .get();
  return row?.id ?? null;
};

export const findNextAttemptTime = async (db: Sql, entities: OutboxEntity[]): Promise<number | null> => {
  const row = await db
    .select({ time: min(outbox.nextAttemptAt) })
    .from(outbox)
    .where(and(inArray(outbox.entity, entities), isSendable(db)))
    .get();
  return row?.time ?? null;
};

export const clearBackoffs = async (db: Sql): Promise<void> => {
  await db.update(outbox).set({ nextAttemptAt: 0 }).where(eq(outbox.state, "pending"));
};

export const requeueEntriesByError = async (db: Sql, reasonCodes: string[]): Promise<void> => {
  await db
    .update(outbox)
    .set(REQUEUED_FIELDS)
    .where(and(eq(outbox.state, "failed"), inArray(sql`${outbox.lastError} ->> 'code'`, reasonCodes)));
};
