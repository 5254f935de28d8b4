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
