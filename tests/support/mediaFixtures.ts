import { createMediaUrl } from "@/functions/src/media/createMediaUrl";
import type { DocumentStore, MediaUrlSigner } from "@/functions/src/types";
import type { UserProfile } from "@/src/domain/company";

import { buildUser } from "./builders";
import { createFakeLogger } from "./fakeDevice";

export const PHOTO_KEY = "companies/acme/inspections/inspection-1/photos/photo-1.jpg";
export const SITE_MAP_KEY = "companies/acme/sites/site-1/maps/5d41402a.png";

const buildMember = (id: string, fields: Partial<UserProfile> = {}) =>
  buildUser({ id, companyId: "acme", jobIds: [], ...fields });

const DOCUMENTS = {
  "users/inspector": buildMember("inspector"),
  "users/colleague": buildMember("colleague"),
  "users/otherSite": buildMember("otherSite", { siteIds: ["site-2"] }),
  "users/inactive": buildMember("inactive", { active: false }),
  "inspections/inspection-1": {
    inspectorId: "inspector",
    siteId: "site-1",
    items: [{ photoIds: [] }, { photoIds: ["photo-1", "photo-2"] }],
  },
};

/** The `createMediaUrl` handler over one company whose inspection lists photo-1 and photo-2. */
export const createMediaUrlFixture = (mediaUrlSigner: MediaUrlSigner) => {
  const documents = new Map<string, Record<string, unknown>>(Object.entries(DOCUMENTS));
  const store: DocumentStore = {
    getDocuments: async (paths) =>
      paths.map((path) => {
        const data = documents.get(path.replace("companies/acme/", ""));
        return data ? { id: path.slice(path.lastIndexOf("/") + 1), updatedAtMicros: 0, data } : null;
      }),
    queryDocuments: () => Promise.reject(new Error("createMediaUrl must not query")),
    runTransaction: () => Promise.reject(new Error("createMediaUrl must not write")),
  };
  const context = { store, mediaUrlSigner, clock: { getTime: () => 0 }, logger: createFakeLogger() };

  return {
    documents,
    callAs: (userId: string, payload: unknown) =>
      createMediaUrl(context, { userId, companyId: "acme" }, payload),
  };
};
