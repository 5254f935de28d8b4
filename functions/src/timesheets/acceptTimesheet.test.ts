import { createMemoryStore } from "@/dev/fakes/memoryStore";
import { createHandlerScenario, type HandlerScenario, SCENARIO_TIME } from "@/tests/support/handlerScenario";
import type { SheetOptions } from "@/tests/support/sheetUploads";

let scenario: HandlerScenario;

beforeEach(async () => {
  scenario = await createHandlerScenario(createMemoryStore());
});

const getRefusals = async (options?: SheetOptions) =>
  (await scenario.submitSheet(options)).statusHistory.at(-1)?.reasons;

describe("a valid sheet", () => {
  test("becomes pending with the next version and the same mutationId", async () => {
    expect(await scenario.submitSheet()).toMatchObject({
      status: "pending_approval",
      isAccepted: true,
      version: 2,
      mutationId: "upload-1",
      flags: [],
      statusHistory: [
        { status: "queued", at: 2000, actorName: "Fay Moss" },
        { status: "pending_approval", at: SCENARIO_TIME, actorName: null },
      ],
    });
  });

  test("is not written again by a redelivered trigger", async () => {
    await scenario.submitSheet();
    const document = await scenario.readDocument("timesheets/sheet");

    await scenario.acceptSheet();

    expect(await scenario.readDocument("timesheets/sheet")).toEqual(document);
  });

  test("has its submission time limited to the server's time", async () => {
    const sheet = await scenario.submitSheet({ submittedAt: SCENARIO_TIME + 5000 });

    expect(sheet.statusHistory[0]?.at).toBe(SCENARIO_TIME);
  });

  test("is left alone while it is a draft", async () => {
    expect(await scenario.submitSheet({ status: "draft" })).toMatchObject({ status: "draft", version: 1 });
  });
});

describe("copied values", () => {
  test("replaces a purchase order that the task does not have", async () => {
    const sheet = await scenario.submitSheet({ column: { poNumber: "PO-9999" } });

    expect([sheet, ...sheet.columns, ...sheet.laborLines].map((item) => item.poNumber)).toEqual([
      "PO-4471",
      "PO-4471",
      "PO-4471",
    ]);
  });

  test("flags a task whose purchase order changed after the sheet was filled in", async () => {
    await scenario.updateDocument("tasks/boiler", { poNumber: "PO-5000", workOrder: null });

    const sheet = await scenario.submitSheet({ column: { workOrder: "WO-7" } });

    expect(sheet.flags).toMatchObject([
      { kind: "orderChanged", subjects: [{ id: "boiler", before: "PO-4471 · WO-7", after: "PO-5000" }] },
    ]);
  });

  test("clears a purchase order from a column with no task", async () => {
    const sheet = await scenario.submitSheet({ column: { fromTaskId: null } });

    expect(sheet.laborLines[0]).toMatchObject({ poNumber: null, workOrder: null });
  });

  test("accepts a sheet filed before a rename, under the current values", async () => {
    await scenario.updateDocument("employees/ana", { name: "Ana Vega", employeeNumber: "0042" });
    await scenario.updateDocument("jobs/job", { code: "J-200" });
    await scenario.updateDocument("costCodes/erect", { code: "110" });

    expect(await scenario.submitSheet()).toMatchObject({
      status: "pending_approval",
      jobCode: "J-200",
      crew: [{ name: "Ana Vega", employeeNumber: "0042" }],
      columns: [{ costCode: "110" }],
      signatures: [{ signerName: "Ana Vega" }, { signerName: "Fay Moss" }],
    });
  });
});

