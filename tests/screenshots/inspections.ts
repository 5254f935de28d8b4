import type { Page } from "@playwright/test";

import {
  drawSignature,
  openTab,
  scanCode,
  setAirplaneMode,
  setControls,
} from "@/tests/e2e/support/appDriver";
import { capture, PHONE_VARIANTS, TABLET_VARIANTS } from "@/tests/e2e/support/capture";
import { expect, test } from "@/tests/e2e/support/fixtures";
import {
  chooseOption,
  getAnswers,
  openInspectionsTab,
  passRemainingItems,
  scanTag,
  signAndSubmit,
  TAG_POSITION,
} from "@/tests/e2e/support/inspection";
import { waitForPin } from "@/tests/e2e/support/map";
import { getButton, pressButton } from "@/tests/e2e/support/wizard";

const waitForText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test("captures the tab, the picker and a stored inspection", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await openInspectionsTab(page);
  await capture(page, "tab", PHONE_VARIANTS);

  await pressButton(page, "Pick tag");
  await expect(getButton(page, /^SC-0101, /)).toBeVisible();
  await capture(page, "pick-list");
  await pressButton(page, "Show the map");
  await waitForPin(page, "SC-0142");
  await capture(page, "pick-map", ["phone", "tablet"]);
  await pressButton(page, "Back");

  await pressButton(page, /^Failed: /);
  await pressButton(page, /^SC-0142, /);
  await expect(getButton(page, "Photo 1: Top rails and midrails in place")).toBeVisible();
  await capture(page, "detail");
  await getButton(page, "Show tag on map").scrollIntoViewIfNeeded();
  await capture(page, "detail-end", ["phone", "phone-dark"]);
});

test("captures the list beside a detail", async ({ openApp }) => {
  const page = await openApp("foreman", { screen: "tablet" });
  await openInspectionsTab(page);
  await pressButton(page, /^Inspection of SC-0142, Failed/);
  await expect(getButton(page, "Photo 1: Top rails and midrails in place")).toBeVisible();
  await capture(page, "tab-detail", TABLET_VARIANTS);
});

test("captures an approver's tab and an inspection that needs signal", async ({ openApp }) => {
  const page = await openApp("approver");
  await openTab(page, "Inspections");
  await expect(getButton(page, /^SC-0151, /)).toBeVisible();
  await capture(page, "tab-approver", ["phone", "tablet"]);
  await setAirplaneMode(page, true);
  await pressButton(page, /^SC-0098, /);
  await waitForText(page, "This inspection needs signal");
  await capture(page, "detail-offline", ["phone"]);
});

test("captures the scanner", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openInspectionsTab(page);
  await pressButton(page, "Scan tag");
  await expect(page.getByTestId("scanner-view")).toBeVisible();
  await capture(page, "scan");
  await scanCode(page, "WIFI:S:Trailer;;");
  await waitForText(page, "That code is not a tag");
  await capture(page, "scan-not-a-tag", ["phone"]);
  await scanCode(page, "SC-0084");
  await waitForText(page, "SC-0084 is released");
  await capture(page, "scan-released", ["phone"]);
  await pressButton(page, "OK");
  await scanCode(page, "SC-0900");
  await waitForText(page, "Create tag here");
  await capture(page, "scan-unknown", ["phone", "narrow"]);
  await pressButton(page, "Cancel");

  await setControls(page, { cameraPermission: "blocked" });
  await waitForText(page, "The camera is off for Putlog");
  await capture(page, "scan-blocked", PHONE_VARIANTS);
  await pressButton(page, "Type the number");
  await pressButton(page, "Start inspection");
  await capture(page, "scan-type", ["phone"]);
});

test("captures a failed inspection", async ({ openApp }) => {
  const page = await openApp("foreman", { controls: { position: TAG_POSITION } });
  await openInspectionsTab(page);
  await setAirplaneMode(page, true);
  await scanTag(page, "SC-0105");
  await getAnswers(page, "Fail").nth(1).click();
  await waitForText(page, "Mark failed now");
  await capture(page, "first-fail", ["phone", "narrow"]);
  await pressButton(page, "When I submit");
  await getAnswers(page, "Pass").first().click();
  await page.getByLabel(/^Note: /).fill("North leg is out of plumb at lift 3.");
  for (const photoCount of [1, 2]) {
    await getButton(page, /^Add a photo: /)
      .nth(1)
      .click();
    await chooseOption(page, "Take photo");
    await waitForText(page, `${photoCount} of 5 photos`);
  }
  await capture(page, "form");
  await pressButton(page, /^Photo 1: /);
  await capture(page, "photo", ["phone", "tablet-dark"]);
  await pressButton(page, "Close");
  await pressButton(page, "Pin and sign");
  await capture(page, "form-blank", ["phone", "phone-dark"]);

  await pressButton(page, "Close");
  await waitForText(page, "Resume");
  await capture(page, "tab-draft", PHONE_VARIANTS);
  await pressButton(page, /^Resume SC-0105/);
  await passRemainingItems(page);
  await pressButton(page, "Pin and sign");
  await page.getByLabel(/^Action taken/).fill("Red tag hung and the ladder removed.");
  await capture(page, "sign-fail");
  await signAndSubmit(page);
  await capture(page, "result-fail");
  await pressButton(page, "View inspection");
  await waitForText(page, "Failed items");
  await capture(page, "detail-unsent", ["phone"]);
});

test("captures previous failures and each location state", async ({ openApp }) => {
  const page = await openApp("foreman", { controls: { locationPermission: "blocked" } });
  await openInspectionsTab(page);
  await scanTag(page, "SC-0142");
  await capture(page, "form-previous-failure", PHONE_VARIANTS);
  await pressButton(page, "Close");

  await scanTag(page, "SC-0152");
  await passRemainingItems(page);
  await pressButton(page, "Pin and sign");
  await capture(page, "location-blocked", PHONE_VARIANTS);
  await setControls(page, { locationPermission: "granted", hasFix: false });
  await waitForText(page, "Finding your location");
  await capture(page, "location-searching", ["phone"]);
  await setControls(page, { hasFix: true, accuracyM: 85, position: TAG_POSITION });
  await waitForText(page, "Keep this reading");
  await capture(page, "location-warnings", PHONE_VARIANTS);
  await pressButton(page, "Drop pin on map");
  await pressButton(page, "Pin here");
  await drawSignature(page);
  await capture(page, "sign-pass", ["phone", "phone-dark"]);
  await pressButton(page, "Add a second signer");
  await page.getByLabel("Second signer's name").fill("Luis Herrera");
  await drawSignature(page);
  await capture(page, "second-signer", ["phone"]);
  await pressButton(page, "Submit inspection");
  await waitForText(page, "SC-0152 passed");
  await capture(page, "result-pass", ["phone", "phone-dark"]);
});
