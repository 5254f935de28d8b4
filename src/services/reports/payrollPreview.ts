import { eq } from "drizzle-orm";

import { exportedTimesheets } from "@/src/database/schema/payroll";
import { timesheets } from "@/src/database/schema/timesheets";
import { getLocalDate, listCalendarDates } from "@/src/domain/dates";
import { TIMESHEET_STATUSES, type TimesheetFlag } from "@/src/domain/timesheet";
import type { SheetRange } from "@/src/services/timesheetHistory";
import type { Account } from "@/src/sync/account";

import { SHEET_COLUMNS, type SheetSummary } from "./drillDown";
import { matchSheets, type RangeResult, readCompleteRange } from "./scope";

/**
 * `sinceLastExport` selects by what was exported and not by time: an approval can reach this device
 * after an export that it preceded, and a time boundary would skip it.
 */
export type ApprovalFilter =
  { kind: "all" } | { kind: "sinceLastExport" } | { kind: "sinceDate"; date: string };

export interface PayrollSheet extends SheetSummary {
  reviewedAt: number | null;
  exportedAt: number | null;
  /** The people whose overtime disagrees with the rule. */
  mismatches: TimesheetFlag["subjects"];
}

export interface ForemanGap {
  foremanId: string;
  foremanName: string;
  dates: string[];
}

export interface PayrollPreview {
  mismatchedSheets: PayrollSheet[];
  unapprovedSheets: PayrollSheet[];
  approvedSheets: PayrollSheet[];
  gaps: ForemanGap[];
  /** The latest export that held any of the range's sheets. */
  lastExportAt: number | null;
}

/** A rejected sheet will never be paid, so its day counts as having no sheet. */
const PAYABLE_STATUSES = TIMESHEET_STATUSES.filter((status) => status !== "rejected");

const listForemanGaps = (sheets: SheetSummary[], dates: string[]): ForemanGap[] => {
  const gapsByForemanId = new Map<string, ForemanGap>();
  for (const { foremanId, foremanName, date } of sheets) {
    const remainingDates = gapsByForemanId.get(foremanId)?.dates ?? dates;
    gapsByForemanId.set(foremanId, {
      foremanId,
      foremanName,
      dates: remainingDates.filter((other) => other !== date),
    });
  }
  return [...gapsByForemanId.values()].filter((gap) => gap.dates.length > 0);
};

export const getPayrollPreview = (
  account: Account,
  range: SheetRange,
  today: string,
): Promise<RangeResult<PayrollPreview>> =>
  readCompleteRange(account, range, async (db) => {
    const rows = await db
      .select({
        ...SHEET_COLUMNS,
        flags: timesheets.flags,
        reviewedAt: timesheets.reviewedAt,
        exportedAt: exportedTimesheets.exportedAt,
      })
      .from(timesheets)
      .leftJoin(exportedTimesheets, eq(exportedTimesheets.timesheetId, timesheets.id))
      .where(await matchSheets(db, range, PAYABLE_STATUSES))
      .orderBy(timesheets.date, timesheets.foremanName);
    const sheets = rows.map(({ flags, ...sheet }) => ({
      ...sheet,
      mismatches: flags.find((flag) => flag.kind === "overtimeMismatch")?.subjects ?? [],
    }));
    const elapsedDates = listCalendarDates(range.fromDate, range.toDate).filter((date) => date <= today);
    return {
      mismatchedSheets: sheets.filter((sheet) => sheet.mismatches.length > 0),
      unapprovedSheets: sheets.filter((sheet) => sheet.status !== "approved"),
      approvedSheets: sheets.filter((sheet) => sheet.status === "approved"),
      gaps: listForemanGaps(sheets, elapsedDates),
      lastExportAt: sheets.reduce((latest, sheet) => Math.max(latest, sheet.exportedAt ?? 0), 0) || null,
    };
  });

/** `sinceDate` starts at midnight in the device's time zone. */
export const filterApprovedSheets = (sheets: PayrollSheet[], filter: ApprovalFilter): PayrollSheet[] => {
  if (filter.kind === "all") return sheets;
  if (filter.kind === "sinceLastExport") return sheets.filter((sheet) => sheet.exportedAt === null);
  return sheets.filter((sheet) => getLocalDate(sheet.reviewedAt ?? 0) >= filter.date);
};

export const sumSheetHours = (sheets: SheetSummary[]): number =>
  sheets.reduce((sum, sheet) => sum + sheet.totalHours, 0);
