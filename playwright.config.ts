import { defineConfig } from "@playwright/test";

import type { HistorySize } from "./dev/demo/buildDemoCompany";

// dev/scripts/runTests.ts starts the servers and sets PREVIEW_URL and CHROMIUM_PATH.
export default defineConfig<{ historySize: HistorySize }>({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // The emulators and one browser already use two cores.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      // Chromium resolves no host name, so a page reaches only the servers on loopback.
      args: ["--disable-background-networking", "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
    },
  },
  projects: [
    { name: "e2e", testDir: "tests/e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "tests/screenshots",
      testMatch: "*.ts",
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2), historySize: "full" },
    },
  ],
});
