import { getDocumentPath } from "@/src/domain/documents";
import type { TagUpdate } from "@/src/domain/tagChanges";

import type { DocumentTransaction } from "../types";

export const writeTagUpdate = (
  transaction: DocumentTransaction,
  companyId: string,
  update: TagUpdate,
): void => {
  transaction.setDocument(getDocumentPath(companyId, "tags", update.tag.id), update.tag);
  for (const event of update.events) {
    transaction.setDocument(getDocumentPath(companyId, "tagEvents", event.id), event);
  }
};
