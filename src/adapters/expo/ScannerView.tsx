import { CameraView, type BarcodeSettings } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ScannerViewProps } from "@/src/types/views";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

export const ScannerView = ({ isTorchOn, onScan, onError }: ScannerViewProps): ReactElement => (
  <CameraView
    style={StyleSheet.absoluteFill}
    facing="back"
    enableTorch={isTorchOn}
    barcodeScannerSettings={BARCODE_SETTINGS}
    onBarcodeScanned={({ data }) => onScan(data)}
    onMountError={({ message }) => onError(new Error(`The camera failed to start: ${message}`))}
  />
);
