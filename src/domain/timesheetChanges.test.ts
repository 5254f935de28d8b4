import { buildSheetUpload } from "@/tests/support/sheetUploads";

import type { TimesheetExtra } from "./timesheet";
import { listTimesheetChanges } from "./timesheetChanges";

const COLUMN_LABEL = "100 Erect · Boiler access · PO-4471";
const EIGHT_HOURS = { regular: 8, overtime: 0, doubleTime: 0 };
const FORKLIFT: TimesheetExtra = {
  id: "extra-1",
  kind: "equipment",
  columnId: "column-1",
  costCodeId: "erect",
  description: "Forklift",
  quantity: 2,
  unit: "h",
  poNumber: "PO-4471",
  workOrder: "WO-12",
};

test("returns no change for equal content", () => {
  expect(listTimesheetChanges(buildSheetUpload(), buildSheetUpload())).toEqual([]);
});

test("lists a changed date", () => {
  expect(listTimesheetChanges(buildSheetUpload(), buildSheetUpload({ date: "2027-01-12" }))).toEqual([
    { kind: "date", name: "", before: "2027-01-11", after: "2027-01-12" },
  ]);
});

test("lists hours that moved to another pay type", () => {
  const current = buildSheetUpload({ hours: { ana: { regular: 6, overtime: 2 } } });

  expect(listTimesheetChanges(buildSheetUpload(), current)).toEqual([
    {
      kind: "hours",
      name: "Ana Ruiz",
      before: EIGHT_HOURS,
      after: { regular: 6, overtime: 2, doubleTime: 0 },
    },
  ]);
});

test("lists a removed and an added person with a null side", () => {
  expect(listTimesheetChanges(buildSheetUpload(), buildSheetUpload({ hours: { ben: 8 } }))).toEqual([
    { kind: "hours", name: "Ana Ruiz", before: EIGHT_HOURS, after: null },
    { kind: "hours", name: "Ben Cole", before: null, after: EIGHT_HOURS },
  ]);
});

test("lists an unlinked task and the hours that lost its purchase order", () => {
  const column = { fromTaskId: null, taskName: null, poNumber: null, workOrder: null };

  expect(listTimesheetChanges(buildSheetUpload(), buildSheetUpload({ column }))).toEqual([
    { kind: "task", name: "", before: "Boiler access · PO-4471 · WO-12", after: null },
    { kind: "column", name: COLUMN_LABEL, before: "8 h", after: null },
    { kind: "column", name: "100 Erect", before: null, after: "8 h" },
  ]);
});

test("lists an extra's changed quantity", () => {
  const previous = buildSheetUpload({ extras: [FORKLIFT] });
  const current = buildSheetUpload({ extras: [{ ...FORKLIFT, quantity: 3.5 }] });

  expect(listTimesheetChanges(previous, current)).toEqual([
    { kind: "extra", name: "Forklift · 100 · PO-4471", before: "2 h", after: "3.5 h" },
  ]);
});
