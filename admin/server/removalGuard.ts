import { type Job, jobSchema } from "@/src/domain/company";

import type { InputProblem } from "../input/problems";
import type { ReferenceRecord, StoredRecords } from "./plan";

// An empty or truncated export looks like a request to deactivate most of a company.

const MAX_MISSING_RATIO = 0.2;

/** One or two missing rows are routine, even in a short file. */
const MAX_UNCHECKED_MISSING_COUNT = 2;

const findRemovalProblems = (fileName: string, storedKeys: string[], keys: Set<string>): InputProblem[] => {
  const missingCount = storedKeys.filter((key) => !keys.has(key)).length;
  const allowedCount = Math.max(MAX_UNCHECKED_MISSING_COUNT, storedKeys.length * MAX_MISSING_RATIO);
  const isEmptied = missingCount > 0 && missingCount === storedKeys.length;
  if (missingCount <= allowedCount && !isEmptied) return [];
  const cause =
    `${missingCount} of the ${storedKeys.length} active records on the server are missing, so the file may be ` +
    "incomplete. If it is complete, run again with --allow-mass-deactivation";
  return [{ fileName, cause }];
};

/** Rows that the file itself marks inactive are deliberate and do not count. */
export const checkMissingRecords = (
  fileName: string,
  records: ReferenceRecord[],
  storedRecords: StoredRecords,
): InputProblem[] => {
  const activeIds = [...storedRecords].filter(([, stored]) => stored.active).map(([id]) => id);
  return findRemovalProblems(fileName, activeIds, new Set(records.map((record) => record.id)));
};

/** Counts people who would be left on no roster, because moving a crew between jobs is routine. */
export const checkMissingRosters = (
  fileName: string,
  jobs: Job[],
  storedRecords: StoredRecords,
): InputProblem[] => {
  const activeJobIds = new Set(jobs.filter((job) => job.active).map((job) => job.id));
  const storedEmployeeIds = [...storedRecords.values()]
    .map((data) => jobSchema.parse(data))
    .filter((job) => activeJobIds.has(job.id))
    .flatMap((job) => job.employeeIds);
  return findRemovalProblems(
    fileName,
    [...new Set(storedEmployeeIds)],
    new Set(jobs.flatMap((job) => job.employeeIds)),
  );
};
