import { getSiteMapKey } from "@/src/domain/media";

import { buildSite, COMPANY_ID } from "./builders";
import type { TestServer } from "./testServer";

/** Gives the fixture's site a map. A different `contentHash` publishes a newer one. */
export const putSiteWithMap = (server: TestServer, contentHash = "first") => {
  const key = getSiteMapKey({ companyId: COMPANY_ID, siteId: "site-1", contentHash, extension: "png" });
  server.mediaStore.objects.set(key, "site-plan.png");
  server.putDocument("sites", buildSite({ siteMapImageUrl: key, siteMapByteCount: 2_000_000 }));
};
