import { restartApp, setAirplaneMode, submitSignIn } from "./support/appDriver";
import { expect, test } from "./support/fixtures";

test("opens the timesheet list after sign-in", async ({ openApp }) => {
  const page = await openApp("newForeman");

  await expect(page.getByText("No timesheets yet")).toBeVisible();
});

test("opens a stored session after a restart in airplane mode", async ({ openApp }) => {
  const page = await openApp("foreman");
  await setAirplaneMode(page, true);

  await restartApp(page);

  await expect(page.getByRole("heading", { name: "Timesheets" })).toBeVisible();
});

test("shows an error for an unknown account", async ({ openDevice }) => {
  const page = await openDevice();

  await submitSignIn(page, { email: "unknown@northgate.test", password: "incorrect" });

  await expect(page.getByRole("alert")).toContainText(/email or password/i);
});

test("closes the password reset sheet on a press outside it", async ({ openDevice }) => {
  const page = await openDevice();
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await expect(page.getByRole("button", { name: "Send link" })).toBeInViewport({ ratio: 1 });

  await page.mouse.click(195, 120);

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});
