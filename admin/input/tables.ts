import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { OVERTIME_RULES, ROLES } from "@/src/domain/company";
import { INSPECTION_LIMITS } from "@/src/domain/inspection";
import { LIMITS } from "@/src/domain/limits";
import { isValidTagNumber, normalizeTagNumber, TAG_NUMBER_MAX_LENGTH } from "@/src/domain/tagNumber";

import {
  activeCell,
  codeCell,
  createKeywordCell,
  createOptionalCell,
  createTextCell,
  dayCountCell,
  emailCell,
  identifierCell,
  latitudeCell,
  longitudeCell,
  nameCell,
  requiredCell,
  splitList,
  textCell,
  timeListCell,
  timeZoneCell,
} from "./cells";
import { readTable, type Table } from "./csvTable";
import type { InputContext } from "./problems";

/** In the `jobs` column of users.csv, stands for every job. */
export const ALL_JOBS = "*";

const TAGS_FILE_NAME = "tags.csv";
export const CHECKLISTS_FILE_NAME = "checklists.csv";

const sectionCell = createTextCell(INSPECTION_LIMITS.sectionLength);
const itemTextCell = createTextCell(INSPECTION_LIMITS.itemTextLength);
const hintCell = createTextCell(INSPECTION_LIMITS.hintLength);

const userRowSchema = z.object({
  email: emailCell,
  name: nameCell,
  roles: requiredCell.transform(splitList).pipe(z.array(createKeywordCell(ROLES)).min(1, "names no role")),
  jobs: z.string().transform(splitList),
  active: activeCell,
});

const siteRowSchema = z
  .object({
    site_code: codeCell,
    name: nameCell,
    min_longitude: longitudeCell,
    min_latitude: latitudeCell,
    max_longitude: longitudeCell,
    max_latitude: latitudeCell,
    time_zone: timeZoneCell,
    shift_starts: timeListCell,
    inspection_interval_days: createOptionalCell(dayCountCell),
    map_image: z.string(),
    active: activeCell,
  })
  .refine((site) => site.max_longitude > site.min_longitude, {
    path: ["max_longitude"],
    error: "must be greater than min_longitude",
  })
  .refine((site) => site.max_latitude > site.min_latitude, {
    path: ["max_latitude"],
    error: "must be greater than min_latitude",
  })
  .refine((site) => site.shift_starts.length === 0 || site.inspection_interval_days === null, {
    path: ["inspection_interval_days"],
    error: "conflicts with shift_starts. A site has one schedule, so empty one of the two",
  });

const jobRowSchema = z.object({
  job_code: codeCell,
  name: nameCell,
  site_code: codeCell,
  overtime_rule: createOptionalCell(createKeywordCell(OVERTIME_RULES)),
  active: activeCell,
});

const employeeRowSchema = z.object({
  employee_number: codeCell,
  name: nameCell,
  trade: textCell,
  active: activeCell,
});

const rosterRowSchema = z.object({ job_code: codeCell, employee_number: codeCell });

const taskRowSchema = z.object({
  job_code: codeCell,
  task_code: codeCell,
  name: nameCell,
  po_number: createOptionalCell(codeCell),
  work_order: createOptionalCell(codeCell),
  active: activeCell,
});

const costCodeRowSchema = z.object({
  job_code: codeCell,
  cost_code: codeCell,
  name: nameCell,
  unit: textCell,
  active: activeCell,
});

const tagRowSchema = z.object({
  site_code: codeCell,
  tag_number: codeCell
    .transform(normalizeTagNumber)
    .refine(
      isValidTagNumber,
      `is not a tag number: up to ${TAG_NUMBER_MAX_LENGTH} letters, digits, spaces and . / # _ -`,
    ),
  scaffold_type: identifierCell,
  size: textCell,
  description: createTextCell(LIMITS.descriptionLength),
  latitude: latitudeCell,
  longitude: longitudeCell,
});

const checklistRowSchema = z.object({
  scaffold_type: identifierCell,
  item_id: identifierCell,
  section: requiredCell.pipe(sectionCell),
  text: requiredCell.pipe(itemTextCell),
  hint: hintCell,
  reference: textCell,
  section_es: sectionCell,
  text_es: itemTextCell,
  hint_es: hintCell,
});

export type SiteRow = z.output<typeof siteRowSchema>;
export type ChecklistRow = z.output<typeof checklistRowSchema>;

export interface Tables {
  users: Table<z.output<typeof userRowSchema>>;
  sites: Table<SiteRow>;
  jobs: Table<z.output<typeof jobRowSchema>>;
  employees: Table<z.output<typeof employeeRowSchema>>;
  rosters: Table<z.output<typeof rosterRowSchema>>;
  tasks: Table<z.output<typeof taskRowSchema>>;
  costCodes: Table<z.output<typeof costCodeRowSchema>>;
  /** The optional files are null when absent. */
  tags: Table<z.output<typeof tagRowSchema>> | null;
  checklists: Table<ChecklistRow> | null;
}

export const REQUIRED_FILE_NAMES = {
  users: "users.csv",
  sites: "sites.csv",
  jobs: "jobs.csv",
  employees: "employees.csv",
  rosters: "rosters.csv",
  tasks: "tasks.csv",
  costCodes: "cost_codes.csv",
} as const;

const CSV_FILE_NAMES: string[] = [
  ...Object.values(REQUIRED_FILE_NAMES),
  TAGS_FILE_NAME,
  CHECKLISTS_FILE_NAME,
];

/** A misspelled optional file would otherwise go unnoticed. */
const reportUnknownFiles = (context: InputContext): void => {
  for (const fileName of readdirSync(context.directory)) {
    if (!/\.csv$/i.test(fileName) || CSV_FILE_NAMES.includes(fileName)) continue;
    context.warnings.push({ fileName, cause: `the file name is not one of: ${CSV_FILE_NAMES.join(", ")}` });
  }
};

export const readTables = (context: InputContext): Tables => {
  reportUnknownFiles(context);
  const hasFile = (fileName: string): boolean => existsSync(path.join(context.directory, fileName));
  return {
    users: readTable(context, {
      fileName: REQUIRED_FILE_NAMES.users,
      schema: userRowSchema,
      requiredColumns: ["jobs"],
    }),
    sites: readTable(context, { fileName: REQUIRED_FILE_NAMES.sites, schema: siteRowSchema }),
    jobs: readTable(context, { fileName: REQUIRED_FILE_NAMES.jobs, schema: jobRowSchema }),
    employees: readTable(context, { fileName: REQUIRED_FILE_NAMES.employees, schema: employeeRowSchema }),
    rosters: readTable(context, {
      fileName: REQUIRED_FILE_NAMES.rosters,
      schema: rosterRowSchema,
      allowsNoRows: true,
    }),
    tasks: readTable(context, {
      fileName: REQUIRED_FILE_NAMES.tasks,
      schema: taskRowSchema,
      allowsNoRows: true,
    }),
    costCodes: readTable(context, { fileName: REQUIRED_FILE_NAMES.costCodes, schema: costCodeRowSchema }),
    tags: hasFile(TAGS_FILE_NAME)
      ? readTable(context, { fileName: TAGS_FILE_NAME, schema: tagRowSchema, allowsNoRows: true })
      : null,
    checklists: hasFile(CHECKLISTS_FILE_NAME)
      ? readTable(context, { fileName: CHECKLISTS_FILE_NAME, schema: checklistRowSchema, allowsNoRows: true })
      : null,
  };
};
