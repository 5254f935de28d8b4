import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { I18nextProvider } from "react-i18next";
import { Appearance, AppState, Platform } from "react-native";

import { createI18n } from "@/src/locales/createI18n";

import { createExpoDependencies } from "./expoDependencies";

const mockInjectJavaScript = jest.fn();

jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(0xab) }));
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  const WebView = ({ ref, ...props }: { ref: unknown }) => {
    // The React Compiler would add an import, which a mock factory cannot reference.
    "use no memo";
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return <View testID="web-view" {...props} />;
  };
  return { WebView };
});

const { SignaturePad, DatePicker, ScannerView, system, lifecycle, createId } = createExpoDependencies();

afterEach(() => jest.clearAllMocks());

test("creates a version 4 UUID from expo-crypto's bytes", () => {
  expect(createId()).toBe("abababab-abab-4bab-abab-abababababab");
});

test("returns native controls to the system's color scheme", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  system.applyAppearance(null, "white");

  expect(setColorScheme).toHaveBeenCalledWith("unspecified");
});

test("does not treat the inactive state as the background", () => {
  const handler = jest.fn();
  lifecycle.onChange(handler);
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  (["inactive", "background", "active"] as const).forEach((state) => listener?.(state));

  expect(handler.mock.calls).toEqual([[false], [true]]);
});

test("scans QR codes with the torch on", () => {
  const onScan = jest.fn();
  render(<ScannerView isTorchOn onScan={onScan} onError={jest.fn()} />);
  const camera = screen.UNSAFE_getByType(CameraView);

  camera.props.onBarcodeScanned({ type: "qr", data: "SC-0042" });

  expect(camera.props).toMatchObject({ enableTorch: true, barcodeScannerSettings: { barcodeTypes: ["qr"] } });
  expect(onScan).toHaveBeenCalledWith("SC-0042");
});

describe("SignaturePad", () => {
  const POINT_GROUPS = '[{"color":"black","points":[{"time":1,"x":10,"y":20}]}]';
  const getWebView = () => screen.getByTestId("web-view", { includeHiddenElements: true });
  const postMessage = (data: string) => fireEvent(getWebView(), "message", { nativeEvent: { data } });
  const props = { accessibilityLabel: "Signature", onStrokesChange: jest.fn(), onDrawingChange: jest.fn() };

  test("requests and reports the strokes when one ends", () => {
    render(<SignaturePad {...props} inkColor="black" />);

    ["BEGIN", "END", POINT_GROUPS].forEach(postMessage);

    expect(mockInjectJavaScript).toHaveBeenCalledWith("getData();true;");
    expect(props.onDrawingChange.mock.calls).toEqual([[true], [false]]);
    expect(props.onStrokesChange).toHaveBeenCalledWith([[{ x: 10, y: 20 }]]);
  });

  test("redraws the strokes in the new ink color after the page reloads", () => {
    render(<SignaturePad {...props} inkColor="black" />);
    postMessage(POINT_GROUPS);

    screen.rerender(<SignaturePad {...props} inkColor="white" />);
    fireEvent(getWebView(), "loadEnd");

    expect(mockInjectJavaScript).toHaveBeenCalledWith(
      'fromData([{"color":"white","points":[{"time":1,"x":10,"y":20}]}],false);true;',
    );
  });
});

describe("DatePicker", () => {
  const i18n = createI18n("en");
  const isAndroid = Platform.OS === "android";
  const openDialog = DateTimePickerAndroid.open as jest.Mock;

  const createPicker = (onSelect = jest.fn(), onCancel = jest.fn()) => (
    <I18nextProvider i18n={i18n}>
      <DatePicker
        title="Date"
        value="2027-01-11"
        maxDate="2027-01-15"
        onSelect={onSelect}
        onCancel={onCancel}
      />
    </I18nextProvider>
  );
  const getNativeProps = () =>
    isAndroid ? openDialog.mock.lastCall?.[0] : screen.UNSAFE_getByType(DateTimePicker).props;
  const selectNativeDate = (date: Date) => {
    act(() => getNativeProps().onValueChange({}, date));
    if (!isAndroid) fireEvent.press(screen.getByRole("button", { name: "Done" }));
  };

  test("passes the value and the whole of the last day in local time", () => {
    render(createPicker());

    expect(getNativeProps()).toMatchObject({
      value: new Date(2027, 0, 11, 12),
      maximumDate: new Date(2027, 0, 15, 23, 59, 59),
    });
  });

  test.each([0, 23])("reports the local day of a date at hour %i", (hour) => {
    const onSelect = jest.fn();
    render(createPicker(onSelect));

    selectNativeDate(new Date(2027, 0, 15, hour, 30));

    expect(onSelect.mock.calls).toEqual([["2027-01-15"]]);
  });

  test("stays open across a render and calls the latest onSelect", () => {
    const onSelect = jest.fn();
    render(createPicker());
    screen.rerender(createPicker(onSelect));

    selectNativeDate(new Date(2027, 0, 14, 12));

    expect(onSelect).toHaveBeenCalledWith("2027-01-14");
    expect(openDialog).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  test("reports a cancellation", () => {
    const onCancel = jest.fn();
    render(createPicker(jest.fn(), onCancel));

    if (isAndroid) getNativeProps().onDismiss();
    else fireEvent.press(screen.getByRole("button", { name: "Cancel" }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
