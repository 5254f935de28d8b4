import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listInspectionDrafts, startInspection } from "@/src/services/inspectionDrafts";
import { addDraftPhotos } from "@/src/services/photos";
import { buildJob, buildSite, TEST_TIME } from "@/tests/support/builders";
import { pressPin } from "@/tests/support/fakeMapView";
import { failScanner, scanCode } from "@/tests/support/fakeViews";
import { APPROVER, FOREMAN, SECOND_FOREMAN } from "@/tests/support/fixtures";
import {
  answerItem,
  createInspectionServer,
  openInspectionsTab,
  scanTag,
  waitForChecklist,
} from "@/tests/support/inspectionFlows";
import { buildTag, buildTagFailure } from "@/tests/support/scaffoldBuilders";
import { finishInspection, inspectTag } from "@/tests/support/scaffoldScenario";
import { chooseOption, enterText, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";
import { createTestDevice } from "@/tests/support/testDevice";

const DAY_MS = 86_400_000;
const TAGS = [
  buildTag({ passAt: TEST_TIME }),
  buildTag({ id: "tag-2", number: "SC-0002", lat: 29.702, passAt: TEST_TIME - 2 * DAY_MS }),
  buildTag({ id: "tag-3", number: "SC-0003", lat: 29.703, passAt: TEST_TIME - 5 * DAY_MS }),
  buildTag({ id: "tag-4", number: "SC-0004", lat: 29.704, openFailures: [buildTagFailure()] }),
  buildTag({ id: "tag-5", number: "SC-0005", lat: 29.706, isReleased: true }),
];

const openTabWithTags = () => openInspectionsTab({ server: createInspectionServer(TAGS) });

const openScanner = async () => {
  const app = await openTabWithTags();
  await pressButton("Scan tag");
  return app;
};

const findForm = async (tagNumber: string) => {
  await waitForChecklist();
  return screen.findByRole("heading", { name: tagNumber });
};

const openTwoSites = () => {
  const tags = [buildTag(), buildTag({ id: "tag-9", siteId: "site-2", description: "Flare stack" })];
  const server = createInspectionServer(tags);
  const user = { ...FOREMAN, siteIds: ["site-1", "site-2"], jobIds: ["job-1", "job-9"] };
  server.putDocument("sites", buildSite({ id: "site-2", name: "Delta Point" }));
  server.putDocument("jobs", buildJob({ id: "job-9", siteId: "site-2" }));
  server.putDocument("users", user);
  return openInspectionsTab({ server, user });
};

/** Another foreman fails SC-0042 with one photo, and sends what the media store accepts. */
const createServerWithFailure = async (mediaMode: "normal" | "refusing") => {
  const server = createInspectionServer();
  server.mediaStore.setMode(mediaMode);
  const account = await createTestDevice(server).signIn(SECOND_FOREMAN);
  const inspectionId = await startInspection(account, "tag-1");
  await addDraftPhotos(account, { inspectionId, itemId: "item-1", uris: ["file:///cache/rail.jpg"] });
  await finishInspection(account, inspectionId, "fail");
  await account.sync.sendNow();
  await server.runTriggers();
  account.disconnect();
  return server;
};

const openFailedInspection = async () => {
  await pressButton("Failed: 1");
  await pressButton(/^SC-0042, Failed/);
};

describe("tab", () => {
  test("counts the tags and lists the longest overdue first", async () => {
    await openTabWithTags();

    const rows = await screen.findAllByRole("button", { name: /^SC-\d+, Inspect before use/ });

    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/^SC-0003.*5 days ago/);
    const tiles = screen.getAllByRole("button", { name: /^(Due now: 2|Failed: 1|Passed: 1)$/ });
    expect(tiles).toHaveLength(3);
  });

  test("starts an inspection from a due row", async () => {
    await openTabWithTags();

    await pressButton(/^SC-0003, /);

    expect(await findForm("SC-0003")).toBeOnTheScreen();
  });

  test("lists the tags of the chosen site", async () => {
    await openTwoSites();

    await pressButton(/^Site: Bayside Refinery/);
    await chooseOption("Delta Point");

    expect(await screen.findByText("Flare stack · Frame")).toBeOnTheScreen();
  });

  test("offers an approver no way to start an inspection", async () => {
    await openInspectionsTab({ server: await createServerWithFailure("normal"), user: APPROVER });
    await screen.findByRole("button", { name: "Failed: 1" });
    expect(screen.queryByRole("button", { name: "Scan tag" })).toBeNull();

    await openFailedInspection();

    await screen.findByText("Failed inspection");
    expect(screen.queryByRole("button", { name: "Inspect again" })).toBeNull();
  });

  test("shows the latest inspection beside the list on a tablet", async () => {
    await openInspectionsTab({ isTablet: true, beforeLaunch: (account) => inspectTag(account, "pass") });

    await screen.findByRole("heading", { name: "SC-0042" });

    expect(screen.getByRole("button", { name: "Scan tag" })).toBeOnTheScreen();
  });
});

