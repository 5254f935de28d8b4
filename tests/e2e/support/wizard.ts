import type { Page } from "@playwright/test";

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const pressButton = (page: Page, name: string | RegExp) => getButton(page, name).last().click();

export const pressKeys = async (page: Page, ...keys: string[]) => {
  for (const key of keys) await pressButton(page, key);
};

/** Waits for the first pull to bring the last sheet, which supplies the job and the crew. */
export const openNewSheet = async (page: Page) => {
  await getButton(page, /^Repeat last sheet/)
    .first()
    .waitFor();
  await pressButton(page, "New");
};

export const linkTask = async (page: Page, name: RegExp) => {
  await pressButton(page, "Link a task");
  await pressButton(page, name);
};

/** From the job step, copies the last crew and adds the cost code Erect. */
export const openHoursGrid = async (page: Page) => {
  await pressButton(page, "Next: Crew");
  await pressButton(page, /^Copy the last crew/);
  await pressButton(page, "Next: Hours");
  await pressButton(page, /^Erect, /);
};

export const dismissNotificationPrompt = async (page: Page) => {
  await pressButton(page, "Not now");
  await getButton(page, "Not now").waitFor({ state: "hidden" });
};
