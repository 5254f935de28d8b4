import { applyInspection } from "@/functions/src/inspections/applyInspection";
import { DAY_MS, HOUR_MS } from "@/src/domain/dates";
import type { Account } from "@/src/sync/account";
import { hasUnreflectedUpload, inspectionSource } from "@/src/sync/scaffolds/inspectionSource";
import { tagEventSource, tagSource } from "@/src/sync/scaffolds/tagSources";
import { COMPANY_ID, TEST_TIME } from "@/tests/support/builders";
import { FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { buildTag, buildTagFailure } from "@/tests/support/scaffoldBuilders";
import {
  createScaffoldScenario,
  finishInspection,
  inspectTag,
  readPinState,
} from "@/tests/support/scaffoldScenario";

import { startInspection } from "./inspectionDrafts";
import { fetchTagInspections, getInspectionOutcome, listTagInspections } from "./inspections";
import { editTag, markTagFailed } from "./tagCommands";
import { listTagHistory } from "./tags";
import { listUnsentItems } from "./unsentItems";

const PASSED_TAG = buildTag({ passAt: TEST_TIME });
const FAILED_TAG = buildTag({ openFailures: [buildTagFailure()] });
const TAG_QUERY = { tagId: "tag-1", limit: 10 };

const readOutcome = (account: Account, inspectionId: string) =>
  getInspectionOutcome(account, { inspectionId, now: account.dependencies.clock.getTime() });

describe.each([
  ["failure", PASSED_TAG, "fail", "failed"],
  ["pass", FAILED_TAG, "pass", "active"],
] as const)("a local %s", (_, tag, answer, expectedState) => {
  test.each([
    ["inspection", [inspectionSource, tagSource, tagEventSource]],
    ["tag", [tagEventSource, tagSource, inspectionSource]],
  ])("sets the pin at every step when the %s is pulled first", async (_name, sources) => {
    const { server, signIn } = createScaffoldScenario([tag]);
    const { account } = await signIn(FOREMAN);
    const steps = [
      () => inspectTag(account, answer),
      account.sync.pull,
      account.sync.sendNow,
      account.sync.pull,
      server.runTriggers,
      ...sources.map((source) => () => account.sync.pullSources([source])),
    ];
    const states = [];

    for (const runStep of steps) {
      await runStep();
      states.push(await readPinState(account));
    }

    expect(states).toEqual(Array(8).fill(expectedState));
    expect(await account.database.read(hasUnreflectedUpload)).toBe(false);
    expect(await listTagHistory(account, TAG_QUERY)).toHaveLength(1);
  });
});

test("an early pass from a fast clock that uploads after a failure leaves the tag failed, and says why", async () => {
  const { server, signIn, syncAccounts } = createScaffoldScenario();
  const [{ device, account }, other] = [await signIn(FOREMAN), await signIn(SUPERVISOR)];
  device.setClockOffset(3 * HOUR_MS);
  const passId = await inspectTag(account, "pass");
  server.clock.advanceTime(2 * HOUR_MS);
  await inspectTag(other.account, "fail");

  await syncAccounts(other.account, account);

  expect(server.listData("inspections")).toHaveLength(2);
  expect(server.getData("tags", "tag-1")?.status).toBe("failed");
  expect(await readOutcome(account, passId)).toMatchObject({
    result: "pass",
    tagState: "failed",
    remainingFailures: [{ userName: "Priya Nair", note: "Midrail missing" }],
  });
});

test("an offline failure and pass leave the tag active when handled in reverse order", async () => {
  const { server, signIn } = createScaffoldScenario();
  const { account } = await signIn(FOREMAN);
  const inspectionIds = [await inspectTag(account, "fail"), await inspectTag(account, "pass")];
  await account.sync.sendNow();

  for (const id of inspectionIds.reverse()) await applyInspection(server, COMPANY_ID, id);
  await account.sync.pull();

  expect(server.getData("tags", "tag-1")?.status).toBe("active");
  expect(await readPinState(account)).toBe("active");
});

test("a pass does not clear a failure that was reported after it started", async () => {
  const { account } = await createScaffoldScenario().signIn(FOREMAN);
  const inspectionId = await startInspection(account, "tag-1");
  await markTagFailed(account, { tagId: "tag-1", source: "inspection", note: "Loose tie" });

  await finishInspection(account, inspectionId);

  expect(await readOutcome(account, inspectionId)).toMatchObject({
    tagState: "failed",
    remainingFailures: [{ note: "Loose tie" }],
  });
});

test("a draft from the previous shift leaves the tag due", async () => {
  const { server, signIn } = createScaffoldScenario();
  const { account } = await signIn(FOREMAN);
  const inspectionId = await startInspection(account, "tag-1");
  server.clock.advanceTime(DAY_MS);

  await finishInspection(account, inspectionId);

  expect(await readOutcome(account, inspectionId)).toMatchObject({ tagState: "due", dueReason: "schedule" });
});

test("a pass after an offline size change counts on every device", async () => {
  const { signIn, syncAccounts } = createScaffoldScenario();
  const [{ account }, other] = [await signIn(FOREMAN), await signIn(SUPERVISOR)];
  await editTag(account, { tagId: "tag-1", source: "map", fields: { size: "40 ft" } });
  await inspectTag(account, "pass");

  await syncAccounts(account, other.account);

  expect([await readPinState(account), await readPinState(other.account)]).toEqual(["active", "active"]);
});

test("a pass dated in the future expires by the server's time", async () => {
  const { server, signIn, syncAccounts } = createScaffoldScenario();
  const { device, account } = await signIn(FOREMAN);
  device.setClockOffset(30 * DAY_MS);
  await inspectTag(account, "pass");
  await syncAccounts(account);

  device.setClockOffset(0);
  server.clock.advanceTime(DAY_MS);

  expect(await readPinState(account)).toBe("due");
});

test.each([
  ["pass stops clearing the failure", FAILED_TAG, "pass"],
  ["failure keeps the pin failed", PASSED_TAG, "fail"],
] as const)("a refused %s", async (_, tag, answer) => {
  const { device, account } = await createScaffoldScenario([tag]).signIn(FOREMAN);
  await inspectTag(account, answer);
  device.faults.nextWrites.push("deny");

  await account.sync.sendNow();

  expect(await readPinState(account)).toBe("failed");
  expect(await listUnsentItems(account)).toMatchObject([
    { state: "failed", lastError: { code: "inspectionRefused" } },
  ]);
});

test("a replay after a lost reply is acknowledged and applied once", async () => {
  const { server, signIn, syncAccounts } = createScaffoldScenario();
  const { device, account } = await signIn(FOREMAN);
  await inspectTag(account, "fail");
  device.faults.nextWrites.push("dropReply");
  await syncAccounts(account);

  await syncAccounts(account);

  expect(await listUnsentItems(account)).toEqual([]);
  expect(server.getData("tags", "tag-1")?.revision).toBe(2);
});

test("another user's inspections arrive only on demand", async () => {
  const { signIn, syncAccounts } = createScaffoldScenario();
  const [other, { account }] = [await signIn(SUPERVISOR), await signIn(FOREMAN)];
  await inspectTag(other.account, "fail");
  await syncAccounts(other.account, account);
  expect(await listTagInspections(account, TAG_QUERY)).toEqual([]);

  await fetchTagInspections(account, "tag-1");

  expect(await listTagInspections(account, TAG_QUERY)).toMatchObject([
    { inspectorName: "Priya Nair", result: "fail", failedItemCount: 1, isUnsent: false },
  ]);
});
