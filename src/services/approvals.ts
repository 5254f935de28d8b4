import { and, asc, desc, eq, inArray, isNotNull, ne, not, type SQL, sql } from "drizzle-orm";

import { isIn } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { outbox } from "@/src/database/schema/outbox";
import { timesheets } from "@/src/database/schema/timesheets";
import {
  countSummaries,
  hasJob,
  readSummaryPage,
  type SummaryPage,
  withoutIndex,
} from "@/src/database/timesheetSummaries";
import { type Reason, ReasonError } from "@/src/domain/reason";
import { type ReviewDecision, reviewRequestSchema } from "@/src/domain/review";
import type { Account } from "@/src/sync/account";
import { listEntries } from "@/src/sync/outbox";
import { queueReview, type ReviewInput } from "@/src/sync/reviews";

export type ApprovalSectionKey = "flagged" | "unflagged" | "unsent" | "own" | "reviewed";

export interface ApprovalFilter {
  view: "pending" | "reviewed";
  jobId: string | null;
}

const isPending = eq(timesheets.status, "pending_approval");
const hasUnsentDecision = sql`${withoutIndex(timesheets.id)} in (select entity_id from ${outbox} where entity = 'review' and outcome != 'refused')`;

/** The pending sheets that this approver can decide now. */
const readAwaitingCondition = async (db: Sql, jobId: string | null): Promise<SQL | undefined> => {
  const { user, company } = await readProfile(db);
  const isReviewable = company.allowSelfApproval ? undefined : ne(timesheets.foremanId, user.id);
  return and(isPending, hasJob(jobId), isReviewable, not(hasUnsentDecision));
};

export const countPendingApprovals = ({ database }: Account, jobId: string | null): Promise<number> =>
  database.read(async (db) => countSummaries(db, await readAwaitingCondition(db, jobId)));

const readPendingPage = async (
  db: Sql,
  jobId: string | null,
  rowLimit: number,
): Promise<SummaryPage<ApprovalSectionKey>> => {
  const { user, company } = await readProfile(db);
  const isAwaiting = await readAwaitingCondition(db, jobId);
  const isOwn = company.allowSelfApproval ? sql`0` : eq(timesheets.foremanId, user.id);
  const order = [desc(timesheets.date), desc(timesheets.createdAt)];
  return readSummaryPage<ApprovalSectionKey>(
    db,
    [
      { key: "flagged", condition: and(isAwaiting, eq(timesheets.hasFlags, true)), order },
      { key: "unflagged", condition: and(isAwaiting, eq(timesheets.hasFlags, false)), order },
      { key: "unsent", condition: and(isPending, hasJob(jobId), hasUnsentDecision), order },
      { key: "own", condition: and(isPending, hasJob(jobId), isOwn, not(hasUnsentDecision)), order },
    ],
    rowLimit,
  );
};

export const listApprovals = (
  { database }: Account,
  { view, jobId }: ApprovalFilter,
  rowLimit: number,
): Promise<SummaryPage<ApprovalSectionKey>> =>
  database.read((db) => {
    if (view === "pending") return readPendingPage(db, jobId, rowLimit);
    const isDecided = inArray(withoutIndex(timesheets.status), ["approved", "rejected", "sent_back"]);
    const condition = and(isNotNull(timesheets.reviewedAt), isDecided, hasJob(jobId));
    return readSummaryPage(
      db,
      [{ key: "reviewed", condition, order: [desc(timesheets.reviewedAt)] }],
      rowLimit,
    );
  });

export interface BulkCandidate {
  id: string;
  version: number;
  totalHours: number;
}

/** Every unflagged sheet that awaits this approver, including those beyond the list's page. */
export const listBulkCandidates = ({ database }: Account, jobId: string | null): Promise<BulkCandidate[]> =>
  database.read(async (db) =>
    db
      .select({ id: timesheets.id, version: timesheets.version, totalHours: timesheets.totalHours })
      .from(timesheets)
      .where(and(await readAwaitingCondition(db, jobId), eq(timesheets.hasFlags, false)))
      .orderBy(asc(timesheets.date), asc(timesheets.createdAt)),
  );

