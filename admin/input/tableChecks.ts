import { DEFAULT_SCAFFOLD_TYPES } from "@/src/domain/checklist";
import { LIMITS } from "@/src/domain/limits";

import { splitList } from "./cells";
import { listValues, type Table } from "./csvTable";
import { normalizeKey } from "./keys";
import { type InputContext, quoteValue } from "./problems";
import { ALL_JOBS, CHECKLISTS_FILE_NAME, type Tables } from "./tables";

// Key checks read raw cells, so a row with one invalid cell is still checked and can still be referenced.

/** About 1 km. It allows a scaffold just off the site plan and catches swapped or mistyped coordinates. */
const SITE_MARGIN_DEGREES = 0.01;

const checkUniqueness = (
  context: InputContext,
  table: Table | null,
  column: string,
  scopeColumn?: string,
): void => {
  if (!table) return;
  const firstRows = new Map<string, { row: number; value: string }>();
  for (const { number: row, cells } of table.rows) {
    const value = cells[column];
    if (!value) continue;
    const scope = scopeColumn ? normalizeKey(scopeColumn, cells[scopeColumn] ?? "") : "";
    const key = `${scope}\n${normalizeKey(column, value)}`;
    const first = firstRows.get(key);
    if (first) {
      const spelling =
        first.value === value ? "" : `. Case and an employee number's leading zeros are ignored`;
      const cause = `${quoteValue(value)} duplicates ${quoteValue(first.value)} in row ${first.row}${spelling}`;
      context.errors.push({ fileName: table.fileName, row, column, cause });
    } else {
      firstRows.set(key, { row, value });
    }
  }
};

const collectKeys = (table: Table | null, column: string): Set<string> =>
  new Set(table?.rows.map(({ cells }) => normalizeKey(column, cells[column] ?? "")));

const checkReferences = (context: InputContext, table: Table | null, column: string, target: Table): void => {
  if (!table || !target.isReadable) return;
  const keys = collectKeys(target, column);
  for (const { number: row, cells } of table.rows) {
    const value = cells[column];
    if (value && !keys.has(normalizeKey(column, value))) {
      const cause = `${quoteValue(value)} is not in ${target.fileName}`;
      context.errors.push({ fileName: table.fileName, row, column, cause });
    }
  }
};

const checkUserJobs = (context: InputContext, { users, jobs }: Tables): void => {
  if (!jobs.isReadable) return;
  const keys = collectKeys(jobs, "job_code").add(ALL_JOBS);
  for (const { number: row, cells } of users.rows) {
    for (const code of splitList(cells.jobs ?? "")) {
      if (keys.has(normalizeKey("job_code", code))) continue;
      const cause = `${quoteValue(code)} is not in ${jobs.fileName}`;
      context.errors.push({ fileName: users.fileName, row, column: "jobs", cause });
    }
  }
};

const checkTagTypes = (context: InputContext, { tags, checklists }: Tables): void => {
  if (!tags || checklists?.isReadable === false) return;
  const column = "scaffold_type";
  const types = new Set([...DEFAULT_SCAFFOLD_TYPES, ...collectKeys(checklists, column)]);
  for (const { number: row, cells } of tags.rows) {
    const type = cells[column];
    if (!type || types.has(normalizeKey(column, type))) continue;
    const cause = `${quoteValue(type)} has no checklist. Use one of ${[...types].join(", ")}, or add it to ${CHECKLISTS_FILE_NAME}`;
    context.errors.push({ fileName: tags.fileName, row, column, cause });
  }
};

const checkTagPositions = (context: InputContext, { tags, sites }: Tables): void => {
  if (!tags) return;
  const sitesByKey = new Map(
    listValues(sites).map((site) => [normalizeKey("site_code", site.site_code), site]),
  );
  for (const { number: row, value: tag } of tags.rows) {
    const site = tag && sitesByKey.get(normalizeKey("site_code", tag.site_code));
    if (!site) continue;
    for (const column of ["latitude", "longitude"] as const) {
      const [min, max] = [site[`min_${column}`], site[`max_${column}`]];
      if (tag[column] >= min - SITE_MARGIN_DEGREES && tag[column] <= max + SITE_MARGIN_DEGREES) continue;
      const cause = `${tag[column]} is outside site ${quoteValue(site.site_code)}, which spans ${min} to ${max}`;
      context.errors.push({ fileName: tags.fileName, row, column, cause });
    }
  }
};

const checkChecklistSizes = (context: InputContext, { checklists }: Tables): void => {
  const itemCounts = new Map<string, number>();
  for (const { number: row, value: item } of checklists?.rows ?? []) {
    if (!item) continue;
    const itemCount = (itemCounts.get(item.scaffold_type) ?? 0) + 1;
    itemCounts.set(item.scaffold_type, itemCount);
    if (itemCount !== LIMITS.checklistItemCount + 1) continue;
    const cause = `${quoteValue(item.scaffold_type)} has more than ${LIMITS.checklistItemCount} items`;
    context.errors.push({ fileName: CHECKLISTS_FILE_NAME, row, column: "scaffold_type", cause });
  }
};

/** Reports the problems that involve more than one row. */
export const checkTables = (context: InputContext, tables: Tables): void => {
  const { users, sites, jobs, employees, rosters, tasks, costCodes, tags, checklists } = tables;

  checkUniqueness(context, users, "email");
  checkUniqueness(context, sites, "site_code");
  checkUniqueness(context, jobs, "job_code");
  checkUniqueness(context, employees, "employee_number");
  checkUniqueness(context, tasks, "task_code", "job_code");
  checkUniqueness(context, costCodes, "cost_code", "job_code");
  checkUniqueness(context, tags, "tag_number", "site_code");
  checkUniqueness(context, checklists, "item_id", "scaffold_type");

  checkReferences(context, jobs, "site_code", sites);
  checkReferences(context, rosters, "job_code", jobs);
  checkReferences(context, rosters, "employee_number", employees);
  checkReferences(context, tasks, "job_code", jobs);
  checkReferences(context, costCodes, "job_code", jobs);
  checkReferences(context, tags, "site_code", sites);

  checkUserJobs(context, tables);
  checkTagTypes(context, tables);
  checkTagPositions(context, tables);
  checkChecklistSizes(context, tables);
};
