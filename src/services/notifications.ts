import { z } from "zod";

import { readLocalValue, writeLocalValue } from "@/src/database/localValues";
import { readTimesheet } from "@/src/database/timesheets";
import type { Timesheet } from "@/src/domain/timesheet";
import type { Account } from "@/src/sync/account";
import { withTimeout } from "@/src/utils/withTimeout";

import { fetchTimesheet } from "./timesheetHistory";

const PROMPT_DISMISSED_KEY = "isNotificationPromptDismissed";
const REFRESH_TIMEOUT_MS = 2_000;

export const getIsNotificationPromptDismissed = async ({ database }: Account): Promise<boolean> =>
  (await database.read((db) => readLocalValue(db, PROMPT_DISMISSED_KEY, z.boolean()))) ?? false;

export const dismissNotificationPrompt = ({ database }: Account): Promise<void> =>
  database.write((db) => writeLocalValue(db, PROMPT_DISMISSED_KEY, true));

/** Downloads the sheet that a notification names. If that is slow or fails, it returns what the device has. */
export const loadNotifiedTimesheet = async (
  account: Account,
  timesheetId: string,
): Promise<Timesheet | null> => {
  // The detail screen downloads a missing sheet again, and shows the error.
  await withTimeout(fetchTimesheet(account, timesheetId), REFRESH_TIMEOUT_MS).catch(() => undefined);
  return account.database.read((db) => readTimesheet(db, timesheetId));
};
