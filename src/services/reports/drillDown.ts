import { and, eq, exists, or, type SQL, sql } from "drizzle-orm";

import { isIn } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { extras, laborLines, timesheets } from "@/src/database/schema/timesheets";
import type { Account } from "@/src/sync/account";

import {
  type CrewAssignment,
  type EmployeeDayHours,
  selectCrewAssignments,
  selectEmployeeDayHours,
} from "./hoursQueries";
import { matchCountedSheets, type ReportFilter } from "./scope";

/** Identifies the sheets behind one row of a report. */
export type RowSource =
  | { date: string; employeeId?: string }
  | { costCodeId: string }
  | { poNumber: string | null; workOrder: string | null };

export const SHEET_COLUMNS = {
  id: timesheets.id,
  date: timesheets.date,
  jobName: timesheets.jobName,
  foremanId: timesheets.foremanId,
  foremanName: timesheets.foremanName,
  status: timesheets.status,
  totalHours: timesheets.totalHours,
};

export type SheetSummary = Pick<typeof timesheets.$inferSelect, keyof typeof SHEET_COLUMNS>;

/** The people of the daily report's expanded days. */
export const listDayPeople = (
  { database }: Account,
  filter: ReportFilter,
  dates: string[],
): Promise<EmployeeDayHours[]> =>
  database.read(async (db) =>
    selectEmployeeDayHours(db, and(await matchCountedSheets(db, filter), isIn(timesheets.date, dates))),
  );

/** The sheets of the crew report's expanded employees. */
export const listCrewAssignments = (
  { database }: Account,
  filter: ReportFilter,
  employeeIds: string[],
): Promise<CrewAssignment[]> =>
  database.read(async (db) =>
    selectCrewAssignments(
      db,
      and(await matchCountedSheets(db, filter), isIn(laborLines.employeeId, employeeIds)),
    ),
  );

const matchRowSource = (db: Sql, source: RowSource): SQL | undefined => {
  const hasLine = (table: typeof laborLines | typeof extras, condition: SQL): SQL =>
    exists(
      db
        .select({ id: table.timesheetId })
        .from(table)
        .where(and(eq(table.timesheetId, timesheets.id), condition)),
    );
  if ("date" in source) {
    const { date, employeeId } = source;
    const hasEmployee =
      employeeId === undefined ? undefined : hasLine(laborLines, eq(laborLines.employeeId, employeeId));
    return and(eq(timesheets.date, date), hasEmployee);
  }
  const matchCharge = (table: typeof laborLines | typeof extras): SQL =>
    "costCodeId" in source
      ? eq(table.costCodeId, source.costCodeId)
      : sql`${table.poNumber} is ${source.poNumber} and ${table.workOrder} is ${source.workOrder}`;
  return or(hasLine(laborLines, matchCharge(laborLines)), hasLine(extras, matchCharge(extras)));
};

export const listRowSheets = (
  { database }: Account,
  { filter, source }: { filter: ReportFilter; source: RowSource },
): Promise<SheetSummary[]> =>
  database.read(async (db) =>
    db
      .select(SHEET_COLUMNS)
      .from(timesheets)
      .where(and(await matchCountedSheets(db, filter), matchRowSource(db, source)))
      .orderBy(timesheets.date, timesheets.foremanName),
  );
