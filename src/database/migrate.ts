import { ReasonError } from "@/src/domain/reason";
import type { SqlDriver } from "@/src/types/storage";

import { runInTransaction } from "./database";
import bundledScripts from "./migrations/scripts.json";

/** SQLite's `user_version` counts the applied scripts, and commits together with each one. */
export const migrateDatabase = async (
  driver: SqlDriver,
  scripts: string[] = bundledScripts,
): Promise<void> => {
  const rows = await driver.query("PRAGMA user_version", []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > scripts.length) throw new ReasonError({ code: "databaseTooNew" });

  for (const [index, script] of scripts.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(driver, () =>
      driver.executeScript(`${script};\nPRAGMA user_version = ${index + 1};`),
    );
  }
};
