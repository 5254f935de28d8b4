import { timesheets } from "@/src/database/schema/timesheets";
import { DAY_MS } from "@/src/domain/dates";
import { getAccessChange } from "@/src/services/profile";
import { listEmployees, listJobs } from "@/src/services/reference";
import { listUnsentItems } from "@/src/services/unsentItems";
import { buildEmployee, buildTimesheet, TEST_TIME } from "@/tests/support/builders";
import { APPROVER, FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { readLocalSheet, saveDraft, setUpDevice, submitSheet } from "@/tests/support/syncSetup";
import { createTestDevice } from "@/tests/support/testDevice";
import { createTestServer } from "@/tests/support/testServer";

const listSheetIds = async (account) =>
  (await account.database.read((db) => db.select().from(timesheets).orderBy(timesheets.id))).map(
    (row) => row.id,
  );

const putSheet = (server, id, ageInDays, fields = {}) => {
  const time = TEST_TIME - ageInDays * DAY_MS;
  const date = new Date(time).toISOString().slice(0, 10);
  server.putDocument("timesheets", buildTimesheet({ id, date, status: "approved", ...fields }), time);
};

const putEmployees = (server, count) => {
  for (let index = 1; index <= count; index += 1) {
    server.putDocument("employees", buildEmployee(index), TEST_TIME - DAY_MS);
  }
};

const countReadDocuments = async (server, account) => {
  const querySpy = jest.spyOn(server.store, "queryDocuments");
  await account.sync.pull();
  const pages = await Promise.all(querySpy.mock.results.map((result) => result.value));
  return pages.flat().length;
};

describe("first pull", () => {
  test("takes the user's own sheets for 60 days, and open sheets of any age", async () => {
    const server = createTestServer();
    putSheet(server, "recent", 60);
    putSheet(server, "old", 70);
    putSheet(server, "old-open", 200, { status: "sent_back" });

    const { account } = await setUpDevice(FOREMAN, server);

    expect(await listSheetIds(account)).toEqual(["old-open", "recent"]);
  });

  test("takes other foremen's accepted sheets for 14 days", async () => {
    const server = createTestServer();
    putSheet(server, "recent", 14);
    putSheet(server, "old", 20);
    putSheet(server, "draft", 1, { status: "draft" });

    const { account } = await setUpDevice(SUPERVISOR, server);

    expect(await listSheetIds(account)).toEqual(["recent"]);
  });

  test("pages through documents that share one timestamp", async () => {
    const server = createTestServer();
    putEmployees(server, 1100);

    const { account } = await setUpDevice(FOREMAN, server);

    expect(await listEmployees(account)).toHaveLength(1100);
  });

  test("resumes after the last committed page", async () => {
    const server = createTestServer();
    putEmployees(server, 1100);
    const device = createTestDevice(server);
    const { queryDocuments } = device.dependencies.server;
    device.dependencies.server.queryDocuments = (query) =>
      query.startAfter?.id ? Promise.reject(new Error("Interrupted")) : queryDocuments(query);
    await device.signIn(FOREMAN);
    device.dependencies.server.queryDocuments = queryDocuments;
    device.faults.requests.length = 0;

    const account = await device.relaunch();
    await account.sync.pull();

    expect(device.faults.requests.filter((request) => request.target.endsWith("employees"))).toHaveLength(2);
    expect(await listEmployees(account)).toHaveLength(1100);
  });
});

describe("cursors", () => {
  test("takes a document that commits behind a newer one", async () => {
    const { server, account } = await setUpDevice();
    server.putDocument("employees", buildEmployee(20));
    await account.sync.pull();

    server.putDocument("employees", buildEmployee(21), server.clock.getTime() - 10_000);
    await account.sync.pull();

    expect(await listEmployees(account)).toHaveLength(14);
  });

  test("keeps the overlap when the device's clock is three hours fast", async () => {
    const { server, device, account } = await setUpDevice();
    device.setClockOffset(3 * 3_600_000);
    server.putDocument("employees", buildEmployee(20));
    await account.sync.pull();

    server.putDocument("employees", buildEmployee(21), server.clock.getTime() - 10_000);
    await account.sync.pull();

    expect(await listEmployees(account)).toHaveLength(14);
  });

  test("an idle pull reads no records once the overlap has ended", async () => {
    const { server, account } = await setUpDevice();
    putSheet(server, "recent", 0);
    await account.sync.pull();
    server.clock.advanceTime(120_000);
    await account.sync.pull();

    expect(await countReadDocuments(server, account)).toBe(0);
  });

  test("a new app version pulls the held documents again", async () => {
    const { server, device } = await setUpDevice();
    device.system.appVersion = "2.0.0";

    expect(await countReadDocuments(server, await device.relaunch())).toBe(17);
  });
});

describe("faults", () => {
  test("a failed pull keeps local data and the time of the last sync", async () => {
    const { server, device, account } = await setUpDevice();
    const { lastPullAt } = account.sync.store.getState();
    server.clock.advanceTime(60_000);
    device.faults.persistent = "dropRequest";

    await account.sync.pull();

    expect(account.sync.store.getState()).toMatchObject({ lastPullAt, pullError: { code: "unreachable" } });
    expect(await listJobs(account)).toHaveLength(2);
  });

  test("reports and skips a malformed document", async () => {
    const { server, device, account } = await setUpDevice();
    putSheet(server, "malformed", 0, { laborLines: [], signatures: "none" });
    putSheet(server, "valid", 0);

    await account.sync.pull();

    expect(await listSheetIds(account)).toEqual(["valid"]);
    expect(device.logger.errors).toMatchObject([{ message: expect.stringContaining('"malformed"') }]);
  });

  test("commits 50 autosaves while a 10,000-row pull is still running", async () => {
    const { server, account } = await setUpDevice();
    for (let index = 1; index <= 10_000; index += 1) server.putDocument("employees", buildEmployee(index));

    const pull = account.sync.pull();
    await Promise.all(Array.from({ length: 50 }, (_, index) => saveDraft(account, { crewCount: index + 1 })));
    const wasPulling = account.sync.store.getState().isPulling;
    await pull;

    expect(wasPulling).toBe(true);
    expect((await readLocalSheet(account)).crew).toHaveLength(50);
    expect(await listEmployees(account)).toHaveLength(10_000);
  });
});

describe("access changes", () => {
  const setUpApprover = async () => {
    const server = createTestServer();
    putSheet(server, "job-1-sheet", 1);
    putSheet(server, "job-2-sheet", 1, { jobId: "job-2" });
    return setUpDevice(APPROVER, server);
  };

  test("losing a job removes its downloaded sheets", async () => {
    const { server, account } = await setUpApprover();
    server.putDocument("users", { ...APPROVER, jobIds: ["job-2"] });

    await account.sync.pull();

    expect(await listSheetIds(account)).toEqual(["job-2-sheet"]);
  });

  test("losing a job records its name for the user", async () => {
    const { server, account } = await setUpApprover();
    server.putDocument("users", { ...APPROVER, jobIds: ["job-2"] });

    await account.sync.pull();

    expect((await getAccessChange(account)).lostJobNames).toEqual(["Crude Unit Turnaround"]);
  });

  test("regaining a job downloads its sheets again", async () => {
    const { server, account } = await setUpApprover();
    server.putDocument("users", { ...APPROVER, jobIds: ["job-2"] });
    await account.sync.pull();

    server.putDocument("users", APPROVER);
    await account.sync.pull();

    expect(await listSheetIds(account)).toEqual(["job-1-sheet", "job-2-sheet"]);
  });

  test("losing the approver role removes other foremen's sheets", async () => {
    const { server, account } = await setUpApprover();
    server.putDocument("users", { ...APPROVER, roles: ["foreman"] });

    await account.sync.pull();

    expect(await listSheetIds(account)).toEqual([]);
  });

  test("deactivation removes downloaded data and keeps unsent work", async () => {
    const { server, account } = await setUpDevice();
    await submitSheet(account);
    server.putDocument("users", { ...FOREMAN, active: false });

    await account.sync.pull();

    expect(account.sync.store.getState().authProblem).toBe("accountDisabled");
    expect(await listEmployees(account)).toEqual([]);
    expect(await listUnsentItems(account)).toHaveLength(1);
  });
});

test("deletes closed sheets after 60 days and keeps open ones", async () => {
  const server = createTestServer();
  putSheet(server, "closed", 10);
  putSheet(server, "open", 10, { status: "sent_back" });
  const { device } = await setUpDevice(FOREMAN, server);
  server.clock.advanceTime(55 * DAY_MS);

  const account = await device.relaunch();
  await account.sync.pull();

  expect(await listSheetIds(account)).toEqual(["open"]);
});
