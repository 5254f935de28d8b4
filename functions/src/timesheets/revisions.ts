import { getDocumentPath } from "@/src/domain/documents";
import { type Timesheet, type TimesheetChange, timesheetContentSchema } from "@/src/domain/timesheet";
import { listTimesheetChanges } from "@/src/domain/timesheetChanges";

import { readDocument } from "../readDocuments";
import type { DocumentReader, DocumentTransaction } from "../types";

const getRevisionPath = (companyId: string, { id, revisionCount }: Timesheet): string =>
  `${getDocumentPath(companyId, "timesheets", id)}/revisions/${revisionCount}`;

/** Compares the sheet's content with its last accepted revision, if it has one. */
export const readChangeSummary = async (
  reader: DocumentReader,
  companyId: string,
  timesheet: Timesheet,
): Promise<TimesheetChange[]> => {
  if (timesheet.revisionCount === 0) return [];
  const revision = await readDocument(reader, getRevisionPath(companyId, timesheet), timesheetContentSchema);
  return revision ? listTimesheetChanges(revision, timesheet) : [];
};

/** Stores the content as revision number `revisionCount`. */
export const writeRevision = (
  transaction: DocumentTransaction,
  companyId: string,
  timesheet: Timesheet,
  acceptedAt: number,
): void => {
  const { foremanId, foremanName, submittedAt, version, revisionCount } = timesheet;
  transaction.setDocument(getRevisionPath(companyId, timesheet), {
    ...timesheetContentSchema.parse(timesheet),
    id: String(revisionCount),
    foremanId,
    foremanName,
    submittedAt,
    acceptedAt,
    version,
  });
};
