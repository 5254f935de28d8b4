import { eq } from "drizzle-orm";

import type { Sql } from "@/src/database/database";
import { readInspection } from "@/src/database/inspections";
import { readProfile } from "@/src/database/profile";
import { inspections } from "@/src/database/schema/inspections";
import { getDocumentPath } from "@/src/domain/documents";
import { inspectionUploadSchema } from "@/src/domain/inspection";
import { getSiteWorkRefusal } from "@/src/domain/tagValidation";

import { REQUEUED_FIELDS, updateEntry } from "../outbox";
import type { UploadHandler } from "../types";
import { createDocumentOnce } from "./createDocumentOnce";
import { refreshTags } from "./localTags";

export const uploadInspection: UploadHandler = async ({ database, dependencies, companyId }, entry) => {
  const { user } = await database.read(readProfile);
  const stored = await database.read((db) => readInspection(db, entry.entityId));
  // Parsing drops the server's fields.
  const upload = inspectionUploadSchema.safeParse(stored).data;
  if (!upload) return { outcome: "refused", reason: { code: "inspectionInvalid" } };

  const isStored = await createDocumentOnce(
    dependencies.server,
    getDocumentPath(companyId, "inspections", upload.id),
    // Security rules require the profile's current name.
    { ...upload, inspectorName: user.name },
    "mutationId",
  );
  const apply = async (db: Sql): Promise<void> => {
    await db.update(inspections).set({ isRefused: !isStored }).where(eq(inspections.id, upload.id));
    await refreshTags(db, [upload.tagId]);
    // A pull requeues refused entries when the profile changes, but this one was still in flight.
    if (!isStored && JSON.stringify((await readProfile(db)).user) !== JSON.stringify(user)) {
      await updateEntry(db, entry.id, REQUEUED_FIELDS);
    }
  };
  if (isStored) return { outcome: "acknowledged", apply };
  const reason = getSiteWorkRefusal(user, upload.siteId) ?? { code: "inspectionRefused" };
  return { outcome: "refused", reason, apply };
};
