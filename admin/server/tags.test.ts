import { createImportedScenario, createImportScenario } from "@/tests/support/importScenario";

import { deriveId } from "../input/keys";

const TAG_ID = deriveId({ site_code: "MILL", tag_number: "SC-0001" });

const resizeTag = { "tags.csv": (text: string) => text.replace("40 ft", "46 ft") };

beforeAll(() => {
  jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response());
});

describe("tags", () => {
  const fields = {
    number: "sc-0001",
    scaffoldType: "frame",
    size: "",
    description: "From the field",
    lat: 29.721,
    lng: -95.1,
  };

  test("reserves an imported number", async () => {
    const { changeTagFromApp } = await createImportedScenario();

    expect((await changeTagFromApp("new-tag", { kind: "create", fields })).refusal?.code).toBe(
      "tagNumberTaken",
    );
  });

  test("records a changed size in the tag's history", async () => {
    const { runImport, listData } = await createImportedScenario();

    await runImport(resizeTag);

    expect(listData("tagEvents")).toMatchObject([
      { field: "size", newValue: "14 × 7 × 46 ft", source: "import" },
    ]);
  });

  test("keeps a failure when it updates a tag", async () => {
    const { runImport, findData, changeTagFromApp } = await createImportedScenario();
    await changeTagFromApp(TAG_ID, { kind: "fail", note: "Struck by a forklift" });

    await runImport(resizeTag);

    expect(findData("tags", "id", TAG_ID)).toMatchObject({
      status: "failed",
      size: "14 × 7 × 46 ft",
      version: 2,
    });
  });

  test("skips a tag that was edited in the field", async () => {
    const { runImport, changeTagFromApp } = await createImportedScenario();
    await changeTagFromApp(TAG_ID, { kind: "edit", version: 1, fields: { description: "North wall" } });

    expect(await runImport(resizeTag)).toMatchObject({
      writtenCollections: [],
      summary: { tags: { skipped: 1 } },
    });
  });

  test("skips a number that was created in the field", async () => {
    const { runImport, changeTagFromApp } = createImportScenario();
    await runImport({ "tags.csv": null });
    await changeTagFromApp("new-tag", { kind: "create", fields });

    expect((await runImport()).summary?.tags).toMatchObject({ created: 2, skipped: 1 });
  });
});
