import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { PushMessage } from "@/functions/src/types";
import { createFakeDevice } from "@/tests/support/fakeDevice";
import { PHOTO_KEY } from "@/tests/support/mediaFixtures";
import { createFileUri, describeMediaStoreContract } from "@/tests/support/mediaStoreContract";

import { createFakeMediaStore } from "./fakeMediaStore";
import { createFakePushSender } from "./fakePushSender";
import { createFakePushService } from "./fakePushService";
import { startFakeServicesServer, type RunningServer } from "./fakeServicesServer";
import { fetchFileUploader } from "./fetchFileUploader";

let mediaDirectory: string;
let server: RunningServer;

beforeEach(async () => {
  mediaDirectory = await mkdtemp(join(tmpdir(), "putlog-media-"));
  server = await startFakeServicesServer({ port: 0, mediaDirectory, slowDelayMs: 1 });
});

afterEach(async () => {
  await server.close();
  await rm(mediaDirectory, { recursive: true });
});

describeMediaStoreContract("The fake media store", () => createFakeMediaStore(server.url, fetchFileUploader));

describe("media modes", () => {
  test("refuses the uploads of a client in refusing mode", async () => {
    const store = createFakeMediaStore(server.url, fetchFileUploader, () => "refusing");

    await expect(store.upload(createFileUri("photo"), PHOTO_KEY)).rejects.toMatchObject({ kind: "denied" });
  });

  test("refuses every client once the server is in refusing mode", async () => {
    await fetch(`${server.url}/media-mode`, { method: "PUT", body: "refusing" });
    const store = createFakeMediaStore(server.url, fetchFileUploader);

    await expect(store.upload(createFileUri("photo"), PHOTO_KEY)).rejects.toMatchObject({ kind: "denied" });
  });

  test("completes an upload in slow mode", async () => {
    const store = createFakeMediaStore(server.url, fetchFileUploader, () => "slow");

    expect(await store.upload(createFileUri("photo"), PHOTO_KEY)).toBe(PHOTO_KEY);
  });
});

describe("push", () => {
  const buildMessage = (token: string, timesheetId: string): PushMessage => ({
    token,
    timesheetId,
    platform: "ios",
    title: "Sent back",
    body: "Open the timesheet",
  });

  test("opens only the messages sent to the device's token, once each", async () => {
    const service = createFakePushService({
      ...createFakeDevice(),
      serverUrl: server.url,
      onMessage: (_message, open) => open(),
    });
    const handleOpen = jest.fn();
    service.onOpen(handleOpen);
    const token = String(await service.register());
    await createFakePushSender(server.url).sendMessages([
      buildMessage(token, "sheet-1"),
      buildMessage("other-token", "sheet-2"),
    ]);

    await service.fetchMessages();
    await service.fetchMessages();

    expect(handleOpen.mock.calls).toEqual([["sheet-1"]]);
  });
});
