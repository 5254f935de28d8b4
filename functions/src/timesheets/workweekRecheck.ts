import { type Company, jobSchema } from "@/src/domain/company";
import { listWorkweekDates } from "@/src/domain/dates";
import { getDocumentPath } from "@/src/domain/documents";
import { type Timesheet, type TimesheetFlag, timesheetSchema } from "@/src/domain/timesheet";
import { recheckWorkweekFlags } from "@/src/domain/timesheetFlags";

import { readDocumentsById } from "../readDocuments";
import type { DocumentReader, DocumentTransaction } from "../types";
import type { Workweeks } from "./dayTotals";

export interface WorkweekRecheck {
  /** The flags of the sheet whose status is changing. */
  flags: TimesheetFlag[];
  /** The other sheets whose flags differ from their stored ones. */
  changedSheets: { id: string; flags: TimesheetFlag[] }[];
}

/** Recomputes the flags of every sheet in `workweeks`, which must already reflect `timesheet`'s new status. */
export const recheckWorkweeks = async (
  reader: DocumentReader,
  company: Company,
  timesheet: Timesheet,
  workweeks: Workweeks,
): Promise<WorkweekRecheck> => {
  const countedIds = [...workweeks.values()]
    .flat()
    .flatMap((dayTotal) => dayTotal.entries.map((entry) => entry.timesheetId));
  const otherIds = countedIds.filter((id) => id !== timesheet.id);
  const otherSheetsById = await readDocumentsById(
    reader,
    company.id,
    "timesheets",
    otherIds,
    timesheetSchema,
  );
  const otherSheets = [...otherSheetsById.values()];
  const jobIds = [timesheet, ...otherSheets].map((sheet) => sheet.jobId);
  const jobs = await readDocumentsById(reader, company.id, "jobs", jobIds, jobSchema);

  const dates = listWorkweekDates(timesheet.date, company.workweekStartDay);
  const workweeksByEmployeeId = new Map(
    [...workweeks].map(([employeeId, dayTotals]) => [employeeId, dayTotals.map(({ entries }) => entries)]),
  );
  const recheckSheet = (sheet: Timesheet): TimesheetFlag[] =>
    recheckWorkweekFlags(sheet, {
      rule: jobs.get(sheet.jobId)?.overtimeRule ?? company.overtimeRule,
      dayIndex: dates.indexOf(sheet.date),
      workweeksByEmployeeId,
    });

  return {
    // A sheet that no longer counts keeps the flags that its approver saw.
    flags: countedIds.includes(timesheet.id) ? recheckSheet(timesheet) : timesheet.flags,
    changedSheets: otherSheets.flatMap((sheet) => {
      const flags = recheckSheet(sheet);
      // Both sides have the schema's key order, so equal flags have equal JSON.
      return JSON.stringify(flags) === JSON.stringify(sheet.flags) ? [] : [{ id: sheet.id, flags }];
    }),
  };
};

/** Leaves `version` as it is, so that a queued review of one of these sheets stays valid. */
export const writeChangedFlags = (
  transaction: DocumentTransaction,
  companyId: string,
  { changedSheets }: WorkweekRecheck,
): void => {
  for (const { id, flags } of changedSheets) {
    transaction.updateDocument(getDocumentPath(companyId, "timesheets", id), { flags });
  }
};
