import { PHOTO_MAX_BYTE_COUNT } from "@/src/domain/media";
import type { MediaStore } from "@/src/types/server";

import { PHOTO_KEY } from "./mediaFixtures";

export const createFileUri = (content: string | Uint8Array<ArrayBuffer>): string =>
  URL.createObjectURL(new Blob([content]));

export const describeMediaStoreContract = (name: string, getStore: () => MediaStore): void =>
  describe(`${name} as a MediaStore`, () => {
    const downloadObject = async (remoteRef: string) => fetch(await getStore().url(remoteRef));

    test("returns the key as the remoteRef", async () => {
      expect(await getStore().upload(createFileUri("photo"), PHOTO_KEY)).toBe(PHOTO_KEY);
    });

    test("serves the uploaded bytes as a JPEG", async () => {
      await getStore().upload(createFileUri(new Uint8Array([0xff, 0xd8, 0x00, 0x80])), PHOTO_KEY);

      const response = await downloadObject(PHOTO_KEY);

      expect(response.headers.get("content-type")).toBe("image/jpeg");
      expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([0xff, 0xd8, 0x00, 0x80]);
    });

    test("overwrites the object when an upload is repeated", async () => {
      await getStore().upload(createFileUri("first"), PHOTO_KEY);
      await getStore().upload(createFileUri("second"), PHOTO_KEY);

      expect(await (await downloadObject(PHOTO_KEY)).text()).toBe("second");
    });

    test("accepts a photo of exactly the maximum size", async () => {
      await getStore().upload(createFileUri(new Uint8Array(PHOTO_MAX_BYTE_COUNT)), PHOTO_KEY);

      expect((await (await downloadObject(PHOTO_KEY)).blob()).size).toBe(5_242_880);
    });

    test("responds with 404 for a photo that is not uploaded yet", async () => {
      expect((await downloadObject(PHOTO_KEY.replace("photo-1", "photo-2"))).status).toBe(404);
    });

    test.each([
      ["a missing file", () => "blob:nodedata:missing", PHOTO_KEY],
      ["an oversized file", () => createFileUri(new Uint8Array(PHOTO_MAX_BYTE_COUNT + 1)), PHOTO_KEY],
      ["a malformed key", () => createFileUri("photo"), "photo-1.jpg"],
    ])("rejects the upload of %s as invalid", async (_description, getUri, key) => {
      await expect(getStore().upload(getUri(), key)).rejects.toMatchObject({ kind: "invalid" });
    });

    test("rejects a malformed remoteRef as invalid", async () => {
      await expect(getStore().url("photo-1.jpg")).rejects.toMatchObject({ kind: "invalid" });
    });
  });
