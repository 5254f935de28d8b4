import { createStore, type StoreApi } from "zustand/vanilla";

import type { Database } from "@/src/database/database";
import type { AccountContext } from "@/src/sync/context";

/** A download that delivers no bytes for this long is aborted. */
export const STALL_TIMEOUT_MS = 60_000;

export type SiteMapTransfer =
  | {
      status: "downloading";
      receivedByteCount: number;
      totalByteCount: number | null;
      controller: AbortController;
    }
  | { status: "failed" };

/** By site id. Transfers are kept in memory only, so one that the system interrupts leaves no state behind. */
export type TransferStore = StoreApi<Record<string, SiteMapTransfer | undefined>>;

const transferStores = new WeakMap<Database, TransferStore>();

export const getTransferStore = ({ database }: AccountContext): TransferStore => {
  const store = transferStores.get(database) ?? createStore(() => ({}));
  transferStores.set(database, store);
  return store;
};

export const abortTransfer = (account: AccountContext, siteId: string): void => {
  const store = getTransferStore(account);
  const transfer = store.getState()[siteId];
  store.setState({ [siteId]: undefined });
  if (transfer?.status === "downloading") transfer.controller.abort();
};

interface TransferRequest {
  siteId: string;
  remoteRef: string;
  path: string;
  /** Runs once the file is complete. The transfer counts as downloading until it resolves. */
  onComplete(byteCount: number): Promise<void>;
}

/** Does nothing if the site's download is running. A failure is recorded in the store and not thrown. */
export const runTransfer = async (account: AccountContext, request: TransferRequest): Promise<void> => {
  const { fileStore, mediaStore, logger } = account.dependencies;
  const { siteId, remoteRef, path } = request;
  const store = getTransferStore(account);
  if (store.getState()[siteId]?.status === "downloading") return;

  const controller = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  const isCurrent = (): boolean => {
    const transfer = store.getState()[siteId];
    return transfer?.status === "downloading" && transfer.controller === controller;
  };
  const recordProgress = (receivedByteCount: number, totalByteCount: number | null): void => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    store.setState({ [siteId]: { status: "downloading", receivedByteCount, totalByteCount, controller } });
  };

  recordProgress(0, null);
  try {
    const url = await mediaStore.url(remoteRef);
    if (!isCurrent()) return;
    const { byteCount } = await fileStore.downloadFile(url, path, {
      signal: controller.signal,
      onProgress: (...byteCounts) => isCurrent() && recordProgress(...byteCounts),
    });
    if (!isCurrent()) return await fileStore.deleteFile(path);
    await request.onComplete(byteCount);
    if (isCurrent()) store.setState({ [siteId]: undefined });
  } catch (error) {
    if (!isCurrent()) return;
    logger.reportError(`Download of the site map of siteId "${siteId}" failed`, error);
    store.setState({ [siteId]: { status: "failed" } });
  } finally {
    clearTimeout(stallTimer);
  }
};
