import { z } from "zod";

import { readLocalValue, writeLocalValue } from "@/src/database/localValues";
import { readTimesheet } from "@/src/database/timesheets";
import { ReasonError } from "@/src/domain/reason";
import type { Timesheet } from "@/src/domain/timesheet";
import type { Account } from "@/src/sync/account";
import { isServerError } from "@/src/sync/errors";
import { withTimeout } from "@/src/utils/withTimeout";

import { fetchTimesheet } from "./timesheetHistory";

const PROMPT_DISMISSED_KEY = "isNotificationPromptDismissed";
const REFRESH_TIMEOUT_MS = 2_000;

export const getIsNotificationPromptDismissed = async ({ database }: Account): Promise<boolean> =>
  (await database.read((db) => readLocalValue(db, PROMPT_DISMISSED_KEY, z.boolean()))) ?? false;

export const dismissNotificationPrompt = ({ database }: Account): Promise<void> =>
  database.write((db) => writeLocalValue(db, PROMPT_DISMISSED_KEY, true));

/** Downloads the sheet that a notification names. If the device has it, a slow or failed download is ignored. */
export const loadNotifiedTimesheet = async (account: Account, timesheetId: string): Promise<Timesheet> => {
  const readStoredTimesheet = (): Promise<Timesheet | null> =>
    account.database.read((db) => readTimesheet(db, timesheetId));

  const isStored = (await readStoredTimesheet()) !== null;
  const download = fetchTimesheet(account, timesheetId);
  try {
    await (isStored ? withTimeout(download, REFRESH_TIMEOUT_MS) : download);
  } catch (error) {
    if (!isStored && !isServerError(error, ["denied"])) throw error;
  }

  const timesheet = await readStoredTimesheet();
  if (!timesheet) throw new ReasonError({ code: "notifiedTimesheetUnavailable" });
  return timesheet;
};
