import { readDocumentsById } from "@/functions/src/readDocuments";
import { reservationSchema, reserveNumber } from "@/functions/src/tags/reserveNumber";
import { writeTagUpdate } from "@/functions/src/tags/writeTagUpdate";
import type { DocumentTransaction } from "@/functions/src/types";
import type { Company } from "@/src/domain/company";
import { createTag, type Tag, TAG_FORMAT_VERSION, type TagChangeRequest, tagSchema } from "@/src/domain/tag";
import { applyChangeToTag, reduceEdit } from "@/src/domain/tagChanges";
import { getTagNumberIndexId } from "@/src/domain/tagNumber";

import type { TagRecord } from "../input/records";
import { splitIntoBatches, WRITE_BATCH_SIZE } from "./documents";
import { type ChangeCounts, createChangeCounts, type ImportDependencies } from "./types";

type Outcome = keyof ChangeCounts;

interface BatchContext {
  transaction: DocumentTransaction;
  company: Company;
  now: number;
}

const getReservationId = ({ siteId, number }: TagRecord): string => getTagNumberIndexId(siteId, number);

const writeNewTag = ({ transaction, company, now }: BatchContext, record: TagRecord): Outcome => {
  const tag = createTag({ ...record, createdAt: now });
  writeTagUpdate(transaction, company.id, { tag, events: [] });
  reserveNumber(transaction, company.id, tag);
  return "created";
};

/** Applies the same edit as a user would, so the tag keeps its failures and its history shows the change. */
const updateTag = ({ transaction, company, now }: BatchContext, tag: Tag, record: TagRecord): Outcome => {
  const { scaffoldType, size, description } = record;
  const fields = reduceEdit(tag, { scaffoldType, size, description, location: record });
  if (Object.keys(fields).length === 0) return "unchanged";
  if (tag.isEditedInField) return "skipped";

  const request: TagChangeRequest = {
    formatVersion: TAG_FORMAT_VERSION,
    mutationId: `import-${tag.id}-${tag.version}`,
    authorId: company.id,
    tagId: tag.id,
    siteId: tag.siteId,
    source: "import",
    at: now,
    change: { kind: "edit", version: tag.version, fields },
  };
  writeTagUpdate(transaction, company.id, applyChangeToTag(tag, request, company.name));
  return "updated";
};

const writeBatch = async (context: BatchContext, records: TagRecord[]): Promise<Outcome[]> => {
  const { transaction, company } = context;
  const reservationIds = records.map(getReservationId);
  const reservations = await readDocumentsById(
    transaction,
    company.id,
    "tagNumberIndex",
    reservationIds,
    reservationSchema,
  );
  const tagIds = [...reservations.values()].map((reservation) => reservation.tagId);
  const tags = await readDocumentsById(transaction, company.id, "tags", tagIds, tagSchema);

  return records.map((record) => {
    const reservation = reservations.get(getReservationId(record));
    const tag = reservation && tags.get(reservation.tagId);
    return tag ? updateTag(context, tag, record) : writeNewTag(context, record);
  });
};

/**
 * Each batch reads and writes in one transaction, so it cannot overwrite a concurrent field edit.
 * Tags that the file lacks are left alone: only a supervisor releases a scaffold.
 */
export const importTags = async (
  { store, clock, reportProgress }: ImportDependencies,
  company: Company,
  records: TagRecord[],
): Promise<ChangeCounts> => {
  const counts = createChangeCounts();
  let completedCount = 0;
  for (const batch of splitIntoBatches(records, WRITE_BATCH_SIZE)) {
    const outcomes = await store.runTransaction((transaction) =>
      writeBatch({ transaction, company, now: clock.getTime() }, batch),
    );
    for (const outcome of outcomes) counts[outcome] += 1;
    completedCount += batch.length;
    reportProgress("tags", completedCount, records.length);
  }
  return counts;
};
