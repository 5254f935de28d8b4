import type { Page } from "@playwright/test";
import { getApps } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";

import { getJobId, getUserId } from "@/admin/input/keys";
import type { DemoCopy } from "@/dev/demo/loadDemoCompanies";
import type { UserProfile } from "@/src/domain/company";
import { getDocumentPath } from "@/src/domain/documents";
import {
  openTab,
  restartApp,
  setAirplaneMode,
  setControls,
  submitSignIn,
} from "@/tests/e2e/support/appDriver";
import { capture, PHONE_VARIANTS } from "@/tests/e2e/support/capture";
import { expect, test } from "@/tests/e2e/support/fixtures";

const QUERY_URL = /:runQuery/;

const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });

/** The `company` fixture has initialized the only firebase-admin app, for the emulators. */
const getEmulatorApp = () => getApps()[0]!;

const getForemanId = ({ companyId, logins }: DemoCopy) => getUserId(companyId, logins.foreman.email);

const updateForeman = (company: DemoCopy, fields: Partial<UserProfile>) =>
  getFirestore(getEmulatorApp())
    .doc(getDocumentPath(company.companyId, "users", getForemanId(company)))
    .update({ ...fields, updatedAt: FieldValue.serverTimestamp() });

const waitForToastEnd = (page: Page) => expect(page.getByText(/^SC-\d+ saved$/)).not.toBeInViewport();

const editTagSize = async (page: Page, tagNumber: string, size: string) => {
  await openTab(page, "Map");
  await page.getByRole("searchbox", { name: "Find a tag" }).fill(tagNumber);
  await getButton(page, new RegExp(`^${tagNumber},`)).click();
  await getButton(page, "Edit").click();
  await page.getByLabel("Size", { exact: true }).fill(size);
  await getButton(page, "Save").click();
  await expect(page.getByText(`To ${size}`)).toBeAttached();
  await getButton(page, "Close").click();
  await openTab(page, "Timesheets");
};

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
  await capture(page, "all-sent");
  await getButton(page, "Back").click();

  await setControls(page, { notificationPermission: "blocked" });
  await restartApp(page);
  await getButton(page, "Settings").click();
  await capture(page, "notifications-blocked", PHONE_VARIANTS);
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture(page, "sign-out", ["phone"]);
});

test("captures unsent items", async ({ openApp }) => {
  const [page, otherPage] = [await openApp("foreman"), await openApp("secondForeman")];
  await expect(page.getByText(/Sent back/).first()).toBeVisible();
  await openTab(page, "Map");
  await expect(getButton(page, /^All \d\d/)).toBeVisible();
  await setAirplaneMode(page, true);
  await editTagSize(page, "SC-0117", "14 × 7 × 20 ft");
  await capture(page, "toast", ["phone"]);
  await waitForToastEnd(page);
  await capture(page, "banner");

  await editTagSize(otherPage, "SC-0117", "14 × 7 × 26 ft");
  await expect(getButton(otherPage, /waiting to send/)).toBeHidden();
  await setAirplaneMode(page, false);
  await expect(getButton(page, "1 item needs you")).toBeVisible();
  await setAirplaneMode(page, true);
  await editTagSize(page, "SC-0120", "21 × 5 × 32 ft");
  await editTagSize(page, "SC-0098", "7 × 5 × 13 ft");
  await getButton(page, /1 item needs you/).click();
  await expect(getButton(page, "Keep mine")).toBeVisible();
  await waitForToastEnd(page);
  await capture(page, "unsent-items");

  await getButton(page, "Back").click();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture(page, "sign-out-unsent", ["phone", "phone-dark", "narrow"]);
});

test("captures an item that got no answer", async ({ openApp }) => {
  const page = await openApp("foreman");
  await page.route(/applyTagChange/, (route) => route.abort());
  await editTagSize(page, "SC-0117", "14 × 7 × 20 ft");
  await getButton(page, /1 item waiting to send/).click();
  await waitForToastEnd(page);
  await capture(page, "backoff", ["phone"]);

  // Each press uses one attempt.
  while (await page.getByText("No answer after 10 tries").isHidden()) {
    await getButton(page, "Send now").click();
    await expect(getButton(page, "Send now")).toBeDisabled();
    await expect(getButton(page, "Send now")).toBeEnabled();
  }
  await capture(page, "no-answer", ["phone", "phone-dark", "narrow"]);
});

test("captures changed access and a disabled account", async ({ company, openApp }) => {
  const page = await openApp("foreman");
  await updateForeman(company, { roles: ["foreman", "approver"], jobIds: [getJobId("J-2207")] });
  await restartApp(page);
  await expect(page.getByText("Your access changed")).toBeVisible();
  await capture(page, "access-changed");
  await getButton(page, "OK").click();
  await expect(page.getByText("Your access changed")).toBeHidden();

  await setAirplaneMode(page, true);
  await updateForeman(company, { active: false });
  await setAirplaneMode(page, false);
  await getButton(page, "Account turned off").click();
  await capture(page, "account-disabled", PHONE_VARIANTS);
});

test("captures an expired session", async ({ company, openApp }) => {
  const page = await openApp("foreman");
  await getAuth(getEmulatorApp()).deleteUser(getForemanId(company));
  await restartApp(page);
  await expect(getButton(page, "Sign in again")).toBeVisible();
  await capture(page, "session-expired", ["phone"]);

  await getButton(page, "Sign in again").click();
  await expect(page.getByText(/^Your session ended/)).toBeVisible();
  await getButton(page, "Sign in again").click();
  await expect(getButton(page, "Forgot password?")).toBeInViewport({ ratio: 1 });
  await capture(page, "sign-in-again");
});
