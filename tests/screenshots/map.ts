import { SCREEN_SIZES } from "@/dev/browser/simulatedDevice";
import { openTab, restartApp, setAirplaneMode, setControls } from "@/tests/e2e/support/appDriver";
import { capture, PHONE_VARIANTS, TABLET_VARIANTS, THEME_VARIANTS } from "@/tests/e2e/support/capture";
import { captureOverlay } from "@/tests/e2e/support/captureOverlay";
import { deleteTags, updateUser } from "@/tests/e2e/support/company";
import { expect, test } from "@/tests/e2e/support/fixtures";
import {
  dragPin,
  editSize,
  findTag,
  longPressAt,
  openSiteMap,
  pressPin,
  waitForPin,
} from "@/tests/e2e/support/map";
import { suspendMediaRequests } from "@/tests/e2e/support/network";
import { waitForText, waitForToastEnd } from "@/tests/e2e/support/text";
import { getButton, openHoursGrid, openNewSheet, pressButton } from "@/tests/e2e/support/wizard";

test("captures the map, its list and the tag sheet", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await openSiteMap(page);
  await waitForPin(page, "SC-0142");
  await capture(page, "map", PHONE_VARIANTS);

  await pressPin(page, "SC-0142");
  await expect(page.getByRole("button", { name: "Start inspection" })).toBeInViewport();
  await capture(page, "sheet");
  await pressButton(page, "History");
  await capture(page, "history", PHONE_VARIANTS);
  await getButton(page, "Print label").scrollIntoViewIfNeeded();
  await capture(page, "sheet-end", ["phone", "phone-dark"]);
  await pressButton(page, "Release");
  await capture(page, "release", THEME_VARIANTS);
  await pressButton(page, "Release tag");
  await waitForToastEnd(page, "SC-0142 released");
  await capture(page, "released", THEME_VARIANTS);
  await pressButton(page, "Restore");
  await capture(page, "restore", THEME_VARIANTS);
  await pressButton(page, "Cancel");
  await pressButton(page, "Close");

  await pressButton(page, "Show as a list");
  await expect(page.getByRole("button", { name: /^SC-0101,/ })).toBeVisible();
  await capture(page, "list", PHONE_VARIANTS);
  await page.getByRole("searchbox", { name: "Find a tag" }).fill("SC-9");
  await expect(page.getByText("No tags match")).toBeVisible();
  await capture(page, "no-match", THEME_VARIANTS);
  await setControls(page, { storageMode: "failing" });
  await pressButton(page, /^Due \d/);
  await expect(getButton(page, "Retry")).toBeVisible();
  await capture(page, "list-error", THEME_VARIANTS);
});

test("captures the tag forms", async ({ openApp }) => {
  const page = await openApp("supervisor", { controls: { locationPermission: "blocked" } });
  await openSiteMap(page);
  await pressButton(page, "My location");
  await waitForText(page, "Location is off for Putlog");
  await capture(page, "location-denied", THEME_VARIANTS);
  await pressButton(page, "Cancel");
  await captureOverlay(page, "layers", getButton(page, "Map layer"));

  await dragPin(page, "SC-0150", { x: 10, y: -30 });
  await expect(page.getByRole("button", { name: "Move tag" })).toBeVisible();
  await capture(page, "move-confirmation", THEME_VARIANTS);
  await pressButton(page, "Cancel");

  await longPressAt(page, await waitForPin(page, "SC-0150"));
  await capture(page, "drag");
  await pressButton(page, "Use crosshair");
  await waitForPin(page, "SC-0150");
  await capture(page, "crosshair");
  await pressButton(page, "Close");

  await pressButton(page, "New tag");
  await capture(page, "create");
  await pressButton(page, "Create tag");
  await capture(page, "create-errors", THEME_VARIANTS);
  await pressButton(page, "Frame");
  await pressButton(page, "Close");
  await capture(page, "discard-changes", THEME_VARIANTS);
  await pressButton(page, "Discard");

  await findTag(page, "SC-0104");
  await pressButton(page, "Edit");
  await capture(page, "edit");
  await pressButton(page, "Close");
  await pressButton(page, "Mark failed");
  await capture(page, "mark-failed");
});

test("captures site map downloads and the offline map", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await pressButton(page, "Settings");
  await pressButton(page, /site maps/i);
  await pressButton(page, "Remove: Bayside Refinery");
  await capture(page, "site-maps-remove", THEME_VARIANTS);
  await pressButton(page, "Remove map");
  await suspendMediaRequests(page);
  await pressButton(page, "Download: Bayside Refinery");
  await capture(page, "site-maps-downloading", THEME_VARIANTS);
  await pressButton(page, "Cancel: Bayside Refinery");
  await setAirplaneMode(page, true);
  await pressButton(page, "Download: Bayside Refinery");
  await expect(page.getByRole("button", { name: "Retry: Bayside Refinery" })).toBeVisible();
  await capture(page, "site-maps-failed");

  await pressButton(page, "Back");
  await pressButton(page, "Back");
  await openTab(page, "Map");
  await waitForPin(page, "SC-0142");
  await capture(page, "offline-without-map");
});

