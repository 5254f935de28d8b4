import fc from "fast-check";

import { writeTimesheets } from "@/src/database/timesheets";
import { addCalendarDays } from "@/src/domain/dates";
import { getTotalHours, sumHours } from "@/src/domain/hoursTotals";
import { TIMESHEET_STATUSES } from "@/src/domain/timesheet";
import { downloadDates } from "@/src/services/timesheetHistory";
import type { Account } from "@/src/sync/account";
import { buildCostCode, buildEmployee, buildTimesheet, TEST_DATE } from "@/tests/support/builders";
import { APPROVER, FOREMAN } from "@/tests/support/fixtures";
import {
  APPROVAL,
  buildLine,
  ERECT,
  ERECT_WITH_PO,
  LAST_WEEK,
  listCsvLines,
  MODIFY,
  setUpReports,
  sumCsvColumn,
} from "@/tests/support/reportFixture";
import { submitSheet } from "@/tests/support/syncSetup";

import { createReportCsv } from "./csvFiles";
import { listCrewAssignments, listDayPeople, listRowSheets } from "./drillDown";
import { createPayrollCsv } from "./payrollFile";
import { getDefaultPreset, getReport, type Report, REPORT_KINDS, type ReportQuery } from "./reports";

const buildQuery = (fields: Partial<ReportQuery> = {}): ReportQuery => ({
  ...LAST_WEEK,
  kind: "dailyHours",
  grouping: "costCode",
  ...fields,
});

const readReport = async (account: Account, fields: Partial<ReportQuery> = {}) =>
  (await getReport(account, buildQuery(fields))).data;

const readCsvLines = async (account: Account, kind: ReportQuery["kind"]) =>
  listCsvLines((await createReportCsv(account, buildQuery({ kind }))).content);

describe("totals", () => {
  test("daily hours sums each pay type by date", async () => {
    const { account } = await setUpReports();

    expect(await readReport(account)).toEqual({
      kind: "dailyHours",
      totalHours: 40.5,
      sheetCount: 3,
      unapprovedCount: 1,
      uncounted: { sheetCount: 1, totalHours: 16 },
      days: [
        { date: "2027-01-04", regular: 16, overtime: 2, doubleTime: 0 },
        { date: "2027-01-05", regular: 16, overtime: 5.5, doubleTime: 1 },
      ],
    });
  });

  test("reports the pending and sent-back sheets that approved-only totals omit", async () => {
    const { account } = await setUpReports();

    const report = await readReport(account, { isApprovedOnly: true });

    expect(report?.uncounted).toEqual({ sheetCount: 2, totalHours: 29 });
  });

  test("production keeps each unit separate", async () => {
    const { account } = await setUpReports();

    expect(await readReport(account, { kind: "production" })).toMatchObject({
      groups: [
        {
          charge: { costCodeId: "code-1" },
          hours: 28,
          extraTotals: [{ quantity: 1400 }, { quantity: 4, unit: "ea" }],
        },
        { charge: { costCodeId: "code-2" }, hours: 3, extraTotals: [] },
        { charge: { costCodeId: "code-3" }, hours: 9.5, extraTotals: [] },
      ],
      extraTotals: [{ quantity: 1400 }, { quantity: 4 }],
    });
  });

  test("the summary groups labor and extras by cost code", async () => {
    const { account } = await setUpReports();

    expect(await readReport(account, { kind: "summary" })).toMatchObject({
      groups: [
        {
          hours: 28,
          extraTotals: [
            { kind: "material", quantity: 30 },
            { kind: "production", quantity: 1400 },
            { kind: "production", quantity: 4 },
          ],
        },
        { hours: 3, extraTotals: [{ kind: "equipment", quantity: 2.5, unit: "h" }] },
        { hours: 9.5, extraTotals: [] },
      ],
    });
  });

  test("the summary groups by PO and work order, with no PO last", async () => {
    const { account } = await setUpReports();

    expect(await readReport(account, { kind: "summary", grouping: "order" })).toMatchObject({
      groups: [
        {
          charge: { poNumber: "PO-4471", workOrder: "WO-88213" },
          hours: 15,
          extraTotals: [{ quantity: 1000 }, { quantity: 4 }],
        },
        {
          charge: { poNumber: null, workOrder: null },
          hours: 25.5,
          extraTotals: [{ quantity: 2.5 }, { quantity: 30 }, { quantity: 400 }],
        },
      ],
    });
  });

  test("the crew report counts each employee's days and hours", async () => {
    const { account } = await setUpReports();

    expect(await readReport(account, { kind: "crews" })).toMatchObject({
      employees: [
        { employeeName: "Amara Okoye", dayCount: 1, regular: 8, overtime: 0, doubleTime: 0 },
        { employeeName: "Luis Herrera", dayCount: 2, regular: 16, overtime: 6, doubleTime: 1 },
        { employeeName: "Tom Nowak", dayCount: 1, regular: 8, overtime: 1.5, doubleTime: 0 },
      ],
    });
  });

  test("names an employee and a cost code that became inactive", async () => {
    const { server, account } = await setUpReports();
    server.putDocument("employees", buildEmployee(2, { active: false }));
    server.putDocument("costCodes", buildCostCode({ active: false }));
    await account.sync.pull();

    expect((await readCsvLines(account, "crews"))[1]).toContain("Amara Okoye");
    expect((await readCsvLines(account, "production"))[1]).toContain("03-110,Erect");
  });
});

