import type { ComponentType } from "react";

export type SignatureStroke = { x: number; y: number }[];

/** Fills its parent and has a transparent background. Remount it with a new `key` to clear it. */
export interface SignaturePadProps {
  inkColor: string;
  accessibilityLabel: string;
  accessibilityHint?: string;
  /** Runs after each stroke with all strokes so far, in points from the pad's top left corner. */
  onStrokesChange: (strokes: SignatureStroke[]) => void;
  /** Lets a parent scroll view stop scrolling while a stroke is drawn. */
  onDrawingChange?: (isDrawing: boolean) => void;
}

/** A modal date picker that is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onSelect: (date: string) => void;
  onCancel: () => void;
}

/** A camera preview that fills its parent. It reports every detection, so one code arrives many times. */
export interface ScannerViewProps {
  isTorchOn: boolean;
  onScan: (text: string) => void;
  onError: (error: unknown) => void;
}

export interface NativeViews {
  SignaturePad: ComponentType<SignaturePadProps>;
  DatePicker: ComponentType<DatePickerProps>;
  ScannerView: ComponentType<ScannerViewProps>;
}
