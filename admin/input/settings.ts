import { z } from "zod";

import { type Company, OVERTIME_RULES } from "@/src/domain/company";

import { createKeywordCell, nameCell } from "./cells";
import { readTextFile } from "./files";
import { getErrorMessage, type InputContext } from "./problems";

export const SETTINGS_FILE_NAME = "company.json";

const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"] as const;

// Strict, so that a misspelled setting is not silently replaced by its default.
const settingsSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9][a-z0-9-]{0,63}$/, "must be 1 to 64 lowercase letters, digits or hyphens"),
  name: z.string().trim().pipe(nameCell),
  plan: nameCell.default("standard"),
  overtimeRule: createKeywordCell(OVERTIME_RULES),
  workweekStartDay: createKeywordCell(WEEKDAYS).transform((weekday) => WEEKDAYS.indexOf(weekday)),
  allowSelfApproval: z.boolean().default(false),
});

/** Returns null after reporting an unreadable or invalid settings file. */
export const readSettings = (context: InputContext): Company | null => {
  const fileName = SETTINGS_FILE_NAME;
  // JSON is always UTF-8, whatever the encoding of the CSV files.
  const text = readTextFile({ ...context, encoding: "utf-8" }, fileName);
  if (text === null) return null;

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    context.errors.push({ fileName, cause: `invalid JSON: ${getErrorMessage(error)}` });
    return null;
  }

  const result = settingsSchema.safeParse(json, {
    error: ({ input }) => (input === undefined ? "a value is required" : undefined),
  });
  for (const { path, message } of result.error?.issues ?? []) {
    context.errors.push({
      fileName,
      cause: path.length > 0 ? `setting ${path.join(".")}: ${message}` : message,
    });
  }
  return result.data ?? null;
};
