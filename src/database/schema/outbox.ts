import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Reason } from "@/src/domain/reason";

export type OutboxEntity = "timesheet" | "review" | "tag" | "tagFailure" | "inspection" | "photo";

export const outbox = sqliteTable(
  "outbox",
  {
    /** The send order. It does not depend on the clock and is never reused. */
    id: integer("id").primaryKey({ autoIncrement: true }),
    mutationId: text("mutation_id").notNull(),
    entity: text("entity").$type<OutboxEntity>().notNull(),
    entityId: text("entity_id").notNull(),
    op: text("op").$type<"upsert" | "delete">().notNull(),
    /** The sheet's date or the tag's number, which names the record to the user. */
    label: text("label").notNull(),
    dependsOnEntryId: integer("depends_on_entry_id"),
    state: text("state").$type<"pending" | "failed" | "conflict">().notNull(),
    /** `unknown` from the moment that an attempt starts until the server refuses it. */
    outcome: text("outcome").$type<"unattempted" | "unknown" | "refused">().notNull(),
    attempts: integer("attempts").notNull(),
    nextAttemptAt: integer("next_attempt_at").notNull(),
    lastError: text("last_error", { mode: "json" }).$type<Reason>(),
    createdAt: integer("created_at").notNull(),
    formatVersion: integer("format_version").notNull(),
    /** In the `conflict` state, the server's side of the conflict. */
    serverData: text("server_data", { mode: "json" }),
    payload: text("payload", { mode: "json" }).notNull(),
  },
  (table) => [index("outbox_by_record").on(table.entity, table.entityId)],
);

export type OutboxEntry = typeof outbox.$inferSelect;
