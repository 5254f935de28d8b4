import type { Sql } from "@/src/database/database";
import { readProfile } from "@/src/database/profile";
import { hasSiteAccess } from "@/src/domain/permissions";
import { tagChangeResponseSchema } from "@/src/domain/tag";

import type { UploadHandler } from "../types";
import { refreshTags, storeServerTags, storeTagEvents } from "./localTags";

export const uploadTagChange: UploadHandler = async ({ dependencies }, entry) => {
  const reply = await dependencies.server.callFunction("applyTagChange", entry.payload);
  const { refusal, tag, events } = tagChangeResponseSchema.parse(reply);

  // The reply's tag is stored in the transaction that removes the entry, so the change never disappears.
  const apply = async (db: Sql): Promise<void> => {
    if (tag && hasSiteAccess((await readProfile(db)).user, tag.siteId)) {
      await storeServerTags(db, [tag]);
      await storeTagEvents(db, events);
    }
    await refreshTags(db, [entry.entityId]);
  };

  if (!refusal) return { outcome: "acknowledged", apply };
  if (tag) return { outcome: "conflict", reason: refusal, serverData: tag.id, apply };
  return { outcome: "refused", reason: refusal, apply };
};
