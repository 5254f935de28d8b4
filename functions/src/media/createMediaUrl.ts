import { z } from "zod";

import { getDocumentPath } from "@/src/domain/documents";
import {
  MEDIA_CONTENT_TYPES,
  mediaUrlRequestSchema,
  parseMediaKey,
  PHOTO_MAX_BYTE_COUNT,
  type MediaUrlRequest,
  type MediaUrlResult,
  type ParsedMediaKey,
  type PhotoKeyParts,
} from "@/src/domain/media";
import { hasSiteAccess } from "@/src/domain/permissions";

import { readActiveUser } from "../readActiveUser";
import type { Caller, DocumentReader, HandlerContext, MediaUrlSigner } from "../types";

type MediaContext = HandlerContext & { mediaUrlSigner: MediaUrlSigner };
type UploadRequest = Extract<MediaUrlRequest, { operation: "upload" }>;

const inspectionPhotosSchema = z.object({
  inspectorId: z.string(),
  siteId: z.string(),
  items: z.array(z.object({ photoIds: z.array(z.string()) })),
});

const INVALID_REQUEST: MediaUrlResult = { success: false, reason: { code: "mediaInvalid" } };
const ACCESS_DENIED: MediaUrlResult = { success: false, reason: { code: "mediaAccessDenied" } };

const canAccessSite = async (store: DocumentReader, caller: Caller, siteId: string): Promise<boolean> => {
  const user = await readActiveUser(store, caller);
  return user !== null && hasSiteAccess(user, siteId);
};

/** Returns null unless the inspection exists, lists the photo and is on a site that the caller can access. */
const getAccessiblePhoto = async (
  store: DocumentReader,
  caller: Caller,
  { companyId, inspectionId, photoId }: PhotoKeyParts,
): Promise<{ inspectorId: string; remoteRef: unknown } | null> => {
  const [inspectionDocument, link] = await store.getDocuments([
    getDocumentPath(companyId, "inspections", inspectionId),
    getDocumentPath(companyId, "photos", photoId),
  ]);
  const inspection = inspectionPhotosSchema.safeParse(inspectionDocument?.data).data;
  if (!inspection || !(await canAccessSite(store, caller, inspection.siteId))) return null;
  if (!inspection.items.some(({ photoIds }) => photoIds.includes(photoId))) return null;
  return { inspectorId: inspection.inspectorId, remoteRef: link?.data.remoteRef };
};

const canDownload = async (store: DocumentReader, caller: Caller, media: ParsedMediaKey): Promise<boolean> =>
  media.kind === "photo"
    ? (await getAccessiblePhoto(store, caller, media)) !== null
    : canAccessSite(store, caller, media.siteId);

const authorizeUpload = async (
  { store, mediaUrlSigner }: MediaContext,
  caller: Caller,
  media: ParsedMediaKey,
  { key, contentType, byteCount }: UploadRequest,
): Promise<MediaUrlResult> => {
  if (media.kind !== "photo") return ACCESS_DENIED;
  if (contentType !== MEDIA_CONTENT_TYPES[media.extension]) return INVALID_REQUEST;
  if (byteCount > PHOTO_MAX_BYTE_COUNT) {
    return { success: false, reason: { code: "mediaTooLarge", params: { max: PHOTO_MAX_BYTE_COUNT } } };
  }

  const photo = await getAccessiblePhoto(store, caller, media);
  if (photo?.inspectorId !== caller.userId) return ACCESS_DENIED;
  // A linked photo is immutable. A replay after a lost reply succeeds, but gets no URL to overwrite it with.
  if (photo.remoteRef === key) return { success: true, url: null };
  return { success: true, url: await mediaUrlSigner.createUploadUrl(key, contentType, byteCount) };
};

export const createMediaUrl = async (
  context: MediaContext,
  caller: Caller,
  payload: unknown,
): Promise<MediaUrlResult> => {
  const request = mediaUrlRequestSchema.safeParse(payload).data;
  const media = request && parseMediaKey(request.key);
  if (!request || !media) return INVALID_REQUEST;
  if (media.companyId !== caller.companyId) return ACCESS_DENIED;

  if (request.operation === "upload") return authorizeUpload(context, caller, media, request);
  if (!(await canDownload(context.store, caller, media))) return ACCESS_DENIED;
  return { success: true, url: await context.mediaUrlSigner.createDownloadUrl(request.key) };
};
