import { and, between, eq } from "drizzle-orm";

import { isIn, replaceRows } from "@/src/database/bulk";
import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { downloadedDates, pullCursors } from "@/src/database/schema/account";
import { addCalendarDays, getUtcDate, listCalendarDates } from "@/src/domain/dates";
import { getCollectionPath, getDocumentPath, type QueryFilter } from "@/src/domain/documents";
import type { Account } from "@/src/sync/account";
import { readPages } from "@/src/sync/pull/pages";
import {
  DATE_LEAD_DAY_COUNT,
  getJobScope,
  getOwnScope,
  listSupervisedJobIds,
  readPrunedBeforeDate,
  TIMESHEET_PAGE_SIZE,
} from "@/src/sync/timesheets/pullSource";
import { reconcileTimesheets } from "@/src/sync/timesheets/reconcile";
import type { PullScope } from "@/src/sync/types";
import { runConcurrently } from "@/src/utils/concurrency";

/** Firestore's limit for an `in` filter. */
const DATES_PER_QUERY_COUNT = 30;
const QUERY_CONCURRENCY = 4;

export interface SheetRange {
  /** Null means all jobs. */
  jobId: string | null;
  fromDate: string;
  toDate: string;
}

interface ScopeGap {
  scope: PullScope;
  dates: string[];
}

const findScopeGaps = async (
  db: Sql,
  scopes: PullScope[],
  { fromDate, toDate }: SheetRange,
): Promise<ScopeGap[]> => {
  const scopeKeys = scopes.map((scope) => scope.key);
  const prunedBeforeDate = await readPrunedBeforeDate(db);
  const cursors = await db
    .select({ scopeKey: pullCursors.scopeKey, originMicros: pullCursors.originMicros })
    .from(pullCursors)
    .where(and(isIn(pullCursors.scopeKey, scopeKeys), eq(pullCursors.isFirstPullComplete, true)));
  const downloadedRows = await db
    .select()
    .from(downloadedDates)
    .where(and(isIn(downloadedDates.scopeKey, scopeKeys), between(downloadedDates.date, fromDate, toDate)));

  const firstPulledDatesByScopeKey = new Map(
    cursors.map(({ scopeKey, originMicros }) => [
      scopeKey,
      addCalendarDays(getUtcDate(originMicros / 1000), DATE_LEAD_DAY_COUNT + 1),
    ]),
  );
  const downloadedKeys = new Set(downloadedRows.map(({ scopeKey, date }) => `${scopeKey}/${date}`));
  const isHeld = (scopeKey: string, date: string): boolean => {
    const firstPulledDate = firstPulledDatesByScopeKey.get(scopeKey);
    const isPulled = firstPulledDate !== undefined && date >= firstPulledDate && date >= prunedBeforeDate;
    return isPulled || downloadedKeys.has(`${scopeKey}/${date}`);
  };
  const dates = listCalendarDates(fromDate, toDate);
  return scopes.map((scope) => ({ scope, dates: dates.filter((date) => !isHeld(scope.key, date)) }));
};

const listScopeGaps = ({ database }: Account, range: SheetRange): Promise<ScopeGap[]> =>
  database.read(async (db) => {
    const { user } = await readProfile(db);
    const jobIds = listSupervisedJobIds(user).filter(
      (jobId) => range.jobId === null || jobId === range.jobId,
    );
    const scopes = jobIds.length > 0 ? jobIds.map(getJobScope) : [getOwnScope(user)];
    return findScopeGaps(db, scopes, range);
  });

/** The dates for which the device may lack sheets that the user can read, in order. */
export const listMissingDates = async (account: Account, range: SheetRange): Promise<string[]> => {
  const gaps = await listScopeGaps(account, range);
  return [...new Set(gaps.flatMap((gap) => gap.dates))].sort();
};

const splitGapIntoBatches = ({ scope, dates }: ScopeGap): ScopeGap[] =>
  Array.from({ length: Math.ceil(dates.length / DATES_PER_QUERY_COUNT) }, (_, index) => ({
    scope,
    dates: dates.slice(index * DATES_PER_QUERY_COUNT, (index + 1) * DATES_PER_QUERY_COUNT),
  }));

/** Later pulls keep the downloaded dates current. Rejects with a `ServerError` when offline. */
export const downloadDates = async (account: Account, range: SheetRange): Promise<void> => {
  const { database, dependencies, companyId } = account;
  const gaps = await listScopeGaps(account, range);
  await runConcurrently(gaps.flatMap(splitGapIntoBatches), QUERY_CONCURRENCY, async ({ scope, dates }) => {
    const dateFilter: QueryFilter = { field: "date", operator: "in", value: dates };
    const query = {
      collectionPath: getCollectionPath(companyId, "timesheets"),
      filters: [...scope.filters, dateFilter],
      limit: TIMESHEET_PAGE_SIZE,
    };
    await readPages(dependencies.server, query, (documents) =>
      database.write((db) => reconcileTimesheets(account, db, documents)),
    );
    const rows = dates.map((date) => ({ scopeKey: scope.key, date }));
    await database.write((db) => replaceRows(db, downloadedDates, rows));
  });
};

/** Downloads one sheet, as when a notification names it. Rejects with a `ServerError`. */
export const fetchTimesheet = async (account: Account, id: string): Promise<void> => {
  const document = await account.dependencies.server.getDocument(
    getDocumentPath(account.companyId, "timesheets", id),
  );
  if (document) await account.database.write((db) => reconcileTimesheets(account, db, [document]));
};
