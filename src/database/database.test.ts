import { inspect } from "node:util";

import { createSqlJsDriver, openSqlJsDatabase } from "@/tests/support/sqlJsDriver";

import { replaceRows } from "./bulk";
import { createDatabase } from "./database";
import { migrateDatabase } from "./migrate";
import { localValues } from "./schema/account";
import { tasks } from "./schema/reference";

const openDriver = async () => createSqlJsDriver(await openSqlJsDatabase());

const openDatabase = async () => {
  const driver = await openDriver();
  await migrateDatabase(driver);
  return createDatabase(driver);
};

const writeAndFail = (database) =>
  database
    .write(async (db) => {
      await db.insert(localValues).values({ key: "failed", value: 1 });
      throw new Error("Failure inside the transaction");
    })
    .catch(() => undefined);

test("a rolled-back transaction does not undo a concurrent one", async () => {
  const database = await openDatabase();

  await Promise.all([
    writeAndFail(database),
    database.write((db) => db.insert(localValues).values({ key: "committed", value: 2 })),
  ]);

  expect(await database.read((db) => db.select().from(localValues))).toEqual([
    { key: "committed", value: 2 },
  ]);
});

test("reports the tables of a commit, and not those of a rollback", async () => {
  const database = await openDatabase();
  const commits = [];
  database.onCommit((tableNames) => commits.push([...tableNames]));

  await writeAndFail(database);
  await database.write((db) => db.delete(tasks));

  expect(commits).toEqual([["tasks"]]);
});

test("replaceRows keeps text, null and boolean values", async () => {
  const database = await openDatabase();
  const row = {
    id: "007",
    jobId: "1e3",
    name: `Muñoz "'); drop--\n🙂`,
    poNumber: null,
    workOrder: "null",
    active: false,
  };

  await database.write((db) => replaceRows(db, tasks, [row]));

  expect(await database.read((db) => db.select().from(tasks))).toEqual([row]);
});

test("omits a failed statement's parameters from its error", async () => {
  const database = await openDatabase();
  const row = { key: "duplicate", value: "injury note" };

  const error = await database
    .write((db) => db.insert(localValues).values([row, row]))
    .catch((cause) => cause);

  expect(inspect(error)).toContain("UNIQUE constraint failed");
  expect(inspect(error)).not.toContain("injury note");
});

describe("migrateDatabase", () => {
  test("applies only the scripts that are new", async () => {
    const driver = await openDriver();
    const firstScript = "create table items (id); insert into items values (1)";
    await migrateDatabase(driver, [firstScript]);

    await migrateDatabase(driver, [firstScript, "insert into items values (2)"]);

    expect(await driver.query("select id from items", [])).toEqual([[1], [2]]);
  });

  test("rolls a failed script back completely", async () => {
    const driver = await openDriver();

    await migrateDatabase(driver, ["create table items (id); invalid statement"]).catch(() => undefined);

    expect(await driver.query("select name from sqlite_master", [])).toEqual([]);
  });

  test("refuses a database from a newer release", async () => {
    const driver = await openDriver();
    await migrateDatabase(driver, ["create table items (id)"]);

    await expect(migrateDatabase(driver, [])).rejects.toMatchObject({ reason: { code: "databaseTooNew" } });
  });
});
