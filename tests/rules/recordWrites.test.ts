import { Timestamp } from "firebase/firestore";

import { inspectionServerFieldsSchema } from "@/src/domain/inspection";
import { LIMITS } from "@/src/domain/limits";

import {
  createRulesEnvironment,
  type Data,
  INSPECTION,
  PHOTO,
  PUSH_TOKEN,
  type RulesEnvironment,
} from "./rulesEnvironment";

const DEVICE_TIME = { updatedAt: Timestamp.fromMillis(1000) };

let rules: RulesEnvironment;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.close());

describe("an inspection", () => {
  const canCreate = (fields: Data) =>
    rules.canWrite("foreman", "inspections/inspection", { ...INSPECTION, ...fields });

  beforeEach(() =>
    rules.resetDocuments({ "tags/tag": { siteId: "site" }, "tags/other": { siteId: "other-site" } }),
  );

  test("can be created once", async () => {
    expect([await canCreate({}), await canCreate({})]).toEqual([true, false]);
  });

  test("can hold the largest checklist", async () => {
    expect(await canCreate({ items: Array(LIMITS.checklistItemCount).fill({}) })).toBe(true);
  });

  test.each<[string, Data]>([
    ["another inspector", { inspectorId: "otherForeman" }],
    ["another inspector name", { inspectorName: "Abe Lund" }],
    ["a site without access", { siteId: "other-site", tagId: "other" }],
    ["another site's tag", { tagId: "other" }],
    ["a missing tag", { tagId: "missing" }],
    ["no items", { items: [] }],
    ["one item too many", { items: Array(LIMITS.checklistItemCount + 1).fill({}) }],
    ["no signature", { signatures: [] }],
    ["the device's own updatedAt", DEVICE_TIME],
  ])("is refused with %s", async (_, fields) => {
    expect(await canCreate(fields)).toBe(false);
  });

  test.each(Object.keys(inspectionServerFieldsSchema.shape))(
    "is refused with the server field %s",
    async (name) => {
      expect(await canCreate({ [name]: 1 })).toBe(false);
    },
  );
});

describe("a photo link", () => {
  const canCreate = (fields: Data) => rules.canWrite("foreman", "photos/photo", { ...PHOTO, ...fields });

  beforeEach(() => rules.resetDocuments({ "inspections/inspection": INSPECTION }));

  test("can be created once", async () => {
    expect([await canCreate({}), await canCreate({})]).toEqual([true, false]);
  });

  test.each<[string, Data]>([
    ["another object's key", { remoteRef: "companies/other/inspections/inspection/photos/photo.jpg" }],
    ["a site that differs from the inspection's", { siteId: "second-site" }],
    ["an unknown field", { caption: "" }],
    ["the device's own updatedAt", DEVICE_TIME],
  ])("is refused with %s", async (_, fields) => {
    expect(await canCreate(fields)).toBe(false);
  });

  test.each<[string, Data]>([
    ["belongs to another user", { inspectorId: "otherForeman" }],
    ["does not list the photo", { photoIds: [] }],
  ])("is refused when the inspection %s", async (_, fields) => {
    await rules.seedDocuments({ "inspections/inspection": { ...INSPECTION, ...fields } });

    expect(await canCreate({})).toBe(false);
  });
});

describe("a push token", () => {
  const PATH = "pushTokens/token";

  beforeEach(() => rules.resetDocuments({ [PATH]: PUSH_TOKEN }));

  test("can be replaced by its user", async () => {
    expect(await rules.canWrite("foreman", PATH, { ...PUSH_TOKEN, token: "new", locale: "es" })).toBe(true);
  });

  test("can be deleted twice by its user", async () => {
    expect([await rules.canDelete("foreman", PATH), await rules.canDelete("foreman", PATH)]).toEqual([
      true,
      true,
    ]);
  });

  test("cannot be taken over by another user", async () => {
    expect(await rules.canWrite("supervisor", PATH, { ...PUSH_TOKEN, userId: "supervisor" })).toBe(false);
  });

  test("cannot be deleted by another user", async () => {
    expect(await rules.canDelete("supervisor", PATH)).toBe(false);
  });

  test.each<Data>([
    { userId: "approver" },
    { locale: "fr" },
    { platform: "web" },
    { token: "" },
    { topic: "all" },
  ])("is refused with %j", async (fields) => {
    expect(await rules.canWrite("foreman", PATH, { ...PUSH_TOKEN, ...fields })).toBe(false);
  });
});
