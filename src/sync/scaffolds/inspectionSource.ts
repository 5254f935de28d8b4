import { and, eq, isNull, lt, notInArray, sql } from "drizzle-orm";

import { isIn, replaceRows } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { createInspectionRow, INSPECTION_ENTRY_JOIN } from "@/src/database/inspections";
import { inspectionDrafts, inspections, photos } from "@/src/database/schema/inspections";
import { outbox } from "@/src/database/schema/outbox";
import { serverTags } from "@/src/database/schema/tags";
import { DAY_MS } from "@/src/domain/dates";
import type { ServerDocument } from "@/src/domain/documents";
import { inspectionSchema } from "@/src/domain/inspection";

import type { AccountContext } from "../context";
import { parseDocuments } from "../parseDocuments";
import type { PullSource } from "../types";
import { refreshTags } from "./localTags";

const HISTORY_DAY_COUNT = 60;

const HAS_NO_UNSENT_WORK = sql`${inspections.id} not in (
  select ${outbox.entityId} from ${outbox} where ${outbox.entity} = 'inspection'
  union select ${outbox.payload} ->> 'inspectionId' from ${outbox} where ${outbox.entity} = 'photo')`;

/** A row's history window starts at `fetchedAt`, or by default at the document's `updatedAt`. */
export const storeServerInspections = async (
  context: AccountContext,
  db: Sql,
  documents: ServerDocument[],
  fetchedAt?: number,
): Promise<void> => {
  const rows = documents.flatMap((document) =>
    parseDocuments(context, inspectionSchema, [document]).map((inspection) =>
      createInspectionRow(
        inspection,
        context.userId,
        fetchedAt ?? Math.floor(document.updatedAtMicros / 1000),
      ),
    ),
  );
  await replaceRows(db, inspections, rows);
  await refreshTags(db, [...new Set(rows.map(({ tagId }) => tagId))]);
};

/** Deletes the photos that belong to no inspection or draft. The files go first, so none is left untracked. */
export const deleteOrphanedPhotos = async ({ database, dependencies }: AccountContext): Promise<void> => {
  const orphans = await database.read((db) =>
    db
      .select({ id: photos.id, path: photos.path })
      .from(photos)
      .where(
        and(
          notInArray(photos.inspectionId, db.select({ id: inspections.id }).from(inspections)),
          notInArray(photos.inspectionId, db.select({ id: inspectionDrafts.id }).from(inspectionDrafts)),
        ),
      ),
  );
  if (orphans.length === 0) return;
  for (const { path } of orphans) {
    if (path) await dependencies.fileStore.deleteFile(path);
  }
  await database.write((db) =>
    db.delete(photos).where(
      isIn(
        photos.id,
        orphans.map(({ id }) => id),
      ),
    ),
  );
};

/** True from an inspection's upload until the device has pulled both it and the tag that reflects it. */
export const hasUnreflectedUpload = async (db: Sql): Promise<boolean> => {
  const row = await db
    .select({ id: inspections.id })
    .from(inspections)
    .innerJoin(serverTags, eq(serverTags.id, inspections.tagId))
    .leftJoin(outbox, INSPECTION_ENTRY_JOIN)
    .where(
      and(
        eq(inspections.isReflected, false),
        eq(inspections.isOwn, true),
        eq(inspections.isRefused, false),
        isNull(outbox.id),
      ),
    )
    .limit(1)
    .get();
  return row !== undefined;
};

export const inspectionSource: PullSource = {
  collection: "inspections",
  phase: "records",
  pageSize: 200,
  listScopes: (user) =>
    user.siteIds.map((siteId) => ({
      key: `inspections:${siteId}`,
      filters: [
        { field: "siteId", operator: "==", value: siteId },
        { field: "inspectorId", operator: "==", value: user.id },
      ],
      historyDayCount: HISTORY_DAY_COUNT,
    })),
  storePage: (context, db, documents) => storeServerInspections(context, db, documents),
  removeInaccessible: async (db, user) => {
    await db.delete(inspections).where(and(notInArray(inspections.siteId, user.siteIds), HAS_NO_UNSENT_WORK));
  },
  isAwaitingServer: hasUnreflectedUpload,
  prune: async (context, serverTime) => {
    const isExpired = lt(inspections.storedAt, serverTime - HISTORY_DAY_COUNT * DAY_MS);
    // The unary plus keeps SQLite on the index of `storedAt`, since nearly every row is reflected.
    const isReflected = sql`+${inspections.isReflected}`;
    await context.database.write((db) =>
      db.delete(inspections).where(and(isExpired, isReflected, HAS_NO_UNSENT_WORK)),
    );
    await deleteOrphanedPhotos(context);
  },
};
