import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { buildSite } from "@/tests/support/builders";
import {
  dragPin,
  failMapLoad,
  findPin,
  getMapProps,
  longPressPin,
  panMap,
  pressPin,
} from "@/tests/support/fakeMapView";
import { FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { pressHardwareBack } from "@/tests/support/hardwareBack";
import { completeChecklist, signAndSubmitInspection } from "@/tests/support/inspectionFlows";
import {
  ACTIVE_TAG,
  createMapServer,
  listPins,
  NEW_POINT,
  openMap,
  waitForServerTag,
} from "@/tests/support/mapFlows";
import { renderApp } from "@/tests/support/renderApp";
import { buildTag } from "@/tests/support/scaffoldBuilders";
import { inspectTag } from "@/tests/support/scaffoldScenario";
import { chooseOption, enterText, openTab, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";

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
    await openMap(SUPERVISOR, createMapServer([ACTIVE_TAG]));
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
    await openMap(FOREMAN, createMapServer([ACTIVE_TAG, { ...ACTIVE_TAG, id: "tag-2", number: "SC-0043" }]));

    await pressPin("SC-0042");
    await pressButton(/^SC-0043, Active/);

    expect(await screen.findByRole("heading", { name: "SC-0043" })).toBeOnTheScreen();
  });

  test("shows the tags of the chosen site only", async () => {
    const server = createMapServer([ACTIVE_TAG, buildTag({ id: "tag-2", number: "DP-1", siteId: "site-2" })]);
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

describe("layout and access", () => {
  test("shows the list and the selected tag beside the map on a tablet", async () => {
    await renderApp({ server: createMapServer(), isTablet: true });
    await openTab("Map");

    await pressButton(/^SC-0003, Failed/);

    expect(await screen.findByText("Midrail missing")).toBeOnTheScreen();
    expect(await findPin("SC-0042")).toBeOnTheScreen();
  });

  test("announces the tag that opens", async () => {
    await openMap(FOREMAN);

    await pressPin("SC-0003");

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Tag SC-0003"),
    );
  });

  test.each([
    ["list", ["Show as a list"], /^SC-0042,/],
    ["tag sheet", [/^Pin SC-0042/], "Print label"],
    ["new tag form", ["New tag"], "Create tag"],
    ["edit form", [/^Pin SC-0042/, "Edit"], "Save"],
    ["failure form", [/^Pin SC-0042/, "Mark failed"], "Mark as failed"],
    ["location picker", [/^Pin SC-0042/, "Move"], "Move here"],
  ])("gives every control of the %s a role, a label and a full-size target", async (_name, steps, name) => {
    await openMap(SUPERVISOR);

    for (const step of steps) await pressButton(step);
    await screen.findByRole("button", { name });

    expect(listControlDefects()).toEqual([]);
  });

  test("gives every control of the site maps screen a role, a label and a full-size target", async () => {
    await renderApp({ server: createMapServer() });

    await pressButton("Settings");
    await pressButton(/site maps/i);
    await screen.findByRole("button", { name: "Remove: Bayside Refinery" });

    expect(listControlDefects()).toEqual([]);
  });
});

describe("links from the tag sheet", () => {
  test("shows the new status on the sheet after an inspection that it started", async () => {
    const { device } = await openMap(FOREMAN);
    device.locationService.setFix({ lat: 29.702, lng: -95.002 });
    await pressPin("SC-0002");

    await pressButton("Start inspection");
    await completeChecklist();
    await signAndSubmitInspection();
    await pressButton("Done");

    expect(await screen.findByRole("button", { name: /^Passed inspection, Today/ })).toBeOnTheScreen();
  });

  test.each([
    ["failure", /^Midrail missing, Today/],
    ["inspection list", /^Today .*, Failed, Sam Ortega/],
  ])("opens an inspection from the tag's %s", async (_name, rowName) => {
    const { getAccount } = await openMap(FOREMAN);
    await inspectTag(getAccount(), "fail");
    await pressPin("SC-0042");

    await pressButton(rowName);

    expect(await screen.findByText("Failed inspection")).toBeOnTheScreen();
  });

  test("opens the label screen with the tag selected", async () => {
    await openMap(FOREMAN);
    await pressPin("SC-0042");

    await pressButton("Print label");

    expect(await screen.findByRole("checkbox", { checked: true })).toHaveAccessibleName(/^SC-0042/);
  });
});

if (Platform.OS === "android") {
  describe("the back button", () => {
    test("closes a form and leaves its tag open", async () => {
      await openMap(FOREMAN);
      await pressPin("SC-0042");
      await pressButton("Edit");
      await screen.findByRole("button", { name: "Save" });

      await pressHardwareBack();

      expect(await screen.findByRole("heading", { name: "SC-0042" })).toBeOnTheScreen();
    });

    test("cancels a drag", async () => {
      await openMap(SUPERVISOR);
      await longPressPin("SC-0042");
      await screen.findByRole("button", { name: "Use crosshair" });

      await pressHardwareBack();

      expect(getMapProps().draggablePin).toBeNull();
    });

    test("returns from the list to the map", async () => {
      await openMap(FOREMAN);
      await pressButton("Show as a list");
      await screen.findByRole("button", { name: /^SC-0042,/ });

      await pressHardwareBack();

      expect(await findPin("SC-0042")).toBeOnTheScreen();
    });
  });
}
