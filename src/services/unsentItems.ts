import { and, asc, eq, getTableColumns, ne, type SQL, sql } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { outbox, type OutboxEntity, type OutboxEntry } from "@/src/database/schema/outbox";
import { timesheetCopies, timesheets } from "@/src/database/schema/timesheets";
import type { Account } from "@/src/sync/account";
import { REQUEUED_FIELDS } from "@/src/sync/outbox";
import { reopenRefusedSubmission } from "@/src/sync/timesheets/commands";

export type UnsentItemKey = Pick<OutboxEntry, "entity" | "entityId">;

/** One record, described by its oldest entry, which is the one that the sender is working on. */
export interface UnsentItem extends Omit<OutboxEntry, "payload" | "serverData"> {
  /** True while the entry that this record depends on is unsent. */
  isWaitingForDependency: boolean;
  /** Whose sheet a review concerns. Null for other entities, and if the sheet has left the device. */
  foremanName: string | null;
}

export interface UnsentCopy {
  id: string;
  timesheetId: string;
  date: string;
  jobName: string;
}

const { payload: _payload, serverData: _serverData, ...summaryColumns } = getTableColumns(outbox);

const isRecord = ({ entity, entityId }: UnsentItemKey): SQL | undefined =>
  and(eq(outbox.entity, entity), eq(outbox.entityId, entityId));

const selectItems = async (db: Sql, condition?: SQL): Promise<UnsentItem[]> => {
  const isWaitingForDependency = sql`${outbox.dependsOnEntryId} in (select id from ${outbox})`.mapWith(
    Boolean,
  );
  const entries = await db
    .select({ ...summaryColumns, isWaitingForDependency, foremanName: timesheets.foremanName })
    .from(outbox)
    .leftJoin(timesheets, and(eq(outbox.entity, "review"), eq(timesheets.id, outbox.entityId)))
    .where(condition)
    .orderBy(asc(outbox.id));

  const itemsByRecord = new Map<string, UnsentItem>();
  for (const entry of entries) {
    const recordKey = `${entry.entity}/${entry.entityId}`;
    const item = itemsByRecord.get(recordKey) ?? entry;
    itemsByRecord.set(recordKey, {
      ...item,
      op: entry.op,
      label: entry.label,
      isWaitingForDependency: Boolean(item.isWaitingForDependency),
    });
  }
  return [...itemsByRecord.values()];
};

export const listUnsentItems = ({ database }: Account): Promise<UnsentItem[]> =>
  database.read((db) => selectItems(db));

export const getUnsentItem = async (
  { database }: Account,
  entity: OutboxEntity,
  entityId: string,
): Promise<UnsentItem | null> =>
  (await database.read((db) => selectItems(db, isRecord({ entity, entityId })))).at(0) ?? null;

/** Timesheet edits that lost a conflict and wait for the user's review. */
export const listUnsentCopies = ({ database }: Account): Promise<UnsentCopy[]> =>
  database.read((db) =>
    db
      .select({
        id: timesheetCopies.id,
        timesheetId: timesheetCopies.timesheetId,
        date: sql<string>`${timesheetCopies.content} ->> 'date'`,
        jobName: sql<string>`${timesheetCopies.content} ->> 'jobName'`,
      })
      .from(timesheetCopies)
      .orderBy(asc(timesheetCopies.createdAt)),
  );

/** Tries at once, whatever the offline flag says. A conflict needs the user's choice instead. */
export const retryUnsentItem = async ({ database, sync }: Account, key: UnsentItemKey): Promise<void> => {
  await database.write((db) =>
    db
      .update(outbox)
      .set(REQUEUED_FIELDS)
      .where(and(isRecord(key), ne(outbox.state, "conflict"))),
  );
  await sync.sendNow();
};

/** Removes a decision that the server refused, once the approver has read why. */
export const dismissRefusedReview = async ({ database }: Account, timesheetId: string): Promise<void> => {
  await database.write((db) =>
    db
      .delete(outbox)
      .where(and(isRecord({ entity: "review", entityId: timesheetId }), eq(outbox.outcome, "refused"))),
  );
};

/** Makes a sheet whose upload was refused editable again. Open the wizard afterwards. */
export const reopenRefusedTimesheet = (account: Account, timesheetId: string): Promise<void> =>
  account.database.write((db) => reopenRefusedSubmission(account, db, timesheetId));
