import { expect, type Locator, type Page } from "@playwright/test";

import { setControls } from "./appDriver";
import { capture } from "./capture";
import { getButton } from "./wizard";

const CANCEL_LABEL = /^(Cancel|Cancelar|Keep editing|Seguir editando|Go back|Volver)$/;

/**
 * Captures the dialog or picker that `trigger` opens, and then cancels it. An overlay keeps the language and
 * theme in which it was opened, so it is opened once for each. `selectOption` chooses the picker's
 * option that opens the dialog to capture.
 */
export const captureOverlay = async (
  page: Page,
  name: string,
  trigger: Locator,
  selectOption?: () => Promise<void>,
) => {
  const captureVariants = async (variantNames: Parameters<typeof capture>[2]) => {
    if (selectOption) {
      await selectOption();
      await expect(page.getByRole("alertdialog")).toBeVisible();
    }
    const cancelButton = getButton(page, CANCEL_LABEL);
    await expect(cancelButton).toBeInViewport();
    await capture(page, name, variantNames);
    await cancelButton.click();
    await expect(cancelButton).toBeHidden();
  };

  // The locator matches an English label, so it is resolved before the language changes.
  const triggerHandle = await trigger.elementHandle();
  await setControls(page, { languageTags: ["es-US"] });
  await triggerHandle!.click();
  await captureVariants(["spanish"]);

  await page.emulateMedia({ colorScheme: "dark" });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await trigger.click();
  await captureVariants(["phone-dark", "tablet-dark"]);

  await trigger.click();
  await captureVariants(["phone", "tablet"]);
};