export interface UnsentDecision {
  timesheetId: string;
  date: string;
  /** Null if the sheet is no longer on the device. */
  foremanName: string | null;
  decision: ReviewDecision;
  comment: string;
  /** Why the server refused the decision, or null while it waits to be sent. */
  refusal: Reason | null;
}

export const listUnsentDecisions = async (
  { database }: Account,
  timesheetId: string | null,
): Promise<UnsentDecision[]> => {
  const { entries, sheets } = await database.read(async (db) => {
    const reviewEntries = await listEntries(db, "review", timesheetId ?? undefined);
    const ids = reviewEntries.map((entry) => entry.entityId);
    const columns = { id: timesheets.id, foremanName: timesheets.foremanName };
    return {
      entries: reviewEntries,
      sheets: await db.select(columns).from(timesheets).where(isIn(timesheets.id, ids)),
    };
  });
  const foremanNamesById = new Map(sheets.map(({ id, foremanName }) => [id, foremanName]));
  return entries.flatMap(({ payload, label, outcome, lastError }) => {
    const request = reviewRequestSchema.safeParse(payload).data;
    if (!request) return [];
    const refusal = outcome === "refused" ? lastError : null;
    return [
      {
        timesheetId: request.timesheetId,
        date: label,
        foremanName: foremanNamesById.get(request.timesheetId) ?? null,
        decision: request.decision,
        comment: request.comment,
        refusal,
      },
    ];
  });
};

export const decideTimesheet = (
  account: Account,
  input: Omit<ReviewInput, "requiresNoFlags">,
): Promise<void> =>
  account.database.write((db) => queueReview(account, db, { ...input, requiresNoFlags: false }));

/** Skips a sheet that left `pending_approval` during the confirmation. `listApprovalResults` shows its status. */
export const approveTimesheets = (account: Account, sheets: BulkCandidate[]): Promise<void> =>
  account.database.write(async (db) => {
    for (const { id, version } of sheets) {
      try {
        await queueReview(account, db, {
          timesheetId: id,
          version,
          decision: "approved",
          comment: "",
          requiresNoFlags: true,
        });
      } catch (error) {
        if (!(error instanceof ReasonError) || error.reason.code !== "timesheetChanged") throw error;
      }
    }
  });

export interface ApprovalResult extends Pick<
  typeof timesheets.$inferSelect,
  "id" | "date" | "jobName" | "foremanName" | "totalHours"
> {
  state: "refused" | "unsent" | "approved";
  refusal: Reason | null;
}

/** The current outcome of a bulk approval for each sheet, with refusals first. */
export const listApprovalResults = async (
  { database }: Account,
  timesheetIds: string[],
): Promise<ApprovalResult[]> => {
  const { id, date, jobName, foremanName, totalHours, status } = timesheets;
  const rows = await database.read((db) =>
    db
      .select({
        id,
        date,
        jobName,
        foremanName,
        totalHours,
        status,
        outcome: outbox.outcome,
        lastError: outbox.lastError,
      })
      .from(timesheets)
      .leftJoin(outbox, and(eq(outbox.entity, "review"), eq(outbox.entityId, timesheets.id)))
      .where(isIn(timesheets.id, timesheetIds))
      .orderBy(asc(timesheets.date), asc(timesheets.createdAt)),
  );
  const results = rows.map(({ status: sheetStatus, outcome, lastError, ...sheet }): ApprovalResult => {
    if (outcome === "refused") return { ...sheet, state: "refused", refusal: lastError };
    if (outcome !== null) return { ...sheet, state: "unsent", refusal: null };
    if (sheetStatus === "approved") return { ...sheet, state: "approved", refusal: null };
    return { ...sheet, state: "refused", refusal: { code: "timesheetChanged" } };
  });
  return [
    ...results.filter(({ state }) => state === "refused"),
    ...results.filter(({ state }) => state !== "refused"),
  ];
};
