import { and, between, type Column, eq, type SQL, sql } from "drizzle-orm";

import { isIn } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { laborLines, laborTotals, timesheets } from "@/src/database/schema/timesheets";
import { canReadOthersTimesheets } from "@/src/domain/permissions";
import { ReasonError } from "@/src/domain/reason";
import { getRangeRefusal } from "@/src/domain/reportRange";
import type { PayType, TimesheetStatus } from "@/src/domain/timesheet";
import { listMissingDates, type SheetRange } from "@/src/services/timesheetHistory";
import type { Account } from "@/src/sync/account";

export interface ReportFilter extends SheetRange {
  isApprovedOnly: boolean;
}

/** `data` is null while any date is missing, so a partial total cannot be shown or exported. */
export interface RangeResult<Data> {
  missingDates: string[];
  data: Data | null;
}

const COUNTED_STATUSES: TimesheetStatus[] = ["queued", "pending_approval", "approved"];

/** The condition on `timesheets` for the sheets of `range` that the user's role covers. */
export const matchSheets = async (db: Sql, range: SheetRange, statuses: TimesheetStatus[]): Promise<SQL> => {
  const { user } = await readProfile(db);
  const isInRange = between(timesheets.date, range.fromDate, range.toDate);
  const hasStatus = isIn(timesheets.status, statuses);
  if (!canReadOthersTimesheets(user)) {
    const isOnJob = range.jobId === null ? undefined : eq(timesheets.jobId, range.jobId);
    return sql`${and(eq(timesheets.foremanId, user.id), hasStatus, isInRange, isOnJob)}`;
  }
  const jobIds = user.jobIds.filter((jobId) => range.jobId === null || jobId === range.jobId);
  // The unary plus keeps SQLite off the status indexes, which would visit every other job's sheets.
  return sql`${and(isIn(timesheets.jobId, jobIds), isInRange, sql`+${hasStatus}`)}`;
};

export const matchCountedSheets = (db: Sql, filter: ReportFilter): Promise<SQL> =>
  matchSheets(db, filter, filter.isApprovedOnly ? ["approved"] : COUNTED_STATUSES);

export const listUncountedStatuses = ({ isApprovedOnly }: ReportFilter): TimesheetStatus[] =>
  isApprovedOnly ? ["queued", "pending_approval", "sent_back"] : ["sent_back"];

export const readCompleteRange = async <Data>(
  account: Account,
  range: SheetRange,
  read: (db: Sql) => Promise<Data>,
): Promise<RangeResult<Data>> => {
  const refusal = getRangeRefusal(range);
  if (refusal) throw new ReasonError(refusal);
  // Both reads enter the database's queue in the same tick, so no download or pruning commits between them.
  const [missingDates, data] = await Promise.all([
    listMissingDates(account, range),
    account.database.read(read),
  ]);
  return { missingDates, data: missingDates.length === 0 ? data : null };
};

export const requireCompleteRange = async <Data>(
  account: Account,
  range: SheetRange,
  read: (db: Sql) => Promise<Data>,
): Promise<Data> => {
  const { data } = await readCompleteRange(account, range, read);
  if (data === null) throw new ReasonError({ code: "datesNotDownloaded" });
  return data;
};

/** Unlike `sum`, SQLite's `total` is 0 for no rows. */
export const sumColumn = (column: Column | SQL): SQL<number> => sql<number>`total(${column})`;

export const LABOR_JOIN = eq(laborLines.timesheetId, timesheets.id);
export const LABOR_TOTALS_JOIN = eq(laborTotals.timesheetId, timesheets.id);

export const sumHoursColumns = (
  table: typeof laborLines | typeof laborTotals,
): Record<PayType, SQL<number>> => ({
  regular: sumColumn(table.regular),
  overtime: sumColumn(table.overtime),
  doubleTime: sumColumn(table.doubleTime),
});

/**
 * Names come from the sheets, so an inactive employee or cost code still has one. With this aggregate in a
 * query, SQLite takes its other plain columns from the group's latest sheet.
 */
export const LATEST_DATE = sql<string>`max(${timesheets.date})`;
