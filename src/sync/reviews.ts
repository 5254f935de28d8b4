import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { readTimesheet } from "@/src/database/timesheets";
import { getReviewRefusal } from "@/src/domain/permissions";
import { ReasonError } from "@/src/domain/reason";
import {
  getCommentRefusal,
  type ReviewRequest,
  reviewRequestSchema,
  reviewResponseSchema,
} from "@/src/domain/review";

import type { AccountContext } from "./context";
import { appendEntry, listEntries, removeEntry } from "./outbox";
import { reconcileTimesheets } from "./timesheets/reconcile";
import type { UploadHandler } from "./types";

export type ReviewInput = Omit<ReviewRequest, "mutationId" | "authorId">;

/** Replaces a decision that the server refused. While another decision is unsent, it changes nothing. */
export const queueReview = async (context: AccountContext, db: Sql, input: ReviewInput): Promise<void> => {
  const timesheet = await readTimesheet(db, input.timesheetId);
  if (timesheet?.status !== "pending_approval") throw new ReasonError({ code: "timesheetChanged" });
  const { user, company } = await readProfile(db);
  const refusal =
    getReviewRefusal(user, company, timesheet) ?? getCommentRefusal(input.decision, input.comment);
  if (refusal) throw new ReasonError(refusal);

  const entries = await listEntries(db, "review", timesheet.id);
  if (entries.some((entry) => entry.outcome !== "refused")) return;
  for (const entry of entries) await removeEntry(db, entry.id);

  const mutationId = context.dependencies.createId();
  const payload: ReviewRequest = { ...input, comment: input.comment.trim(), mutationId, authorId: user.id };
  await appendEntry(context, db, {
    entity: "review",
    entityId: timesheet.id,
    label: timesheet.date,
    mutationId,
    payload,
  });
};

export const uploadReview: UploadHandler = async (context, entry) => {
  const request = reviewRequestSchema.safeParse(entry.payload).data;
  if (!request) return { outcome: "refused", reason: { code: "unreadableEntry" } };

  const response = await context.dependencies.server.callFunction("reviewTimesheet", request);
  const { refusal, timesheet } = reviewResponseSchema.parse(response);
  const documents = timesheet ? [{ id: request.timesheetId, updatedAtMicros: 0, data: timesheet }] : [];
  const storeTimesheet = (db: Sql): Promise<void> => reconcileTimesheets(context, db, documents);
  return refusal
    ? { outcome: "refused", reason: refusal, apply: storeTimesheet }
    : { outcome: "acknowledged", apply: storeTimesheet };
};
