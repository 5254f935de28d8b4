import { areHoursEqual, getTotalHours, sumHours, sumHoursByEmployee, ZERO_HOURS } from "./hoursTotals";
import type { HoursSplit, LaborColumn, TimesheetChange, TimesheetContent } from "./timesheet";

// The summary is stored once and read in every locale, so its text holds only data, units and separators.

interface NamedValue<Value> {
  name: string;
  value: Value;
}

type ValuesByKey<Value> = Map<string, NamedValue<Value>>;

const joinLabel = (parts: (string | null)[]): string => parts.filter(Boolean).join(" · ");

const getColumnLabel = (column: LaborColumn): string =>
  joinLabel([`${column.costCode} ${column.costCodeName}`, column.taskName, column.poNumber]);

const getDateValues = (content: TimesheetContent): ValuesByKey<string> =>
  new Map([["date", { name: "", value: content.date }]]);

const getTaskValues = ({ taskId, taskName, poNumber, workOrder }: TimesheetContent): ValuesByKey<string> =>
  new Map(taskId === null ? [] : [["task", { name: "", value: joinLabel([taskName, poNumber, workOrder]) }]]);

const getHoursValues = (content: TimesheetContent): ValuesByKey<HoursSplit> => {
  const hoursByEmployeeId = sumHoursByEmployee(content.laborLines);
  return new Map(
    content.crew.map(({ employeeId, name }) => [
      employeeId,
      { name, value: hoursByEmployeeId.get(employeeId) ?? ZERO_HOURS },
    ]),
  );
};

const getColumnValues = (content: TimesheetContent): ValuesByKey<string> =>
  new Map(
    content.columns.map((column) => {
      const hours = getTotalHours(sumHours(content.laborLines.filter((line) => line.columnId === column.id)));
      const key = joinLabel([column.costCodeId, column.fromTaskId, column.poNumber]);
      return [key, { name: getColumnLabel(column), value: `${hours} h` }];
    }),
  );

// The key includes the name, so an extra with a new description or column reads as removed and added.
const getExtraValues = (content: TimesheetContent): ValuesByKey<string> =>
  new Map(
    content.extras.map((extra) => {
      const column = content.columns.find(({ id }) => id === extra.columnId);
      const name = joinLabel([extra.description, column?.costCode ?? null, extra.poNumber]);
      const value = `${extra.quantity} ${extra.unit}`.trim();
      return [joinLabel([extra.id, extra.kind, name]), { name, value }];
    }),
  );

const listDifferences = <Value>(
  previousValues: ValuesByKey<Value>,
  currentValues: ValuesByKey<Value>,
  areEqual: (left: Value, right: Value) => boolean = Object.is,
): { name: string; before: Value | null; after: Value | null }[] =>
  [...new Map([...previousValues, ...currentValues])]
    .map(([key, { name }]) => ({
      name,
      before: previousValues.get(key)?.value ?? null,
      after: currentValues.get(key)?.value ?? null,
    }))
    .filter(({ before, after }) => before === null || after === null || !areEqual(before, after));

const TEXT_VALUE_GETTERS = {
  date: getDateValues,
  task: getTaskValues,
  column: getColumnValues,
  extra: getExtraValues,
};

/** Lists what differs between two accepted revisions of a sheet. */
export const listTimesheetChanges = (
  previous: TimesheetContent,
  current: TimesheetContent,
): TimesheetChange[] => {
  const listTextChanges = (kind: keyof typeof TEXT_VALUE_GETTERS): TimesheetChange[] =>
    listDifferences(TEXT_VALUE_GETTERS[kind](previous), TEXT_VALUE_GETTERS[kind](current)).map(
      (difference) => ({
        kind,
        ...difference,
      }),
    );
  const hoursChanges = listDifferences(getHoursValues(previous), getHoursValues(current), areHoursEqual).map(
    (difference): TimesheetChange => ({ kind: "hours", ...difference }),
  );
  return [
    ...listTextChanges("date"),
    ...listTextChanges("task"),
    ...hoursChanges,
    ...listTextChanges("column"),
    ...listTextChanges("extra"),
  ];
};
