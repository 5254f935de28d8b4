import { addCalendarDays } from "@/src/domain/dates";
import type { DateRange } from "@/src/domain/reportRange";
import type { Formatters } from "@/src/utils/formatters";

const listDateRuns = (dates: string[]): DateRange[] => {
  const runs: DateRange[] = [];
  for (const date of dates) {
    const lastRun = runs.at(-1);
    if (lastRun && addCalendarDays(lastRun.toDate, 1) === date) lastRun.toDate = date;
    else runs.push({ fromDate: date, toDate: date });
  }
  return runs;
};

/** Joins consecutive dates of a sorted list: "Jan 4 – 6, Jan 9". */
export const formatDateRuns = ({ formatDateRange }: Formatters, dates: string[]): string =>
  listDateRuns(dates)
    .map(({ fromDate, toDate }) => formatDateRange(fromDate, toDate))
    .join(", ");

/** One run a line, with weekdays, so a weekend is recognizable: "Sat, Jan 9 – Sun, Jan 10". */
export const formatWeekdayRuns = ({ formatDate }: Formatters, dates: string[]): string =>
  listDateRuns(dates)
    .map(({ fromDate, toDate }) =>
      fromDate === toDate ? formatDate(fromDate) : `${formatDate(fromDate)} – ${formatDate(toDate)}`,
    )
    .join("\n");
