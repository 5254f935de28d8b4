import { notInArray } from "drizzle-orm";

import { serverTags, tagEvents } from "@/src/database/schema/tags";
import type { UserProfile } from "@/src/domain/company";
import type { CollectionName } from "@/src/domain/documents";
import { tagEventSchema, tagSchema } from "@/src/domain/tag";

import { parseDocuments } from "../parseDocuments";
import type { PullScope, PullSource } from "../types";
import { hasUnreflectedUpload } from "./inspectionSource";
import { refreshTags, storeServerTags, storeTagEvents } from "./localTags";

const listSiteScopes = (collection: CollectionName, user: UserProfile): PullScope[] =>
  user.siteIds.map((siteId) => ({
    key: `${collection}:${siteId}`,
    filters: [{ field: "siteId", operator: "==", value: siteId }],
  }));

export const tagSource: PullSource = {
  collection: "tags",
  // With only some of its tags, a device would offer to create a tag that already exists.
  phase: "reference",
  listScopes: (user) => listSiteScopes("tags", user),
  storePage: (context, db, documents) => storeServerTags(db, parseDocuments(context, tagSchema, documents)),
  isAwaitingServer: hasUnreflectedUpload,
  removeInaccessible: async (db, user) => {
    const removedRows = await db
      .delete(serverTags)
      .where(notInArray(serverTags.siteId, user.siteIds))
      .returning({ id: serverTags.id });
    await refreshTags(
      db,
      removedRows.map(({ id }) => id),
    );
  },
};

export const tagEventSource: PullSource = {
  collection: "tagEvents",
  phase: "records",
  listScopes: (user) => listSiteScopes("tagEvents", user),
  storePage: (context, db, documents) =>
    storeTagEvents(db, parseDocuments(context, tagEventSchema, documents)),
  isAwaitingServer: hasUnreflectedUpload,
  removeInaccessible: async (db, user) => {
    await db.delete(tagEvents).where(notInArray(tagEvents.siteId, user.siteIds));
  },
};
