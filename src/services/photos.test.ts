import { DAY_MS } from "@/src/domain/dates";
import type { Account } from "@/src/sync/account";
import { FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { createScaffoldScenario, finishInspection, readPinState } from "@/tests/support/scaffoldScenario";

import { deleteInspectionDraft, getInspectionDraft, startInspection } from "./inspectionDrafts";
import { fetchInspection, getInspection } from "./inspections";
import {
  addDraftPhotos,
  attachRecoveredPhotos,
  discardMissingPhoto,
  getPhotoView,
  storePhotoTarget,
  removeDraftPhoto,
} from "./photos";
import { listUnsentItems } from "./unsentItems";

const listUris = (count: number) => Array.from({ length: count }, (_, index) => `file:///cache/${index}.jpg`);

const listPhotoIds = async (account: Account, inspectionId: string, itemIndex = 0) =>
  (await getInspectionDraft(account, inspectionId))?.items[itemIndex]?.photoIds ?? [];

/** A draft with ten items, and one photo on the first. */
const startDraft = async () => {
  const scenario = createScaffoldScenario(undefined, 10);
  const { device, account } = await scenario.signIn(FOREMAN);
  const inspectionId = await startInspection(account, "tag-1");
  await addDraftPhotos(account, { inspectionId, itemId: "item-1", uris: listUris(1) });
  const [photoId = ""] = await listPhotoIds(account, inspectionId);
  return { ...scenario, device, account, inspectionId, photoId };
};

describe("a draft's photos", () => {
  test("a sixth photo is refused and nothing is copied", async () => {
    const { device, account, inspectionId } = await startDraft();

    await expect(
      addDraftPhotos(account, { inspectionId, itemId: "item-1", uris: listUris(5) }),
    ).rejects.toMatchObject({
      reason: { code: "photoLimit", params: { limit: 5 } },
    });
    expect(device.fileStore.files.size).toBe(1);
  });

  test("a failed save leaves no file behind", async () => {
    const { device, account, inspectionId } = await startDraft();
    device.disk.setIsFull(true);

    await expect(
      addDraftPhotos(account, { inspectionId, itemId: "item-2", uris: listUris(2) }),
    ).rejects.toThrow();
    expect(device.fileStore.files.size).toBe(1);
  });

  test("removing a photo deletes its file", async () => {
    const { device, account, inspectionId, photoId } = await startDraft();

    await removeDraftPhoto(account, photoId);

    expect(await listPhotoIds(account, inspectionId)).toEqual([]);
    expect(device.fileStore.files.size).toBe(0);
  });

  test("deleting the draft deletes its files", async () => {
    const { device, account, inspectionId } = await startDraft();

    await deleteInspectionDraft(account, inspectionId);

    expect(device.fileStore.files.size).toBe(0);
  });

  test("a photo taken while the app was killed joins the item that opened the camera", async () => {
    const { device, account, inspectionId } = await startDraft();
    await storePhotoTarget(account, { inspectionId, itemId: "item-2" });
    const relaunched = await device.relaunch();

    expect(await attachRecoveredPhotos(relaunched, listUris(1))).toBe(inspectionId);
    expect(await listPhotoIds(relaunched, inspectionId, 1)).toHaveLength(1);
  });
});

describe("uploading", () => {
  test("a photo uploads from the new path after the documents directory moves", async () => {
    const { server, device, account, inspectionId, photoId } = await startDraft();
    await finishInspection(account, inspectionId);
    device.fileStore.setDocumentsUri("file:///moved");

    await account.sync.sendNow();

    const remoteRef = `companies/company-1/inspections/${inspectionId}/photos/${photoId}.jpg`;
    expect(server.mediaStore.objects.get(remoteRef)).toBe(
      `file:///moved/accounts/company-1/foreman-1/photos/${photoId}.jpg`,
    );
    expect(server.getData("photos", photoId)).toMatchObject({ inspectionId, remoteRef });
  });

  test("a missing file is reported and can be discarded", async () => {
    const { device, account, inspectionId, photoId } = await startDraft();
    await finishInspection(account, inspectionId);
    device.fileStore.files.clear();
    await account.sync.sendNow();
    expect(await listUnsentItems(account)).toMatchObject([
      { entity: "photo", lastError: { code: "photoMissing" } },
    ]);

    await discardMissingPhoto(account, photoId);

    expect(await listUnsentItems(account)).toEqual([]);
    expect(await getPhotoView(account, photoId)).toEqual({ status: "missing" });
  });

  test("a link whose reply was lost is acknowledged on retry", async () => {
    const { server, device, account, inspectionId, photoId } = await startDraft();
    await finishInspection(account, inspectionId);
    server.mediaStore.setMode("refusing");
    await account.sync.sendNow();
    server.mediaStore.setMode("normal");
    device.faults.nextWrites.push("dropReply");
    await account.sync.sendNow();

    await account.sync.sendNow();

    expect(await getPhotoView(account, photoId)).toMatchObject({ status: "local", isUploaded: true });
  });

  test("an inspection with 50 photos on a refusing store turns another user's pin red", async () => {
    const { server, signIn, syncAccounts, account, inspectionId, photoId } = await startDraft();
    await removeDraftPhoto(account, photoId);
    for (let itemNumber = 1; itemNumber <= 10; itemNumber += 1) {
      await addDraftPhotos(account, { inspectionId, itemId: `item-${itemNumber}`, uris: listUris(5) });
    }
    await finishInspection(account, inspectionId, "fail");
    const other = await signIn(SUPERVISOR);
    server.mediaStore.setMode("refusing");

    await syncAccounts(account, other.account);

    expect(await readPinState(other.account)).toBe("failed");
    expect((await listUnsentItems(account)).map(({ entity }) => entity)).toEqual(Array(50).fill("photo"));
  });

  test("another user sees a photo as uploading until it is linked", async () => {
    const { server, signIn, syncAccounts, account, inspectionId, photoId } = await startDraft();
    await finishInspection(account, inspectionId);
    const other = await signIn(SUPERVISOR);
    const statuses = [];

    for (const mode of ["refusing", "normal"] as const) {
      server.mediaStore.setMode(mode);
      await syncAccounts(account);
      await fetchInspection(other.account, inspectionId);
      statuses.push((await getPhotoView(other.account, photoId)).status);
    }

    expect(statuses).toEqual(["uploading", "remote"]);
  });
});

test.each([
  ["keeps an uploaded photo for 59 days", "normal", 59, true],
  ["removes an uploaded photo after 61 days", "normal", 61, false],
  ["keeps an unsent photo after 61 days", "refusing", 61, true],
] as const)("pruning %s", async (_, mode, dayCount, isKept) => {
  const { server, syncAccounts, device, account, inspectionId } = await startDraft();
  await finishInspection(account, inspectionId);
  server.mediaStore.setMode(mode);
  await syncAccounts(account);
  server.clock.advanceTime(dayCount * DAY_MS);

  const relaunched = await device.relaunch();
  await relaunched.sync.pull();

  expect(device.fileStore.files.size > 0).toBe(isKept);
  expect((await getInspection(relaunched, inspectionId)) !== null).toBe(isKept);
});
