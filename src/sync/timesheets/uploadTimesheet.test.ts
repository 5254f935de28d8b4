import { outbox } from "@/src/database/schema/outbox";
import { timesheetCopies, timesheetEditors } from "@/src/database/schema/timesheets";
import { listUnsentItems, reopenRefusedTimesheet } from "@/src/services/unsentItems";
import { buildContent } from "@/tests/support/builders";
import { APPROVER, FOREMAN } from "@/tests/support/fixtures";
import {
  addDevice,
  decideSheet,
  deleteDraft,
  readLocalSheet,
  saveDraft,
  setUpDevice,
  submitSheet,
  TIMESHEET_ID,
} from "@/tests/support/syncSetup";

const listRows = (account, table) => account.database.read((db) => db.select().from(table));

const reviewOnServer = async (server, decision) => {
  await server.runTriggers();
  const { account } = await addDevice(server, APPROVER);
  await decideSheet(account, decision);
  await account.sync.sendNow();
};

const setUpSentBackSheet = async () => {
  const setup = await setUpDevice();
  await submitSheet(setup.account);
  await setup.account.sync.sendNow();
  await reviewOnServer(setup.server, "sent_back");
  await setup.account.sync.pull();
  return setup;
};

describe("coalescing", () => {
  test("merges edits into one entry until its first attempt", async () => {
    const { account } = await setUpDevice();

    await saveDraft(account, { crewCount: 1 });
    await saveDraft(account, { crewCount: 2 });
    await submitSheet(account);

    expect(await listRows(account, outbox)).toMatchObject([{ payload: { status: "queued", version: 1 } }]);
  });

  test("counts a record with two entries as one unsent item", async () => {
    const { device, account } = await setUpDevice();
    await saveDraft(account);
    device.faults.nextWrites.push("dropReply");
    await account.sync.sendNow();

    await submitSheet(account);

    expect(await listRows(account, outbox)).toHaveLength(2);
    expect(await listUnsentItems(account)).toHaveLength(1);
  });

  test("replaces an entry that the server refused", async () => {
    const { device, account } = await setUpDevice();
    await saveDraft(account);
    device.faults.nextWrites.push("deny");
    await account.sync.sendNow();

    await saveDraft(account, { jobId: "job-2" });

    expect(await listRows(account, outbox)).toMatchObject([
      { attempts: 0, payload: { jobId: "job-2", version: 1 } },
    ]);
  });

  test("sends the later edit when the entry before it is refused", async () => {
    const { server, device, account } = await setUpDevice();
    await saveDraft(account);
    device.faults.nextWrites.push("dropRequest", "deny");
    await account.sync.sendNow();
    await submitSheet(account);

    await account.sync.sendNow();
    await server.runTriggers();

    expect(server.getData("timesheets", TIMESHEET_ID).status).toBe("pending_approval");
  });

  test("queues one entry for a double submit", async () => {
    const { account } = await setUpDevice();

    await Promise.all([submitSheet(account), submitSheet(account)]);

    expect(await listRows(account, outbox)).toHaveLength(1);
  });
});

describe("unknown outcomes", () => {
  test("a replay after a lost reply and an approval leaves the sheet approved, with no conflict", async () => {
    const { server, device, account } = await setUpDevice();
    await submitSheet(account);
    device.faults.nextWrites.push("dropReply");
    await account.sync.sendNow();
    await reviewOnServer(server, "approved");

    await account.sync.sendNow();

    expect(server.listData("timesheets")).toMatchObject([{ status: "approved", revisionCount: 1 }]);
    expect((await readLocalSheet(account)).status).toBe("approved");
    expect(await listRows(account, timesheetCopies)).toEqual([]);
  });

  test("a replay after a lost reply creates no second notification", async () => {
    const { server, device, account } = await setUpDevice();
    await submitSheet(account);
    device.faults.nextWrites.push("dropReply");
    await account.sync.sendNow();

    await account.sync.sendNow();
    await server.runTriggers();

    expect(server.listData("notifications")).toHaveLength(1);
  });

  test("a pull acknowledges an upload whose reply was lost", async () => {
    const { device, account } = await setUpDevice();
    await submitSheet(account);
    device.faults.nextWrites.push("dropReply");
    await account.sync.sendNow();

    await account.sync.pull();

    expect(await listUnsentItems(account)).toEqual([]);
  });

  test.each(["before", "after"])(
    "ends on the edit when version 1 lands late, %s the retry",
    async (order) => {
      const { server, device, account } = await setUpDevice();
      await saveDraft(account, { crewCount: 1 });
      device.faults.nextWrites.push("delayCommit");
      await account.sync.sendNow();
      await saveDraft(account, { crewCount: 3 });

      if (order === "before") await device.faults.commitDelayedRequests();
      await account.sync.sendNow();
      await device.faults.commitDelayedRequests();

      expect(server.getData("timesheets", TIMESHEET_ID).crew).toHaveLength(3);
    },
  );
});

test("ends on the edit when version 1 lands during its retry, which the rules then refuse", async () => {
  const { server, device, account } = await setUpDevice();
  await saveDraft(account, { crewCount: 1 });
  device.faults.nextWrites.push("dropReply", "deny");
  await account.sync.sendNow();
  await saveDraft(account, { crewCount: 3 });

  await account.sync.sendNow();

  expect(server.getData("timesheets", TIMESHEET_ID).crew).toHaveLength(3);
});

