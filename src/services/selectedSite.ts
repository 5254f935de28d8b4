import { eq } from "drizzle-orm";

import { readLocalValue, writeLocalValue } from "@/src/database/localValues";
import { sites } from "@/src/database/schema/reference";
import { idSchema, type Site } from "@/src/domain/company";
import type { AccountContext } from "@/src/sync/context";

const SELECTED_SITE_KEY = "selectedSiteId";

export interface SiteSelection {
  /** The site that the user chose last if it is still available, or else the first one. */
  site: Site | null;
  /** The user's active sites, by name. */
  sites: Site[];
}

export const getSiteSelection = (account: AccountContext): Promise<SiteSelection> =>
  account.database.read(async (db) => {
    const activeSites = await db.select().from(sites).where(eq(sites.active, true)).orderBy(sites.name);
    const siteId = await readLocalValue(db, SELECTED_SITE_KEY, idSchema);
    return {
      site: activeSites.find(({ id }) => id === siteId) ?? activeSites[0] ?? null,
      sites: activeSites,
    };
  });

export const storeSelectedSite = (account: AccountContext, siteId: string): Promise<void> =>
  account.database.write((db) => writeLocalValue(db, SELECTED_SITE_KEY, siteId));

export const getSite = async (account: AccountContext, siteId: string): Promise<Site | null> =>
  (await account.database.read((db) => db.select().from(sites).where(eq(sites.id, siteId)).get())) ?? null;