test("captures a stale edit", async ({ openApp }) => {
  const [page, otherPage] = [await openApp("foreman"), await openApp("secondForeman")];
  for (const devicePage of [page, otherPage]) {
    await openSiteMap(devicePage);
    await findTag(devicePage, "SC-0117");
  }
  await setAirplaneMode(page, true);
  await editSize(page, "14 × 7 × 20 ft");
  await editSize(otherPage, "14 × 7 × 26 ft");
  await expect(otherPage.getByText("To 14 × 7 × 26 ft")).toBeAttached();
  await expect(otherPage.getByText("Not sent yet")).toBeHidden();
  await setAirplaneMode(page, false);

  await expect(page.getByRole("button", { name: "Keep mine" })).toBeVisible();
  await waitForToastEnd(page, "SC-0117 saved");
  await capture(page, "conflict");
});

test("captures a refused change", async ({ company, openApp }) => {
  const page = await openApp("supervisor");
  await openSiteMap(page);
  await findTag(page, "SC-0101");
  await setAirplaneMode(page, true);
  await pressButton(page, "Release");
  await pressButton(page, "Release tag");
  await updateUser(company, "supervisor", { roles: ["foreman"] });
  await waitForToastEnd(page, "SC-0101 released");
  await setAirplaneMode(page, false);

  await expect(getButton(page, "Discard my change")).toBeVisible();
  await capture(page, "refused");
  await pressButton(page, "Discard my change");
  await capture(page, "refused-discard", THEME_VARIANTS);
});

test("captures both tabs with an empty site and with no sites", async ({ company, openApp }) => {
  await deleteTags(company);
  const page = await openApp("newForeman");
  const captureTabs = async (name: string, text: string) => {
    for (const tabName of ["Inspections", "Map"]) {
      await openTab(page, tabName);
      await expect(page.getByText(text).last()).toBeVisible();
      await capture(page, `${name}-${tabName.toLowerCase()}`);
    }
  };
  await openSiteMap(page);
  await captureTabs("empty-site", "No tags on this site yet");

  await updateUser(company, "newForeman", { jobIds: [], siteIds: [] });
  await restartApp(page);
  await captureTabs("no-sites", "No sites yet");
});

test("captures a duplicate number", async ({ openApp }) => {
  const [page, otherPage] = [await openApp("foreman"), await openApp("secondForeman")];
  await openSiteMap(page);
  await openTab(otherPage, "Map");
  await setAirplaneMode(page, true);
  for (const devicePage of [page, otherPage]) {
    await pressButton(devicePage, "New tag");
    await devicePage.getByLabel("Tag number").fill("SC-0300");
    await pressButton(devicePage, "Frame");
    await devicePage
      .getByLabel("Description")
      .fill(devicePage === page ? "Pump row" : "Pipe rack, north side");
    await expect(getButton(devicePage, "Change location")).toBeVisible();
    await pressButton(devicePage, "Create tag");
    await expect(devicePage.getByText("Tag created")).toBeAttached();
  }
  await expect(otherPage.getByText("Not sent yet")).toBeHidden();
  await setAirplaneMode(page, false);

  await expect(page.getByRole("button", { name: "Renumber mine" })).toBeVisible();
  await waitForToastEnd(page, "SC-0300 created");
  await capture(page, "duplicate");
  // The form closes when the layout changes between the sheet and the side panel.
  for (const [size, variantNames] of [
    [SCREEN_SIZES.tablet, TABLET_VARIANTS],
    [SCREEN_SIZES.phone, PHONE_VARIANTS],
  ] as const) {
    await page.setViewportSize(size);
    await pressButton(page, "Renumber mine");
    await expect(page.getByLabel("New tag number")).toBeInViewport();
    await capture(page, "renumber", variantNames);
    await pressButton(page, "Close");
    await expect(page.getByLabel("New tag number")).toBeHidden();
  }

  await pressPin(page, "SC-0300");
  await expect(getButton(page, /^SC-0300, .*Pipe rack/)).toBeVisible();
  await capture(page, "overlapping-pins");
});

test("captures a tag edit from a timesheet", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openNewSheet(page);
  await openHoursGrid(page);
  await pressButton(page, "Set everyone to 8 hours");
  await pressButton(page, "Next: Extras");
  await pressButton(page, "Edit a tag");
  await expect(page.getByRole("button", { name: /^SC-0101,/ })).toBeVisible();
  await capture(page, "timesheet-search");
  await page.getByRole("searchbox").fill("SC-0900");
  await waitForText(page, "No tags match");
  await capture(page, "timesheet-no-match", THEME_VARIANTS);
  await findTag(page, "SC-0101");
  await editSize(page, "10 × 7 × 33 ft");
  await waitForToastEnd(page, "SC-0101 saved");
  await capture(page, "timesheet-sheet");
  await pressButton(page, "Close");
  await getButton(page, "Edit a tag").scrollIntoViewIfNeeded();
  await capture(page, "timesheet-tags", THEME_VARIANTS);
});

test("captures the side panel on a tablet", async ({ openApp }) => {
  const page = await openApp("approver", { screen: "tablet" });
  await openSiteMap(page);
  await waitForPin(page, "SC-0142");
  await capture(page, "side-list", TABLET_VARIANTS);
  await pressButton(page, /^SC-0101,/);
  await capture(page, "side-panel", TABLET_VARIANTS);
});
