import { createHash } from "node:crypto";

import { normalizeKeyword } from "./cells";

/** Two cells of a key column name the same record if this returns the same string for both. */
export const normalizeKey = (column: string, value: string): string => {
  // A spreadsheet turns 00123 into 123 in one file and not in another.
  if (column === "employee_number") return value.toLowerCase().replace(/^0+(?=\d+$)/, "");
  if (column === "scaffold_type" || column === "item_id") return normalizeKeyword(value);
  return value.toLowerCase();
};

/**
 * Derives a document id from a natural key, given as cells by column name. At 80 bits, a collision among a
 * million keys has a probability below 1e-12. Changing this function changes the id of every stored record.
 */
export const deriveId = (key: Record<string, string>): string => {
  const parts = Object.entries(key).map(([column, value]) => [column, normalizeKey(column, value)]);
  return createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 20);
};

export const getSiteId = (site_code: string): string => deriveId({ site_code });

export const getJobId = (job_code: string): string => deriveId({ job_code });

export const getEmployeeId = (employee_number: string): string => deriveId({ employee_number });

/**
 * Only the Admin SDK can choose a uid; self-registration gets a random one. An account with this uid was
 * therefore issued by this company's import.
 */
export const getUserId = (companyId: string, email: string): string => deriveId({ companyId, email });
