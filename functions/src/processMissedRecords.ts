import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";

import { MINUTE_MS } from "@/src/domain/dates";

import { applyInspection } from "./inspections/applyInspection";
import { acceptTimesheet } from "./timesheets/acceptTimesheet";
import type { HandlerContext } from "./types";

export const MISSED_RECORD_INTERVAL_MINUTES = 10;
/** Three runs see each inspection, so one failed run loses none. */
const INSPECTION_WINDOW_MS = 3 * MISSED_RECORD_INTERVAL_MINUTES * MINUTE_MS;

type RecordHandler = (context: HandlerContext, companyId: string, id: string) => Promise<void>;

const handleDocuments = async (
  context: HandlerContext,
  documents: DocumentSnapshot[],
  handleRecord: RecordHandler,
): Promise<void> => {
  for (const { ref } of documents) {
    const companyId = ref.parent.parent?.id;
    if (!companyId) continue;
    await handleRecord(context, companyId, ref.id).catch((error: unknown) =>
      context.logger.reportError(`Processing document "${ref.path}" failed`, error),
    );
  }
};

/**
 * Eventarc limits an event to 512 KB, and a write's event holds the document before and after it, so a large
 * record can get no trigger. The emulator has no such limit. Both handlers are idempotent.
 */
export const processMissedRecords = async (context: HandlerContext, firestore: Firestore): Promise<void> => {
  const windowStart = new Date(context.clock.getTime() - INSPECTION_WINDOW_MS);
  const [recentInspections, queuedSheets] = await Promise.all([
    firestore.collectionGroup("inspections").where("updatedAt", ">=", windowStart).select("receivedAt").get(),
    firestore.collectionGroup("timesheets").where("status", "==", "queued").select().get(),
  ]);
  const missedInspections = recentInspections.docs.filter((document) => !document.get("receivedAt"));
  await handleDocuments(context, missedInspections, applyInspection);
  await handleDocuments(context, queuedSheets.docs, acceptTimesheet);
};
