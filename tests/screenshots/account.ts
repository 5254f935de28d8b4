import { getAuth } from "firebase-admin/auth";

import { getJobId, getUserId } from "@/admin/input/keys";
import { restartApp, setAirplaneMode, setControls, submitSignIn } from "@/tests/e2e/support/appDriver";
import { capture, DIALOG_VARIANTS, PHONE_VARIANTS } from "@/tests/e2e/support/capture";
import { getEmulatorApp, updateUser } from "@/tests/e2e/support/company";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { waitForText } from "@/tests/e2e/support/text";
import { getButton } from "@/tests/e2e/support/wizard";

const QUERY_URL = /:runQuery/;

test("captures the sign-in refusals and the password reset", async ({ company, openDevice }) => {
  const page = await openDevice();
  await getButton(page, "Sign in").click();
  await capture(page, "sign-in-invalid", PHONE_VARIANTS);

  await submitSignIn(page, { ...company.logins.foreman, password: "incorrect" });
  await expect(page.getByText(/Wrong email or password/)).toBeVisible();
  await capture(page, "sign-in-refused", ["phone", "phone-dark"]);

  await getButton(page, "Forgot password?").click();
  await expect(getButton(page, "Send link")).toBeInViewport({ ratio: 1 });
  await capture(page, "password-reset");
  await getButton(page, "Send link").click();
  await expect(page.getByText("Check your email")).toBeVisible();
  await capture(page, "password-reset-sent", ["phone"]);
});

test("captures the first download", async ({ company, openDevice }) => {
  const page = await openDevice();
  await page.route(QUERY_URL, (route) => route.abort());
  await submitSignIn(page, company.logins.foreman);
  await expect(page.getByText("The download stopped")).toBeVisible();
  await capture(page, "download-stopped");

  // A handler that never answers keeps the download running.
  await page.route(QUERY_URL, () => undefined);
  await getButton(page, "Retry").click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await capture(page, "download");
});

test("captures settings and sign-out", async ({ openApp }) => {
  const page = await openApp("allRoles");
  await getButton(page, "Settings").click();
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await capture(page, "settings");

  await getButton(page, /^Sync,/).click();
  await waitForText(page, "Everything is sent");
  await capture(page, "all-sent");
  await getButton(page, "Back").click();

  await setControls(page, { notificationPermission: "blocked" });
  await restartApp(page);
  await getButton(page, "Settings").click();
  await capture(page, "notifications-blocked", PHONE_VARIANTS);
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture(page, "sign-out", DIALOG_VARIANTS);
});

test("captures changed access and a disabled account", async ({ company, openApp }) => {
  const page = await openApp("foreman");
  await updateUser(company, "foreman", { roles: ["foreman", "approver"], jobIds: [getJobId("J-2207")] });
  await restartApp(page);
  await expect(page.getByText("Your access changed")).toBeVisible();
  await capture(page, "access-changed");
  await getButton(page, "OK").click();
  await expect(page.getByText("Your access changed")).toBeHidden();

  await setAirplaneMode(page, true);
  await updateUser(company, "foreman", { active: false });
  await setAirplaneMode(page, false);
  // The suggestion disappears when the revoked profile has been stored.
  await expect(getButton(page, /^Repeat last sheet/)).toHaveCount(0);
  await restartApp(page);
  await getButton(page, "Account turned off").click();
  await waitForText(page, "Everything is sent");
  await capture(page, "account-disabled", PHONE_VARIANTS);
});

test("captures an expired session", async ({ company, openApp }) => {
  const page = await openApp("foreman");
  await waitForText(page, /Sent back/);
  await getAuth(getEmulatorApp()).deleteUser(getUserId(company.companyId, company.logins.foreman.email));
  await restartApp(page);
  await expect(getButton(page, "Sign in again")).toBeVisible();
  await capture(page, "session-expired", ["phone"]);

  await getButton(page, "Sign in again").click();
  await expect(getButton(page, "Forgot password?")).toBeInViewport({ ratio: 1 });
  await capture(page, "sign-in-again");
  await getButton(page, "Close").click();
  await capture(page, "session-expired-items", ["phone"]);
});
