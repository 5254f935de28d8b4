import { drawSignature, setAirplaneMode } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { getButton, linkTask, openHoursGrid, openNewSheet, pressButton, pressKeys } from "./support/wizard";

const RECONNECT_TIMEOUT_MS = 60_000;

test("acceptance 1: a sheet submitted offline is queued, and pending approval after reconnecting", async ({
  openApp,
}) => {
  const page = await openApp("newForeman");
  await expect(page.getByText("No timesheets yet")).toBeVisible();
  await setAirplaneMode(page, true);
  await pressButton(page, "New");
  await pressButton(page, "Next: Crew");
  await page.getByRole("checkbox", { name: /^Luis Herrera/ }).click();
  await pressButton(page, "Next: Hours");
  await pressButton(page, /^Erect, /);
  await pressButton(page, "Set everyone to 10 hours");
  await pressButton(page, "Next: Extras");
  await pressButton(page, "Add production");
  await page.getByLabel("Quantity").fill("1200");
  await pressButton(page, "Save");
  await pressButton(page, "Next: Sign");
  await drawSignature(page);
  await pressButton(page, /^Done · next is/);
  await drawSignature(page);
  await pressButton(page, "Sign and submit");
  await expect(getButton(page, /Queued/)).toBeVisible();
  await expect(getButton(page, /1 item waiting to send/)).toBeVisible();

  await setAirplaneMode(page, false);

  await expect(getButton(page, /Pending approval/)).toBeVisible({ timeout: RECONNECT_TIMEOUT_MS });
});

test("acceptance 2: 25 regular hours show an error and keep Next disabled", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openNewSheet(page);
  await openHoursGrid(page);
  await pressButton(page, "Set everyone to 8 hours");

  await pressButton(page, /^Luis Herrera, Erect, Regular/);
  await pressKeys(page, "2", "5");

  await expect(page.getByText("Enter 0 to 24 hours")).toBeInViewport();
  await expect(getButton(page, "Next: Extras")).toBeDisabled();
});

test("acceptance 3: a linked task's PO shows on step 1 and is carried by its labor", async ({ openApp }) => {
  const page = await openApp("foreman");
  await openNewSheet(page);

  await linkTask(page, /PO-4471/);
  await expect(page.getByLabel("Purchase order: PO-4471")).toBeVisible();
  await openHoursGrid(page);
  await pressButton(page, "Set everyone to 8 hours");

  await expect(getButton(page, /^Luis Herrera, Erect · PO-4471, \w+: 8$/)).toBeVisible();
});

test("keeps the active cell in view while the keypad moves down the crew", async ({ openApp }) => {
  const page = await openApp("foreman", { screen: "smallPhone" });
  await openNewSheet(page);
  await openHoursGrid(page);
  await pressButton(page, /^Luis Herrera, Erect, Regular/);

  for (let rowIndex = 1; rowIndex < 10; rowIndex += 1) {
    await pressButton(page, "Next person");

    await expect(page.locator('[aria-selected="true"][aria-label*="Regular"]')).toBeInViewport({
      ratio: 0.95,
    });
  }
});
