import { and, between, desc, eq, isNotNull } from "drizzle-orm";

import { timesheetCopies, timesheetEditors, timesheets } from "@/src/database/schema/timesheets";
import { readTimesheet } from "@/src/database/timesheets";
import { hasJob, readSummaryPage, type SummaryPage } from "@/src/database/timesheetSummaries";
import type { Timesheet, TimesheetContent, TimesheetStatus } from "@/src/domain/timesheet";
import type { Account } from "@/src/sync/account";
import { queueDeletion } from "@/src/sync/timesheets/commands";

/** Sheets that need the foreman come first. Approved sheets are the bulk, so they come last. */
const STATUS_ORDER: TimesheetStatus[] = [
  "sent_back",
  "draft",
  "queued",
  "pending_approval",
  "rejected",
  "approved",
];

export interface TimesheetFilter {
  /** `everyone` adds the other foremen's sheets, which only a supervisor's or an approver's device holds. */
  owner: "mine" | "everyone";
  jobId: string | null;
  dateRange: { fromDate: string; toDate: string } | null;
}

export const listTimesheets = (
  { database, userId }: Account,
  { owner, jobId, dateRange }: TimesheetFilter,
  rowLimit: number,
): Promise<SummaryPage<TimesheetStatus>> => {
  const queries = STATUS_ORDER.map((status) => ({
    key: status,
    condition: and(
      eq(timesheets.status, status),
      owner === "mine" ? eq(timesheets.foremanId, userId) : undefined,
      hasJob(jobId),
      dateRange ? between(timesheets.date, dateRange.fromDate, dateRange.toDate) : undefined,
    ),
    order: [desc(timesheets.date), desc(timesheets.createdAt)],
  }));
  return database.read((db) => readSummaryPage(db, queries, rowLimit));
};

export const getTimesheet = ({ database }: Account, id: string): Promise<Timesheet | null> =>
  database.read((db) => readTimesheet(db, id));

/** True while a sent-back sheet has edits that were not resubmitted. */
export const hasWorkingCopy = async ({ database }: Account, id: string): Promise<boolean> => {
  const rows = await database.read((db) =>
    db
      .select({ id: timesheetEditors.timesheetId })
      .from(timesheetEditors)
      .where(and(eq(timesheetEditors.timesheetId, id), isNotNull(timesheetEditors.content))),
  );
  return rows.length > 0;
};

export const deleteDraft = (account: Account, id: string): Promise<void> =>
  account.database.write((db) => queueDeletion(account, db, id));

export interface TimesheetCopy {
  id: string;
  content: TimesheetContent;
  /** The sheet as the server has it, or null if it was deleted. */
  current: Timesheet | null;
}

export const getTimesheetCopy = ({ database }: Account, id: string): Promise<TimesheetCopy | null> =>
  database.read(async (db) => {
    const copy = await db.select().from(timesheetCopies).where(eq(timesheetCopies.id, id)).get();
    return copy ? { id, content: copy.content, current: await readTimesheet(db, copy.timesheetId) } : null;
  });

export const discardTimesheetCopy = async ({ database }: Account, id: string): Promise<void> => {
  await database.write((db) => db.delete(timesheetCopies).where(eq(timesheetCopies.id, id)));
};
