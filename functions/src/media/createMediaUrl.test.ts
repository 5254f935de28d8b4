import { createMediaUrlFixture, PHOTO_KEY, SITE_MAP_KEY } from "@/tests/support/mediaFixtures";

const ACCESS_DENIED = { success: false, reason: { code: "mediaAccessDenied" } };
const UPLOAD = { operation: "upload", key: PHOTO_KEY, contentType: "image/jpeg", byteCount: 1000 };

const createFixture = () =>
  createMediaUrlFixture({
    createUploadUrl: async (key, contentType, byteCount) => `PUT ${key} ${contentType} ${byteCount}`,
    createDownloadUrl: async (key) => `GET ${key}`,
  });

describe("upload", () => {
  test("signs the key, type and size for the inspector", async () => {
    expect(await createFixture().callAs("inspector", UPLOAD)).toEqual({
      success: true,
      url: `PUT ${PHOTO_KEY} image/jpeg 1000`,
    });
  });

  test("refuses another user of the site", async () => {
    expect(await createFixture().callAs("colleague", UPLOAD)).toEqual(ACCESS_DENIED);
  });

  test("refuses an inspector who lost access to the site", async () => {
    const { documents, callAs } = createFixture();
    documents.set("users/inspector", { ...documents.get("users/inspector"), siteIds: [] });

    expect(await callAs("inspector", UPLOAD)).toEqual(ACCESS_DENIED);
  });

  test.each([
    ["a photo that the inspection does not list", PHOTO_KEY.replace("photo-1", "photo-9")],
    ["a missing inspection", PHOTO_KEY.replace("inspection-1", "inspection-9")],
    ["a site map", SITE_MAP_KEY],
  ])("refuses %s", async (_description, key) => {
    expect(await createFixture().callAs("inspector", { ...UPLOAD, key })).toEqual(ACCESS_DENIED);
  });

  test("succeeds without a URL once the photo is linked", async () => {
    const { documents, callAs } = createFixture();
    documents.set("photos/photo-1", { remoteRef: PHOTO_KEY });

    expect(await callAs("inspector", UPLOAD)).toEqual({ success: true, url: null });
  });

  test("ignores a link with the same id that points to another object", async () => {
    const { documents, callAs } = createFixture();
    documents.set("photos/photo-1", { remoteRef: PHOTO_KEY.replace("inspection-1", "inspection-2") });

    expect(await callAs("inspector", UPLOAD)).toMatchObject({ url: expect.stringMatching(/^PUT /) });
  });

  test("refuses a photo above the size limit", async () => {
    expect(await createFixture().callAs("inspector", { ...UPLOAD, byteCount: 5_242_881 })).toEqual({
      success: false,
      reason: { code: "mediaTooLarge", params: { max: 5_242_880 } },
    });
  });

  test.each([
    null,
    { ...UPLOAD, contentType: "text/html" },
    { ...UPLOAD, byteCount: 0 },
    { ...UPLOAD, byteCount: 1.5 },
    { ...UPLOAD, key: "photo-1.jpg" },
  ])("refuses the invalid payload %j", async (payload) => {
    expect(await createFixture().callAs("inspector", payload)).toEqual({
      success: false,
      reason: { code: "mediaInvalid" },
    });
  });
});

describe.each([PHOTO_KEY, SITE_MAP_KEY])("download of %s", (key) => {
  test("signs a URL for a user of the site", async () => {
    expect(await createFixture().callAs("colleague", { operation: "download", key })).toEqual({
      success: true,
      url: `GET ${key}`,
    });
  });

  test.each(["otherSite", "inactive", "unknown"])("refuses the user %s", async (userId) => {
    expect(await createFixture().callAs(userId, { operation: "download", key })).toEqual(ACCESS_DENIED);
  });

  test("refuses the same key under another company", async () => {
    const payload = { operation: "download", key: key.replace("acme", "other") };

    expect(await createFixture().callAs("colleague", payload)).toEqual(ACCESS_DENIED);
  });
});
