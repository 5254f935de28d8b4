import initSqlJs, { type Database } from "sql.js";

import type { SqlDriver, SqlValue } from "@/src/types/storage";

const sqlJs = initSqlJs();

export const openSqlJsDatabase = async (bytes?: Uint8Array): Promise<Database> =>
  new (await sqlJs).Database(bytes);

/** `beforeStatement` can throw to simulate a full disk or a killed process. */
export const createSqlJsDriver = (
  database: Database,
  beforeStatement?: (sql: string) => void,
): SqlDriver => ({
  query: async (sql, parameters) => {
    beforeStatement?.(sql);
    const statement = database.prepare(sql, parameters);
    try {
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get() as SqlValue[]);
      return rows;
    } finally {
      statement.free();
    }
  },
  executeScript: async (sql) => {
    beforeStatement?.(sql);
    database.exec(sql);
  },
  close: async () => database.close(),
});
