import { buildSheetUpload } from "@/tests/support/sheetUploads";

import type { OvertimeRule } from "./company";
import type { HoursSplit, TimesheetFlag } from "./timesheet";
import { listSubmissionFlags, recheckWorkweekFlags, type SubmissionFacts } from "./timesheetFlags";

const ANA = { id: "ana", name: "Ana Ruiz" };
const FACTS: SubmissionFacts = {
  rosterEmployeeIds: ["ana"],
  inactiveSubjects: [],
  changedOrderSubjects: [],
  isResubmission: false,
};

const buildHours = (regular: number, overtime = 0, doubleTime = 0) => ({ regular, overtime, doubleTime });

/** Rechecks Ana, whose sheet is on the last of the given days. */
const recheckEmployee = (rule: OvertimeRule, workweek: HoursSplit[][], flags: TimesheetFlag[] = []) =>
  recheckWorkweekFlags(
    { ...buildSheetUpload({ hours: { ana: 8, ben: 8 } }), flags },
    { rule, dayIndex: workweek.length - 1, workweeksByEmployeeId: new Map([["ana", workweek]]) },
  );

describe("listSubmissionFlags", () => {
  test("returns no flag for a signed sheet of roster members", () => {
    expect(listSubmissionFlags(buildSheetUpload(), FACTS)).toEqual([]);
  });

  test.each([
    ["injury", "injury"],
    ["hours", "wrongHours"],
    ["breaks", "missedBreak"],
  ] as const)("flags a reported %s problem as %s, without its note", (part, kind) => {
    const reportedProblems = [{ signerId: "ana", signerName: "Ana Ruiz", part, note: "Private" }];

    expect(listSubmissionFlags(buildSheetUpload({ reportedProblems }), FACTS)).toEqual([
      { kind, subjects: [ANA] },
    ]);
  });

  test("flags a crew member who is off the roster", () => {
    const flags = listSubmissionFlags(buildSheetUpload(), { ...FACTS, rosterEmployeeIds: [] });

    expect(flags).toEqual([{ kind: "offRoster", subjects: [ANA] }]);
  });

  test("flags a refusal to sign", () => {
    const sheet = buildSheetUpload();
    const signatures = sheet.signatures.map((item) => ({ ...item, refused: item.signerId === "ana" }));

    expect(listSubmissionFlags({ ...sheet, signatures }, FACTS)).toEqual([
      { kind: "refusal", subjects: [ANA] },
    ]);
  });

  test("flags a resubmission", () => {
    const flags = listSubmissionFlags(buildSheetUpload(), { ...FACTS, isResubmission: true });

    expect(flags).toEqual([{ kind: "resubmitted", subjects: [] }]);
  });
});

describe("recheckWorkweekFlags", () => {
  test("does not flag exactly 16 hours", () => {
    expect(recheckEmployee("federal", [[buildHours(16)]])).toEqual([]);
  });

  test("flags 16.25 hours as a long day", () => {
    expect(recheckEmployee("federal", [[buildHours(16.25)]])).toEqual([
      { kind: "longDay", subjects: [{ ...ANA, dayHours: 16.25 }] },
    ]);
  });

  test("compares the day's split across sheets with the rule", () => {
    expect(recheckEmployee("california", [[buildHours(6), buildHours(5)]])).toEqual([
      { kind: "multipleSheets", subjects: [{ ...ANA, dayHours: 11 }] },
      {
        kind: "overtimeMismatch",
        subjects: [{ ...ANA, actual: buildHours(11), expected: buildHours(8, 3) }],
      },
    ]);
  });

  test("accepts overtime on the fifth 10-hour day under the federal rule", () => {
    const earlierDays = Array.from({ length: 4 }, () => [buildHours(10)]);

    expect(recheckEmployee("federal", [...earlierDays, [buildHours(0, 10)]])).toEqual([]);
  });

  test("removes a stale subject and keeps the subject of a person who is not rechecked", () => {
    const ben = { id: "ben", name: "Ben Cole", dayHours: 18 };
    const flags: TimesheetFlag[] = [{ kind: "longDay", subjects: [{ ...ANA, dayHours: 17 }, ben] }];

    expect(recheckEmployee("federal", [[buildHours(8)]], flags)).toEqual([
      { kind: "longDay", subjects: [ben] },
    ]);
  });

  test("keeps submission flags and orders all flags by kind", () => {
    const flags = recheckEmployee(
      "federal",
      [[buildHours(17)]],
      [
        { kind: "resubmitted", subjects: [] },
        { kind: "injury", subjects: [ANA] },
      ],
    );

    expect(flags.map((flag) => flag.kind)).toEqual(["injury", "longDay", "resubmitted"]);
  });
});
