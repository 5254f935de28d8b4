import { replaceRows } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { createInspectionRow } from "@/src/database/inspections";
import { inspections } from "@/src/database/schema/inspections";
import type { Inspection } from "@/src/domain/inspection";

import type { AccountContext } from "../context";
import { appendEntry } from "../outbox";
import { refreshTags } from "./localTags";
import { findCreationEntryId } from "./tagEntries";

/** Stores the inspection, queues it and its photos, and updates its tag's pin. */
export const queueInspection = async (
  context: AccountContext,
  db: Sql,
  inspection: Inspection,
): Promise<void> => {
  const { id: inspectionId, siteId, tagId, tagNumber: label } = inspection;
  await replaceRows(db, inspections, [
    createInspectionRow(inspection, context.userId, inspection.submittedAt),
  ]);
  // The upload reads the record from `inspections`, so a large record is stored only once.
  const payload = { inspectionId, siteId };
  const dependsOnEntryId = await appendEntry(context, db, {
    entity: "inspection",
    entityId: inspectionId,
    mutationId: inspection.mutationId,
    label,
    payload,
    dependsOnEntryId: await findCreationEntryId(db, tagId),
  });
  for (const photoId of inspection.photoIds) {
    await appendEntry(context, db, { entity: "photo", entityId: photoId, label, payload, dependsOnEntryId });
  }
  await refreshTags(db, [tagId]);
};
