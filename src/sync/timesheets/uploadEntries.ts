import type { Sql } from "@/src/database/database";
import type { OutboxEntry } from "@/src/database/schema/outbox";
import { type Timesheet, timesheetUploadSchema } from "@/src/domain/timesheet";

import type { AccountContext } from "../context";
import { appendEntry, listEntries, removeEntry, REQUEUED_FIELDS, updateEntry } from "../outbox";

/** Lets a burst of edits coalesce into one upload. */
const DRAFT_UPLOAD_DELAY_MS = 10_000;

/** The version that the entry's upload gives the server's document. */
export const getUploadVersion = (entry: OutboxEntry): number | null =>
  timesheetUploadSchema.pick({ version: true }).safeParse(entry.payload).data?.version ?? null;

/**
 * Queues the upload of `timesheet` and returns it with its new version and mutation id. An entry whose
 * outcome is unknown may still be committed, so it stays. Any later entry is replaced.
 */
export const queueUpload = async (
  context: AccountContext,
  db: Sql,
  timesheet: Timesheet,
): Promise<Timesheet> => {
  const entries = await listEntries(db, "timesheet", timesheet.id);
  const lastUnknownIndex = entries.map((entry) => entry.outcome).lastIndexOf("unknown");
  const [replacedEntry, ...obsoleteEntries] = entries.slice(lastUnknownIndex + 1);

  const version = (replacedEntry && getUploadVersion(replacedEntry)) ?? timesheet.version + 1;
  const queuedTimesheet = { ...timesheet, version, mutationId: context.dependencies.createId() };
  const isEdit = timesheet.status === "draft" && !timesheet.isDeleted;
  const fields = {
    op: timesheet.isDeleted ? "delete" : "upsert",
    mutationId: queuedTimesheet.mutationId,
    label: timesheet.date,
    payload: timesheetUploadSchema.parse(queuedTimesheet),
    nextAttemptAt: isEdit ? context.dependencies.clock.getTime() + DRAFT_UPLOAD_DELAY_MS : 0,
  } as const;

  for (const entry of obsoleteEntries) await removeEntry(db, entry.id);
  if (replacedEntry) {
    const resetFields = { ...REQUEUED_FIELDS, outcome: "unattempted", lastError: null } as const;
    await updateEntry(db, replacedEntry.id, { ...resetFields, ...fields });
  } else {
    await appendEntry(context, db, { ...fields, entity: "timesheet", entityId: timesheet.id });
  }
  // A submission does not wait out the backoff of the draft upload that precedes it.
  if (!isEdit) {
    for (const entry of entries.slice(0, lastUnknownIndex + 1))
      await updateEntry(db, entry.id, REQUEUED_FIELDS);
  }
  return queuedTimesheet;
};
