import { eq } from "drizzle-orm";

import { photos } from "@/src/database/schema/inspections";
import { getDocumentPath } from "@/src/domain/documents";
import { type PhotoLink, photoLinkSchema } from "@/src/domain/inspection";
import { getPhotoKey } from "@/src/domain/media";

import type { UploadHandler } from "../types";
import { createDocumentOnce } from "./createDocumentOnce";

const photoPayloadSchema = photoLinkSchema.pick({ inspectionId: true, siteId: true });

/** Uploads the file and then links it, so a link never points at a missing object. */
export const uploadPhoto: UploadHandler = async ({ database, dependencies, companyId, userId }, entry) => {
  const photoId = entry.entityId;
  const { inspectionId, siteId } = photoPayloadSchema.parse(entry.payload);
  const photo = await database.read((db) => db.select().from(photos).where(eq(photos.id, photoId)).get());
  const uri = photo?.path ? await dependencies.fileStore.getUri(photo.path) : null;
  if (!uri) return { outcome: "refused", reason: { code: "photoMissing" } };

  const remoteRef = await dependencies.mediaStore.upload(
    uri,
    getPhotoKey({ companyId, inspectionId, photoId }),
  );
  const link: PhotoLink = { id: photoId, inspectionId, siteId, inspectorId: userId, remoteRef };
  const path = getDocumentPath(companyId, "photos", photoId);
  if (!(await createDocumentOnce(dependencies.server, path, link, "remoteRef"))) {
    return { outcome: "refused", reason: { code: "photoRefused" } };
  }
  return {
    outcome: "acknowledged",
    apply: async (db) => {
      await db.update(photos).set({ remoteRef }).where(eq(photos.id, photoId));
    },
  };
};
