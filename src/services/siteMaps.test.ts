import { buildSite } from "@/tests/support/builders";
import { FOREMAN } from "@/tests/support/fixtures";
import { createTestDevice } from "@/tests/support/testDevice";
import { createTestServer } from "@/tests/support/testServer";
import { putSiteWithMap } from "@/tests/support/siteMapFixtures";

import {
  cancelSiteMapDownload,
  downloadNewSiteMaps,
  downloadSiteMap,
  getSiteMap,
  removeSiteMap,
} from "./siteMaps";
import { getTransferStore, STALL_TIMEOUT_MS } from "./siteMapTransfers";

const setUpSiteMap = async () => {
  const server = createTestServer();
  putSiteWithMap(server);
  const device = createTestDevice(server);
  const account = await device.signIn(FOREMAN);
  const transferStore = getTransferStore(account);
  const getTransfer = () => transferStore.getState()["site-1"];

  /** Resolves once the download has received half of its bytes, with a promise for its end. */
  const startSlowDownload = async () => {
    device.fileStore.setDownloadMode("slow");
    const progress = new Promise((resolve) =>
      transferStore.subscribe(() => {
        const transfer = getTransfer();
        if (transfer?.status === "downloading" && transfer.receivedByteCount > 0) resolve(undefined);
      }),
    );
    const completion = downloadSiteMap(account, "site-1");
    await progress;
    return { completion };
  };

  const publishNewMap = async () => {
    server.clock.advanceTime(1000);
    putSiteWithMap(server, "second");
    await account.sync.pull();
  };

  const getStatus = async () => (await getSiteMap(account, "site-1"))?.status;
  return { server, device, account, getTransfer, getStatus, startSlowDownload, publishNewMap };
};

afterEach(() => jest.useRealTimers());

test("downloads a new map into the account's directory", async () => {
  const { account } = await setUpSiteMap();

  await downloadNewSiteMaps(account);

  expect(await getSiteMap(account, "site-1")).toMatchObject({
    status: "ready",
    byteCount: 2_000_000,
    uri: expect.stringMatching(/^file:\/\/\/documents\/accounts\/[\w-]+\/foreman-1\/site-maps\/[\w-]+\.png$/),
  });
});

test("stores one file for concurrent and repeated calls", async () => {
  const { account, device } = await setUpSiteMap();
  const downloadFile = jest.spyOn(account.dependencies.fileStore, "downloadFile");

  await Promise.all([downloadNewSiteMaps(account), downloadNewSiteMaps(account)]);
  await downloadNewSiteMaps(account);

  expect(downloadFile).toHaveBeenCalledTimes(1);
  expect(device.fileStore.files.size).toBe(1);
});

test("reports progress and is not ready during a download", async () => {
  const { account, getTransfer, getStatus, startSlowDownload } = await setUpSiteMap();

  await startSlowDownload();

  expect(getTransfer()).toMatchObject({ receivedByteCount: 1_000_000, totalByteCount: 2_000_000 });
  expect(await getStatus()).toBe("none");
  await cancelSiteMapDownload(account, "site-1");
});

test("records an interrupted download as failed", async () => {
  const { device, getTransfer, getStatus, startSlowDownload } = await setUpSiteMap();
  const { completion } = await startSlowDownload();

  device.fileStore.setDownloadMode("refusing");
  await completion;

  expect(getTransfer()).toEqual({ status: "failed" });
  expect(await getStatus()).toBe("none");
});

test("aborts a stalled download", async () => {
  const { getTransfer, startSlowDownload } = await setUpSiteMap();
  jest.useFakeTimers();
  const { completion } = await startSlowDownload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  await completion;

  expect(getTransfer()).toEqual({ status: "failed" });
});

test("retries a failed download on the next call", async () => {
  const { account, device, getStatus } = await setUpSiteMap();
  device.fileStore.setDownloadMode("refusing");
  await downloadNewSiteMaps(account);

  device.fileStore.setDownloadMode("normal");
  await downloadNewSiteMaps(account);

  expect(await getStatus()).toBe("ready");
});

test("does not restart a cancelled download", async () => {
  const { account, device, getTransfer, getStatus, startSlowDownload } = await setUpSiteMap();
  const { completion } = await startSlowDownload();

  await cancelSiteMapDownload(account, "site-1");
  await completion;
  device.fileStore.setDownloadMode("normal");
  await downloadNewSiteMaps(account);

  expect(getTransfer()).toBeUndefined();
  expect(await getStatus()).toBe("none");
});

test("does not download a removed map again", async () => {
  const { account, device } = await setUpSiteMap();
  await downloadNewSiteMaps(account);

  await removeSiteMap(account, "site-1");
  await downloadNewSiteMaps(account);

  expect(device.fileStore.files.size).toBe(0);
});

test("resumes automatic updates after a manual download", async () => {
  const { account, device, publishNewMap } = await setUpSiteMap();
  await removeSiteMap(account, "site-1");
  await downloadSiteMap(account, "site-1");

  await publishNewMap();
  await downloadNewSiteMaps(account);

  expect([...device.fileStore.files.values()]).toEqual([expect.stringContaining("second.png")]);
});

test("keeps the previous image when an update fails", async () => {
  const { account, device, publishNewMap } = await setUpSiteMap();
  await downloadNewSiteMaps(account);
  const previousUri = (await getSiteMap(account, "site-1"))?.uri;
  await publishNewMap();

  device.fileStore.setDownloadMode("refusing");
  await downloadNewSiteMaps(account);

  expect(await getSiteMap(account, "site-1")).toMatchObject({ status: "outdated", uri: previousUri });
});

test("is not ready when its file is missing", async () => {
  const { account, device, getStatus } = await setUpSiteMap();
  await downloadNewSiteMaps(account);

  device.fileStore.files.clear();

  expect(await getStatus()).toBe("none");
});

test("deletes the file of a site that the user lost", async () => {
  const { server, account, device } = await setUpSiteMap();
  await downloadNewSiteMaps(account);
  const userWithoutSites = { ...FOREMAN, jobIds: [], siteIds: [] };
  server.putDocument("users", userWithoutSites);
  await account.sync.pull();

  await downloadNewSiteMaps(account);

  expect(device.fileStore.files.size).toBe(0);
});

test("deletes the file of a map that the company withdrew", async () => {
  const { server, account, device, getStatus } = await setUpSiteMap();
  await downloadNewSiteMaps(account);
  server.clock.advanceTime(1000);
  server.putDocument("sites", buildSite());
  await account.sync.pull();

  await downloadNewSiteMaps(account);

  expect(device.fileStore.files.size).toBe(0);
  expect(await getStatus()).toBe("unavailable");
});
