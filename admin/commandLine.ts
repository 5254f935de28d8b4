import { statSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { quoteValue } from "./input/problems";

export const USAGE = `Usage: npm run import-company -- <directory> [options]

  --dry-run                  validate and print the records as JSON, without a server
  --project <id>             the Firebase project (default: $GCLOUD_PROJECT)
  --encoding <name>          the encoding of the CSV files (default: utf-8)
  --allow-mass-deactivation  accept files that lack many of the active records
  --help                     print this text

docs/import.md describes the files.`;

export interface CommandOptions {
  directory: string;
  encoding: string;
  /** Null for a dry run. */
  projectId: string | null;
  allowsMassDeactivation: boolean;
}

const resolveEncoding = (label: string): string => {
  try {
    return new TextDecoder(label).encoding;
  } catch {
    throw new Error(`--encoding ${quoteValue(label)} is unknown. Examples: utf-8, windows-1252, utf-16le`);
  }
};

/** Returns null for `--help`. Throws if the arguments are invalid. */
export const parseCommandLine = (
  args: string[],
  environment: Record<string, string | undefined>,
): CommandOptions | null => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      "dry-run": { type: "boolean", default: false },
      project: { type: "string" },
      encoding: { type: "string", default: "utf-8" },
      "allow-mass-deactivation": { type: "boolean", default: false },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) return null;

  const [argument] = positionals;
  if (argument === undefined || positionals.length > 1) {
    throw new Error(`Expected 1 directory argument, but got ${positionals.length}`);
  }
  // npm runs scripts in the package's root, and INIT_CWD is where the user ran it.
  const directory = path.resolve(environment.INIT_CWD ?? "", argument);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${directory} is not a directory`);

  // Without the "--" separator, npm takes --dry-run for itself and passes it on as this variable.
  const isDryRun = values["dry-run"] || environment.npm_config_dry_run === "true";
  const projectId = isDryRun ? null : (values.project ?? environment.GCLOUD_PROJECT ?? "");
  if (projectId === "")
    throw new Error("Name the Firebase project with --project, or validate with --dry-run");
  return {
    directory,
    encoding: resolveEncoding(values.encoding),
    projectId,
    allowsMassDeactivation: values["allow-mass-deactivation"],
  };
};
