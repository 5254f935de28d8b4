import { and, desc, eq } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { jobs } from "@/src/database/schema/reference";
import { timesheetCopies, timesheets } from "@/src/database/schema/timesheets";
import { readEditor, writeEditor } from "@/src/database/timesheetEditors";
import { readTimesheet } from "@/src/database/timesheets";
import type { Job } from "@/src/domain/company";
import { getLocalDate } from "@/src/domain/dates";
import { ReasonError } from "@/src/domain/reason";
import {
  isTimesheetEditable,
  type StatusEvent,
  type Timesheet,
  type TimesheetContent,
  timesheetContentSchema,
  type TimesheetStatus,
} from "@/src/domain/timesheet";
import { createEmptyContent, getLatestSheetDate } from "@/src/domain/timesheetEditing";
import { getSameDayHours } from "@/src/domain/timesheetHours";
import { listDayTotalRefusals, validateSubmission } from "@/src/domain/timesheetValidation";
import { createWizardState, pruneWizardState, type WizardState } from "@/src/domain/wizardState";
import type { Account } from "@/src/sync/account";
import { deleteEditor, queueSubmission, storeDraft } from "@/src/sync/timesheets/commands";

import { createSplitContextQuery, readSplitContext } from "./knownHours";

export interface EditableTimesheet {
  timesheetId: string;
  content: TimesheetContent;
  state: WizardState;
  /** False for a new sheet, which is stored on its first change. */
  isStored: boolean;
  isJobFixed: boolean;
  /** The event that sent the sheet back, with the approver's comment or the server's reasons. */
  sentBackEvent: StatusEvent | null;
}

export interface ReadOnlyTimesheet {
  timesheetId: string;
  /** Null if the sheet is no longer on the device. */
  status: TimesheetStatus | null;
}

export type OpenResult =
  { isEditable: true; sheet: EditableTimesheet } | { isEditable: false; sheet: ReadOnlyTimesheet };

/** The job of the user's newest sheet, or their only job. Otherwise the user has to choose. */
const findDefaultJob = async (db: Sql, userId: string): Promise<Job | null> => {
  const lastUsed = await db
    .select({ job: jobs })
    .from(timesheets)
    .innerJoin(jobs, eq(jobs.id, timesheets.jobId))
    .where(and(eq(timesheets.foremanId, userId), eq(jobs.active, true)))
    .orderBy(desc(timesheets.createdAt))
    .limit(1)
    .get();
  if (lastUsed) return lastUsed.job;
  const activeJobs = await db.select().from(jobs).where(eq(jobs.active, true)).limit(2);
  return activeJobs.length === 1 ? (activeJobs[0] ?? null) : null;
};

const canEdit = (account: Account, timesheet: Timesheet | null): timesheet is Timesheet =>
  timesheet !== null && timesheet.foremanId === account.userId && isTimesheetEditable(timesheet.status);

export const openNewTimesheet = (account: Account): Promise<OpenResult> =>
  account.database.read(async (db) => {
    const { clock, createId } = account.dependencies;
    const job = await findDefaultJob(db, account.userId);
    const sheet: EditableTimesheet = {
      timesheetId: createId(),
      content: createEmptyContent(job, getLocalDate(clock.getTime())),
      state: createWizardState("job"),
      isStored: false,
      isJobFixed: false,
      sentBackEvent: null,
    };
    return { isEditable: true, sheet };
  });

export const openTimesheet = (account: Account, timesheetId: string): Promise<OpenResult> =>
  account.database.read(async (db) => {
    const timesheet = await readTimesheet(db, timesheetId);
    const status = timesheet?.status ?? null;
    if (!canEdit(account, timesheet)) return { isEditable: false, sheet: { timesheetId, status } };

    const { state, workingCopy } = await readEditor(db, timesheetId);
    const content = workingCopy ?? timesheetContentSchema.parse(timesheet);
    const sheet: EditableTimesheet = {
      timesheetId,
      content,
      state: pruneWizardState(state ?? createWizardState(content.crew.length > 0 ? "hours" : "job"), content),
      isStored: true,
      isJobFixed: timesheet.isAccepted,
      sentBackEvent: status === "sent_back" ? (timesheet.statusHistory.at(-1) ?? null) : null,
    };
    return { isEditable: true, sheet };
  });

