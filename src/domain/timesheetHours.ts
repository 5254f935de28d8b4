import type { OvertimeRule } from "./company";
import { areHoursEqual, getTotalHours, sumHours, ZERO_HOURS } from "./hoursTotals";
import { type KnownHours, NO_KNOWN_HOURS, splitAddedHours, splitColumnHours } from "./overtime";
import type { HoursSplit, LaborLine, PayType, TimesheetContent } from "./timesheet";
import { createLaborLine } from "./timesheetColumns";

export const PAY_TYPES = ["regular", "overtime", "doubleTime"] as const satisfies PayType[];

/** What a split depends on besides the sheet itself. */
export interface SplitContext {
  rule: OvertimeRule;
  knownHoursByEmployeeId: Record<string, KnownHours>;
}

export const getKnownHours = (context: SplitContext, employeeId: string): KnownHours =>
  context.knownHoursByEmployeeId[employeeId] ?? NO_KNOWN_HOURS;

export const listEmployeeLines = (content: TimesheetContent, employeeId: string): LaborLine[] =>
  content.laborLines.filter((line) => line.employeeId === employeeId);

export const getColumnHours = (employeeLines: LaborLine[], columnId: string): HoursSplit =>
  employeeLines.find((line) => line.columnId === columnId) ?? ZERO_HOURS;

const listColumnHours = (content: TimesheetContent, employeeId: string): HoursSplit[] => {
  const lines = listEmployeeLines(content, employeeId);
  return content.columns.map((column) => getColumnHours(lines, column.id));
};

const areSplitsEqual = (left: HoursSplit[], right: HoursSplit[]): boolean =>
  left.every((split, index) => areHoursEqual(split, right[index] ?? ZERO_HOURS));

/** `splits` has one element a column. Other people's lines keep their identity, so their rows do not render. */
const setEmployeeHours = (
  content: TimesheetContent,
  employeeId: string,
  splits: HoursSplit[],
): TimesheetContent => {
  if (areSplitsEqual(listColumnHours(content, employeeId), splits)) return content;
  const lines = content.columns
    .map((column, index) => createLaborLine(employeeId, column, splits[index] ?? ZERO_HOURS))
    .filter((line) => getTotalHours(line) > 0);
  const otherLines = content.laborLines.filter((line) => line.employeeId !== employeeId);
  return { ...content, laborLines: [...otherLines, ...lines] };
};

export interface HoursCell {
  employeeId: string;
  columnId: string;
  /** `total` stands for the three pay types together, split under the overtime rule. */
  field: PayType | "total";
}

export const getCellHours = (employeeLines: LaborLine[], cell: HoursCell): number => {
  const split = getColumnHours(employeeLines, cell.columnId);
  return cell.field === "total" ? getTotalHours(split) : split[cell.field];
};

/** A pay type changes alone. A total splits the person's whole day again, across all columns. */
export const setCellHours = (
  content: TimesheetContent,
  { employeeId, columnId, field }: HoursCell,
  hours: number,
  context: SplitContext,
): TimesheetContent => {
  const columnIndex = content.columns.findIndex((column) => column.id === columnId);
  const splits = listColumnHours(content, employeeId);
  const newSplits =
    field === "total"
      ? splitColumnHours(
          context.rule,
          getKnownHours(context, employeeId),
          splits.map((split, index) => (index === columnIndex ? hours : getTotalHours(split))),
        )
      : splits.map((split, index) => (index === columnIndex ? { ...split, [field]: hours } : split));
  return setEmployeeHours(content, employeeId, newSplits);
};

export const setEveryoneHours = (
  content: TimesheetContent,
  columnId: string,
  hours: number,
  context: SplitContext,
): TimesheetContent =>
  content.crew.reduce(
    (result, { employeeId }) =>
      setCellHours(result, { employeeId, columnId, field: "total" }, hours, context),
    content,
  );

const getSuggestedSplits = (
  content: TimesheetContent,
  employeeId: string,
  context: SplitContext,
): HoursSplit[] =>
  splitColumnHours(
    context.rule,
    getKnownHours(context, employeeId),
    listColumnHours(content, employeeId).map(getTotalHours),
  );

/** Returns the rule's split of a person's hours on the sheet, or null if `entered` is that split. */
export const findSplitCorrection = (
  entered: HoursSplit,
  employeeId: string,
  context: SplitContext,
): HoursSplit | null => {
  const expected = splitAddedHours(context.rule, getKnownHours(context, employeeId), getTotalHours(entered));
  return areHoursEqual(entered, expected) ? null : expected;
};

export const resplitEmployeeHours = (
  content: TimesheetContent,
  employeeId: string,
  context: SplitContext,
): TimesheetContent =>
  setEmployeeHours(content, employeeId, getSuggestedSplits(content, employeeId, context));

export const resplitHours = (content: TimesheetContent, context: SplitContext): TimesheetContent =>
  content.crew.reduce((result, { employeeId }) => resplitEmployeeHours(result, employeeId, context), content);

interface SheetVersion {
  content: TimesheetContent;
  context: SplitContext;
}

const isSplitByRule = ({ content, context }: SheetVersion, employeeId: string): boolean =>
  findSplitCorrection(sumHours(listEmployeeLines(content, employeeId)), employeeId, context) === null;

/** Splits again the hours that followed the rule `before` a change and do not `after` it. A manual split is kept. */
export const updateSuggestedSplits = (before: SheetVersion, after: SheetVersion): TimesheetContent =>
  after.content.crew
    .filter(({ employeeId }) => isSplitByRule(before, employeeId) && !isSplitByRule(after, employeeId))
    .reduce(
      (result, { employeeId }) => resplitEmployeeHours(result, employeeId, after.context),
      after.content,
    );

/** Each person's hours on the other sheets of the same date. */
export const getSameDayHours = (context: SplitContext): Map<string, number> =>
  new Map(
    Object.entries(context.knownHoursByEmployeeId).map(([id, known]) => [id, getTotalHours(known.sameDay)]),
  );

export const hasSameDayHours = (context: SplitContext): boolean =>
  Object.values(context.knownHoursByEmployeeId).some((known) => getTotalHours(known.sameDay) > 0);
