import { listEmployees } from "@/src/services/reference";
import { listUnsentItems } from "@/src/services/unsentItems";
import { FOREMAN } from "@/tests/support/fixtures";
import { readLocalSheet, setUpDevice, submitSheet } from "@/tests/support/syncSetup";
import { createTestServer } from "@/tests/support/testServer";

import { startScheduler } from "./scheduler";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const setUpScheduler = async (server = createTestServer()) => {
  const setup = await setUpDevice(FOREMAN, server);
  startScheduler(setup.account);
  await jest.advanceTimersByTimeAsync(100);
  return setup;
};

describe("a temporary refusal of the profile", () => {
  const setUpRefusedPull = async () => {
    const setup = await setUpScheduler();
    setup.device.faults.nextReads.push("deny");
    await setup.account.sync.pull();
    return setup;
  };

  test("keeps the downloaded data", async () => {
    const { account } = await setUpRefusedPull();

    expect(await listEmployees(account)).not.toEqual([]);
  });

  test("ends within 30 seconds", async () => {
    const { account } = await setUpRefusedPull();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(account.sync.store.getState()).toMatchObject({ authProblem: null, pullError: null });
  });
});

test("sends failed entries when a manual refresh finds the connection working", async () => {
  const { device, account } = await setUpScheduler();
  device.faults.persistent = "dropRequest";
  await submitSheet(account);
  await jest.advanceTimersByTimeAsync(7_200_000);

  device.faults.persistent = null;
  await account.sync.pull();
  await jest.advanceTimersByTimeAsync(100);

  expect(await listUnsentItems(account)).toEqual([]);
});

test("clears the error of a failed follow-up pull within 30 seconds", async () => {
  const { device, account } = await setUpScheduler();
  device.faults.nextReads.push("dropRequest");

  await submitSheet(account);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(account.sync.store.getState().pullError).toBeNull();
});

test("pulls a queued sheet's status after a pull acknowledged its upload", async () => {
  const { server, device, account } = await setUpScheduler(createTestServer({ hasManualTriggers: true }));
  device.faults.nextWrites.push("dropReply");
  await submitSheet(account);
  await jest.advanceTimersByTimeAsync(100);
  await account.sync.pull();

  await server.runTriggers();
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await readLocalSheet(account)).status).toBe("pending_approval");
});

describe("a database that cannot be written", () => {
  test("limits the repeats of an upload whose outcome cannot be recorded", async () => {
    const { device, account } = await setUpScheduler();
    const [database] = device.disk.files.values();
    // The request limit ends the test if the sender repeats with no delay.
    database.create_function("is_failing", () => Number(device.faults.requests.length < 100));
    database.exec(`
      create trigger fail_delete before delete on outbox when is_failing()
        begin select raise(abort, 'disk is full'); end;
      create trigger fail_update before update of attempts on outbox when is_failing()
        begin select raise(abort, 'disk is full'); end;`);
    device.faults.requests.length = 0;

    await submitSheet(account);
    await jest.advanceTimersByTimeAsync(100);

    expect(device.faults.requests.length).toBeLessThan(3);
  });

  test("sends a waiting entry once there is space again", async () => {
    const { server, device, account } = await setUpScheduler();
    await submitSheet(account);
    device.disk.setIsFull(true);
    await jest.advanceTimersByTimeAsync(100);

    device.disk.setIsFull(false);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(server.listData("timesheets")).toHaveLength(1);
  });
});
