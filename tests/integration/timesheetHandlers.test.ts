import { randomUUID } from "node:crypto";

import { LIMITS } from "@/src/domain/limits";
import { timesheetContentSchema, type TimesheetUpload } from "@/src/domain/timesheet";
import { MAX_CONTENT_BYTE_COUNT } from "@/src/domain/timesheetLimits";
import {
  buildEmployeeData,
  createHandlerScenario,
  type HandlerScenario,
} from "@/tests/support/handlerScenario";
import { buildSheetUpload, ERECT_COLUMN } from "@/tests/support/sheetUploads";

import { createIsolatedProject } from "./isolatedProject";

const project = createIsolatedProject();
let scenario: HandlerScenario;

beforeEach(async () => {
  scenario = await createHandlerScenario(project.store, randomUUID());
});
afterAll(() => project.close());

const listIds = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index}`);

describe("concurrent handlers", () => {
  test("accepts exactly three of ten 8-hour sheets for one person", async () => {
    const ids = await Promise.all(listIds("sheet", 10).map((id) => scenario.uploadSheet({ id })));

    await Promise.all(ids.map((id) => scenario.acceptSheet(id)));

    const statuses = (await Promise.all(ids.map((id) => scenario.readSheet(id)))).map(
      (sheet) => sheet.status,
    );
    expect(statuses.sort()).toEqual([...Array(3).fill("pending_approval"), ...Array(7).fill("sent_back")]);
    expect((await scenario.readData("employeeDayTotals/ana_2027-01-11"))?.entries).toHaveLength(3);
  });

  test("accepts a sheet once when its trigger is delivered twice", async () => {
    await scenario.uploadSheet();

    await Promise.all([scenario.acceptSheet(), scenario.acceptSheet()]);

    expect(await scenario.readSheet()).toMatchObject({ version: 2, revisionCount: 1, flags: [] });
  });

  test("lets one of two approvers decide and tells the other", async () => {
    await scenario.submitSheet();

    const responses = await Promise.all([
      scenario.reviewSheet({ decision: "approved" }, "approver"),
      scenario.reviewSheet({ decision: "rejected", comment: "Duplicate" }, "second-approver"),
    ]);

    const { status, reviewerName, version } = await scenario.readSheet();
    expect(version).toBe(3);
    expect(responses.flatMap((response) => response.refusal ?? [])).toEqual([
      { code: "alreadyReviewed", params: { name: reviewerName, status } },
    ]);
  });
});

describe("the largest sheet", () => {
  const employeeIds = Array.from({ length: LIMITS.crewCount }, () => randomUUID());
  const columns = listIds("code", LIMITS.columnCount).map((costCodeId) => ({
    ...ERECT_COLUMN,
    id: randomUUID(),
    costCodeId,
  }));

  /** Every count is at its limit, and everyone is off the roster and has a long day and wrong overtime. */
  const buildLargestSheet = (overtime: number): TimesheetUpload => {
    const sheet = buildSheetUpload({
      hours: Object.fromEntries(employeeIds.map((id) => [id, { overtime }])),
    });
    const laborLines = sheet.laborLines.flatMap((line) =>
      columns
        .slice(0, LIMITS.laborLineCount / LIMITS.crewCount)
        .map(({ id, costCodeId }) => ({ ...line, id: `${line.employeeId}_${id}`, columnId: id, costCodeId })),
    );
    const extras = columns.map(({ id, costCodeId, poNumber, workOrder }) => ({
      ...{ id, columnId: id, costCodeId, poNumber, workOrder, quantity: overtime, unit: "ea" },
      kind: "material" as const,
      description: "x".repeat(LIMITS.descriptionLength),
    }));
    const signatures = buildSheetUpload({ crew: sheet.crew, laborLines }).signatures.map((signature) => ({
      ...signature,
      imageRef: "M0 0".padEnd(LIMITS.signaturePathLength, "L1 1"),
    }));
    const touchedTags = listIds("tag", LIMITS.touchedTagCount).map((tagId) => ({ tagId, number: tagId }));
    const largestSheet = { ...sheet, columns, laborLines, extras, signatures, touchedTags };

    // Statements and problem reports fill the content up to its byte limit.
    const getFreeByteCount = () =>
      MAX_CONTENT_BYTE_COUNT - Buffer.byteLength(JSON.stringify(timesheetContentSchema.parse(largestSheet)));
    const note = "x".repeat(LIMITS.descriptionLength);
    largestSheet.reportedProblems = employeeIds.map((id) => ({
      signerId: id,
      signerName: id,
      part: "injury",
      note,
    }));
    const paddingLength = Math.floor(getFreeByteCount() / signatures.length);
    for (const signature of signatures) signature.statement += "x".repeat(paddingLength);
    return largestSheet;
  };

  beforeEach(() =>
    scenario.setDocuments(
      Object.fromEntries([
        ...employeeIds.map((id) => [`employees/${id}`, buildEmployeeData(scenario.companyId, id, id)]),
        ...columns.map(({ costCodeId }) => [
          `costCodes/${costCodeId}`,
          { jobId: "job", code: "100", name: "Erect", unit: "sq ft", active: true },
        ]),
      ]),
    ),
  );

  test("fits Firestore's document limit with flags, a change summary and the longest comments", async () => {
    const comment = "x".repeat(LIMITS.commentLength);
    await scenario.submitSheet(buildLargestSheet(2));
    await scenario.reviewSheet({ decision: "sent_back", comment });
    await scenario.submitSheet(buildLargestSheet(1.75));

    await scenario.reviewSheet({ mutationId: "review-2", version: 5, comment });

    const sheet = await scenario.readSheet();
    expect(sheet.status).toBe("approved");
    expect(sheet.changeSummary).toHaveLength(210);
    expect(sheet.flags.map(({ kind, subjects }) => [kind, subjects.length])).toEqual([
      ["injury", 100],
      ["longDay", 100],
      ["overtimeMismatch", 100],
      ["offRoster", 100],
      ["resubmitted", 0],
    ]);
    expect(Buffer.byteLength(JSON.stringify(sheet))).toBeLessThan(1024 * 1024);
  });

  test.each([
    ["crew", "tooManyPeople"],
    ["columns", "tooManyColumns"],
    ["laborLines", "tooManyLaborLines"],
    ["extras", "tooManyExtras"],
    ["touchedTags", "tooManyTouchedTags"],
    ["reportedProblems", "sheetTooLarge"],
  ] as const)("is sent back with one more item in %s", async (field, code) => {
    const sheet = buildLargestSheet(2);

    const { statusHistory } = await scenario.submitSheet({
      ...sheet,
      [field]: [...sheet[field], sheet[field][0]],
    });

    expect(statusHistory.at(-1)).toMatchObject({ status: "sent_back", reasons: [{ code }] });
  });
});
