import { TEST_TIME } from "@/tests/support/builders";
import {
  buildInspection,
  buildTag,
  buildTagChangeRequest,
  buildTagFailure,
} from "@/tests/support/scaffoldBuilders";

import type { InspectionSchedule } from "./company";
import type { Tag, TagEdit } from "./tag";
import { applyChangeToTag, applyInspectionToTag } from "./tagChanges";
import { getDueCutoff, getDueReason, getTagState, NO_PASS } from "./tagDue";

const getCutoff = (timeZone: string, inspectionSchedule: InspectionSchedule, now: string) =>
  new Date(getDueCutoff({ timeZone, inspectionSchedule }, Date.parse(now)))
    .toISOString()
    .replace(":00.000", "");

const editTag = (tag: Tag, fields: TagEdit, mutationId = "edit-1") =>
  applyChangeToTag(
    tag,
    buildTagChangeRequest({ mutationId, change: { kind: "edit", version: tag.version, fields } }),
    "Sam",
  ).tag;

describe("getDueCutoff", () => {
  test.each([
    ["just before the lead time", "America/Los_Angeles", ["06:00"], "2027-01-11T11:59Z", "2027-01-10T12:00Z"],
    ["at the lead time", "America/Los_Angeles", ["06:00"], "2027-01-11T12:00Z", "2027-01-11T12:00Z"],
    ["at local midnight", "America/Los_Angeles", ["06:00"], "2027-01-12T08:00Z", "2027-01-11T12:00Z"],
    [
      "before a second shift",
      "America/Los_Angeles",
      ["06:00", "18:00"],
      "2027-01-12T00:30Z",
      "2027-01-12T00:00Z",
    ],
    [
      "the evening before a 01:00 shift",
      "America/Los_Angeles",
      ["01:00"],
      "2027-01-12T07:30Z",
      "2027-01-12T07:00Z",
    ],
    [
      "when daylight saving starts",
      "America/Los_Angeles",
      ["06:00"],
      "2027-03-14T15:00Z",
      "2027-03-14T11:00Z",
    ],
    ["when daylight saving ends", "America/Los_Angeles", ["06:00"], "2027-11-07T15:00Z", "2027-11-07T12:00Z"],
    ["east of UTC", "Pacific/Auckland", ["06:00"], "2027-01-11T15:00Z", "2027-01-11T15:00Z"],
    ["at a half-hour offset", "Asia/Kolkata", ["06:00"], "2027-01-11T05:00Z", "2027-01-10T22:30Z"],
  ])("uses the site's time zone %s", (_, timeZone, shiftStartTimes, now, expected) => {
    expect(getCutoff(timeZone, { kind: "shifts", shiftStartTimes }, now)).toBe(expected);
  });

  test("subtracts the interval of an interval schedule", () => {
    expect(getCutoff("Europe/London", { kind: "interval", dayCount: 7 }, "2027-01-11T09:00Z")).toBe(
      "2027-01-04T09:00Z",
    );
  });
});

describe("getTagState", () => {
  const passedTag = buildTag({ passAt: TEST_TIME });

  test.each([
    ["due", "has no pass", buildTag()],
    ["active", "passed at the cutoff", passedTag],
    ["due", "passed before the cutoff", buildTag({ passAt: TEST_TIME - 1 })],
    [
      "failed",
      "has a current pass and an open failure",
      buildTag({ passAt: TEST_TIME, openFailures: [buildTagFailure()] }),
    ],
    [
      "released",
      "is released with an open failure",
      buildTag({ isReleased: true, openFailures: [buildTagFailure()] }),
    ],
    ["due", "changed size", editTag(passedTag, { size: "40 ft" })],
    ["due", "changed type", editTag(passedTag, { scaffoldType: "mobile" })],
    [
      "due",
      "changed size and changed back",
      editTag(editTag(passedTag, { size: "40 ft" }), { size: passedTag.size }, "edit-2"),
    ],
    [
      "due",
      "was restored",
      editTag(editTag(passedTag, { isReleased: true }), { isReleased: false }, "edit-2"),
    ],
    [
      "active",
      "was moved and described",
      editTag(passedTag, { description: "North", location: { lat: 1, lng: 2 } }),
    ],
  ])("is %s for a tag that %s", (expected, _, tag) => {
    expect(getTagState(tag, TEST_TIME)).toBe(expected);
  });

  test("ignores a later pass of the previous size", () => {
    const resized = editTag(buildTag(), { size: "40 ft" });

    const { tag } = applyInspectionToTag(resized, buildInspection(), TEST_TIME);

    expect(getTagState(tag, TEST_TIME)).toBe("due");
  });

  test("counts a pass that arrived before the size change that it followed", () => {
    const inspection = buildInspection({ size: "40 ft", configurationId: "edit-1" });

    const tag = editTag(applyInspectionToTag(buildTag(), inspection, TEST_TIME).tag, { size: "40 ft" });

    expect(getTagState(tag, TEST_TIME)).toBe("active");
  });
});

test.each([
  [NO_PASS, null, "neverInspected"],
  [NO_PASS, 5, "changed"],
  [5, 5, "schedule"],
])("getDueReason(%j, %j) is %s", (passAt, lastInspectionAt, expected) => {
  expect(getDueReason(passAt, lastInspectionAt)).toBe(expected);
});
