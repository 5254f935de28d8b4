import { act, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { editTag } from "@/src/services/tagCommands";
import {
  dragPin,
  findPin,
  getMapProps,
  longPressMap,
  longPressPin,
  pressPin,
} from "@/tests/support/fakeMapView";
import { APPROVER, FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import {
  ACTIVE_TAG,
  createMapServer,
  listPins,
  NEW_POINT,
  openMap,
  waitForServerTag,
} from "@/tests/support/mapFlows";
import { renderApp } from "@/tests/support/renderApp";
import { buildTag, putTag } from "@/tests/support/scaffoldBuilders";
import { enterText, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";
import { createTestDevice } from "@/tests/support/testDevice";
import { buildLastTimesheet, openHoursGrid } from "@/tests/support/wizardFlows";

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

  test("says that the history is incomplete before the first pull has ended", async () => {
    const { device, getAccount } = await openMap(FOREMAN);
    await getAccount().sync.pull();
    device.network.setIsOnline(false);
    getAccount().sync.store.setState({ lastPullAt: null });

    await pressPin(ACTIVE_TAG.number);

    expect(await screen.findByText("Earlier changes haven't been downloaded yet.")).toBeOnTheScreen();
  });

  test("fills in a new tag's location from a GPS fix on the site", async () => {
    const { device } = await openMap(FOREMAN);
    device.locationService.setFix({ ...NEW_POINT, accuracyM: 8 });

    await pressButton("New tag");

    expect(await screen.findByLabelText("Location: 29.706000, -95.004000")).toBeOnTheScreen();
  });

  test("asks for the location permission when a new tag has no location", async () => {
    const { device } = await openMap(FOREMAN);
    device.locationService.setPermission("undetermined");
    device.locationService.setFix(NEW_POINT);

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

  test("keeps typed text when a rotation replaces the sheet with the side panel", async () => {
    await openMap(FOREMAN);
    await pressPin("SC-0042");
    await pressButton("Edit");
    await enterText("Size", "14 x 7 x 20 ft");

    await act(async () => Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }));

    expect(await screen.findByLabelText("Size")).toHaveDisplayValue("14 x 7 x 20 ft");
  });

  test("turns the pin red when the tag is marked failed", async () => {
    await openMap(FOREMAN, createMapServer([ACTIVE_TAG]));
    await pressPin("SC-0042");
    await pressButton("Mark failed");

    await enterText("What's wrong?", "Struck by a forklift");
    await pressButton("Mark as failed");

    await waitFor(() => expect(listPins()).toEqual(["SC-0042 failed"]));
  });

  test("hides a tag that a supervisor releases", async () => {
    await openMap(SUPERVISOR, createMapServer([ACTIVE_TAG]));
    await pressPin("SC-0042");

    await pressButton("Release");
    await pressButton("Release tag");

    await waitFor(() => expect(listPins()).toEqual([]));
  });

  test("shows a restored tag as due", async () => {
    await openMap(SUPERVISOR, createMapServer([buildTag({ ...ACTIVE_TAG, isReleased: true })]));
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

    expect(
      ["Start inspection", "Edit", "Move", "Release", "Mark failed"].filter((name) =>
        screen.queryByRole("button", { name }),
      ),
    ).toEqual(expectedActions);
  });

  test("explains that a scaffold type has no checklist", async () => {
    await openMap(FOREMAN, createMapServer([{ ...ACTIVE_TAG, scaffoldType: "mast_climber" }]));
    await pressPin("SC-0042");

    await pressButton("Start inspection");

    expect(await screen.findByText(/no checklist/)).toBeOnTheScreen();
  });
});

describe("editing from a timesheet", () => {
  const openTagSearch = async () => {
    const server = createMapServer();
    server.putDocument("timesheets", buildLastTimesheet(1));
    await renderApp({ server });
    await pressButton("New");
    await openHoursGrid();
    await pressButton("Set everyone to 10 hours");
    await pressButton("Next: Extras");
    await pressButton("Edit a tag");
  };

  const editSizeFromExtras = async () => {
    await openTagSearch();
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

  test("creates a tag from a search with no match and lists it on the sheet", async () => {
    await openTagSearch();
    await enterText("Find a tag", "sc-0100");

    await pressButton("New tag");
    await pressButton("Frame");
    await pressButton("Set on map");
    await pressButton("Use this spot");
    await pressButton("Create tag");

    expect(await screen.findByRole("button", { name: /^SC-0100, Inspect before use/ })).toBeOnTheScreen();
  });

  test("gives every control of the tag search a role, a label and a full-size target", async () => {
    await openTagSearch();

    await screen.findByRole("button", { name: /^SC-0042,/ });

    expect(listControlDefects()).toEqual([]);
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
    const { server, setIsOnline } = await openMap(FOREMAN, createMapServer([]));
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

  test.each([
    ["stale edit", createStaleEdit, "Keep mine"],
    ["duplicate number", createDuplicateNumber, "Renumber mine"],
  ])(
    "gives every control of a %s a role, a label and a full-size target",
    async (_name, createConflict, name) => {
      await createConflict();

      await screen.findByRole("button", { name });

      expect(listControlDefects()).toEqual([]);
    },
  );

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
    const { server, setIsOnline } = await openMap(SUPERVISOR, createMapServer([ACTIVE_TAG]));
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
