import { TEST_TIME } from "@/tests/support/builders";
import {
  buildFailedInspection,
  buildInspection,
  buildTag,
  buildTagChangeRequest,
  buildTagFailure,
} from "@/tests/support/scaffoldBuilders";

import type { Tag, TagChange } from "./tag";
import { applyChangeToTag, applyInspectionToTag, reduceEdit } from "./tagChanges";

const applyChange = (tag: Tag, change: TagChange) =>
  applyChangeToTag(tag, buildTagChangeRequest({ change }), "Sam Ortega");

test("an edit writes one event for each changed field", () => {
  const fields = {
    size: " 40 ft ",
    description: "Crude unit, south face",
    location: { lat: 37.95, lng: -122.4 },
  };

  const { events } = applyChange(buildTag(), { kind: "edit", version: 1, fields });

  expect(events).toMatchObject([
    {
      id: "foreman-1:mutation-1:size",
      oldValue: "21 x 5 x 32 ft",
      newValue: "40 ft",
      source: "map",
      userName: "Sam Ortega",
    },
    {
      id: "foreman-1:mutation-1:location",
      oldValue: "29.705000, -95.005000",
      newValue: "37.950000, -122.400000",
    },
  ]);
});

test("restoring a tag with an open failure makes it failed", () => {
  const tag = buildTag({ isReleased: true, openFailures: [buildTagFailure()] });

  const { events } = applyChange(tag, { kind: "edit", version: 1, fields: { isReleased: false } });

  expect(events).toMatchObject([{ field: "status", oldValue: "released", newValue: "failed" }]);
});

test("marking a tag failed raises its revision and keeps its version", () => {
  expect(applyChange(buildTag(), { kind: "fail", note: "Loose tie" }).tag).toMatchObject({
    status: "failed",
    version: 1,
    revision: 2,
  });
});

test("a second failure is recorded although the status stays failed", () => {
  const { events } = applyChange(buildTag({ openFailures: [buildTagFailure()] }), {
    kind: "fail",
    note: "Loose tie",
  });

  expect(events).toMatchObject([{ field: "failure", note: "Loose tie" }]);
});

test("an import does not mark a tag as edited in the field", () => {
  expect(
    applyChangeToTag(null, buildTagChangeRequest({ source: "import" }), "Acme").tag.isEditedInField,
  ).toBe(false);
});

test("an inspection that changes the status writes an event with source inspection", () => {
  expect(applyInspectionToTag(buildTag(), buildFailedInspection(), TEST_TIME).events).toMatchObject([
    {
      field: "status",
      oldValue: "active",
      newValue: "failed",
      source: "inspection",
      inspectionId: "inspection-1",
    },
  ]);
});

test("an inspection that keeps the status writes no event", () => {
  expect(applyInspectionToTag(buildTag(), buildInspection(), TEST_TIME).events).toEqual([]);
});

test("reduceEdit drops a location that differs only past six decimals", () => {
  expect(reduceEdit(buildTag(), { location: { lat: 29.70500004, lng: -95.005 } })).toEqual({});
});
