import { buildColumn, buildContent, buildExtra, buildTask } from "@/tests/support/builders";

import { reconcileSignatures } from "./signatureCoverage";
import type { TimesheetContent, TimesheetSignature } from "./timesheet";
import { linkTask } from "./timesheetColumns";
import { removeCrewMembers } from "./timesheetEditing";
import { setCellHours } from "./timesheetHours";

type Edit = (content: TimesheetContent) => TimesheetContent;

const PROBLEM = {
  signerId: "employee-1",
  signerName: "Luis Herrera",
  part: "injury",
  note: "Cut hand",
} as const;

const setHours =
  (columnId: string, hours: number, field: "regular" | "overtime" = "regular"): Edit =>
  (content) =>
    setCellHours(content, { employeeId: "employee-1", columnId, field }, hours, {
      rule: "none",
      knownHoursByEmployeeId: {},
    });

const applyEdits = (edits: Edit[]) => {
  let content = buildContent({
    columns: [buildColumn(), buildColumn({ id: "column-2", costCodeId: "code-2" })],
    reportedProblems: [PROBLEM],
  });
  let suspendedSignatures: TimesheetSignature[] = [];
  for (const edit of edits) {
    ({ content, suspendedSignatures } = reconcileSignatures(content, edit(content), suspendedSignatures));
  }
  return content;
};

describe("reconcileSignatures", () => {
  test.each<[string, Edit[], string[]]>([
    ["one person's hours change", [setHours("column-1", 6)], ["employee-2"]],
    [
      "hours move to another pay type",
      [setHours("column-1", 6), setHours("column-1", 2, "overtime")],
      ["employee-2"],
    ],
    [
      "hours move between cost codes",
      [setHours("column-1", 6), setHours("column-2", 2)],
      ["employee-1", "employee-2"],
    ],
    ["the date changes", [(content) => ({ ...content, date: "2027-01-10" })], []],
    ["the job changes", [(content) => ({ ...content, jobId: "job-2" })], []],
    [
      "the hours return on another date",
      [setHours("column-1", 6), (content) => ({ ...content, date: "2027-01-10" }), setHours("column-1", 8)],
      [],
    ],
    [
      "the hours return after the person changed their report",
      [setHours("column-1", 6), (content) => ({ ...content, reportedProblems: [] }), setHours("column-1", 8)],
      ["employee-2"],
    ],
    [
      "a person with hours is removed",
      [(content) => removeCrewMembers(content, ["employee-1"])],
      ["employee-2"],
    ],
    [
      "a task is linked",
      [(content) => linkTask(content, buildTask())],
      ["employee-1", "employee-2", "foreman-1"],
    ],
    [
      "an extra is added",
      [(content) => ({ ...content, extras: [buildExtra()] })],
      ["employee-1", "employee-2", "foreman-1"],
    ],
  ])("keeps only the covering signatures when %s", (_, edits, expectedSignerIds) => {
    const signerIds = applyEdits(edits).signatures.map((signature) => signature.signerId);

    expect(signerIds.sort()).toEqual(expectedSignerIds);
  });

  test("keeps a reported problem when its signature is cleared", () => {
    expect(applyEdits([setHours("column-1", 6)]).reportedProblems).toEqual([PROBLEM]);
  });
});
