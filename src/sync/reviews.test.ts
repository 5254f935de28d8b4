import { dismissRefusedReview, listUnsentItems } from "@/src/services/unsentItems";
import { APPROVER, SECOND_APPROVER } from "@/tests/support/fixtures";
import { setUpPendingSheets } from "@/tests/support/reviewSetup";
import { addDevice, decideSheet, readLocalSheet, setUpDevice, TIMESHEET_ID } from "@/tests/support/syncSetup";

const setUpApprover = async () => {
  const { server } = await setUpPendingSheets({ [TIMESHEET_ID]: {} });
  return setUpDevice(APPROVER, server);
};

const setUpCompetingReviews = async () => {
  const { server, account } = await setUpApprover();
  await decideSheet(account, "approved");
  const other = await addDevice(server, SECOND_APPROVER);
  await decideSheet(other.account, "rejected");
  await other.account.sync.sendNow();
  await account.sync.sendNow();
  return account;
};

test("stores the server's sheet when a decision is acknowledged", async () => {
  const { account } = await setUpApprover();
  await decideSheet(account, "approved");

  await account.sync.sendNow();

  expect(await readLocalSheet(account)).toMatchObject({ status: "approved", reviewerName: "Dana Whitlock" });
});

test("does not store a decision's reply for a job that was lost while it was in flight", async () => {
  const { server, account } = await setUpApprover();
  await decideSheet(account, "approved");
  const { callFunction } = account.dependencies.server;
  jest.spyOn(account.dependencies.server, "callFunction").mockImplementationOnce(async (name, payload) => {
    const reply = await callFunction(name, payload);
    server.putDocument("users", { ...APPROVER, jobIds: [] });
    await account.sync.pull();
    return reply;
  });

  await account.sync.sendNow();

  expect(await readLocalSheet(account)).toBeNull();
});

test("acknowledges a replayed decision without a refusal", async () => {
  const { device, account } = await setUpApprover();
  await decideSheet(account, "approved");
  device.faults.nextWrites.push("dropReply");
  await account.sync.sendNow();

  await account.sync.sendNow();

  expect(await listUnsentItems(account)).toEqual([]);
});

test("tells the approver who decided first", async () => {
  const account = await setUpCompetingReviews();

  expect(await listUnsentItems(account)).toMatchObject([
    {
      state: "failed",
      lastError: { code: "alreadyReviewed", params: { name: "Lee Marsh", status: "rejected" } },
    },
  ]);
});

test("dismisses a refused decision", async () => {
  const account = await setUpCompetingReviews();

  await dismissRefusedReview(account, TIMESHEET_ID);

  expect(await listUnsentItems(account)).toEqual([]);
});

test("does not dismiss a decision that is still being sent", async () => {
  const { account } = await setUpApprover();
  await decideSheet(account, "approved");

  await dismissRefusedReview(account, TIMESHEET_ID);

  expect(await listUnsentItems(account)).toHaveLength(1);
});
