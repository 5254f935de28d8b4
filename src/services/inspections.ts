import { and, desc, eq, type SQL, sql } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { INSPECTION_ENTRY_JOIN, type InspectionRow, readInspection } from "@/src/database/inspections";
import { readProfile } from "@/src/database/profile";
import { inspections, photos } from "@/src/database/schema/inspections";
import { outbox } from "@/src/database/schema/outbox";
import { getCollectionPath, getDocumentPath, type ServerDocument } from "@/src/domain/documents";
import {
  getInspectionResult,
  type Inspection,
  type InspectionResult,
  photoLinkSchema,
} from "@/src/domain/inspection";
import { hasSiteAccess } from "@/src/domain/permissions";
import type { TagFailure, TagState } from "@/src/domain/tag";
import type { DueReason } from "@/src/domain/tagDue";
import type { AccountContext } from "@/src/sync/context";
import { listEntries } from "@/src/sync/outbox";
import { parseDocuments } from "@/src/sync/parseDocuments";
import { storeServerInspections } from "@/src/sync/scaffolds/inspectionSource";
import { readServerTag } from "@/src/sync/scaffolds/localTags";

import { getTagDetail } from "./tags";

const FETCHED_INSPECTION_COUNT = 20;

const LIST_COLUMNS = {
  id: inspections.id,
  tagId: inspections.tagId,
  tagNumber: inspections.tagNumber,
  scaffoldType: inspections.scaffoldType,
  description: inspections.description,
  result: inspections.result,
  submittedAt: inspections.submittedAt,
  inspectorName: inspections.inspectorName,
  failedItemCount: inspections.failedItemCount,
};

export type InspectionListItem = Pick<InspectionRow, keyof typeof LIST_COLUMNS> & { isUnsent: boolean };

export interface InspectionOutcome {
  result: InspectionResult;
  tagState: TagState;
  /** After a pass, the failures that it did not clear because the device did not show them at its start. */
  remainingFailures: TagFailure[];
  dueReason: DueReason | null;
}

const selectListItems = (db: Sql, condition: SQL | undefined, limit: number): Promise<InspectionListItem[]> =>
  db
    .select({ ...LIST_COLUMNS, isUnsent: sql`${outbox.id} is not null`.mapWith(Boolean) })
    .from(inspections)
    .leftJoin(outbox, INSPECTION_ENTRY_JOIN)
    .where(condition)
    .orderBy(desc(inspections.submittedAt))
    .limit(limit);

/** The user's own inspections, newest first. */
export const listRecentInspections = (
  { database }: AccountContext,
  { siteId, limit }: { siteId: string; limit: number },
): Promise<InspectionListItem[]> =>
  database.read((db) =>
    selectListItems(db, and(eq(inspections.siteId, siteId), eq(inspections.isOwn, true)), limit),
  );

/** Newest first. Other people's inspections appear after `fetchTagInspections`. */
export const listTagInspections = (
  { database }: AccountContext,
  { tagId, limit }: { tagId: string; limit: number },
): Promise<InspectionListItem[]> =>
  database.read((db) => selectListItems(db, eq(inspections.tagId, tagId), limit));

export const getInspection = (
  { database }: AccountContext,
  id: string,
): Promise<{ inspection: Inspection; isUnsent: boolean } | null> =>
  database.read(async (db) => {
    const inspection = await readInspection(db, id);
    return inspection && { inspection, isUnsent: (await listEntries(db, "inspection", id)).length > 0 };
  });

export const getInspectionOutcome = async (
  account: AccountContext,
  { inspectionId, now }: { inspectionId: string; now: number },
): Promise<InspectionOutcome | null> => {
  const inspection = await account.database.read((db) => readInspection(db, inspectionId));
  const detail = inspection && (await getTagDetail(account, { tagId: inspection.tagId, now }));
  if (!inspection || !detail) return null;
  const result = getInspectionResult(inspection.items);
  const remainingFailures = result === "pass" ? detail.tag.openFailures : [];
  return { result, tagState: detail.state, remainingFailures, dueReason: detail.dueReason };
};

const storeFetchedInspections = (account: AccountContext, documents: ServerDocument[]): Promise<void> =>
  account.database.write(async (db) => {
    // A pull can remove the site while the request is in flight.
    const { user } = await readProfile(db);
    const readableDocuments = documents.filter(({ data }) => hasSiteAccess(user, String(data.siteId)));
    await storeServerInspections(account, db, readableDocuments, account.dependencies.clock.getTime());
  });

/** Downloads the tag's latest inspections, by anyone. */
export const fetchTagInspections = async (account: AccountContext, tagId: string): Promise<void> => {
  const tag = await account.database.read((db) => readServerTag(db, tagId));
  if (!tag) return;
  const documents = await account.dependencies.server.queryDocuments({
    collectionPath: getCollectionPath(account.companyId, "inspections"),
    filters: [
      { field: "siteId", operator: "==", value: tag.siteId },
      { field: "tagId", operator: "==", value: tagId },
    ],
    direction: "desc",
    limit: FETCHED_INSPECTION_COUNT,
  });
  await storeFetchedInspections(account, documents);
};

const fetchPhotoLinks = async (account: AccountContext, inspection: Inspection): Promise<void> => {
  const knownPhotos = await account.database.read((db) =>
    db.select({ id: photos.id }).from(photos).where(eq(photos.inspectionId, inspection.id)),
  );
  if (knownPhotos.length >= inspection.photoIds.length) return;

  const documents = await account.dependencies.server.queryDocuments({
    collectionPath: getCollectionPath(account.companyId, "photos"),
    filters: [
      { field: "siteId", operator: "==", value: inspection.siteId },
      { field: "inspectionId", operator: "==", value: inspection.id },
    ],
    limit: inspection.photoIds.length,
  });
  const rows = parseDocuments(account, photoLinkSchema, documents).map(({ id, inspectionId, remoteRef }) => ({
    id,
    inspectionId,
    remoteRef,
  }));
  if (rows.length > 0)
    await account.database.write((db) => db.insert(photos).values(rows).onConflictDoNothing());
};

/** Downloads what the device lacks of one inspection: the record, which is immutable, and its photo links. */
export const fetchInspection = async (account: AccountContext, id: string): Promise<void> => {
  const readStored = (): Promise<Inspection | null> => account.database.read((db) => readInspection(db, id));
  if (!(await readStored())) {
    const document = await account.dependencies.server.getDocument(
      getDocumentPath(account.companyId, "inspections", id),
    );
    await storeFetchedInspections(account, document ? [document] : []);
  }
  const inspection = await readStored();
  if (inspection) await fetchPhotoLinks(account, inspection);
};
