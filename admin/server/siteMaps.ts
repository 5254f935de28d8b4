import { readFile } from "node:fs/promises";

import type { MediaUrlSigner } from "@/functions/src/types";
import { MEDIA_CONTENT_TYPES, type MediaExtension } from "@/src/domain/media";

import type { CompanyInput } from "../input/readCompanyDirectory";
import type { StoredRecords } from "./plan";
import type { ImportDependencies } from "./types";

const UPLOAD_TIMEOUT_MS = 120_000;

export const uploadImage = async (
  signer: MediaUrlSigner,
  key: string,
  filePath: string,
  extension: MediaExtension,
): Promise<void> => {
  const contentType = MEDIA_CONTENT_TYPES[extension];
  const body = await readFile(filePath);
  const url = await signer.createUploadUrl(key, contentType, body.length);
  const response = await fetch(url, {
    method: "PUT",
    headers: { "content-type": contentType },
    body,
    signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(`The media server at ${new URL(url).origin} did not answer the upload of ${filePath}`, {
      cause,
    });
  });
  if (!response.ok)
    throw new Error(`The media server answered the upload of ${filePath} with HTTP ${response.status}`);
};

/** A key holds the image's hash, so a site whose stored key is unchanged needs no upload. */
export const uploadSiteMaps = async (
  dependencies: ImportDependencies,
  { records, siteMapsBySiteId }: CompanyInput,
  storedSites: StoredRecords,
): Promise<void> => {
  const uploads = records.sites.flatMap(({ id, siteMapImageUrl: key }) => {
    const file = siteMapsBySiteId.get(id);
    return file && key && key !== storedSites.get(id)?.siteMapImageUrl ? [{ key, ...file }] : [];
  });

  for (const [index, { key, filePath, extension }] of uploads.entries()) {
    await uploadImage(dependencies.getMediaUrlSigner(), key, filePath, extension);
    dependencies.reportProgress("site maps", index + 1, uploads.length);
  }
};
