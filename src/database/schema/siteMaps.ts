import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** One row for each completely downloaded site map image. */
export const siteMapFiles = sqliteTable("site_map_files", {
  siteId: text("site_id").primaryKey(),
  /** The site's `siteMapImageUrl` at the time of the download. */
  remoteRef: text("remote_ref").notNull(),
  /** Relative to the documents directory. */
  path: text("path").notNull(),
  byteCount: integer("byte_count").notNull(),
});

/** The sites whose map the user removed or cancelled. They are left out of automatic downloads. */
export const siteMapExclusions = sqliteTable("site_map_exclusions", {
  siteId: text("site_id").primaryKey(),
});
