import { readDocument } from "@/functions/src/readDocuments";
import { acceptTimesheet } from "@/functions/src/timesheets/acceptTimesheet";
import { reviewTimesheet } from "@/functions/src/timesheets/reviewTimesheet";
import {
  addCalendarDays,
  getLocalDate,
  getUtcMidnight,
  HOUR_MS,
  listCalendarDates,
  MINUTE_MS,
} from "@/src/domain/dates";
import { getDocumentPath } from "@/src/domain/documents";
import type { ReviewRequest } from "@/src/domain/review";
import {
  type Timesheet,
  TIMESHEET_FORMAT_VERSION,
  timesheetSchema,
  type TimesheetUpload,
} from "@/src/domain/timesheet";

import { createHandlerContext, requireValue, getUser, type HistoryContext } from "./history";
import { DEMO_LOGINS } from "./logins";
import { buildUnsignedContent, type SheetDraft, signContent } from "./timesheetContent";
import { APPROVED_STEPS, CREW_PLANS, type SheetStep } from "./timesheetPlans";

const HISTORY_DAY_COUNT = 21;

/** Hours after the sheet's local midnight: that evening, the next morning and the next noon. */
const STEP_HOURS = [17.5, 32.2, 36];

/** The weekdays before today, newest first. */
const listWorkdays = (now: number): string[] => {
  const today = getLocalDate(now);
  return listCalendarDates(addCalendarDays(today, -HISTORY_DAY_COUNT), addCalendarDays(today, -1))
    .filter((date) => ![0, 6].includes(new Date(getUtcMidnight(date)).getUTCDay()))
    .reverse();
};

const getStepTime = ({ date, plan }: SheetDraft, stepIndex: number): number =>
  Date.parse(`${date}T00:00`) +
  requireValue(STEP_HOURS[stepIndex], `time for step ${stepIndex}`) * HOUR_MS +
  plan.crewCount * MINUTE_MS;

const readSheet = ({ store, records }: HistoryContext, id: string): Promise<Timesheet | null> =>
  readDocument(store, getDocumentPath(records.company.id, "timesheets", id), timesheetSchema);

const runStep = async (
  context: HistoryContext,
  id: string,
  sheet: SheetDraft,
  step: SheetStep,
  stepIndex: number,
): Promise<void> => {
  const { store, records } = context;
  const companyId = records.company.id;
  const time = getStepTime(sheet, stepIndex);
  const handlerContext = createHandlerContext(context, time);
  const mutationId = `${id}-${stepIndex}`;
  const stored = await readSheet(context, id);

  if (step.action !== "draft" && step.action !== "submit") {
    const userId = getUser(context, DEMO_LOGINS.approver.name).id;
    const request: ReviewRequest = {
      mutationId,
      authorId: userId,
      timesheetId: id,
      version: requireValue(stored, `sheet "${id}"`).version,
      decision: step.action,
      comment: step.comment ?? "",
      requiresNoFlags: false,
    };
    const { refusal } = await reviewTimesheet(handlerContext, { userId, companyId }, request);
    if (refusal) throw new Error(`The review of demo sheet "${id}" was refused with code "${refusal.code}"`);
    return;
  }

  const isDraft = step.action === "draft";
  const variedSheet = { ...sheet, variation: isDraft ? {} : (step.variation ?? {}) };
  const content = buildUnsignedContent(records, variedSheet);
  const upload: TimesheetUpload = {
    ...(isDraft ? content : signContent(content, variedSheet, time)),
    id,
    formatVersion: TIMESHEET_FORMAT_VERSION,
    foremanId: sheet.foreman.id,
    foremanName: sheet.foreman.name,
    status: isDraft ? "draft" : "queued",
    isDeleted: false,
    version: (stored?.version ?? 0) + 1,
    mutationId,
    createdAt: stored?.createdAt ?? time - HOUR_MS,
    submittedAt: isDraft ? null : time,
  };
  store.putDocument(getDocumentPath(companyId, "timesheets", id), { ...stored, ...upload }, time);
  await acceptTimesheet(handlerContext, companyId, id);

  const result = await readSheet(context, id);
  if (result?.status === "sent_back") {
    throw new Error(
      `Demo sheet "${id}" was refused: ${JSON.stringify(result.statusHistory.at(-1)?.reasons)}`,
    );
  }
};

/** Files and reviews three weeks of sheets through the real handlers, oldest first. */
export const addTimesheetHistory = async (context: HistoryContext): Promise<void> => {
  for (const [workdayIndex, date] of [...listWorkdays(context.now).entries()].reverse()) {
    for (const [planIndex, plan] of CREW_PLANS.entries()) {
      if (workdayIndex >= (context.hasFullHistory ? plan.workdayCount : plan.recentSheets.length)) continue;
      const sheet = { plan, foreman: getUser(context, plan.foremanName), date, workdayIndex, variation: {} };
      for (const [stepIndex, step] of (plan.recentSheets[workdayIndex] ?? APPROVED_STEPS).entries()) {
        await runStep(context, `demo-${date}-crew-${planIndex + 1}`, sheet, step, stepIndex);
      }
    }
  }
};
