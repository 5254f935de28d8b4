import { readFile } from "node:fs/promises";

import { MEDIA_CONTENT_TYPES } from "@/src/domain/media";

import type { CompanyInput } from "../input/readCompanyDirectory";
import type { StoredRecords } from "./plan";
import type { ImportDependencies } from "./types";

const UPLOAD_TIMEOUT_MS = 120_000;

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

  for (const [index, { key, filePath, extension, byteCount }] of uploads.entries()) {
    const contentType = MEDIA_CONTENT_TYPES[extension];
    const url = await dependencies.getMediaUrlSigner().createUploadUrl(key, contentType, byteCount);
    const response = await fetch(url, {
      method: "PUT",
      headers: { "content-type": contentType },
      body: await readFile(filePath),
      signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
    }).catch((cause: unknown) => {
      throw new Error(`The media server at ${new URL(url).origin} did not answer the upload of ${filePath}`, {
        cause,
      });
    });
    if (!response.ok)
      throw new Error(`The media server answered the upload of ${filePath} with HTTP ${response.status}`);
    dependencies.reportProgress("site maps", index + 1, uploads.length);
  }
};
