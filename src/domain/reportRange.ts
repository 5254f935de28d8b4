import { addCalendarDays, DAY_MS, getUtcMidnight, listWorkweekDates } from "./dates";
import type { Reason } from "./reason";

/** The longest calendar quarter. */
export const REPORT_MAX_DAY_COUNT = 92;

export const RANGE_PRESETS = ["today", "thisWeek", "lastWeek", "thisMonth"] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Both ends are included. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

const getWorkweekRange = (date: string, workweekStartDay: number): DateRange => {
  const [fromDate = date] = listWorkweekDates(date, workweekStartDay);
  return { fromDate, toDate: addCalendarDays(fromDate, 6) };
};

const getMonthRange = (date: string): DateRange => {
  const fromDate = `${date.slice(0, 7)}-01`;
  const nextMonth = addCalendarDays(fromDate, 31).slice(0, 7);
  return { fromDate, toDate: addCalendarDays(`${nextMonth}-01`, -1) };
};

export const getPresetRange = (preset: RangePreset, today: string, workweekStartDay: number): DateRange => {
  switch (preset) {
    case "today":
      return { fromDate: today, toDate: today };
    case "thisWeek":
      return getWorkweekRange(today, workweekStartDay);
    case "lastWeek":
      return getWorkweekRange(addCalendarDays(today, -7), workweekStartDay);
    case "thisMonth":
      return getMonthRange(today);
  }
};

export const getRangeRefusal = ({ fromDate, toDate }: DateRange): Reason | null => {
  if (toDate < fromDate) return { code: "rangeReversed" };
  const dayCount = (getUtcMidnight(toDate) - getUtcMidnight(fromDate)) / DAY_MS + 1;
  return dayCount > REPORT_MAX_DAY_COUNT
    ? { code: "rangeTooLong", params: { limit: REPORT_MAX_DAY_COUNT } }
    : null;
};
