import { DAY_MS } from "@/src/domain/dates";
import type { Account } from "@/src/sync/account";
import { buildSite, buildUser, TEST_TIME } from "@/tests/support/builders";
import { FOREMAN } from "@/tests/support/fixtures";
import { buildTag, buildTagFailure, putTag } from "@/tests/support/scaffoldBuilders";
import { createScaffoldScenario } from "@/tests/support/scaffoldScenario";

import { countTags, findNearestDueTag, findTagsByNumber, listDueTags, listTagPins, listTags } from "./tags";

const SITE_QUERY = { siteId: "site-1", now: TEST_TIME };

let account: Account;

beforeAll(async () => {
  const { server, signIn } = createScaffoldScenario([
    buildTag({ id: "passed", number: "A-1", passAt: TEST_TIME, description: "Baño, 50% decked" }),
    buildTag({ id: "yesterday", number: "A-2", passAt: TEST_TIME - DAY_MS, lat: 29.7051 }),
    buildTag({ id: "last-week", number: "A-3", passAt: TEST_TIME - 7 * DAY_MS, lat: 29.706 }),
    buildTag({ id: "new", number: "A-4", lat: 29.707 }),
    buildTag({ id: "failed", number: "A-5", passAt: TEST_TIME, openFailures: [buildTagFailure()] }),
    buildTag({ id: "released", number: "A-6", isReleased: true }),
  ]);
  server.putDocument("sites", buildSite({ id: "site-2", name: "Tank Farm" }));
  server.putDocument("users", buildUser({ siteIds: ["site-1", "site-2"] }));
  putTag(server, buildTag({ id: "other-site", siteId: "site-2", number: "A-6" }));
  ({ account } = await signIn(FOREMAN));
});

const listIds = (tags: { id: string }[]) => tags.map(({ id }) => id);

test("listTagPins derives each pin's state", async () => {
  const pins = await listTagPins(account, SITE_QUERY);

  expect(Object.fromEntries(pins.map(({ id, state }) => [id, state]))).toEqual({
    passed: "active",
    yesterday: "due",
    "last-week": "due",
    new: "due",
    failed: "failed",
    released: "released",
  });
});

test("countTags counts each state", async () => {
  expect(await countTags(account, SITE_QUERY)).toEqual({ active: 1, due: 3, failed: 1, released: 1 });
});

test("a passed tag becomes due before the next shift", async () => {
  expect(await countTags(account, { ...SITE_QUERY, now: TEST_TIME + DAY_MS })).toMatchObject({
    active: 0,
    due: 4,
  });
});

test("listDueTags starts with the longest overdue", async () => {
  expect(await listDueTags(account, { ...SITE_QUERY, limit: 2 })).toMatchObject([
    { id: "new", dueReason: "neverInspected" },
    { id: "last-week", dueReason: "schedule" },
  ]);
});

test.each<[Partial<Parameters<typeof listTags>[1]>, string[]]>([
  [{}, ["passed", "yesterday", "last-week", "new", "failed"]],
  [{ states: ["failed", "released"] }, ["failed", "released"]],
  [{ states: ["active"] }, ["passed"]],
  [{ states: [] }, []],
  [{ search: " a-3" }, ["last-week"]],
  [{ search: "BAÑO" }, ["passed"]],
  [{ search: "%" }, ["passed"]],
])("listTags filters by %j", async (filter, expectedIds) => {
  expect(listIds(await listTags(account, { ...SITE_QUERY, limit: 10, ...filter }))).toEqual(expectedIds);
});

test("findTagsByNumber searches every site and includes released tags", async () => {
  expect(await findTagsByNumber(account, { number: " a-6 ", now: TEST_TIME })).toMatchObject([
    { id: "released", siteName: "Bayside Refinery", state: "released" },
    { id: "other-site", siteName: "Tank Farm", state: "due" },
  ]);
});

test("findNearestDueTag skips the origin and tags that are not due", async () => {
  expect(await findNearestDueTag(account, { tagId: "yesterday", now: TEST_TIME })).toMatchObject({
    id: "last-week",
    distanceM: 100,
  });
});
