import { addCalendarDays, getUtcDate, HOUR_MS } from "@/src/domain/dates";
import type { Reason } from "@/src/domain/reason";
import { type Timesheet, timesheetContentSchema, timesheetSchema } from "@/src/domain/timesheet";
import { listChangedOrders, listSubmissionFlags } from "@/src/domain/timesheetFlags";
import { listDayTotalRefusals, validateSubmission } from "@/src/domain/timesheetValidation";

import { readCompany } from "../readDocuments";
import type { DocumentReader } from "../types";
import { addSheetHours, getDayHoursByEmployee, readOtherHours, type Workweeks } from "./dayTotals";
import {
  applyReferenceValues,
  listInactiveReferences,
  listReferenceRefusals,
  readReferences,
} from "./references";
import { readChangeSummary } from "./revisions";
import { recheckWorkweeks, type WorkweekRecheck } from "./workweekRecheck";

/** The largest UTC offset in use. The server does not know the device's time zone. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Leaves 64 KiB of Firestore's 1 MiB for the review and for flags that later sheets add. */
const MAX_ACCEPTED_BYTE_COUNT = 960 * 1024;

export interface ValidSubmission {
  isValid: true;
  /** Holds the reference data's values, the flags and the change summary. Its status is still queued. */
  timesheet: Timesheet;
  workweeks: Workweeks;
  recheck: WorkweekRecheck;
}

type SubmissionResult = ValidSubmission | { isValid: false; reasons: Reason[] };

const refuseSubmission = (reasons: Reason[]): SubmissionResult => ({ isValid: false, reasons });

/** Does all of an acceptance's reads. Cheap checks come first, so an invalid sheet locks no day total. */
export const checkSubmission = async (
  reader: DocumentReader,
  companyId: string,
  data: Record<string, unknown>,
  now: number,
): Promise<SubmissionResult> => {
  const upload = timesheetSchema.safeParse(data).data;
  if (!upload) return refuseSubmission([{ code: "sheetUnreadable" }]);

  const uploadedContent = timesheetContentSchema.parse(upload);
  const latestDate = addCalendarDays(getUtcDate(now + MAX_UTC_OFFSET_MS), 1);
  const contentRefusals = validateSubmission(uploadedContent, { latestDate, foremanId: upload.foremanId });
  if (contentRefusals.length > 0) return refuseSubmission(contentRefusals);

  const [company, references] = await Promise.all([
    readCompany(reader, companyId),
    readReferences(reader, companyId, uploadedContent),
  ]);
  if (!references)
    return refuseSubmission([{ code: "referenceJobMissing", params: { name: upload.jobName } }]);
  const referenceRefusals = listReferenceRefusals(uploadedContent, references);
  if (referenceRefusals.length > 0) return refuseSubmission(referenceRefusals);

  const foreman = { id: upload.foremanId, name: upload.foremanName };
  const content = applyReferenceValues(uploadedContent, references, foreman);
  const flags = listSubmissionFlags(content, {
    rosterEmployeeIds: references.job.employeeIds,
    inactiveSubjects: listInactiveReferences(references),
    changedOrderSubjects: listChangedOrders(uploadedContent, [...references.tasks.values()]),
    isResubmission: upload.isAccepted,
  });
  const submission = { ...upload, ...content, flags };
  const changeSummary = await readChangeSummary(reader, companyId, submission);

  const otherHours = await readOtherHours(reader, company, submission);
  const dayTotalRefusals = listDayTotalRefusals(content, getDayHoursByEmployee(otherHours, content.date));
  if (dayTotalRefusals.length > 0) return refuseSubmission(dayTotalRefusals);

  const workweeks = addSheetHours(otherHours, submission);
  const recheck = await recheckWorkweeks(reader, company, submission, workweeks);
  const timesheet = { ...submission, flags: recheck.flags, changeSummary };
  if (Buffer.byteLength(JSON.stringify(timesheet)) > MAX_ACCEPTED_BYTE_COUNT) {
    return refuseSubmission([{ code: "sheetTooLarge" }]);
  }
  return { isValid: true, timesheet, workweeks, recheck };
};
