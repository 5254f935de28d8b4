import { timesheetCopies } from "@/src/database/schema/timesheets";
import { readTimesheet } from "@/src/database/timesheets";
import type { Timesheet, TimesheetContent } from "@/src/domain/timesheet";
import { createWizardState } from "@/src/domain/wizardState";
import type { Account } from "@/src/sync/account";
import { buildContent, buildTimesheet, TEST_TIME } from "@/tests/support/builders";
import { FOREMAN } from "@/tests/support/fixtures";
import { setUpDevice } from "@/tests/support/syncSetup";
import { createTestServer } from "@/tests/support/testServer";

import { getSplitContext } from "./knownHours";
import { openNewTimesheet, openTimesheet, saveTimesheet, submitTimesheet } from "./timesheetEditor";
import { listUnsentItems } from "./unsentItems";

const STATE = createWizardState("hours");

const signIn = (...timesheets: Timesheet[]) => {
  const server = createTestServer({ hasManualTriggers: true });
  timesheets.forEach((timesheet) => server.putDocument("timesheets", timesheet));
  return setUpDevice(FOREMAN, server);
};

const openSheet = async (account: Account, timesheetId = "timesheet-1") => {
  const result = await openTimesheet(account, timesheetId);
  if (!result.isEditable) throw new Error(`Expected timesheet "${timesheetId}" to be editable`);
  return result.sheet;
};

const buildEdit = (content: TimesheetContent, baseContent: TimesheetContent | null = null) => ({
  timesheetId: "timesheet-1",
  baseContent,
  content,
  state: STATE,
});

const readSheet = (account: Account) => account.database.read((db) => readTimesheet(db, "timesheet-1"));
const listCopies = (account: Account) =>
  account.database.read(async (db) => db.select().from(timesheetCopies));

describe("openNewTimesheet", () => {
  test("preselects the job of the newest sheet", async () => {
    const { account } = await signIn(
      buildTimesheet({ id: "older", status: "approved" }),
      buildTimesheet({ id: "newer", status: "approved", jobId: "job-2", createdAt: TEST_TIME + 1 }),
    );

    expect(await openNewTimesheet(account)).toMatchObject({
      sheet: { content: { jobId: "job-2", date: "2027-01-11" } },
    });
  });

  test("preselects no job for a user with two jobs and no sheet", async () => {
    const { account } = await signIn();

    expect(await openNewTimesheet(account)).toMatchObject({ sheet: { content: { jobId: "" } } });
  });
});

describe("openTimesheet", () => {
  test("reports an approved sheet as read-only", async () => {
    const { account } = await signIn(buildTimesheet({ status: "approved" }));

    expect(await openTimesheet(account, "timesheet-1")).toMatchObject({
      isEditable: false,
      sheet: { status: "approved" },
    });
  });
});

