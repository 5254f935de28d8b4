import { eq } from "drizzle-orm";

import { replaceRows } from "@/src/database/bulk";
import { downloadedDates, pullCursors } from "@/src/database/schema/account";
import { DAY_MS, MINUTE_MS } from "@/src/domain/dates";
import { type DocumentCursor, getCollectionPath, type ServerDocument } from "@/src/domain/documents";

import type { AccountContext } from "../context";
import type { ServerClock } from "../serverClock";
import type { PullScope, PullSource } from "../types";
import { readPages } from "./pages";

const DEFAULT_PAGE_SIZE = 500;

/**
 * `updatedAt` is the time of a write's request, not of its commit, so a document can appear behind newer
 * ones. A cursor therefore never passes a time that is less than this far in the server's past.
 */
const COMMIT_OVERLAP_MS = MINUTE_MS;

type Cursor = typeof pullCursors.$inferSelect;

export interface ScopePull {
  source: PullSource;
  scope: PullScope;
  storedCursor: Cursor | undefined;
}

/** A new app version may read fields or documents that the old one skipped, so it starts again. */
const createCursor = ({ scope, storedCursor }: ScopePull, appVersion: string, serverTime: number): Cursor => {
  const windowStartMicros = scope.historyDayCount ? (serverTime - scope.historyDayCount * DAY_MS) * 1000 : 0;
  const originMicros = storedCursor?.originMicros ?? windowStartMicros;
  return {
    scopeKey: scope.key,
    originMicros,
    updatedAtMicros: originMicros,
    documentId: "",
    isFirstPullComplete: false,
    appVersion,
  };
};

const advanceCursor = (cursor: Cursor, last: DocumentCursor, safeMicros: number): Cursor => {
  if (last.updatedAtMicros < safeMicros) {
    return { ...cursor, updatedAtMicros: last.updatedAtMicros, documentId: last.id };
  }
  return safeMicros > cursor.updatedAtMicros
    ? { ...cursor, updatedAtMicros: safeMicros, documentId: "" }
    : cursor;
};

export const pullScope = async (
  context: AccountContext,
  serverClock: ServerClock,
  scopePull: ScopePull,
): Promise<void> => {
  const { database, dependencies } = context;
  const { source, scope, storedCursor } = scopePull;
  const { appVersion } = dependencies.system;
  const collectionPath = getCollectionPath(context.companyId, source.collection);
  const query = { collectionPath, filters: scope.filters, limit: source.pageSize ?? DEFAULT_PAGE_SIZE };
  const serverTime = serverClock.getLowerBound();
  const safeMicros = (serverTime - COMMIT_OVERLAP_MS) * 1000;

  const isCursorCurrent = storedCursor?.appVersion === appVersion;
  let cursor = isCursorCurrent ? storedCursor : createCursor(scopePull, appVersion, serverTime);
  if (storedCursor && !isCursorCurrent) {
    await database.write((db) => db.delete(downloadedDates).where(eq(downloadedDates.scopeKey, scope.key)));
  }

  const commitPage = async (documents: ServerDocument[], nextCursor: Cursor): Promise<void> => {
    await database.write(async (db) => {
      if (documents.length > 0) await source.storePage(context, db, documents);
      await replaceRows(db, pullCursors, [nextCursor]);
    });
    cursor = nextCursor;
  };

  if (scope.documentId !== undefined) {
    const document = await dependencies.server.getDocument(`${collectionPath}/${scope.documentId}`);
    if (document && document.updatedAtMicros !== cursor.updatedAtMicros) {
      await commitPage([document], {
        ...cursor,
        updatedAtMicros: document.updatedAtMicros,
        isFirstPullComplete: true,
      });
    }
    return;
  }

  // Open documents inside the window come with the main query, so this one stops at the origin.
  if (scope.openFilter && !cursor.isFirstPullComplete) {
    const startAfter = { updatedAtMicros: cursor.originMicros, id: "" };
    const filters = [...scope.filters, scope.openFilter];
    await readPages(dependencies.server, { ...query, filters, direction: "desc", startAfter }, (documents) =>
      commitPage(documents, cursor),
    );
  }

  const startAfter = { updatedAtMicros: cursor.updatedAtMicros, id: cursor.documentId };
  await readPages(dependencies.server, { ...query, startAfter }, (documents, last) => {
    serverClock.observeTime(last.updatedAtMicros / 1000);
    return commitPage(documents, advanceCursor(cursor, last, safeMicros));
  });
  if (!cursor.isFirstPullComplete) await commitPage([], { ...cursor, isFirstPullComplete: true });
};
