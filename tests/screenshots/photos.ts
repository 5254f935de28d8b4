import type { Page } from "@playwright/test";

import { openTab, restartApp, setAirplaneMode, setControls } from "@/tests/e2e/support/appDriver";
import { capture, THEME_VARIANTS } from "@/tests/e2e/support/capture";
import { deletePhotoLinks } from "@/tests/e2e/support/company";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { chooseOption, openInspectionsTab, scanTag } from "@/tests/e2e/support/inspection";
import { waitForText } from "@/tests/e2e/support/text";
import { getButton, pressButton } from "@/tests/e2e/support/wizard";

const getThumbnail = (page: Page, status: string) =>
  getButton(page, new RegExp(`^Photo 1: .*, ${status}$`)).first();

const openFailedInspection = async (page: Page) => {
  await openInspectionsTab(page);
  await pressButton(page, /^Failed: /);
  await pressButton(page, /^SC-0142, /);
};

const capturePlaceholder = async (page: Page, name: string, status: string) => {
  await getThumbnail(page, status).scrollIntoViewIfNeeded();
  await capture(page, `thumbnail-${name}`);
  await getThumbnail(page, status).click();
  await expect(getButton(page, "Next photo")).toBeVisible();
  await capture(page, `viewer-${name}`, THEME_VARIANTS);
};

test("captures a photo that is still uploading", async ({ company, openApp }) => {
  await deletePhotoLinks(company);
  const page = await openApp("supervisor");
  await openFailedInspection(page);
  await capturePlaceholder(page, "uploading", "Still uploading");
});

test("captures a photo that fails to load or needs signal", async ({ openApp }) => {
  const page = await openApp("supervisor", { controls: { mediaMode: "refusing" } });
  await openFailedInspection(page);
  await getThumbnail(page, "Didn't load").scrollIntoViewIfNeeded();
  await capture(page, "thumbnail-failed");

  await setAirplaneMode(page, true);
  await capturePlaceholder(page, "offline", "Needs signal");
  await setAirplaneMode(page, false);
  await waitForText(page, "Check your signal and try again.");
  await capture(page, "viewer-failed", THEME_VARIANTS);
});

test("captures a blocked camera and a photo whose file is missing", async ({ openApp }) => {
  const page = await openApp("foreman");
  const takePhoto = async () => {
    await getButton(page, /^Add a photo: /)
      .first()
      .click();
    await chooseOption(page, "Take photo");
  };
  await openInspectionsTab(page);
  await scanTag(page, "SC-0105");
  await takePhoto();
  await waitForText(page, "1 of 5 photos");
  await setControls(page, { cameraPermission: "blocked" });
  await takePhoto();
  await waitForText(page, "The camera is off for Putlog");
  await capture(page, "camera-blocked", THEME_VARIANTS);

  await page.evaluate(async () => Promise.all((await caches.keys()).map((name) => caches.delete(name))));
  await restartApp(page);
  await openTab(page, "Inspections");
  await pressButton(page, /^Resume SC-0105/);
  await capturePlaceholder(page, "missing", "Photo missing");
});