export interface TimesheetEdit {
  timesheetId: string;
  /** The content that the wizard last read or wrote, or null if the sheet is not stored yet. */
  baseContent: TimesheetContent | null;
  /** The same object as `baseContent` if only the state changed. */
  content: TimesheetContent;
  state: WizardState;
}

/** `superseded` means that the stored sheet is no longer the one that the edit was based on. */
export type EditOutcome = "stored" | "superseded";

const isSameContent = (stored: TimesheetContent, base: TimesheetContent): boolean => {
  const isSerializedEqual = (left: TimesheetContent, right: TimesheetContent): boolean =>
    timesheetContentSchema
      .keyof()
      .options.every((key) => JSON.stringify(left[key]) === JSON.stringify(right[key]));
  // A pulled sheet can order its keys differently. Parsing normalizes the order but is slower, so it comes second.
  return (
    isSerializedEqual(stored, base) ||
    isSerializedEqual(timesheetContentSchema.parse(stored), timesheetContentSchema.parse(base))
  );
};

/** Runs `write` unless a pull replaced the sheet. Then the server's version wins and the edit is kept as a copy. */
const writeUnlessSuperseded = (
  account: Account,
  { timesheetId, baseContent, content }: TimesheetEdit,
  write: (db: Sql, timesheet: Timesheet | null) => Promise<void>,
): Promise<EditOutcome> =>
  account.database.write(async (db) => {
    const timesheet = await readTimesheet(db, timesheetId);
    const { workingCopy } = await readEditor(db, timesheetId);
    const isCurrent =
      baseContent === null ||
      (canEdit(account, timesheet) && isSameContent(workingCopy ?? timesheet, baseContent));
    if (isCurrent) {
      await write(db, timesheet);
      return "stored";
    }
    await deleteEditor(db, timesheetId);
    const unsentContent = content === baseContent ? workingCopy : content;
    if (unsentContent) {
      const { clock, createId } = account.dependencies;
      await db
        .insert(timesheetCopies)
        .values({ id: createId(), timesheetId, createdAt: clock.getTime(), content: unsentContent });
    }
    return "superseded";
  });

/** A draft's changes go into the sheet and are uploaded. A sent-back sheet's changes stay on the device. */
export const saveTimesheet = (account: Account, edit: TimesheetEdit): Promise<EditOutcome> =>
  writeUnlessSuperseded(account, edit, async (db, timesheet) => {
    const { timesheetId, baseContent, content, state } = edit;
    if (content === baseContent) return writeEditor(db, timesheetId, { state });
    if (timesheet?.status === "sent_back") return writeEditor(db, timesheetId, { state, content });
    await storeDraft(account, db, timesheetId, content);
    await writeEditor(db, timesheetId, { state });
  });

/** Queues a stored sheet, or throws a `ReasonError` with the first rule that it breaks. */
export const submitTimesheet = (account: Account, edit: TimesheetEdit): Promise<EditOutcome> =>
  writeUnlessSuperseded(account, edit, async (db) => {
    const { timesheetId, content, state } = edit;
    if (state.invalidEntries.length > 0) throw new ReasonError({ code: "hoursEntriesInvalid" });
    const latestDate = getLatestSheetDate(account.dependencies.clock.getTime());
    const splitContext = await readSplitContext(db, createSplitContextQuery(timesheetId, content));
    const [reason] = [
      ...validateSubmission(content, { latestDate, foremanId: account.userId }),
      ...listDayTotalRefusals(content, getSameDayHours(splitContext)),
    ];
    if (reason) throw new ReasonError(reason);
    await queueSubmission(account, db, timesheetId, content);
  });
