import { isDeepStrictEqual } from "node:util";

import type { DocumentReader } from "@/functions/src/types";
import type { Company } from "@/src/domain/company";
import { getCompanyPath } from "@/src/domain/documents";

import { type InputProblem, quoteValue } from "../input/problems";
import type { CompanyInput } from "../input/readCompanyDirectory";
import type { CompanyRecords } from "../input/records";
import { REQUIRED_FILE_NAMES } from "../input/tables";
import { issueAccounts, planAccounts } from "./accounts";
import { writeDocuments } from "./documents";
import {
  listExpectedTemplates,
  planCollection,
  readStoredRecords,
  type ReferenceRecord,
  type StoredRecords,
} from "./plan";
import { checkMissingRecords, checkMissingRosters } from "./removalGuard";
import { uploadSiteMaps } from "./siteMaps";
import { importTags } from "./tags";
import { type ChangeCounts, createChangeCounts, type ImportDependencies } from "./types";

const FILE_COLLECTIONS = ["sites", "employees", "jobs", "tasks", "costCodes", "users"] as const;

type ReferenceCollection = (typeof FILE_COLLECTIONS)[number] | "checklistTemplates";

type StoredCollections = Record<ReferenceCollection, StoredRecords>;

export interface ImportOptions {
  allowsMassDeactivation?: boolean;
}

export interface ImportResult {
  /** Counts by collection, or null if the import was refused and wrote nothing. */
  summary: Record<string, ChangeCounts> | null;
  errors: InputProblem[];
}

const readStoredCollections = async (
  reader: DocumentReader,
  companyId: string,
): Promise<StoredCollections> => ({
  sites: await readStoredRecords(reader, companyId, "sites"),
  employees: await readStoredRecords(reader, companyId, "employees"),
  jobs: await readStoredRecords(reader, companyId, "jobs"),
  tasks: await readStoredRecords(reader, companyId, "tasks"),
  costCodes: await readStoredRecords(reader, companyId, "costCodes"),
  users: await readStoredRecords(reader, companyId, "users"),
  checklistTemplates: await readStoredRecords(reader, companyId, "checklistTemplates"),
});

const checkRemovals = (records: CompanyRecords, stored: StoredCollections): InputProblem[] => [
  ...FILE_COLLECTIONS.flatMap((collection) =>
    checkMissingRecords(REQUIRED_FILE_NAMES[collection], records[collection], stored[collection]),
  ),
  ...checkMissingRosters(REQUIRED_FILE_NAMES.rosters, records.jobs, stored.jobs),
];

const importSettings = async ({ store }: ImportDependencies, company: Company): Promise<ChangeCounts> => {
  const path = getCompanyPath(company.id);
  const [stored] = await store.getDocuments([path]);
  if (isDeepStrictEqual(stored?.data, company)) return { ...createChangeCounts(), unchanged: 1 };
  await writeDocuments(store, [{ path, data: company }]);
  return { ...createChangeCounts(), [stored ? "updated" : "created"]: 1 };
};

const importCollection = async (
  { store, reportProgress }: ImportDependencies,
  companyId: string,
  collection: ReferenceCollection,
  records: ReferenceRecord[],
  storedRecords: StoredRecords,
): Promise<ChangeCounts> => {
  const { writes, counts } = planCollection(companyId, collection, records, storedRecords);
  await writeDocuments(store, writes, (completedCount) =>
    reportProgress(collection, completedCount, writes.length),
  );
  return counts;
};

/** A foreign account is reported and does not stop the run, or a stranger could block a deactivation. */
const importUsers = async (
  dependencies: ImportDependencies,
  { company, users }: CompanyRecords,
  storedUsers: StoredRecords,
): Promise<{ counts: ChangeCounts; errors: InputProblem[] }> => {
  const accountPlan = await planAccounts(dependencies.auth, users);
  const { foreignUsers, usersWithoutAccount } = accountPlan;
  // A user who has never been active has no account, and needs no document.
  const ownUsers = users.filter((user) =>
    user.active ? !foreignUsers.includes(user) : storedUsers.has(user.id),
  );
  await issueAccounts(dependencies, ownUsers, accountPlan, storedUsers);

  // A recreated account gets its claims only when its document is written again.
  const comparedUsers = new Map(storedUsers);
  for (const { id } of usersWithoutAccount) comparedUsers.delete(id);
  const counts = await importCollection(dependencies, company.id, "users", ownUsers, comparedUsers);

  const errors = foreignUsers.map(({ email }) => ({
    fileName: REQUIRED_FILE_NAMES.users,
    column: "email",
    cause:
      `${quoteValue(email)} has an account that this company did not issue, so it was given no access. ` +
      "Use another address, or delete that account in the Firebase console and run again",
  }));
  return { counts: { ...counts, skipped: foreignUsers.length }, errors };
};

/**
 * Makes the server match `input`. Every step compares before it writes, and a record is written after those
 * that it refers to, so an interrupted run leaves a usable company and can be repeated.
 */
export const applyImport = async (
  dependencies: ImportDependencies,
  input: CompanyInput,
  { allowsMassDeactivation = false }: ImportOptions = {},
): Promise<ImportResult> => {
  const { records } = input;
  const companyId = records.company.id;
  const stored = await readStoredCollections(dependencies.store, companyId);
  const removalErrors = allowsMassDeactivation ? [] : checkRemovals(records, stored);
  if (removalErrors.length > 0) return { summary: null, errors: removalErrors };

  await uploadSiteMaps(dependencies, input, stored.sites);
  const summary: Record<string, ChangeCounts> = {
    company: await importSettings(dependencies, records.company),
  };
  const expected = {
    ...records,
    checklistTemplates: listExpectedTemplates(records.checklistTemplates, stored.checklistTemplates),
  };
  for (const collection of [
    "checklistTemplates",
    "sites",
    "employees",
    "jobs",
    "tasks",
    "costCodes",
  ] as const) {
    summary[collection] = await importCollection(
      dependencies,
      companyId,
      collection,
      expected[collection],
      stored[collection],
    );
  }
  const users = await importUsers(dependencies, records, stored.users);
  summary.users = users.counts;
  summary.tags = await importTags(dependencies, records.company, records.tags);
  return { summary, errors: users.errors };
};
