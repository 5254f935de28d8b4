import type { Database } from "sql.js";

import type { SqlDriver } from "@/src/types/storage";

import { createSqlJsDriver, openSqlJsDatabase } from "./sqlJsDriver";

const WRITE_PATTERN = /^\s*(insert|update|delete|commit)/i;

export class ProcessKilledError extends Error {}

/** A device's database files. They outlive the app's process. */
export const createTestDisk = () => {
  const files = new Map<string, Database>();
  let processId = 0;
  let isFull = false;
  let remainingWriteCount = Infinity;

  /** Discards open transactions, and makes the old process's connections reject. */
  const killProcess = (): void => {
    processId += 1;
    remainingWriteCount = Infinity;
    for (const database of files.values()) {
      try {
        database.exec("ROLLBACK");
      } catch {
        // No transaction was open.
      }
    }
  };

  const openDatabase = async (fileName: string): Promise<SqlDriver> => {
    const database = files.get(fileName) ?? (await openSqlJsDatabase());
    files.set(fileName, database);
    const ownerId = processId;
    return createSqlJsDriver(database, (sql) => {
      const isWrite = WRITE_PATTERN.test(sql);
      if (ownerId === processId && isWrite && remainingWriteCount-- <= 0) killProcess();
      if (ownerId !== processId) throw new ProcessKilledError("The app's process was killed");
      if (isWrite && isFull) throw new Error("database or disk is full");
    });
  };

  return {
    files,
    openDatabase,
    killProcess,
    getProcessId: (): number => processId,
    setIsFull: (nextIsFull: boolean): void => {
      isFull = nextIsFull;
    },
    /** Kills the process when it attempts one more write than `writeCount`. */
    killAfterWrites: (writeCount: number): void => {
      remainingWriteCount = writeCount;
    },
  };
};
