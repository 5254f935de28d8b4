import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";

import type { SqlDriver, SqlValue } from "@/src/types/storage";

const STATEMENT_CACHE_SIZE = 64;

/** Prepared statements are cached, so a repeated write takes one native call instead of three. */
export const createSqliteDriver = (database: SQLiteDatabase): SqlDriver => {
  /** In order of use, least recent first. */
  const statements = new Map<string, SQLiteStatement>();

  const evictStatements = async (maxCount: number): Promise<void> => {
    for (const [sql, statement] of statements) {
      if (statements.size <= maxCount) return;
      statements.delete(sql);
      await statement.finalizeAsync();
    }
  };

  const runStatement = async (statement: SQLiteStatement, parameters: SqlValue[]): Promise<SqlValue[][]> => {
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return await result.getAllAsync();
    } catch (error) {
      // Finalizing a failed statement rejects with the same error again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  };

  return {
    query: async (sql, parameters) => {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      const rows = await runStatement(statement, parameters);
      statements.set(sql, statement);
      await evictStatements(STATEMENT_CACHE_SIZE);
      return rows;
    },
    executeScript: (sql) => database.execAsync(sql),
    close: async () => {
      await evictStatements(0);
      await database.closeAsync();
    },
  };
};

export const openSqliteDatabase = async (fileName: string): Promise<SqlDriver> => {
  const database = await openDatabaseAsync(fileName);
  // With synchronous = NORMAL, a power loss can undo a commit that the user saw as saved.
  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;");
  return createSqliteDriver(database);
};
