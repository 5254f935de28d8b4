import { eq, isNull } from "drizzle-orm";

import { replaceRows } from "@/src/database/bulk";
import { sites } from "@/src/database/schema/reference";
import { siteMapExclusions, siteMapFiles } from "@/src/database/schema/siteMaps";
import type { Site } from "@/src/domain/company";
import { parseMediaKey } from "@/src/domain/media";
import { type AccountContext, getAccountDirectory } from "@/src/sync/context";

import { abortTransfer, runTransfer } from "./siteMapTransfers";

export interface SiteMap {
  site: Site;
  /** `unavailable` means that the company has no map of the site. An `outdated` map is still shown. */
  status: "unavailable" | "none" | "outdated" | "ready";
  uri: string | null;
  /** The size on the device, or the size to download. */
  byteCount: number | null;
  isExcluded: boolean;
}

const getStatus = (site: Site, downloadedRef: string | null): SiteMap["status"] => {
  if (site.siteMapImageUrl === null) return "unavailable";
  if (downloadedRef === null) return "none";
  return downloadedRef === site.siteMapImageUrl ? "ready" : "outdated";
};

const querySiteMaps = async (account: AccountContext, siteId?: string): Promise<SiteMap[]> => {
  const rows = await account.database.read((db) =>
    db
      .select({ site: sites, file: siteMapFiles, exclusion: siteMapExclusions })
      .from(sites)
      .leftJoin(siteMapFiles, eq(siteMapFiles.siteId, sites.id))
      .leftJoin(siteMapExclusions, eq(siteMapExclusions.siteId, sites.id))
      .where(siteId === undefined ? undefined : eq(sites.id, siteId))
      .orderBy(sites.name),
  );
  return Promise.all(
    rows.map(async ({ site, file, exclusion }) => {
      const uri = file && (await account.dependencies.fileStore.getUri(file.path));
      const status = getStatus(site, file && uri !== null ? file.remoteRef : null);
      const byteCount = file && status === "ready" ? file.byteCount : site.siteMapByteCount;
      return { site, status, uri, byteCount, isExcluded: exclusion !== null };
    }),
  );
};

/** Leaves out an inactive site unless its map takes up space on the device. */
export const listSiteMaps = async (account: AccountContext): Promise<SiteMap[]> =>
  (await querySiteMaps(account)).filter(({ site, uri }) => site.active || uri !== null);

export const getSiteMap = async (account: AccountContext, siteId: string): Promise<SiteMap | null> =>
  (await querySiteMaps(account, siteId))[0] ?? null;

/** Replaces the site's row with `file`, or deletes it for null, and then deletes the previous file. */
const replaceFile = async (
  account: AccountContext,
  siteId: string,
  file: typeof siteMapFiles.$inferSelect | null,
): Promise<void> => {
  const previousFile = await account.database.write(async (db) => {
    const [deletedRow] = await db.delete(siteMapFiles).where(eq(siteMapFiles.siteId, siteId)).returning();
    if (file) await db.insert(siteMapFiles).values(file);
    return deletedRow;
  });
  if (previousFile) await account.dependencies.fileStore.deleteFile(previousFile.path);
};

const transferSiteMap = async (account: AccountContext, site: Site): Promise<void> => {
  const { id: siteId, siteMapImageUrl: remoteRef } = site;
  if (remoteRef === null) return;
  // Each download has its own path, so the previous image stays usable and no renderer shows a cached one.
  const fileName = `${account.dependencies.createId()}.${parseMediaKey(remoteRef)?.extension ?? "png"}`;
  const path = `${getAccountDirectory(account)}/site-maps/${fileName}`;
  await runTransfer(account, {
    siteId,
    remoteRef,
    path,
    onComplete: (byteCount) => replaceFile(account, siteId, { siteId, remoteRef, path, byteCount }),
  });
};

/** Downloads or updates one map at the user's request, and includes it in automatic downloads again. */
export const downloadSiteMap = async (account: AccountContext, siteId: string): Promise<void> => {
  await account.database.write((db) =>
    db.delete(siteMapExclusions).where(eq(siteMapExclusions.siteId, siteId)),
  );
  const siteMap = await getSiteMap(account, siteId);
  if (siteMap) await transferSiteMap(account, siteMap.site);
};

/** Keeps a previously downloaded map. */
export const cancelSiteMapDownload = async (account: AccountContext, siteId: string): Promise<void> => {
  abortTransfer(account, siteId);
  await account.database.write((db) => replaceRows(db, siteMapExclusions, [{ siteId }]));
};

export const removeSiteMap = async (account: AccountContext, siteId: string): Promise<void> => {
  await cancelSiteMapDownload(account, siteId);
  await replaceFile(account, siteId, null);
};

/** A file is obsolete when the user has lost its site, or the site no longer has a map. */
const deleteObsoleteFiles = async (account: AccountContext): Promise<void> => {
  const rows = await account.database.read((db) =>
    db
      .select({ siteId: siteMapFiles.siteId })
      .from(siteMapFiles)
      .leftJoin(sites, eq(sites.id, siteMapFiles.siteId))
      .where(isNull(sites.siteMapImageUrl)),
  );
  for (const { siteId } of rows) {
    abortTransfer(account, siteId);
    await replaceFile(account, siteId, null);
  }
};

/** Runs after each pull. It downloads missing and outdated maps one at a time, except those the user excluded. */
export const downloadNewSiteMaps = async (account: AccountContext): Promise<void> => {
  await deleteObsoleteFiles(account);
  for (const { site } of await querySiteMaps(account)) {
    // Read again, because the user can remove or download this map during an earlier site's download.
    const siteMap = await getSiteMap(account, site.id);
    if (!siteMap?.site.active || siteMap.isExcluded || siteMap.status === "ready") continue;
    await transferSiteMap(account, siteMap.site);
  }
};
