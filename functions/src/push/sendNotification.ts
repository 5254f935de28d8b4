import { z } from "zod";

import { HOUR_MS, MINUTE_MS } from "@/src/domain/dates";
import { getDocumentPath } from "@/src/domain/documents";

import { readDocument } from "../readDocuments";
import type { HandlerContext, PushSender } from "../types";
import { type Notification, notificationSchema } from "./notifications";
import { getPushText, NOTIFIED_STATUSES } from "./pushText";
import { deleteTokens, listRecipientTokens } from "./recipients";

type PushContext = HandlerContext & { pushSender: PushSender };

/** Retries stop at this age. The lists and badges show the status without the push. */
const MAX_NOTIFICATION_AGE_MS = 6 * HOUR_MS;

/** Longer than the function's timeout, so a lease expires only after its holder has stopped. */
const LEASE_DURATION_MS = 2 * MINUTE_MS;

// Only fields whose types the security rules guarantee, since a sheet can be sent back for being malformed.
const notifiedSheetSchema = z.object({
  status: z.enum(NOTIFIED_STATUSES),
  version: z.int(),
  foremanId: z.string(),
  jobId: z.string(),
  jobCode: z.string(),
  date: z.string(),
});

/** Returns null if the notification is finished. Throws while it is leased, so that the trigger is retried. */
const acquireLease = ({ store, clock }: HandlerContext, path: string): Promise<Notification | null> =>
  store.runTransaction(async (transaction) => {
    const notification = await readDocument(transaction, path, notificationSchema);
    if (notification?.state !== "pending") return null;
    const now = clock.getTime();
    if (notification.leaseExpiresAt > now) {
      throw new Error(`Notification "${path}" is leased until leaseExpiresAt ${notification.leaseExpiresAt}`);
    }
    transaction.updateDocument(path, { leaseExpiresAt: now + LEASE_DURATION_MS });
    return notification;
  });

const releaseLease = ({ store }: HandlerContext, path: string, state: Notification["state"]): Promise<void> =>
  store.runTransaction(async (transaction) => transaction.updateDocument(path, { state, leaseExpiresAt: 0 }));

const deliverNotification = async (
  { store, clock, logger, pushSender }: PushContext,
  companyId: string,
  { timesheetId, timesheetVersion, createdAt }: Notification,
): Promise<Notification["state"]> => {
  if (clock.getTime() - createdAt > MAX_NOTIFICATION_AGE_MS) return "dropped";
  const [document] = await store.getDocuments([getDocumentPath(companyId, "timesheets", timesheetId)]);
  const timesheet = notifiedSheetSchema.safeParse(document?.data).data;
  if (timesheet?.version !== timesheetVersion) return "dropped";

  const tokens = await listRecipientTokens(store, companyId, timesheet);
  // Two accounts can have registered the same device.
  const distinctTokens = [...new Map(tokens.map((token) => [token.token, token])).values()];
  if (distinctTokens.length === 0) return "dropped";

  const { deadTokens } = await pushSender.sendMessages(
    distinctTokens.map(({ token, platform, locale }) => ({
      token,
      platform,
      timesheetId,
      ...getPushText(timesheet, locale),
    })),
  );
  const unregisteredTokens = tokens.filter(({ token }) => deadTokens.includes(token));
  if (unregisteredTokens.length > 0) {
    // Rethrowing would send the push again. The next send reports these tokens too.
    await deleteTokens(store, companyId, unregisteredTokens).catch((error: unknown) =>
      logger.reportError(`Deleting ${unregisteredTokens.length} unregistered push tokens failed`, error),
    );
  }
  return "sent";
};

/** Rejects when the send should be retried. It never writes the sheet. */
export const sendNotification = async (
  context: PushContext,
  companyId: string,
  notificationId: string,
): Promise<void> => {
  const path = getDocumentPath(companyId, "notifications", notificationId);
  const notification = await acquireLease(context, path);
  if (!notification) return;

  let state: Notification["state"] = "pending";
  try {
    state = await deliverNotification(context, companyId, notification);
  } finally {
    await releaseLease(context, path, state);
  }
};
