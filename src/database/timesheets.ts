import { eq } from "drizzle-orm";

import { addHours, getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import type { LaborColumn, Timesheet } from "@/src/domain/timesheet";

import { isIn, replaceRows } from "./bulk";
import type { Sql } from "./database";
import { extras, laborLines, laborTotals, timesheetDocuments, timesheets } from "./schema/timesheets";

export interface StoredTimesheet {
  timesheet: Timesheet;
  /** The server's `updatedAt`, or 0 when this version did not come from a pull. */
  updatedAtMicros: number;
}

const createSummaryRow = ({
  timesheet,
  updatedAtMicros,
}: StoredTimesheet): typeof timesheets.$inferSelect => ({
  ...timesheet,
  crewCount: timesheet.crew.length,
  totalHours: getTotalHours(sumHours(timesheet.laborLines)),
  hasFlags: timesheet.flags.length > 0,
  lastEvent: timesheet.statusHistory.at(-1) ?? null,
  updatedAtMicros,
});

const indexColumns = (timesheet: Timesheet): Map<string, LaborColumn> =>
  new Map(timesheet.columns.map((column) => [column.id, column]));

// A sheet that the server sent back as invalid can name a column or person that it does not list.

const createLaborRows = ({ timesheet }: StoredTimesheet): (typeof laborLines.$inferSelect)[] => {
  const columnsById = indexColumns(timesheet);
  const crewById = new Map(timesheet.crew.map((member) => [member.employeeId, member]));
  return timesheet.laborLines.map((line) => {
    const column = columnsById.get(line.columnId);
    const member = crewById.get(line.employeeId);
    return {
      timesheetId: timesheet.id,
      date: timesheet.date,
      employeeId: line.employeeId,
      employeeNumber: member?.employeeNumber ?? "",
      employeeName: member?.name ?? "",
      costCodeId: line.costCodeId,
      costCode: column?.costCode ?? "",
      costCodeName: column?.costCodeName ?? "",
      poNumber: line.poNumber,
      workOrder: line.workOrder,
      regular: line.regular,
      overtime: line.overtime,
      doubleTime: line.doubleTime,
    };
  });
};

const sumLaborRows = (rows: (typeof laborLines.$inferSelect)[]): (typeof laborTotals.$inferSelect)[] => {
  const totalsByKey = new Map<string, typeof laborTotals.$inferSelect>();
  for (const row of rows) {
    const key = JSON.stringify([row.timesheetId, row.costCodeId, row.poNumber, row.workOrder]);
    const total = totalsByKey.get(key);
    if (total) Object.assign(total, addHours(total, row));
    else totalsByKey.set(key, { ...row });
  }
  return [...totalsByKey.values()];
};

const createExtraRows = ({ timesheet }: StoredTimesheet): (typeof extras.$inferSelect)[] => {
  const columnsById = indexColumns(timesheet);
  return timesheet.extras.map((extra) => ({
    ...extra,
    timesheetId: timesheet.id,
    costCode: columnsById.get(extra.columnId)?.costCode ?? "",
    costCodeName: columnsById.get(extra.columnId)?.costCodeName ?? "",
  }));
};

export const readTimesheet = async (db: Sql, id: string): Promise<Timesheet | null> => {
  const row = await db.select().from(timesheetDocuments).where(eq(timesheetDocuments.id, id)).get();
  return row?.document ?? null;
};

export const deleteTimesheets = async (db: Sql, ids: string[]): Promise<void> => {
  if (ids.length === 0) return;
  await db.delete(laborLines).where(isIn(laborLines.timesheetId, ids));
  await db.delete(laborTotals).where(isIn(laborTotals.timesheetId, ids));
  await db.delete(extras).where(isIn(extras.timesheetId, ids));
  await db.delete(timesheetDocuments).where(isIn(timesheetDocuments.id, ids));
  await db.delete(timesheets).where(isIn(timesheets.id, ids));
};

export const writeTimesheets = async (db: Sql, records: StoredTimesheet[]): Promise<void> => {
  if (records.length === 0) return;
  const documentRows = records.map(({ timesheet }) => ({ id: timesheet.id, document: timesheet }));
  await deleteTimesheets(
    db,
    documentRows.map((row) => row.id),
  );
  // A document is about 25 KB of JSON, which `replaceRows` would escape and SQLite would parse again.
  await db.insert(timesheetDocuments).values(documentRows);
  await replaceRows(db, timesheets, records.map(createSummaryRow));
  const laborRows = records.flatMap(createLaborRows);
  await replaceRows(db, laborLines, laborRows);
  await replaceRows(db, laborTotals, sumLaborRows(laborRows));
  await replaceRows(db, extras, records.flatMap(createExtraRows));
};
