import { and, asc, eq } from "drizzle-orm";

import type { DraftDetails, InspectionDraft, ItemInput } from "@/src/domain/inspectionDraft";

import { isIn, replaceRows } from "./bulk";
import type { Sql } from "./database";
import { inspectionDraftItems, inspectionDrafts } from "./schema/inspections";

export type DraftItemRow = typeof inspectionDraftItems.$inferSelect;

export const readDraftDetails = async (db: Sql, id: string): Promise<DraftDetails | null> =>
  (await db.select().from(inspectionDrafts).where(eq(inspectionDrafts.id, id)).get())?.details ?? null;

export const writeDraftDetails = (db: Sql, details: DraftDetails): Promise<void> =>
  replaceRows(db, inspectionDrafts, [{ id: details.id, tagId: details.tagId, details }]);

export const listDraftItemRows = (
  db: Sql,
  inspectionId: string,
  itemIds?: string[],
): Promise<DraftItemRow[]> =>
  db
    .select()
    .from(inspectionDraftItems)
    .where(
      and(
        eq(inspectionDraftItems.inspectionId, inspectionId),
        itemIds && isIn(inspectionDraftItems.itemId, itemIds),
      ),
    )
    .orderBy(asc(inspectionDraftItems.itemIndex));

export const updateDraftItems = async (
  db: Sql,
  inspectionId: string,
  itemIds: string[],
  input: Partial<ItemInput>,
): Promise<void> => {
  await db
    .update(inspectionDraftItems)
    .set(input)
    .where(
      and(eq(inspectionDraftItems.inspectionId, inspectionId), isIn(inspectionDraftItems.itemId, itemIds)),
    );
};

export const readDraft = async (db: Sql, id: string): Promise<InspectionDraft | null> => {
  const details = await readDraftDetails(db, id);
  if (!details) return null;
  const items = (await listDraftItemRows(db, id)).map(
    ({ checklistItem, answer, note, isBulkPass, hasFailedBefore, photoIds }) => ({
      ...checklistItem,
      answer,
      note,
      isBulkPass,
      hasFailedBefore,
      photoIds,
    }),
  );
  return { ...details, items };
};

export const deleteDraft = async (db: Sql, id: string): Promise<void> => {
  await db.delete(inspectionDraftItems).where(eq(inspectionDraftItems.inspectionId, id));
  await db.delete(inspectionDrafts).where(eq(inspectionDrafts.id, id));
};
