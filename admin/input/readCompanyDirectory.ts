import { listValues } from "./csvTable";
import { getSiteId } from "./keys";
import type { InputContext, InputProblem } from "./problems";
import { buildRecords, type CompanyRecords } from "./records";
import { readSettings } from "./settings";
import { readSiteMaps, type SiteMapFile } from "./siteMaps";
import { checkTables } from "./tableChecks";
import { readTables } from "./tables";

export interface CompanyInput {
  records: CompanyRecords;
  siteMapsBySiteId: Map<string, SiteMapFile>;
}

export interface ReadOptions {
  /** A `TextDecoder` label for the CSV files. */
  encoding?: string;
}

export interface ReadResult {
  /** Null if there is any error. */
  input: CompanyInput | null;
  errors: InputProblem[];
  warnings: InputProblem[];
}

const compareProblems = (first: InputProblem, second: InputProblem): number =>
  first.fileName.localeCompare(second.fileName) || (first.row ?? 0) - (second.row ?? 0);

/** Validates and normalizes an import directory. It needs no server. */
export const readCompanyDirectory = (
  directory: string,
  { encoding = "utf-8" }: ReadOptions = {},
): ReadResult => {
  const context: InputContext = { directory, encoding, errors: [], warnings: [] };
  const company = readSettings(context);
  const tables = readTables(context);
  checkTables(context, tables);
  const siteMaps = readSiteMaps(context, tables.sites);

  const { errors, warnings } = context;
  if (!company || errors.length > 0) return { input: null, errors: errors.sort(compareProblems), warnings };

  const siteMapsBySiteId = new Map<string, SiteMapFile>();
  for (const site of listValues(tables.sites)) {
    const siteMap = siteMaps.get(site.map_image);
    if (siteMap) siteMapsBySiteId.set(getSiteId(site.site_code), siteMap);
  }
  return { input: { records: buildRecords(company, tables, siteMaps), siteMapsBySiteId }, errors, warnings };
};
