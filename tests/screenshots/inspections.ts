import { HOUR_MS } from "@/src/domain/dates";
import { FIX_TIMEOUT_MS } from "@/src/domain/location";
import {
  drawSignature,
  openTab,
  restartApp,
  scanCode,
  setAirplaneMode,
  setControls,
} from "@/tests/e2e/support/appDriver";
import { capture, PHONE_VARIANTS, TABLET_VARIANTS, THEME_VARIANTS } from "@/tests/e2e/support/capture";
import { captureOverlay } from "@/tests/e2e/support/captureOverlay";
import { expect, test } from "@/tests/e2e/support/fixtures";
import {
  chooseOption,
  getAnswers,
  markRemainingItemsNotApplicable,
  openInspectionsTab,
  passRemainingItems,
  scanTag,
  signAndSubmit,
  TAG_POSITION,
} from "@/tests/e2e/support/inspection";
import { editSize, findTag, openSiteMap, waitForPin } from "@/tests/e2e/support/map";
import { waitForText, waitForToastEnd } from "@/tests/e2e/support/text";
import { getButton, pressButton } from "@/tests/e2e/support/wizard";

test("captures the tab, the picker and a stored inspection", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await openSiteMap(page);
  await openInspectionsTab(page);
  await capture(page, "tab", PHONE_VARIANTS);

  await pressButton(page, "Pick tag");
  await expect(getButton(page, /^SC-0101, /)).toBeVisible();
  await capture(page, "pick-list");
  await pressButton(page, "Show the map");
  await waitForPin(page, "SC-0142");
  await capture(page, "pick-map", THEME_VARIANTS);
  await pressButton(page, "Back");

  await pressButton(page, /^Failed: /);
  await pressButton(page, /^SC-0142, /);
  await expect(getButton(page, "Photo 1: Top rails and midrails in place")).toBeVisible();
  await capture(page, "detail");
  await getButton(page, "Show tag on map").scrollIntoViewIfNeeded();
  await capture(page, "detail-end", THEME_VARIANTS);
  await pressButton(page, "Back");

  await setControls(page, { storageMode: "failing" });
  await expect(getButton(page, "Retry").first()).toBeVisible();
  await capture(page, "tab-error", THEME_VARIANTS);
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
  await capture(page, "tab-approver", THEME_VARIANTS);
  await setAirplaneMode(page, true);
  await pressButton(page, /^SC-0098, /);
  await waitForText(page, "This inspection needs signal");
  await capture(page, "detail-offline", THEME_VARIANTS);
});

test("captures the scanner", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openInspectionsTab(page);
  await pressButton(page, "Scan tag");
  await expect(page.getByTestId("scanner-view")).toBeVisible();
  await capture(page, "scan");
  // The warning expires sooner than four captures can take, so each variant scans again.
  for (const variantName of THEME_VARIANTS) {
    await scanCode(page, "WIFI:S:Trailer;;");
    await waitForText(page, "That code is not a tag");
    await capture(page, "scan-not-a-tag", [variantName]);
    await expect(page.getByText("That code is not a tag")).toBeHidden();
  }
  await scanCode(page, "SC-0084");
  await waitForText(page, "SC-0084 is released");
  await capture(page, "scan-released", THEME_VARIANTS);
  await pressButton(page, "OK");
  await scanCode(page, "SC-0900");
  await waitForText(page, "Create tag here");
  await capture(page, "scan-unknown", [...THEME_VARIANTS, "narrow"]);
  await pressButton(page, "Create tag here");
  await expect(getButton(page, "Change location")).toBeVisible();
  await capture(page, "scan-create", THEME_VARIANTS);
  await pressButton(page, "Close");

  await setControls(page, { cameraPermission: "denied" });
  await waitForText(page, "Putlog needs the camera to scan");
  await capture(page, "scan-denied", THEME_VARIANTS);
  await setControls(page, { cameraPermission: "blocked" });
  await waitForText(page, "The camera is off for Putlog");
  await capture(page, "scan-blocked");
  await pressButton(page, "Type the number");
  await expect(page.getByLabel("Tag number")).toBeFocused();
  await pressButton(page, "Start inspection");
  await capture(page, "scan-type", THEME_VARIANTS);
});

test("captures a camera failure in the scanner", async ({ openApp }) => {
  const page = await openApp("foreman", { controls: { isCameraFailing: true } });
  await openInspectionsTab(page);
  await pressButton(page, "Scan tag");
  await waitForText(page, "The camera didn't start");
  await capture(page, "scan-failed");
});

test("captures a failed inspection", async ({ openApp }) => {
  const page = await openApp("foreman", { controls: { position: TAG_POSITION } });
  await openInspectionsTab(page);
  await setAirplaneMode(page, true);
  await scanTag(page, "SC-0105");
  await getAnswers(page, "Fail").nth(1).click();
  await waitForText(page, "Mark failed now");
  await capture(page, "first-fail", [...THEME_VARIANTS, "narrow"]);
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
  await captureOverlay(page, "photo-origin", getButton(page, /^Add a photo: /).first());
  await pressButton(page, /^Photo 1: /);
  await capture(page, "photo", THEME_VARIANTS);
  await pressButton(page, "Remove photo");
  await capture(page, "photo-remove", THEME_VARIANTS);
  await pressButton(page, "Cancel");
  await pressButton(page, "Close");
  await pressButton(page, "Pin and sign");
  await capture(page, "form-blank", THEME_VARIANTS);

  await pressButton(page, "Close");
  await waitForText(page, "Resume");
  await capture(page, "tab-draft");
  await pressButton(page, /^Resume SC-0105/);
  await passRemainingItems(page);
  await pressButton(page, "Pin and sign");
  await page.getByLabel(/^Action taken/).fill("Red tag hung and the ladder removed.");
  await capture(page, "sign-fail");
  await signAndSubmit(page);
  await waitForToastEnd(page, "Inspection submitted");
  await capture(page, "result-fail");
  await pressButton(page, "View inspection");
  await waitForText(page, "Failed items");
  await capture(page, "detail-unsent", THEME_VARIANTS);
});

