import { expect, type Page } from "@playwright/test";

import { BARE_PARAMETER } from "@/dev/browser/simulatedDevice";
import type { DeviceControls } from "@/dev/browser/standIns/controls";
import type { DemoLogin } from "@/dev/demo/logins";

const FIRST_SYNC_TIMEOUT_MS = 60_000;

/** Points of a signature, as fractions of the pad's width and height. */
const SIGNATURE_POINTS = [
  [0.22, 0.25],
  [0.18, 0.7],
  [0.32, 0.45],
  [0.38, 0.68],
  [0.47, 0.42],
  [0.52, 0.66],
  [0.64, 0.35],
  [0.68, 0.62],
  [0.85, 0.5],
] as const;

export const loadApp = async (page: Page) => {
  await page.goto(`/?${BARE_PARAMETER}`);
};

/** Drops everything that the app holds in memory, as when the system kills it. */
export const restartApp = async (page: Page) => {
  await page.reload();
};

export const submitSignIn = async (
  page: Page,
  { email, password }: Pick<DemoLogin, "email" | "password">,
) => {
  await page.getByLabel("Company email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
};

/** Resolves once Home is shown. */
export const signIn = async (page: Page, login: DemoLogin) => {
  await submitSignIn(page, login);
  await expect(page.getByRole("tab").first()).toBeVisible({ timeout: FIRST_SYNC_TIMEOUT_MS });
};

export const openTab = (page: Page, name: string) => page.getByRole("tab", { name }).click();

export const setControls = (page: Page, controls: Partial<DeviceControls>) =>
  page.evaluate((changes) => window.simulatedDevice.controlsStore.setState(changes), controls);

export const setAirplaneMode = (page: Page, isAirplaneMode: boolean) => setControls(page, { isAirplaneMode });

export const scanCode = async (page: Page, text: string) => {
  await expect(page.getByTestId("scanner-view")).toBeVisible();
  await page.evaluate((code) => window.simulatedDevice.scans.emit(code), text);
};

export const drawSignature = async (page: Page) => {
  const pad = page.getByTestId("signature-pad").filter({ visible: true });
  // Hovering waits until the pad has stopped moving and nothing covers it.
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error("The signature pad has no bounding box.");

  await page.mouse.move(box.x + box.width * 0.12, box.y + box.height * 0.65);
  await page.mouse.down();
  for (const [x, y] of SIGNATURE_POINTS) await page.mouse.move(box.x + box.width * x, box.y + box.height * y);
  await page.mouse.up();
};

const getOutputs = (page: Page) => page.evaluate(() => window.simulatedDevice.outputStore.getState());

/** Resolves with the newest push that this device has received. */
export const waitForPush = async (page: Page) => {
  await expect.poll(async () => (await getOutputs(page)).notifications, { timeout: 60_000 }).not.toEqual([]);
  return (await getOutputs(page)).notifications.at(-1)!;
};

export const openPush = (page: Page, timesheetId: string) =>
  page.evaluate((id) => window.simulatedDevice.pushTaps.emit(id), timesheetId);

/** Resolves with the newest CSV or PDF that the app has shared. */
export const waitForExport = async (page: Page) => {
  await expect.poll(async () => (await getOutputs(page)).documents).not.toEqual([]);
  return (await getOutputs(page)).documents.at(-1)!;
};
