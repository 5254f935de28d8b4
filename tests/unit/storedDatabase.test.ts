import { readFileSync } from "node:fs";
import path from "node:path";

import { photos } from "@/src/database/schema/inspections";
import { listInspectionDrafts } from "@/src/services/inspectionDrafts";
import { writeStoredSession } from "@/src/services/storedSession";
import { openTimesheet } from "@/src/services/timesheetEditor";
import { listUnsentItems } from "@/src/services/unsentItems";
import { buildTimesheet, buildUser, COMPANY_ID } from "@/tests/support/builders";
import { TEST_PASSWORD } from "@/tests/support/fixtures";
import { createScaffoldScenario } from "@/tests/support/scaffoldScenario";
import { openSqlJsDatabase } from "@/tests/support/sqlJsDriver";
import { createTestDevice } from "@/tests/support/testDevice";

const USER = buildUser({ roles: ["foreman", "approver"] });

/** Launches the current code on a device that holds the fixture, with the server as the fixture left it. */
const openFixture = async (fileName: string) => {
  const { server } = createScaffoldScenario();
  server.putDocument("users", USER);
  const pendingSheet = {
    id: "pending-sheet",
    status: "pending_approval",
    foremanId: "foreman-2",
    date: "2027-01-07",
  };
  server.putDocument("timesheets", buildTimesheet(pendingSheet));

  const device = createTestDevice(server);
  const database = await openSqlJsDatabase();
  database.exec(readFileSync(path.join(__dirname, "../fixtures", fileName), "utf8"));
  device.disk.files.set(`${COMPANY_ID}.${USER.id}.db`, database);
  await device.dependencies.auth.signIn(USER.email, TEST_PASSWORD);
  await writeStoredSession(device.secureStore, { userId: USER.id, companyId: COMPANY_ID, email: USER.email });

  const account = await device.relaunch();
  for (const photo of await account.database.read((db) => db.select().from(photos))) {
    await device.fileStore.importFile("file:///cache/photo.jpg", photo.path);
  }
  return { server, account };
};

const sendFixture = async (fileName: string) => {
  const { server, account } = await openFixture(fileName);
  await account.sync.sendNow();
  await server.runTriggers();
  return { server, account };
};

describe.each(["database-v1.sql"])("%s", (fileName) => {
  test("opens with its unsent records", async () => {
    const { account } = await openFixture(fileName);

    expect((await listUnsentItems(account)).map((item) => item.entity)).toEqual([
      "review",
      "timesheet",
      "timesheet",
      "tag",
      "tag",
      "tagFailure",
      "inspection",
      "photo",
    ]);
  });

  test("resumes its timesheet draft at the stored step", async () => {
    const { account } = await openFixture(fileName);

    expect(await openTimesheet(account, "draft-sheet")).toMatchObject({
      sheet: { state: { step: "extras" }, content: { crew: { length: 3 } } },
    });
  });

  test("resumes its inspection draft", async () => {
    const { account } = await openFixture(fileName);

    expect(await listInspectionDrafts(account)).toMatchObject([{ tagNumber: "SC-0043", answeredCount: 1 }]);
  });

  test("sends every record", async () => {
    const { account } = await sendFixture(fileName);

    expect(await listUnsentItems(account)).toEqual([]);
  });

  test("has its queued sheet accepted with the stored hours", async () => {
    const { server } = await sendFixture(fileName);

    expect(server.getData("timesheets", "queued-sheet")).toMatchObject({
      status: "pending_approval",
      laborLines: [
        { regular: 8, overtime: 2.25 },
        { regular: 8, overtime: 2.25 },
      ],
    });
  });

  test("has both of its tags failed on the server", async () => {
    const { server } = await sendFixture(fileName);

    expect(server.listData("tags").map((tag) => tag.status)).toEqual(["failed", "failed"]);
  });
});
