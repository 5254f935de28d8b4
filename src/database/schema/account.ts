import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Company, UserProfile } from "@/src/domain/company";

/** One row, for the account that owns this database. */
export const profiles = sqliteTable("profiles", {
  userId: text("user_id").primaryKey(),
  user: text("user", { mode: "json" }).$type<UserProfile>().notNull(),
  company: text("company", { mode: "json" }).$type<Company>().notNull(),
});

/** Small values that stay on this device, by key. */
export const localValues = sqliteTable("local_values", {
  key: text("key").primaryKey(),
  value: text("value", { mode: "json" }).notNull(),
});

export const pullCursors = sqliteTable("pull_cursors", {
  scopeKey: text("scope_key").primaryKey(),
  /** Where the scope's first pull started. */
  originMicros: integer("origin_micros").notNull(),
  /** The device holds every document from the origin up to this position. */
  updatedAtMicros: integer("updated_at_micros").notNull(),
  documentId: text("document_id").notNull(),
  isFirstPullComplete: integer("is_first_pull_complete", { mode: "boolean" }).notNull(),
  appVersion: text("app_version").notNull(),
});

/** Dates before a scope's origin whose sheets were downloaded for a report. */
export const downloadedDates = sqliteTable(
  "downloaded_dates",
  { scopeKey: text("scope_key").notNull(), date: text("date").notNull() },
  (table) => [primaryKey({ columns: [table.scopeKey, table.date] })],
);
