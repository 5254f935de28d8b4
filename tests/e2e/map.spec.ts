import { openTab, restartApp, setAirplaneMode, waitForExport } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { dragPin, editSize, findTag, getIsSiteImageDrawn, getMap, getPinColor } from "./support/map";
import { getButton, openHoursGrid, openNewSheet, pressButton } from "./support/wizard";

test("acceptance 9: a confirmed drag shows the old and new coordinates in the history, with source map", async ({
  openApp,
}) => {
  const page = await openApp("supervisor");
  await openTab(page, "Map");

  await dragPin(page, "SC-0150", { x: 0, y: -30 });
  await page.getByRole("button", { name: "Move tag" }).click();
  await page.getByRole("button", { name: "History" }).click();

  const sheet = page.getByRole("dialog", { name: "Tag SC-0150" });
  await expect(sheet.getByText("From 38.034151, -122.068333")).toBeInViewport();
  await expect(sheet.getByText(/^To 38\.034[4-7]\d\d, -122\.0683\d\d$/)).toBeInViewport();
  await expect(sheet.getByText("Source: map").first()).toBeInViewport();
  await expect(sheet.getByText("Not sent yet")).toBeHidden();
});

test("acceptance 10: shows the downloaded site map with its tags when offline", async ({ openApp }) => {
  const page = await openApp("foreman");
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: /site maps/i }).click();
  await expect(page.getByRole("button", { name: "Remove: Bayside Refinery" })).toBeVisible();

  await setAirplaneMode(page, true);
  await restartApp(page);
  await openTab(page, "Map");

  await expect(getMap(page)).toHaveAttribute("data-base-layer", "siteMap");
  await expect.poll(() => getIsSiteImageDrawn(page)).toBe(true);
  await expect.poll(() => getPinColor(page, "SC-0142")).toBe("#DC2626");
});

test("shares the label of the open tag", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openTab(page, "Map");
  await findTag(page, "SC-0150");
  await pressButton(page, "History");

  await pressButton(page, "Print label");
  await pressButton(page, "Share 1 label");

  expect((await waitForExport(page)).content).toContain("SC-0150");
});

test("lists a tag that was edited in the Extras step on the sheet", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openNewSheet(page);
  await openHoursGrid(page);
  await pressButton(page, "Set everyone to 8 hours");
  await pressButton(page, "Next: Extras");

  await pressButton(page, "Edit a tag");
  await findTag(page, "SC-0101");
  await editSize(page, "10 × 7 × 33 ft");
  await page.getByRole("dialog", { name: "Tag SC-0101" }).getByRole("button", { name: "Close" }).click();

  await expect(getButton(page, /^SC-0101, Inspect before use/)).toBeVisible();
});
