import { expect, type Page } from "@playwright/test";

import { openTab } from "./appDriver";
import { getButton, pressButton } from "./wizard";

/** The picker ignores presses while it animates, so this repeats until it closes. */
export const pickOption = async (page: Page, openerName: string | RegExp, optionName: string | RegExp) => {
  await pressButton(page, openerName);
  const option = getButton(page, optionName);
  await expect(option).toBeVisible();
  await expect(async () => {
    if (await option.isVisible()) await option.click({ timeout: 2000 });
    await expect(option).toBeHidden({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
};

export const openLastWeek = async (page: Page) => {
  await openTab(page, "Reports");
  await expect(page.getByText("Updated just now").filter({ visible: true })).toBeVisible();
  await pickOption(page, /^Dates: /, "Last week");
  await expect(page.getByRole("switch", { name: "Approved only" }).first()).toBeVisible();
};
