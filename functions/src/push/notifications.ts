import { z } from "zod";

import { DAY_MS } from "@/src/domain/dates";
import { getDocumentPath } from "@/src/domain/documents";
import type { Timesheet } from "@/src/domain/timesheet";

import type { DocumentTransaction } from "../types";

const RETENTION_MS = 30 * DAY_MS;

export const notificationSchema = z.object({
  id: z.string(),
  timesheetId: z.string(),
  /** The sheet's version after the status change. A later version makes the notification obsolete. */
  timesheetVersion: z.int(),
  createdAt: z.number(),
  state: z.enum(["pending", "sent", "dropped"]),
  /** While this time is in the future, one delivery of the trigger is sending the notification. */
  leaseExpiresAt: z.number(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** Call it in the status change's transaction, so that the two commit together. */
export const writeNotification = (
  transaction: DocumentTransaction,
  companyId: string,
  timesheet: Pick<Timesheet, "id" | "version">,
  now: number,
): void => {
  const notification: Notification = {
    id: `${timesheet.id}_${timesheet.version}`,
    timesheetId: timesheet.id,
    timesheetVersion: timesheet.version,
    createdAt: now,
    state: "pending",
    leaseExpiresAt: 0,
  };
  transaction.setDocument(getDocumentPath(companyId, "notifications", notification.id), {
    ...notification,
    // A Firestore TTL policy needs a timestamp field.
    expiresAt: new Date(now + RETENTION_MS),
  });
};
