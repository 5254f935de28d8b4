import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { View } from "react-native";

import type {
  DatePickerProps,
  NativeViews,
  ScannerViewProps,
  SignaturePadProps,
  SignatureStroke,
} from "@/src/types/views";

const SIGNATURE_STROKE: SignatureStroke = Array.from({ length: 24 }, (_, index) => ({
  x: 20 + index * 10,
  y: 80 + Math.round(30 * Math.sin(index)),
}));

// Each fake puts its callbacks on a host view, where fireEvent finds them by name.
const SignaturePad = ({ onStrokesChange, ...props }: SignaturePadProps) => {
  const [strokes, setStrokes] = useState<SignatureStroke[]>([]);
  const handlers = {
    onDraw: (newStrokes: SignatureStroke[]): void => {
      setStrokes([...strokes, ...newStrokes]);
      onStrokesChange([...strokes, ...newStrokes]);
    },
  };
  return <View testID="signature-pad" accessible {...props} {...handlers} />;
};

const DatePicker = (props: DatePickerProps) => <View testID="date-picker" {...props} />;

const ScannerView = (props: ScannerViewProps) => <View testID="scanner-view" {...props} />;

export const fakeViews: NativeViews = { SignaturePad, DatePicker, ScannerView };

/** Adds strokes to the visible pad. The default is a signature that passes validation. */
export const drawSignature = async (strokes: SignatureStroke[] = [SIGNATURE_STROKE]): Promise<void> => {
  fireEvent(await screen.findByTestId("signature-pad"), "draw", strokes);
};

export const pickDate = async (date: string): Promise<void> => {
  fireEvent(await screen.findByTestId("date-picker"), "select", date);
};

export const scanCode = async (text: string, eventCount = 1): Promise<void> => {
  const scanner = await screen.findByTestId("scanner-view");
  for (let index = 0; index < eventCount; index += 1) fireEvent(scanner, "scan", text);
};

export const failScanner = async (): Promise<void> => {
  fireEvent(await screen.findByTestId("scanner-view"), "error", new Error("The camera is unavailable"));
};
