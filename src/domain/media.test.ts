import { getPhotoKey, getSiteMapKey, parseMediaKey } from "./media";

test("parses a photo key into the parts that built it", () => {
  const parts = { companyId: "acme", inspectionId: "inspection-1", photoId: "photo-1" };

  expect(parseMediaKey(getPhotoKey(parts))).toEqual({ kind: "photo", extension: "jpg", ...parts });
});

test.each(["png", "jpg"] as const)("parses a %s site map key into the parts that built it", (extension) => {
  const parts = { companyId: "acme", siteId: "site-1", contentHash: "5d41402a", extension };

  expect(parseMediaKey(getSiteMapKey(parts))).toEqual({ kind: "siteMap", ...parts });
});

test.each([
  "",
  "companies/acme/inspections/../photos/photo-1.jpg",
  "companies/acme/inspections/a/b/photos/photo-1.jpg",
  "companies/acme/inspections/a/photos/photo-1.jpg?size=1",
  "companies/acme/inspections/a/photos/photo-1.png",
  "companies/acme/sites/site-1/maps/5d41402a.svg",
])("returns null for the malformed key %j", (key) => {
  expect(parseMediaKey(key)).toBeNull();
});
