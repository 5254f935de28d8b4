import type { Inspection } from "@/src/domain/inspection";
import { COMPANY_ID, TEST_TIME } from "@/tests/support/builders";
import { buildFailedInspection, buildInspection, buildTag, putTag } from "@/tests/support/scaffoldBuilders";
import { createTestServer, type TestServer } from "@/tests/support/testServer";

import { applyInspection } from "./applyInspection";

let server: TestServer;

beforeEach(() => {
  server = createTestServer({ hasManualTriggers: true });
  putTag(server, buildTag());
});

const deliverInspection = async (inspection: Inspection) => {
  server.putDocument("inspections", inspection, TEST_TIME);
  await applyInspection(server, COMPANY_ID, inspection.id);
};

test("fails the tag, writes an event and records the tag's revision", async () => {
  await deliverInspection(buildFailedInspection());

  expect(server.getData("tags", "tag-1")).toMatchObject({ status: "failed", version: 1, revision: 2 });
  expect(server.listData("tagEvents")).toMatchObject([{ newValue: "failed", source: "inspection" }]);
  expect(server.getData("inspections", "inspection-1")).toMatchObject({
    tagRevision: 2,
    receivedAt: TEST_TIME,
  });
});

test("recomputes a result that contradicts the answers", async () => {
  await deliverInspection(buildFailedInspection({ result: "pass" }));

  expect(server.getData("inspections", "inspection-1")?.result).toBe("fail");
  expect(server.getData("tags", "tag-1")?.status).toBe("failed");
});

test("ignores a redelivery", async () => {
  await deliverInspection(buildFailedInspection());

  await applyInspection(server, COMPANY_ID, "inspection-1");

  expect(server.getData("tags", "tag-1")?.revision).toBe(2);
});

test("counts a pass from the upload when the device's clock is ahead and the trigger is late", async () => {
  server.clock.advanceTime(60_000);

  await deliverInspection(buildInspection({ startedAt: TEST_TIME + 30_000 }));

  expect(server.getData("tags", "tag-1")?.passes).toMatchObject([{ at: TEST_TIME }]);
});

test("stores a pass of a released tag without reviving it", async () => {
  putTag(server, buildTag({ isReleased: true }));

  await deliverInspection(buildInspection());

  expect(server.getData("tags", "tag-1")).toMatchObject({
    status: "released",
    lastInspection: { id: "inspection-1" },
  });
});

test.each([
  ["a tag of another site", { siteId: "site-2" }, "tagNotFound"],
  ["a missing tag", { tagId: "tag-2" }, "tagNotFound"],
  ["an empty checklist", { items: [] }, "inspectionInvalid"],
])("records a refusal for %s and changes no tag", async (_, fields, code) => {
  await deliverInspection(buildInspection(fields));

  expect(server.getData("inspections", "inspection-1")?.refusal).toEqual({ code });
  expect(server.listData("tags")).toEqual([buildTag()]);
});
