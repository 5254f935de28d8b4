import { storeServerTags } from "@/src/sync/scaffolds/localTags";
import { buildUser, TEST_TIME } from "@/tests/support/builders";
import { FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { buildTag, TAG_FIELDS } from "@/tests/support/scaffoldBuilders";
import {
  createScaffoldScenario,
  inspectTag,
  readPins,
  readPinState,
  readTagDetail,
} from "@/tests/support/scaffoldScenario";

import { listRecentInspections } from "./inspections";
import { addTag, editTag, markTagFailed } from "./tagCommands";
import { listTagHistory } from "./tags";
import { listUnsentItems } from "./unsentItems";

const TARGET = { tagId: "tag-1", source: "map" } as const;
const NEW_TAG = { siteId: "site-1", source: "map", fields: { ...TAG_FIELDS, number: "sc-7" } } as const;
const NEW_LOCATION = { lat: 29.706, lng: -95.004 };
const HISTORY_QUERY = { tagId: "tag-1", limit: 10 };

test("a tag created and moved offline survives a pull before its upload", async () => {
  const { account } = await createScaffoldScenario([]).signIn(SUPERVISOR);
  const tagId = await addTag(account, NEW_TAG);
  await editTag(account, { tagId, source: "map", fields: { location: NEW_LOCATION } });

  await account.sync.pull();

  expect(await readPins(account)).toEqual([{ id: tagId, number: "SC-7", state: "due", ...NEW_LOCATION }]);
});

test("a creation and two edits upload in order without a conflict", async () => {
  const { server, signIn, syncAccounts } = createScaffoldScenario([]);
  const { account } = await signIn(FOREMAN);
  const tagId = await addTag(account, NEW_TAG);
  await editTag(account, { tagId, source: "timesheet", fields: { size: "40 ft" } });
  await editTag(account, { tagId, source: "timesheet", fields: { size: "50 ft" } });

  await syncAccounts(account);

  expect(server.getData("tags", tagId)).toMatchObject({ size: "50 ft", version: 3 });
  expect(await readTagDetail(account, tagId)).toMatchObject({
    hasUnsentChanges: false,
    tag: { size: "50 ft" },
  });
});

test("history shows an unsent move at once", async () => {
  const { account } = await createScaffoldScenario().signIn(SUPERVISOR);

  await editTag(account, { ...TARGET, fields: { location: NEW_LOCATION } });

  expect(await listTagHistory(account, HISTORY_QUERY)).toMatchObject([
    { oldValue: "29.705000, -95.005000", newValue: "29.706000, -95.004000", source: "map", isUnsent: true },
  ]);
});

test("history shows a change once while its lost reply is retried", async () => {
  const { device, account } = await createScaffoldScenario().signIn(FOREMAN);
  await markTagFailed(account, { ...TARGET, note: "Loose tie" });
  device.faults.nextWrites.push("dropReply");
  await account.sync.sendNow();

  await account.sync.pull();

  expect(await listUnsentItems(account)).toHaveLength(1);
  expect(await listTagHistory(account, HISTORY_QUERY)).toMatchObject([
    { newValue: "failed", isUnsent: false },
  ]);
});

test("an unsent edit does not hide a pulled failure", async () => {
  const { signIn, syncAccounts } = createScaffoldScenario([buildTag({ passAt: TEST_TIME })]);
  const [{ account }, other] = [await signIn(FOREMAN), await signIn(SUPERVISOR)];
  await editTag(account, { ...TARGET, fields: { description: "North face" } });
  await markTagFailed(other.account, { ...TARGET, note: "Loose tie" });
  await syncAccounts(other.account);

  await account.sync.pull();

  expect(await readTagDetail(account)).toMatchObject({ state: "failed", tag: { description: "North face" } });
  expect(await readPinState(account)).toBe("failed");
});

test("a creation whose reply was lost does not hide a pulled failure", async () => {
  const { signIn, syncAccounts } = createScaffoldScenario([]);
  const { device, account } = await signIn(FOREMAN);
  const tagId = await addTag(account, NEW_TAG);
  device.faults.nextWrites.push("dropReply");
  await account.sync.sendNow();
  const other = await signIn(SUPERVISOR);
  await markTagFailed(other.account, { tagId, source: "map", note: "Loose tie" });
  await syncAccounts(other.account);

  await account.sync.pull();

  expect(await readPinState(account, tagId)).toBe("failed");
});

test("an older copy of a tag does not replace an acknowledged failure", async () => {
  const { account } = await createScaffoldScenario().signIn(FOREMAN);
  await markTagFailed(account, { ...TARGET, note: "Loose tie" });
  await account.sync.sendNow();

  await account.database.write((db) => storeServerTags(db, [buildTag({ passAt: TEST_TIME })]));

  expect(await readPinState(account)).toBe("failed");
});

test("an edit that changes nothing queues nothing", async () => {
  const { account } = await createScaffoldScenario().signIn(FOREMAN);

  expect(await editTag(account, { ...TARGET, fields: { size: TAG_FIELDS.size, location: TAG_FIELDS } })).toBe(
    false,
  );
  expect(await listUnsentItems(account)).toEqual([]);
});

test("refuses a foreman's move", async () => {
  const { account } = await createScaffoldScenario().signIn(FOREMAN);

  await expect(editTag(account, { ...TARGET, fields: { location: NEW_LOCATION } })).rejects.toMatchObject({
    reason: { code: "tagMoveNeedsSupervisor" },
  });
});

test("refuses the number of a released tag", async () => {
  const { account } = await createScaffoldScenario([buildTag({ number: "SC-7", isReleased: true })]).signIn(
    FOREMAN,
  );

  await expect(addTag(account, NEW_TAG)).rejects.toMatchObject({ reason: { code: "tagNumberTaken" } });
});

test("losing a site removes its downloaded data and keeps unsent work", async () => {
  const { server, signIn, syncAccounts } = createScaffoldScenario();
  const { account } = await signIn(FOREMAN);
  await inspectTag(account, "fail");
  await syncAccounts(account);
  const unsentId = await inspectTag(account, "pass");
  const tagId = await addTag(account, NEW_TAG);
  server.putDocument("users", buildUser({ siteIds: [], jobIds: [] }));

  await account.sync.pull();

  expect(await readPins(account)).toMatchObject([{ id: tagId }]);
  expect(await listTagHistory(account, HISTORY_QUERY)).toEqual([]);
  expect(await listRecentInspections(account, { siteId: "site-1", limit: 10 })).toMatchObject([
    { id: unsentId },
  ]);
  expect(await listUnsentItems(account)).toMatchObject([{ entity: "inspection" }, { entity: "tag" }]);
});
