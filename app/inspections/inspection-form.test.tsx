import { screen, waitFor } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { AccessibilityInfo } from "react-native";

import { HOUR_MS } from "@/src/domain/dates";
import { listInspectionDrafts } from "@/src/services/inspectionDrafts";
import { getMapProps } from "@/tests/support/fakeMapView";
import {
  answerItem,
  completeChecklist,
  createInspectionServer,
  failFirstItem,
  openForm,
  openInspectionsTab,
  scanTag,
  signAndSubmitInspection,
  waitForChecklist,
} from "@/tests/support/inspectionFlows";
import { buildTag, buildTagFailure } from "@/tests/support/scaffoldBuilders";
import { readPinState } from "@/tests/support/scaffoldScenario";
import { chooseOption, enterText, openTab, pressButton } from "@/tests/support/screenActions";
import { listControlDefects } from "@/tests/support/screenAudit";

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

const addPhoto = async (origin = "Take photo") => {
  await pressButton("Add a photo: Check 1");
  await chooseOption(origin);
};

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

  test("warns that a pass will not clear a failure that was marked from this form", async () => {
    await openForm();
    await failFirstItem("Mark failed now");

    await answerItem("Pass", "Check 1");

    expect(await screen.findByText("Marked failed after you started")).toBeOnTheScreen();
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

  test("announces the first blank item", async () => {
    await openForm();
    await answerItem("Pass", "Check 1");

    await pressButton("Pin and sign");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Needs an answer: Check 2");
  });

  test("replaces a draft from an earlier shift with a blank one on Start again", async () => {
    const app = await openForm();
    await answerItem("Pass", "Check 1");
    await screen.findByText("Saved");
    app.server.clock.advanceTime(9 * HOUR_MS);
    await app.relaunch();
    await openTab("Inspections");
    await pressButton(/^Resume SC-0042/);

    await pressButton("Start again");
    await pressButton("Discard");

    await screen.findByText("Frame · 0 of 3");
    expect(screen.queryByRole("button", { name: "Start again" })).toBeNull();
  });

  test("gives every control a role, a label and a full-size target", async () => {
    await openForm();
    await failFirstItem();

    await addPhoto();
    await screen.findByText("1 of 5 photos");

    expect(listControlDefects()).toEqual([]);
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

  test("gives every control of the viewer a role, a label and a full-size target", async () => {
    await openForm();
    await addPhoto();

    await pressButton("Photo 1: Check 1");
    await screen.findByRole("button", { name: "Remove photo" });

    expect(listControlDefects()).toEqual([]);
  });

  test("removes a photo whose file is gone from the unsent items on Dismiss", async () => {
    const app = await openForm();
    await app.setIsOnline(false);
    await addPhoto();
    await screen.findByText("1 of 5 photos");
    await completeChecklist();
    await signAndSubmitInspection();
    await pressButton("Done");
    app.device.fileStore.files.clear();
    await app.setIsOnline(true);
    await pressButton(/1 item needs you/);

    await pressButton(/^Dismiss/);

    expect(await screen.findByText("Everything is sent")).toBeOnTheScreen();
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
