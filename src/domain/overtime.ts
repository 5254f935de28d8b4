import type { OvertimeRule } from "./company";
import { getTotalHours, subtractHours, ZERO_HOURS } from "./hoursTotals";
import type { HoursSplit } from "./timesheet";

interface Thresholds {
  /** Regular hours in a workweek. */
  weeklyRegular: number;
  /** Regular hours in a day. */
  dailyRegular: number;
  /** Hours in a day above which double time starts. */
  dailyDoubleTime: number;
}

const THRESHOLDS: Record<OvertimeRule, Thresholds> = {
  federal: { weeklyRegular: 40, dailyRegular: Infinity, dailyDoubleTime: Infinity },
  california: { weeklyRegular: 40, dailyRegular: 8, dailyDoubleTime: 12 },
  daily_8_hours: { weeklyRegular: 40, dailyRegular: 8, dailyDoubleTime: Infinity },
  none: { weeklyRegular: Infinity, dailyRegular: Infinity, dailyDoubleTime: Infinity },
};

const CALIFORNIA_SEVENTH_DAY: Thresholds = { weeklyRegular: 40, dailyRegular: 0, dailyDoubleTime: 8 };

/** Splits each day's total. `dailyHours` starts on the workweek's first day and holds 0 for a day off. */
export const splitWeekHours = (rule: OvertimeRule, dailyHours: number[]): HoursSplit[] => {
  let weekRegular = 0;
  let workedDayCount = 0;
  return dailyHours.map((hours) => {
    if (hours > 0) workedDayCount += 1;
    const thresholds =
      rule === "california" && workedDayCount === 7 ? CALIFORNIA_SEVENTH_DAY : THRESHOLDS[rule];
    const regular = Math.min(hours, thresholds.dailyRegular, thresholds.weeklyRegular - weekRegular);
    const doubleTime = Math.max(hours - thresholds.dailyDoubleTime, 0);
    weekRegular += regular;
    return { regular, overtime: hours - regular - doubleTime, doubleTime };
  });
};

/** One person's hours on other sheets, around the date of the sheet being entered. */
export interface KnownHours {
  /** The daily totals of the workweek's earlier days, in order. */
  earlierDailyHours: number[];
  sameDay: HoursSplit;
  /** The total of the workweek's later days, which do not affect this day's split. */
  laterHours: number;
}

export const NO_KNOWN_HOURS: KnownHours = { earlierDailyHours: [], sameDay: ZERO_HOURS, laterHours: 0 };

export const getKnownWeekHours = ({ earlierDailyHours, sameDay, laterHours }: KnownHours): number =>
  earlierDailyHours.reduce((sum, hours) => sum + hours, getTotalHours(sameDay) + laterHours);

/** Fills regular hours and then overtime up to `available`. The rest is double time. */
const allocateHours = (hours: number, available: Omit<HoursSplit, "doubleTime">): HoursSplit => {
  const regular = Math.min(hours, Math.max(available.regular, 0));
  // Regular hours recorded beyond the rule's count against the overtime.
  const overtime = Math.min(hours - regular, Math.max(available.regular + available.overtime - regular, 0));
  return { regular, overtime, doubleTime: hours - regular - overtime };
};

/**
 * Gives `addedHours` the part of the day's split that the day's other sheets do not hold. If a later sheet
 * already holds the day's overtime, correcting an earlier sheet therefore does not count it twice.
 */
export const splitAddedHours = (rule: OvertimeRule, known: KnownHours, addedHours: number): HoursSplit => {
  const { earlierDailyHours, sameDay } = known;
  const day = splitWeekHours(rule, [...earlierDailyHours, getTotalHours(sameDay) + addedHours]).at(-1);
  return allocateHours(addedHours, subtractHours(day ?? ZERO_HOURS, sameDay));
};

/** Splits one person's column totals in order, so overtime falls on the day's last columns. */
export const splitColumnHours = (
  rule: OvertimeRule,
  known: KnownHours,
  columnHours: number[],
): HoursSplit[] => {
  const totalHours = columnHours.reduce((sum, hours) => sum + hours, 0);
  let remaining = splitAddedHours(rule, known, totalHours);
  return columnHours.map((hours) => {
    const split = allocateHours(hours, remaining);
    remaining = subtractHours(remaining, split);
    return split;
  });
};
