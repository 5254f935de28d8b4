import type { HoursSplit, LaborLine } from "./timesheet";

export const ZERO_HOURS: HoursSplit = { regular: 0, overtime: 0, doubleTime: 0 };

// Valid hours are multiples of 0.25, which floating point adds exactly.
export const getTotalHours = (split: HoursSplit): number => split.regular + split.overtime + split.doubleTime;

export const addHours = (left: HoursSplit, right: HoursSplit): HoursSplit => ({
  regular: left.regular + right.regular,
  overtime: left.overtime + right.overtime,
  doubleTime: left.doubleTime + right.doubleTime,
});

export const subtractHours = (left: HoursSplit, right: HoursSplit): HoursSplit => ({
  regular: left.regular - right.regular,
  overtime: left.overtime - right.overtime,
  doubleTime: left.doubleTime - right.doubleTime,
});

export const sumHours = (splits: HoursSplit[]): HoursSplit => splits.reduce(addHours, ZERO_HOURS);

export const areHoursEqual = (left: HoursSplit, right: HoursSplit): boolean =>
  left.regular === right.regular && left.overtime === right.overtime && left.doubleTime === right.doubleTime;

export const sumHoursByEmployee = (laborLines: LaborLine[]): Map<string, HoursSplit> => {
  const hoursByEmployeeId = new Map<string, HoursSplit>();
  for (const line of laborLines) {
    hoursByEmployeeId.set(
      line.employeeId,
      addHours(hoursByEmployeeId.get(line.employeeId) ?? ZERO_HOURS, line),
    );
  }
  return hoursByEmployeeId;
};
