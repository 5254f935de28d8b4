import { restartApp, setControls, signIn } from "@/tests/e2e/support/appDriver";
import { capture, PHONE_VARIANTS } from "@/tests/e2e/support/capture";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { waitForText } from "@/tests/e2e/support/text";
import { pressButton } from "@/tests/e2e/support/wizard";

test("captures sign-in and the first Home screen", async ({ company, openDevice }) => {
  const page = await openDevice();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await capture(page, "sign-in");

  await signIn(page, company.logins.allRoles);
  await expect(page.getByRole("tab", { name: /^Approvals, \d+ waiting/ })).toBeVisible();
  await capture(page, "home");

  await page.getByRole("button", { name: /All jobs/ }).click();
  await expect(page.getByRole("button", { name: "Cancel" })).toBeInViewport({ ratio: 1 });
  // The picker keeps the theme and language with which it opened.
  await capture(page, "option-picker", ["phone", "narrow", "tablet"]);
});

test("captures a failed start and the crash screen", async ({ openApp }) => {
  const page = await openApp("foreman");
  await setControls(page, { storageMode: "failing" });
  await restartApp(page);
  await waitForText(page, "Retry");
  await capture(page, "start-failed", PHONE_VARIANTS);

  await setControls(page, { storageMode: "normal" });
  await pressButton(page, "Retry");
  await waitForText(page, /Sent back/);
  // No input makes a screen throw, so this breaks number formatting and then causes a render.
  await page.evaluate(
    () => void Object.defineProperty(Intl.NumberFormat.prototype, "format", { value: null }),
  );
  await setControls(page, { languageTags: ["es-US"] });
  await expect(page.getByRole("tab")).toHaveCount(0);
  await capture(page, "crash", PHONE_VARIANTS);
});
