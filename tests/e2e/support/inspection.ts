import { expect, type Page } from "@playwright/test";

import { drawSignature, openTab, scanCode } from "./appDriver";
import { getButton, pressButton } from "./wizard";

/** The position of the demo tag SC-0105, a frame scaffold that has passed. */
export const TAG_POSITION = { lat: 38.037587, lng: -122.070186 };

export const getAnswers = (page: Page, answer: string) =>
  page.getByRole("radio", { name: new RegExp(`^${answer}: `) });

/** Resolves once the site's tags have been pulled. */
export const openInspectionsTab = async (page: Page) => {
  await openTab(page, "Inspections");
  await expect(getButton(page, /^SC-0151, /)).toBeVisible();
};

export const scanTag = async (page: Page, tagNumber: string) => {
  await pressButton(page, "Scan tag");
  await scanCode(page, tagNumber);
  await expect(getButton(page, "Pin and sign")).toBeVisible();
};

/** The picker ignores presses while it animates, so this repeats until it closes. */
export const chooseOption = (page: Page, name: string) =>
  expect(async () => {
    await getButton(page, name).click({ timeout: 1000 });
    await expect(getButton(page, name)).toBeHidden({ timeout: 1000 });
  }).toPass();

/** The list is virtualized, so it is scrolled until every section has been passed. */
export const passRemainingItems = (page: Page) =>
  expect(async () => {
    const action = getButton(page, /^Pass the rest: /).first();
    if (await action.isVisible()) {
      await action.click({ timeout: 1000 });
    } else {
      await page.mouse.move(180, 400);
      await page.mouse.wheel(0, 500);
    }
    expect(await page.getByText("All answered").isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

/** The list is virtualized, so "Pin and sign" is pressed to scroll to the first blank item. */
export const markRemainingItemsNotApplicable = (page: Page) =>
  expect(async () => {
    const answer = page.getByRole("radio", { name: /^N\/A: /, checked: false }).first();
    while (await answer.isVisible()) await answer.click({ timeout: 5000 });
    const isComplete = await page.getByText("All answered").isVisible();
    if (!isComplete) await pressButton(page, "Pin and sign");
    expect(isComplete).toBe(true);
  }).toPass({ intervals: [100], timeout: 60_000 });

export const signAndSubmit = async (page: Page) => {
  await drawSignature(page);
  await pressButton(page, "Submit inspection");
  await expect(getButton(page, "Scan next")).toBeVisible();
};
