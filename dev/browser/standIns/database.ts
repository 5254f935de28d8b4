import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createId } from "@/src/adapters/expo/runtime";
import { createSqliteDriver } from "@/src/adapters/expo/sqliteDriver";
import type { SqlDriver } from "@/src/types/storage";

import { controlsStore } from "./controls";

const STORAGE_KEY = "putlog.databases";

/** In a browser, expo-sqlite has a fixed pool of six files, and journals need some of them. */
const MAX_DATABASE_COUNT = 4;

interface DatabaseEntry {
  fileName: string;
  /** In a browser, a path has at most 56 characters, which an account's `fileName` can exceed. */
  storedName: string;
}

const applyStorageMode = (driver: SqlDriver): SqlDriver => ({
  ...driver,
  query: async (sql, parameters) => {
    const { storageMode } = controlsStore.getState();
    if (storageMode === "failing" && /^\s*select/i.test(sql)) throw new Error("disk I/O error");
    if (storageMode !== "normal" && /^\s*(insert|update|delete)/i.test(sql)) {
      throw new Error("database or disk is full");
    }
    return driver.query(sql, parameters);
  },
});

/** Keeps the databases of the most recently used accounts. An older account syncs again when it signs in. */
export const openBrowserDatabase = async (fileName: string): Promise<SqlDriver> => {
  const previousEntries = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]") as DatabaseEntry[];
  const entry = previousEntries.find((candidate) => candidate.fileName === fileName) ?? {
    fileName,
    storedName: `${createId()}.db`,
  };
  const entries = [entry, ...previousEntries.filter((candidate) => candidate !== entry)];

  for (const { storedName } of entries.splice(MAX_DATABASE_COUNT)) await deleteDatabaseAsync(storedName);
  localStorage.setItem(STORAGE_KEY, JSON.stringify(entries));
  const database = await openDatabaseAsync(entry.storedName);
  // Without shared memory, WAL needs an exclusive lock before the first read. Without WAL, a save takes 500 ms.
  await database.execAsync("PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;");
  return applyStorageMode(createSqliteDriver(database));
};
