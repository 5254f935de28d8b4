import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { HOUR_MS } from "@/src/domain/dates";
import { startInspection } from "@/src/services/inspectionDrafts";
import { editTag } from "@/src/services/tagCommands";
import { TEST_TIME } from "@/tests/support/builders";
import { panMap } from "@/tests/support/fakeMapView";
import { drawSignature } from "@/tests/support/fakeViews";
import { SECOND_FOREMAN, SUPERVISOR } from "@/tests/support/fixtures";
import { pressHardwareBack } from "@/tests/support/hardwareBack";
import {
  answerItem,
  completeChecklist,
  createInspectionServer,
  failFirstItem,
  openForm,
  openInspectionsTab,
  signAndSubmitInspection,
  TAG_POINT,
} from "@/tests/support/inspectionFlows";
import { buildTag } from "@/tests/support/scaffoldBuilders";
import { inspectTag } from "@/tests/support/scaffoldScenario";
import { enterText, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";
import { createTestDevice, type TestDevice } from "@/tests/support/testDevice";
import type { TestServer } from "@/tests/support/testServer";

const openSignStep = async (arrangeDevice?: (device: TestDevice) => void) => {
  const app = await openForm(undefined, arrangeDevice);
  await completeChecklist();
  await drawSignature();
  return app;
};

const getSubmitButton = () => screen.getByRole("button", { name: "Submit inspection" });

const waitForUpload = (server: TestServer, fields: object) =>
  waitFor(() => expect(server.listData("inspections")).toMatchObject([fields]));

describe("location", () => {
  test("acceptance 8: with location permission denied, the submit requires a manual pin", async () => {
    const app = await openSignStep((device) => device.locationService.setPermission("denied"));
    await screen.findByText("Location is off for Putlog");
    expect(getSubmitButton()).toBeDisabled();

    await pressButton("Drop pin on map");
    await panMap({ lat: 29.7051, lng: -95.0051 });
    await screen.findByText(/^29\.7051/);
    await pressButton("Pin here");
    await pressButton("Submit inspection");

    await waitForUpload(app.server, {
      lat: 29.7051,
      lng: -95.0051,
      accuracyM: null,
      locationSource: "manual",
    });
  });

  test("watches the location from the moment the form opens until it closes", async () => {
    const { device } = await openForm();
    await waitFor(() => expect(device.locationService.getWatcherCount()).toBe(1));

    await pressButton("Close");

    await waitFor(() => expect(device.locationService.getWatcherCount()).toBe(0));
  });

  test("does not accept a fix that is 20 minutes old", async () => {
    await openSignStep((device) =>
      device.locationService.setFix({ ...TAG_POINT, capturedAt: TEST_TIME - 20 * 60_000 }),
    );

    expect(await screen.findByText("Finding your location")).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  test("offers the manual pin when no fix can come", async () => {
    const { device } = await openSignStep((arranged) => arranged.locationService.setFix(null));

    device.locationService.emitError(new Error("Location services are off"));

    expect(await screen.findByRole("button", { name: "Drop pin on map" })).toBeOnTheScreen();
  });

  test.each([
    ["an accuracy of 85 m", { accuracyM: 85 }, /could be off by 85 m/],
    ["an unknown accuracy", { accuracyM: null }, /can't tell how accurate/],
    ["a distance of 222 m", { lat: 29.707 }, /222 m from SC-0042/],
  ])("submits a fix with %s only after its warning is accepted", async (_name, fields, warning) => {
    const app = await openSignStep((device) => device.locationService.setFix({ ...TAG_POINT, ...fields }));
    await screen.findByText(warning);
    expect(getSubmitButton()).toBeDisabled();

    await pressButton("Keep this reading");
    await pressButton("Submit inspection");

    await waitForUpload(app.server, { ...fields, locationSource: "gps" });
  });
});

describe("submission", () => {
  test("stores the action taken and the further action of a failed inspection", async () => {
    const app = await openForm();
    await failFirstItem();
    await completeChecklist();
    await enterText("Action taken (optional)", "Red tag hung");
    await enterText("Further action (optional)", "Fit a midrail");

    await signAndSubmitInspection();

    await waitForUpload(app.server, { actionTaken: "Red tag hung", furtherAction: "Fit a midrail" });
  });

  test("stores a second signer after both the name and the signature are given", async () => {
    const app = await openSignStep();
    await pressButton("Add a second signer");
    await enterText("Second signer's name", "Luis Herrera");
    await screen.findByText("Needs the second signer's signature");

    await signAndSubmitInspection();

    const signatures = [{ signerName: "Sam Ortega" }, { signerName: "Luis Herrera", signerRole: "second" }];
    await waitForUpload(app.server, { signatures });
  });

  test("requires a new signature after an answer changes", async () => {
    await openSignStep();
    await pressButton("Back");

    await answerItem("N/A", "Check 1");
    await pressButton("Pin and sign");

    expect(await screen.findByText("Needs your signature")).toBeOnTheScreen();
  });

  test("submits once, with one haptic and a toast, on a double tap", async () => {
    const app = await openSignStep();
    const button = await screen.findByRole("button", { name: "Submit inspection", disabled: false });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText("Inspection submitted");
    await waitForUpload(app.server, { result: "pass" });
    expect(app.device.system.haptics.filter((kind) => kind === "success")).toEqual(["success"]);
  });

  test("gives every control of the signing step a role, a label and a full-size target", async () => {
    await openForm(undefined, (device) => device.locationService.setPermission("denied"));
    await failFirstItem();
    await completeChecklist();

    await pressButton("Add a second signer");

    expect(listControlDefects()).toEqual([]);
  });

  if (Platform.OS === "android") {
    test("returns to the checklist on the back button", async () => {
      await openSignStep();

      await pressHardwareBack();

      expect(await screen.findByRole("radio", { name: "Pass: Check 1" })).toBeChecked();
    });
  }
});

describe("result", () => {
  test.each([
    ["resized", { size: "14 x 7 x 20 ft" }, /the tag changed after you started/],
    ["released", { isReleased: true }, /the tag was released, and it stays that way/],
  ])("says that a supervisor %s the tag during the inspection", async (_name, fields, message) => {
    const app = await openSignStep();
    const otherAccount = await createTestDevice(app.server).signIn(SUPERVISOR);
    await editTag(otherAccount, { tagId: "tag-1", source: "map", fields });
    await otherAccount.sync.sendNow();
    otherAccount.disconnect();

    await pressButton("Submit inspection");
    await app.synchronize();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test("says that a pass which was started a day earlier leaves the tag due", async () => {
    const server = createInspectionServer();
    await openInspectionsTab({
      server,
      beforeLaunch: async (account, device) => {
        await startInspection(account, "tag-1");
        server.clock.advanceTime(25 * HOUR_MS);
        device.locationService.setFix(TAG_POINT);
      },
    });
    await pressButton(/^Resume SC-0042/);
    await completeChecklist();

    await signAndSubmitInspection();

    expect(await screen.findByText(/started too long ago to count now/)).toBeOnTheScreen();
  });

  test("gives every control a role, a label and a full-size target", async () => {
    await openForm(createInspectionServer([buildTag(), buildTag({ id: "tag-2", number: "SC-0002" })]));
    await completeChecklist();

    await signAndSubmitInspection();
    await screen.findByRole("button", { name: "Inspect SC-0002" });

    expect(listControlDefects()).toEqual([]);
  });

  test("says why a pass left the tag failed", async () => {
    const app = await openSignStep();
    const otherAccount = await createTestDevice(app.server).signIn(SECOND_FOREMAN);
    await inspectTag(otherAccount, "fail");
    await otherAccount.sync.sendNow();
    otherAccount.disconnect();

    await pressButton("Submit inspection");
    await app.synchronize();

    await screen.findByRole("heading", { name: "SC-0042 is still failed" });
    expect(screen.getByText("• Check 1: Midrail missing")).toBeOnTheScreen();
  });

  test("starts the nearest due tag from the result", async () => {
    const nearTag = buildTag({ id: "tag-2", number: "SC-0002", lat: 29.7052 });
    const farTag = buildTag({ id: "tag-3", number: "SC-0001", lat: 29.709 });
    await openForm(createInspectionServer([buildTag(), nearTag, farTag]));
    await completeChecklist();
    await signAndSubmitInspection();

    await pressButton("Inspect SC-0002");

    expect(await screen.findByRole("heading", { name: "SC-0002" })).toBeOnTheScreen();
  });
});