describe("an invalid sheet", () => {
  test("is sent back unaccepted, with a reason that names the person", async () => {
    const sheet = await scenario.submitSheet({ hours: { ana: 99 } });

    expect(sheet).toMatchObject({ status: "sent_back", isAccepted: false, version: 2, revisionCount: 0 });
    expect(sheet.statusHistory.at(-1)?.reasons).toEqual([
      { code: "laborHoursInvalid", params: { name: "Ana Ruiz" } },
    ]);
  });

  test("is sent back when its structure is malformed", async () => {
    await scenario.uploadSheet();
    await scenario.updateDocument("timesheets/sheet", { laborLines: ["eight"] });

    await scenario.acceptSheet();

    expect(await scenario.readData("timesheets/sheet")).toMatchObject({
      status: "sent_back",
      statusHistory: [{ status: "queued" }, { reasons: [{ code: "sheetUnreadable" }] }],
    });
  });

  test.each<[string, string, SheetOptions]>([
    ["referenceJobMissing", "Refinery turnaround", { jobId: "missing" }],
    ["referenceEmployeeMissing", "missing", { hours: { missing: 8 } }],
    ["referenceTaskMissing", "Boiler access", { column: { fromTaskId: "missing" } }],
    ["referenceCostCodeMissing", "100", { column: { costCodeId: "missing" } }],
  ])("is sent back with %s", async (code, name, options) => {
    expect(await getRefusals(options)).toEqual([{ code, params: { name } }]);
  });

  test.each([
    ["tasks/boiler", "referenceTaskMissing"],
    ["costCodes/erect", "referenceCostCodeMissing"],
  ])("is sent back when %s belongs to another job", async (path, code) => {
    await scenario.updateDocument(path, { jobId: "other-job" });

    expect(await getRefusals()).toMatchObject([{ code }]);
  });

  test.each([
    ["2027-01-17", []],
    ["2027-01-18", [{ code: "dateTooLate" }]],
  ])("on 2027-01-16, the date %s has the refusals %j", async (date, expectedRefusals) => {
    expect(await getRefusals({ date })).toEqual(expectedRefusals);
  });

  test("is accepted with no resubmitted flag once it is corrected", async () => {
    await scenario.submitSheet({ hours: { ana: 99 } });

    expect(await scenario.submitSheet()).toMatchObject({ status: "pending_approval", version: 4, flags: [] });
  });

  test("keeps the latest 60 timeline events", async () => {
    for (let index = 0; index < 30; index += 1) await scenario.submitSheet({ hours: { ana: 99 } });

    const { statusHistory } = await scenario.submitSheet();

    expect([statusHistory.length, statusHistory.at(-1)?.status]).toEqual([60, "pending_approval"]);
  });
});

describe("the daily total", () => {
  beforeEach(() => scenario.submitSheet({ id: "first", hours: { ana: 16 } }));

  test("accepts exactly 24 hours across sheets", async () => {
    expect(await getRefusals({ hours: { ana: 8 } })).toEqual([]);
  });

  test("sends back 24.25 hours and counts nobody's hours from that sheet", async () => {
    expect(await getRefusals({ hours: { ana: 8.25, ben: 8 } })).toEqual([
      { code: "dayTotalExceeded", params: { name: "Ana Ruiz", hours: 24.25, limit: 24 } },
    ]);
    expect(await scenario.readData("employeeDayTotals/ben_2027-01-11")).toBeNull();
  });

  test.each([
    ["approved", "sent_back"],
    ["rejected", "pending_approval"],
    ["sent_back", "pending_approval"],
  ] as const)("after 16 hours are %s, 10 more become %s", async (decision, expectedStatus) => {
    await scenario.reviewSheet({ timesheetId: "first", decision, comment: "Checked" });

    expect((await scenario.submitSheet({ hours: { ana: 10 } })).status).toBe(expectedStatus);
  });
});

describe("a resubmission", () => {
  beforeEach(async () => {
    await scenario.submitSheet();
    await scenario.reviewSheet({ decision: "sent_back", comment: "Ana left at 2" });
  });

  test("is flagged", async () => {
    expect((await scenario.submitSheet()).flags).toMatchObject([{ kind: "resubmitted" }]);
  });

  test("moves the earlier review from the sheet's fields to its timeline", async () => {
    const sheet = await scenario.submitSheet();

    expect(sheet).toMatchObject({ reviewerName: null, reviewerComment: null });
    expect(sheet.statusHistory.map((event) => event.comment)).toEqual([
      null,
      null,
      "Ana left at 2",
      null,
      null,
    ]);
  });

  test("is compared with the last accepted revision and not with a refused upload", async () => {
    await scenario.submitSheet({ hours: { ana: 99 } });

    expect((await scenario.submitSheet({ hours: { ana: 6 } })).changeSummary).toMatchObject([
      { kind: "hours", name: "Ana Ruiz", before: { regular: 8 }, after: { regular: 6 } },
      { kind: "column", before: "8 h", after: "6 h" },
    ]);
  });

  test("adds a revision and leaves the first one unchanged", async () => {
    await scenario.submitSheet({ hours: { ana: 6 } });

    expect(await scenario.readData("timesheets/sheet/revisions/1")).toMatchObject({
      laborLines: [{ regular: 8 }],
    });
    expect(await scenario.readData("timesheets/sheet/revisions/2")).toMatchObject({
      laborLines: [{ regular: 6 }],
    });
  });
});
