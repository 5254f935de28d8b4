import { type Column, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Sql } from "./database";

// Values travel as one JSON parameter: one crossing to native code, and no limit on the parameter count.

/** Inserts complete rows in one statement, replacing any row with the same key. */
export const replaceRows = async <Table extends SQLiteTable>(
  db: Sql,
  table: Table,
  rows: Table["$inferSelect"][],
): Promise<void> => {
  if (rows.length === 0) return;
  const columns = Object.entries<Column>(getTableColumns(table));
  const values = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => ((row[key] ?? null) === null ? null : column.mapToDriverValue(row[key]))),
  );
  const columnNames = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(", "));
  const selections = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(", "));
  await db.run(
    sql`insert or replace into ${table} (${columnNames}) select ${selections} from json_each(${JSON.stringify(values)})`,
  );
};

export const isIn = (column: Column, values: readonly (string | number)[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
