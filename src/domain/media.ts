import { z } from "zod";

import { reasonSchema } from "./reason";

export const PHOTO_MAX_EDGE_PX = 1600;
export const PHOTO_MAX_BYTE_COUNT = 5 * 1024 * 1024;
export const SITE_MAP_MAX_BYTE_COUNT = 20 * 1024 * 1024;

export const MEDIA_CONTENT_TYPES = { jpg: "image/jpeg", png: "image/png" } as const;

export type MediaExtension = keyof typeof MEDIA_CONTENT_TYPES;

export interface PhotoKeyParts {
  companyId: string;
  inspectionId: string;
  photoId: string;
}

export interface SiteMapKeyParts {
  companyId: string;
  siteId: string;
  /** Makes a changed image a new object, so a device can tell that its copy is outdated. */
  contentHash: string;
  extension: MediaExtension;
}

export type ParsedMediaKey =
  ({ kind: "photo"; extension: "jpg" } & PhotoKeyParts) | ({ kind: "siteMap" } & SiteMapKeyParts);

/** An object's `remoteRef` equals its key. */
export const getPhotoKey = ({ companyId, inspectionId, photoId }: PhotoKeyParts): string =>
  `companies/${companyId}/inspections/${inspectionId}/photos/${photoId}.jpg`;

export const getSiteMapKey = ({ companyId, siteId, contentHash, extension }: SiteMapKeyParts): string =>
  `companies/${companyId}/sites/${siteId}/maps/${contentHash}.${extension}`;

// A segment has no dot and needs no URL encoding, so a key cannot resolve outside its prefix.
const SEGMENT = "([\\w-]{1,128})";
const PHOTO_KEY_PATTERN = new RegExp(`^companies/${SEGMENT}/inspections/${SEGMENT}/photos/${SEGMENT}\\.jpg$`);
const SITE_MAP_KEY_PATTERN = new RegExp(
  `^companies/${SEGMENT}/sites/${SEGMENT}/maps/${SEGMENT}\\.(jpg|png)$`,
);

/** Returns null unless `key` is a photo key or a site map key. */
export const parseMediaKey = (key: string): ParsedMediaKey | null => {
  const match = PHOTO_KEY_PATTERN.exec(key) ?? SITE_MAP_KEY_PATTERN.exec(key);
  const [, companyId, recordId, name, extension] = match ?? [];
  if (!companyId || !recordId || !name) return null;
  return extension === "jpg" || extension === "png"
    ? { kind: "siteMap", companyId, siteId: recordId, contentHash: name, extension }
    : { kind: "photo", companyId, inspectionId: recordId, photoId: name, extension: "jpg" };
};

/** The payload of the `createMediaUrl` callable. */
export const mediaUrlRequestSchema = z.discriminatedUnion("operation", [
  z.object({ operation: z.literal("download"), key: z.string() }),
  z.object({
    operation: z.literal("upload"),
    key: z.string(),
    contentType: z.string(),
    byteCount: z.number().int().positive(),
  }),
]);

export type MediaUrlRequest = z.infer<typeof mediaUrlRequestSchema>;

export const mediaUrlResultSchema = z.discriminatedUnion("success", [
  // `url` is null when the photo is already stored and linked, so there is nothing to upload.
  z.object({ success: z.literal(true), url: z.string().nullable() }),
  z.object({ success: z.literal(false), reason: reasonSchema }),
]);

export type MediaUrlResult = z.infer<typeof mediaUrlResultSchema>;