describe("saveTimesheet", () => {
  test("restores the content and the state after a relaunch", async () => {
    const { account, device } = await signIn();
    const invalidEntries = [
      { employeeId: "employee-1", columnId: "column-1", field: "overtime" as const, text: "7.3" },
    ];
    await saveTimesheet(account, { ...buildEdit(buildContent()), state: { ...STATE, invalidEntries } });

    const sheet = await openSheet(await device.relaunch());

    expect(sheet).toMatchObject({ content: buildContent(), state: { step: "hours", invalidEntries } });
  });

  test("queues no upload when only the state changes", async () => {
    const { account } = await signIn(buildTimesheet({ status: "draft" }));
    const { content } = await openSheet(account);

    await saveTimesheet(account, buildEdit(content, content));

    expect(await listUnsentItems(account)).toEqual([]);
  });

  test("keeps a sent-back sheet's edits out of the sheet and the outbox", async () => {
    const { account } = await signIn(buildTimesheet({ status: "sent_back" }));

    await saveTimesheet(account, buildEdit(buildContent({ hours: { regular: 4 } }), buildContent()));

    expect((await openSheet(account)).content.laborLines[0]?.regular).toBe(4);
    expect((await readSheet(account))?.laborLines[0]?.regular).toBe(8);
    expect(await listUnsentItems(account)).toEqual([]);
  });

  test("does not treat the pulled echo of its own upload as a change", async () => {
    const { account } = await signIn();
    await saveTimesheet(account, buildEdit(buildContent()));
    await account.sync.sendNow();
    await account.sync.pull();

    const outcome = await saveTimesheet(account, buildEdit(buildContent({ crewCount: 3 }), buildContent()));

    expect(outcome).toBe("stored");
  });

  test("keeps the edit as a copy when a pull has replaced the draft", async () => {
    const { account, server } = await signIn(buildTimesheet({ status: "draft" }));
    const { content } = await openSheet(account);
    server.putDocument(
      "timesheets",
      buildTimesheet({ status: "draft", version: 2, mutationId: "other", crewCount: 5 }),
    );
    await account.sync.pull();

    const outcome = await saveTimesheet(account, buildEdit({ ...content, date: "2027-01-10" }, content));

    expect(outcome).toBe("superseded");
    expect((await readSheet(account))?.crew).toHaveLength(5);
    expect(await listCopies(account)).toMatchObject([{ content: { date: "2027-01-10" } }]);
  });
});

describe("submitTimesheet", () => {
  const buildLongSheet = (status: Timesheet["status"]) =>
    buildTimesheet({ id: "other", status, crewCount: 1, hours: { regular: 17 } });

  test.each(["draft", "pending_approval", "sent_back", "approved"] as const)(
    "counts a %s sheet toward the 24-hour total",
    async (status) => {
      const { account } = await signIn(buildLongSheet(status));

      await expect(submitTimesheet(account, buildEdit(buildContent()))).rejects.toMatchObject({
        reason: { code: "dayTotalExceeded", params: { name: "Luis Herrera", hours: 25 } },
      });
    },
  );

  test("does not count a rejected sheet toward the 24-hour total", async () => {
    const { account } = await signIn(buildLongSheet("rejected"));

    await submitTimesheet(account, buildEdit(buildContent()));

    expect((await readSheet(account))?.status).toBe("queued");
  });

  test("does not count a sent-back sheet's own previous hours", async () => {
    const { account } = await signIn(buildTimesheet({ status: "sent_back", hours: { regular: 20 } }));
    const { content } = await openSheet(account);

    await submitTimesheet(account, buildEdit(buildContent(), content));

    expect((await readSheet(account))?.status).toBe("queued");
  });

  test("refuses a sheet with an invalid entry", async () => {
    const { account } = await signIn();
    const invalidEntries = [
      { employeeId: "employee-1", columnId: "column-1", field: "overtime" as const, text: "x" },
    ];

    const submission = submitTimesheet(account, {
      ...buildEdit(buildContent()),
      state: { ...STATE, invalidEntries },
    });

    await expect(submission).rejects.toMatchObject({ reason: { code: "hoursEntriesInvalid" } });
  });
});

describe("getSplitContext", () => {
  test("groups the workweek's hours around the date and ignores the previous week", async () => {
    const buildDay = (date: string, regular: number) =>
      buildTimesheet({ id: date, date, status: "approved", hours: { regular } });
    const { account } = await signIn(
      buildDay("2027-01-03", 1),
      buildDay("2027-01-04", 2),
      buildDay("2027-01-06", 3),
      buildDay("2027-01-10", 4),
    );

    const context = await getSplitContext(account, {
      timesheetId: "new",
      jobId: "job-1",
      date: "2027-01-06",
      employeeIds: ["employee-1"],
    });

    expect(context).toEqual({
      rule: "california",
      knownHoursByEmployeeId: {
        "employee-1": {
          earlierDailyHours: [2, 0],
          sameDay: { regular: 3, overtime: 0, doubleTime: 0 },
          laterHours: 4,
        },
      },
    });
  });
});
