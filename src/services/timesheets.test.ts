import { buildTimesheet } from "@/tests/support/builders";
import { SUPERVISOR } from "@/tests/support/fixtures";
import { explainReads, storeSheets } from "@/tests/support/reviewSetup";
import { saveDraft, setUpDevice, submitSheet, TIMESHEET_ID } from "@/tests/support/syncSetup";

import { deleteDraft, getTimesheet, listTimesheets, type TimesheetFilter } from "./timesheets";

const NO_FILTER: TimesheetFilter = { owner: "mine", jobId: null, dateRange: null };
const DATE_RANGE = { fromDate: "2027-01-05", toDate: "2027-01-06" };

const setUpSheets = async () => {
  const { account } = await setUpDevice(SUPERVISOR);
  const foremanId = SUPERVISOR.id;
  await storeSheets(account, [
    buildTimesheet({ id: "monday", foremanId, date: "2027-01-04", status: "approved" }),
    buildTimesheet({ id: "tuesday", foremanId, date: "2027-01-05", status: "approved", jobId: "job-2" }),
    buildTimesheet({ id: "wednesday", foremanId, date: "2027-01-06", status: "approved" }),
    buildTimesheet({ id: "returned", foremanId, date: "2027-01-01", status: "sent_back" }),
    buildTimesheet({ id: "other", date: "2027-01-08", status: "pending_approval" }),
  ]);
  return account;
};

const listIds = async (filter: Partial<TimesheetFilter>) => {
  const { sections } = await listTimesheets(await setUpSheets(), { ...NO_FILTER, ...filter }, 40);
  return sections.map(({ key, rows }) => [key, ...rows.map(({ id }) => id)]);
};

describe("listTimesheets", () => {
  test("groups the user's sheets by status with the latest date first", async () => {
    expect(await listIds({})).toEqual([
      ["sent_back", "returned"],
      ["approved", "wednesday", "tuesday", "monday"],
    ]);
  });

  test("includes other foremen's sheets on request", async () => {
    expect(await listIds({ owner: "everyone" })).toContainEqual(["pending_approval", "other"]);
  });

  test("filters by job", async () => {
    expect(await listIds({ jobId: "job-2" })).toEqual([["approved", "tuesday"]]);
  });

  test("includes both ends of a date range", async () => {
    expect(await listIds({ dateRange: DATE_RANGE })).toEqual([["approved", "wednesday", "tuesday"]]);
  });

  test("counts the whole section that the row limit cuts", async () => {
    expect(await listTimesheets(await setUpSheets(), NO_FILTER, 2)).toMatchObject({
      isFull: true,
      sections: [{ count: 1 }, { count: 3, rows: [{ id: "wednesday" }] }],
    });
  });

  test.each<TimesheetFilter>([
    NO_FILTER,
    { owner: "mine", jobId: "job-1", dateRange: DATE_RANGE },
    { owner: "everyone", jobId: null, dateRange: null },
    { owner: "everyone", jobId: "job-1", dateRange: DATE_RANGE },
  ])("neither scans nor sorts the table for %j", async (filter) => {
    const steps = await explainReads(await setUpSheets(), (account) => listTimesheets(account, filter, 1));

    expect(steps).toContainEqual(expect.stringMatching(/^SEARCH timesheets USING COVERING INDEX/));
    expect(steps.filter((step) => /SCAN timesheets|TEMP B-TREE/.test(step))).toEqual([]);
  });
});

describe("deleteDraft", () => {
  test("removes a draft", async () => {
    const { account } = await setUpDevice();
    await saveDraft(account);

    await deleteDraft(account, TIMESHEET_ID);

    expect(await getTimesheet(account, TIMESHEET_ID)).toBeNull();
  });

  test("refuses a submitted sheet", async () => {
    const { account } = await setUpDevice();
    await submitSheet(account);

    await expect(deleteDraft(account, TIMESHEET_ID)).rejects.toMatchObject({
      reason: { code: "timesheetNotDeletable" },
    });
  });
});
