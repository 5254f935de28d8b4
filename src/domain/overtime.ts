import type { OvertimeRule } from "./company";
import { ZERO_HOURS } from "./hoursTotals";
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
  sameDayHours: number;
  /** The total of the workweek's later days, which do not affect this day's split. */
  laterHours: number;
}

export const NO_KNOWN_HOURS: KnownHours = { earlierDailyHours: [], sameDayHours: 0, laterHours: 0 };

export const getKnownWeekHours = (known: KnownHours): number =>
  known.earlierDailyHours.reduce((sum, hours) => sum + hours, known.sameDayHours + known.laterHours);

/** Splits `addedHours`, which count as worked after the hours that are already known for the day. */
export const splitAddedHours = (rule: OvertimeRule, known: KnownHours, addedHours: number): HoursSplit => {
  const splitDay = (dayHours: number): HoursSplit =>
    splitWeekHours(rule, [...known.earlierDailyHours, dayHours])[known.earlierDailyHours.length] ??
    ZERO_HOURS;
  const before = splitDay(known.sameDayHours);
  const after = splitDay(known.sameDayHours + addedHours);
  return {
    regular: after.regular - before.regular,
    overtime: after.overtime - before.overtime,
    doubleTime: after.doubleTime - before.doubleTime,
  };
};

/** Splits one person's column totals in order, so overtime falls on the day's last columns. */
export const splitColumnHours = (
  rule: OvertimeRule,
  known: KnownHours,
  columnHours: number[],
): HoursSplit[] => {
  let sameDayHours = known.sameDayHours;
  return columnHours.map((hours) => {
    const split = splitAddedHours(rule, { ...known, sameDayHours }, hours);
    sameDayHours += hours;
    return split;
  });
};
