import { FOREMAN, SECOND_FOREMAN, TEST_PASSWORD } from "@/tests/support/fixtures";
import { readLocalSheet, submitSheet } from "@/tests/support/syncSetup";
import { createTestDevice } from "@/tests/support/testDevice";
import { createTestServer } from "@/tests/support/testServer";

import { uploadPushToken } from "./pushTokens";
import { createRuntime } from "./runtime";
import { listUnsentItems } from "./unsentItems";

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const launchApp = (device) => {
  const runtime = createRuntime(device.dependencies);
  const getAccount = () => runtime.sessionStore.getState().account;
  const signIn = async (user) => {
    await runtime.session.signIn(user.email, TEST_PASSWORD);
    await getAccount().sync.pull();
  };
  return { ...runtime, getAccount, signIn };
};

const setUpSignedIn = async () => {
  const server = createTestServer();
  const device = createTestDevice(server);
  const app = launchApp(device);
  await app.signIn(FOREMAN);
  return { server, device, app };
};

const setUpOfflineSubmission = async () => {
  const setup = await setUpSignedIn();
  setup.device.network.setIsOnline(false);
  await submitSheet(setup.app.getAccount());
  return setup;
};

const killApp = (device, app) => {
  app.session.stop();
  device.disk.killProcess();
};

describe("sign-in", () => {
  test("stores nothing after a wrong password", async () => {
    const device = createTestDevice(createTestServer());

    const result = launchApp(device).session.signIn(FOREMAN.email, "wrong");

    await expect(result).rejects.toMatchObject({ kind: "invalidCredentials" });
    expect([device.secureStore.items.size, device.disk.files.size]).toEqual([0, 0]);
  });

  test("stores nothing for an account that no company issued", async () => {
    const device = createTestDevice(createTestServer());
    const { signIn } = device.dependencies.auth;
    device.dependencies.auth.signIn = async (...credentials) => ({
      ...(await signIn(...credentials)),
      companyId: null,
    });

    const result = launchApp(device).session.signIn(FOREMAN.email, TEST_PASSWORD);

    await expect(result).rejects.toMatchObject({ reason: { code: "noCompany" } });
    expect([device.secureStore.items.size, device.disk.files.size]).toEqual([0, 0]);
  });

  test("restores a stored session while Auth and the server stall", async () => {
    const { device, app } = await setUpSignedIn();
    killApp(device, app);
    device.dependencies.auth.getIdentity = () => new Promise(() => undefined);

    const relaunched = launchApp(device);
    await relaunched.session.restore();

    expect(relaunched.getAccount().sync.store.getState().hasReferenceData).toBe(true);
  });

  test("sends the queued sheet after a new sign-in ends an expired session", async () => {
    const { server, device, app } = await setUpOfflineSubmission();
    server.expireSession(FOREMAN.id);
    device.network.setIsOnline(true);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    await app.signIn(FOREMAN);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(server.listData("timesheets")).toHaveLength(1);
  });
});

describe("sign-out", () => {
  const switchAccount = async ({ device, app }, user) => {
    await app.session.signOut();
    device.network.setIsOnline(true);
    await app.signIn(user);
    await jest.advanceTimersByTimeAsync(60_000);
  };

  test("another account neither sees nor sends the first account's sheet", async () => {
    const setup = await setUpOfflineSubmission();

    await switchAccount(setup, SECOND_FOREMAN);

    expect(await listUnsentItems(setup.app.getAccount())).toEqual([]);
    expect(setup.server.listData("timesheets")).toEqual([]);
  });

  test("sends the sheet when its account returns", async () => {
    const setup = await setUpOfflineSubmission();
    await switchAccount(setup, SECOND_FOREMAN);

    await switchAccount(setup, FOREMAN);

    expect(setup.server.listData("timesheets")).toMatchObject([{ foremanId: "foreman-1" }]);
  });

  test("removes the device's push token", async () => {
    const { server, app } = await setUpSignedIn();
    await uploadPushToken(app.getAccount(), "en");

    await app.session.signOut();

    expect(server.listData("pushTokens")).toEqual([]);
  });
});

describe("automatic sync", () => {
  test("a sheet submitted after 9 offline hours and a relaunch becomes pending on reconnecting", async () => {
    const { device, app } = await setUpSignedIn();
    killApp(device, app);
    device.network.setIsOnline(false);
    await jest.advanceTimersByTimeAsync(9 * HOUR_MS);
    const relaunched = launchApp(device);
    await relaunched.session.restore();
    await submitSheet(relaunched.getAccount());

    device.network.setIsOnline(true);
    await jest.advanceTimersByTimeAsync(5_000);

    expect((await readLocalSheet(relaunched.getAccount())).status).toBe("pending_approval");
  });

  test.each([
    ["with", (device) => device.network.setIsOnline(true), 60_000],
    ["without", () => undefined, 90_000],
  ])(
    "sends after 8 hours of a stalled connection, %s a network event",
    async (_mode, reportRecovery, delayMs) => {
      const { server, device, app } = await setUpSignedIn();
      device.faults.persistent = "stall";
      await submitSheet(app.getAccount());
      await jest.advanceTimersByTimeAsync(8 * HOUR_MS);

      device.faults.persistent = null;
      reportRecovery(device);
      await jest.advanceTimersByTimeAsync(delayMs);

      expect(server.listData("timesheets")).toHaveLength(1);
    },
  );

  test("repeats at once a request that was stalled when the connection returned", async () => {
    const { server, device, app } = await setUpSignedIn();
    device.faults.nextWrites.push("dropRequest", "dropRequest", "dropRequest", "stall");
    await submitSheet(app.getAccount());
    await jest.advanceTimersByTimeAsync(160_000);

    device.network.setIsOnline(true);
    await jest.advanceTimersByTimeAsync(21_000);

    expect(server.listData("timesheets")).toHaveLength(1);
  });

  test("foregrounding corrects a stale offline event", async () => {
    const { server, device } = await setUpOfflineSubmission();
    device.network.setIsOnline(true, { isEventStale: true });

    device.lifecycle.setIsForeground(true);
    await jest.advanceTimersByTimeAsync(100);

    expect(server.listData("timesheets")).toHaveLength(1);
  });

  test("the background task sends with no interface", async () => {
    const { server, device, app } = await setUpOfflineSubmission();
    killApp(device, app);
    device.network.setIsOnline(true);

    await launchApp(device).runBackgroundSync();

    expect(server.listData("timesheets")).toHaveLength(1);
  });

  test("the background task and the foreground sender upload an entry once", async () => {
    const { device, app } = await setUpOfflineSubmission();

    device.network.setIsOnline(true);
    await app.runBackgroundSync();

    expect(device.faults.requests.filter(({ method }) => method === "writeVersionedDocument")).toHaveLength(
      1,
    );
  });
});
