import { signIn } from "@/tests/e2e/support/appDriver";
import { capture } from "@/tests/e2e/support/capture";
import { expect, test } from "@/tests/e2e/support/fixtures";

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