describe("picker", () => {
  test("starts an inspection from a search result", async () => {
    await openTabWithTags();
    await pressButton("Pick tag");

    await enterText("Find a tag", "0004");
    await pressButton(/^SC-0004, /);

    expect(await findForm("SC-0004")).toBeOnTheScreen();
  });

  test("opens one form that saves its answers after a double tap", async () => {
    const { getAccount } = await openTabWithTags();
    await pressButton("Pick tag");
    const row = await screen.findByRole("button", { name: /^SC-0004, / });

    fireEvent.press(row);
    fireEvent.press(row);
    await answerItem("Pass", "Check 1");

    await waitFor(async () =>
      expect(await listInspectionDrafts(getAccount())).toMatchObject([{ answeredCount: 1 }]),
    );
  });

  test("starts an inspection from a pin", async () => {
    await openTabWithTags();
    await pressButton("Pick tag");

    await pressButton("Show the map");
    await pressPin("SC-0002");

    expect(await findForm("SC-0002")).toBeOnTheScreen();
  });
});

describe("scanner", () => {
  test.each([" sc-0042\n", "https://example.com/t/SC-0042"])(
    "finds SC-0042 from the code %j",
    async (code) => {
      await openScanner();

      await scanCode(code);

      expect(await findForm("SC-0042")).toBeOnTheScreen();
    },
  );

  test("reports a Wi-Fi code as not a tag", async () => {
    await openScanner();

    await scanCode("WIFI:T:WPA;S:Trailer;P:secret;;");

    expect(await screen.findByText("That code is not a tag")).toBeOnTheScreen();
  });

  test("opens one form for five events, and scans again after going back", async () => {
    const { device } = await openScanner();
    await scanCode("SC-0042", 5);
    await waitForChecklist();
    expect(device.system.haptics).toEqual(["selection"]);

    await pressButton("Close");
    await scanTag("SC-0002");

    expect(await findForm("SC-0002")).toBeOnTheScreen();
  });

  test("says that a released tag is released", async () => {
    await openScanner();

    await scanCode("SC-0005");

    expect(await screen.findByText("SC-0005 is released")).toBeOnTheScreen();
  });

  test("says that a scaffold type has no checklist", async () => {
    await openInspectionsTab({ server: createInspectionServer([buildTag({ scaffoldType: "mobile" })]) });
    await pressButton("Scan tag");

    await scanCode("SC-0042");

    expect(await screen.findByText(/There is no checklist for this scaffold type/)).toBeOnTheScreen();
  });

  test("creates an unknown tag and continues into its inspection", async () => {
    await openScanner();

    await scanCode("SC-0900");
    await pressButton("Create tag here");
    await pressButton("Frame");
    await screen.findByText(/^29\.705/);
    await pressButton("Create tag");

    expect(await findForm("SC-0900")).toBeOnTheScreen();
  });

  test("asks for the site when a number is on several", async () => {
    const { getAccount } = await openTwoSites();
    await pressButton("Scan tag");

    await scanCode("SC-0042");
    await chooseOption(/^Delta Point/);

    await waitForChecklist();
    expect(await listInspectionDrafts(getAccount())).toMatchObject([{ tagId: "tag-9" }]);
  });

  test("turns the torch on", async () => {
    await openScanner();

    await pressButton("Turn the flashlight on");

    await waitFor(() => expect(screen.getByTestId("scanner-view")).toHaveProp("isTorchOn", true));
  });

  test("accepts a typed number when the camera permission is denied", async () => {
    const { device } = await openTabWithTags();
    device.cameraPermission.setPermission("denied");
    await pressButton("Scan tag");
    await screen.findByRole("button", { name: "Allow camera" });

    await pressButton("Type the number");
    await enterText("Tag number", "sc-0042");
    await pressButton("Start inspection");

    expect(await findForm("SC-0042")).toBeOnTheScreen();
  });

  test("starts the camera after the permission is granted in the system settings", async () => {
    const { device } = await openTabWithTags();
    device.cameraPermission.setPermission("blocked");
    await pressButton("Scan tag");
    await pressButton("Open settings");

    device.cameraPermission.setPermission("granted");
    device.lifecycle.setIsForeground(true);

    expect(await screen.findByTestId("scanner-view")).toBeOnTheScreen();
  });

  test("restarts a failed camera on Retry", async () => {
    await openScanner();
    await failScanner();

    await pressButton("Retry");

    expect(await screen.findByTestId("scanner-view")).toBeOnTheScreen();
  });
});

