import { screen } from "@testing-library/react-native";

import { buildTimesheet } from "./builders";
import { drawSignature } from "./fakeViews";
import { pressButton } from "./screenActions";

/** The sheet that the tap-count flows repeat or copy the crew from. */
export const buildLastTimesheet = (crewCount = 10) =>
  buildTimesheet({
    id: "last-sheet",
    date: "2027-01-08",
    status: "approved",
    crewCount,
    hours: { regular: 8, overtime: 2 },
  });

type Tap = (name: string | RegExp) => Promise<void>;

/** Runs `flow` and returns how many times it tapped. Drawing a signature is not a tap. */
export const countTaps = async (flow: (tap: Tap) => Promise<void>) => {
  let tapCount = 0;
  await flow((name) => {
    tapCount += 1;
    return pressButton(name);
  });
  return tapCount;
};

/** Starts on the first pad. It signs whichever pads the app presents, up to the foreman's, and submits. */
export const signAndSubmit = async (tap: Tap = pressButton) => {
  await drawSignature();
  while (!screen.queryByRole("button", { name: "Sign and submit" })) {
    await tap(/^Done · next is/);
    await drawSignature();
  }
  await tap("Sign and submit");
  await screen.findByText("Timesheet submitted");
};

/** From the list to a queued, fully signed repeat of the last sheet. */
export const repeatAndSubmit = async (tap: Tap = pressButton) => {
  await tap(/^Repeat last sheet(: Today)?$/);
  await tap("Next: Sign");
  await signAndSubmit(tap);
};

/** From the job step, copies the last crew and adds the cost code Erect. */
export const openHoursGrid = async (tap: Tap = pressButton) => {
  await tap("Next: Crew");
  await tap(/^Copy the last crew/);
  await tap("Next: Hours");
  await tap(/^Erect, /);
};

/** From the list to the first pad of a new sheet with the last job, the copied crew and 10 hours each. */
export const enterNewSheet = async (tap: Tap = pressButton) => {
  await tap("New");
  await openHoursGrid(tap);
  await tap("Set everyone to 10 hours");
  await tap("Next: Extras");
  await tap("Next: Sign");
  await screen.findByTestId("signature-pad");
};
