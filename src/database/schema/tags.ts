import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Tag, TagEvent, TagStatus } from "@/src/domain/tag";

/** Tags exactly as the server last sent them. A local change never writes here. */
export const serverTags = sqliteTable(
  "server_tags",
  {
    id: text("id").primaryKey(),
    siteId: text("site_id").notNull(),
    revision: integer("revision").notNull(),
    document: text("document", { mode: "json" }).$type<Tag>().notNull(),
  },
  (table) => [index("server_tags_by_site").on(table.siteId)],
);

/** What pins and lists show: the server's tag with local changes applied. Only `refreshTags` writes it. */
export const tags = sqliteTable(
  "tags",
  {
    id: text("id").primaryKey(),
    siteId: text("site_id").notNull(),
    number: text("number").notNull(),
    scaffoldType: text("scaffold_type").notNull(),
    size: text("size").notNull(),
    description: text("description").notNull(),
    /** The number and description in upper case, because SQLite folds only ASCII letters. */
    searchText: text("search_text").notNull(),
    lat: real("lat").notNull(),
    lng: real("lng").notNull(),
    status: text("status").$type<TagStatus>().notNull(),
    /** The value of `getPassAt`. */
    passAt: integer("pass_at").notNull(),
    lastInspectionAt: integer("last_inspection_at"),
    hasUnsentChanges: integer("has_unsent_changes", { mode: "boolean" }).notNull(),
  },
  (table) => [
    index("tags_by_number").on(table.siteId, table.number, table.status, table.passAt),
    index("tags_by_pass_time").on(table.siteId, table.status, table.passAt, table.number),
  ],
);

export const tagEvents = sqliteTable(
  "tag_events",
  {
    id: text("id").primaryKey(),
    tagId: text("tag_id").notNull(),
    siteId: text("site_id").notNull(),
    tagRevision: integer("tag_revision").notNull(),
    document: text("document", { mode: "json" }).$type<TagEvent>().notNull(),
  },
  (table) => [
    index("tag_events_by_tag").on(table.tagId, table.tagRevision),
    index("tag_events_by_site").on(table.siteId),
  ],
);
