import { randomUUID } from "node:crypto";

import { loadDemoCopy } from "@/dev/demo/loadDemoCompanies";
import { getLocalDate } from "@/src/domain/dates";
import { listCostCodes, listEmployees, listJobs } from "@/src/services/reference";
import { listUnsentItems } from "@/src/services/unsentItems";
import { buildColumn } from "@/tests/support/builders";
import { connectToEmulators, createEmulatorBackend } from "@/tests/support/emulatorBackend";
import { decideSheet, readLocalSheet, submitSheet } from "@/tests/support/syncSetup";
import { createTestDevice } from "@/tests/support/testDevice";
import { waitUntil } from "@/tests/support/waitUntil";

let logins;

beforeAll(async () => {
  ({ logins } = await loadDemoCopy(randomUUID().slice(0, 8), "recent"));
});
afterEach(() => jest.restoreAllMocks());

const signIn = async (login) => {
  const device = createTestDevice(createEmulatorBackend());
  return { device, account: await device.signIn(login, login.password) };
};

/** Queues a signed sheet for ten people and returns its id. */
const queueSheet = async (account) => {
  const [job] = await listJobs(account);
  const [costCode] = await listCostCodes(account, job.id);
  const crew = (await listEmployees(account))
    .slice(0, 10)
    .map((employee) => ({ ...employee, employeeId: employee.id }));
  const id = randomUUID();
  const columns = [buildColumn({ costCodeId: costCode.id })];
  await submitSheet(
    account,
    { jobId: job.id, date: getLocalDate(Date.now()), crew, columns, hours: { regular: 2 } },
    id,
  );
  return id;
};

const pullUntilStatus = (account, id, status) =>
  waitUntil(async () => {
    await account.sync.pull();
    return (await readLocalSheet(account, id))?.status === status;
  });

test("uploads a signed 10-person sheet in 2 round trips", async () => {
  const { account } = await signIn(logins.foreman);
  await queueSheet(account);
  const fetchSpy = jest.spyOn(globalThis, "fetch");

  await account.sync.sendNow();

  expect(fetchSpy.mock.calls.map(([url]) => String(url).match(/documents:(\w+)/)?.[1])).toEqual([
    "batchGet",
    "commit",
  ]);
  expect(await listUnsentItems(account)).toEqual([]);
});

test("a replay after a lost reply and an approval leaves the sheet approved", async () => {
  const [foreman, approver] = await Promise.all([signIn(logins.foreman), signIn(logins.approver)]);
  const id = await queueSheet(foreman.account);
  foreman.device.faults.nextWrites.push("dropReply");
  await foreman.account.sync.sendNow();
  await pullUntilStatus(approver.account, id, "pending_approval");
  await decideSheet(approver.account, "approved", id);
  await approver.account.sync.sendNow();

  await foreman.account.sync.sendNow();

  expect(await readLocalSheet(foreman.account, id)).toMatchObject({ status: "approved", revisionCount: 1 });
});

test("a failed connection is an unknown outcome and keeps the entry", async () => {
  const { account } = await signIn(logins.foreman);
  await queueSheet(account);
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("Network request failed"));

  await account.sync.sendNow();

  expect(await listUnsentItems(account)).toMatchObject([
    { outcome: "unknown", lastError: { code: "unreachable" } },
  ]);
});

describe("the Firebase auth service", () => {
  test("rejects a wrong password as invalidCredentials", async () => {
    const result = connectToEmulators().auth.signIn(logins.foreman.email, "wrong-password");

    await expect(result).rejects.toMatchObject({ kind: "invalidCredentials" });
  });

  test("reports an expired session after sign-out", async () => {
    const { auth } = connectToEmulators();
    await auth.signIn(logins.foreman.email, logins.foreman.password);

    await auth.signOut();

    await expect(auth.getIdentity()).rejects.toMatchObject({ kind: "sessionExpired" });
  });

  test("does not reveal that an address has no account", async () => {
    await expect(connectToEmulators().auth.sendPasswordReset("nobody@example.com")).resolves.toBeUndefined();
  });
});
