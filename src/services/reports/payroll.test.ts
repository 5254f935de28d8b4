import { DAY_MS, MINUTE_MS } from "@/src/domain/dates";
import type { Account } from "@/src/sync/account";
import { buildTimesheet, TEST_DATE, TEST_TIME } from "@/tests/support/builders";
import {
  APPROVAL,
  buildLine,
  ERECT,
  LAST_WEEK,
  listCsvLines,
  REPORT_SHEETS,
  setUpReports,
} from "@/tests/support/reportFixture";

import { createPayrollCsv, markSheetsExported } from "./payrollFile";
import { type ApprovalFilter, filterApprovedSheets, getPayrollPreview } from "./payrollPreview";

const readPreview = async (account: Account, today = TEST_DATE) =>
  (await getPayrollPreview(account, LAST_WEEK, today)).data!;

const listIds = (sheets: { id: string }[]) => sheets.map(({ id }) => id);

const selectIds = async (account: Account, filter: ApprovalFilter) =>
  listIds(filterApprovedSheets((await readPreview(account)).approvedSheets, filter));

test("writes one row for each pay type, from approved sheets only", async () => {
  const { account } = await setUpReports();

  const { content } = await createPayrollCsv(account, LAST_WEEK, listIds(REPORT_SHEETS));

  const approval = "Dana Whitlock,2027-01-11T14:00:00.000Z";
  expect(listCsvLines(content)).toEqual([
    "date,employee_number,employee_name,job_code,job_name,cost_code,po_number,work_order,pay_type,hours,timesheet_id,approved_by,approved_at",
    `2027-01-04,0001,Luis Herrera,J-2207,Crude Unit Turnaround,03-110,PO-4471,WO-88213,REG,8,monday,${approval}`,
    `2027-01-04,0001,Luis Herrera,J-2207,Crude Unit Turnaround,03-110,PO-4471,WO-88213,OT,2,monday,${approval}`,
    `2027-01-04,0002,Amara Okoye,J-2207,Crude Unit Turnaround,03-110,PO-4471,WO-88213,REG,5,monday,${approval}`,
    `2027-01-04,0002,Amara Okoye,J-2207,Crude Unit Turnaround,03-120,,,REG,3,monday,${approval}`,
    `2027-01-05,0003,Tom Nowak,J-2214,Tank 14 Recoat,03-110,,,REG,8,tank,${approval}`,
    `2027-01-05,0003,Tom Nowak,J-2214,Tank 14 Recoat,03-110,,,OT,1.5,tank,${approval}`,
  ]);
});

test("merges two columns that have the same cost code and PO", async () => {
  const taskColumn = { ...ERECT, id: "task-column", fromTaskId: "task-1" };
  const laborLines = [buildLine(1, ERECT, 3), buildLine(1, taskColumn, 4.25)];
  const sheet = buildTimesheet({ ...APPROVAL, date: "2027-01-04", columns: [ERECT, taskColumn], laborLines });
  const { account } = await setUpReports([sheet]);

  const { content } = await createPayrollCsv(account, LAST_WEEK, [sheet.id]);

  expect(listCsvLines(content).slice(1)).toEqual([expect.stringContaining(",REG,7.25,")]);
});

test("refuses a range with missing dates", async () => {
  const { account } = await setUpReports();

  await expect(
    createPayrollCsv(account, { ...LAST_WEEK, fromDate: "2026-12-01" }, ["monday"]),
  ).rejects.toMatchObject({
    reason: { code: "datesNotDownloaded" },
  });
});

test("lists pending and sent-back sheets as not approved", async () => {
  const { account } = await setUpReports();

  expect(listIds((await readPreview(account)).unapprovedSheets)).toEqual(["tuesday", "sent-back"]);
});

test("lists each foreman's dates without a payable sheet, up to today", async () => {
  const { account } = await setUpReports();

  expect((await readPreview(account, "2027-01-07")).gaps).toMatchObject([
    { foremanName: "Sam Ortega", dates: ["2027-01-07"] },
    { foremanName: "Jo Becker", dates: ["2027-01-04", "2027-01-06", "2027-01-07"] },
  ]);
});

test("lists an overtime mismatch on an approved sheet", async () => {
  const subjects = [{ id: "employee-1", name: "Luis Herrera" }];
  const { account } = await setUpReports([
    buildTimesheet({
      ...APPROVAL,
      id: "mismatch",
      date: "2027-01-08",
      flags: [{ kind: "overtimeMismatch", subjects }],
    }),
    buildTimesheet({
      ...APPROVAL,
      id: "long-day",
      date: "2027-01-07",
      flags: [{ kind: "longDay", subjects }],
    }),
  ]);

  expect((await readPreview(account)).mismatchedSheets).toMatchObject([
    { id: "mismatch", mismatches: subjects },
  ]);
});

test("the next export has an approval that preceded the last export but was pulled after it", async () => {
  const { server, account } = await setUpReports();
  server.clock.advanceTime(10 * MINUTE_MS);
  server.putDocument("timesheets", {
    ...REPORT_SHEETS[1]!,
    ...APPROVAL,
    reviewedAt: TEST_TIME - MINUTE_MS,
    version: 2,
  });
  await markSheetsExported(account, await selectIds(account, { kind: "all" }));

  await account.sync.pull();

  expect(await selectIds(account, { kind: "sinceLastExport" })).toEqual(["tuesday"]);
});

test("an export of one job leaves the other job's sheets for the next export", async () => {
  const { account } = await setUpReports();

  await markSheetsExported(account, ["tank"]);

  expect(await selectIds(account, { kind: "sinceLastExport" })).toEqual(["monday"]);
});

test("remembers the last export after a relaunch", async () => {
  const { device, account } = await setUpReports();
  const exportedAt = device.clock.getTime();
  await markSheetsExported(account, ["monday"]);

  expect((await readPreview(await device.relaunch())).lastExportAt).toBe(exportedAt);
});

test("selects the sheets approved on or after a date", async () => {
  const { account } = await setUpReports([
    buildTimesheet({ ...APPROVAL, id: "early", date: "2027-01-04", reviewedAt: TEST_TIME - 2 * DAY_MS }),
    buildTimesheet({ ...APPROVAL, id: "late", date: "2027-01-05" }),
  ]);

  expect(await selectIds(account, { kind: "sinceDate", date: TEST_DATE })).toEqual(["late"]);
});
