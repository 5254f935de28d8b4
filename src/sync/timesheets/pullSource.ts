import { and, eq, lt, ne, not, notExists, notInArray } from "drizzle-orm";
import { z } from "zod";

import { isIn } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { readLocalValue, writeLocalValue } from "@/src/database/localValues";
import { downloadedDates } from "@/src/database/schema/account";
import { outbox } from "@/src/database/schema/outbox";
import { timesheets } from "@/src/database/schema/timesheets";
import { deleteTimesheets } from "@/src/database/timesheets";
import type { UserProfile } from "@/src/domain/company";
import { addCalendarDays, getUtcDate } from "@/src/domain/dates";
import type { QueryFilter } from "@/src/domain/documents";
import { canReadOthersTimesheets } from "@/src/domain/permissions";
import { OPEN_TIMESHEET_STATUSES } from "@/src/domain/timesheet";

import type { PullScope, PullSource } from "../types";
import { reconcileTimesheets } from "./reconcile";

const RETENTION_DAY_COUNT = 60;
const OTHERS_HISTORY_DAY_COUNT = 14;
const PRUNED_BEFORE_KEY = "timesheetsPrunedBeforeDate";
export const TIMESHEET_PAGE_SIZE = 50;

/** A sheet can be dated tomorrow in a time zone a day ahead, so it was written at most this long before its date. */
export const DATE_LEAD_DAY_COUNT = 2;

const OPEN_FILTER: QueryFilter = { field: "status", operator: "in", value: OPEN_TIMESHEET_STATUSES };

export const getOwnScope = (user: UserProfile): PullScope => ({
  key: "timesheets:own",
  filters: [{ field: "foremanId", operator: "==", value: user.id }],
  historyDayCount: RETENTION_DAY_COUNT + DATE_LEAD_DAY_COUNT + 1,
  openFilter: OPEN_FILTER,
});

export const getJobScope = (jobId: string): PullScope => ({
  key: `timesheets:job:${jobId}`,
  filters: [
    { field: "jobId", operator: "==", value: jobId },
    { field: "isAccepted", operator: "==", value: true },
  ],
  historyDayCount: OTHERS_HISTORY_DAY_COUNT + DATE_LEAD_DAY_COUNT + 1,
  openFilter: OPEN_FILTER,
});

export const listSupervisedJobIds = (user: UserProfile): string[] =>
  canReadOthersTimesheets(user) ? user.jobIds : [];

/** Closed sheets before this date have been deleted from the device. */
export const readPrunedBeforeDate = async (db: Sql): Promise<string> =>
  (await readLocalValue(db, PRUNED_BEFORE_KEY, z.string())) ?? "";

const deleteSelected = (db: Sql, rows: { id: string }[]): Promise<void> =>
  deleteTimesheets(
    db,
    rows.map((row) => row.id),
  );

export const timesheetSource: PullSource = {
  collection: "timesheets",
  phase: "records",
  pageSize: TIMESHEET_PAGE_SIZE,
  listScopes: (user) => [getOwnScope(user), ...listSupervisedJobIds(user).map(getJobScope)],
  storePage: reconcileTimesheets,

  removeInaccessible: async (db, user) => {
    const isInaccessible = and(
      ne(timesheets.foremanId, user.id),
      not(isIn(timesheets.jobId, listSupervisedJobIds(user))),
    );
    await deleteSelected(db, await db.select({ id: timesheets.id }).from(timesheets).where(isInaccessible));
  },

  isAwaitingServer: async (db) => {
    const isUploaded = notExists(
      db
        .select({ id: outbox.id })
        .from(outbox)
        .where(and(eq(outbox.entity, "timesheet"), eq(outbox.entityId, timesheets.id))),
    );
    const rows = await db
      .select({ id: timesheets.id })
      .from(timesheets)
      .where(and(eq(timesheets.status, "queued"), isUploaded))
      .limit(1);
    return rows.length > 0;
  },

  prune: ({ database }, serverTime) =>
    database.write(async (db) => {
      const firstKeptDate = addCalendarDays(getUtcDate(serverTime), -RETENTION_DAY_COUNT - 1);
      const isExpired = and(
        lt(timesheets.date, firstKeptDate),
        notInArray(timesheets.status, OPEN_TIMESHEET_STATUSES),
      );
      await deleteSelected(db, await db.select({ id: timesheets.id }).from(timesheets).where(isExpired));
      await db.delete(downloadedDates).where(lt(downloadedDates.date, firstKeptDate));
      if (firstKeptDate > (await readPrunedBeforeDate(db))) {
        await writeLocalValue(db, PRUNED_BEFORE_KEY, firstKeptDate);
      }
    }),
};
