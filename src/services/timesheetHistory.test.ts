import { DAY_MS } from "@/src/domain/dates";
import { buildTimesheet, TEST_TIME } from "@/tests/support/builders";
import { FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { readLocalSheet, setUpDevice } from "@/tests/support/syncSetup";
import { createTestServer } from "@/tests/support/testServer";

import { downloadDates, fetchTimesheet, listMissingDates } from "./timesheetHistory";

const DECEMBER = { jobId: null, fromDate: "2026-12-01", toDate: "2026-12-31" };

const setUpOldSheet = () => {
  const server = createTestServer();
  server.putDocument(
    "timesheets",
    buildTimesheet({ status: "approved", date: "2026-12-02" }),
    TEST_TIME - 40 * DAY_MS,
  );
  return setUpDevice(SUPERVISOR, server);
};

test("a foreman holds 60 days", async () => {
  const { account } = await setUpDevice(FOREMAN);

  const dates = await listMissingDates(account, {
    jobId: null,
    fromDate: "2026-11-11",
    toDate: "2027-01-11",
  });

  expect(dates).toEqual(["2026-11-11"]);
});

test("a supervisor holds 14 days", async () => {
  const { account } = await setUpDevice(SUPERVISOR);

  const dates = await listMissingDates(account, {
    jobId: null,
    fromDate: "2026-12-26",
    toDate: "2027-01-11",
  });

  expect(dates).toEqual(["2026-12-26", "2026-12-27"]);
});

test("downloads the sheets of missing dates", async () => {
  const { account } = await setUpOldSheet();

  await downloadDates(account, DECEMBER);

  expect((await readLocalSheet(account)).date).toBe("2026-12-02");
  expect(await listMissingDates(account, DECEMBER)).toEqual([]);
});

test("keeps dates missing after a failed download", async () => {
  const { device, account } = await setUpOldSheet();
  device.network.setIsOnline(false);

  await expect(downloadDates(account, DECEMBER)).rejects.toMatchObject({ kind: "unreachable" });

  expect(await listMissingDates(account, DECEMBER)).toHaveLength(27);
});

test("fetches one sheet outside the history window", async () => {
  const { account } = await setUpOldSheet();

  await fetchTimesheet(account, "timesheet-1");

  expect((await readLocalSheet(account)).status).toBe("approved");
});
