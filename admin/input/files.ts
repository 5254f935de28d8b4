import { existsSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import type { InputContext } from "./problems";

const TEXT_FILE_MAX_BYTE_COUNT = 50_000_000;

/** Returns the cause if `filePath` is not a regular file of at most `maxByteCount` bytes. Reads no content. */
export const findFileProblem = (filePath: string, maxByteCount: number): string | null => {
  if (!existsSync(filePath)) return "the file does not exist";
  const stats = statSync(filePath);
  if (!stats.isFile()) return "the path is not a regular file";
  if (stats.size > maxByteCount) {
    return `the file has ${stats.size} bytes, above the limit of ${Math.floor(maxByteCount / 1_000_000)} MB`;
  }
  return null;
};

/** Returns null after reporting a missing, oversized or undecodable file. */
export const readTextFile = (context: InputContext, fileName: string): string | null => {
  const filePath = path.join(context.directory, fileName);
  const problem = findFileProblem(filePath, TEXT_FILE_MAX_BYTE_COUNT);
  if (problem) {
    context.errors.push({ fileName, cause: problem });
    return null;
  }

  const bytes = readFileSync(filePath);
  const decoder = new TextDecoder(context.encoding, { fatal: true });
  try {
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which corrupts curly quotes and dashes.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    context.errors.push({
      fileName,
      cause:
        `the file has bytes that are not valid ${decoder.encoding}. Save it as UTF-8, or name its encoding: ` +
        "--encoding windows-1252 for Excel's plain CSV, --encoding utf-16le for its Unicode Text",
    });
    return null;
  }
};
