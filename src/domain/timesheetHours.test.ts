import fc from "fast-check";

import {
  buildColumn,
  buildContent,
  buildCostCode,
  buildCrewMember,
  buildTask,
} from "@/tests/support/builders";

import { NO_KNOWN_HOURS } from "./overtime";
import { reconcileSignatures } from "./signatureCoverage";
import type { TimesheetContent } from "./timesheet";
import { addColumn, createColumn, linkTask, removeColumn } from "./timesheetColumns";
import { addCrewMembers, removeCrewMembers } from "./timesheetEditing";
import { setCellHours, setEveryoneHours, type SplitContext, updateSuggestedSplits } from "./timesheetHours";
import { validateSubmission } from "./timesheetValidation";

const CALIFORNIA: SplitContext = { rule: "california", knownHoursByEmployeeId: {} };
const FEDERAL: SplitContext = { rule: "federal", knownHoursByEmployeeId: {} };
const COLUMNS = [buildColumn(), buildColumn({ id: "column-2", costCodeId: "code-2" })];
const CELL = { employeeId: "employee-1", columnId: "column-1" };

const formatLines = (content: TimesheetContent) =>
  content.laborLines
    .map((line) => `${line.employeeId} ${line.columnId} ${line.regular}/${line.overtime}/${line.doubleTime}`)
    .sort();

describe("setCellHours", () => {
  test("changes one pay type without splitting it", () => {
    const content = setCellHours(
      buildContent({ crewCount: 1 }),
      { ...CELL, field: "regular" },
      13,
      CALIFORNIA,
    );

    expect(formatLines(content)).toEqual(["employee-1 column-1 13/0/0"]);
  });

  test("splits a total", () => {
    const content = setCellHours(buildContent({ crewCount: 1 }), { ...CELL, field: "total" }, 13, CALIFORNIA);

    expect(formatLines(content)).toEqual(["employee-1 column-1 8/4/1"]);
  });

  test("moves overtime to the last column when an earlier column's total rises", () => {
    const empty = buildContent({ crewCount: 1, columns: COLUMNS, laborLines: [] });
    const before = setCellHours(empty, { ...CELL, columnId: "column-2", field: "total" }, 4, CALIFORNIA);

    const content = setCellHours(before, { ...CELL, field: "total" }, 6, CALIFORNIA);

    expect(formatLines(content)).toEqual(["employee-1 column-1 6/0/0", "employee-1 column-2 2/2/0"]);
  });

  test("removes a line whose hours become 0", () => {
    expect(
      setCellHours(buildContent({ crewCount: 1 }), { ...CELL, field: "regular" }, 0, CALIFORNIA).laborLines,
    ).toEqual([]);
  });
});

describe("setEveryoneHours", () => {
  test("splits each person's total after their own known hours", () => {
    const context = {
      ...CALIFORNIA,
      knownHoursByEmployeeId: {
        "employee-2": { ...NO_KNOWN_HOURS, sameDay: { regular: 6, overtime: 0, doubleTime: 0 } },
      },
    };

    const content = setEveryoneHours(buildContent(), "column-1", 5, context);

    expect(formatLines(content)).toEqual(["employee-1 column-1 5/0/0", "employee-2 column-1 2/3/0"]);
  });
});

describe("updateSuggestedSplits", () => {
  test("turns overtime into regular hours when the column that held the regular hours is removed", () => {
    const eightHours = buildContent({ crewCount: 1, columns: COLUMNS });
    const before = setEveryoneHours(eightHours, "column-2", 2, CALIFORNIA);

    const content = updateSuggestedSplits(
      { content: before, context: CALIFORNIA },
      { content: removeColumn(before, "column-1"), context: CALIFORNIA },
    );

    expect(formatLines(content)).toEqual(["employee-1 column-2 2/0/0"]);
  });

  test("keeps a split that differs from the previous suggestion", () => {
    const before = setCellHours(
      buildContent({ hours: { regular: 10 } }),
      { ...CELL, field: "doubleTime" },
      1,
      FEDERAL,
    );

    const content = updateSuggestedSplits(
      { content: before, context: FEDERAL },
      { content: before, context: CALIFORNIA },
    );

    expect(formatLines(content)).toEqual(["employee-1 column-1 10/0/1", "employee-2 column-1 8/2/0"]);
  });
});

test("no sequence of edits leaves a sheet inconsistent or a signature outdated", () => {
  const employeeNumber = fc.integer({ min: 1, max: 3 });
  const task = fc.constantFrom(null, buildTask(), buildTask({ id: "task-2", poNumber: "PO-4480" }));
  type Edit = (content: TimesheetContent) => TimesheetContent;
  const editArbitrary = fc.oneof(
    task.map(
      (value): Edit =>
        (content) =>
          linkTask(content, value),
    ),
    fc.tuple(fc.uuid(), fc.constantFrom("code-1", "code-2"), task).map(
      ([id, costCodeId, value]): Edit =>
        (content) =>
          addColumn(content, createColumn(id, buildCostCode({ id: costCodeId }), value)),
    ),
    fc.constant<Edit>((content) => removeColumn(content, content.columns[0]?.id ?? "")),
    employeeNumber.map(
      (value): Edit =>
        (content) =>
          addCrewMembers(content, [buildCrewMember(value)]),
    ),
    employeeNumber.map(
      (value): Edit =>
        (content) =>
          removeCrewMembers(content, [`employee-${value}`]),
    ),
    fc.nat(8).map(
      (hours): Edit =>
        (content) =>
          setEveryoneHours(content, content.columns.at(-1)?.id ?? "", hours, CALIFORNIA),
    ),
  );

  fc.assert(
    fc.property(fc.array(editArbitrary, { maxLength: 12 }), (edits) => {
      let result = reconcileSignatures(buildContent(), buildContent(), []);
      for (const edit of edits) {
        result = reconcileSignatures(result.content, edit(result.content), result.suspendedSignatures);
      }

      const codes = validateSubmission(result.content, {
        latestDate: "2027-01-12",
        foremanId: "foreman-1",
      }).map(({ code }) => code);
      expect(codes.filter((code) => code === "sheetInconsistent" || code === "signatureOutdated")).toEqual(
        [],
      );
    }),
    { seed: 4, numRuns: 300 },
  );
});
