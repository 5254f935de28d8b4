import { and, eq, inArray, isNotNull } from "drizzle-orm";

import { replaceRows } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { writeDraftDetails } from "@/src/database/inspectionDrafts";
import { inspectionDrafts, inspections } from "@/src/database/schema/inspections";
import { timesheetEditors, timesheets } from "@/src/database/schema/timesheets";
import { readTimesheet } from "@/src/database/timesheets";
import type { TimesheetContent } from "@/src/domain/timesheet";

import type { AccountContext } from "../context";
import { listEntries, updateEntry } from "../outbox";
import { storeAndQueueTimesheet } from "../timesheets/commands";
import { listTagEntries } from "./tagEntries";

type TagReference = TimesheetContent["touchedTags"][number];

/** Returns null if `content` does not mention `oldTagId`. */
const replaceTouchedTag = <Content extends TimesheetContent>(
  content: Content,
  oldTagId: string,
  target: TagReference,
): Content | null => {
  if (!content.touchedTags.some(({ tagId }) => tagId === oldTagId)) return null;
  const references = content.touchedTags.map((reference) =>
    reference.tagId === oldTagId ? target : reference,
  );
  return { ...content, touchedTags: [...new Map(references.map((item) => [item.tagId, item])).values()] };
};

/** A submission that may have reached the server is a signed record, and stays as it is. */
const redirectTimesheets = async (
  context: AccountContext,
  db: Sql,
  oldTagId: string,
  target: TagReference,
): Promise<void> => {
  const rows = await db
    .select({ id: timesheets.id, status: timesheets.status })
    .from(timesheets)
    .where(and(eq(timesheets.foremanId, context.userId), inArray(timesheets.status, ["draft", "queued"])));
  for (const { id, status } of rows) {
    const lastEntry = (await listEntries(db, "timesheet", id)).at(-1);
    if (status === "queued" && lastEntry?.outcome !== "unattempted") continue;
    const timesheet = await readTimesheet(db, id);
    const redirected = timesheet && replaceTouchedTag(timesheet, oldTagId, target);
    if (redirected) await storeAndQueueTimesheet(context, db, redirected);
  }

  for (const editor of await db.select().from(timesheetEditors).where(isNotNull(timesheetEditors.content))) {
    const content = editor.content && replaceTouchedTag(editor.content, oldTagId, target);
    if (content) await replaceRows(db, timesheetEditors, [{ ...editor, content }]);
  }
};

const redirectInspections = async (db: Sql, oldTagId: string, target: TagReference): Promise<void> => {
  const fields = { tagId: target.tagId, tagNumber: target.number };
  for (const { details } of await db
    .select()
    .from(inspectionDrafts)
    .where(eq(inspectionDrafts.tagId, oldTagId))) {
    await writeDraftDetails(db, { ...details, ...fields });
  }
  for (const row of await db.select().from(inspections).where(eq(inspections.tagId, oldTagId))) {
    await replaceRows(db, inspections, [{ ...row, ...fields, document: { ...row.document, ...fields } }]);
    const entries = await listEntries(db, "inspection", row.id);
    for (const photoId of row.document.photoIds) entries.push(...(await listEntries(db, "photo", photoId)));
    for (const entry of entries) await updateEntry(db, entry.id, { label: target.number });
  }
};

/**
 * Points this device's records at `target` instead of the tag `oldTagId`, whose creation the server refused.
 * Its failures and inspections wait for that creation, so none has been attempted and each can be rewritten.
 */
export const redirectTagReferences = async (
  context: AccountContext,
  db: Sql,
  oldTagId: string,
  target: TagReference,
): Promise<void> => {
  for (const { id, request } of await listTagEntries(db, "tagFailure", oldTagId)) {
    const payload = { ...request, tagId: target.tagId };
    await updateEntry(db, id, { entityId: target.tagId, label: target.number, payload });
  }
  await redirectInspections(db, oldTagId, target);
  await redirectTimesheets(context, db, oldTagId, target);
};
