import { markTagFailed } from "@/src/services/tagCommands";
import { listUnsentItems } from "@/src/services/unsentItems";
import { FOREMAN } from "@/tests/support/fixtures";
import { createScaffoldScenario, inspectTag } from "@/tests/support/scaffoldScenario";
import { sendDueEntries } from "@/tests/support/syncSetup";

const setUpFailedInspection = async () => {
  const { server, signIn } = createScaffoldScenario();
  const { device, account } = await signIn(FOREMAN);
  await inspectTag(account, "fail");
  return { server, device, account };
};

test("sends an inspection that was refused before the device learned of a rename", async () => {
  const { server, account } = await setUpFailedInspection();
  server.putDocument("users", { ...FOREMAN, name: "Sam Vega" });
  await sendDueEntries(account);

  await account.sync.pull();
  await sendDueEntries(account);

  expect(server.listData("inspections")).toMatchObject([{ inspectorName: "Sam Vega" }]);
});

test("sends an inspection again if a rename was pulled while it was being refused", async () => {
  const { server, account } = await setUpFailedInspection();
  server.putDocument("users", { ...FOREMAN, name: "Sam Vega" });
  const { getDocument } = account.dependencies.server;
  jest.spyOn(account.dependencies.server, "getDocument").mockImplementationOnce(async (path) => {
    await account.sync.pull();
    return getDocument(path);
  });

  await sendDueEntries(account);

  expect(server.listData("inspections")).toMatchObject([{ inspectorName: "Sam Vega" }]);
});

test("retries an inspection after the rules briefly refused every request", async () => {
  const { server, device, account } = await setUpFailedInspection();
  device.faults.persistent = "deny";
  await sendDueEntries(account);

  device.faults.persistent = null;
  server.clock.advanceTime(5_000);
  await sendDueEntries(account);

  expect(server.listData("inspections")).toHaveLength(1);
});

test("sends a refused failure and inspection when the user's role is restored", async () => {
  const { server, device, account } = await setUpFailedInspection();
  await markTagFailed(account, { tagId: "tag-1", source: "map", note: "Guardrail missing" });
  server.putDocument("users", { ...FOREMAN, roles: [] });
  await account.sync.pull();
  device.faults.nextWrites.push("deny");
  await sendDueEntries(account);

  server.putDocument("users", FOREMAN);
  await account.sync.pull();
  await sendDueEntries(account);

  expect(await listUnsentItems(account)).toEqual([]);
});