describe("deletion", () => {
  test("sends nothing for a draft that was never uploaded", async () => {
    const { account } = await setUpDevice();
    await saveDraft(account);

    await deleteDraft(account);

    expect(await listUnsentItems(account)).toEqual([]);
  });

  test("does not restore a deleted draft whose upload timed out", async () => {
    const { device, account } = await setUpDevice();
    await saveDraft(account);
    device.faults.nextWrites.push("delayCommit");
    await account.sync.sendNow();
    await deleteDraft(account);

    await device.faults.commitDelayedRequests();
    await account.sync.pull();
    await account.sync.sendNow();
    await account.sync.pull();

    expect(await readLocalSheet(account)).toBeNull();
  });

  test("removes the draft from the foreman's other device", async () => {
    const { server, account } = await setUpDevice();
    await saveDraft(account);
    await account.sync.sendNow();
    const other = await addDevice(server, FOREMAN);

    await deleteDraft(account);
    await account.sync.sendNow();
    await other.account.sync.pull();

    expect(await readLocalSheet(other.account)).toBeNull();
  });

  test("refuses to delete a submitted sheet", async () => {
    const { account } = await setUpDevice();
    await submitSheet(account);

    await expect(deleteDraft(account)).rejects.toMatchObject({ reason: { code: "timesheetNotDeletable" } });
  });
});

describe("conflicts", () => {
  test.each(["sendNow", "pull"])(
    "%s keeps an unsent edit as a copy when another device submitted",
    async (method) => {
      const { server, account } = await setUpDevice();
      await saveDraft(account);
      await account.sync.sendNow();
      const other = await addDevice(server, FOREMAN);
      await submitSheet(other.account);
      await other.account.sync.sendNow();
      await server.runTriggers();
      await saveDraft(account, { date: "2027-01-08" });

      await account.sync[method]();

      expect((await readLocalSheet(account)).status).toBe("pending_approval");
      expect(await listRows(account, timesheetCopies)).toMatchObject([{ content: { date: "2027-01-08" } }]);
    },
  );

  test("keeps a sent-back sheet's working copy as a copy when another device resubmitted", async () => {
    const { server, account } = await setUpSentBackSheet();
    const editor = { timesheetId: TIMESHEET_ID, state: null, content: buildContent({ date: "2027-01-08" }) };
    await account.database.write((db) => db.insert(timesheetEditors).values(editor));
    const other = await addDevice(server, FOREMAN);
    await submitSheet(other.account);
    await other.account.sync.sendNow();

    await account.sync.pull();

    expect(await listRows(account, timesheetCopies)).toMatchObject([{ content: { date: "2027-01-08" } }]);
  });

  test("a pull does not overwrite an unsent resubmission", async () => {
    const { account } = await setUpSentBackSheet();
    await submitSheet(account, { crewCount: 3 });

    await account.sync.pull();

    expect(await readLocalSheet(account)).toMatchObject({ status: "queued", crew: { length: 3 } });
  });
});

describe("refused submissions", () => {
  test("names the lost job as the reason", async () => {
    const { server, account } = await setUpDevice();
    await submitSheet(account);
    server.putDocument("users", { ...FOREMAN, jobIds: ["job-2"] });
    await account.sync.pull();

    await account.sync.sendNow();

    expect(await listUnsentItems(account)).toMatchObject([
      { state: "failed", lastError: { code: "noJobAccess" } },
    ]);
  });

  test("sends the sheet once the job is granted again", async () => {
    const { server, account } = await setUpDevice();
    await submitSheet(account);
    server.putDocument("users", { ...FOREMAN, jobIds: ["job-2"] });
    await account.sync.pull();
    await account.sync.sendNow();

    server.putDocument("users", FOREMAN);
    await account.sync.pull();
    await account.sync.sendNow();

    expect(server.listData("timesheets")).toHaveLength(1);
  });

  test("reopens a first submission as a draft with its content", async () => {
    const { device, account } = await setUpDevice();
    await submitSheet(account, { crewCount: 3 });
    device.faults.nextWrites.push("deny");
    await account.sync.sendNow();

    await reopenRefusedTimesheet(account, TIMESHEET_ID);

    expect(await readLocalSheet(account)).toMatchObject({ status: "draft", crew: { length: 3 } });
  });

  test("accepts a reopened resubmission", async () => {
    const { server, device, account } = await setUpSentBackSheet();
    await submitSheet(account);
    device.faults.nextWrites.push("deny");
    await account.sync.sendNow();

    await reopenRefusedTimesheet(account, TIMESHEET_ID);
    await submitSheet(account);
    await account.sync.sendNow();
    await server.runTriggers();

    expect(server.getData("timesheets", TIMESHEET_ID)).toMatchObject({
      status: "pending_approval",
      revisionCount: 2,
    });
  });

  test("does not reopen a submission whose outcome is unknown", async () => {
    const { device, account } = await setUpDevice();
    await submitSheet(account);
    device.faults.nextWrites.push("dropReply");
    await account.sync.sendNow();

    await expect(reopenRefusedTimesheet(account, TIMESHEET_ID)).rejects.toMatchObject({
      reason: { code: "timesheetNotEditable" },
    });
  });
});

test("clears an unlinked task's purchase order on the server", async () => {
  const { server, account } = await setUpDevice();
  await saveDraft(account, { taskId: "task-1", poNumber: "PO-4471" });
  await account.sync.sendNow();

  await saveDraft(account);
  await account.sync.sendNow();

  expect(server.getData("timesheets", TIMESHEET_ID)).toMatchObject({ taskId: null, poNumber: null });
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  "a kill after %i writes stores the sheet and its entry, or neither",
  async (count) => {
    const { device, account } = await setUpDevice();
    device.disk.killAfterWrites(count);
    await submitSheet(account).catch(() => undefined);

    const relaunched = await device.relaunch();

    const hasSheet = (await readLocalSheet(relaunched)) !== null;
    expect(await listUnsentItems(relaunched)).toHaveLength(hasSheet ? 1 : 0);
  },
);
