import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { ComponentProps } from "react";

import { listInspectionDrafts } from "@/src/services/inspectionDrafts";
import { TEST_TIME } from "@/tests/support/builders";
import { getMapProps, panMap } from "@/tests/support/fakeMapView";
import { drawSignature } from "@/tests/support/fakeViews";
import { SECOND_FOREMAN } from "@/tests/support/fixtures";
import {
  answerItem,
  completeChecklist,
  createInspectionServer,
  openInspectionsTab,
  scanTag,
  signAndSubmitInspection,
  TAG_POINT,
  waitForChecklist,
} from "@/tests/support/inspectionFlows";
import { buildTag, buildTagFailure } from "@/tests/support/scaffoldBuilders";
import { inspectTag, readPinState } from "@/tests/support/scaffoldScenario";
import { chooseOption, enterText, openTab, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";
import { createTestDevice, type TestDevice } from "@/tests/support/testDevice";
import type { TestServer } from "@/tests/support/testServer";

const mockRenderedItemIndexes = new Set<number>();

// A profiler reports every render of a card or of anything inside it.
jest.mock("./form/ChecklistItemCard", () => {
  const { Profiler } = jest.requireActual<typeof import("react")>("react");
  const { ChecklistItemCard } =
    jest.requireActual<typeof import("./form/ChecklistItemCard")>("./form/ChecklistItemCard");
  return {
    ChecklistItemCard: (props: ComponentProps<typeof ChecklistItemCard>) => (
      <Profiler id="card" onRender={() => mockRenderedItemIndexes.add(props.itemIndex)}>
        <ChecklistItemCard {...props} />
      </Profiler>
    ),
  };
});

const openForm = async (server = createInspectionServer(), arrangeDevice?: (device: TestDevice) => void) => {
  const device = arrangeDevice && createTestDevice(server);
  if (device) arrangeDevice(device);
  const app = await openInspectionsTab({ server, device });
  await scanTag();
  return app;
};

const openSignStep = async (arrangeDevice?: (device: TestDevice) => void) => {
  const app = await openForm(undefined, arrangeDevice);
  await completeChecklist();
  await drawSignature();
  return app;
};

const failFirstItem = async (choice = "When I submit") => {
  fireEvent.press(await screen.findByRole("radio", { name: "Fail: Check 1" }));
  await pressButton(choice);
};

const addPhoto = async (origin = "Take photo") => {
  await pressButton("Add a photo: Check 1");
  await chooseOption(origin);
};

const getSubmitButton = () => screen.getByRole("button", { name: "Submit inspection" });

const waitForUpload = (server: TestServer, fields: object) =>
  waitFor(() => expect(server.listData("inspections")).toMatchObject([fields]));

describe("checklist", () => {
  test("acceptance 6: a failed inspection submitted offline turns the pin to failed", async () => {
    const app = await openInspectionsTab();
    await app.setIsOnline(false);

    await scanTag();
    await failFirstItem();
    await completeChecklist();
    await screen.findByText("GPS, within 5 m");
    await signAndSubmitInspection();
    await screen.findByRole("heading", { name: "SC-0042 failed" });
    await pressButton("Done");
    await openTab("Map");

    await waitFor(() => expect(getMapProps().pins).toMatchObject([{ number: "SC-0042", state: "failed" }]));
  });

  test("acceptance 7: continuing with a blank item highlights it and blocks the submit", async () => {
    await openForm();
    await answerItem("Pass", "Check 1");
    await answerItem("N/A", "Check 3");

    await pressButton("Pin and sign");

    await screen.findByRole("alert", { name: "Needs an answer: Check 2" });
    expect(screen.getAllByText("Needs an answer")).toHaveLength(1);
    expect(screen.queryByRole("button", { name: "Submit inspection" })).toBeNull();
  });

  test("re-renders only the answered item and the progress", async () => {
    await openForm(createInspectionServer(undefined, 20));
    await screen.findByRole("radio", { name: "Pass: Check 3" });
    await answerItem("Pass", "Check 1");
    await screen.findByText("Saved");
    mockRenderedItemIndexes.clear();

    await answerItem("Pass", "Check 2");
    await screen.findByText("Frame · 2 of 20");
    await screen.findByText("Saved");

    expect([...mockRenderedItemIndexes]).toEqual([1]);
  });

  test("keeps a note that was typed just before closing", async () => {
    await openForm();
    await pressButton("Add a note: Check 2");
    await enterText("Note: Check 2", "Sill is cracked");

    await pressButton("Close");
    await pressButton(/^Resume SC-0042/);

    expect(await screen.findByLabelText("Note: Check 2")).toHaveDisplayValue("Sill is cracked");
  });

  test("shows a failed write as not saved and commits it on Retry", async () => {
    const app = await openForm();
    app.device.disk.setIsFull(true);
    await answerItem("Pass", "Check 1");
    await screen.findByText("Not saved");

    app.device.disk.setIsFull(false);
    await pressButton("Retry");

    await screen.findByText("Saved");
    expect(await listInspectionDrafts(app.getAccount())).toMatchObject([{ answeredCount: 1 }]);
  });

  test("asks before leaving with input that is not saved", async () => {
    const app = await openForm();
    app.device.disk.setIsFull(true);
    await answerItem("Pass", "Check 1");
    await screen.findByText("Not saved");

    await pressButton("Close");

    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });

  test("marks the tag failed at the first Fail when the offer is accepted", async () => {
    const app = await openForm();

    await failFirstItem("Mark failed now");

    await waitFor(async () => expect(await readPinState(app.getAccount())).toBe("failed"));
  });

  test("shows a previous failure and leaves its item out of Pass the rest", async () => {
    const failedItems = [{ itemId: "item-1", text: "Check 1", note: "Midrail missing" }];
    const openFailures = [buildTagFailure({ failedItemIds: ["item-1"], failedItems })];
    await openForm(createInspectionServer([buildTag({ openFailures })]));

    await pressButton("Pass the rest: Section 1");

    await screen.findByRole("radio", { name: "Pass: Check 2", checked: true });
    expect(screen.getByRole("radio", { name: "Pass: Check 1" })).not.toBeChecked();
    expect(screen.getByText("• Check 1: Midrail missing")).toBeOnTheScreen();
  });

  test("asks for confirmation when every item is N/A", async () => {
    await openForm(createInspectionServer(undefined, 1));
    await answerItem("N/A", "Check 1");

    await pressButton("Pin and sign");

    expect(await screen.findByText("Every item is N/A")).toBeOnTheScreen();
  });

  test("deletes the draft on Discard", async () => {
    const app = await openForm();
    await answerItem("Pass", "Check 1");

    await pressButton("Discard inspection");
    await pressButton("Discard");

    await screen.findByRole("button", { name: "Scan tag" });
    expect(await listInspectionDrafts(app.getAccount())).toEqual([]);
  });

  test("leaves no draft when the form is closed with no input", async () => {
    const app = await openForm();

    await pressButton("Close");

    await waitFor(async () => expect(await listInspectionDrafts(app.getAccount())).toEqual([]));
  });

  test("gives every control of both steps a role, a label and a full target", async () => {
    await openForm();
    await failFirstItem();
    await addPhoto();
    await screen.findByText("1 of 5 photos");
    const checklistDefects = listControlDefects();
    await completeChecklist();
    await pressButton("Add a second signer");

    expect([...checklistDefects, ...listControlDefects()]).toEqual([]);
  });
});

describe("photos", () => {
  test("offers no sixth photo", async () => {
    const app = await openForm();
    const uris = [1, 2, 3, 4, 5].map((index) => `file:///cache/${index}.jpg`);
    app.device.photoSource.nextResults.push({ status: "picked", uris });

    await addPhoto("Choose from library");

    await screen.findByText("5 of 5 photos");
    expect(screen.queryByRole("button", { name: "Add a photo: Check 1" })).toBeNull();
  });

  test("removes a photo from the viewer", async () => {
    const app = await openForm();
    await addPhoto();
    await pressButton("Photo 1: Check 1");

    await pressButton("Remove photo");
    await pressButton("Remove");

    await waitForChecklist();
    expect(screen.queryByRole("button", { name: /^Photo 1/ })).toBeNull();
    expect(app.device.fileStore.files.size).toBe(0);
  });

  test("opens the system settings when the camera permission is denied", async () => {
    const app = await openForm();
    app.device.photoSource.nextResults.push({ status: "permissionDenied" });

    await addPhoto();
    await pressButton("Open settings");

    await waitFor(() => expect(app.device.system.getOpenSettingsCount()).toBe(1));
  });

  test("reopens the form with its answers and the photo after a kill while the camera is open", async () => {
    const app = await openForm();
    await answerItem("Pass", "Check 2");
    const takePhoto = jest.spyOn(app.device.photoSource, "takePhoto").mockReturnValue(new Promise(() => {}));
    await addPhoto();
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());
    app.device.photoSource.pendingUris.push("file:///cache/recovered.jpg");

    await app.relaunch();

    await screen.findByRole("button", { name: "Photo 1: Check 1" });
    expect(screen.getByRole("radio", { name: "Pass: Check 2" })).toBeChecked();
  });
});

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
