import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ChecklistItem } from "@/src/domain/checklist";
import type { Answer, Inspection, InspectionResult } from "@/src/domain/inspection";
import type { DraftDetails } from "@/src/domain/inspectionDraft";

/** Submitted inspections: the user's own, and other people's that were fetched on demand. */
export const inspections = sqliteTable(
  "inspections",
  {
    id: text("id").primaryKey(),
    siteId: text("site_id").notNull(),
    tagId: text("tag_id").notNull(),
    tagNumber: text("tag_number").notNull(),
    scaffoldType: text("scaffold_type").notNull(),
    description: text("description").notNull(),
    inspectorId: text("inspector_id").notNull(),
    inspectorName: text("inspector_name").notNull(),
    isOwn: integer("is_own", { mode: "boolean" }).notNull(),
    result: text("result").$type<InspectionResult>().notNull(),
    failedItemCount: integer("failed_item_count").notNull(),
    submittedAt: integer("submitted_at").notNull(),
    tagRevision: integer("tag_revision"),
    /** True once the row in `server_tags` has reached `tagRevision`. Until then the device applies it. */
    isReflected: integer("is_reflected", { mode: "boolean" }).notNull(),
    isRefused: integer("is_refused", { mode: "boolean" }).notNull(),
    /** The start of the row's history window. */
    storedAt: integer("stored_at").notNull(),
    /** Last, so that SQLite reads the other columns without reading its overflow pages. */
    document: text("document", { mode: "json" }).$type<Inspection>().notNull(),
  },
  (table) => [
    index("inspections_by_site").on(table.siteId, table.isOwn, table.submittedAt),
    index("inspections_by_tag").on(table.tagId, table.submittedAt),
    index("inspections_by_reflection").on(table.isReflected, table.tagId),
    index("inspections_by_storage_time").on(table.storedAt),
  ],
);

/** Drafts never leave the device. */
export const inspectionDrafts = sqliteTable("inspection_drafts", {
  id: text("id").primaryKey(),
  tagId: text("tag_id").notNull(),
  details: text("details", { mode: "json" }).$type<DraftDetails>().notNull(),
});

/** One row for each checklist item of a draft, so that an answer is one small write. */
export const inspectionDraftItems = sqliteTable(
  "inspection_draft_items",
  {
    inspectionId: text("inspection_id").notNull(),
    itemId: text("item_id").notNull(),
    itemIndex: integer("item_index").notNull(),
    checklistItem: text("checklist_item", { mode: "json" }).$type<ChecklistItem>().notNull(),
    hasFailedBefore: integer("has_failed_before", { mode: "boolean" }).notNull(),
    answer: text("answer").$type<Answer>(),
    isBulkPass: integer("is_bulk_pass", { mode: "boolean" }).notNull(),
    note: text("note").notNull(),
    photoIds: text("photo_ids", { mode: "json" }).$type<string[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.inspectionId, table.itemId] })],
);

export const photos = sqliteTable(
  "photos",
  {
    id: text("id").primaryKey(),
    inspectionId: text("inspection_id").notNull(),
    /** Relative to the documents directory. Null for a photo from another device. */
    path: text("path"),
    /** Null until the file has uploaded and its link is on the server. */
    remoteRef: text("remote_ref"),
  },
  (table) => [index("photos_by_inspection").on(table.inspectionId)],
);
