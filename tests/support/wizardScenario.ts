import { screen, waitFor } from "@testing-library/react-native";

import { timesheetDocuments } from "@/src/database/schema/timesheets";
import type { Timesheet } from "@/src/domain/timesheet";

import { renderApp } from "./renderApp";
import { pressButton } from "./screenActions";
import { createTestServer } from "./testServer";
import { buildLastTimesheet, openHoursGrid } from "./wizardFlows";

type App = Awaited<ReturnType<typeof renderApp>>;

interface LaunchOptions {
  timesheets?: Timesheet[];
  isTablet?: boolean;
  startTime?: number;
}

export const launchApp = ({
  timesheets = [buildLastTimesheet(2)],
  isTablet,
  startTime,
}: LaunchOptions = {}) => {
  const server = createTestServer({ startTime });
  timesheets.forEach((timesheet) => server.putDocument("timesheets", timesheet));
  return renderApp({ server, isTablet });
};

export const launchAtHoursGrid = async (options?: LaunchOptions) => {
  const app = await launchApp(options);
  await pressButton("New");
  await openHoursGrid();
  return app;
};

/** The sheets on the device, apart from the one that each test starts with. */
export const listNewSheets = async (app: App) => {
  const rows = await app.getAccount().database.read(async (db) => db.select().from(timesheetDocuments));
  return rows.map((row) => row.document).filter((sheet) => sheet.id !== "last-sheet");
};

export const waitForSheet = (app: App, expected: object) =>
  waitFor(async () => expect(await listNewSheets(app)).toMatchObject([expected]));

export const pressKeys = async (...keys: string[]) => {
  for (const key of keys) await pressButton(key);
};

export const findButton = (name: string | RegExp) => screen.findByRole("button", { name });

export const LUIS_REGULAR_CELL = /^Luis Herrera, .*Regular/;
export const DRAFT_CARD = /Draft/;
