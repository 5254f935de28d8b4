import type { z } from "zod";

import { getDocumentPath } from "@/src/domain/documents";
import type { Reason } from "@/src/domain/reason";
import { type StatusEvent, type Timesheet, timesheetSchema } from "@/src/domain/timesheet";

import { writeNotification } from "../push/notifications";
import type { DocumentTransaction, HandlerContext } from "../types";
import { checkSubmission, type ValidSubmission } from "./checkSubmission";
import { writeDayTotals } from "./dayTotals";
import { writeRevision } from "./revisions";
import { appendStatusEvents } from "./statusHistory";
import { writeChangedFlags } from "./workweekRecheck";

/** The fields whose types the security rules guarantee, so a sheet with malformed content can be sent back. */
const envelopeSchema = timesheetSchema.pick({
  foremanId: true,
  foremanName: true,
  version: true,
  submittedAt: true,
  statusHistory: true,
});
type Envelope = z.infer<typeof envelopeSchema> & { id: string };

type StatusFields = Pick<
  Timesheet,
  "status" | "version" | "statusHistory" | "reviewerId" | "reviewerName" | "reviewerComment" | "reviewedAt"
>;

const getStatusFields = (
  envelope: Envelope,
  outcome: Pick<StatusEvent, "status" | "at" | "reasons">,
): StatusFields => {
  // The device's clock can be wrong, so the submission is kept between its neighbors in the timeline.
  const previousEventAt = envelope.statusHistory.at(-1)?.at ?? 0;
  const submittedAt = Math.min(Math.max(envelope.submittedAt ?? outcome.at, previousEventAt), outcome.at);
  return {
    status: outcome.status,
    version: envelope.version + 1,
    statusHistory: appendStatusEvents(envelope.statusHistory, [
      { status: "queued", at: submittedAt, actorId: envelope.foremanId, actorName: envelope.foremanName },
      outcome,
    ]),
    // An earlier review described an earlier revision. It stays in the timeline.
    reviewerId: null,
    reviewerName: null,
    reviewerComment: null,
    reviewedAt: null,
  };
};

const writeRefusal = (
  transaction: DocumentTransaction,
  companyId: string,
  envelope: Envelope,
  reasons: Reason[],
  now: number,
): void => {
  const statusFields = getStatusFields(envelope, { status: "sent_back", at: now, reasons });
  transaction.updateDocument(getDocumentPath(companyId, "timesheets", envelope.id), {
    ...statusFields,
    flags: [],
    changeSummary: [],
  });
  writeNotification(transaction, companyId, { id: envelope.id, ...statusFields }, now);
};

const writeAcceptance = (
  transaction: DocumentTransaction,
  companyId: string,
  { timesheet, workweeks, recheck }: ValidSubmission,
  now: number,
): void => {
  const acceptedSheet: Timesheet = {
    ...timesheet,
    ...getStatusFields(timesheet, { status: "pending_approval", at: now, reasons: [] }),
    isAccepted: true,
    revisionCount: timesheet.revisionCount + 1,
  };
  transaction.setDocument(getDocumentPath(companyId, "timesheets", timesheet.id), acceptedSheet);
  writeRevision(transaction, companyId, acceptedSheet, now);
  writeDayTotals(transaction, companyId, workweeks, timesheet.date);
  writeChangedFlags(transaction, companyId, recheck);
  writeNotification(transaction, companyId, acceptedSheet, now);
};

/** Moves a queued sheet to pending_approval or sent_back. A redelivery finds another status and does nothing. */
export const acceptTimesheet = (
  { store, clock }: HandlerContext,
  companyId: string,
  timesheetId: string,
): Promise<void> =>
  store.runTransaction(async (transaction) => {
    const [document] = await transaction.getDocuments([
      getDocumentPath(companyId, "timesheets", timesheetId),
    ]);
    if (document?.data.status !== "queued") return;

    const now = clock.getTime();
    const result = await checkSubmission(transaction, companyId, document.data, now);
    if (result.isValid) {
      writeAcceptance(transaction, companyId, result, now);
    } else {
      const envelope = { ...envelopeSchema.parse(document.data), id: timesheetId };
      writeRefusal(transaction, companyId, envelope, result.reasons, now);
    }
  });
