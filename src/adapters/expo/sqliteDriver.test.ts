import { openDatabaseAsync } from "expo-sqlite";
import initSqlJs from "sql.js";

import type { SqlValue } from "@/src/types/storage";

import { openSqliteDatabase } from "./sqliteDriver";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

/** expo-sqlite's statement API over real SQLite. As there, finalizing a failed statement rejects. */
const openDriver = async () => {
  const database = new (await initSqlJs()).Database();
  const openStatements = new Set<string>();
  const prepareAsync = jest.fn(async (sql: string) => {
    const statement = database.prepare(sql);
    let hasFailed = false;
    openStatements.add(sql);
    return {
      executeForRawResultAsync: async (parameters: SqlValue[]) => {
        const rows: unknown[] = [];
        hasFailed = true;
        statement.bind(parameters);
        while (statement.step()) rows.push(statement.get());
        hasFailed = false;
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {
        openStatements.delete(sql);
        statement.free();
        if (hasFailed) throw new Error("finalizeAsync failed");
      },
    };
  });
  const closeAsync = jest.fn(async () => database.close());
  const execAsync = async (sql: string) => void database.exec(sql);
  (openDatabaseAsync as jest.Mock).mockResolvedValue({ prepareAsync, closeAsync, execAsync });

  const driver = await openSqliteDatabase("account.db");
  await driver.executeScript("CREATE TABLE tags (id INTEGER PRIMARY KEY, number TEXT)");
  return { driver, prepareAsync, closeAsync, openStatements };
};

const INSERT = "INSERT INTO tags VALUES (?, ?)";

test("opens the database with WAL and full synchronization", async () => {
  const { driver } = await openDriver();

  expect(await driver.query("SELECT * FROM pragma_journal_mode, pragma_synchronous", [])).toEqual([
    ["wal", 2],
  ]);
});

test("returns rows as arrays and keeps columns that share a name", async () => {
  const { driver } = await openDriver();
  await driver.query(INSERT, [1, null]);

  expect(await driver.query("SELECT id, number, 7 AS id FROM tags", [])).toEqual([[1, null, 7]]);
});

test("prepares a repeated statement once", async () => {
  const { driver, prepareAsync } = await openDriver();

  await driver.query(INSERT, [1, "SC-1"]);
  await driver.query(INSERT, [2, "SC-2"]);

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test("finalizes the least recently used statement when the cache is full", async () => {
  const { driver, openStatements } = await openDriver();
  for (let index = 0; index < 64; index += 1) await driver.query(`SELECT ${index}`, []);

  await driver.query("SELECT 0", []);
  await driver.query("SELECT 64", []);

  expect([openStatements.has("SELECT 0"), openStatements.has("SELECT 1")]).toEqual([true, false]);
});

test("rejects with the statement's error and can run it again", async () => {
  const { driver } = await openDriver();
  await driver.query(INSERT, [1, "SC-1"]);

  await expect(driver.query(INSERT, [1, "SC-2"])).rejects.toThrow("UNIQUE constraint failed");
  await expect(driver.query(INSERT, [2, "SC-2"])).resolves.toEqual([]);
});

test("finalizes every statement on close", async () => {
  const { driver, openStatements, closeAsync } = await openDriver();
  await driver.query(INSERT, [1, "SC-1"]);

  await driver.close();

  expect(openStatements.size).toBe(0);
  expect(closeAsync).toHaveBeenCalledTimes(1);
});
