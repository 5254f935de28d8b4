import { eq } from "drizzle-orm";

import { replaceRows } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { timesheetEditors, timesheetTombstones } from "@/src/database/schema/timesheets";
import { deleteTimesheets, readTimesheet, writeTimesheets } from "@/src/database/timesheets";
import { ReasonError } from "@/src/domain/reason";
import {
  isTimesheetEditable,
  type Timesheet,
  TIMESHEET_FORMAT_VERSION,
  type TimesheetContent,
  timesheetContentSchema,
  timesheetServerFieldsSchema,
} from "@/src/domain/timesheet";
import { createEmptyLists } from "@/src/domain/timesheetEditing";

import type { AccountContext } from "../context";
import { listEntries, removeEntry } from "../outbox";
import { getUploadVersion, queueUpload } from "./uploadEntries";

// Each command runs inside the caller's transaction, and changes the sheet and its outbox entry together.

/** Returns the stored sheet, or a new draft, with `content` in it. */
const mergeContent = async (
  context: AccountContext,
  db: Sql,
  id: string,
  content: TimesheetContent,
): Promise<Timesheet> => {
  const contentFields = timesheetContentSchema.parse(content);
  const stored = await readTimesheet(db, id);
  if (stored && stored.foremanId !== context.userId) throw new ReasonError({ code: "timesheetNotEditable" });
  if (stored) return { ...stored, ...contentFields };

  if (await db.select().from(timesheetTombstones).where(eq(timesheetTombstones.id, id)).get()) {
    throw new ReasonError({ code: "timesheetNotEditable" });
  }
  const { user } = await readProfile(db);
  return {
    ...contentFields,
    ...timesheetServerFieldsSchema.parse({}),
    id,
    formatVersion: TIMESHEET_FORMAT_VERSION,
    foremanId: user.id,
    foremanName: user.name,
    status: "draft",
    isDeleted: false,
    version: 0,
    mutationId: "",
    createdAt: context.dependencies.clock.getTime(),
    submittedAt: null,
  };
};

export const storeAndQueueTimesheet = async (
  context: AccountContext,
  db: Sql,
  timesheet: Timesheet,
): Promise<void> => {
  const queuedTimesheet = await queueUpload(context, db, timesheet);
  if (timesheet.isDeleted) {
    await replaceRows(db, timesheetTombstones, [{ id: timesheet.id, version: queuedTimesheet.version }]);
  } else {
    await writeTimesheets(db, [{ timesheet: queuedTimesheet, updatedAtMicros: 0 }]);
  }
};

export const deleteEditor = async (db: Sql, timesheetId: string): Promise<void> => {
  await db.delete(timesheetEditors).where(eq(timesheetEditors.timesheetId, timesheetId));
};

export const storeDraft = async (
  context: AccountContext,
  db: Sql,
  id: string,
  content: TimesheetContent,
): Promise<void> => {
  const timesheet = await mergeContent(context, db, id, content);
  if (timesheet.status !== "draft") throw new ReasonError({ code: "timesheetNotEditable" });
  await storeAndQueueTimesheet(context, db, timesheet);
};

/** The caller validates `content`. Submitting a queued sheet again changes nothing. */
export const queueSubmission = async (
  context: AccountContext,
  db: Sql,
  id: string,
  content: TimesheetContent,
): Promise<void> => {
  const timesheet = await mergeContent(context, db, id, content);
  if (timesheet.status === "queued") return;
  if (!isTimesheetEditable(timesheet.status)) throw new ReasonError({ code: "timesheetNotEditable" });
  const submittedAt = context.dependencies.clock.getTime();
  await storeAndQueueTimesheet(context, db, { ...timesheet, status: "queued", submittedAt });
  await deleteEditor(db, id);
};

export const queueDeletion = async (context: AccountContext, db: Sql, id: string): Promise<void> => {
  const timesheet = await readTimesheet(db, id);
  if (!timesheet) return;
  if (timesheet.status !== "draft") throw new ReasonError({ code: "timesheetNotDeletable" });
  await deleteTimesheets(db, [id]);
  await deleteEditor(db, id);

  const [firstEntry] = await listEntries(db, "timesheet", id);
  const isUnknownToServer = firstEntry?.outcome === "unattempted" && getUploadVersion(firstEntry) === 1;
  if (isUnknownToServer) {
    await removeEntry(db, firstEntry.id);
    await replaceRows(db, timesheetTombstones, [{ id, version: 0 }]);
  } else {
    await storeAndQueueTimesheet(context, db, { ...timesheet, ...createEmptyLists(), isDeleted: true });
  }
};

/** Returns a submission that the server refused to its state before submitting, so that it can be fixed. */
export const reopenRefusedSubmission = async (
  context: AccountContext,
  db: Sql,
  id: string,
): Promise<void> => {
  const timesheet = await readTimesheet(db, id);
  if (!timesheet || isTimesheetEditable(timesheet.status)) return;
  const [entry] = await listEntries(db, "timesheet", id);
  if (entry?.outcome !== "refused") throw new ReasonError({ code: "timesheetNotEditable" });

  if (timesheet.statusHistory.length === 0) {
    await storeAndQueueTimesheet(context, db, { ...timesheet, status: "draft", submittedAt: null });
    return;
  }
  await removeEntry(db, entry.id);
  const sentBackTimesheet: Timesheet = { ...timesheet, status: "sent_back", version: timesheet.version - 1 };
  await writeTimesheets(db, [{ timesheet: sentBackTimesheet, updatedAtMicros: 0 }]);
  const content = timesheetContentSchema.parse(timesheet);
  await replaceRows(db, timesheetEditors, [{ timesheetId: id, state: null, content }]);
};
