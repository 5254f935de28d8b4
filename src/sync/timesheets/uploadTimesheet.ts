import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { readTimesheet } from "@/src/database/timesheets";
import { getDocumentPath, type ServerDocument } from "@/src/domain/documents";
import { hasJobAccess } from "@/src/domain/permissions";
import { timesheetSchema, type TimesheetUpload, timesheetUploadSchema } from "@/src/domain/timesheet";

import type { AccountContext } from "../context";
import { isServerError, REFUSAL_ERROR_KINDS } from "../errors";
import { listEntries, removeEntry } from "../outbox";
import type { UploadHandler, UploadResult } from "../types";
import { storeAndQueueTimesheet } from "./commands";
import { reconcileTimesheets, resolveConflict } from "./reconcile";

/** Moves the sheet's later edit onto the version that its refused upload would have written. */
const rebaseLaterEdit = async (context: AccountContext, db: Sql, refused: TimesheetUpload): Promise<void> => {
  const entries = await listEntries(db, "timesheet", refused.id);
  const lastEntry = entries.at(-1);
  if (!lastEntry) return;
  const timesheet = (await readTimesheet(db, refused.id)) ?? timesheetSchema.parse(lastEntry.payload);
  for (const entry of entries) await removeEntry(db, entry.id);
  await storeAndQueueTimesheet(context, db, { ...timesheet, version: refused.version - 1 });
};

/** The server holds another version than the upload's base: this upload itself, or another device's edit. */
const handleOtherVersion = (
  context: AccountContext,
  upload: TimesheetUpload,
  current: ServerDocument,
): UploadResult => {
  if (current.data.mutationId === upload.mutationId) {
    return { outcome: "acknowledged", apply: (db) => reconcileTimesheets(context, db, [current]) };
  }
  const record = { timesheet: timesheetSchema.parse(current.data), updatedAtMicros: current.updatedAtMicros };
  return { outcome: "acknowledged", apply: (db) => resolveConflict(context, db, record) };
};

export const uploadTimesheet: UploadHandler = async (context, entry) => {
  const upload = timesheetUploadSchema.safeParse(entry.payload).data;
  if (!upload) return { outcome: "refused", reason: { code: "unreadableEntry" } };

  const { database, dependencies } = context;
  const { user } = await database.read(readProfile);
  const path = getDocumentPath(context.companyId, "timesheets", upload.id);
  try {
    // The rules compare the name with the user's document, which may have changed since the edit.
    const result = await dependencies.server.writeVersionedDocument(path, {
      ...upload,
      foremanName: user.name,
    });
    return result.isWritten
      ? { outcome: "acknowledged" }
      : handleOtherVersion(context, upload, result.current);
  } catch (error) {
    if (!isServerError(error, REFUSAL_ERROR_KINDS)) throw error;

    // The rules also refuse a transaction when an earlier attempt lands between its read and its commit.
    const current = await dependencies.server.getDocument(path);
    if (current && current.data.version !== upload.version - 1)
      return handleOtherVersion(context, upload, current);

    const entries = await database.read((db) => listEntries(db, "timesheet", upload.id));
    if (entries.some((other) => other.id > entry.id)) {
      return { outcome: "acknowledged", apply: (db) => rebaseLaterEdit(context, db, upload) };
    }
    if (!hasJobAccess(user, upload.jobId)) return { outcome: "refused", reason: { code: "noJobAccess" } };
    throw error;
  }
};
