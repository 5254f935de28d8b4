import type { Page } from "@playwright/test";

import { openTab, restartApp } from "./support/appDriver";
import { expect, test } from "./support/fixtures";

const DARK_BACKGROUND = "rgb(11, 13, 18)";
const DARK_TEXT = "rgb(241, 245, 249)";
const LIGHT_SURFACES = ["rgb(246, 247, 249)", "rgb(255, 255, 255)", "rgb(240, 242, 246)"];
const TAB_NAMES = ["Inspections", "Map", "Reports", "Approvals", "Timesheets"];
/** Smaller elements, such as a switch's thumb, are white in both themes. */
const MIN_SURFACE_SIZE = 40;

const listSurfaceColors = (page: Page) =>
  page
    .locator("#root div")
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => element.offsetWidth >= minSize && element.offsetHeight >= minSize)
          .map((element) => getComputedStyle(element).backgroundColor),
      MIN_SURFACE_SIZE,
    );

const selectDarkTheme = async (page: Page) => {
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("button", { name: "Back", exact: true }).click();
};

test("acceptance 12: the dark theme re-renders every tab in the dark palette", async ({ openApp }) => {
  const page = await openApp("allRoles");
  for (const name of TAB_NAMES) await openTab(page, name);

  await selectDarkTheme(page);

  for (const name of TAB_NAMES) {
    await openTab(page, name);
    await expect(page.getByRole("tab", { name, selected: true })).toBeVisible();
    const colors = await listSurfaceColors(page);
    expect(colors, name).toContain(DARK_BACKGROUND);
    expect(
      colors.filter((color) => LIGHT_SURFACES.includes(color)),
      name,
    ).toEqual([]);
  }
});

test("keeps the dark theme after a restart", async ({ openApp }) => {
  const page = await openApp("foreman");
  await selectDarkTheme(page);

  await restartApp(page);

  await expect(page.getByRole("heading", { name: "Timesheets", exact: true })).toHaveCSS("color", DARK_TEXT);
});