describe("scope", () => {
  test.each([
    ["one job", { jobId: "job-2" }, 9.5],
    ["approved sheets", { isApprovedOnly: true }, 27.5],
    ["one date", { fromDate: "2027-01-04", toDate: "2027-01-04" }, 18],
    ["an empty range", { fromDate: "2027-01-09" }, 0],
  ])("filters to %s", async (_, fields, totalHours) => {
    const { account } = await setUpReports(undefined, APPROVER);

    expect(await readReport(account, fields)).toMatchObject({ totalHours });
  });

  test("a foreman's report has only their own sheets and no draft", async () => {
    const { account } = await setUpReports(undefined, FOREMAN);

    expect(await readReport(account)).toMatchObject({ totalHours: 31, sheetCount: 2 });
  });

  test("counts a sheet that is queued on the device", async () => {
    const { account } = await setUpReports([], FOREMAN);
    await submitSheet(account, { date: "2027-01-09" });

    expect(await readReport(account)).toMatchObject({ days: [{ date: "2027-01-09", regular: 16 }] });
  });

  test("lists each date once across a daylight-saving change", async () => {
    const dates = ["2026-10-31", "2026-11-01", "2026-11-02"];
    const { account } = await setUpReports(
      dates.map((date) => buildTimesheet({ ...APPROVAL, id: date, date })),
    );
    const range = { jobId: null, fromDate: "2026-10-31", toDate: "2026-11-02" };
    await downloadDates(account, range);

    expect(await readReport(account, range)).toMatchObject({
      days: dates.map((date) => ({ date, regular: 16 })),
    });
  });

  test("returns no totals while a date is missing", async () => {
    const { account } = await setUpReports();

    expect(await getReport(account, buildQuery({ fromDate: "2026-12-27" }))).toEqual({
      missingDates: ["2026-12-27"],
      data: null,
    });
  });

  test.each([
    ["datesNotDownloaded", "2026-12-27"],
    ["rangeReversed", "2027-01-11"],
    ["rangeTooLong", "0001-01-01"],
  ])("refuses a CSV with %s", async (code, fromDate) => {
    const { account } = await setUpReports();

    await expect(createReportCsv(account, buildQuery({ fromDate }))).rejects.toMatchObject({
      reason: { code },
    });
  });

  test.each([
    [["2027-01-08"], "lastWeek"],
    [["2027-01-08", TEST_DATE], "thisWeek"],
    [[], "thisWeek"],
  ])("with sheets on %j the default preset is %s", async (dates, expected) => {
    const { account } = await setUpReports(
      dates.map((date) => buildTimesheet({ ...APPROVAL, id: date, date })),
    );

    expect(await getDefaultPreset(account, TEST_DATE)).toBe(expected);
  });
});

