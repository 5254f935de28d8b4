import { readTimesheet } from "@/src/database/timesheets";
import type { UserProfile } from "@/src/domain/company";
import type { ReviewDecision } from "@/src/domain/review";
import type { Account } from "@/src/sync/account";
import { queueReview } from "@/src/sync/reviews";
import { queueDeletion, queueSubmission, storeDraft } from "@/src/sync/timesheets/commands";

import { buildContent, type ContentOptions } from "./builders";
import { FOREMAN } from "./fixtures";
import { createTestDevice } from "./testDevice";
import { createTestServer, type TestServer } from "./testServer";

export const TIMESHEET_ID = "timesheet-1";

export const addDevice = async (server: TestServer, user: UserProfile) => {
  const device = createTestDevice(server);
  return { device, account: await device.signIn(user) };
};

/** A server and one signed-in device. */
export const setUpDevice = async (user = FOREMAN, server = createTestServer()) => ({
  server,
  ...(await addDevice(server, user)),
});

export const saveDraft = (account: Account, options: ContentOptions = {}, id = TIMESHEET_ID) =>
  account.database.write((db) => storeDraft(account, db, id, buildContent(options)));

export const submitSheet = (account: Account, options: ContentOptions = {}, id = TIMESHEET_ID) =>
  account.database.write((db) =>
    queueSubmission(account, db, id, buildContent({ foremanId: account.userId, ...options })),
  );

export const deleteDraft = (account: Account, id = TIMESHEET_ID) =>
  account.database.write((db) => queueDeletion(account, db, id));

export const readLocalSheet = (account: Account, id = TIMESHEET_ID) =>
  account.database.read((db) => readTimesheet(db, id));

/** Pulls, queues a decision on the version that the device then holds, and leaves it unsent. */
export const decideSheet = async (account: Account, decision: ReviewDecision, timesheetId = TIMESHEET_ID) => {
  await account.sync.pull();
  const version = (await readLocalSheet(account, timesheetId))?.version ?? 0;
  const input = { timesheetId, version, decision, comment: "Check the hours.", requiresNoFlags: false };
  await account.database.write((db) => queueReview(account, db, input));
};

/** Sends what is due by the backoff schedule, as the scheduler would. */
export const sendDueEntries = async (account: Account): Promise<void> => {
  for (const queue of account.sync.queues) await queue.sendDueEntries();
};
