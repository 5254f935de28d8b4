import { type Column, count, eq, type SQL, sql } from "drizzle-orm";

import type { Sql } from "./database";
import { timesheets } from "./schema/timesheets";

/** Counting stops here, so that a page costs the same on any size of table. */
export const MAX_SECTION_COUNT = 1000;

const summaryColumns = {
  id: timesheets.id,
  date: timesheets.date,
  jobName: timesheets.jobName,
  foremanName: timesheets.foremanName,
  status: timesheets.status,
  totalHours: timesheets.totalHours,
  flags: timesheets.flags,
  lastEvent: timesheets.lastEvent,
};

export type SummaryRow = Pick<typeof timesheets.$inferSelect, keyof typeof summaryColumns>;

export interface SectionQuery<Key> {
  key: Key;
  condition: SQL | undefined;
  /** Must match an index, or SQLite sorts every matching row. */
  order: SQL[];
}

export interface SummarySection<Key> {
  key: Key;
  /** The section's size, including rows beyond the page, up to `MAX_SECTION_COUNT`. */
  count: number;
  rows: SummaryRow[];
}

export interface SummaryPage<Key> {
  sections: SummarySection<Key>[];
  /** False once every section has been read to its end. */
  isFull: boolean;
}

/** The unary plus keeps SQLite from choosing this column's index over the one that gives the order. */
export const withoutIndex = (column: Column): SQL => sql`+${column}`;

export const hasJob = (jobId: string | null): SQL | undefined =>
  jobId === null ? undefined : eq(timesheets.jobId, jobId);

export const countSummaries = async (db: Sql, condition: SQL | undefined): Promise<number> => {
  const matches = db
    .select({ marker: sql`1`.as("marker") })
    .from(timesheets)
    .where(condition)
    .limit(MAX_SECTION_COUNT)
    .as("matches");
  return (await db.select({ count: count() }).from(matches).get())?.count ?? 0;
};

/** Reads the first `rowLimit` rows of consecutive sections. Empty sections are omitted. */
export const readSummaryPage = async <Key>(
  db: Sql,
  queries: SectionQuery<Key>[],
  rowLimit: number,
): Promise<SummaryPage<Key>> => {
  const sections: SummarySection<Key>[] = [];
  let remainingCount = rowLimit;
  for (const { key, condition, order } of queries) {
    const rows = await db
      .select(summaryColumns)
      .from(timesheets)
      .where(condition)
      .orderBy(...order)
      .limit(remainingCount);
    remainingCount -= rows.length;
    if (remainingCount === 0) {
      sections.push({ key, rows, count: await countSummaries(db, condition) });
      return { sections, isFull: true };
    }
    if (rows.length > 0) sections.push({ key, rows, count: rows.length });
  }
  return { sections, isFull: false };
};
