import { fetchFileUploader } from "@/dev/fakes/fetchFileUploader";
import { createS3UrlSigner } from "@/functions/src/media/s3UrlSigner";
import { createS3MediaStore } from "@/src/adapters/s3MediaStore";
import { createMediaUrlFixture, PHOTO_KEY } from "@/tests/support/mediaFixtures";
import { createFileUri, describeMediaStoreContract } from "@/tests/support/mediaStoreContract";

import { startSeaweedfs, STARTUP_TIMEOUT_MS } from "./seaweedfs";

let server: Awaited<ReturnType<typeof startSeaweedfs>>;

beforeAll(async () => {
  server = await startSeaweedfs();
}, STARTUP_TIMEOUT_MS);

afterAll(() => server?.stop());

const getSigner = () => createS3UrlSigner(server.settings);

const createFixture = () => {
  const { documents, callAs } = createMediaUrlFixture(getSigner());
  const gateway = { callFunction: (_name: string, payload: unknown) => callAs("inspector", payload) };
  return { documents, store: createS3MediaStore(gateway, fetchFileUploader) };
};

describeMediaStoreContract("The S3 media store", () => createFixture().store);

test("keeps a linked photo's bytes when its upload is replayed", async () => {
  const { documents, store } = createFixture();
  await store.upload(createFileUri("original"), PHOTO_KEY);
  documents.set("photos/photo-1", { remoteRef: PHOTO_KEY });

  await store.upload(createFileUri("modified"), PHOTO_KEY);

  expect(await (await fetch(await store.url(PHOTO_KEY))).text()).toBe("original");
});

describe("a presigned URL", () => {
  const createUploadUrl = () => getSigner().createUploadUrl(PHOTO_KEY, "image/jpeg", 5);
  const putObject = async (url: string, body = "12345", contentType = "image/jpeg") =>
    (await fetch(url, { method: "PUT", headers: { "content-type": contentType }, body })).status;

  test("accepts the signed key, type and size", async () => {
    expect(await putObject(await createUploadUrl())).toBe(200);
  });

  test("refuses another size", async () => {
    expect(await putObject(await createUploadUrl(), "123456")).toBe(403);
  });

  test("refuses another type", async () => {
    expect(await putObject(await createUploadUrl(), "12345", "text/html")).toBe(403);
  });

  test("refuses another key", async () => {
    expect(await putObject((await createUploadUrl()).replace("photo-1", "photo-2"))).toBe(403);
  });

  test("refuses an upload to a download URL", async () => {
    expect(await putObject(await getSigner().createDownloadUrl(PHOTO_KEY))).toBe(403);
  });

  test("expires after five minutes", async () => {
    jest.useFakeTimers({ now: Date.now() - 301_000 });
    const url = await createUploadUrl().finally(() => jest.useRealTimers());

    expect(await putObject(url)).toBe(403);
  });

  test("is the only way to read an object", async () => {
    const url = new URL(await getSigner().createDownloadUrl(PHOTO_KEY));

    expect((await fetch(url.origin + url.pathname)).status).toBe(403);
  });
});
