import { randomUUID } from "node:crypto";

import { test as baseTest, type BrowserContext, expect, type Page } from "@playwright/test";

import { SCREEN_SIZES, type ScreenSizeName } from "@/dev/browser/simulatedDevice";
import type { DeviceControls } from "@/dev/browser/standIns/controls";
import type { HistorySize } from "@/dev/demo/buildDemoCompany";
import { type DemoCopy, loadDemoCopy } from "@/dev/demo/loadDemoCompanies";

import { loadApp, setControls, signIn } from "./appDriver";

interface DeviceOptions {
  screen?: ScreenSizeName;
  controls?: Partial<DeviceControls>;
}

interface Fixtures {
  /** `test.use({ historySize: "full" })` loads all of the demo history, which takes longer. */
  historySize: HistorySize;
  /** This test's own copy of the demo company. */
  company: DemoCopy;
  /** Opens the app on a new device, at the sign-in screen. */
  openDevice(options?: DeviceOptions): Promise<Page>;
  /** Opens the app on a new device and signs in. */
  openApp(login: keyof DemoCopy["logins"], options?: DeviceOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  historySize: ["recent", { option: true }],

  company: async ({ historySize }, provideFixture) =>
    provideFixture(await loadDemoCopy(randomUUID().slice(0, 8), historySize)),

  openDevice: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provideFixture(async ({ screen = "phone", controls = {} } = {}) => {
      const context = await browser.newContext({
        viewport: SCREEN_SIZES[screen],
        locale: "en-US",
        timezoneId: "America/Los_Angeles",
        reducedMotion: "reduce",
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error.stack ?? error.message));
      page.on("console", (message) => {
        if (message.type() === "error") console.error(`[browser] ${message.text()}`);
      });
      await loadApp(page);
      expect(uncaughtErrors, "uncaught errors while the app loaded").toEqual([]);
      await setControls(page, controls);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },

  openApp: async ({ company, openDevice }, provideFixture) => {
    await provideFixture(async (login, options) => {
      const page = await openDevice(options);
      await signIn(page, company.logins[login]);
      return page;
    });
  },
});

export { expect };
