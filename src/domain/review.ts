import { z } from "zod";

import { idSchema } from "./company";
import { LIMITS } from "./limits";
import { type Reason, reasonSchema } from "./reason";

export const reviewRequestSchema = z.object({
  mutationId: idSchema,
  authorId: idSchema,
  timesheetId: idSchema,
  /** The sheet's version that the approver saw. */
  version: z.int(),
  decision: z.enum(["approved", "rejected", "sent_back"]),
  comment: z.string(),
  /** Set by bulk approval, so that a sheet which gained a flag in the meantime is refused. */
  requiresNoFlags: z.boolean(),
});
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;
export type ReviewDecision = ReviewRequest["decision"];

/** `timesheet` is the sheet's current data, or null if the caller may not read it. */
export const reviewResponseSchema = z.object({
  refusal: reasonSchema.nullable(),
  timesheet: z.record(z.string(), z.unknown()).nullable(),
});
export type ReviewResponse = z.infer<typeof reviewResponseSchema>;

export const getCommentRefusal = (decision: ReviewDecision, comment: string): Reason | null => {
  if (decision !== "approved" && comment.trim() === "") return { code: "commentRequired" };
  if (comment.length > LIMITS.commentLength) {
    return { code: "commentTooLong", params: { limit: LIMITS.commentLength } };
  }
  return null;
};
