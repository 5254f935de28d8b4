import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { type MediaExtension, SITE_MAP_MAX_BYTE_COUNT } from "@/src/domain/media";

import { findFileProblem } from "./files";
import { type InputContext, quoteValue } from "./problems";
import type { Tables } from "./tables";

export interface SiteMapFile {
  filePath: string;
  extension: MediaExtension;
  contentHash: string;
  byteCount: number;
}

const getImageExtension = (bytes: Buffer): MediaExtension | null => {
  const signature = bytes.toString("hex", 0, 8);
  if (signature === "89504e470d0a1a0a") return "png";
  return signature.startsWith("ffd8ff") ? "jpg" : null;
};

/** Returns the cause if the file is not a usable image. */
const readSiteMap = (directory: string, relativePath: string): SiteMapFile | string => {
  const filePath = path.resolve(directory, relativePath.replaceAll("\\", "/"));
  if (path.relative(directory, filePath).split(path.sep)[0] === "..")
    return "the path is outside the import directory";
  const problem = findFileProblem(filePath, SITE_MAP_MAX_BYTE_COUNT);
  if (problem) return problem;

  const bytes = readFileSync(filePath);
  const extension = getImageExtension(bytes);
  if (!extension) return "the file is neither a PNG nor a JPEG image";
  const contentHash = createHash("sha256").update(bytes).digest("hex").slice(0, 16);
  return { filePath, extension, contentHash, byteCount: bytes.length };
};

/** Returns the valid images by their `map_image` value, and reports the others. */
export const readSiteMaps = (context: InputContext, sites: Tables["sites"]): Map<string, SiteMapFile> => {
  const siteMaps = new Map<string, SiteMapFile>();
  for (const { number: row, cells } of sites.rows) {
    if (!cells.map_image) continue;
    const result = readSiteMap(context.directory, cells.map_image);
    if (typeof result === "string") {
      const cause = `${quoteValue(cells.map_image)}: ${result}`;
      context.errors.push({ fileName: sites.fileName, row, column: "map_image", cause });
    } else {
      siteMaps.set(cells.map_image, result);
    }
  }
  return siteMaps;
};
