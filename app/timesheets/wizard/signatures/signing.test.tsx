import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions, Platform } from "react-native";

import { writeEditor } from "@/src/database/timesheetEditors";
import { createWizardState } from "@/src/domain/wizardState";
import { buildLaborLine, type ContentOptions } from "@/tests/support/builders";
import { drawSignature } from "@/tests/support/fakeViews";
import { pressHardwareBack } from "@/tests/support/hardwareBack";
import { renderApp } from "@/tests/support/renderApp";
import { listControlDefects } from "@/tests/support/screenAudit";
import { chooseOption, enterText, pressButton } from "@/tests/support/screenActions";
import { readLocalSheet, saveDraft, TIMESHEET_ID } from "@/tests/support/syncSetup";

const NEXT_BUTTON = "Done · next is Amara";

const renderDraft = (options: ContentOptions = {}) =>
  renderApp({
    beforeLaunch: async (account) => {
      await saveDraft(account, { signatures: [], ...options });
      await account.database.write((db) =>
        writeEditor(db, TIMESHEET_ID, { state: createWizardState("signatures") }),
      );
    },
  });

const openSignerList = async (options: ContentOptions = {}) => {
  const app = await renderDraft(options);
  await pressButton(/Draft$/);
  const waitForSheet = (fields: object) =>
    waitFor(async () => expect(await readLocalSheet(app.getAccount())).toMatchObject(fields));
  return { ...app, waitForSheet };
};

const openFirstPad = async () => {
  const app = await openSignerList();
  await pressButton("Pass to Luis");
  await screen.findByTestId("signature-pad");
  return app;
};

const reportInjury = async () => {
  await pressButton("Report a problem");
  fireEvent.press(await screen.findByRole("checkbox", { name: "I was hurt" }));
  await enterText("What happened? (optional)", "Cut my hand");
  await pressButton("Save report");
  await screen.findByText("These hours are right, I took my breaks, and I was hurt on this shift.");
};

const waitForLastAnnouncement = (text: string) =>
  waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(text));

describe("the pad", () => {
  test("does not accept an empty pad", async () => {
    await openFirstPad();

    expect(screen.getByRole("button", { name: NEXT_BUTTON })).toBeDisabled();
  });

  test("does not accept one dot, and says why", async () => {
    await openFirstPad();

    await drawSignature([[{ x: 40, y: 40 }]]);

    await screen.findByText("Keep going. That's too short for a signature.");
    expect(screen.getByRole("button", { name: NEXT_BUTTON })).toBeDisabled();
  });

  test("does not accept a cleared signature", async () => {
    await openFirstPad();
    await drawSignature();

    await pressButton("Clear");

    expect(await screen.findByRole("button", { name: NEXT_BUTTON, disabled: true })).toBeOnTheScreen();
  });

  test("keeps the ink through a rotation", async () => {
    await openFirstPad();
    await drawSignature();
    const pad = screen.getByTestId("signature-pad");

    await act(async () => Dimensions.set({ window: { width: 844, height: 390, scale: 2, fontScale: 1 } }));

    expect(screen.getByTestId("signature-pad") === pad).toBe(true);
    expect(screen.getByRole("button", { name: NEXT_BUTTON })).toBeEnabled();
  });

  test("draws light ink in dark mode", async () => {
    await renderDraft();
    await pressButton("Settings");
    fireEvent.press(await screen.findByRole("radio", { name: "Dark" }));
    await pressButton("Back");

    await pressButton(/Draft$/);
    await pressButton("Pass to Luis");

    expect(await screen.findByTestId("signature-pad")).toHaveProp("inkColor", "#F1F5F9");
  });

  test("gives every control a role, a label and a 48-point target", async () => {
    await openFirstPad();
    await drawSignature();

    expect(listControlDefects()).toEqual([]);
  });
});

