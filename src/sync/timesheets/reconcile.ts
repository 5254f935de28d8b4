import { and, eq, isNotNull } from "drizzle-orm";

import { isIn } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { outbox } from "@/src/database/schema/outbox";
import {
  timesheetCopies,
  timesheetEditors,
  timesheets,
  timesheetTombstones,
} from "@/src/database/schema/timesheets";
import {
  deleteTimesheets,
  readTimesheet,
  type StoredTimesheet,
  writeTimesheets,
} from "@/src/database/timesheets";
import type { ServerDocument } from "@/src/domain/documents";
import { canReadTimesheet } from "@/src/domain/permissions";
import { type TimesheetContent, timesheetContentSchema, timesheetSchema } from "@/src/domain/timesheet";
import { indexById } from "@/src/utils/collections";

import type { AccountContext } from "../context";
import { listEntries, removeEntry } from "../outbox";
import { parseDocuments } from "../parseDocuments";
import { deleteEditor } from "./commands";
import { getUploadVersion } from "./uploadEntries";

const storeServerRecords = async (db: Sql, records: StoredTimesheet[]): Promise<void> => {
  const deletedIds = records
    .filter(({ timesheet }) => timesheet.isDeleted)
    .map(({ timesheet }) => timesheet.id);
  await deleteTimesheets(db, deletedIds);
  await writeTimesheets(
    db,
    records.filter(({ timesheet }) => !timesheet.isDeleted),
  );
};

const storeTimesheetCopy = async (
  { dependencies }: AccountContext,
  db: Sql,
  timesheetId: string,
  content: TimesheetContent,
): Promise<void> => {
  const createdAt = dependencies.clock.getTime();
  await db.insert(timesheetCopies).values({ id: dependencies.createId(), timesheetId, createdAt, content });
  await deleteEditor(db, timesheetId);
};

/** The server's sheet wins, and the unsent local edit becomes a copy. An unsent deletion is dropped. */
export const resolveConflict = async (
  context: AccountContext,
  db: Sql,
  record: StoredTimesheet,
): Promise<void> => {
  const { id } = record.timesheet;
  const localTimesheet = await readTimesheet(db, id);
  if (localTimesheet) await storeTimesheetCopy(context, db, id, timesheetContentSchema.parse(localTimesheet));
  for (const entry of await listEntries(db, "timesheet", id)) await removeEntry(db, entry.id);
  await db.delete(timesheetTombstones).where(eq(timesheetTombstones.id, id));
  await storeServerRecords(db, [record]);
};

/** Acknowledges the entries that the server's sheet includes. Resolves with true if none remains. */
const settleEntries = async (context: AccountContext, db: Sql, record: StoredTimesheet): Promise<boolean> => {
  const entries = await listEntries(db, "timesheet", record.timesheet.id);
  const acknowledgedCount =
    entries.findIndex((entry) => entry.mutationId === record.timesheet.mutationId) + 1;
  for (const entry of entries.slice(0, acknowledgedCount)) await removeEntry(db, entry.id);

  const nextEntry = entries[acknowledgedCount];
  if (!nextEntry) return true;
  const isStale = record.timesheet.version >= (getUploadVersion(nextEntry) ?? Infinity);
  if (isStale) await resolveConflict(context, db, record);
  return false;
};

/** Stores the server's sheets without overwriting unsent work or a newer version. */
export const reconcileTimesheets = async (
  context: AccountContext,
  db: Sql,
  documents: ServerDocument[],
): Promise<void> => {
  const ids = documents.map((document) => document.id);
  const unsentById = indexById(
    await db
      .select({ id: outbox.entityId })
      .from(outbox)
      .where(and(eq(outbox.entity, "timesheet"), isIn(outbox.entityId, ids))),
  );
  const storedById = indexById(
    await db
      .select({ id: timesheets.id, version: timesheets.version, updatedAtMicros: timesheets.updatedAtMicros })
      .from(timesheets)
      .where(isIn(timesheets.id, ids)),
  );
  const tombstonesById = indexById(
    await db.select().from(timesheetTombstones).where(isIn(timesheetTombstones.id, ids)),
  );
  const workingCopiesById = indexById(
    await db
      .select({ id: timesheetEditors.timesheetId, content: timesheetEditors.content })
      .from(timesheetEditors)
      .where(and(isNotNull(timesheetEditors.content), isIn(timesheetEditors.timesheetId, ids))),
  );

  const { user } = await readProfile(db);
  const newRecords: StoredTimesheet[] = [];
  for (const document of documents) {
    const [timesheet] = parseDocuments(context, timesheetSchema, [document]);
    // A pull can remove the job while a review or a report's download is in flight.
    if (!timesheet || !canReadTimesheet(user, timesheet)) continue;
    const { id, version } = timesheet;
    const record = { timesheet, updatedAtMicros: document.updatedAtMicros };
    if (unsentById.has(id) && !(await settleEntries(context, db, record))) continue;
    if (version <= (tombstonesById.get(id)?.version ?? 0)) continue;

    const stored = storedById.get(id) ?? { version: 0, updatedAtMicros: 0 };
    const isNewVersion = version > stored.version;
    const isNewer =
      isNewVersion || (version === stored.version && record.updatedAtMicros > stored.updatedAtMicros);
    if (!isNewer) continue;

    const workingCopy = workingCopiesById.get(id)?.content;
    if (workingCopy && isNewVersion) await storeTimesheetCopy(context, db, id, workingCopy);
    newRecords.push(record);
  }
  await storeServerRecords(db, newRecords);
};
