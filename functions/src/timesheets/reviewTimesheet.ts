import type { Company, UserProfile } from "@/src/domain/company";
import { getDocumentPath } from "@/src/domain/documents";
import { canReadTimesheet, getReviewRefusal, isApprover } from "@/src/domain/permissions";
import type { Reason } from "@/src/domain/reason";
import {
  getCommentRefusal,
  type ReviewRequest,
  reviewRequestSchema,
  type ReviewResponse,
} from "@/src/domain/review";
import { type Timesheet, timesheetSchema } from "@/src/domain/timesheet";

import { isMutationProcessed, recordProcessedMutation } from "../processedMutations";
import { writeNotification } from "../push/notifications";
import { readActiveUser } from "../readActiveUser";
import { readCompany } from "../readDocuments";
import type { Caller, DocumentTransaction, HandlerContext } from "../types";
import { addSheetHours, readOtherHours, writeDayTotals } from "./dayTotals";
import { appendStatusEvents } from "./statusHistory";
import { recheckWorkweeks, writeChangedFlags } from "./workweekRecheck";

const getStateRefusal = (timesheet: Timesheet, request: ReviewRequest): Reason | null => {
  const { status, version, reviewerName, flags } = timesheet;
  const isDecided = status === "approved" || status === "rejected" || status === "sent_back";
  if (isDecided && reviewerName !== null)
    return { code: "alreadyReviewed", params: { name: reviewerName, status } };
  if (status !== "pending_approval" || version !== request.version) return { code: "timesheetChanged" };
  if (request.requiresNoFlags && flags.length > 0) return { code: "timesheetFlagged" };
  return null;
};

const applyDecision = async (
  transaction: DocumentTransaction,
  company: Company,
  timesheet: Timesheet,
  { reviewer, request, now }: { reviewer: UserProfile; request: ReviewRequest; now: number },
): Promise<Timesheet> => {
  const isApproved = request.decision === "approved";
  const otherHours = await readOtherHours(transaction, company, timesheet);
  const workweeks = isApproved ? addSheetHours(otherHours, timesheet) : otherHours;
  const recheck = await recheckWorkweeks(transaction, company, timesheet, workweeks);

  const comment = request.comment.trim() || null;
  const reviewFields = {
    status: request.decision,
    version: timesheet.version + 1,
    statusHistory: appendStatusEvents(timesheet.statusHistory, [
      { status: request.decision, at: now, actorId: reviewer.id, actorName: reviewer.name, comment },
    ]),
    flags: recheck.flags,
    reviewerId: reviewer.id,
    reviewerName: reviewer.name,
    reviewerComment: comment,
    reviewedAt: now,
  };
  const reviewedSheet = { ...timesheet, ...reviewFields };
  transaction.updateDocument(getDocumentPath(company.id, "timesheets", timesheet.id), reviewFields);
  writeChangedFlags(transaction, company.id, recheck);
  if (!isApproved) {
    writeDayTotals(transaction, company.id, workweeks, timesheet.date);
    writeNotification(transaction, company.id, reviewedSheet, now);
  }
  return reviewedSheet;
};

export const reviewTimesheet = async (
  { store, clock }: HandlerContext,
  caller: Caller,
  payload: unknown,
): Promise<ReviewResponse> => {
  const request = reviewRequestSchema.safeParse(payload).data;
  if (request?.authorId !== caller.userId) return { refusal: { code: "reviewInvalid" }, timesheet: null };

  return store.runTransaction(async (transaction) => {
    const [user, isReplay, [document]] = await Promise.all([
      readActiveUser(transaction, caller),
      isMutationProcessed(transaction, caller, request.mutationId),
      transaction.getDocuments([getDocumentPath(caller.companyId, "timesheets", request.timesheetId)]),
    ]);
    const storedSheet = timesheetSchema.safeParse(document?.data).data;
    const timesheet = user && storedSheet && canReadTimesheet(user, storedSheet) ? storedSheet : null;
    // The decision stands even if the caller has lost access since, so a replay is never a refusal.
    if (isReplay) return { refusal: null, timesheet };
    // A missing sheet and an unreadable one get the same answer, which does not reveal that it exists.
    if (!user || !timesheet) {
      return { refusal: { code: user && isApprover(user) ? "noJobAccess" : "notApprover" }, timesheet: null };
    }

    const company = await readCompany(transaction, caller.companyId);
    const refusal =
      getReviewRefusal(user, company, timesheet) ??
      getCommentRefusal(request.decision, request.comment) ??
      getStateRefusal(timesheet, request);
    if (refusal) return { refusal, timesheet };

    const review = { reviewer: user, request, now: clock.getTime() };
    const reviewedSheet = await applyDecision(transaction, company, timesheet, review);
    recordProcessedMutation(transaction, caller, request.mutationId);
    return { refusal: null, timesheet: reviewedSheet };
  });
};