describe("signing", () => {
  test("shows a failed save on the next person's pad", async () => {
    const app = await openFirstPad();
    await drawSignature();
    app.device.disk.setIsFull(true);

    await pressButton(NEXT_BUTTON);

    expect(await screen.findByText("Your last changes aren't saved")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Amara Okoye" })).toBeOnTheScreen();
  });

  test("announces whose pad is open", async () => {
    await openFirstPad();
    await drawSignature();

    await pressButton(NEXT_BUTTON);

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        "Amara Okoye, 2 of 3 · pass the phone",
      ),
    );
  });

  test("tells a screen reader user how to draw", async () => {
    await openFirstPad();

    expect(screen.getByLabelText("Signature pad for Luis Herrera")).toHaveProp(
      "accessibilityHint",
      "Double-tap and hold, then draw your signature. Or turn off the screen reader while you draw.",
    );
  });

  test("announces a signature that is too short", async () => {
    await openFirstPad();

    await drawSignature([[{ x: 40, y: 40 }]]);

    await waitForLastAnnouncement("Keep going. That's too short for a signature.");
  });

  test("announces an accepted signature", async () => {
    await openFirstPad();

    await drawSignature();

    await waitForLastAnnouncement("Signature drawn. You can go on.");
  });

  test("announces a cleared pad", async () => {
    await openFirstPad();
    await drawSignature();

    await pressButton("Clear");

    await waitForLastAnnouncement("Signature cleared");
  });

  test("gives every control of the list a role, a label and a 48-point target", async () => {
    await openSignerList();
    await screen.findByRole("button", { name: "Pass to Luis" });

    expect(listControlDefects()).toEqual([]);
  });

  test("accepts the crew in any order", async () => {
    await openSignerList();

    await pressButton("Amara Okoye, 8 h, Not signed");
    await drawSignature();
    await pressButton("Done · next is Luis");

    expect(await screen.findByLabelText("Signature pad for Luis Herrera")).toBeOnTheScreen();
  });

  test("stores the statement with the reported part replaced", async () => {
    const { waitForSheet } = await openFirstPad();
    await reportInjury();

    await drawSignature();
    await pressButton(NEXT_BUTTON);

    await waitForSheet({
      reportedProblems: [{ signerName: "Luis Herrera", part: "injury", note: "Cut my hand" }],
      signatures: [
        {
          statement: "These hours are right, I took my breaks, and I was hurt on this shift.",
          affirmedParts: ["hours", "breaks"],
        },
      ],
    });
  });

  test("tells the foreman about reports and refusals before submitting", async () => {
    await openFirstPad();
    await reportInjury();
    await drawSignature();
    await pressButton(NEXT_BUTTON);
    await screen.findByLabelText("Signature pad for Amara Okoye");

    await pressButton("Refused to sign");
    await chooseOption("Not present");

    await screen.findByRole("button", { name: "Sign and submit" });
    expect(screen.getByText("Luis Herrera reported an injury")).toBeOnTheScreen();
    expect(screen.getByText("Did not sign: Amara Okoye")).toBeOnTheScreen();
  });

  test("switches the language for one signer only", async () => {
    const { waitForSheet } = await openFirstPad();
    await drawSignature();

    await pressButton("Español");
    await pressButton("Listo · sigue Amara");

    await screen.findByText("2 of 3 · pass the phone");
    await waitForSheet({
      signatures: [
        {
          locale: "es",
          statement: "Estas horas son correctas, tomé mis descansos y no me lesioné en este turno.",
        },
      ],
    });
  });

  test("removes a person with no hours in one tap", async () => {
    const { waitForSheet } = await openSignerList({ laborLines: [buildLaborLine()] });
    await screen.findByText("Amara Okoye has no hours on this sheet.");

    await pressButton("Remove Amara");

    await waitForSheet({ crew: [{ name: "Luis Herrera" }] });
  });
});

if (Platform.OS === "android") {
  describe("the back button", () => {
    test("returns from a pad to the list", async () => {
      await openFirstPad();

      await pressHardwareBack();

      expect(await screen.findByRole("button", { name: "Pass to Luis" })).toBeOnTheScreen();
    });

    test("closes a screen that a notification opened over the pad, and keeps the ink", async () => {
      const { device } = await openFirstPad();
      await drawSignature();
      await act(async () => device.pushService.emitOpen("other-sheet"));
      await screen.findByText("This sheet isn't available");

      await pressHardwareBack();

      expect(await screen.findByRole("button", { name: NEXT_BUTTON })).toBeEnabled();
    });
  });
}