test("captures previous failures and each location state", async ({ openApp }) => {
  const page = await openApp("foreman", { controls: { locationPermission: "blocked" } });
  await openSiteMap(page);
  await openInspectionsTab(page);
  await scanTag(page, "SC-0142");
  await capture(page, "form-previous-failure");
  await pressButton(page, "Close");

  await scanTag(page, "SC-0152");
  await passRemainingItems(page);
  await pressButton(page, "Pin and sign");
  await capture(page, "location-blocked");
  await setControls(page, { locationPermission: "granted", hasFix: false });
  await waitForText(page, "Finding your location");
  await capture(page, "location-searching", THEME_VARIANTS);
  await setControls(page, { hasFix: true, accuracyM: 85, position: TAG_POSITION });
  await waitForText(page, "Keep this reading");
  await capture(page, "location-warnings");
  await pressButton(page, "Drop pin on map");
  await waitForPin(page, "SC-0152");
  await capture(page, "location-picker", THEME_VARIANTS);
  await pressButton(page, "Pin here");
  await drawSignature(page);
  await capture(page, "sign-pass", THEME_VARIANTS);
  await pressButton(page, "Add a second signer");
  await page.getByLabel("Second signer's name").fill("Luis Herrera");
  await drawSignature(page);
  await capture(page, "second-signer", THEME_VARIANTS);
  await pressButton(page, "Submit inspection");
  await waitForToastEnd(page, "Inspection submitted");
  await capture(page, "result-pass", THEME_VARIANTS);
});

test("captures an old draft, a full disk and a GPS timeout", async ({ openApp }) => {
  const page = await openApp("foreman", { controls: { hasFix: false } });
  await openInspectionsTab(page);
  await setAirplaneMode(page, true);
  await scanTag(page, "SC-0105");
  await page.clock.install({ time: Date.now() + 9 * HOUR_MS });
  await restartApp(page);
  await openTab(page, "Inspections");
  await pressButton(page, /^Resume SC-0105/);
  await expect(getButton(page, "Start again")).toBeVisible();
  await capture(page, "form-old-draft");
  await pressButton(page, "Start again");
  await capture(page, "form-discard", THEME_VARIANTS);
  await pressButton(page, "Discard");
  await expect(getButton(page, "Start again")).toBeHidden();

  await setControls(page, { storageMode: "full" });
  await getAnswers(page, "Pass").first().click();
  await waitForText(page, "Not saved");
  await capture(page, "form-not-saved");
  await pressButton(page, "Close");
  await capture(page, "form-leave-unsaved", THEME_VARIANTS);
  await pressButton(page, "Keep editing");
  await setControls(page, { storageMode: "normal" });

  await passRemainingItems(page);
  await pressButton(page, "Pin and sign");
  await page.clock.fastForward(FIX_TIMEOUT_MS);
  await waitForText(page, "No GPS signal yet");
  await capture(page, "location-timeout");
});

test("captures passes that leave the tag failed, due or released", async ({ openApp }) => {
  const page = await openApp("supervisor", { controls: { position: TAG_POSITION } });
  /** Runs `changeTag` on the tag's sheet between the start of an inspection and its submission. */
  const captureResult = async (name: string, toastText: string, changeTag: () => Promise<void>) => {
    await pressButton(page, "Start inspection");
    await passRemainingItems(page);
    await pressButton(page, "Close");
    await changeTag();
    await waitForToastEnd(page, toastText);
    await page.getByRole("dialog", { name: "Tag SC-0105" }).getByRole("button", { name: "Close" }).click();
    await openTab(page, "Inspections");
    await pressButton(page, /^Resume SC-0105/);
    await pressButton(page, "Pin and sign");
    await capture(page, `sign-${name}`, THEME_VARIANTS);
    await signAndSubmit(page);
    await waitForToastEnd(page, "Inspection submitted");
    await capture(page, `result-${name}`);
    await pressButton(page, "Done");
    await openTab(page, "Map");
    await findTag(page, "SC-0105");
  };
  await openTab(page, "Map");
  await findTag(page, "SC-0105");

  await captureResult("still-due", "SC-0105 saved", () => editSize(page, "14 × 5 × 40 ft"));
  await captureResult("still-failed", "SC-0105 marked failed", async () => {
    await pressButton(page, "Mark failed");
    await page.getByLabel("What's wrong?").fill("Struck by a forklift at the north leg.");
    await pressButton(page, "Mark as failed");
  });
  await captureResult("released", "SC-0105 released", async () => {
    await pressButton(page, "Release");
    await pressButton(page, "Release tag");
  });
});

test("captures the confirmation of a checklist with only N/A answers", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openInspectionsTab(page);
  await scanTag(page, "SC-0105");
  await markRemainingItemsNotApplicable(page);
  await pressButton(page, "Pin and sign");
  await waitForText(page, "Every item is N/A");
  await capture(page, "all-not-applicable", [...THEME_VARIANTS, "narrow"]);
});
