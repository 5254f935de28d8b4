import { ServerError } from "@/src/types/server";
import { PHOTO_KEY } from "@/tests/support/mediaFixtures";

import type { FileUploadRequest } from "./mediaUpload";
import { createS3MediaStore } from "./s3MediaStore";

const createFixture = (result: unknown = { success: true, url: "https://media.test/signed" }) => {
  const callFunction = jest.fn(async () => result);
  const putFile = jest.fn(async (_request: FileUploadRequest) => 200);
  const store = createS3MediaStore({ callFunction }, { getByteCount: async () => 1000, putFile });
  return { callFunction, putFile, upload: () => store.upload("file:///photo.jpg", PHOTO_KEY) };
};

afterEach(() => jest.useRealTimers());

test("skips the PUT when the photo is already linked", async () => {
  const { upload, putFile } = createFixture({ success: true, url: null });

  expect(await upload()).toBe(PHOTO_KEY);
  expect(putFile).not.toHaveBeenCalled();
});

test.each([
  [{ success: false, reason: { code: "mediaAccessDenied" } }, "denied"],
  [{ success: false, reason: { code: "mediaTooLarge" } }, "invalid"],
  ["<html>", "unreachable"],
])("maps the callable result %j to %s", async (result, kind) => {
  await expect(createFixture(result).upload()).rejects.toMatchObject({ name: "ServerError", kind });
});

test("passes on the callable's ServerError", async () => {
  const { upload, callFunction } = createFixture();
  callFunction.mockRejectedValue(new ServerError("sessionExpired", "No user is signed in"));

  await expect(upload()).rejects.toMatchObject({ kind: "sessionExpired" });
});

test.each([
  [400, "invalid"],
  [403, "denied"],
  [429, "unreachable"],
  [503, "unreachable"],
])("maps HTTP status %i to %s", async (status, kind) => {
  const { upload, putFile } = createFixture();
  putFile.mockResolvedValue(status);

  await expect(upload()).rejects.toMatchObject({ kind });
});

test("maps a connection failure to unreachable", async () => {
  const { upload, putFile } = createFixture();
  putFile.mockRejectedValue(new Error("Connection reset"));

  await expect(upload()).rejects.toMatchObject({ kind: "unreachable" });
});

test("aborts a stalled upload with a timeout", async () => {
  jest.useFakeTimers();
  const { upload, putFile } = createFixture();
  putFile.mockImplementation(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );

  const outcome = upload().catch((error: unknown) => error);
  await jest.runAllTimersAsync();

  expect(await outcome).toMatchObject({ kind: "timeout" });
});
