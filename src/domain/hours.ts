import type { Reason } from "./reason";

/** The most hours that one value, or one person's day across all sheets, may hold. */
export const MAX_DAY_HOURS = 24;
/** A day above this total is allowed, with a warning. */
export const LONG_DAY_HOURS = 16;

export type HoursParseResult = { success: true; hours: number } | { success: false; reason: Reason };

/** Returns why `hours` is not a valid value, or null if it is. */
export const getHoursRefusal = (hours: number): Reason | null => {
  if (Number.isNaN(hours)) return { code: "hoursNotNumber" };
  if (hours < 0) return { code: "hoursNegative" };
  if (hours > MAX_DAY_HOURS) return { code: "hoursAboveLimit", params: { limit: MAX_DAY_HOURS } };
  if (!Number.isInteger(hours * 4)) return { code: "hoursNotQuarter" };
  return null;
};

const DECIMAL_PATTERN = /^(\d+[.,]?\d{0,8}|[.,]\d{1,8})$/;
const CLOCK_PATTERN = /^(\d*):([0-5]\d)$/;

const parseUnsignedHours = (text: string): number => {
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(",", "."));
  const clockMatch = CLOCK_PATTERN.exec(text);
  return clockMatch ? Number(clockMatch[1]) + Number(clockMatch[2]) / 60 : NaN;
};

const MAX_TEXT_LENGTH = 32;

/** Accepts `7.5`, `7,5` and `7:30`, and never rounds. Blank text is an empty cell, so it parses as 0. */
export const parseHours = (text: string): HoursParseResult => {
  const trimmedText = text.trim();
  if (trimmedText === "") return { success: true, hours: 0 };
  if (trimmedText.length > MAX_TEXT_LENGTH) return { success: false, reason: { code: "hoursNotNumber" } };

  const isNegative = trimmedText.startsWith("-");
  const magnitude = parseUnsignedHours(isNegative ? trimmedText.slice(1) : trimmedText);
  const reason = getHoursRefusal(isNegative ? -magnitude : magnitude);
  return reason ? { success: false, reason } : { success: true, hours: magnitude };
};
