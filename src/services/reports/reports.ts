import { count, type SQL, sql } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { timesheets } from "@/src/database/schema/timesheets";
import { getPresetRange, type RangePreset } from "@/src/domain/reportRange";
import type { Account } from "@/src/sync/account";

import {
  type ChargeKey,
  type CostGroup,
  type ExtraTotal,
  selectCostGroups,
  selectExtraTotals,
} from "./costQueries";
import { type DayHours, type EmployeeHours, selectDayHours, selectEmployeeHours } from "./hoursQueries";
import {
  listUncountedStatuses,
  matchCountedSheets,
  matchSheets,
  type RangeResult,
  readCompleteRange,
  type ReportFilter,
  sumColumn,
} from "./scope";

export const REPORT_KINDS = ["dailyHours", "production", "summary", "crews"] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const SUMMARY_GROUPINGS = ["costCode", "order"] as const;
export type SummaryGrouping = (typeof SUMMARY_GROUPINGS)[number];

export interface ReportQuery extends ReportFilter {
  kind: ReportKind;
  /** Only the summary uses it. */
  grouping: SummaryGrouping;
}

interface SheetTotals {
  totalHours: number;
  sheetCount: number;
  unapprovedCount: number;
}

export interface CostRows {
  kind: "production" | "summary";
  grouping: SummaryGrouping;
  groups: CostGroup[];
  /** One total for each kind and unit. */
  extraTotals: ExtraTotal[];
}

type ReportRows =
  { kind: "dailyHours"; days: DayHours[] } | { kind: "crews"; employees: EmployeeHours[] } | CostRows;

/** The range's submitted sheets that the figures omit and that can still be approved. */
interface UncountedSheets {
  sheetCount: number;
  totalHours: number;
}

export type Report = SheetTotals & ReportRows & { uncounted: UncountedSheets };

const GROUPING_KEYS: Record<SummaryGrouping, ChargeKey[]> = {
  costCode: ["costCodeId"],
  order: ["poNumber", "workOrder"],
};

const selectSheetTotals = async (db: Sql, condition: SQL): Promise<SheetTotals> => {
  const totals = await db
    .select({
      totalHours: sumColumn(timesheets.totalHours),
      sheetCount: count(),
      unapprovedCount: sumColumn(sql`${timesheets.status} <> 'approved'`),
    })
    .from(timesheets)
    .where(condition)
    .get();
  return totals ?? { totalHours: 0, sheetCount: 0, unapprovedCount: 0 };
};

const selectReportRows = async (db: Sql, condition: SQL, query: ReportQuery): Promise<ReportRows> => {
  const { kind } = query;
  if (kind === "dailyHours") return { kind, days: await selectDayHours(db, condition) };
  if (kind === "crews") return { kind, employees: await selectEmployeeHours(db, condition) };

  const grouping = kind === "production" ? "costCode" : query.grouping;
  const extraKind = kind === "production" ? kind : undefined;
  return {
    kind,
    grouping,
    groups: await selectCostGroups(db, condition, GROUPING_KEYS[grouping], extraKind),
    extraTotals: await selectExtraTotals(db, condition, [], extraKind),
  };
};

export const getReport = (account: Account, query: ReportQuery): Promise<RangeResult<Report>> =>
  readCompleteRange(account, query, async (db) => {
    const condition = await matchCountedSheets(db, query);
    const uncountedCondition = await matchSheets(db, query, listUncountedStatuses(query));
    const { sheetCount, totalHours } = await selectSheetTotals(db, uncountedCondition);
    return {
      ...(await selectSheetTotals(db, condition)),
      ...(await selectReportRows(db, condition, query)),
      uncounted: { sheetCount, totalHours },
    };
  });

/** Last week, while it has sheets and this week has none yet. */
export const getDefaultPreset = ({ database }: Account, today: string): Promise<RangePreset> =>
  database.read(async (db) => {
    const { company } = await readProfile(db);
    const hasSheets = async (preset: RangePreset): Promise<boolean> => {
      const range = getPresetRange(preset, today, company.workweekStartDay);
      const condition = await matchCountedSheets(db, { ...range, jobId: null, isApprovedOnly: false });
      return (await db.select({ id: timesheets.id }).from(timesheets).where(condition).limit(1)).length > 0;
    };
    return !(await hasSheets("thisWeek")) && (await hasSheets("lastWeek")) ? "lastWeek" : "thisWeek";
  });
