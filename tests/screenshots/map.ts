import type { Page } from "@playwright/test";

import { openTab, setAirplaneMode, setControls } from "@/tests/e2e/support/appDriver";
import { capture, PHONE_VARIANTS, TABLET_VARIANTS } from "@/tests/e2e/support/capture";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { dragPin, getIsSiteImageDrawn, longPressAt, pressPin, waitForPin } from "@/tests/e2e/support/map";
import { openHoursGrid, pressButton } from "@/tests/e2e/support/wizard";

const openSiteMap = async (page: Page) => {
  await openTab(page, "Map");
  await pressButton(page, "Map layer");
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await expect(async () => {
    await page.getByRole("button", { name: "Site map" }).click({ timeout: 1000 });
    await expect(page.getByRole("button", { name: "Site map" })).toBeHidden({ timeout: 1000 });
  }).toPass();
  await expect.poll(() => getIsSiteImageDrawn(page)).toBe(true);
};

const findTag = async (page: Page, tagNumber: string) => {
  await page.getByRole("searchbox", { name: "Find a tag" }).fill(tagNumber);
  await pressButton(page, new RegExp(`^${tagNumber},`));
};

const editSize = async (page: Page, size: string) => {
  await pressButton(page, "Edit");
  await page.getByLabel("Size", { exact: true }).fill(size);
  await pressButton(page, "Save");
};

test("captures the map, its list and the tag sheet", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await openSiteMap(page);
  await waitForPin(page, "SC-0142");
  await capture(page, "map");

  await pressPin(page, "SC-0142");
  await expect(page.getByRole("button", { name: "Start inspection" })).toBeInViewport();
  await capture(page, "sheet");
  await pressButton(page, "History");
  await capture(page, "history", PHONE_VARIANTS);
  await pressButton(page, "Close");

  await pressButton(page, "Show as a list");
  await expect(page.getByRole("button", { name: /^SC-0101,/ })).toBeVisible();
  await capture(page, "list", PHONE_VARIANTS);
  await page.getByRole("searchbox", { name: "Find a tag" }).fill("SC-9");
  await expect(page.getByText("No tags match")).toBeVisible();
  await capture(page, "no-match", ["phone", "tablet"]);
});

test("captures the tag forms", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await openSiteMap(page);
  await dragPin(page, "SC-0150", { x: 10, y: -30 });
  await expect(page.getByRole("button", { name: "Move tag" })).toBeVisible();
  await capture(page, "move-confirmation", ["phone"]);
  await pressButton(page, "Cancel");

  await longPressAt(page, await waitForPin(page, "SC-0150"));
  await capture(page, "drag", PHONE_VARIANTS);
  await pressButton(page, "Use crosshair");
  await waitForPin(page, "SC-0150");
  await capture(page, "crosshair");
  await pressButton(page, "Close");

  await pressButton(page, "New tag");
  await capture(page, "create");
  await pressButton(page, "Create tag");
  await capture(page, "create-errors", ["phone"]);
  await pressButton(page, "Close");

  await findTag(page, "SC-0104");
  await pressButton(page, "Edit");
  await capture(page, "edit", PHONE_VARIANTS);
  await pressButton(page, "Close");
  await pressButton(page, "Mark failed");
  await capture(page, "mark-failed", PHONE_VARIANTS);
});

test("captures site map downloads and the offline map", async ({ openApp }) => {
  const page = await openApp("supervisor");
  await pressButton(page, "Settings");
  await pressButton(page, /site maps/i);
  await pressButton(page, "Remove: Bayside Refinery");
  await pressButton(page, "Remove map");
  await setControls(page, { mediaMode: "slow" });
  await pressButton(page, "Download: Bayside Refinery");
  await capture(page, "site-maps-downloading", ["phone"]);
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
    await openTab(devicePage, "Map");
    await findTag(devicePage, "SC-0117");
  }
  await setAirplaneMode(page, true);
  await editSize(page, "14 × 7 × 20 ft");
  await editSize(otherPage, "14 × 7 × 26 ft");
  await expect(otherPage.getByText("To 14 × 7 × 26 ft")).toBeAttached();
  await expect(otherPage.getByText("Not sent yet")).toBeHidden();
  await setAirplaneMode(page, false);

  await expect(page.getByRole("button", { name: "Keep mine" })).toBeVisible();
  await capture(page, "conflict");
});

test("captures a duplicate number", async ({ openApp }) => {
  const [page, otherPage] = [await openApp("foreman"), await openApp("secondForeman")];
  await setAirplaneMode(page, true);
  for (const devicePage of [page, otherPage]) {
    await openTab(devicePage, "Map");
    await pressButton(devicePage, "New tag");
    await devicePage.getByLabel("Tag number").fill("SC-0300");
    await pressButton(devicePage, "Frame");
    await devicePage
      .getByLabel("Description")
      .fill(devicePage === page ? "Pump row" : "Pipe rack, north side");
    await pressButton(devicePage, "Set on map");
    await pressButton(devicePage, "Use this spot");
    await pressButton(devicePage, "Create tag");
    await expect(devicePage.getByText("Tag created")).toBeAttached();
  }
  await expect(otherPage.getByText("Not sent yet")).toBeHidden();
  await setAirplaneMode(page, false);

  await expect(page.getByRole("button", { name: "Renumber mine" })).toBeVisible();
  await capture(page, "duplicate", PHONE_VARIANTS);

  await pressPin(page, "SC-0300");
  await expect(page.getByText("2 tags here")).toBeVisible();
  await capture(page, "overlapping-pins", PHONE_VARIANTS);
});

test("captures a tag edit from a timesheet", async ({ openApp }) => {
  const page = await openApp("foreman");
  await pressButton(page, "New");
  await openHoursGrid(page);
  await pressButton(page, "Set everyone to 8 hours");
  await pressButton(page, "Next: Extras");
  await pressButton(page, "Edit a tag");
  await expect(page.getByRole("button", { name: /^SC-0101,/ })).toBeVisible();
  await capture(page, "timesheet-search", PHONE_VARIANTS);
  await pressButton(page, /^SC-0101,/);
  await editSize(page, "10 × 7 × 33 ft");
  await expect(page.getByText("Source: timesheet")).toBeAttached();
  await capture(page, "timesheet-sheet", PHONE_VARIANTS);
  await pressButton(page, "Close");
  await capture(page, "timesheet-tags", PHONE_VARIANTS);
});

test("captures the side panel on a tablet", async ({ openApp }) => {
  const page = await openApp("approver", { screen: "tablet" });
  await openSiteMap(page);
  await waitForPin(page, "SC-0142");
  await capture(page, "side-list", TABLET_VARIANTS);
  await pressButton(page, /^SC-0101,/);
  await capture(page, "side-panel", TABLET_VARIANTS);
});
