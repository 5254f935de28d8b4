import { TAG_FIELDS } from "@/tests/support/scaffoldBuilders";

import type { Role, UserProfile } from "./company";
import type { TagChange, TagEdit, TagFields } from "./tag";
import { getTagChangeRefusal, getTagValuesRefusal } from "./tagValidation";

const buildProfile = (role: Role): UserProfile => ({
  id: "user",
  companyId: "acme",
  name: "Fay Moss",
  email: "fay@example.com",
  roles: [role],
  jobIds: [],
  siteIds: ["site-1"],
  active: true,
});

const buildEdit = (fields: TagEdit): TagChange => ({ kind: "edit", version: 1, fields });

test.each<[string, Partial<TagFields>, string | undefined]>([
  [
    "values at their limits",
    { number: "9".repeat(40), size: "x".repeat(120), description: "x".repeat(300), lat: -90, lng: 180 },
    undefined,
  ],
  ["a blank number", { number: "  " }, "tagNumberRequired"],
  ["a number that a scan could not find", { number: "SC:42" }, "tagNumberInvalid"],
  ["a 41-character number", { number: "9".repeat(41) }, "tagNumberTooLong"],
  ["no type", { scaffoldType: "" }, "tagTypeRequired"],
  ["a 121-character size", { size: "x".repeat(121) }, "tagSizeTooLong"],
  ["a 301-character description", { description: "x".repeat(301) }, "tagDescriptionTooLong"],
  ["swapped coordinates", { lat: -122.39, lng: 37.94 }, "coordinatesInvalid"],
  ["a longitude of 181", { lng: 181 }, "coordinatesInvalid"],
  ["a latitude of NaN", { lat: NaN }, "coordinatesInvalid"],
])("validates a new tag with %s", (_, fields, expectedCode) => {
  expect(getTagValuesRefusal({ kind: "create", fields: { ...TAG_FIELDS, ...fields } })?.code).toBe(
    expectedCode,
  );
});

test.each([
  [" ", "tagFailureNoteRequired"],
  ["x".repeat(301), "tagFailureNoteTooLong"],
])("refuses an invalid failure note (%#)", (note, expectedCode) => {
  expect(getTagValuesRefusal({ kind: "fail", note })?.code).toBe(expectedCode);
});

test.each<[Role, TagChange, string | undefined]>([
  ["foreman", buildEdit({ size: "40 ft", description: "North" }), undefined],
  ["foreman", { kind: "fail", note: "Loose tie" }, undefined],
  ["foreman", buildEdit({ location: { lat: 1, lng: 2 } }), "tagMoveNeedsSupervisor"],
  ["foreman", buildEdit({ isReleased: true }), "tagReleaseNeedsSupervisor"],
  ["foreman", buildEdit({ isReleased: false }), "tagReleaseNeedsSupervisor"],
  ["supervisor", buildEdit({ location: { lat: 1, lng: 2 }, isReleased: true }), undefined],
  ["approver", buildEdit({ size: "40 ft" }), "tagRoleRequired"],
])("checks the role %s against %j", (role, change, expectedCode) => {
  expect(getTagChangeRefusal(buildProfile(role), "site-1", change)?.code).toBe(expectedCode);
});

test("refuses a change on another site", () => {
  expect(getTagChangeRefusal(buildProfile("supervisor"), "site-2", buildEdit({}))).toEqual({
    code: "noSiteAccess",
  });
});
