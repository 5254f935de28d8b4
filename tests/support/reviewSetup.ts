import { writeTimesheets } from "@/src/database/timesheets";
import type { Timesheet } from "@/src/domain/timesheet";
import type { Account } from "@/src/sync/account";

import type { ContentOptions } from "./builders";
import { setUpDevice, submitSheet } from "./syncSetup";

/** Writes sheets to the device only, as if a pull had stored them. */
export const storeSheets = (account: Account, sheets: Timesheet[]) =>
  account.database.write((db) =>
    writeTimesheets(
      db,
      sheets.map((timesheet) => ({ timesheet, updatedAtMicros: 1 })),
    ),
  );

/** A server that has accepted the foreman's sheets, and the foreman's device. The keys are the sheets' ids. */
export const setUpPendingSheets = async (optionsById: Record<string, ContentOptions>) => {
  const foreman = await setUpDevice();
  for (const [id, options] of Object.entries(optionsById)) await submitSheet(foreman.account, options, id);
  await foreman.account.sync.sendNow();
  await foreman.server.runTriggers();
  return foreman;
};

/** Returns the query plan's steps for every statement on `timesheets` that `work` runs. */
export const explainReads = async (account: Account, work: (account: Account) => Promise<unknown>) => {
  const statements: string[] = [];
  const read: Account["database"]["read"] = (reader) =>
    account.database.read(reader, (statement) => statements.push(statement));
  await work({ ...account, database: { ...account.database, read } });

  const steps: string[] = [];
  for (const statement of statements.filter((text) => text.includes('from "timesheets"'))) {
    const rows = await account.database.read((db) => db.values<unknown[]>(`explain query plan ${statement}`));
    steps.push(...rows.map((row) => String(row[3])));
  }
  return steps;
};
