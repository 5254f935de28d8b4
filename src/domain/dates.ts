import { z } from "zod";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date is `YYYY-MM-DD` and is the same in every time zone. Such strings sort by date. */
export const calendarDateSchema = z.iso.date();

/** Calendar arithmetic runs in UTC, which has no daylight-saving change. */
export const getUtcMidnight = (date: string): number => Date.parse(`${date}T00:00:00Z`);

export const getUtcDate = (time: number): string => new Date(time).toISOString().slice(0, 10);

/** The calendar date at `time` in the device's time zone. */
export const getLocalDate = (time: number): string =>
  getUtcDate(time - new Date(time).getTimezoneOffset() * MINUTE_MS);

export const addCalendarDays = (date: string, dayCount: number): string =>
  getUtcDate(getUtcMidnight(date) + dayCount * DAY_MS);

/** Both ends are included. A reversed range is empty. */
export const listCalendarDates = (fromDate: string, toDate: string): string[] => {
  const dateCount = (getUtcMidnight(toDate) - getUtcMidnight(fromDate)) / DAY_MS + 1;
  return Array.from({ length: Math.max(dateCount, 0) }, (_, index) => addCalendarDays(fromDate, index));
};

/** The seven dates of the workweek that contains `date`. `workweekStartDay` is 0 for Sunday. */
export const listWorkweekDates = (date: string, workweekStartDay: number): string[] => {
  const weekday = new Date(getUtcMidnight(date)).getUTCDay();
  const firstDate = addCalendarDays(date, -((weekday - workweekStartDay + 7) % 7));
  return listCalendarDates(firstDate, addCalendarDays(firstDate, 6));
};