describe("drill-down", () => {
  test("lists the people of an expanded date", async () => {
    const { account } = await setUpReports();

    expect(await listDayPeople(account, LAST_WEEK, ["2027-01-04"])).toMatchObject([
      { employeeName: "Amara Okoye", regular: 8, overtime: 0 },
      { employeeName: "Luis Herrera", regular: 8, overtime: 2 },
    ]);
  });

  test("lists the job and foreman of an expanded employee", async () => {
    const { account } = await setUpReports();

    expect(await listCrewAssignments(account, LAST_WEEK, ["employee-3"])).toMatchObject([
      { date: "2027-01-05", jobCode: "J-2214", foremanName: "Jo Becker", timesheetId: "tank" },
    ]);
  });

  test.each([
    [{ date: "2027-01-05" }, ["tank", "tuesday"]],
    [{ date: "2027-01-05", employeeId: "employee-1" }, ["tuesday"]],
    [{ costCodeId: "code-2" }, ["monday"]],
    [{ poNumber: "PO-4471", workOrder: "WO-88213" }, ["monday"]],
    [{ poNumber: null, workOrder: null }, ["monday", "tank", "tuesday"]],
  ])("finds the sheets of the row %j", async (source, expectedIds) => {
    const { account } = await setUpReports();

    const sheets = await listRowSheets(account, { filter: LAST_WEEK, source });

    expect(sheets.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe("CSV", () => {
  test("the production file has a cost code's hours once", async () => {
    const { account } = await setUpReports();

    expect(await readCsvLines(account, "production")).toEqual([
      "job_code,cost_code,cost_code_name,quantity,unit,labor_hours,hours_per_unit",
      "J-2207,03-110,Erect,1400,CU FT,28,0.02",
      "J-2207,03-110,Erect,4,ea,,7",
      "J-2207,03-120,Modify,,,3,",
      "J-2214,03-110,Erect,,,9.5,",
    ]);
  });

  test("the summary file has a row for each cost code, PO and item", async () => {
    const { account } = await setUpReports();

    expect(await readCsvLines(account, "summary")).toEqual([
      "job_code,cost_code,cost_code_name,po_number,work_order,category,description,labor_hours,quantity,unit",
      "J-2207,03-110,Erect,PO-4471,WO-88213,labor,,15,,",
      "J-2207,03-110,Erect,PO-4471,WO-88213,production,Tower at E-204,,1000,cu ft",
      "J-2207,03-110,Erect,PO-4471,WO-88213,production,Tower at E-204,,4,ea",
      "J-2207,03-110,Erect,,,labor,,13,,",
      "J-2207,03-110,Erect,,,material,Planks,,30,ea",
      "J-2207,03-110,Erect,,,production,Tower at E-204,,400,CU FT",
      "J-2207,03-120,Modify,,,labor,,3,,",
      "J-2207,03-120,Modify,,,equipment,Forklift,,2.5,h",
      "J-2214,03-110,Erect,,,labor,,9.5,,",
    ]);
  });

  test("the file name has the report, job and dates", async () => {
    const { account } = await setUpReports();

    const { fileName } = await createReportCsv(account, buildQuery({ jobId: "job-1", isApprovedOnly: true }));

    expect(fileName).toBe("daily-hours-approved_J-2207_2027-01-04_2027-01-10.csv");
  });
});

test("every report, every CSV and the payroll file agree on approved hours", async () => {
  const { account } = await setUpReports([]);
  const columns = [ERECT, ERECT_WITH_PO, MODIFY];
  const quarterHours = fc.integer({ min: 0, max: 32 }).map((quarterCount) => quarterCount / 4);
  const lineArbitrary = fc
    .tuple(
      fc.integer({ min: 1, max: 3 }),
      fc.constantFrom(...columns),
      quarterHours,
      quarterHours,
      quarterHours,
    )
    .map((values) => buildLine(...values));
  const sheetArbitrary = fc.record({
    status: fc.oneof(fc.constant("approved" as const), fc.constantFrom(...TIMESHEET_STATUSES)),
    jobId: fc.constantFrom("job-1", "job-2"),
    date: fc.integer({ min: -1, max: 7 }).map((dayCount) => addCalendarDays(LAST_WEEK.fromDate, dayCount)),
    laborLines: fc.uniqueArray(lineArbitrary, { minLength: 1, selector: (line) => line.id }),
  });
  const sumRows = (report: Report | null) => {
    if (report?.kind === "dailyHours") return getTotalHours(sumHours(report.days));
    if (report?.kind === "crews") return getTotalHours(sumHours(report.employees));
    return report?.groups.reduce((sum, group) => sum + group.hours, 0);
  };

  // Each run replaces the same six sheets, which also checks that a rewrite leaves no stale derived row.
  const property = fc.asyncProperty(
    fc.array(sheetArbitrary, { minLength: 6, maxLength: 6 }),
    async (inputs) => {
      const sheets = inputs.map((input, index) =>
        buildTimesheet({ ...input, id: `sheet-${index}`, crewCount: 3, columns }),
      );
      await account.database.write((db) =>
        writeTimesheets(
          db,
          sheets.map((timesheet) => ({ timesheet, updatedAtMicros: 1 })),
        ),
      );
      const expectedLines = sheets
        .filter(({ status, date }) => status === "approved" && date >= "2027-01-04" && date <= "2027-01-10")
        .flatMap((sheet) => sheet.laborLines);

      const payroll = await createPayrollCsv(
        account,
        LAST_WEEK,
        sheets.map(({ id }) => id),
      );
      const totals = [sumCsvColumn(payroll.content, "hours")];
      for (const kind of REPORT_KINDS) {
        const query = buildQuery({ kind, grouping: "order", isApprovedOnly: true });
        const report = await readReport(account, query);
        const { content } = await createReportCsv(account, query);
        const columnName = kind === "dailyHours" || kind === "crews" ? "total_hours" : "labor_hours";
        totals.push(report?.totalHours ?? NaN, sumRows(report) ?? NaN, sumCsvColumn(content, columnName));
      }

      expect([...new Set(totals)]).toEqual([getTotalHours(sumHours(expectedLines))]);
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 40 });
});
