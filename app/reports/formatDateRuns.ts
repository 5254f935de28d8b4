import { addCalendarDays } from "@/src/domain/dates";
import type { DateRange } from "@/src/domain/reportRange";
import type { Formatters } from "@/src/utils/formatters";

/** Joins consecutive dates of a sorted list: "Jan 4 – 6, Jan 9". */
export const formatDateRuns = ({ formatDateRange }: Formatters, dates: string[]): string => {
  const runs: DateRange[] = [];
  for (const date of dates) {
    const lastRun = runs.at(-1);
    if (lastRun && addCalendarDays(lastRun.toDate, 1) === date) lastRun.toDate = date;
    else runs.push({ fromDate: date, toDate: date });
  }
  return runs.map(({ fromDate, toDate }) => formatDateRange(fromDate, toDate)).join(", ");
};
