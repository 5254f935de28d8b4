import { z } from "zod";

import { getDocumentPath } from "@/src/domain/documents";
import type { Tag } from "@/src/domain/tag";
import { getTagNumberIndexId } from "@/src/domain/tagNumber";

import type { DocumentTransaction } from "../types";

export const reservationSchema = z.object({ tagId: z.string() });

export const reserveNumber = (transaction: DocumentTransaction, companyId: string, tag: Tag): void => {
  const id = getTagNumberIndexId(tag.siteId, tag.number);
  transaction.setDocument(getDocumentPath(companyId, "tagNumberIndex", id), {
    id,
    siteId: tag.siteId,
    number: tag.number,
    tagId: tag.id,
  });
};
