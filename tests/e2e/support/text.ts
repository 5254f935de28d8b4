import { expect, type Page } from "@playwright/test";

export const waitForText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** Waits until the toast has appeared and gone, because it covers the screen's header. */
export const waitForToastEnd = async (page: Page, text: string) => {
  const toast = page.getByText(text, { exact: true });
  await expect(toast).toBeAttached();
  await expect(page.locator("[aria-hidden=true]").getByText(text, { exact: true })).toBeAttached();
  await expect(toast).not.toBeInViewport();
};
