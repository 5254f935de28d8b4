import { countDistinct, type SQL } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { laborLines, laborTotals, timesheets } from "@/src/database/schema/timesheets";
import type { HoursSplit } from "@/src/domain/timesheet";

import { LABOR_JOIN, LABOR_TOTALS_JOIN, LATEST_DATE, sumHoursColumns } from "./scope";

export interface DayHours extends HoursSplit {
  date: string;
}

interface PersonHours extends HoursSplit {
  employeeId: string;
  employeeNumber: string;
  employeeName: string;
}

export interface EmployeeHours extends PersonHours {
  dayCount: number;
}

export interface EmployeeDayHours extends PersonHours {
  date: string;
}

/** One person on one sheet. */
export interface CrewAssignment extends EmployeeDayHours {
  timesheetId: string;
  jobCode: string;
  jobName: string;
  foremanName: string;
}

const PERSON_COLUMNS = {
  employeeId: laborLines.employeeId,
  employeeNumber: laborLines.employeeNumber,
  employeeName: laborLines.employeeName,
  ...sumHoursColumns(laborLines),
};

export const selectDayHours = (db: Sql, condition: SQL): Promise<DayHours[]> =>
  db
    .select({ date: timesheets.date, ...sumHoursColumns(laborTotals) })
    .from(timesheets)
    .innerJoin(laborTotals, LABOR_TOTALS_JOIN)
    .where(condition)
    .groupBy(timesheets.date)
    .orderBy(timesheets.date);

export const selectEmployeeDayHours = (db: Sql, condition: SQL | undefined): Promise<EmployeeDayHours[]> =>
  db
    .select({ date: timesheets.date, ...PERSON_COLUMNS })
    .from(timesheets)
    .innerJoin(laborLines, LABOR_JOIN)
    .where(condition)
    .groupBy(timesheets.date, laborLines.employeeId)
    .orderBy(timesheets.date, laborLines.employeeName);

export const selectEmployeeHours = (db: Sql, condition: SQL): Promise<EmployeeHours[]> =>
  db
    .select({ ...PERSON_COLUMNS, dayCount: countDistinct(timesheets.date), latestDate: LATEST_DATE })
    .from(timesheets)
    .innerJoin(laborLines, LABOR_JOIN)
    .where(condition)
    .groupBy(laborLines.employeeId)
    .orderBy(laborLines.employeeName);

export const selectCrewAssignments = (db: Sql, condition: SQL | undefined): Promise<CrewAssignment[]> =>
  db
    .select({
      timesheetId: timesheets.id,
      date: timesheets.date,
      jobCode: timesheets.jobCode,
      jobName: timesheets.jobName,
      foremanName: timesheets.foremanName,
      ...PERSON_COLUMNS,
    })
    .from(timesheets)
    .innerJoin(laborLines, LABOR_JOIN)
    .where(condition)
    .groupBy(timesheets.id, laborLines.employeeId)
    .orderBy(timesheets.date, timesheets.jobCode, timesheets.foremanName, laborLines.employeeName);