describe("detail", () => {
  test("downloads another user's inspection with its note, photo, location and signature", async () => {
    await openInspectionsTab({ server: await createServerWithFailure("normal") });

    await openFailedInspection();

    await screen.findByRole("button", { name: "Photo 1: Check 1" });
    expect(screen.getByText("Midrail missing")).toBeOnTheScreen();
    expect(screen.getByText("GPS, within 8 m")).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: /Jo Becker/ })).toBeOnTheScreen();
  });

  test("shows a photo that has no link yet as still uploading", async () => {
    await openInspectionsTab({ server: await createServerWithFailure("refusing") });

    await openFailedInspection();

    expect(await screen.findByText("Still uploading")).toBeOnTheScreen();
  });

  test("downloads an inspection that was opened offline once the connection returns", async () => {
    const app = await openInspectionsTab({ server: await createServerWithFailure("normal") });
    await app.setIsOnline(false);
    await openFailedInspection();
    await screen.findByText("This inspection needs signal");

    await app.setIsOnline(true);

    expect(await screen.findByText("Failed inspection")).toBeOnTheScreen();
  });

  test("marks an inspection in the outbox as not sent", async () => {
    const app = await openInspectionsTab();
    await app.setIsOnline(false);
    await inspectTag(app.getAccount(), "pass");

    await pressButton(/^Inspection of SC-0042, Passed, .*Not sent yet$/);

    expect(await screen.findByText(/sends by itself when there's signal/)).toBeOnTheScreen();
  });
});

describe("access", () => {
  test.each([
    ["scanner", ["Scan tag"], "Turn the flashlight on"],
    ["typed number sheet", ["Scan tag", "Type the number"], "Start inspection"],
    ["picker's list", ["Pick tag"], /^SC-0042, /],
    ["picker's map", ["Pick tag", "Show the map"], "My location"],
    ["detail", ["Failed: 1", /^SC-0042, Failed/], "Photo 1: Check 1"],
  ])("gives every control of the %s a role, a label and a full-size target", async (_name, steps, name) => {
    await openInspectionsTab({ server: await createServerWithFailure("normal") });

    for (const step of steps) await pressButton(step);
    await screen.findByRole("button", { name });

    expect(listControlDefects()).toEqual([]);
  });
});
