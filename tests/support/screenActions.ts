import { fireEvent, screen, waitFor } from "@testing-library/react-native";

/** Waits until the button is on the screen and enabled, then presses it. */
export const pressButton = async (name: string | RegExp) => {
  const options = { name, disabled: false };
  const button = await screen.findByRole("button", options);
  // The button can remount before the search resolves, and `fireEvent` ignores an unmounted element.
  fireEvent.press(screen.queryByRole("button", options) ?? button);
};

export const openTab = async (name: string) => {
  fireEvent.press(await screen.findByRole("tab", { name: new RegExp(`^${name}`) }));
};

export const enterText = async (label: string | RegExp, text: string) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
};

/** Presses an option of the open picker. The picker ignores presses while it animates, so this repeats until it closes. */
export const chooseOption = async (name: string | RegExp) => {
  // The picker renders after the screen, so its option is the last match.
  const option = (await screen.findAllByRole("button", { name })).at(-1)!;
  await waitFor(() => {
    if (!screen.queryAllByRole("button", { name }).includes(option)) return;
    fireEvent.press(option);
    throw new Error(`The picker with option ${name} is still open`);
  });
};
