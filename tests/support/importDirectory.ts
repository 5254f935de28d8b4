import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const EXAMPLE_DIRECTORY = path.join(__dirname, "../../admin/example");

/** New content, a function of the example's content, or null to delete the file. */
export type FileOverrides = Record<string, string | Buffer | ((text: string) => string) | null>;

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Copies admin/example to a temporary directory, which is removed after the test file. */
export const createImportDirectory = (overrides: FileOverrides = {}) => {
  const directory = mkdtempSync(path.join(tmpdir(), "putlog-import-"));
  directories.push(directory);
  cpSync(EXAMPLE_DIRECTORY, directory, { recursive: true });
  for (const [fileName, content] of Object.entries(overrides)) {
    const filePath = path.join(directory, fileName);
    if (content === null) rmSync(filePath);
    else
      writeFileSync(
        filePath,
        typeof content === "function" ? content(readFileSync(filePath, "utf8")) : content,
      );
  }
  return directory;
};
