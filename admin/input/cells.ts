import { z } from "zod";

import { LIMITS } from "@/src/domain/limits";

// Schemas for single CSV cells. Every input is a trimmed string, and an absent column gives "".

/** Makes "Tube and clamp", "tube-and-clamp" and "TUBE_AND_CLAMP" equal. */
export const normalizeKeyword = (text: string): string => text.toLowerCase().replace(/[\s_-]+/g, "_");

export const splitList = (text: string): string[] =>
  text
    .split(/[;,|]/)
    .map((item) => item.trim())
    .filter(Boolean);

const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#+)$/;

export const createTextCell = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength, `is longer than ${maxLength} characters`)
    .refine((text) => !SPREADSHEET_ERROR_PATTERN.test(text), "is a spreadsheet error, not a value");

export const requiredCell = z.string().min(1, { error: "a value is required", abort: true });

export const createOptionalCell = <Value>(cell: z.ZodType<Value, string>): z.ZodType<Value | null, string> =>
  z
    .string()
    .transform((text) => text || null)
    .pipe(cell.nullable());

export const textCell = createTextCell(LIMITS.nameLength);

export const nameCell = requiredCell.pipe(textCell);

export const codeCell = nameCell.refine(
  (text) => !/^\d([.,]\d+)?E\+\d+$/i.test(text),
  "is in scientific notation, so a spreadsheet dropped digits. Format the column as text and export it again",
);

export const emailCell = requiredCell.toLowerCase().pipe(z.email("is not an email address"));

export const activeCell = z
  .string()
  .transform((text) => text || "yes")
  .pipe(
    z.stringbool({
      truthy: ["yes", "y", "true", "1", "active"],
      falsy: ["no", "n", "false", "0", "inactive"],
      error: "is neither yes nor no",
    }),
  );

export const createKeywordCell = <Keyword extends string>(
  keywords: readonly Keyword[],
): z.ZodType<Keyword, string> =>
  z
    .string()
    .transform(normalizeKeyword)
    .pipe(z.enum(keywords, `is not one of: ${keywords.join(", ")}`));

export const identifierCell = requiredCell
  .transform(normalizeKeyword)
  .pipe(z.string().regex(/^[a-z0-9]\w{0,63}$/, "must be 1 to 64 unaccented letters, digits, spaces, - or _"));

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** A coordinate has no thousands separator, so a comma can only be a decimal mark. */
const createDegreesCell = (maxDegrees: number): z.ZodType<number, string> =>
  requiredCell
    .transform((text) => text.replace(",", ".").replace("−", "-"))
    .pipe(
      z.string().regex(DECIMAL_PATTERN, {
        error: "is not a number of decimal degrees, such as -122.0915",
        abort: true,
      }),
    )
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= maxDegrees, `is outside -${maxDegrees} to ${maxDegrees}`);

export const latitudeCell = createDegreesCell(90);
export const longitudeCell = createDegreesCell(180);

export const dayCountCell = z
  .string()
  .regex(/^0*[1-9]\d{0,2}([.,]0{1,2})?$/, "is not a whole number of days from 1 to 999")
  .transform((text) => Number.parseInt(text, 10));

/** Returns the canonical spelling, or an empty string if `text` is not an IANA time zone name. */
const parseTimeZone = (text: string): string => {
  // Intl also accepts abbreviations such as EST and BST, which are ambiguous or have no daylight saving.
  if (!text.includes("/") && text !== "UTC") return "";
  try {
    return new Intl.DateTimeFormat("en", { timeZone: text }).resolvedOptions().timeZone;
  } catch {
    return "";
  }
};

export const timeZoneCell = requiredCell
  .transform(parseTimeZone)
  .refine(Boolean, "is not an IANA time zone, such as America/Chicago");

const TIME_PATTERN = /^(\d{1,2}):([0-5]\d)(?::00)?\s?(?:([ap])\.?m\.?)?$/i;

/** Returns `HH:mm`, or an empty string if `text` is not a time of day. */
const parseTime = (text: string): string => {
  const [, hourText, minutes, period] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  if (!minutes || hour > (period ? 12 : 23)) return "";
  const hourOfDay = period ? (hour % 12) + (period.toLowerCase() === "p" ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, "0")}:${minutes}`;
};

export const timeListCell = z
  .string()
  .transform((text) => [...new Set(splitList(text).map(parseTime))].sort())
  .refine((times) => !times.includes(""), "is not a list of times of day, such as 06:00; 18:00");
