import { and } from "drizzle-orm";

import { isIn, replaceRows } from "@/src/database/bulk";
import { exportedTimesheets } from "@/src/database/schema/payroll";
import { laborLines, timesheets } from "@/src/database/schema/timesheets";
import type { PayType } from "@/src/domain/timesheet";
import { formatCsv } from "@/src/exports/csv";
import type { SheetRange } from "@/src/services/timesheetHistory";
import type { Account } from "@/src/sync/account";

import { readCsvFileName } from "./csvFiles";
import type { ExportFile } from "./exportFile";
import { LABOR_JOIN, matchSheets, requireCompleteRange, sumHoursColumns } from "./scope";

const PAY_TYPE_CODES: [PayType, string][] = [
  ["regular", "REG"],
  ["overtime", "OT"],
  ["doubleTime", "DT"],
];

const PAYROLL_HEADER = [
  "date",
  "employee_number",
  "employee_name",
  "job_code",
  "job_name",
  "cost_code",
  "po_number",
  "work_order",
  "pay_type",
  "hours",
  "timesheet_id",
  "approved_by",
  "approved_at",
];

/** Takes the ids that the user was shown, so a pull during the export cannot change the file. */
export const createPayrollCsv = (
  account: Account,
  range: SheetRange,
  timesheetIds: string[],
): Promise<ExportFile> =>
  requireCompleteRange(account, range, async (db) => {
    const { employeeId, employeeNumber, employeeName, costCodeId, costCode, poNumber, workOrder } =
      laborLines;
    const { id, date, jobCode, jobName, reviewerName, reviewedAt } = timesheets;
    const lines = await db
      .select({
        sheet: { id, date, jobCode, jobName, reviewerName, reviewedAt },
        line: { employeeNumber, employeeName, costCode, poNumber, workOrder },
        hours: sumHoursColumns(laborLines),
      })
      .from(timesheets)
      .innerJoin(laborLines, LABOR_JOIN)
      .where(and(await matchSheets(db, range, ["approved"]), isIn(id, timesheetIds)))
      .groupBy(id, employeeId, costCodeId, poNumber, workOrder)
      .orderBy(date, employeeNumber, jobCode, costCode, poNumber, workOrder, id);

    const rows = lines.flatMap(({ sheet, line, hours }) =>
      PAY_TYPE_CODES.filter(([payType]) => hours[payType] !== 0).map(([payType, payTypeCode]) => [
        sheet.date,
        line.employeeNumber,
        line.employeeName,
        sheet.jobCode,
        sheet.jobName,
        line.costCode,
        line.poNumber,
        line.workOrder,
        payTypeCode,
        hours[payType],
        sheet.id,
        sheet.reviewerName,
        sheet.reviewedAt === null ? null : new Date(sheet.reviewedAt).toISOString(),
      ]),
    );
    return {
      fileName: await readCsvFileName(db, "payroll", range),
      content: formatCsv([PAYROLL_HEADER, ...rows]),
    };
  });

export const markSheetsExported = (
  { database, dependencies }: Account,
  timesheetIds: string[],
): Promise<void> => {
  const exportedAt = dependencies.clock.getTime();
  const rows = timesheetIds.map((timesheetId) => ({ timesheetId, exportedAt }));
  return database.write((db) => replaceRows(db, exportedTimesheets, rows));
};
