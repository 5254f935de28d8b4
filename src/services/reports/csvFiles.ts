import { eq, type SQL } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { jobs } from "@/src/database/schema/reference";
import { getTotalHours } from "@/src/domain/hoursTotals";
import type { HoursSplit } from "@/src/domain/timesheet";
import { type CsvCell, formatCsv } from "@/src/exports/csv";
import type { SheetRange } from "@/src/services/timesheetHistory";
import type { Account } from "@/src/sync/account";

import {
  type ChargeKey,
  getHoursPerUnit,
  mergeCostGroups,
  selectCostGroups,
  selectExtraTotals,
  selectLaborTotals,
} from "./costQueries";
import { createFileName, type ExportFile } from "./exportFile";
import { selectCrewAssignments, selectDayHours } from "./hoursQueries";
import type { ReportKind, ReportQuery } from "./reports";
import { matchCountedSheets, requireCompleteRange } from "./scope";

// Column names are the same in every language, because imports map them. No file has a totals row,
// so a column's sum is its total.

type CsvReader = (db: Sql, condition: SQL) => Promise<CsvCell[][]>;

const HOURS_HEADER = ["regular_hours", "overtime_hours", "double_time_hours", "total_hours"];
const COST_CODE_HEADER = ["job_code", "cost_code", "cost_code_name"];
const SUMMARY_KEYS: ChargeKey[] = ["costCodeId", "poNumber", "workOrder"];

const listHoursCells = (hours: HoursSplit): number[] => [
  hours.regular,
  hours.overtime,
  hours.doubleTime,
  getTotalHours(hours),
];

const readDailyHoursRows: CsvReader = async (db, condition) => [
  ["date", ...HOURS_HEADER],
  ...(await selectDayHours(db, condition)).map((day) => [day.date, ...listHoursCells(day)]),
];

const readProductionRows: CsvReader = async (db, condition) => {
  const groups = await selectCostGroups(db, condition, ["costCodeId"], "production");
  const rows = groups.flatMap(({ charge, hours, extraTotals }): CsvCell[][] => {
    const codeCells = [charge.jobCode, charge.costCode, charge.costCodeName];
    if (extraTotals.length === 0) return [[...codeCells, null, null, hours, null]];
    return extraTotals.map(({ quantity, unit }, index) => [
      ...codeCells,
      quantity,
      unit,
      index === 0 ? hours : null,
      getHoursPerUnit(hours, quantity),
    ]);
  });
  return [[...COST_CODE_HEADER, "quantity", "unit", "labor_hours", "hours_per_unit"], ...rows];
};

const readSummaryRows: CsvReader = async (db, condition) => {
  const groups = mergeCostGroups(
    SUMMARY_KEYS,
    await selectLaborTotals(db, condition, SUMMARY_KEYS),
    await selectExtraTotals(db, condition, [...SUMMARY_KEYS, "description"]),
  );
  const rows = groups.flatMap(({ charge, hours, extraTotals }): CsvCell[][] => {
    const chargeCells = [
      charge.jobCode,
      charge.costCode,
      charge.costCodeName,
      charge.poNumber,
      charge.workOrder,
    ];
    return [
      ...(hours > 0 ? [[...chargeCells, "labor", null, hours, null, null]] : []),
      ...extraTotals.map((extra) => [
        ...chargeCells,
        extra.kind,
        extra.description,
        null,
        extra.quantity,
        extra.unit,
      ]),
    ];
  });
  const header = [...COST_CODE_HEADER, "po_number", "work_order", "category", "description"];
  return [[...header, "labor_hours", "quantity", "unit"], ...rows];
};

const readCrewRows: CsvReader = async (db, condition) => [
  [
    "date",
    "employee_number",
    "employee_name",
    "job_code",
    "job_name",
    "foreman",
    ...HOURS_HEADER,
    "timesheet_id",
  ],
  ...(await selectCrewAssignments(db, condition)).map((row) => [
    row.date,
    row.employeeNumber,
    row.employeeName,
    row.jobCode,
    row.jobName,
    row.foremanName,
    ...listHoursCells(row),
    row.timesheetId,
  ]),
];

const CSV_FORMATS: Record<ReportKind, { name: string; readRows: CsvReader }> = {
  dailyHours: { name: "daily-hours", readRows: readDailyHoursRows },
  production: { name: "production", readRows: readProductionRows },
  summary: { name: "summary", readRows: readSummaryRows },
  crews: { name: "crews", readRows: readCrewRows },
};

export const readCsvFileName = async (db: Sql, name: string, range: SheetRange): Promise<string> => {
  const job =
    range.jobId === null ? undefined : await db.select().from(jobs).where(eq(jobs.id, range.jobId)).get();
  return createFileName([name, job?.code ?? "", range.fromDate, range.toDate], "csv");
};

export const createReportCsv = (account: Account, query: ReportQuery): Promise<ExportFile> =>
  requireCompleteRange(account, query, async (db) => {
    const { name, readRows } = CSV_FORMATS[query.kind];
    return {
      fileName: await readCsvFileName(db, query.isApprovedOnly ? `${name}-approved` : name, query),
      content: formatCsv(await readRows(db, await matchCountedSheets(db, query))),
    };
  });
