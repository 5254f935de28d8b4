import { z } from "zod";

import { readDocumentsById } from "@/functions/src/readDocuments";
import type { DocumentTransaction } from "@/functions/src/types";
import { getDocumentPath } from "@/src/domain/documents";
import { createTag, type Tag, tagSchema } from "@/src/domain/tag";
import { listChangedFields } from "@/src/domain/tagChanges";
import { getTagNumberIndexId } from "@/src/domain/tagNumber";

import type { TagRecord } from "../input/records";
import { splitIntoBatches, WRITE_BATCH_SIZE } from "./documents";
import { type ChangeCounts, createChangeCounts, type ImportDependencies } from "./types";

const reservationSchema = z.object({ tagId: z.string() });

const getReservationId = ({ siteId, number }: TagRecord): string => getTagNumberIndexId(siteId, number);

const writeNewTag = (
  transaction: DocumentTransaction,
  companyId: string,
  record: TagRecord,
  now: number,
): void => {
  const { id: tagId, siteId, number } = record;
  const id = getReservationId(record);
  transaction.setDocument(
    getDocumentPath(companyId, "tags", tagId),
    createTag({ ...record, createdAt: now }),
  );
  transaction.setDocument(getDocumentPath(companyId, "tagNumberIndex", id), { id, siteId, number, tagId });
};

/** Leaves the tag's status, failures and inspections as they are. */
const updateTag = (
  transaction: DocumentTransaction,
  companyId: string,
  tag: Tag,
  { scaffoldType, size, description, lat, lng }: TagRecord,
  now: number,
): keyof ChangeCounts => {
  const fields = { scaffoldType, size, description, lat, lng };
  if (listChangedFields(tag, { ...tag, ...fields }).length === 0) return "unchanged";
  if (tag.isEditedInField) return "skipped";

  const revision = tag.revision + 1;
  const needsInspection = size !== tag.size || scaffoldType !== tag.scaffoldType;
  transaction.updateDocument(getDocumentPath(companyId, "tags", tag.id), {
    ...fields,
    version: tag.version + 1,
    revision,
    configurationId: needsInspection ? `import-${revision}` : tag.configurationId,
    editedAt: now,
  });
  return "updated";
};

const writeBatch = async (
  transaction: DocumentTransaction,
  companyId: string,
  records: TagRecord[],
  now: number,
): Promise<(keyof ChangeCounts)[]> => {
  const reservations = await readDocumentsById(
    transaction,
    companyId,
    "tagNumberIndex",
    records.map(getReservationId),
    reservationSchema,
  );
  const tagIds = [...reservations.values()].map((reservation) => reservation.tagId);
  const tags = await readDocumentsById(transaction, companyId, "tags", tagIds, tagSchema);

  return records.map((record) => {
    const reservation = reservations.get(getReservationId(record));
    const tag = reservation && tags.get(reservation.tagId);
    if (tag) return updateTag(transaction, companyId, tag, record, now);
    writeNewTag(transaction, companyId, record, now);
    return "created";
  });
};

/**
 * Each batch reads and writes in one transaction, so it cannot overwrite a concurrent field edit.
 * Tags that the file lacks are left alone: only a supervisor releases a scaffold.
 */
export const importTags = async (
  { store, clock, reportProgress }: ImportDependencies,
  companyId: string,
  records: TagRecord[],
): Promise<ChangeCounts> => {
  const counts = createChangeCounts();
  let completedCount = 0;
  for (const batch of splitIntoBatches(records, WRITE_BATCH_SIZE)) {
    const outcomes = await store.runTransaction((transaction) =>
      writeBatch(transaction, companyId, batch, clock.getTime()),
    );
    for (const outcome of outcomes) counts[outcome] += 1;
    completedCount += batch.length;
    reportProgress("tags", completedCount, records.length);
  }
  return counts;
};
