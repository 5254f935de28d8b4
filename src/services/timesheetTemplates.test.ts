import type { CollectionName } from "@/src/domain/documents";
import type { Timesheet } from "@/src/domain/timesheet";
import { linkTask } from "@/src/domain/timesheetColumns";
import {
  buildContent,
  buildCostCode,
  buildEmployee,
  buildExtra,
  buildJob,
  buildTask,
  buildTimesheet,
} from "@/tests/support/builders";
import { FOREMAN } from "@/tests/support/fixtures";
import { createTestDevice } from "@/tests/support/testDevice";
import { createTestServer } from "@/tests/support/testServer";

import { openTimesheet } from "./timesheetEditor";
import { copyToNewDraft, getLastCrew, getRepeatSuggestion, repeatLastTimesheet } from "./timesheetTemplates";

const FRIDAY_SHEET = buildTimesheet({
  ...linkTask(
    buildContent({ date: "2027-01-08", hours: { regular: 0, overtime: 10 }, extras: [buildExtra()] }),
    buildTask(),
  ),
  status: "approved",
});

const signIn = (
  timesheets: Timesheet[],
  references: [CollectionName, { id: string }][] = [],
  localHour = 9,
) => {
  const server = createTestServer({
    hasManualTriggers: true,
    startTime: new Date(2027, 0, 11, localHour).getTime(),
  });
  references.forEach(([collection, data]) => server.putDocument(collection, data));
  timesheets.forEach((timesheet) => server.putDocument("timesheets", timesheet));
  return createTestDevice(server).signIn(FOREMAN);
};

const repeatFridaySheet = async (references: [CollectionName, { id: string }][] = []) => {
  const account = await signIn([FRIDAY_SHEET], references);
  const draftId = await repeatLastTimesheet(account, { timesheetId: FRIDAY_SHEET.id, date: "2027-01-11" });
  return (await openTimesheet(account, draftId)).sheet;
};

describe("getRepeatSuggestion", () => {
  test("skips drafts and rejected sheets", async () => {
    const laterSheets = (["draft", "rejected"] as const).map((status) =>
      buildTimesheet({ id: status, status, date: "2027-01-09" }),
    );
    const account = await signIn([FRIDAY_SHEET, ...laterSheets]);

    expect(await getRepeatSuggestion(account)).toMatchObject({
      date: "2027-01-08",
      crewCount: 2,
      totalHours: 20,
    });
  });

  test("returns null when the sheet's job is inactive", async () => {
    const account = await signIn([FRIDAY_SHEET], [["jobs", buildJob({ active: false })]]);

    expect(await getRepeatSuggestion(account)).toBeNull();
  });

  test.each([
    [11, ["2027-01-11", "2027-01-10"]],
    [12, ["2027-01-11"]],
  ])("at %d:00 offers the dates %j", async (localHour, expectedDates) => {
    const account = await signIn([FRIDAY_SHEET], [], localHour);

    expect((await getRepeatSuggestion(account))?.options.map((option) => option.date)).toEqual(expectedDates);
  });

  test("marks a date on which the crew already has a sheet", async () => {
    const account = await signIn([buildTimesheet({ status: "pending_approval" })]);

    expect((await getRepeatSuggestion(account))?.options.map((option) => option.hasSheetForCrew)).toEqual([
      true,
      false,
    ]);
  });
});

describe("repeatLastTimesheet", () => {
  test("copies the task and hours without signatures or extras, and opens on the hours step", async () => {
    expect(await repeatFridaySheet()).toMatchObject({
      content: {
        date: "2027-01-11",
        poNumber: "PO-4471",
        laborLines: [{ poNumber: "PO-4471" }, {}],
        signatures: [],
        extras: [],
      },
      state: { step: "hours", repeat: { sourceDate: "2027-01-08", omittedNames: [] } },
    });
  });

  test("splits the hours again for the new date", async () => {
    const split = { regular: 8, overtime: 2, doubleTime: 0 };

    expect(await repeatFridaySheet()).toMatchObject({ content: { laborLines: [split, split] } });
  });

  test("applies the job's overtime rule over the company's", async () => {
    const sheet = await repeatFridaySheet([["jobs", buildJob({ overtimeRule: "federal" })]]);

    expect(sheet).toMatchObject({ content: { laborLines: [{ regular: 10 }, { regular: 10 }] } });
  });

  test("omits and names an inactive employee", async () => {
    expect(await repeatFridaySheet([["employees", buildEmployee(1, { active: false })]])).toMatchObject({
      content: { crew: [{ name: "Amara Okoye" }], laborLines: [{ employeeId: "employee-2" }] },
      state: { repeat: { omittedNames: ["Luis Herrera"] } },
    });
  });

  test("omits and names an inactive cost code", async () => {
    expect(await repeatFridaySheet([["costCodes", buildCostCode({ active: false })]])).toMatchObject({
      content: { columns: [], laborLines: [] },
      state: { repeat: { omittedNames: ["Erect"] } },
    });
  });

  test("unlinks an inactive task and keeps its hours", async () => {
    expect(await repeatFridaySheet([["tasks", buildTask({ active: false })]])).toMatchObject({
      content: { taskId: null, laborLines: [{ poNumber: null, regular: 8 }, {}] },
      state: { repeat: { omittedNames: ["Erect access at E-204"] } },
    });
  });
});

describe("copyToNewDraft", () => {
  test("keeps the date, hours and extras, and drops the signatures", async () => {
    const account = await signIn([]);

    const draftId = await copyToNewDraft(account, { ...FRIDAY_SHEET });

    expect((await openTimesheet(account, draftId)).sheet).toMatchObject({
      content: {
        date: "2027-01-08",
        laborLines: [{ overtime: 10 }, {}],
        extras: [{ quantity: 1200 }],
        signatures: [],
      },
    });
  });
});

describe("getLastCrew", () => {
  test("prefers the same job's sheet over a later sheet of another job", async () => {
    const otherJobSheet = buildTimesheet({ id: "other", status: "approved", jobId: "job-2", crewCount: 5 });
    const account = await signIn([FRIDAY_SHEET, otherJobSheet]);

    expect((await getLastCrew(account, "new", "job-1"))?.date).toBe("2027-01-08");
  });

  test("omits and names an inactive employee", async () => {
    const account = await signIn([FRIDAY_SHEET], [["employees", buildEmployee(1, { active: false })]]);

    expect(await getLastCrew(account, "new", "job-1")).toMatchObject({
      crew: [{ name: "Amara Okoye" }],
      omittedNames: ["Luis Herrera"],
    });
  });
});
