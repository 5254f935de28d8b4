import { useEffect, type ReactElement } from "react";
import { useStore } from "zustand";

import type { ScannerViewProps } from "@/src/types/views";

import { controlsStore, scans } from "./controls";
import { createScaffoldPictureUrl } from "./scaffoldPicture";

const PREVIEW_URL = createScaffoldPictureUrl(0);

export const ScannerView = ({ isTorchOn, onScan, onError }: ScannerViewProps): ReactElement => {
  const isCameraFailing = useStore(controlsStore, (controls) => controls.isCameraFailing);

  useEffect(() => scans.subscribe(onScan), [onScan]);
  useEffect(() => {
    if (isCameraFailing) onError(new Error("Simulated camera failure: isCameraFailing is true"));
  }, [isCameraFailing, onError]);

  return (
    <img
      data-testid="scanner-view"
      alt=""
      src={PREVIEW_URL}
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        objectFit: "cover",
        filter: `brightness(${isTorchOn ? 1 : 0.7})`,
      }}
    />
  );
};
