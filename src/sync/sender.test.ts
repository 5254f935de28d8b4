import { outbox } from "@/src/database/schema/outbox";
import { listUnsentItems, retryUnsentItem } from "@/src/services/unsentItems";
import { FOREMAN } from "@/tests/support/fixtures";
import { sendDueEntries, setUpDevice, submitSheet, TIMESHEET_ID } from "@/tests/support/syncSetup";

const setUpQueuedSheet = async () => {
  const setup = await setUpDevice();
  await submitSheet(setup.account);
  return setup;
};

const exhaustAttempts = async ({ server, device, account }, fault) => {
  device.faults.persistent = fault;
  for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
    await sendDueEntries(account);
    server.clock.advanceTime(600_000);
  }
  device.faults.persistent = null;
};

test("sends entries in creation order although the clock was set back between them", async () => {
  const { device, account } = await setUpDevice();
  await submitSheet(account, {}, "first");
  device.setClockOffset(-3_600_000);
  await submitSheet(account, {}, "second");
  device.faults.requests.length = 0;

  await sendDueEntries(account);

  expect(device.faults.requests.map((request) => request.payload.id)).toEqual(["first", "second"]);
});

test("backs off by 5 s, 30 s, 2 min and then 10 min", async () => {
  const { server, device, account } = await setUpQueuedSheet();
  device.faults.persistent = "dropRequest";
  const backoffsInSeconds = [];

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await sendDueEntries(account);
    const [item] = await listUnsentItems(account);
    const backoffMs = item.nextAttemptAt - device.clock.getTime();
    backoffsInSeconds.push(Math.ceil(backoffMs / 5000) * 5);
    server.clock.advanceTime(backoffMs);
  }

  expect(backoffsInSeconds).toEqual([5, 30, 120, 600, 600]);
});

test("does not send an entry during its backoff", async () => {
  const { server, device, account } = await setUpQueuedSheet();
  device.faults.nextWrites.push("dropRequest");
  await sendDueEntries(account);

  await sendDueEntries(account);

  expect(server.listData("timesheets")).toEqual([]);
});

test("ends a backoff when the clock is set back by a day", async () => {
  const { device, account } = await setUpQueuedSheet();
  device.faults.nextWrites.push("dropRequest");
  await sendDueEntries(account);
  device.setClockOffset(-86_400_000);

  await sendDueEntries(account);

  expect(await listUnsentItems(account)).toEqual([]);
});

test("marks an entry failed after 10 attempts and keeps its reason", async () => {
  const setup = await setUpQueuedSheet();

  await exhaustAttempts(setup, "dropRequest");

  expect(await listUnsentItems(setup.account)).toMatchObject([
    { state: "failed", attempts: 10, lastError: { code: "unreachable" } },
  ]);
});

test("sendNow requeues an entry that failed for lack of a connection", async () => {
  const setup = await setUpQueuedSheet();
  await exhaustAttempts(setup, "dropRequest");

  await setup.account.sync.sendNow();

  expect(await listUnsentItems(setup.account)).toEqual([]);
});

test("sendNow leaves an entry failed that the server kept refusing", async () => {
  const setup = await setUpQueuedSheet();
  await exhaustAttempts(setup, "deny");

  await setup.account.sync.sendNow();

  expect(await listUnsentItems(setup.account)).toMatchObject([
    { state: "failed", lastError: { code: "denied" } },
  ]);
});

test("two simultaneous retries send a failed entry once", async () => {
  const setup = await setUpQueuedSheet();
  await exhaustAttempts(setup, "deny");
  setup.device.faults.requests.length = 0;
  const key = { entity: "timesheet", entityId: TIMESHEET_ID };

  await Promise.all([retryUnsentItem(setup.account, key), retryUnsentItem(setup.account, key)]);

  expect(setup.device.faults.requests).toHaveLength(1);
});

test("a refused entry does not hold back a later record", async () => {
  const { device, account } = await setUpQueuedSheet();
  await submitSheet(account, {}, "valid");
  device.faults.nextWrites.push("deny");

  await sendDueEntries(account);

  expect(await listUnsentItems(account)).toMatchObject([
    { entityId: TIMESHEET_ID, lastError: { code: "denied" } },
  ]);
});

test("uses no attempt while offline", async () => {
  const { device, account } = await setUpQueuedSheet();
  device.network.setIsOnline(false);

  await account.sync.sendNow();

  expect(await listUnsentItems(account)).toMatchObject([{ state: "pending", attempts: 0 }]);
});

test("uses no attempt while the session is expired", async () => {
  const { server, account } = await setUpQueuedSheet();
  server.expireSession(FOREMAN.id);

  await account.sync.sendNow();

  expect(account.sync.store.getState().authProblem).toBe("sessionExpired");
  expect(await listUnsentItems(account)).toMatchObject([{ state: "pending", attempts: 0 }]);
});

test("sendNow ignores an offline flag that the system reports wrongly", async () => {
  const { device, account } = await setUpQueuedSheet();
  device.network.checkIsOnline = async () => false;

  await account.sync.sendNow();

  expect(await listUnsentItems(account)).toEqual([]);
});

test.each([
  ["an invalid payload", { payload: { id: 7 } }],
  ["an unknown format version", { formatVersion: 99 }],
])("keeps an entry with %s visible and sends the next one", async (_description, fields) => {
  const { account } = await setUpQueuedSheet();
  await account.database.write((db) => db.update(outbox).set(fields));
  await submitSheet(account, {}, "valid");

  await sendDueEntries(account);

  expect(await listUnsentItems(account)).toMatchObject([
    { entityId: TIMESHEET_ID, state: "failed", lastError: { code: "unreadableEntry" } },
  ]);
});
