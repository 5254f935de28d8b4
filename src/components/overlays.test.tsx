import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { loadAsync } from "expo-font";
import { useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";

import { createI18n } from "@/src/locales/createI18n";
import { FONT_SOURCES } from "@/src/theme/fonts";
import { ServerError } from "@/src/types/server";
import { chooseOption } from "@/tests/support/screenActions";

import { Button } from "./Button";
import { useConfirm } from "./ConfirmProvider";
import { ErrorBoundary } from "./ErrorBoundary";
import { OverlayProvider } from "./OverlayProvider";
import { Sheet } from "./Sheet";
import { SheetProvider } from "./SheetProvider";
import { useOptionPicker } from "./useOptionPicker";
import { useToast } from "./useToast";

const Providers = ({ children }: { children: ReactNode }) => (
  <I18nextProvider i18n={createI18n("en")}>
    <OverlayProvider>
      <SheetProvider>{children}</SheetProvider>
    </OverlayProvider>
  </I18nextProvider>
);

const Example = ({ onResult }: { onResult: (result: unknown) => void }) => {
  const confirm = useConfirm();
  const pickOption = useOptionPicker();
  const toast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const askToDelete = () => confirm({ title: "Delete this draft?", confirmLabel: "Delete" }).then(onResult);
  const pickJob = () =>
    pickOption({ title: "Job", options: [{ label: "All jobs", value: null }] }).then(onResult);
  return (
    <>
      <Button label="Ask" onPress={askToDelete} />
      <Button label="Pick" onPress={pickJob} />
      <Button label="Fail" onPress={() => toast.showError(new ServerError("timeout", "No response"))} />
      <Button label="Open sheet" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Edit tag" onClose={() => setIsSheetOpen(false)}>
          <Button label="Ask from sheet" onPress={askToDelete} />
        </Sheet>
      )}
    </>
  );
};

const renderExample = () => {
  const onResult = jest.fn();
  render(<Example onResult={onResult} />, { wrapper: Providers });
  return onResult;
};

const pressButton = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

beforeAll(() => loadAsync(FONT_SOURCES));

describe("useConfirm", () => {
  test.each([
    ["Delete", true],
    ["Cancel", false],
  ])("resolves a press on %s to %s", async (buttonName, expectedResult) => {
    const onResult = renderExample();
    pressButton("Ask");

    pressButton(buttonName);

    await waitFor(() => expect(onResult.mock.calls).toEqual([[expectedResult]]));
  });

  test("confirms once after a double tap", async () => {
    const onResult = renderExample();
    const askButton = screen.getByRole("button", { name: "Ask" });
    fireEvent.press(askButton);
    fireEvent.press(askButton);

    pressButton("Delete");

    await waitFor(() => expect(onResult.mock.calls).toEqual([[false], [true]]));
  });

  test("shows the dialog above an open sheet", () => {
    renderExample();
    pressButton("Open sheet");

    pressButton("Ask from sheet");

    expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
      "Delete this draft?",
    ]);
  });
});

describe("Sheet", () => {
  test("hides the screen from screen readers while it is open", () => {
    renderExample();

    pressButton("Open sheet");

    expect(screen.queryByRole("button", { name: "Pick" })).toBeNull();
  });

  test("removes its content when it closes", () => {
    renderExample();
    pressButton("Open sheet");

    pressButton("Close");

    expect(screen.queryByText("Edit tag", { includeHiddenElements: true })).toBeNull();
  });
});

describe("useOptionPicker", () => {
  test.each([
    ["All jobs", null],
    ["Cancel", undefined],
  ])("resolves a press on %s to %s", async (optionName, expectedResult) => {
    const onResult = renderExample();
    pressButton("Pick");

    await chooseOption(optionName);

    await waitFor(() => expect(onResult.mock.calls).toEqual([[expectedResult]]));
  });
});

describe("useToast", () => {
  test("shows a thrown error as a sentence", () => {
    renderExample();

    pressButton("Fail");

    expect(screen.getByText("The server didn't answer in time. Try again.")).toBeOnTheScreen();
  });
});

describe("ErrorBoundary", () => {
  const renderError = new Error("Render failed");

  const renderCrashedContent = () => {
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, "error").mockImplementation();
    const onError = jest.fn();
    const Content = jest.fn((): ReactNode => {
      throw renderError;
    });
    render(
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>,
      { wrapper: Providers },
    );
    consoleSpy.mockRestore();
    return { onError, Content };
  };

  test("reports an error thrown while rendering", () => {
    const { onError } = renderCrashedContent();

    expect(onError.mock.calls).toEqual([[renderError]]);
  });

  test("renders its children again on Retry", () => {
    const { Content } = renderCrashedContent();
    Content.mockReturnValue(<Button label="Recovered" onPress={jest.fn()} />);

    pressButton("Retry");

    expect(screen.getByRole("button", { name: "Recovered" })).toBeOnTheScreen();
  });
});
