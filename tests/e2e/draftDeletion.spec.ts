import { restartApp } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { getButton, pressButton } from "./support/wizard";

test("acceptance 11: only a draft can be deleted, and deleting removes it", async ({ openApp }) => {
  const page = await openApp("foreman");
  await expect(getButton(page, /Sent back$/)).toBeVisible();
  await expect(getButton(page, /^Delete/)).toHaveCount(1);

  await pressButton(page, /^Delete the draft/);
  await pressButton(page, "Delete");
  await expect(getButton(page, /Draft$/)).toHaveCount(0);

  await restartApp(page);
  await expect(getButton(page, /Sent back$/)).toBeVisible();
  await expect(getButton(page, /Draft$|^Delete/)).toHaveCount(0);

  await pressButton(page, /Sent back$/);
  await expect(getButton(page, "Edit and resubmit")).toBeVisible();
  await expect(getButton(page, /^Delete/)).toHaveCount(0);
});
