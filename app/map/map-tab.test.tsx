import { screen, waitFor } from "@testing-library/react-native";

import type { UserProfile } from "@/src/domain/company";
import type { Tag } from "@/src/domain/tag";
import { editTag } from "@/src/services/tagCommands";
import { buildSite, TEST_TIME } from "@/tests/support/builders";
import {
  dragPin,
  failMapLoad,
  findPin,
  getMapProps,
  longPressMap,
  longPressPin,
  panMap,
  pressPin,
} from "@/tests/support/fakeMapView";
import { APPROVER, FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { renderApp } from "@/tests/support/renderApp";
import { buildChecklistTemplate, buildTag, buildTagFailure, putTag } from "@/tests/support/scaffoldBuilders";
import { chooseOption, enterText, openTab, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";
import { putSiteWithMap } from "@/tests/support/siteMapFixtures";
import { createTestDevice } from "@/tests/support/testDevice";
import { createTestServer, type TestServer } from "@/tests/support/testServer";
import { buildLastTimesheet, openHoursGrid } from "@/tests/support/wizardFlows";

const NEW_POINT = { lat: 29.706, lng: -95.004 };
const ACTIVE_TAG = buildTag({ lat: 29.705, lng: -95.005, passAt: TEST_TIME });
const TAGS = [
  ACTIVE_TAG,
  buildTag({ id: "tag-2", number: "SC-0002", lat: 29.702, lng: -95.002 }),
  buildTag({
    id: "tag-3",
    number: "SC-0003",
    lat: 29.703,
    lng: -95.003,
    openFailures: [buildTagFailure({ at: TEST_TIME })],
  }),
  buildTag({ id: "tag-4", number: "SC-0004", lat: 29.704, lng: -95.004, isReleased: true }),
];

const createServer = (tags: Tag[] = TAGS) => {
  const server = createTestServer();
  putSiteWithMap(server);
  server.putDocument("checklistTemplates", buildChecklistTemplate());
  tags.forEach((tag) => putTag(server, tag));
  return server;
};

const openMap = async (user: UserProfile, server: TestServer = createServer()) => {
  const app = await renderApp({ server, user });
  await openTab("Map");
  await screen.findByRole("button", { name: /^All \d/ });
  return app;
};

const listPins = () =>
  getMapProps()
    .pins.map(({ number, state }) => `${number} ${state}`)
    .sort();
const queryButton = (name: string) => screen.queryByRole("button", { name });
const waitForServerTag = (server: TestServer, fields: Partial<Tag>) =>
  waitFor(() => expect(server.getData("tags", "tag-1")).toMatchObject(fields));

describe("moving a tag", () => {
  test("acceptance 9: a confirmed drag shows the old and new coordinates in the history, with source map", async () => {
    const { server } = await openMap(SUPERVISOR);

    await longPressPin("SC-0042");
    await dragPin(NEW_POINT);
    await pressButton("Move tag");

    expect(await screen.findByText("From 29.705000, -95.005000")).toBeOnTheScreen();
    expect(screen.getByText("To 29.706000, -95.004000")).toBeOnTheScreen();
    expect(screen.getByText("Source: map")).toBeOnTheScreen();
    await waitForServerTag(server, NEW_POINT);
  });

  test("returns the pin to its position when the drop is cancelled", async () => {
    await openMap(SUPERVISOR, createServer([ACTIVE_TAG]));
    await longPressPin("SC-0042");
    await dragPin(NEW_POINT);

    await pressButton("Cancel");

    await waitFor(() => expect(getMapProps().draggablePin).toBeNull());
    expect(getMapProps().pins).toMatchObject([{ lat: 29.705, lng: -95.005 }]);
  });

  test("moves a tag to the crosshair", async () => {
    const { server } = await openMap(SUPERVISOR);
    await pressPin("SC-0042");
    await pressButton("Move");

    await panMap(NEW_POINT);
    await pressButton("Move here");

    await waitForServerTag(server, NEW_POINT);
  });

  test("refuses a foreman's drag with the reason", async () => {
    await openMap(FOREMAN);

    await longPressPin("SC-0042");

    expect(await screen.findByText("Only a supervisor can move a tag.")).toBeOnTheScreen();
    expect(getMapProps().draggablePin).toBeNull();
  });
});

describe("layers", () => {
  test("acceptance 10: shows the downloaded site map with its tags when offline", async () => {
    const { setIsOnline } = await openMap(FOREMAN);
    await waitFor(() =>
      expect(getMapProps()).toMatchObject({ baseLayer: "satellite", siteMapUri: expect.any(String) }),
    );

    await setIsOnline(false);

    expect(getMapProps()).toMatchObject({
      baseLayer: "siteMap",
      siteMapUri: expect.stringMatching(/^file:/),
    });
    expect(listPins()).toEqual(["SC-0002 due", "SC-0003 failed", "SC-0042 active"]);
    expect(screen.getByText("Tags as of just now")).toBeOnTheScreen();
  });

  test("falls back to the site map when satellite imagery fails", async () => {
    await openMap(FOREMAN);
    await waitFor(() => expect(getMapProps().baseLayer).toBe("satellite"));

    await failMapLoad();

    expect(getMapProps().baseLayer).toBe("siteMap");
  });

  test("offers a removed site map for download", async () => {
    await openMap(FOREMAN);
    await pressButton("Map layer");
    await chooseOption("Site map");
    await openTab("Timesheets");
    await pressButton("Settings");
    await pressButton(/site maps/i);
    await pressButton("Remove: Bayside Refinery");
    await pressButton("Remove map");
    await pressButton("Back");
    await pressButton("Back");
    await openTab("Map");

    await pressButton("Download the site map");
    await pressButton("Download: Bayside Refinery");

    expect(await screen.findByText("Ready offline · 2 MB")).toBeOnTheScreen();
  });
});

describe("finding a tag", () => {
  test.each([
    ["Due 1", "SC-0002 due"],
    ["Failed 1", "SC-0003 failed"],
    ["Released 1", "SC-0004 released"],
  ])("the filter %s shows only %s", async (chipName, pin) => {
    await openMap(FOREMAN);

    await pressButton(chipName);

    expect(listPins()).toEqual([pin]);
  });

  test("finds a released tag by number and centers the map on it", async () => {
    await openMap(FOREMAN);

    await enterText("Find a tag", " sc-0004");
    await pressButton(/^SC-0004, Released/);

    expect(await screen.findByText("A released tag can't be inspected.")).toBeOnTheScreen();
    expect(getMapProps().cameraTarget).toMatchObject({ point: { lat: 29.704, lng: -95.004 } });
  });

  test("asks which of two pins at one position to open", async () => {
    await openMap(FOREMAN, createServer([ACTIVE_TAG, { ...ACTIVE_TAG, id: "tag-2", number: "SC-0043" }]));

    await pressPin("SC-0042");
    await pressButton("SC-0043, Active");

    expect(await screen.findByRole("heading", { name: "SC-0043" })).toBeOnTheScreen();
  });

  test("shows the tags of the chosen site only", async () => {
    const server = createServer([ACTIVE_TAG, buildTag({ id: "tag-2", number: "DP-1", siteId: "site-2" })]);
    const user = { ...FOREMAN, siteIds: ["site-1", "site-2"] };
    server.putDocument("sites", buildSite({ id: "site-2", name: "Delta Point" }));
    server.putDocument("users", user);
    await openMap(user, server);

    await pressButton(/Change site$/);
    await chooseOption("Delta Point");

    await findPin("DP-1");
    expect(listPins()).toEqual(["DP-1 due"]);
  });

  test("centers the map on the user's location", async () => {
    const { device } = await openMap(FOREMAN);
    device.locationService.setFix(NEW_POINT);

    await pressButton("My location");

    await waitFor(() =>
      expect(getMapProps()).toMatchObject({ userLocation: NEW_POINT, cameraTarget: { point: NEW_POINT } }),
    );
  });

  test("offers the system settings when location permission is denied", async () => {
    const { device } = await openMap(FOREMAN);
    device.locationService.setPermission("blocked");

    await pressButton("My location");
    await pressButton("Open settings");

    await waitFor(() => expect(device.system.getOpenSettingsCount()).toBe(1));
  });

  test("keeps the pin array when a tag is selected", async () => {
    await openMap(FOREMAN);
    const { pins } = getMapProps();

    await pressPin("SC-0042");
    await screen.findByRole("heading", { name: "SC-0042" });

    expect(getMapProps().pins).toBe(pins);
  });
});

describe("changing a tag", () => {
  test("creates a tag at a long press while offline", async () => {
    const { setIsOnline } = await openMap(FOREMAN);
    await setIsOnline(false);

    await longPressMap(NEW_POINT);
    await enterText("Tag number", "sc-0100");
    await pressButton("Frame");
    await pressButton("Create tag");

    await findPin("SC-0100");
    expect(getMapProps().selectedPin).toMatchObject({ ...NEW_POINT, number: "SC-0100", state: "due" });
  });

  test.each([
    [" ", "Enter the number printed on the tag."],
    ["sc-0004", "This site already has a tag SC-0004."],
  ])("refuses the number %j", async (number, message) => {
    await openMap(FOREMAN);
    await longPressMap(NEW_POINT);
    await enterText("Tag number", number);
    await pressButton("Frame");

    await pressButton("Create tag");

    expect(await screen.findByRole("alert", { name: message })).toBeOnTheScreen();
  });

  test("fills in a new tag's location from a GPS fix on the site", async () => {
    const { device } = await openMap(FOREMAN);
    device.locationService.setFix({ ...NEW_POINT, accuracyM: 8 });

    await pressButton("New tag");

    expect(await screen.findByLabelText("Location: 29.706000, -95.004000")).toBeOnTheScreen();
  });

  test("asks before it discards typed text", async () => {
    await openMap(FOREMAN);
    await longPressMap(NEW_POINT);
    await enterText("Tag number", "SC-0100");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(await screen.findByLabelText("Tag number")).toHaveDisplayValue("SC-0100");
  });

  test("turns the pin red when the tag is marked failed", async () => {
    await openMap(FOREMAN, createServer([ACTIVE_TAG]));
    await pressPin("SC-0042");
    await pressButton("Mark failed");

    await enterText("What's wrong?", "Struck by a forklift");
    await pressButton("Mark as failed");

    await waitFor(() => expect(listPins()).toEqual(["SC-0042 failed"]));
  });

  test("hides a tag that a supervisor releases", async () => {
    await openMap(SUPERVISOR, createServer([ACTIVE_TAG]));
    await pressPin("SC-0042");

    await pressButton("Release");
    await pressButton("Release tag");

    await waitFor(() => expect(listPins()).toEqual([]));
  });

  test("shows a restored tag as due", async () => {
    await openMap(SUPERVISOR, createServer([buildTag({ ...ACTIVE_TAG, isReleased: true })]));
    await pressButton("Released 1");
    await pressPin("SC-0042");

    await pressButton("Restore");
    await pressButton("Restore tag");

    expect(await screen.findByRole("button", { name: "Due 1" })).toBeOnTheScreen();
  });

  test.each([
    [SUPERVISOR, ["Start inspection", "Edit", "Move", "Release", "Mark failed"]],
    [FOREMAN, ["Start inspection", "Edit", "Mark failed"]],
    [APPROVER, []],
  ])("offers only the actions of the user's roles (case %#)", async (user, expectedActions) => {
    await openMap(user);

    await pressPin("SC-0042");
    await screen.findByRole("heading", { name: "SC-0042" });

    expect(["Start inspection", "Edit", "Move", "Release", "Mark failed"].filter(queryButton)).toEqual(
      expectedActions,
    );
  });

  test("explains that a scaffold type has no checklist", async () => {
    await openMap(FOREMAN, createServer([{ ...ACTIVE_TAG, scaffoldType: "mast_climber" }]));
    await pressPin("SC-0042");

    await pressButton("Start inspection");

    expect(await screen.findByText(/no checklist/)).toBeOnTheScreen();
  });
});

describe("layout and access", () => {
  test("shows the list and the selected tag beside the map on a tablet", async () => {
    await renderApp({ server: createServer(), isTablet: true });
    await openTab("Map");

    await pressButton(/^SC-0003, Failed/);

    expect(await screen.findByText("Midrail missing")).toBeOnTheScreen();
    expect(await findPin("SC-0042")).toBeOnTheScreen();
  });

  test.each([
    ["tag sheet", () => pressPin("SC-0042"), "SC-0042"],
    ["tag form", () => pressButton("New tag"), "New tag"],
  ])("gives every control of the %s a role, a label and a full-size target", async (_name, open, heading) => {
    await openMap(SUPERVISOR);

    await open();
    await screen.findByRole("heading", { name: heading });

    expect(listControlDefects()).toEqual([]);
  });
});

describe("editing from a timesheet", () => {
  const editSizeFromExtras = async () => {
    const server = createServer();
    server.putDocument("timesheets", buildLastTimesheet(1));
    await renderApp({ server });
    await pressButton("New");
    await openHoursGrid();
    await pressButton("Set everyone to 10 hours");
    await pressButton("Next: Extras");
    await pressButton("Edit a tag");
    await pressButton(/^SC-0042,/);
    await pressButton("Edit");
    await enterText("Size", "14 x 7 x 20 ft");
    await pressButton("Save");
    await screen.findByText("To 14 x 7 x 20 ft");
  };

  test("records the source timesheet in the history", async () => {
    await editSizeFromExtras();

    expect(screen.getByText("Source: timesheet")).toBeOnTheScreen();
  });

  test("lists the edited tag on the sheet", async () => {
    await editSizeFromExtras();

    await pressButton("Close");

    expect(await screen.findByRole("heading", { name: "Tags · 1" })).toBeOnTheScreen();
  });
});

describe("conflicts", () => {
  const createStaleEdit = async () => {
    const { server, setIsOnline } = await openMap(FOREMAN);
    await setIsOnline(false);
    await pressPin("SC-0042");
    await pressButton("Edit");
    await enterText("Size", "14 x 7 x 20 ft");
    await pressButton("Save");
    await screen.findByText("SC-0042 saved");
    const otherAccount = await createTestDevice(server).signIn(SUPERVISOR);
    await editTag(otherAccount, { tagId: "tag-1", source: "map", fields: { size: "14 x 7 x 26 ft" } });
    await otherAccount.sync.sendNow();
    await setIsOnline(true);
    return server;
  };

  const createDuplicateNumber = async () => {
    const { server, setIsOnline } = await openMap(FOREMAN, createServer([]));
    await setIsOnline(false);
    await longPressMap(NEW_POINT);
    await enterText("Tag number", "SC-0042");
    await pressButton("Frame");
    await pressButton("Create tag");
    await findPin("SC-0042");
    putTag(server, ACTIVE_TAG);
    await setIsOnline(true);
    return server;
  };

  test("shows both versions of a stale edit", async () => {
    await createStaleEdit();

    expect(await screen.findByLabelText("Your size: 14 x 7 x 20 ft")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Priya's, .*: 14 x 7 x 26 ft$/)).toBeOnTheScreen();
  });

  test("sends the user's version when they keep it", async () => {
    const server = await createStaleEdit();

    await pressButton("Keep mine");

    await waitForServerTag(server, { size: "14 x 7 x 20 ft" });
  });

  test("shows the other user's version when they keep that", async () => {
    await createStaleEdit();

    await pressButton("Keep Priya's");

    expect(await screen.findByLabelText("Size: 14 x 7 x 26 ft")).toBeOnTheScreen();
  });

  test("lets the user discard a move that the server refused", async () => {
    const { server, setIsOnline } = await openMap(SUPERVISOR, createServer([ACTIVE_TAG]));
    await setIsOnline(false);
    await longPressPin("SC-0042");
    await dragPin(NEW_POINT);
    await pressButton("Move tag");
    await screen.findByText("SC-0042 moved");
    const demotedUser = { ...SUPERVISOR, roles: ["foreman"] };
    server.putDocument("users", demotedUser);
    await setIsOnline(true);

    await pressButton("Discard my change");
    await pressButton("Discard");

    await waitFor(() => expect(getMapProps().pins).toMatchObject([{ lat: 29.705, lng: -95.005 }]));
  });

  test("renumbers a duplicate tag", async () => {
    const server = await createDuplicateNumber();

    await pressButton("Renumber mine");
    await enterText("New tag number", "SC-0043");
    await pressButton("Save");

    await waitFor(() =>
      expect(server.listData("tags").map(({ number }) => number)).toEqual(["SC-0042", "SC-0043"]),
    );
  });

  test("replaces a duplicate tag with the existing one", async () => {
    await createDuplicateNumber();

    await pressButton("Use the existing tag");

    await waitFor(() => expect(getMapProps().pins).toMatchObject([{ id: "tag-1" }]));
  });
});
