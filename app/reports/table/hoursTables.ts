import type { TFunction } from "i18next";

import { listCalendarDates } from "@/src/domain/dates";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import type { DateRange } from "@/src/domain/reportRange";
import type { HoursSplit } from "@/src/domain/timesheet";
import type {
  CrewAssignment,
  DayHours,
  EmployeeDayHours,
  EmployeeHours,
} from "@/src/services/reports/hoursQueries";
import { capitalizeFirstLetter, type Formatters } from "@/src/utils/formatters";

import type { TableModel, TableRow } from "./tableModel";

export interface TableText extends Formatters {
  t: TFunction<["reports", "common"]>;
}

/** The expanded rows' ids, and the child rows that have loaded for them. */
interface Expansion<Child> {
  expandedIds: string[];
  children: Child[];
}

const WEEK_DAY_COUNT = 7;

const formatCells = ({ formatNumber }: TableText, hours: HoursSplit): string[] =>
  [hours.regular, hours.overtime, hours.doubleTime, getTotalHours(hours)].map(formatNumber);

const createHoursTable = (
  text: TableText,
  titleHeader: string,
  rows: TableRow[],
  total: HoursSplit,
): TableModel => {
  const { t } = text;
  return {
    titleHeader,
    headers: [
      t("common:hourTypesShort.regular"),
      t("common:hourTypesShort.overtime"),
      t("common:hourTypesShort.doubleTime"),
      t("table.total"),
    ],
    emphasizedColumnIndex: 3,
    minTitleWidth: 120,
    rows: [
      ...rows,
      { id: "total", variant: "total", title: t("table.total"), cells: formatCells(text, total) },
    ],
  };
};

export const createDailyTable = (
  text: TableText,
  days: DayHours[],
  range: DateRange,
  { expandedIds, children }: Expansion<EmployeeDayHours>,
): TableModel => {
  const needsMonth = listCalendarDates(range.fromDate, range.toDate).length > WEEK_DAY_COUNT;
  const rows = days.flatMap(({ date, ...hours }): TableRow[] => {
    const isExpanded = expandedIds.includes(date);
    const dayRow: TableRow = {
      id: date,
      variant: "item",
      title: needsMonth
        ? text.formatDate(date, "monthDay")
        : `${capitalizeFirstLetter(text.formatDate(date, "weekdayShort"))} ${Number(date.slice(8))}`,
      subtitle: needsMonth ? capitalizeFirstLetter(text.formatDate(date, "weekday")) : undefined,
      cells: formatCells(text, hours),
      action: { kind: "toggle", isExpanded },
    };
    if (!isExpanded) return [dayRow];
    const linkRow: TableRow = {
      id: `${date}/sheets`,
      variant: "link",
      title: text.t("table.openDaySheets"),
      cells: [],
      action: { kind: "listSheets", source: { date } },
    };
    const personRows = children
      .filter((person) => person.date === date)
      .map((person): TableRow => ({
        id: `${date}/${person.employeeId}`,
        variant: "child",
        title: person.employeeName,
        cells: formatCells(text, person),
        action: { kind: "listSheets", source: { date, employeeId: person.employeeId } },
      }));
    return [dayRow, linkRow, ...personRows];
  });
  const table = createHoursTable(text, text.t("table.date"), rows, sumHours(days));
  // A title such as "Mon 4" is short enough to leave room for the total on a 360-point phone.
  return needsMonth ? table : { ...table, minTitleWidth: 96 };
};

export const createCrewTable = (
  text: TableText,
  employees: EmployeeHours[],
  { expandedIds, children }: Expansion<CrewAssignment>,
): TableModel => {
  const rows = employees.flatMap((employee): TableRow[] => {
    const { employeeId } = employee;
    const isExpanded = expandedIds.includes(employeeId);
    const employeeRow: TableRow = {
      id: employeeId,
      variant: "item",
      title: employee.employeeName,
      subtitle: `${employee.employeeNumber} · ${text.t("table.days", { count: employee.dayCount })}`,
      cells: formatCells(text, employee),
      action: { kind: "toggle", isExpanded },
    };
    if (!isExpanded) return [employeeRow];
    const sheetRows = children
      .filter((assignment) => assignment.employeeId === employeeId)
      .map((assignment): TableRow => ({
        id: `${employeeId}/${assignment.timesheetId}`,
        variant: "child",
        title: capitalizeFirstLetter(text.formatDate(assignment.date)),
        subtitle: `${assignment.jobCode} · ${assignment.foremanName}`,
        cells: formatCells(text, assignment),
        action: { kind: "openSheet", timesheetId: assignment.timesheetId },
      }));
    return [employeeRow, ...sheetRows];
  });
  return {
    ...createHoursTable(text, text.t("table.employee"), rows, sumHours(employees)),
    minTitleWidth: 140,
  };
};
