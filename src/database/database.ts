import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { Unsubscribe } from "@/src/types/common";
import type { SqlDriver, SqlValue } from "@/src/types/storage";
import { createEmitter } from "@/src/utils/emitter";

export type Sql = SqliteRemoteDatabase;
type Work<Result> = (db: Sql) => Promise<Result>;
type StatementObserver = (statement: string) => void;

/**
 * One connection cannot interleave transactions, so calls run one at a time, in order. A call inside
 * another call's `work` would wait forever: pass `db` down instead.
 */
export interface Database {
  read<Result>(work: Work<Result>, onStatement?: StatementObserver): Promise<Result>;
  /** Runs `work` in one transaction, which is rolled back if `work` rejects. */
  write<Result>(work: Work<Result>): Promise<Result>;
  onCommit(handler: (tableNames: ReadonlySet<string>) => void): Unsubscribe;
}

const WRITTEN_TABLE_PATTERN = /\b(?:into|update|delete\s+from)\s+["`]?(\w+)/gi;

const createSql = (driver: SqlDriver, onStatement?: StatementObserver): Sql =>
  drizzle(async (statement, parameters: SqlValue[], method) => {
    onStatement?.(statement);
    const rows = await driver.query(statement, parameters);
    // For `get`, drizzle expects the first row itself, or undefined.
    return { rows: method === "get" ? (rows[0] as SqlValue[]) : rows };
  });

export const runInTransaction = async <Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> => {
  await driver.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await work();
    await driver.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK's own error would hide the cause.
    await driver.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
};

/** Drizzle's error lists the statement's parameters, which can hold pay and injury data and would be logged. */
const throwWithoutParameters = (error: unknown): never => {
  if (!(error instanceof DrizzleQueryError)) throw error;
  throw new Error(`SQL statement failed: ${error.query}`, { cause: error.cause });
};

export const createDatabase = (driver: SqlDriver): Database => {
  const commitEmitter = createEmitter<ReadonlySet<string>>();
  let queueTail: Promise<unknown> = Promise.resolve();

  const enqueueTask = <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = queueTail.then(task).catch(throwWithoutParameters);
    queueTail = result.catch(() => undefined);
    return result;
  };

  return {
    read: (work, onStatement) => enqueueTask(() => work(createSql(driver, onStatement))),
    write: (work) =>
      enqueueTask(async () => {
        const tableNames = new Set<string>();
        const db = createSql(driver, (statement) => {
          for (const [, tableName] of statement.matchAll(WRITTEN_TABLE_PATTERN)) {
            if (tableName) tableNames.add(tableName);
          }
        });
        const result = await runInTransaction(driver, () => work(db));
        if (tableNames.size > 0) commitEmitter.emit(tableNames);
        return result;
      }),
    onCommit: commitEmitter.subscribe,
  };
};
