import { z } from "zod";

import type { Company } from "@/src/domain/company";
import { listWorkweekDates } from "@/src/domain/dates";
import { getDocumentPath } from "@/src/domain/documents";
import { getTotalHours, sumHours, sumHoursByEmployee } from "@/src/domain/hoursTotals";
import type { Timesheet } from "@/src/domain/timesheet";

import { readDocumentsById } from "../readDocuments";
import type { DocumentReader, DocumentTransaction } from "../types";

/** One person's hours on each pending or approved sheet of one date. */
const dayTotalSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  date: z.string(),
  entries: z.array(
    z.object({ timesheetId: z.string(), regular: z.number(), overtime: z.number(), doubleTime: z.number() }),
  ),
});
export type DayTotal = z.infer<typeof dayTotalSchema>;

/** The seven day totals of each person, in workweek order. */
export type Workweeks = Map<string, DayTotal[]>;

type SheetHours = Pick<Timesheet, "id" | "date" | "laborLines">;

const getDayTotalId = (employeeId: string, date: string): string => `${employeeId}_${date}`;

/**
 * Reads the workweek of everyone who has hours on the sheet, without the sheet's own entries. In a
 * transaction this locks missing documents too, which serializes sheets that share a person and no others.
 */
export const readOtherHours = async (
  reader: DocumentReader,
  company: Company,
  timesheet: SheetHours,
): Promise<Workweeks> => {
  const dates = listWorkweekDates(timesheet.date, company.workweekStartDay);
  const employeeIds = [...sumHoursByEmployee(timesheet.laborLines)]
    .filter(([, hours]) => getTotalHours(hours) > 0)
    .map(([employeeId]) => employeeId);
  const ids = employeeIds.flatMap((employeeId) => dates.map((date) => getDayTotalId(employeeId, date)));
  const dayTotals = await readDocumentsById(reader, company.id, "employeeDayTotals", ids, dayTotalSchema);

  const getDayTotal = (employeeId: string, date: string): DayTotal => {
    const id = getDayTotalId(employeeId, date);
    const entries = dayTotals.get(id)?.entries.filter((entry) => entry.timesheetId !== timesheet.id) ?? [];
    return { id, employeeId, date, entries };
  };
  return new Map(
    employeeIds.map((employeeId) => [employeeId, dates.map((date) => getDayTotal(employeeId, date))]),
  );
};

const listDayTotals = (workweeks: Workweeks, date: string): DayTotal[] =>
  [...workweeks.values()].flat().filter((dayTotal) => dayTotal.date === date);

export const getDayHoursByEmployee = (workweeks: Workweeks, date: string): Map<string, number> =>
  new Map(
    listDayTotals(workweeks, date).map(({ employeeId, entries }) => [
      employeeId,
      getTotalHours(sumHours(entries)),
    ]),
  );

export const addSheetHours = (workweeks: Workweeks, timesheet: SheetHours): Workweeks => {
  const hoursByEmployeeId = sumHoursByEmployee(timesheet.laborLines);
  const addEntry = (dayTotal: DayTotal): DayTotal => {
    const hours = hoursByEmployeeId.get(dayTotal.employeeId);
    return hours && dayTotal.date === timesheet.date
      ? { ...dayTotal, entries: [...dayTotal.entries, { timesheetId: timesheet.id, ...hours }] }
      : dayTotal;
  };
  return new Map([...workweeks].map(([employeeId, dayTotals]) => [employeeId, dayTotals.map(addEntry)]));
};

export const writeDayTotals = (
  transaction: DocumentTransaction,
  companyId: string,
  workweeks: Workweeks,
  date: string,
): void => {
  for (const dayTotal of listDayTotals(workweeks, date)) {
    const path = getDocumentPath(companyId, "employeeDayTotals", dayTotal.id);
    if (dayTotal.entries.length > 0) transaction.setDocument(path, dayTotal);
    else transaction.deleteDocument(path);
  }
};
