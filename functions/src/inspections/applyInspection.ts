import { getDocumentPath } from "@/src/domain/documents";
import { getInspectionResult, inspectionUploadSchema } from "@/src/domain/inspection";
import { tagSchema } from "@/src/domain/tag";
import { applyInspectionToTag } from "@/src/domain/tagChanges";

import { readDocument } from "../readDocuments";
import { writeTagUpdate } from "../tags/writeTagUpdate";
import type { HandlerContext } from "../types";

/** Applies a new inspection to its tag. `receivedAt` marks it as handled, so a redelivery does nothing. */
export const applyInspection = (
  { store, logger }: HandlerContext,
  companyId: string,
  inspectionId: string,
): Promise<void> =>
  store.runTransaction(async (transaction) => {
    const path = getDocumentPath(companyId, "inspections", inspectionId);
    const [document] = await transaction.getDocuments([path]);
    if (!document || typeof document.data.receivedAt === "number") return;
    // This is the time of the upload, however late the trigger runs.
    const receivedAt = Math.floor(document.updatedAtMicros / 1000);

    const { data: inspection, error } = inspectionUploadSchema.safeParse(document.data);
    if (!inspection) {
      logger.reportError(`Inspection "${inspectionId}" failed schema validation`, error);
      transaction.updateDocument(path, { receivedAt, refusal: { code: "inspectionInvalid" } });
      return;
    }

    const result = getInspectionResult(inspection.items);
    const tag = await readDocument(
      transaction,
      getDocumentPath(companyId, "tags", inspection.tagId),
      tagSchema,
    );
    if (tag?.siteId !== inspection.siteId) {
      transaction.updateDocument(path, { receivedAt, result, refusal: { code: "tagNotFound" } });
      return;
    }

    const update = applyInspectionToTag(tag, inspection, receivedAt);
    writeTagUpdate(transaction, companyId, update);
    transaction.updateDocument(path, { receivedAt, result, tagRevision: update.tag.revision });
  });
