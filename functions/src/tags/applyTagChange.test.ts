import type { UserProfile } from "@/src/domain/company";
import type { TagChange, TagChangeRequest, TagEdit } from "@/src/domain/tag";
import { buildUser, COMPANY_ID, TEST_TIME } from "@/tests/support/builders";
import { APPROVER, FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { buildTag, buildTagChangeRequest, putTag, TAG_FIELDS } from "@/tests/support/scaffoldBuilders";
import { createTestServer, type TestServer } from "@/tests/support/testServer";

import { applyTagChange } from "./applyTagChange";

let server: TestServer;

beforeEach(() => {
  server = createTestServer({ hasManualTriggers: true });
  putTag(server, buildTag());
});

const callHandler = (user: UserProfile, payload: unknown) =>
  applyTagChange(
    { ...server, clock: { getTime: () => TEST_TIME } },
    { userId: user.id, companyId: COMPANY_ID },
    payload,
  );

const sendChange = (user: UserProfile, change: TagChange, fields: Partial<TagChangeRequest> = {}) =>
  callHandler(user, buildTagChangeRequest({ authorId: user.id, change, ...fields }));

const buildEdit = (fields: TagEdit, version = 1): TagChange => ({ kind: "edit", version, fields });
const buildCreation = (number: string): TagChange => ({ kind: "create", fields: { ...TAG_FIELDS, number } });

test("creates a tag with a normalized, reserved number and an event", async () => {
  await sendChange(FOREMAN, buildCreation(" sc-7 "), { tagId: "tag-2" });

  expect(server.getData("tags", "tag-2")).toMatchObject({
    number: "SC-7",
    version: 1,
    isEditedInField: true,
  });
  expect(server.getData("tagNumberIndex", "site-1:SC-7")).toMatchObject({ tagId: "tag-2" });
  expect(server.listData("tagEvents")).toMatchObject([{ field: "created", userName: "Sam Ortega" }]);
});

test("refuses a duplicate number and returns the tag that has it", async () => {
  const response = await sendChange(FOREMAN, buildCreation("sc-0042"), { tagId: "tag-2" });

  expect(response).toMatchObject({ refusal: { code: "tagNumberTaken" }, tag: { id: "tag-1" } });
  expect(server.getData("tags", "tag-2")).toBeUndefined();
});

test("accepts a number that only another site uses", async () => {
  putTag(server, buildTag({ id: "tag-9", siteId: "site-2", number: "SC-9" }));

  expect((await sendChange(FOREMAN, buildCreation("SC-9"), { tagId: "tag-2" })).refusal).toBeNull();
});

test("refuses a stale edit and returns the current tag", async () => {
  await sendChange(SUPERVISOR, buildEdit({ size: "40 ft" }));

  const response = await sendChange(FOREMAN, buildEdit({ size: "50 ft" }));

  expect(response).toMatchObject({
    refusal: { code: "tagVersionStale" },
    tag: { size: "40 ft", version: 2 },
  });
});

test("acknowledges a replay without a second effect", async () => {
  await sendChange(FOREMAN, buildEdit({ size: "40 ft" }));

  const response = await sendChange(FOREMAN, buildEdit({ size: "40 ft" }));

  expect(response).toMatchObject({ refusal: null, tag: { version: 2, revision: 2 } });
  expect(server.listData("tagEvents")).toHaveLength(1);
});

test("acknowledges a replay without the tag once the author has lost the site", async () => {
  await sendChange(FOREMAN, buildEdit({ size: "40 ft" }));
  server.putDocument("users", buildUser({ siteIds: [] }));

  expect(await sendChange(FOREMAN, buildEdit({ size: "40 ft" }))).toEqual({
    refusal: null,
    tag: null,
    events: [],
  });
});

test("marks a tag failed at any version", async () => {
  await sendChange(SUPERVISOR, buildEdit({ size: "40 ft" }));

  await sendChange(FOREMAN, { kind: "fail", note: "Loose tie" });

  expect(server.getData("tags", "tag-1")).toMatchObject({ status: "failed", version: 2 });
});

test("keeps both events when two users send the same mutation id", async () => {
  await sendChange(SUPERVISOR, buildEdit({ size: "40 ft" }));

  await sendChange(FOREMAN, buildEdit({ size: "50 ft" }, 2));

  expect(server.listData("tagEvents")).toHaveLength(2);
});

test("caps the event's time at the server's time", async () => {
  const { events } = await sendChange(FOREMAN, buildEdit({ size: "40 ft" }), { at: TEST_TIME + 5000 });

  expect(events).toMatchObject([{ at: TEST_TIME }]);
});

test.each<[string, UserProfile, TagChange, Partial<TagChangeRequest>, string]>([
  ["a foreman's move", FOREMAN, buildEdit({ location: { lat: 1, lng: 2 } }), {}, "tagMoveNeedsSupervisor"],
  ["a foreman's release", FOREMAN, buildEdit({ isReleased: true }), {}, "tagReleaseNeedsSupervisor"],
  ["an approver's edit", APPROVER, buildEdit({ size: "1" }), {}, "tagRoleRequired"],
  ["an unknown user", { ...FOREMAN, id: "unknown" }, buildEdit({ size: "1" }), {}, "noSiteAccess"],
  ["another site", FOREMAN, buildEdit({ size: "1" }), { siteId: "site-2" }, "noSiteAccess"],
  ["another author", FOREMAN, buildEdit({ size: "1" }), { authorId: SUPERVISOR.id }, "tagChangeInvalid"],
  ["the source import", FOREMAN, buildEdit({ size: "1" }), { source: "import" }, "tagChangeInvalid"],
  ["invalid coordinates", SUPERVISOR, buildEdit({ location: { lat: 91, lng: 0 } }), {}, "coordinatesInvalid"],
  ["a blank number", FOREMAN, buildCreation(" "), { tagId: "tag-2" }, "tagNumberRequired"],
  ["a creation over an existing id", FOREMAN, buildCreation("SC-7"), {}, "tagChangeInvalid"],
  ["a missing tag", FOREMAN, buildEdit({ size: "1" }), { tagId: "tag-2" }, "tagNotFound"],
])("refuses %s and writes nothing", async (_, user, change, fields, code) => {
  expect(await sendChange(user, change, fields)).toEqual({ refusal: { code }, tag: null, events: [] });
  expect(server.listData("tags")).toEqual([buildTag()]);
});

test("does not find another site's tag through the caller's own site", async () => {
  putTag(server, buildTag({ id: "tag-9", siteId: "site-2" }));

  const response = await sendChange(SUPERVISOR, buildEdit({ isReleased: true }, 7), { tagId: "tag-9" });

  expect(response).toEqual({ refusal: { code: "tagNotFound" }, tag: null, events: [] });
});

test("refuses a malformed payload", async () => {
  expect((await callHandler(FOREMAN, null)).refusal).toEqual({ code: "tagChangeInvalid" });
});
